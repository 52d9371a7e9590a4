export { ScanResultScreen as default } from '@/screens/result/ScanResultScreen';
