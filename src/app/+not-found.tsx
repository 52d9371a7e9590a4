export { UnknownLinkRedirect as default } from '@/screens/root/UnknownLinkRedirect';
