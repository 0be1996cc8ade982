export { CaseloadScreen as default } from '@/features/caseload/CaseloadScreen';
