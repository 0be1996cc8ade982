export { ReportsSection as default } from '@/features/issued/ReportsSection';
