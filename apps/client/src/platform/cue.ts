import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Marks the end of an interval for someone who is watching the student, not the screen. */
export function giveCue(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
}

/** How `giveCue` does it, to finish "Each interval ends with". */
export const CUE = 'a buzz';
