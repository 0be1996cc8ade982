export { MinutesSection as default } from '@/features/minutes/MinutesSection';
