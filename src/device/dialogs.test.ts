import { Alert } from 'react-native';

import { dialogs } from './dialogs';

const OPTIONS = {
  title: 'Delete all data?',
  message: 'This cannot be undone.',
  dismissLabel: 'Cancel',
  destructiveLabel: 'Delete',
};

let alert;

beforeEach(() => {
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons, options) => {
    alert = { title, message, buttons, options };
  });
});

test('an alert shows its text and one button', () => {
  dialogs.showAlert({ title: 'Not saved', message: 'The phone is full.', dismissLabel: 'OK' });

  expect(alert).toMatchObject({
    title: 'Not saved',
    message: 'The phone is full.',
    buttons: [{ text: 'OK' }],
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (label, expectedResult) => {
  const confirmation = dialogs.requestConfirmation(OPTIONS);

  alert.buttons.find((button) => button.text === label).onPress();

  expect(await confirmation).toBe(expectedResult);
});

test('dismissing a confirmation resolves it to false', async () => {
  const confirmation = dialogs.requestConfirmation(OPTIONS);

  alert.options.onDismiss();

  expect(await confirmation).toBe(false);
});
