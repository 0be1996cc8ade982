import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type CSSProperties } from 'react';
import type { Pdfjs } from './use-pdf';

interface PdfPageProps {
  pdfjs: Pdfjs;
  page: PDFPageProxy;
  label: string;
  width: number;
  scroller: HTMLElement;
  onError(): void;
}

/** What is shown is replaced only once its successor is complete, so nothing flashes. */
export function PdfPage({ pdfjs, page, label, width, scroller, onError }: PdfPageProps) {
  const picture = useRef<HTMLDivElement>(null);
  const text = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const natural = page.getViewport({ scale: 1 });

  useEffect(() => {
    const observer = new IntersectionObserver((changes) => setNear(changes.at(-1)?.isIntersecting ?? false), {
      root: scroller,
      rootMargin: '100%',
    });
    if (picture.current?.parentElement) observer.observe(picture.current.parentElement);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    if (!near) return picture.current?.replaceChildren();
    const drawing = new AbortController();
    const { signal } = drawing;
    pdfjs.drawPage(page, width, signal).then(
      (canvas) => signal.aborted || picture.current?.replaceChildren(canvas),
      () => signal.aborted || onError(),
    );
    return () => drawing.abort();
  }, [pdfjs, page, width, near, onError]);

  // Every page gets its text, for screen readers and Find. Far pages wait, so that the near ones come first.
  const textOf = useRef<PDFPageProxy>(null);
  useEffect(() => {
    if (textOf.current === page) return;
    let wanted = true;
    async function showText() {
      const layer = await pdfjs.layOutText(page);
      if (!wanted) return;
      text.current?.replaceChildren(layer);
      textOf.current = page;
    }
    const delay = near ? 0 : 400 + 40 * page.pageNumber;
    const timer = setTimeout(() => showText().catch(() => wanted && onError()), delay);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [pdfjs, page, near, onError]);

  const scale = width / natural.width;
  const style = { width, height: Math.round(natural.height * scale), '--total-scale-factor': scale };
  return (
    <div className="pdf-page" role="group" aria-label={label} style={style as CSSProperties}>
      <div ref={picture} aria-hidden />
      <div ref={text} />
    </div>
  );
}
