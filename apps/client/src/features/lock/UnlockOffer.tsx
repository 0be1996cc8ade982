import { useState, type ReactNode } from 'react';
import { useCaseload, useLockStatus, useScreenLock } from '@/data';
import { PinDialog } from '@/parts/lock/PinDialog';
import { LOCK_WORDS } from '@/parts/lock/words';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';
import { useAttempt } from '@/ui/Toast';

const words = LOCK_WORDS.en;

/** Without a PIN or a passcode, only a sign-in unlocks, and a classroom may have no connection for one. */
export function UnlockOffer({ signIn }: { signIn: ReactNode }) {
  const { dismissOffer } = useScreenLock();
  const { key, isKeySet, isOfferDismissed } = useLockStatus();
  const { status, records } = useCaseload();
  // A new account's first screen has one thing to ask.
  const isEmpty = status === 'ready' && records.length === 0;
  const attempt = useAttempt();
  const backgroundColor = useColors().sunken;
  const [isSetting, setSetting] = useState(false);
  return (
    <>
      {!isKeySet && !isOfferDismissed && !isEmpty && (
        <Row gap="none" style={{ backgroundColor, paddingLeft: space.lg, paddingRight: space.xs }}>
          <Icon name="private" color="muted" size={18} />
          <Text variant="small" style={{ flex: 1, paddingLeft: space.sm, paddingVertical: space.xs }}>
            {key === 'pin' ? 'This locks when idle. A PIN unlocks it without Wi-Fi.' : words.needsPasscode}
          </Text>
          {key === 'pin' && <Button kind="plain" label={words.setPin} onPress={() => setSetting(true)} />}
          <Button
            kind="plain"
            icon="close"
            iconOnly
            label="Dismiss"
            onPress={() => attempt(dismissOffer())}
          />
        </Row>
      )}
      {isSetting && <PinDialog words={words} signIn={signIn} onClose={() => setSetting(false)} />}
    </>
  );
}
