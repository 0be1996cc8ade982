export { PickStudentsScreen as default } from '@/features/groups/PickStudentsScreen';
