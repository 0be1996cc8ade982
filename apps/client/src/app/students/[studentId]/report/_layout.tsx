export { ReportLayout as default } from '@/features/reports/ReportLayout';
