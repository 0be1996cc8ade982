import {
  formatDate,
  formatMastery,
  formatValue,
  FOUR_POINT_LABELS,
  MEASURES,
  type Progress,
} from '@iep/domain';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

function masterySentence({ aim, mastery: { firstMetOn, stillMeeting } }: Progress): string {
  const rule = `Counts as met once the target is reached in ${formatMastery(aim.mastery)}.`;
  if (!firstMetOn) return `${rule} Not met yet. Due ${formatDate(aim.dueDate)}.`;
  return `${rule} First met on ${formatDate(firstMetOn)}, ${stillMeeting ? 'and still meeting it' : 'but not meeting it now'}.`;
}

export const MasteryLine = ({ progress }: { progress: Progress }) => (
  <Text variant="small" color="muted">
    {masterySentence(progress)}
  </Text>
);

export function OutlookDetails({ progress }: { progress: Progress }) {
  const { aim, trend, recentLevel, outlookBasis } = progress;
  const isYesOrNo = aim.measure !== null && MEASURES[aim.measure].valueNames;
  const details = {
    'Four-point rule': `${FOUR_POINT_LABELS[outlookBasis.fourPoints]}.`,
    'Middle of the last three scores': recentLevel !== null && !isYesOrNo && formatValue(aim, recentLevel),
    'Trend line': trend
      ? `Fitted to the scores from ${formatDate(trend.from.date)} to ${formatDate(trend.to.date)}.`
      : 'Needs scores on three dates since any change of instruction.',
    Outlook:
      'Weighs the baseline and every score, over school days. It says Behind when the chance of reaching the target is under one in four, so it can differ from the four-point rule. It is a prompt to look, and it is sometimes wrong.',
  };
  return (
    <Disclosure label="How this is judged">
      {Object.entries(details).map(
        ([label, text]) =>
          text && (
            <Column key={label} gap="none">
              <Text variant="label">{label}</Text>
              <Text color="muted">{text}</Text>
            </Column>
          ),
      )}
    </Disclosure>
  );
}
