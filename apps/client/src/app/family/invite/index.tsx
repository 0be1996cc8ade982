export { FamilyJoinScreen as default } from '@/features/family/doorways';
