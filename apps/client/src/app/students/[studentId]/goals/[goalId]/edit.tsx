export { EditGoalScreen as default } from '@/features/goal-editor/GoalEditorScreen';
