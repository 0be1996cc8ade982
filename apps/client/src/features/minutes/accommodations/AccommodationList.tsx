import {
  canEditGoals,
  countOf,
  isArchived,
  type Accommodation,
  type Iep,
  type MinutesSummary,
} from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { usePaywall } from '@/parts/subscription';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { MoreMenu, type MenuItem } from '@/ui/Dialog';
import { Card, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { useAttempt, useToast } from '@/ui/Toast';
import { Section } from '../Section';

/** One that was ever given is retired, never deleted. */
function AccommodationMenu({ record, accommodation }: RecordProps & { accommodation: Accommodation }) {
  const router = useRouter();
  const toast = useToast();
  const attempt = useAttempt();
  const paid = usePaywall();
  const { saveAccommodation, deleteAccommodation } = useActions();
  const [deleting, setDeleting] = useState(false);
  const studentId = record.student.id;
  const { id, iepId, text, retired, version } = accommodation;
  const toggleRetired = () =>
    attempt(
      saveAccommodation(studentId, id, { iepId, text, retired: !retired, version: version + 1 }),
      retired ? 'Accommodation restored' : 'Retired. It is no longer offered when recording.',
    );

  const items: MenuItem[] = [
    { title: 'Reword', icon: 'edit', onPress: () => router.push(paths.editAccommodation(studentId, id)) },
    {
      title: retired ? 'Restore' : 'Retire',
      icon: retired ? 'undo' : 'archive',
      onPress: paid(toggleRetired),
    },
  ];
  if (!record.entries.some(({ accommodationIds }) => accommodationIds.includes(id)))
    items.push({ title: 'Delete', icon: 'delete', danger: true, onPress: paid(() => setDeleting(true)) });

  return (
    <>
      <MoreMenu label={`Manage ${text}`} title={text} items={items} />
      {deleting && (
        <ConfirmDialog
          danger
          title="Delete this accommodation?"
          message={`“${text}” was never recorded as given, and will be gone for good.`}
          confirmLabel="Delete accommodation"
          onConfirm={() =>
            deleteAccommodation(studentId, id).then(() => toast({ message: 'Accommodation deleted' }))
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

interface AccommodationListProps extends RecordProps {
  iep: Iep;
  counts: MinutesSummary['accommodations'];
}

export function AccommodationList({ record, iep, counts }: AccommodationListProps) {
  const { wide } = useLayout();
  const canAdd = canEditGoals(record, iep.id);
  const given = new Map(counts.map((count) => [count.accommodation.id, count.given]));
  // The case manager also sees the retired ones, to restore them.
  const shown = record.accommodations.filter(
    ({ id, iepId }) => given.has(id) || (canAdd && iepId === iep.id),
  );
  if (shown.length === 0 && !canAdd) return null;
  return (
    <Section title="Accommodations">
      {shown.length === 0 ? (
        <Card>
          <Text color="muted">
            List the IEP’s accommodations, and the team can check them off while recording.
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {shown.map((accommodation) => {
            const sessions = given.get(accommodation.id);
            return (
              <ListRow
                key={accommodation.id}
                title={accommodation.text}
                detail={joinDetails(
                  accommodation.retired && 'Retired',
                  sessions ? `Given in ${countOf(sessions, 'session')}` : 'Not recorded in these dates',
                  isArchived(record, accommodation.iepId) && 'Archived IEP',
                )}
                trailing={
                  canEditGoals(record, accommodation.iepId) && (
                    <AccommodationMenu record={record} accommodation={accommodation} />
                  )
                }
              />
            );
          })}
        </RowGroup>
      )}
      {canAdd && (
        <Button
          kind="soft"
          icon="add"
          label="Add accommodations"
          href={paths.newAccommodations(record.student.id)}
          style={wide && { alignSelf: 'flex-start' }}
        />
      )}
    </Section>
  );
}
