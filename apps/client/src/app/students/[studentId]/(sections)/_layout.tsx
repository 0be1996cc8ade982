export { StudentLayout as default } from '@/features/student/StudentLayout';
