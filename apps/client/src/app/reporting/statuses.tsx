export { StatusNamesScreen as default } from '@/features/reporting-settings/StatusNamesScreen';
