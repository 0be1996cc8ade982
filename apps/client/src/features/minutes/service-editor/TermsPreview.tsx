import {
  addDays,
  formatDateRange,
  formatNumber,
  formatTerm,
  scheduledMinutes,
  serviceRange,
  type Service,
} from '@iep/domain';
import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useToday } from '@/parts/useToday';
import { FieldError } from '@/ui/form/Field';
import { Column, Divider } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import type { IepProps } from '../withActiveIep';
import { serviceForm, toServiceForm, type ServiceControl, type ServiceValues } from './service-values';

interface TermsPreviewProps extends IepProps {
  control: ServiceControl;
  stored?: Service;
}

/** The amounts as they would be saved, and what that would do to the days already counted. */
export function TermsPreview({ record, iep, control, stored }: TermsPreviewProps) {
  const values = useWatch({ control }) as ServiceValues;
  const { errors } = useFormState({ control });
  const yesterday = addDays(useToday(), -1);
  // The name has no part in the terms, and may not be typed yet.
  const parsed = v.safeParse(serviceForm(iep), toServiceForm({ ...values, name: 'Service' }));
  const revised = parsed.success ? { ...parsed.output, id: values.id } : stored;
  if (!revised) return null;

  const { to: end } = serviceRange(record, revised);
  const pastMinutes = (service: Service) =>
    scheduledMinutes(record, service, { from: serviceRange(record, service).from, to: yesterday });
  const [before, after] = [stored ? pastMinutes(stored) : 0, pastMinutes(revised)];
  return (
    <>
      <Divider />
      <Column gap="sm">
        {revised.terms.map((term, index) => {
          const next = revised.terms[index + 1];
          return (
            <Column key={term.from} gap="none">
              <Text variant={next ? 'body' : 'strong'}>{formatTerm(term)}</Text>
              <Text variant="small" color="muted">
                {formatDateRange({ from: term.from, to: next ? addDays(next.from, -1) : end })}
              </Text>
            </Column>
          );
        })}
      </Column>
      <FieldError message={errors.terms?.message} />
      {before !== after && (
        <Notice
          tone="caution"
          message={
            stored
              ? `This recounts the past. Scheduled minutes before today go from ${formatNumber(before)} to ${formatNumber(after)}.`
              : `This schedules ${formatNumber(after)} minutes before today. They show as not delivered until sessions of this service are recorded for those days.`
          }
        />
      )}
    </>
  );
}
