import {
  activeIep,
  compareEntries,
  formatDate,
  MISSED_REASON_LABELS,
  servicesOf,
  sessionsToMakeUp,
} from '@iep/domain';
import { useState } from 'react';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { formatMinutes } from './minutes-labels';
import { Section } from './Section';

const SHOWN_AT_FIRST = 4;

/** Of the whole active IEP, so that a session missed last month is not forgotten. */
export function MakeUpList({ record }: RecordProps) {
  const [showsAll, setShowsAll] = useState(false);
  const iep = activeIep(record);
  const sessions = (iep ? servicesOf(record, iep.id) : [])
    .flatMap((service) =>
      sessionsToMakeUp(record.entries, service.id).map((session) => ({ ...session, service })),
    )
    .sort((a, b) => compareEntries(b.entry, a.entry));
  if (sessions.length === 0) return null;
  const shown = showsAll ? sessions : sessions.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title="Still to make up on this IEP">
      <RowGroup>
        {shown.map(({ entry, madeUp, service }) => (
          <ListRow
            key={entry.id}
            title={service.name}
            detail={joinDetails(
              formatDate(entry.sessionDate),
              entry.missedReason && MISSED_REASON_LABELS[entry.missedReason],
              formatMinutes(entry.missedMinutes - madeUp) + (madeUp > 0 ? ' left' : ''),
            )}
            trailing={
              <Button
                kind="soft"
                label="Make up"
                aria-label={`Make up ${service.name} of ${formatDate(entry.sessionDate)}`}
                href={paths.makeUp(record.student.id, entry.id)}
              />
            }
          />
        ))}
        {shown.length < sessions.length && (
          <Button kind="plain" label={`Show all ${sessions.length}`} onPress={() => setShowsAll(true)} />
        )}
      </RowGroup>
    </Section>
  );
}
