/** A PDF takes a second or more of a slow computer's time, so it is made in a worker and the page goes on answering. */
import type { Content } from '@iep/report';
import type { FontName } from '@iep/report/pdf';
import type { Printing } from './pdf-maker';
import type { FromWorker, Job } from './pdf-worker.web';
import { loadFont } from './report-fonts';

const NOT_LOADED = 'The PDF maker could not be loaded. Check your connection, and try again.';

let running: Worker | undefined;

function startWorker(): Worker {
  const worker = new Worker(new URL('./pdf-worker.web', window.location.href));
  worker.onmessage = async ({ data: font, ports: [port] }: MessageEvent<FontName>) =>
    port?.postMessage(await loadFont(font).catch((error: unknown) => error));
  worker.onerror = () => {
    worker.terminate();
    running = undefined;
  };
  return worker;
}

function run(job: Job, { onProgress, signal }: Printing = {}): Promise<Uint8Array> {
  const worker = (running ??= startWorker());
  const { port1: port, port2: workersPort } = new MessageChannel();
  const listening = new AbortController();
  return new Promise<Uint8Array>((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => port.postMessage('cancel'), listening);
    worker.addEventListener('error', () => reject(new Error(NOT_LOADED)), listening);
    port.onmessage = ({ data }: MessageEvent<FromWorker>) => {
      if ('progress' in data) onProgress?.(...data.progress);
      else if ('bytes' in data) resolve(data.bytes);
      else reject(Object.assign(new Error(), data.failure));
    };
    worker.postMessage(job, [workersPort]);
  }).finally(() => {
    listening.abort();
    port.close();
  });
}

export const renderPdf = (content: Content) => run({ content });

export const renderPrintable = (contents: Content[], printing?: Printing) => run({ contents }, printing);
