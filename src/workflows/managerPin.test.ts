import { openTestContext, selectColumn } from '@tests/support/workflowDriver';

import { setPin, verifyPin } from './managerPin';

const START_MS = 1_800_000_000_000;

let context;

beforeEach(async () => {
  context = await openTestContext();
  await setPin(context, '2468');
});

function enterPin(pin, elapsedSeconds = 0) {
  return verifyPin(context, pin, new Date(START_MS + elapsedSeconds * 1000));
}

async function enterWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin('0000');
}

test.each([
  ['2468', 'accepted'],
  ['2469', 'rejected'],
])('the PIN %s is %s', async (pin, status) => {
  expect(await enterPin(pin)).toEqual({ status });
});

test('the stored hash depends on the key of the installation', async () => {
  const otherContext = await openTestContext();
  await setPin(otherContext, '2468');
  const readHash = (source) => selectColumn(source, 'pin_hash', 'manager_pin');
  expect(await readHash(context)).not.toEqual(await readHash(otherContext));
});

test('five wrong attempts delay even the correct PIN', async () => {
  await enterWrongPins(5);
  expect(await enterPin('2468', 59)).toEqual({ status: 'delayed', delayMs: 1000 });
});

test('the correct PIN is accepted after the delay', async () => {
  await enterWrongPins(5);
  expect(await enterPin('2468', 60)).toEqual({ status: 'accepted' });
});

test('a further wrong attempt doubles the delay', async () => {
  await enterWrongPins(5);
  expect(await enterPin('0000', 60)).toEqual({ status: 'delayed', delayMs: 120_000 });
});

test('the correct PIN resets the failure count', async () => {
  await enterWrongPins(4);
  await enterPin('2468');
  expect(await enterPin('0000')).toEqual({ status: 'rejected' });
});

test('a clock that moved back a day ends the delay after its normal length', async () => {
  await enterWrongPins(5);
  await enterPin('2468', -86_400);
  expect(await enterPin('2468', -86_340)).toEqual({ status: 'accepted' });
});
