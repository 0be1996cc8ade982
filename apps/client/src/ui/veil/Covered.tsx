import { createContext, use, useId, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBackButton } from '@/platform/back-button';
import { useColors } from '../theme';
import { Veil, VeiledContext } from './Veil';

interface Cover {
  label: string;
  content: ReactNode;
}

interface Layers {
  cover: Cover | null;
  /** Lies over whatever is in front. */
  warning?: ReactNode;
}

const CoverContext = createContext<Layers & { hostId?: string }>({ cover: null });
const HostsContext = createContext<(change: (ids: string[]) => string[]) => void>(() => {});

function CoverSheet({ children }: { children: ReactNode }) {
  return (
    <VeiledContext value={false}>
      <View style={{ flex: 1, backgroundColor: useColors().ground }}>{children}</View>
    </VeiledContext>
  );
}

/** Shows `cover`, while there is one, in place of everything inside, open dialogs included. */
export function Covered({ cover, warning, children }: Layers & { children: ReactNode }) {
  const [dialogIds, setDialogIds] = useState<string[]>([]);
  // Back would otherwise close screens, unseen, behind the cover.
  useBackButton(cover !== null);
  const hostId = dialogIds.at(-1);
  const hosted = useMemo(() => ({ cover, warning, hostId }), [cover, warning, hostId]);
  return (
    <HostsContext value={setDialogIds}>
      <CoverContext value={hosted}>
        <Veil when={cover !== null}>
          {children}
          {!hostId && warning}
        </Veil>
      </CoverContext>
      {cover && !hostId && <CoverSheet>{cover.content}</CoverSheet>}
    </HostsContext>
  );
}

/** Nothing can be drawn over an open dialog, and closing it would lose what was typed. So the top one shows both layers. */
export function useCoverInDialog(isOpen: boolean): Layers {
  const id = useId();
  const setDialogIds = use(HostsContext);
  const { cover, warning, hostId } = use(CoverContext);
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    setDialogIds((ids) => [...ids, id]);
    return () => setDialogIds((ids) => ids.filter((other) => other !== id));
  }, [id, isOpen, setDialogIds]);
  const isHost = hostId === id;
  return {
    cover: cover && { label: cover.label, content: isHost && <CoverSheet>{cover.content}</CoverSheet> },
    warning: isHost && warning,
  };
}
