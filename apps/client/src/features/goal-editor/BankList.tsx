import { AREA_LABELS, namesOf, type Area } from '@iep/domain';
import type { BankGoal } from '@iep/suggestions/bank';
import { Fragment } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { TextBox } from '@/ui/form/TextBox';
import { Icon } from '@/ui/Icon';
import { Button } from '@/ui/Button';
import { Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export interface BankSearch {
  query: string;
  area: Area | null;
}

interface BankListProps {
  search: BankSearch;
  found: BankGoal[];
  onSearch: (search: BankSearch) => void;
  onChoose: (goal: BankGoal) => void;
}

/** The areas, until one is chosen or something is searched for, and then the goals. */
export function BankList({ search: { query, area }, found, onSearch, onChoose }: BankListProps) {
  // A sheet that shrank with the results would move its search box while someone types.
  const height = useWindowDimensions().height * 0.74;
  const areas = namesOf(AREA_LABELS).flatMap((name) => {
    const count = found.filter((goal) => goal.area === name).length;
    return count > 0 ? { name, count } : [];
  });
  const showsAreas = area === null && query.trim() === '';
  return (
    <Column gap="none" style={{ height }}>
      <Column gap="md" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        <Text variant="small" color="muted">
          These are templates to individualize, not finished goals.
        </Text>
        <TextBox
          aria-label="Search the goal bank"
          placeholder="Search, such as fractions"
          inputMode="search"
          autoCorrect={false}
          before={<Icon name="search" color="muted" />}
          value={query}
          onChangeText={(typed) => onSearch({ query: typed, area: null })}
        />
        {area && (
          <Button
            kind="plain"
            icon="back"
            label="All areas"
            onPress={() => onSearch({ query: '', area: null })}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Column>
      <ScrollView key={area ?? query} nestedScrollEnabled keyboardShouldPersistTaps="handled">
        {showsAreas
          ? areas.map(({ name, count }) => (
              <Fragment key={name}>
                <Divider />
                <ListRow
                  opens
                  title={AREA_LABELS[name]}
                  detail={`${count} goals`}
                  onPress={() => onSearch({ query: '', area: name })}
                />
              </Fragment>
            ))
          : found.map((goal) => (
              <Fragment key={goal.title}>
                <Divider />
                <ListRow
                  opens
                  title={goal.title}
                  detail={area ? goal.task : `${AREA_LABELS[goal.area]} · ${goal.task}`}
                  onPress={() => onChoose(goal)}
                />
              </Fragment>
            ))}
        {found.length === 0 && (
          <EmptyState
            icon="search"
            title="No templates match"
            message="Try another word, or write the goal yourself."
          />
        )}
      </ScrollView>
    </Column>
  );
}
