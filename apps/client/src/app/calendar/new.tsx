export { NewBreakScreen as default } from '@/features/calendar/BreakScreen';
