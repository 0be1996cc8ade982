export { PdfViewerScreen as default } from '@/features/reports/PdfViewerScreen';
