const EXPECTED_WARNINGS = [
  // From @gorhom/bottom-sheet.
  /Dependencies should only be used on the web/,
  /Couldn't find the scrollable node handle id/,
  // From expo-router, when a test follows a link that the app must refuse.
  /a `Protected` guard blocks the route/,
];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  const messages = [...console.error.mock.calls, ...console.warn.mock.calls].map(String);
  const isExpected = (message) => EXPECTED_WARNINGS.some((pattern) => pattern.test(message));
  expect(messages.filter((message) => !isExpected(message))).toEqual([]);
});
