export { AppTabs as default } from '@/screens/root/AppTabs';
