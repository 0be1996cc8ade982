import {
  correctMark,
  INCORRECT,
  levelOfMark,
  PROMPT_LABELS,
  PROMPT_LEVELS,
  type PromptLevel,
} from '@iep/domain';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLatest } from '@/ui/useLatest';
import { useCardKeys } from '../card';
import { FILL, TIGHT, type ControlProps } from './control';

const HELP_LEVELS = PROMPT_LEVELS.slice(1);
const FILL_TIGHT = [FILL, TIGHT];

interface MarkButtonsProps extends Pick<ControlProps, 'size' | 'tally'> {
  labels: { yes: string; no: string };
  withPrompts?: boolean;
  disabled?: boolean;
  onMark: (mark: string) => void;
}

/** A row has room for one level of help: the last one given, so that the next trial is one tap again. */
function LastHelpButton({ tally, disabled, onMark }: MarkButtonsProps) {
  const [isChoosing, setChoosing] = useState(false);
  const last = levelOfMark([...tally.marks.replace(/[^1-6]/g, '')].at(-1) ?? '-');
  function choose(level: PromptLevel) {
    setChoosing(false);
    onMark(correctMark(level));
  }
  // One that opens the dialog takes the focus, to have it back afterward.
  const look = { tally: true, kind: 'soft', disabled, instant: false } as const;
  return (
    <Row gap="none" align="stretch" style={{ flex: 1.3, gap: 2 }}>
      <Button
        {...look}
        instant={Boolean(last)}
        label={last ? (PROMPT_LABELS[last].split(' ')[0] ?? '') : 'With help'}
        aria-label={last ? `With help: ${PROMPT_LABELS[last]}` : undefined}
        onPress={() => (last ? choose(last) : setChoosing(true))}
        style={{ flex: 1, paddingHorizontal: 0 }}
      />
      {last && (
        <Button {...look} iconOnly icon="expand" label="With other help" onPress={() => setChoosing(true)} />
      )}
      {isChoosing && (
        <Dialog flush title="With what help?" onClose={() => setChoosing(false)}>
          {HELP_LEVELS.map((level) => (
            <ListRow key={level} title={PROMPT_LABELS[level]} onPress={() => choose(level)} />
          ))}
        </Dialog>
      )}
    </Row>
  );
}

interface NoAndYesProps extends Pick<MarkButtonsProps, 'size' | 'withPrompts' | 'disabled'> {
  no: string;
  yes: string;
  onNo: () => void;
  onYes: () => void;
  between: ReactNode;
}

const NoAndYes = memo(function NoAndYes(props: NoAndYesProps) {
  const { size, withPrompts, disabled, no, yes, onNo, onYes, between } = props;
  const look = {
    tally: true,
    disabled,
    iconOnly: size === 'tight' || Boolean(between),
    style: size === 'tight' ? FILL_TIGHT : FILL,
  };
  return (
    <Row gap={size === 'full' ? 'md' : 'sm'} align="stretch">
      <Button {...look} icon="close" label={no} onPress={onNo} />
      {between}
      <Button
        {...look}
        kind="primary"
        icon={withPrompts && !between ? undefined : 'check'}
        label={withPrompts ? PROMPT_LABELS.independent : yes}
        onPress={onYes}
      />
    </Row>
  );
});

/** One tap for a trial, an interval or a step. */
export function MarkButtons(props: MarkButtonsProps) {
  const { size, labels, withPrompts, disabled, onMark } = props;
  const yesMark = correctMark(withPrompts ? 'independent' : null);
  const helpKeys = withPrompts
    ? HELP_LEVELS.map((level) => [correctMark(level), () => onMark(correctMark(level))])
    : [];
  useCardKeys(
    { x: () => onMark(INCORRECT), c: () => onMark(yesMark), ...Object.fromEntries(helpKeys) },
    !disabled,
  );
  const pair = (
    <NoAndYes
      {...labels}
      size={size}
      withPrompts={withPrompts}
      disabled={disabled}
      onNo={useLatest(() => onMark(INCORRECT))}
      onYes={useLatest(() => onMark(yesMark))}
      between={size !== 'full' && withPrompts && <LastHelpButton {...props} />}
    />
  );
  if (!withPrompts || size !== 'full') return pair;
  return (
    <Column gap="sm">
      {pair}
      <Column gap="xs" role="group" aria-label={`${labels.yes} with help`}>
        <Text aria-hidden variant="label">
          {labels.yes} with help
        </Text>
        <Row wrap align="stretch">
          {HELP_LEVELS.map((level) => (
            <Button
              key={level}
              guarded
              kind="soft"
              disabled={disabled}
              label={PROMPT_LABELS[level]}
              onPress={() => onMark(correctMark(level))}
              style={{ flexGrow: 1, flexBasis: '30%', paddingHorizontal: space.xs }}
            />
          ))}
        </Row>
      </Column>
    </Column>
  );
}
