export { LinkScreen as default } from '@/features/link/LinkScreen';
