import { createContext } from 'react';
import type { StoreApi } from 'zustand';

/** How far the screen's body has scrolled. Null where the body does not scroll. */
export const ScrollOffset = createContext<StoreApi<number> | null>(null);
