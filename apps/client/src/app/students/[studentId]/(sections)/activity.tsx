export { ActivitySection as default } from '@/features/activity/ActivitySection';
