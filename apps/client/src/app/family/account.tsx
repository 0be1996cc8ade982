export { FamilyAccountScreen as default } from '@/features/family/FamilyAccountScreen';
