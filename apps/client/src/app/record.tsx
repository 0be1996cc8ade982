export { RecordTogetherScreen as default } from '@/features/record/GroupScreens';
