export { EditServiceScreen as default } from '@/features/minutes/service-editor/ServiceEditorScreen';
