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

interface ServiceEdit extends IepProps {
  control: ServiceControl;
  stored?: Service;
}

/** The service as it would be saved or, while the form has a mistake, as it is stored. */
function useRevised({ iep, control, stored }: ServiceEdit): Service | undefined {
  const values = useWatch({ control }) as ServiceValues;
  // The name has no part in the terms, and may not be typed yet.
  const parsed = v.safeParse(serviceForm(iep), toServiceForm({ ...values, name: 'Service' }));
  return parsed.success ? { ...parsed.output, id: values.id } : stored;
}

export function RecountWarning(edit: ServiceEdit) {
  const { record, stored } = edit;
  const yesterday = addDays(useToday(), -1);
  const pastMinutes = (service?: Service) =>
    service
      ? scheduledMinutes(record, service, { from: serviceRange(record, service).from, to: yesterday })
      : 0;
  const [before, after] = [pastMinutes(stored), pastMinutes(useRevised(edit))];
  if (before === after) return null;
  const message = stored
    ? `This recounts the past. Scheduled minutes before today go from ${formatNumber(before)} to ${formatNumber(after)}.`
    : `This schedules ${formatNumber(after)} minutes before today. They show as not delivered until sessions of this service are recorded for those days.`;
  return <Notice tone="caution" message={message} />;
}

export function TermsPreview(edit: ServiceEdit) {
  const { errors } = useFormState({ control: edit.control });
  const revised = useRevised(edit);
  if (!revised) return null;
  const { to: end } = serviceRange(edit.record, revised);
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
    </>
  );
}
