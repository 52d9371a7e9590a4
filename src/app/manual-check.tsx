export { ManualCheckScreen as default } from '@/screens/manualCheck/ManualCheckScreen';
