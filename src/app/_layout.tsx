export { AppRoot as default } from '@/screens/root/AppRoot';
export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/RenderErrorScreen';

// A deep link opens above the tabs, so that its screen has a way back.
export const unstable_settings = { anchor: '(tabs)' };
