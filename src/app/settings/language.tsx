export { LanguageScreen as default } from '@/screens/settings/preferenceScreens';
