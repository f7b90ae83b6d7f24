import { createContext } from 'react';

/** Starts the app again from what is stored. */
export const ReopenContext = createContext<() => void>(() => {
  throw new Error('Screens must be drawn inside the shell');
});
