import { createContext } from 'react';

export const ScreenLayoutContext = createContext({
  /** Height of the footer that stays above the keyboard. */
  footerHeight: 0,
  /** Safe-area inset that scrolling content must clear. */
  bottomInset: 0,
});
