export { NewLinkScreen as default } from '@/features/team/links/NewLinkScreen';
