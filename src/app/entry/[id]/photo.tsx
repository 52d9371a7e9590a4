export { RetakePhotoScreen as default } from '@/screens/lists/RetakePhotoScreen';
