import { View } from 'react-native';
import { useLockStatus } from '@/data';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { Banner } from './Banner';

/** Lies over the screen and takes no tap, so that nothing moves under a finger when it goes. */
export function IdleWarning({ message }: { message: string }) {
  const { isAboutToLock } = useLockStatus();
  useAnnouncement(isAboutToLock && message);
  return (
    <View aria-live="assertive" style={{ position: 'absolute', width: '100%', pointerEvents: 'none' }}>
      {isAboutToLock && (
        <Banner icon="private" tone="caution">
          {message}
        </Banner>
      )}
    </View>
  );
}
