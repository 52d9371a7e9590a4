export { DoorStack as default } from '@/screens/root/DoorStack';

// A deep link opens above the tabs, so that its screen has a way back.
export const unstable_settings = { anchor: '(tabs)' };
