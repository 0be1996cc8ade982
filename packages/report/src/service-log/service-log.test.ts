import { addDays, minutesSummary, sum, trialsScore } from '@iep/domain';
import { aGoal, anEntry, anId, aRecord, aService, IEP_ID } from '@iep/domain/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { serviceLogFileName } from '../file-name';
import { renderPdfOnNode } from '../node';
import { pdfPageTexts, pdfText } from '../testing/read-pdf';
import { serviceLogContent } from './content';
import { buildServiceLog } from './model';

const DEFAULTS = {
  from: '2026-03-01',
  to: '2026-04-30',
  fullName: null,
  includeEntryNotes: false,
  preparedOn: '2026-04-10',
  preparedBy: 'Dana Rivera',
};
const logOf = (record, choices = {}) =>
  buildServiceLog(record, { ...DEFAULTS, ...choices }, { ...DEFAULTS, ...choices });
const pdfOf = (record, choices = {}) => renderPdfOnNode(serviceLogContent(logOf(record, choices)));

const goals = [aGoal({ title: 'Says /r/' }), aGoal({ title: 'Retells' })];
const speech = aService({
  terms: [
    { from: '2025-09-08', minutes: 30, times: 2, per: 'week' },
    { from: '2026-04-01', minutes: 20, times: 1, per: 'week' },
  ],
});

describe('a service log', async () => {
  const [serviceId, sessionId] = [speech.id, anId()];
  const timer = { id: anId(), iepId: IEP_ID, text: 'Visual timer', retired: false, version: 1 };
  const missed = anEntry(null, '2026-03-05', {
    serviceId,
    missedReason: 'provider_absent',
    missedMinutes: 30,
  });
  const record = aRecord({
    goals,
    services: [speech],
    accommodations: [timer],
    breaks: [{ name: 'Spring *break*', from: '2026-03-16', to: '2026-03-20' }],
    entries: [
      ...goals.map((goal) =>
        anEntry(goal, '2026-03-03', {
          serviceId,
          sessionId,
          sdiMinutes: 15,
          accommodationIds: [timer.id],
          note: 'Tired today',
        }),
      ),
      missed,
      anEntry(goals[0], '2026-03-09', trialsScore(7, 10)),
      anEntry(null, '2026-03-10', { sdiMinutes: 12, authorLabel: 'Mr. Bell', accommodationIds: [timer.id] }),
      anEntry(goals[0], '2026-04-02', { serviceId, sdiMinutes: 70, makesUpId: missed.id }),
    ],
  });
  const text = await pdfText(await pdfOf(record));

  test('gives each service’s terms and figures, by month and in total', () => {
    // March has 22 weekdays, less 5, at 12 minutes. April has 8 through the 10th, at 4.
    expect(text).toContain('Speech 236 70 30 30 136 No service 12 0 0');
    expect(text).toContain(
      '30 minutes twice a week, Sep 8, 2025 – Mar 31, 2026 20 minutes once a week, Apr 1, 2026 – Sep 7, 2026',
    );
    expect(text).toContain('Mar 2026 17 204 30 30 30 144 Apr 2026 8 32 40 0 0 0 Total 25 236 70 30 30 136');
    expect(text).toContain('Some months had more minutes than were scheduled.');
    expect(text).toContain('may be too high: no service was named for 12 minutes');
    expect(text).toContain('Provider absent 1 30');
    expect(text).toContain('counted through Apr 10, 2026');
    expect(text).toContain('Spring *break* (Mar 16, 2026 – Mar 20, 2026)');
    expect(text).not.toMatch(/\bowe|Draft|Tired today/);
  });

  test('totals the same by service and by goal, and dates the accommodations', () => {
    expect(text).toContain('Speech 100 70 delivered and 30 in make-up sessions No service 12 Total 112');
    expect(text).toContain('Says /r/ 85 Retells 15 No goal 12 Total 112');
    expect(text).toContain('Visual timer 2 Mar 2026: 3, 10');
  });

  test('has one row a session, and ties a make-up to what it makes up', () => {
    expect(text).toContain(
      'Mar 3, 2026 Speech 30 Dana Rivera ' +
        'Mar 5, 2026 Speech Missed Dana Rivera Provider absent: 30 minutes missed. 30 minutes made up on Apr 2, 2026. ' +
        'Mar 10, 2026 No service 12 Mr. Bell ' +
        'Apr 2, 2026 Speech 70 Dana Rivera Makes up 30 minutes missed on Mar 5, 2026.',
    );
  });

  test('prints notes when asked, and marks a draft on every page', async () => {
    const choices = { includeEntryNotes: true, draftAsOf: 'unknown' };
    const pages = await pdfPageTexts(await pdfOf(record, choices));
    expect(pages.join().match(/Note: Tired today/g)).toHaveLength(1);
    for (const page of pages) expect(page).toContain('Draft · Sam K.');
    expect(serviceLogFileName(logOf(record, choices))).toBe(
      'Sam K service log 2026-03-01 to 2026-04-30 draft.pdf',
    );
  });
});

test('says so when there is nothing to log', async () => {
  expect(await pdfText(await pdfOf(aRecord()))).toContain('No services or minutes in these dates.');
});

test('the months and the sessions add up to the figures of the Minutes view', () => {
  const services = [
    speech,
    aService({ terms: [{ from: '2026-03-11', minutes: 50, times: 1, per: 'month' }] }),
  ];
  const date = fc.nat(120).map((days) => addDays('2026-02-01', days));
  const entry = fc.record({
    date,
    serviceId: fc.constantFrom(null, ...services.map(({ id }) => id)),
    sessionId: fc.constantFrom('a', 'b', 'c'),
    minutes: fc.nat(60),
    isMissed: fc.boolean(),
    makesUp: fc.nat(8),
  });
  const property = fc.property(fc.array(entry, { maxLength: 40, size: 'max' }), date, date, (drawn, a, b) => {
    const entries = drawn.map(({ date, minutes, isMissed, makesUp, ...fields }, index) =>
      anEntry(null, date, {
        ...fields,
        id: `${index}`,
        ...(isMissed
          ? { missedReason: 'student_absent', missedMinutes: minutes }
          : { sdiMinutes: minutes, makesUpId: `${makesUp}` }),
      }),
    );
    const [from, to] = [a, b].sort();
    const record = aRecord({ services, entries });
    const log = logOf(record, { from, to });
    const summary = minutesSummary(record, { from, to }, DEFAULTS.preparedOn);
    const minutesOf = (parts) => sum(parts.map(({ minutes }) => minutes));

    expect(minutesOf(log.sessions)).toBe(summary.total);
    for (const { service, ...figures } of summary.services) {
      const id = service?.id ?? null;
      const { months } = log.services.find((logged) => logged.id === id);
      const sessions = log.sessions.filter(({ serviceId }) => serviceId === id);
      for (const name of ['scheduled', 'delivered', 'madeUp'])
        expect(sum(months.map((month) => month[name]))).toBe(figures[name]);
      expect(minutesOf(sessions) - minutesOf(sessions.flatMap(({ makesUp }) => makesUp))).toBe(
        figures.delivered,
      );
      expect(minutesOf(sessions.flatMap(({ missed }) => missed?.madeUp ?? []))).toBe(figures.madeUp);
      expect(minutesOf(sessions.flatMap(({ missed }) => missed ?? []))).toBe(minutesOf(figures.missed));
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 150 });
});
