export { NewStudentScreen as default } from '@/features/student-form/StudentFormScreen';
