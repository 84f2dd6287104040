import { createContext } from 'react';

/** Where a screen is shown: 'stack' (full screen), 'tab' (with the tab bar) or 'pane' (split view). */
export const ScreenPlacementContext = createContext('stack');
