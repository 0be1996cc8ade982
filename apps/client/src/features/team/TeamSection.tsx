import { canEditStudent, currentMembers } from '@iep/domain';
import { HandoverOffers } from '@/parts/HandoverOffers';
import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { FamilyList } from './family/FamilyList';
import { InviteRow } from './InviteRow';
import { LinkList } from './links/LinkList';
import { MemberRow } from './MemberRow';

function Team({ record }: RecordProps) {
  const { wide } = useLayout();
  const studentId = record.student.id;
  const invites = record.invites.filter(({ role }) => role !== 'family');
  return (
    <ScreenBody>
      <HandoverOffers records={[record]} />
      {canEditStudent(record) && (
        <SectionHeading
          title="Team members"
          about="Therapists, teachers and aides see this student’s goals and entries, and record their own."
        />
      )}
      <RowGroup>
        {currentMembers(record).map((member) => (
          <MemberRow key={member.userId} record={record} member={member} />
        ))}
      </RowGroup>
      {invites.length > 0 && (
        <Column gap="sm">
          <Text variant="label" color="muted" level={2}>
            Invited
          </Text>
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} studentId={studentId} invite={invite} />
            ))}
          </RowGroup>
        </Column>
      )}
      {canEditStudent(record) && (
        <Button
          kind="soft"
          icon="invite"
          label="Invite"
          href={paths.invite(studentId)}
          style={wide && { alignSelf: 'flex-start' }}
        />
      )}
      {canEditStudent(record) && <FamilyList record={record} />}
      {canEditStudent(record) && <LinkList record={record} />}
      {canEditStudent(record) ? (
        <RowGroup>
          <ListRow
            icon="history"
            title="History"
            detail="Who opened, changed or passed on this record"
            href={paths.history(studentId)}
          />
        </RowGroup>
      ) : (
        <Text variant="small" color="muted">
          The case manager can see who opens, changes or exports this record, and when.
        </Text>
      )}
    </ScreenBody>
  );
}

export const TeamSection = withRecord(Team);
