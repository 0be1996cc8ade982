import type { Language } from '@iep/domain';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import './pdf-pages.css';
import { PdfPage } from './PdfPage';
import { usePdf, type Pdfjs } from './use-pdf';

const WIDEST_PAGE = 820;

const MESSAGES = {
  en: {
    opening: 'Opening the report…',
    failed: 'The report can’t be shown here. Save it to open it in another app.',
  },
  es: {
    opening: 'Abriendo el informe…',
    failed: 'No se puede mostrar el informe aquí. Guárdelo para abrirlo en otra aplicación.',
  },
};

interface PdfScrollerProps {
  bytes: Uint8Array;
  zoom: number;
  /** Of the loading and error messages. */
  textColor: string;
  language: Language;
  loadPdfjs(): Promise<Pdfjs>;
}

/** The viewer itself, in HTML: the website shows it directly, and phones in a web view. */
export function PdfScroller({ bytes, zoom, textColor, language, loadPdfjs }: PdfScrollerProps) {
  const pdf = usePdf(bytes, loadPdfjs);
  const [undrawable, setUndrawable] = useState<typeof pdf>(null);
  const onError = useCallback(() => setUndrawable(pdf), [pdf]);
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [room, setRoom] = useState(0);

  useEffect(() => {
    if (!scroller) return;
    // A hidden screen has no width, and keeps its pages as they were.
    const observer = new ResizeObserver(() => setRoom((last) => scroller.clientWidth || last));
    observer.observe(scroller);
    return () => observer.disconnect();
  }, [scroller]);

  const padding = room < 600 ? 8 : 24;
  const width = Math.floor(Math.min(room - 2 * padding, WIDEST_PAGE) * zoom);

  // The reader keeps their place when the pages grow or shrink.
  const scrolledShare = useRef(0);
  useLayoutEffect(() => {
    scroller?.scrollTo({ top: scrolledShare.current * scroller.scrollHeight });
  }, [scroller, width]);

  const failed = pdf === 'failed' || (pdf !== null && pdf === undrawable);
  return (
    <div
      ref={setScroller}
      className="pdf-scroller"
      lang="en"
      role="region"
      aria-label="Report pages"
      tabIndex={0}
      style={{ color: textColor }}
      onScroll={({ currentTarget }) => {
        scrolledShare.current = currentTarget.scrollTop / currentTarget.scrollHeight;
      }}
    >
      {failed && (
        <p className="pdf-message" role="alert" lang={language}>
          {MESSAGES[language].failed}
        </p>
      )}
      {!pdf && (
        <p className="pdf-message" role="status" lang={language}>
          {MESSAGES[language].opening}
        </p>
      )}
      {pdf && !failed && scroller && width > 0 && (
        <div className="pdf-stack" style={{ padding }}>
          {pdf.pages.map((page) => (
            <PdfPage
              key={page.pageNumber}
              pdfjs={pdf.pdfjs}
              page={page}
              label={`Page ${page.pageNumber} of ${pdf.pages.length}`}
              width={width}
              scroller={scroller}
              onError={onError}
            />
          ))}
        </div>
      )}
    </div>
  );
}
