import { createContext, type PropsWithChildren } from 'react';

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** False while the window around a text input cannot raise the keyboard yet. */
export const CanFocusContext = createContext(true);
