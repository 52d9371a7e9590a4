export { AppRoot as default } from '@/screens/root/AppRoot';
export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/RenderErrorScreen';
