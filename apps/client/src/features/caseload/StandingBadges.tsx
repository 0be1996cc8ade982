import { activeIep, standingOf, type CalendarDate, type Outlook, type StudentRecord } from '@iep/domain';
import { useMemo } from 'react';
import { OutlookBadge, OverdueBadge } from '@/parts/badges';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/status';

const JUDGED: Outlook[] = ['behind', 'on_track', 'met'];
const UNJUDGED: Outlook[] = ['unclear', 'too_early', 'no_data'];

/** What most needs the teacher first. `brief` keeps every warning, or else one badge. */
export function StandingBadges({
  record,
  today,
  brief,
}: {
  record: StudentRecord;
  today: CalendarDate;
  brief: boolean;
}) {
  const { outlooks, dataOverdue } = useMemo(() => standingOf(record, today), [record, today]);
  const judged = JUDGED.filter((outlook) => outlooks[outlook]);
  const unjudged = UNJUDGED.find((outlook) => outlooks[outlook]);
  const badges = [
    ...(dataOverdue ? [<OverdueBadge key="overdue" />] : []),
    ...judged.map((outlook) => <OutlookBadge key={outlook} outlook={outlook} count={outlooks[outlook]} />),
  ];
  const warnings = Number(dataOverdue) + Number(judged.includes('behind'));
  const withoutGoals = activeIep(record) ? (
    <Badge icon="goal" tone="neutral" label="No goals yet" />
  ) : (
    <Badge icon="archive" tone="neutral" label="Archived" />
  );
  return (
    <Row wrap gap="xs">
      {badges.length > 0 ? (
        badges.slice(0, brief ? Math.max(warnings, 1) : undefined)
      ) : unjudged ? (
        <OutlookBadge outlook={unjudged} />
      ) : (
        withoutGoals
      )}
    </Row>
  );
}
