export { ThemeScreen as default } from '@/screens/settings/preferenceScreens';
