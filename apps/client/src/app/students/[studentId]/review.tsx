export { StudentReviewScreen as default } from '@/features/review/StudentReviewScreen';
