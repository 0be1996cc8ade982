export { GoalScreen as default } from '@/features/goal/GoalScreen';
