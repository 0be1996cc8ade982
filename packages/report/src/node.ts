import { readFile } from 'node:fs/promises';
import type { ReportModel } from './model';
import { renderReport, type LoadFont } from './pdf/render-report';

const readFont: LoadFont = (name) => readFile(new URL(`../fonts/${name}.ttf`, import.meta.url));

export const renderReportOnNode = (model: ReportModel): Promise<Uint8Array> => renderReport(model, readFont);
