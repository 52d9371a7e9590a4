export { PinSettingsScreen as default } from '@/screens/settings/PinSettingsScreen';
