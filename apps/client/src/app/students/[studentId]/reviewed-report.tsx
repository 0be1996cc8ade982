export { ReviewedPdfScreen as default } from '@/features/review/ReviewedPdfScreen';
