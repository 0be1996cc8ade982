export { redirectSystemPath } from '@/data/servers/incoming-link';
