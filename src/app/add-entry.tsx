export { AddEntryScreen as default } from '@/screens/lists/AddEntryScreen';
