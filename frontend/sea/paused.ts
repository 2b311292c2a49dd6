import { createContext } from 'react';

/** True freezes every layer below it where it is. */
export const Paused = createContext(false);
