export { GroupEditorScreen as default } from '@/features/groups/GroupEditorScreen';
