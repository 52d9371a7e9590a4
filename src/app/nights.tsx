export { NightPickerScreen as default } from '@/screens/NightPickerScreen';
