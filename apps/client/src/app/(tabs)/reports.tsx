export { ReportsScreen as default } from '@/features/review/ReportsScreen';
