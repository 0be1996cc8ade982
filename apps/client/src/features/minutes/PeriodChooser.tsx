import { problemOf, type DateRange } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '@/parts/useToday';
import type { RecordProps } from '@/parts/withRecord';
import { Choices } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { Select } from '@/ui/form/Select';
import { Column, Row, SideBySide } from '@/ui/layout';
import { useLayout } from '@/ui/theme';
import { checkPeriod, presetPeriods } from './periods';

const CUSTOM = 'Other dates';

function CustomDates({ period, onChange }: { period: DateRange; onChange: (period: DateRange) => void }) {
  const { control, getValues, setError, clearErrors } = useForm({ defaultValues: period });
  function apply() {
    clearErrors();
    const { issues } = checkPeriod(getValues());
    if (!issues) return onChange(getValues());
    const { field, message } = problemOf(issues[0]);
    setError(field === 'to' ? 'to' : 'from', { message });
  }
  return (
    <Column style={{ maxWidth: 520 }}>
      <SideBySide>
        <DateField control={control} name="from" label="From" onChange={apply} />
        <DateField control={control} name="to" label="To" onChange={apply} />
      </SideBySide>
    </Column>
  );
}

interface PeriodChooserProps extends RecordProps {
  period: DateRange;
  /** Sits at the end of the row. */
  action: ReactNode;
}

export function PeriodChooser({ record, period, action }: PeriodChooserProps) {
  const router = useRouter();
  const { twoPanes } = useLayout();
  const presets = new Map(Object.entries(presetPeriods(record, useToday())));
  // Two periods can have the same dates, as when a month begins on a Monday.
  const [asked, setAsked] = useState('This month');
  const matches = (name: string) =>
    presets.get(name)?.from === period.from && presets.get(name)?.to === period.to;
  const chosen = asked === CUSTOM ? CUSTOM : ([asked, ...presets.keys()].find(matches) ?? CUSTOM);
  const show = ({ from, to }: DateRange) => router.setParams({ from, to });

  function choose(name: string) {
    setAsked(name);
    show(presets.get(name) ?? period);
  }

  const Chooser = twoPanes ? Choices : Select;
  const options = [...presets.keys(), CUSTOM].map((name) => ({ value: name, label: name }));
  return (
    <Column gap="md">
      <Row wrap>
        <Column style={{ flexGrow: 1, flexBasis: 150 }}>
          <Chooser label="Period" options={options} value={chosen} onChange={choose} />
        </Column>
        {action}
      </Row>
      {chosen === CUSTOM && (
        <CustomDates
          period={period}
          onChange={(dates) => {
            setAsked(CUSTOM);
            show(dates);
          }}
        />
      )}
    </Column>
  );
}
