export { RecordGroupScreen as default } from '@/features/record/GroupScreens';
