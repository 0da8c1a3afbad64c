import type { View } from 'react-native';

/** Returns the function that removes the listener. On a phone, the system's Back does this job. */
export function addEscapeListener(_listener: () => void): () => void {
  return () => undefined;
}

/** Returns the function that undoes it. A phone's switch control needs no such help. */
export function enableSpaceOnChoices(): () => void {
  return () => undefined;
}

/** A phone moves the focus to a presented screen by itself. */
export function moveFocusInto(_view: View | null): void {}
