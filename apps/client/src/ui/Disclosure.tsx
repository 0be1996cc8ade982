import { useState, type ReactNode } from 'react';
import { Icon } from './Icon';
import { Column } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { space, touch } from './theme';

interface DisclosureProps {
  label: string;
  /** Opens it, as when a field inside has an error. */
  reveal?: boolean;
  /** Opens it once a field inside holds a value. Unlike `reveal`, it can be folded again. */
  filled?: boolean;
  children: ReactNode;
}

/** Keeps what few people need folded away. */
export function Disclosure({ label, reveal = false, filled = false, children }: DisclosureProps) {
  const [open, setOpen] = useState(reveal || filled);
  const [wasFilled, setWasFilled] = useState(filled);
  if (filled !== wasFilled) {
    setWasFilled(filled);
    if (filled) setOpen(true);
  }
  if (reveal && !open) setOpen(true);
  return (
    <Column gap="sm">
      <Tap
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.sm,
          minHeight: touch.target,
          paddingVertical: space.sm,
        }}
      >
        <Icon name={open ? 'collapse' : 'expand'} color="accent" />
        <Text variant="strong" color="accent" style={{ flex: 1 }}>
          {label}
        </Text>
      </Tap>
      {open && <Column>{children}</Column>}
    </Column>
  );
}
