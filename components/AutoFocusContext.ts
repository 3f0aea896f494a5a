import { createContext } from 'react';

/**
 * False while a sheet opens on Android. Its window is not focusable yet, so a field with
 * `autoFocus` would receive the caret but no keyboard.
 */
export const AutoFocusContext = createContext(true);
