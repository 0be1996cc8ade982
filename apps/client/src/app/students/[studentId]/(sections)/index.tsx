export { GoalsSection as default } from '@/features/student/GoalsSection';
