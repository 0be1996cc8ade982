export { EditPeriodScreen as default } from '@/features/reporting-settings/PeriodFormScreen';
