import { countOf, namesOf } from '@iep/domain';
import type { DateOrder, TabChoices, TabReading } from '@iep/sheets';
import { useId, useState } from 'react';
import { Button } from '@/ui/Button';
import { Choices, optionsOf } from '@/ui/form/Choices';
import { Field } from '@/ui/form/Field';
import { LabeledSelect, Select } from '@/ui/form/Select';
import { TextBox } from '@/ui/form/TextBox';
import { Icon } from '@/ui/Icon';
import { Column, Row, SideBySide } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { Readers } from '../source/source';

const DATE_ORDERS: Record<DateOrder, string> = { 'month first': 'Month first', 'day first': 'Day first' };
const HEADING_ROWS_OFFERED = 12;
const COLUMNS_AT_ONCE = 20;

interface TabDetailsProps {
  tab: TabReading;
  readers: Readers;
  onChange: (change: (last: TabChoices) => TabChoices) => void;
}

function Columns({ tab, readers: { meaningLabel }, onChange }: TabDetailsProps) {
  const [shown, setShown] = useState(COLUMNS_AT_ONCE);
  const more = Math.min(tab.columns.length - shown, COLUMNS_AT_ONCE);
  const options = tab.meanings.map((meaning) => ({ value: meaning, label: meaningLabel(meaning) }));

  function correct(position: number, value: string) {
    const meaning = tab.meanings.find((each) => each === value);
    if (meaning) onChange((last) => ({ ...last, columns: { ...last.columns, [position]: meaning } }));
  }

  return (
    <Column gap="md">
      {tab.columns.slice(0, shown).map(({ position, heading, meaning, sample }) => (
        <Row key={position} gap="md">
          <Column grow gap="none">
            <Text variant="label" numberOfLines={2}>
              {heading}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {sample || 'Empty'}
            </Text>
            {meaning === 'unused' && (
              <Row gap="xs">
                <Icon name="private" color="accent" size={14} />
                <Text variant="small" color="accent" style={{ flex: 1 }}>
                  Stays on this device
                </Text>
              </Row>
            )}
          </Column>
          <Column grow>
            <Select
              label={`Column ${heading}`}
              options={options}
              value={meaning}
              onChange={(value) => correct(position, value)}
            />
          </Column>
        </Row>
      ))}
      {more > 0 && (
        <Button
          kind="soft"
          label={`Show ${countOf(more, 'more column')}`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Column>
  );
}

function StudentName({ tab, onChange }: TabDetailsProps) {
  const [typed, setTyped] = useState(tab.student ?? '');
  const apply = () => onChange((last) => ({ ...last, student: typed.trim() || undefined }));
  return (
    <Field label="Student" hint="No column names a student, so say whom this is about." messageId={useId()}>
      <Row>
        <Column grow>
          <TextBox
            aria-label="Student"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={apply}
          />
        </Column>
        <Button label="Use name" onPress={apply} />
      </Row>
    </Field>
  );
}

export function TabDetails(props: TabDetailsProps) {
  const { tab, readers, onChange } = props;
  const datesId = useId();
  const isRead = tab.layout !== 'skip';
  const namesStudents = tab.columns.some(({ meaning }) => meaning === 'student' || meaning === 'firstName');
  const rows = Array.from(
    { length: Math.max(HEADING_ROWS_OFFERED, tab.headingRow ?? 0) },
    (_, index) => index + 1,
  );
  // Corrections to columns were made for the layout and headings as they were.
  const reshape = (shape: TabChoices) => onChange((last) => ({ ...last, ...shape, columns: undefined }));
  return (
    <Column style={{ padding: space.lg }}>
      <SideBySide minWidth={200}>
        <LabeledSelect
          label="Layout"
          options={optionsOf(readers.LAYOUT_LABELS)}
          value={tab.layout}
          onChange={(value) =>
            reshape({ layout: namesOf(readers.LAYOUT_LABELS).find((each) => each === value) })
          }
        />
        {isRead && (
          <LabeledSelect
            label="Headings"
            options={rows.map((row) => ({ value: String(row), label: `Row ${row}` }))}
            value={String(tab.headingRow)}
            onChange={(row) => reshape({ headingRow: Number(row) })}
          />
        )}
      </SideBySide>
      {isRead && (tab.student !== null || !namesStudents) && <StudentName {...props} />}
      {isRead && tab.dates && (
        <Field label="Dates" hint={tab.dates.reason} messageId={datesId}>
          <Choices
            label="Dates"
            size="even"
            options={optionsOf(DATE_ORDERS)}
            value={tab.dates.order}
            onChange={(value) =>
              onChange((last) => ({
                ...last,
                dateOrder: namesOf(DATE_ORDERS).find((each) => each === value),
              }))
            }
          />
        </Field>
      )}
      {isRead && <Columns {...props} />}
    </Column>
  );
}
