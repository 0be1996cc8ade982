export { HistoryScreen as default } from '@/features/access-log/HistoryScreen';
