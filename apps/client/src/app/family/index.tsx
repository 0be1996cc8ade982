export { FamilyHomeScreen as default } from '@/features/family/FamilyHomeScreen';
