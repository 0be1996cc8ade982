export { ReportBuilderScreen as default } from '@/features/reports/ReportBuilderScreen';
