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
  children: ReactNode;
}

/** Keeps what few people need folded away. */
export function Disclosure({ label, reveal = false, children }: DisclosureProps) {
  const [open, setOpen] = useState(reveal);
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
