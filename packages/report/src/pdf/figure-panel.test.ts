import { aGoal, anEntry, aRecord } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { pdfPageTexts } from '../testing/read-pdf';
import { pdfOf } from '../testing/reports';

test('a figures box of two rows stays on one page, wherever it falls', async () => {
  for (let lines = 8; lines <= 22; lines += 2) {
    const text = Array.from({ length: lines }, () => 'Stays').join('\n');
    const goal = aGoal({ measure: 'duration', baseline: 95, target: 485, text });
    const record = aRecord({ goals: [goal], entries: [anEntry(goal, '2026-03-02', { value: 425 })] });
    const pages = await pdfPageTexts(await pdfOf(record, { language: 'es' }));
    expect(pages.find((page) => page.includes('Inicial Esperado Minutos'))).toMatch(
      /Registros Promedio Último 1 1 medido/,
    );
  }
}, 30_000);
