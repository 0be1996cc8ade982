import { useNavigation, useRouter, type Href } from 'expo-router';

/** A slow save can finish after its screen was left, and must not then close whichever screen is open. */
function useWhileInFront(leave: () => void) {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) leave();
  };
}

/** Goes back or, on a page that was opened by its address, up to `parent`. */
export function useGoBack(parent: Href): () => void {
  const router = useRouter();
  return useWhileInFront(() => (router.canGoBack() ? router.back() : router.replace(parent)));
}

export function useGoHome(): () => void {
  const router = useRouter();
  return useWhileInFront(() => router.dismissTo('/'));
}
