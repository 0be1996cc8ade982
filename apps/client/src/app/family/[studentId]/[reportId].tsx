export { FamilyReportScreen as default } from '@/features/family/FamilyReportScreen';
