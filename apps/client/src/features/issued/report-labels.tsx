import { formatDateOfInstant, formatDateRange, type IssuedReport, type Plan } from '@iep/domain';
import { Badge } from '@/ui/status';

/** The name of the owner's period with these dates, if there is one. */
export const periodName = ({ reporting }: Plan, { from, to }: IssuedReport) =>
  reporting.periods.find((period) => period.from === from && period.to === to)?.name;

export const describeIssue = ({ issuedAt, issuedBy }: IssuedReport) =>
  `Issued ${formatDateOfInstant(issuedAt)} by ${issuedBy}`;

export const reportLabel = (report: IssuedReport) => `the report for ${formatDateRange(report)}`;

export function StandingBadge({ report: { status } }: { report: IssuedReport }) {
  if (status === 'superseded') return <Badge icon="update" tone="neutral" label="Superseded" />;
  return status === 'withdrawn' && <Badge icon="undo" tone="caution" label="Withdrawn" />;
}
