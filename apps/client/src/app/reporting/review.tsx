export { CaseloadReviewScreen as default } from '@/features/review/CaseloadReviewScreen';
