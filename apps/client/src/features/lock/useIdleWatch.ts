import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useScreenLock } from '@/data';
import { hideInAppSwitcher, watchInput } from '@/platform/screen-lock';
import { watchActivity } from '@/ui/activity';

/** A computer that wakes from sleep sends no event, so this is how long its screen can stay uncovered. */
const CHECK_EVERY = 1000;

export function useIdleWatch() {
  const { check, catchUp, noteActivity } = useScreenLock();
  // Before the first paint, for someone who comes here from a recording link.
  useLayoutEffect(() => check(), [check]);
  useEffect(() => {
    const hide = () => hideInAppSwitcher().catch(() => undefined);
    void hide();
    const interval = setInterval(check, CHECK_EVERY);
    const stops = [watchInput(noteActivity), watchActivity(noteActivity)];
    const changes = AppState.addEventListener('change', (state) => {
      check();
      void catchUp();
      // Android refuses while the app has no window.
      if (state === 'active') void hide();
    });
    return () => {
      clearInterval(interval);
      for (const stop of stops) stop();
      changes.remove();
    };
  }, [check, catchUp, noteActivity]);
}
