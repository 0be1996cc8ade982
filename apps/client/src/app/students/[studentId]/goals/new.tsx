export { NewGoalScreen as default } from '@/features/goal-editor/GoalEditorScreen';
