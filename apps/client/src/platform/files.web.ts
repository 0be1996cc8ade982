import type { OutputFile } from './files';

const fileOf = ({ name, mimeType, bytes }: OutputFile) =>
  new File([new Uint8Array(bytes)], name, { type: mimeType });

/** A browser never says when it has finished with a file, so the last one is held until the next. */
let held: { url: string; element: HTMLElement } | undefined;

function release(): void {
  if (!held) return;
  held.element.remove();
  URL.revokeObjectURL(held.url);
  held = undefined;
}

function hold(file: OutputFile, element: HTMLElement): string {
  release();
  held = { url: URL.createObjectURL(fileOf(file)), element };
  return held.url;
}

export async function saveFile(file: OutputFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = hold(file, link);
  link.download = file.name;
  link.click();
  return true;
}

export const canShareFiles = (): boolean =>
  'canShare' in navigator &&
  navigator.canShare({ files: [new File([], 'report.pdf', { type: 'application/pdf' })] });

export async function shareFile(file: OutputFile): Promise<void> {
  try {
    await navigator.share({ files: [fileOf(file)] });
  } catch (error) {
    const canceled = error instanceof DOMException && error.name === 'AbortError';
    if (!canceled) throw error;
  }
}

/** Prints the PDF itself, not the page. A browser with no PDF viewer downloads it instead. */
export async function printPdf(file: OutputFile): Promise<void> {
  if (!navigator.pdfViewerEnabled) {
    await saveFile(file);
    return;
  }
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.src = hold(file, frame);
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function clearSharedFiles(): Promise<void> {
  release();
}
