import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { themedStyles } from './styles';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { space } from './theme';

interface ListRowProps extends Omit<TapProps, 'children' | 'style'> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the arrow that a link shows. */
  trailing?: ReactNode;
  /** Shows that arrow on a row that opens a dialog. */
  opens?: boolean;
  danger?: boolean;
}

/** One line of a list or a menu. It can be pressed if it has `href` or `onPress`. */
export function ListRow({ title, detail, icon, leading, trailing, opens, danger, ...tap }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} color={danger ? 'danger' : 'muted'} /> : leading}
      <Column grow gap="none">
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing ?? ((opens ?? tap.href) && <Icon name="forward" color="muted" />)}
    </>
  );
  if (!tap.href && !tap.onPress) return <Row style={styles.row}>{content}</Row>;
  return (
    <Tap {...tap} style={styles.row}>
      {content}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
}));
