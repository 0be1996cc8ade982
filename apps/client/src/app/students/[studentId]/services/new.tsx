export { NewServiceScreen as default } from '@/features/minutes/service-editor/ServiceEditorScreen';
