export { ChipCheckScreen as default } from '@/screens/chipCheck/ChipCheckScreen';
