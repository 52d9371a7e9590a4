export { TermsScreen as default } from '@/screens/articleScreens';
