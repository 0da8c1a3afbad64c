import type { View } from 'react-native';

function addKeyListener(key: string, listener: (event: KeyboardEvent) => void): () => void {
  const controller = new AbortController();
  // It captures because react-native-web stops a text input's key events from bubbling.
  document.addEventListener(
    'keydown',
    (event) => event.key === key && !event.repeat && !event.isComposing && listener(event),
    { capture: true, signal: controller.signal },
  );
  return () => controller.abort();
}

/** Calls `listener` for Escape, unless a dialog is open: that closes itself first. */
export function addEscapeListener(listener: () => void): () => void {
  return addKeyListener('Escape', () => {
    if (!document.querySelector('[aria-modal="true"]')) {
      listener();
    }
  });
}

/** react-native-web presses a control on Space only when its role is `button`. */
export function enableSpaceOnChoices(): () => void {
  return addKeyListener(' ', (event) => {
    const { target } = event;
    if (target instanceof HTMLDivElement && /^(radio|checkbox|switch)$/.test(target.role ?? '')) {
      event.preventDefault();
      target.click();
    }
  });
}

/** Makes the next Tab reach the first control in `view`, unless one of them has the focus. */
export function moveFocusInto(view: View | null): void {
  if (view instanceof HTMLElement && !view.contains(document.activeElement)) {
    view.tabIndex = -1;
    view.focus({ preventScroll: true });
  }
}
