import type { Language } from '@iep/domain';
import { fromByteArray } from 'base64-js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useColors } from '@/ui/theme';
import PdfWebView from './PdfWebView';

export interface PdfPagesProps {
  bytes: Uint8Array;
  /** 1 fits the pages to the width. */
  zoom?: number;
  /** Of the loading and error messages. */
  language?: Language;
}

/** The web view loads the viewer itself. */
export function prepareViewer(): void {}

/** Fills its parent and scrolls. Android's web view cannot show a PDF, so pdf.js draws the pages in it. */
export function PdfPages({ bytes, zoom = 1, language = 'en' }: PdfPagesProps) {
  const colors = useColors();
  const base64 = useMemo(() => fromByteArray(bytes), [bytes]);
  const style = { flex: 1, backgroundColor: colors.sunken };
  return (
    <View testID="pdf-pages" style={style}>
      <PdfWebView base64={base64} zoom={zoom} textColor={colors.muted} language={language} dom={{ style }} />
    </View>
  );
}
