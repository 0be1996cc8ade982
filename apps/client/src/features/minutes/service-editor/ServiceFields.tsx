import { ROLE_LABELS, SERVICE_PERIODS, type Role } from '@iep/domain';
import type { ReactNode } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';
import { ChoiceField, Choices, optionsOf } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { SelectField } from '@/ui/form/Select';
import { TextField } from '@/ui/form/TextField';
import { SideBySide } from '@/ui/layout';
import { amountDateField, type ServiceControl, type ServiceValues } from './service-values';

/** Each with its usual provider. */
const COMMON_SERVICES: Record<string, Role> = {
  'Specialized instruction': 'owner',
  Speech: 'slp',
  'Occupational therapy': 'ot',
  'Physical therapy': 'pt',
  Counseling: 'other',
};
const SERVICE_OPTIONS = Object.keys(COMMON_SERVICES).map((name) => ({ value: name, label: name }));
const PROVIDER_OPTIONS = [{ value: '', label: 'Anyone on the team' }, ...optionsOf(ROLE_LABELS)];
const PERIOD_OPTIONS = SERVICE_PERIODS.map((per) => ({ value: per, label: `A ${per}` }));

interface NameFieldsProps {
  control: ServiceControl;
  setValue: UseFormSetValue<ServiceValues>;
  isNew: boolean;
}

export function NameFields({ control, setValue, isNew }: NameFieldsProps) {
  const name = useWatch({ control, name: 'name' });
  function choose(common: string) {
    setValue('name', common, { shouldValidate: true });
    setValue('providerRole', COMMON_SERVICES[common] ?? '');
  }
  return (
    <>
      <TextField control={control} name="name" label="Service" placeholder="As the IEP names it" />
      {isNew && <Choices label="Common services" options={SERVICE_OPTIONS} value={name} onChange={choose} />}
      <SelectField
        control={control}
        name="providerRole"
        label="Provided by"
        options={PROVIDER_OPTIONS}
        hint="It is offered to them first when they record."
      />
    </>
  );
}

/** `warning` follows the date that is most likely to have caused it. */
export function AmountFields({ control, warning }: { control: ServiceControl; warning: ReactNode }) {
  const dateField = amountDateField(useWatch({ control }) as ServiceValues);
  return (
    <>
      <SideBySide minWidth={120}>
        <TextField control={control} name="minutes" label="Minutes" inputMode="numeric" />
        <TextField control={control} name="times" label="Times" inputMode="numeric" />
      </SideBySide>
      <ChoiceField control={control} name="per" label="How often" size="key" options={PERIOD_OPTIONS} />
      {dateField === 'changeFrom' && (
        <DateField
          control={control}
          name="changeFrom"
          label="New amount takes effect"
          hint="Earlier days keep their amount. To fix a mistake, choose the day that the service started."
        />
      )}
      {dateField === 'since' && <DateField control={control} name="since" label="This amount holds from" />}
      {dateField !== 'startDate' && warning}
      <SideBySide minWidth={220}>
        <DateField
          control={control}
          name="startDate"
          label="Starts"
          hint="Scheduled minutes count from this date."
        />
        <DateField control={control} name="endDate" label="Ends" optional placeholder="With the IEP" />
      </SideBySide>
      {dateField === 'startDate' && warning}
    </>
  );
}
