import { readFile } from 'node:fs/promises';
import type { Content } from './content/blocks';
import { reportContent } from './content/report-content';
import type { ReportModel } from './model';
import { renderPdf, type LoadFont } from './pdf/render-pdf';

const readFont: LoadFont = (name) => readFile(new URL(`../fonts/${name}.ttf`, import.meta.url));

export const renderPdfOnNode = (content: Content): Promise<Uint8Array> => renderPdf(content, readFont);

export const renderReportOnNode = (model: ReportModel): Promise<Uint8Array> =>
  renderPdfOnNode(reportContent(model));
