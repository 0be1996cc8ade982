export { PeriodScreen as default } from '@/features/review/finish/PeriodScreen';
