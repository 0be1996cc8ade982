import { markedScore } from '@iep/domain';
import { aGoal, anEntry, aRecord, aService } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { renderPdfOnNode } from '../node';
import { pdfText } from '../testing/read-pdf';
import { textOf } from '../testing/reports';
import { reviewedContent, steps, weeklyRecord } from '../testing/reviews';

test.each([
  ['en', 'Measured in correct digits per minute'],
  ['es', 'Se mide en correct digits per minute'],
])('a unit in %s cannot be misread', async (language, line) => {
  const goals = [aGoal({ measure: 'number', unit: 'correct digits per minute' })];
  expect(await textOf(aRecord({ goals }), { language })).toContain(line);
});

test.each([
  [
    'en',
    /Student absent Speech .*30 minutes missed\. 20 minutes made up on Mar 5, 2026\..*Held Speech .*Makes up 20 minutes missed on Mar 3, 2026\./s,
  ],
  [
    'es',
    /ausente Speech .*30 minutos perdidos\. 20 minutos recuperados el 5 mar 2026\..*Realizada Speech .*Recupera 20 minutos del 3 mar 2026\./s,
  ],
])('a session in %s names its service, the minutes missed and what it makes up', async (language, rows) => {
  const service = aService();
  const missed = anEntry(null, '2026-03-03', {
    serviceId: service.id,
    missedReason: 'student_absent',
    missedMinutes: 30,
  });
  const makeUp = anEntry(null, '2026-03-05', { serviceId: service.id, sdiMinutes: 20, makesUpId: missed.id });
  expect(await textOf(aRecord({ services: [service], entries: [missed, makeUp] }), { language })).toMatch(
    rows,
  );
});

test('a goal that limits help leads with what counts, and says what the trend follows', async () => {
  const mastery = { n: 3, of: 3, by: 'entries', mostHelp: 'independent' };
  const record = weeklyRecord(
    { measure: 'trials', mastery },
    steps(0, 0).map(() => markedScore('0022-')),
  );
  const text = await pdfText(await renderPdfOnNode(reviewedContent(record)));
  expect(text).toContain('Latest 40% (80% with more help)');
  expect(text).toMatch(/80% 40% Jan 12, 2026 .*the latest score is 80%/s);
  expect(text).toContain('Trend with help');
});
