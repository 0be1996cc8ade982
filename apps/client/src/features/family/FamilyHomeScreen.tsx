import { useFamilySpace } from '@/parts/family-space';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { EmptyState } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { ChildReports } from './ChildReports';
import { InLanguage } from './InLanguage';
import { useKeptLanguage, useWords } from './language';
import { LanguageSwitch } from './LanguageSwitch';
import { Unavailable } from './Unavailable';
import { useChildren } from './useChildren';

function Children() {
  const words = useWords();
  const { children, failure, refresh } = useChildren();
  if (failure || !children) return <Unavailable failure={failure} retry={refresh} />;
  return (
    <ScreenBody width="form" focusable>
      {children.length === 0 ? (
        <EmptyState icon="report" title={words.noChildren} message={words.noChildrenDetail}>
          <Button label={words.enterCode} href={paths.familyJoin} />
        </EmptyState>
      ) : (
        <Column gap="xl">
          {children.map((child) => (
            <ChildReports key={child.studentId} child={child} />
          ))}
          {children.some(({ reports }) => reports.length > 0) && (
            <Text variant="small" color="muted">
              {words.questions}
            </Text>
          )}
        </Column>
      )}
    </ScreenBody>
  );
}

export function FamilyHomeScreen() {
  useKeptLanguage();
  const words = useWords();
  const { wide } = useLayout();
  const { isFamilyOnly } = useFamilySpace();
  const actions = (
    <>
      <LanguageSwitch />
      {isFamilyOnly && (
        <Button icon="settings" iconOnly={!wide} label={words.account} href={paths.familyAccount} />
      )}
    </>
  );
  return (
    <InLanguage>
      <Screen
        title={wide ? words.reports : words.reportsInShort}
        parent={isFamilyOnly || wide ? undefined : paths.settings}
        width="form"
        actions={actions}
      >
        <Children />
      </Screen>
    </InLanguage>
  );
}
