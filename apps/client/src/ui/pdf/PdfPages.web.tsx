import { View } from 'react-native';
import { useColors } from '@/ui/theme';
import type { PdfPagesProps } from './PdfPages';
import { PdfScroller } from './PdfScroller';

const loadPdfjs = () => import('./pdfjs');

/** Loads the viewer while the worker makes the PDF. If that fails, opening the PDF tries again and says so. */
export const prepareViewer = (): void => void loadPdfjs().catch(() => undefined);

export function PdfPages({ bytes, zoom = 1, language = 'en' }: PdfPagesProps) {
  const colors = useColors();
  return (
    <View testID="pdf-pages" style={{ flex: 1, backgroundColor: colors.sunken }}>
      <PdfScroller
        bytes={bytes}
        zoom={zoom}
        textColor={colors.muted}
        language={language}
        loadPdfjs={loadPdfjs}
      />
    </View>
  );
}
