export { renderPdf, renderPrintable } from './pdf-maker';

export async function zipFiles(files: { name: string; bytes: Uint8Array }[]): Promise<Uint8Array> {
  const zip = await import('@iep/report/zip');
  return zip.zipFiles(files);
}
