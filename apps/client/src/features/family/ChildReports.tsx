import { localDateOf, type DateRange, type FamilyReply } from '@iep/domain';
import { paths } from '@/parts/paths';
import { Avatar, initialsOf, joinDetails } from '@/parts/student-labels';
import { Column, Row, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import type { Words } from './english';
import { useWords } from './language';

export const datesOf = ({ from, to }: DateRange, words: Words) =>
  from === to ? words.date(from) : `${words.date(from)} – ${words.date(to)}`;

export function ChildReports({ child }: { child: FamilyReply['children'][number] }) {
  const words = useWords();
  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar initials={initialsOf(child.name)} />
        <Text variant="subtitle" level={2} style={{ flex: 1 }}>
          {child.name}
        </Text>
      </Row>
      <RowGroup>
        {child.reports.map((report) => (
          <ListRow
            key={report.id}
            icon="report"
            title={datesOf(report, words)}
            detail={joinDetails(
              words.sharedBy(words.date(localDateOf(new Date(report.issuedAt))), report.issuedBy),
              report.language !== words.language && words.writtenIn[report.language],
            )}
            href={paths.familyReport(child.studentId, report.id)}
          />
        ))}
        {child.reports.length === 0 && (
          <ListRow icon="clock" title={words.noReports} detail={words.noReportsDetail} />
        )}
      </RowGroup>
    </Column>
  );
}
