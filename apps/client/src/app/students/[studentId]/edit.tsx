export { EditStudentScreen as default } from '@/features/student-form/StudentFormScreen';
