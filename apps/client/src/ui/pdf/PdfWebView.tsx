'use dom';

import type { Language } from '@iep/domain';
import { toByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { useMemo } from 'react';
import * as pdfjs from './pdfjs';
import { PdfScroller } from './PdfScroller';

interface PdfWebViewProps {
  /** Only JSON can cross into a web view. */
  base64: string;
  zoom: number;
  textColor: string;
  language: Language;
  dom?: DOMProps;
}

const loadPdfjs = async () => pdfjs;

export default function PdfWebView({ base64, zoom, textColor, language }: PdfWebViewProps) {
  const bytes = useMemo(() => toByteArray(base64), [base64]);
  return (
    <PdfScroller bytes={bytes} zoom={zoom} textColor={textColor} language={language} loadPdfjs={loadPdfjs} />
  );
}
