import { Notice } from '@/ui/status';
import { hasContradiction } from '../work/review-state';
import type { ConfirmedReport } from './caseload-files';

/** A last word before reports go to families. */
export function Contradictions({ reports }: { reports: ConfirmedReport[] }) {
  const names = reports
    .filter(({ record, review }) => hasContradiction(record, review))
    .map(({ name }) => name);
  if (names.length === 0) return null;
  const message = `A status that you chose does not match the data printed beside it, so check that the narrative explains why: ${names.join(', ')}`;
  return <Notice tone="caution" message={message} />;
}
