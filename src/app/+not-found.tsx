export { RefusedLink as default } from '@/components/RefusedLink';
