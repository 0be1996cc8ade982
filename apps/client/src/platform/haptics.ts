import { selectionAsync } from 'expo-haptics';

export function tapFeedback(): void {
  // A phone without a motor rejects, and the tap still counts.
  selectionAsync().catch(() => {});
}
