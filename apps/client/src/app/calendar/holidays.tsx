export { HolidaysScreen as default } from '@/features/calendar/HolidaysScreen';
