/** Runs in a worker. Each job comes with a port of its own, on which it answers and hears of a cancel. */
import type { Content } from '@iep/report';
import { renderPdf, renderPrintable, type LoadFont } from '@iep/report/pdf';
import { nextTurn } from './next-turn';

export type Job = { content: Content } | { contents: Content[] };

export type FromWorker =
  | { progress: [done: number, total: number] }
  | { bytes: Uint8Array }
  | { failure: { name: string; message: string } };

/** The page fetches it, and answers on the port that goes with the question. */
const loadFont: LoadFont = (font) =>
  new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) => {
      port1.close();
      if (data instanceof Error) reject(data);
      else resolve(data);
    };
    postMessage(font, { transfer: [port2] });
  });

addEventListener('message', async ({ data: job, ports: [port] }: MessageEvent<Job>) => {
  if (!port) return;
  const tell = (message: FromWorker) => port.postMessage(message);
  const signal = { aborted: false };
  port.onmessage = () => (signal.aborted = true);
  function onProgress(done: number, total: number) {
    tell({ progress: [done, total] });
    // Lets a cancel arrive.
    return nextTurn();
  }
  try {
    const bytes = await ('content' in job
      ? renderPdf(job.content, loadFont)
      : renderPrintable(job.contents, loadFont, { signal, onProgress }));
    tell({ bytes });
  } catch (error) {
    const { name, message } = error instanceof Error ? error : new Error(String(error));
    tell({ failure: { name, message } });
  }
});
