import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back from the navigator while `isActive`. Without an action, Back leaves the app. */
export function useBackButton(isActive: boolean, action: () => void = BackHandler.exitApp): void {
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      action();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, action]);
}
