export { EditEntryScreen as default } from '@/screens/lists/EditEntryScreen';
