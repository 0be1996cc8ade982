import { ACCESS_KIND_LABELS, namesOf, type AccessLogReply } from '@iep/domain';
import { View } from 'react-native';
import { optionsOf } from '@/ui/form/Choices';
import { LabeledSelect } from '@/ui/form/Select';
import { SideBySide } from '@/ui/layout';
import type { Filters } from './useAccessLog';

interface LogFiltersProps {
  filters: Filters;
  people: AccessLogReply['people'];
  onChange: (filters: Filters) => void;
}

export function LogFilters({ filters, people, onChange }: LogFiltersProps) {
  const everyone = people
    .map(({ id, name, role }) => ({ value: id, label: name ?? role, detail: name ? role : undefined }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <View style={{ maxWidth: 560 }}>
      <SideBySide>
        <LabeledSelect
          label="Kind"
          options={optionsOf({ '': 'Everything', ...ACCESS_KIND_LABELS })}
          value={filters.kind ?? ''}
          onChange={(chosen) =>
            onChange({ ...filters, kind: namesOf(ACCESS_KIND_LABELS).find((kind) => kind === chosen) })
          }
        />
        <LabeledSelect
          label="Person"
          options={[{ value: '', label: 'Everyone' }, ...everyone]}
          value={filters.person ?? ''}
          onChange={(person) => onChange({ ...filters, person: person || undefined })}
        />
      </SideBySide>
    </View>
  );
}
