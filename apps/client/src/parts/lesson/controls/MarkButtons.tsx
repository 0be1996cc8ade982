import {
  correctMark,
  INCORRECT,
  levelOfMark,
  PROMPT_LABELS,
  PROMPT_LEVELS,
  type PromptLevel,
} from '@iep/domain';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLatest } from '@/ui/useLatest';
import { useShortcuts } from '@/ui/useShortcut';
import { FILL, TIGHT, type ControlProps } from './control';

const HELP_LEVELS = PROMPT_LEVELS.slice(1);
const FILL_TIGHT = [FILL, TIGHT];

interface MarkButtonsProps extends Pick<ControlProps, 'size' | 'active' | 'tally'> {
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
  const look = { tally: true, kind: 'soft', disabled } as const;
  return (
    <Row gap="none" align="stretch" style={{ flex: 1.3, gap: 2 }}>
      <Button
        {...look}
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

/** One tap for a trial, an interval or a step. */
export function MarkButtons(props: MarkButtonsProps) {
  const { size, active, labels, withPrompts, disabled, onMark } = props;
  const yesMark = correctMark(withPrompts ? 'independent' : null);
  const helpKeys = withPrompts
    ? HELP_LEVELS.map((level) => [correctMark(level), () => onMark(correctMark(level))])
    : [];
  useShortcuts(
    { x: () => onMark(INCORRECT), c: () => onMark(yesMark), ...Object.fromEntries(helpKeys) },
    active && !disabled,
  );
  const isCrowded = size !== 'full' && withPrompts;
  const markNo = useLatest(() => onMark(INCORRECT));
  const markYes = useLatest(() => onMark(yesMark));
  const look = {
    tally: true,
    disabled,
    iconOnly: size === 'tight' || isCrowded,
    style: size === 'tight' ? FILL_TIGHT : FILL,
  };
  return (
    <Column gap="sm">
      <Row gap={size === 'full' ? 'md' : 'sm'} align="stretch">
        <Button {...look} icon="close" label={labels.no} onPress={markNo} />
        {isCrowded && <LastHelpButton {...props} />}
        <Button
          {...look}
          kind="primary"
          icon={withPrompts && !isCrowded ? undefined : 'check'}
          label={withPrompts ? PROMPT_LABELS.independent : labels.yes}
          onPress={markYes}
        />
      </Row>
      {withPrompts && size === 'full' && (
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
      )}
    </Column>
  );
}
