export { NewPeriodScreen as default } from '@/features/reporting-settings/PeriodFormScreen';
