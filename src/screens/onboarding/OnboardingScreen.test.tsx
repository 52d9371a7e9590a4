import { screen } from '@testing-library/react-native';
import { advanceTime, fireLabelledEvent, launchApp, pressControls } from '@tests/support/appDriver';
import { createSeededPhone, createTestPhone, readTable } from '@tests/support/testPhone';

import { doorRulesItem } from '@/storage/settingsItems';

const readRules = async (phone) => (await doorRulesItem.load(phone.keyValueStore)).value;

describe('on first launch', () => {
  let phone;

  beforeEach(async () => {
    phone = createTestPhone(null);
    phone.camera.state.permission = 'denied';
    await launchApp(phone);
    await pressControls('Set up your door');
  });

  test('the chosen rules are stored', async () => {
    await fireLabelledEvent('Age limit', 'change', {
      nativeEvent: { newValue: '19', newIndex: 1 },
    });
    await pressControls('More days', 'Continue', 'Continue');
    expect(await readRules(phone)).toEqual({ ageLimit: 19, retentionDays: 31, nightCutoffHour: 6 });
  });

  test('holding the stepper stops at its minimum', async () => {
    await fireLabelledEvent('Fewer days', 'longPress');
    for (let repeat = 0; repeat < 35; repeat += 1) await advanceTime(80);
    expect(screen.getByText('1 day')).toBeVisible();
  });

  test('the rules step mentions local law', () => {
    expect(screen.getByText(/US states .* limit what a venue may scan/)).toBeVisible();
  });

  test('the last step requests the camera and opens Scan', async () => {
    await pressControls('Continue', 'Continue');
    expect(screen.getByText('Hold the ID in the frame')).toBeVisible();
  });
});

describe('with corrupt rules', () => {
  async function launchWithRules(storedText) {
    const phone = await createSeededPhone({ daysAgo: 60 });
    phone.keyValueStore.items.set('doorlamp.doorRules', storedText);
    return launchApp(phone);
  }

  test.each(['{', 'null', '{"ageLimit":16,"retentionDays":30,"nightCutoffHour":6}'])(
    '%s reopens the rules step',
    async (storedText) => {
      await launchWithRules(storedText);
      expect(screen.getByText(/^Your saved rules could not be read/)).toBeVisible();
    },
  );

  test('no scan is deleted under the default retention', async () => {
    expect(await readTable(await launchWithRules('{'), 'scan_records')).toHaveLength(10);
  });

  test('new rules that would delete scans need a confirmation', async () => {
    const phone = await launchWithRules('{');
    phone.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressControls('Continue');
    expect(await readRules(phone)).toBeNull();
  });
});
