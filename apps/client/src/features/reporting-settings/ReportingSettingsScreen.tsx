import { formatDateRange, namesOf, REPORT_STATUS_LABELS } from '@iep/domain';
import { statusLabel } from '@iep/report';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Column, Row, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { withReporting, type ReportingProps } from './withReporting';

function ReportingSettings({ reporting }: ReportingProps) {
  const statuses = namesOf(REPORT_STATUS_LABELS).map((status) => statusLabel(status, reporting));
  return (
    <Screen title="Periods and statuses" parent={paths.reports} width="form">
      <ScreenBody width="form">
        <Column gap="sm">
          <Text variant="heading" level={2}>
            Reporting periods
          </Text>
          {reporting.periods.length === 0 ? (
            <Text color="muted">Add the dates that your district’s progress reports cover.</Text>
          ) : (
            <RowGroup>
              {reporting.periods.map((period) => (
                <ListRow
                  key={`${period.from}/${period.to}`}
                  title={period.name}
                  detail={formatDateRange(period)}
                  href={paths.editPeriod(period)}
                />
              ))}
            </RowGroup>
          )}
        </Column>
        <Row wrap>
          <Button
            kind="primary"
            label="Add a school year"
            href={paths.newYearOfPeriods}
            style={{ flexGrow: 1 }}
          />
          <Button label="Add one period" href={paths.newPeriod} style={{ flexGrow: 1 }} />
        </Row>
        <Column gap="sm">
          <Text variant="heading" level={2}>
            Statuses
          </Text>
          <RowGroup>
            <ListRow
              title="Use your district’s terms"
              detail={statuses.join(' · ')}
              href={paths.statusNames}
            />
          </RowGroup>
        </Column>
      </ScreenBody>
    </Screen>
  );
}

export const ReportingSettingsScreen = withReporting(ReportingSettings);
