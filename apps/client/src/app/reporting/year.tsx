export { SchoolYearScreen as default } from '@/features/reporting-settings/SchoolYearScreen';
