import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getVerdict,
  launchApp,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { setAppState } from '@tests/support/systemEvents';
import { createTestPhone } from '@tests/support/testPhone';

const BUY = 'Start 7-day free trial';
const SUBSCRIBED = 'You’re subscribed';

async function openPaywall(billingState = {}) {
  const phone = createTestPhone();
  Object.assign(phone.billing.state, billingState);
  return launchApp(phone, '/paywall');
}

test('an eligible user sees the trial terms before buying', async () => {
  await openPaywall();
  expect(screen.getByText(/^Free for 7 days, then \$149.99 a year. Renews/)).toBeVisible();
});

test('an ineligible user sees no trial', async () => {
  await openPaywall({ isTrialEligible: false });
  expect(screen.queryByText(/trial|days free|Free for/)).toBeNull();
});

test('the selected plan is the one bought', async () => {
  const purchase = jest.spyOn((await openPaywall()).billing, 'purchase');
  await pressControls(/^Weekly, \$6.99 a week/, 'Subscribe');
  expect(purchase.mock.calls).toEqual([['weekly']]);
});

test.each([
  ['purchased', SUBSCRIBED],
  ['cancelled', 'Cancelled'],
  ['refused', 'The purchase didn’t go through'],
  ['pending', 'Purchase pending'],
])('a %s purchase shows "%s"', async (purchaseStatus, expected) => {
  await openPaywall({ purchaseStatus });
  await pressControls(BUY);
  expect(screen.getByText(expected)).toBeVisible();
});

test('a pending purchase applies when the store approves it', async () => {
  const phone = await openPaywall({ purchaseStatus: 'pending' });
  await pressControls(BUY);
  await act(() => phone.billing.approvePendingPurchase());
  expect(screen.getByText(SUBSCRIBED)).toBeVisible();
});

test('Restore with nothing to restore says so', async () => {
  await openPaywall();
  await pressControls('Restore');
  expect(screen.getByText('No purchases found')).toBeVisible();
});

test('Retry loads the plans once the store is reachable', async () => {
  const phone = await openPaywall({ isReachable: false });
  phone.billing.state.isReachable = true;
  await pressControls('Retry');
  expect(queryControl(BUY)).toBeVisible();
});

describe('a store that never answers', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPaywall({ delayMs: Infinity });
  });

  test('shows the loading state', () => {
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('is unreachable after 15 s', async () => {
    await advanceTime(15_000);
    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });

  test('does not delay scanning', async () => {
    await pressControls('Close');
    await scanSpecimen(phone, SPECIMENS.adult);
    expect(getVerdict()).toBe('green');
  });
});

describe('a purchase that takes 20 s', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPaywall({ purchaseDelayMs: 20_000 });
    await pressControls(BUY);
  });

  test('shows a spinner', () => {
    expect(queryControl('Waiting for the store')).toBeBusy();
  });

  test('offers Retry after 15 s', async () => {
    await advanceTime(15_000);
    phone.billing.state.purchaseDelayMs = 0;
    await pressControls('Retry');
    expect(screen.getByText(SUBSCRIBED)).toBeVisible();
  });

  test('is honoured after the timeout', async () => {
    await advanceTime(20_000);
    expect(screen.getByText(SUBSCRIBED)).toBeVisible();
  });

  test('is honoured when the app was in the background', async () => {
    await setAppState('background');
    await advanceTime(20_000);
    await setAppState('active');
    expect(screen.getByText(SUBSCRIBED)).toBeVisible();
  });
});
