/** Drives the real routes as a user would. Timers are fake, so time passes only in these calls. */
import './failOnConsoleOutput';
import './hideInactiveTabs';

import { FRAME_INTERVAL_MS } from '@dev/camera.fake';
import { createSpecimens } from '@dev/specimens/specimens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/ServicesContext';

import { START_TIME } from './storageServices';
import { createTestPhone, type TestPhone } from './testPhone';

const TAP_DELAY_MS = 400;
const OUT_OF_VIEW_MS = 3000;
// A render can start a query, whose result can start another.
const SETTLE_ROUND_COUNT = 4;

export const SPECIMENS = createSpecimens(START_TIME);

let runningApp;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
});

export async function launchApp(phone = createTestPhone(), initialUrl = '/') {
  const wrapper = ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>;
  runningApp = await renderRouter('src/app', { initialUrl, wrapper });
  await advanceTime(0);
  return phone;
}

export async function terminateApp() {
  await screen.unmount();
}

export async function relaunchApp(phone: TestPhone) {
  await terminateApp();
  await launchApp(phone);
}

export function getPathname(): string {
  return runningApp.getPathname();
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Selects a tab or follows a link. Native tabs have no pressable element under Jest. */
export async function navigateTo(href: string) {
  await act(() => router.navigate(href));
  await advanceTime(0);
}

/** The native header's back button or gesture. */
export async function navigateBack() {
  await act(() => router.back());
  await advanceTime(0);
}

export function queryControl(name: string | RegExp) {
  return screen.queryByRole(/button|radio|switch/, { name });
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await fireEvent.press(screen.getByRole(/button|radio|switch/, { name }));
    await advanceTime(0);
  }
}

export async function holdInView(phone: TestPhone, specimen, frameCount = 2) {
  phone.camera.showSpecimen(specimen);
  for (let frame = 0; frame < frameCount; frame += 1) await advanceTime(FRAME_INTERVAL_MS);
}

/** Scans `specimen` and waits until Result accepts taps. */
export async function scanSpecimen(phone: TestPhone, specimen) {
  await holdInView(phone, specimen);
  await advanceTime(TAP_DELAY_MS);
}

/** Waits until the previous document no longer counts as in view, then scans. */
export async function scanSpecimenAgain(phone: TestPhone, specimen) {
  await advanceTime(FRAME_INTERVAL_MS + OUT_OF_VIEW_MS);
  await scanSpecimen(phone, specimen);
}

export async function admitGuests(phone: TestPhone, ...specimens) {
  for (const specimen of specimens) {
    await scanSpecimen(phone, specimen);
    await pressControls('Admit');
  }
}

/** Fires `eventName` on the element with the accessibility label `label`. */
export async function fireLabelledEvent(label: string | RegExp, eventName: string, event?) {
  await fireEvent(screen.getByLabelText(label), eventName, event);
  await advanceTime(0);
}

export function getVerdict(): string {
  return screen.getByTestId(/^verdict-/).props.testID.replace('verdict-', '');
}
