export { EditBreakScreen as default } from '@/features/calendar/BreakScreen';
