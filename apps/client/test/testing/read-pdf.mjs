/** A program of its own, because pdf.js cannot load inside Jest. Base64 comes in, and JSON goes out. */
import { text } from 'node:stream/consumers';
import { pdfRuns, pdfText } from '@iep/report/testing';

const bytes = Buffer.from(await text(process.stdin), 'base64');
console.log(JSON.stringify({ text: await pdfText(bytes), runs: await pdfRuns(bytes) }));
