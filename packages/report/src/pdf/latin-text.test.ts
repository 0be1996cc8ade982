import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';
import { latinWriter } from './latin-text';

it.each(['latin-regular', 'latin-bold', 'latin-italic', 'latin-bold-italic'] as const)(
  '%s needs no shaping, so a sum of its letters is the width that pdfkit finds',
  (name) => {
    const font = create(readFileSync(new URL(`../../fonts/${name}.ttf`, import.meta.url))) as Font;
    const doc = new PDFDocument({ font: '' });
    const letters = font.characterSet.filter((code) => code !== 0xad && code < 0xffff);
    const text = `AVATAR To office ${String.fromCodePoint(...letters)}`;
    expect(font.availableFeatures).toEqual([]);
    expect(latinWriter(doc, { name, font, styled: true }).widthOf(text, 14)).toBeCloseTo(
      doc.font(font as unknown as string, 14).widthOfString(text),
    );
  },
);
