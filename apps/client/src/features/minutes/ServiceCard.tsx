import {
  canEditGoals,
  countOf,
  formatDate,
  formatNumber,
  formatTerm,
  isArchived,
  MISSED_REASON_LABELS,
  ROLE_LABELS,
  termOn,
  type DateRange,
  type Service,
  type ServiceMinutes,
} from '@iep/domain';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Breakdown } from './Breakdown';
import { LedgerBar, LedgerLine } from './Ledger';
import { describeDates, formatMinutes } from './minutes-labels';

function MissedSessions({ missed }: Pick<ServiceMinutes, 'missed'>) {
  if (missed.length === 0) return null;
  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text variant="label" color="muted">
          Missed
        </Text>
        {missed.map(({ reason, sessions, minutes }) => (
          <LedgerLine
            key={reason}
            label={MISSED_REASON_LABELS[reason]}
            detail={countOf(sessions, 'session')}
            minutes={minutes}
          />
        ))}
      </Column>
    </>
  );
}

export function NoServiceCard({ figures }: { figures: ServiceMinutes }) {
  return (
    <Card gap="md">
      <Column gap="none">
        <Text variant="heading" level={2}>
          No service
        </Text>
        <Text variant="small" color="muted">
          Recorded without a service, so counted toward none. An entry’s author can choose one in Activity.
        </Text>
      </Column>
      <LedgerLine label="Delivered" minutes={figures.delivered} />
      <MissedSessions missed={figures.missed} />
    </Card>
  );
}

interface ServiceCardProps extends RecordProps {
  service: Service;
  period: DateRange;
}

function ServiceHeader({ record, service, period }: ServiceCardProps) {
  const today = useToday();
  const first = termOn(service, period.from);
  const [start] = service.terms;
  const amounts = service.terms
    .filter((term) => term === first || term.from > period.from)
    .map((term) => formatTerm(term) + (term === first ? '' : ` from ${formatDate(term.from)}`));
  const dates = joinDetails(
    start && start.from > period.from && start.from <= today && `Started ${formatDate(start.from)}`,
    describeDates(record, service, today),
    isArchived(record, service.iepId) && 'Archived IEP',
  );
  return (
    <Column gap="none">
      <Row align="flex-start">
        <Text variant="heading" level={2} style={{ flex: 1 }}>
          {service.name}
        </Text>{' '}
        {canEditGoals(record, service.iepId) && (
          <Button
            kind="plain"
            icon="edit"
            iconOnly
            label={`Edit ${service.name}`}
            href={paths.editService(record.student.id, service.id)}
            style={{ marginVertical: -space.md, marginRight: -space.md }}
          />
        )}
      </Row>
      <Text variant="small" color="muted" style={{ marginTop: space.xs }}>
        {joinDetails(amounts.join(', then '), service.providerRole && ROLE_LABELS[service.providerRole])}
      </Text>
      {dates !== '' && (
        <Text variant="small" color="muted">
          {dates}
        </Text>
      )}
    </Column>
  );
}

export function ServiceCard({ figures, ...props }: ServiceCardProps & { figures: ServiceMinutes }) {
  const { scheduled, delivered, madeUp, notDelivered, total } = figures;
  const parts = [
    { label: 'Delivered', minutes: delivered, swatch: 'solid' },
    { label: 'Made up', minutes: madeUp, swatch: 'tinted' },
    { label: 'Not delivered', minutes: notDelivered, swatch: 'empty', strong: notDelivered > 0 },
  ] as const;
  return (
    <Card gap="md" style={{ paddingBottom: space.xs }}>
      <ServiceHeader {...props} />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text color="muted">
          <Text variant="subtitle">{formatNumber(delivered + madeUp)}</Text>
          {` of ${formatMinutes(scheduled)} scheduled`}
        </Text>
        {scheduled > 0 && notDelivered === 0 && <Badge tone="good" icon="check" label="All delivered" />}
      </Row>
      <LedgerBar parts={parts} />
      <Column gap="xs">
        {parts.map((part) => (
          <LedgerLine key={part.label} {...part} />
        ))}
      </Column>
      {total !== delivered + madeUp && (
        <Text variant="small" color="muted">
          {`Make-ups count toward the day that was missed. ${formatMinutes(total)} of this service took place in these dates.`}
        </Text>
      )}
      <MissedSessions missed={figures.missed} />
      <Column gap="none">
        <Divider />
        <Disclosure label="By week or month">
          <Breakdown {...props} />
        </Disclosure>
      </Column>
    </Card>
  );
}
