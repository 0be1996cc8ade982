export { EditEntryScreen as default } from '@/features/record/EditEntryScreen';
