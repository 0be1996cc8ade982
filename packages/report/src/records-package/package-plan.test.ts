import { formatNumber, minutesSummary } from '@iep/domain';
import { aGoal, anEntry, anId, anIep, aRecord, aService } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { planPackage } from './package-plan';

test('IEPs that overlap keep their own entries, and the minutes that the app schedules', () => {
  const ieps = [
    anIep({
      id: anId(),
      startDate: '2025-01-06',
      endDate: '2026-01-05',
      status: 'archived',
      archivedAt: '2025-12-19T12:00:00.000Z',
    }),
    anIep({ id: anId(), startDate: '2025-10-06', endDate: '2026-10-05' }),
  ];
  const goals = ieps.map(({ id }) => aGoal({ iepId: id }));
  const terms = [{ from: '2024-12-02', minutes: 30, times: 2, per: 'week' }];
  const record = aRecord({
    ieps,
    goals,
    services: ieps.map(({ id }) => aService({ iepId: id, terms })),
    entries: goals.map((goal, place) => anEntry(goal, `2025-11-0${place + 3}`, { note: `Note ${place}` })),
  });
  const preparedOn = '2026-03-02';
  const { services } = minutesSummary(record, { from: '2024-01-01', to: preparedOn }, preparedOn);
  const { documents } = planPackage(record, [], [], { preparedOn, preparedBy: null });

  for (const [place, { startDate }] of ieps.entries()) {
    const [entries, log] = documents
      .filter(({ name }) => name.startsWith(`IEP ${startDate}`))
      .map(({ content }) => content().blocks);
    expect(JSON.stringify(entries).match(/Note \d/g)).toEqual([`Note ${place}`]);
    const overview = log.find(({ columns }) => columns?.[1].caption === 'Scheduled');
    expect(overview.rows[0].cells[1].text).toBe(formatNumber(services[place].scheduled));
  }
});
