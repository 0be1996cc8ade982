import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import useSWR from 'swr';
import { useAccount, useActions } from '@/data';
import { failureOf } from '@/forms/useTask';
import { watchNetwork } from '@/platform/network';

const REFRESH_INTERVAL = 60_000;

/** The signed-in parent's children and their reports. Nothing of them is stored on the device. */
export function useChildren() {
  const { fetchFamily } = useActions();
  const { data, error, mutate } = useSWR(['family', useAccount().id], () => fetchFamily(), {
    refreshInterval: REFRESH_INTERVAL,
  });
  const refresh = useCallback(() => void mutate(), [mutate]);
  useFocusEffect(refresh);
  useEffect(() => watchNetwork(refresh), [refresh]);
  return { children: data?.children, failure: error ? failureOf(error) : undefined, refresh };
}
