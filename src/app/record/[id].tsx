export { RecordDetailScreen as default } from '@/screens/log/RecordDetailScreen';
