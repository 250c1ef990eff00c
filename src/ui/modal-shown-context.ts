import { createContext } from 'react';

/** True inside a modal whose presentation has finished. */
export const ModalShownContext = createContext(false);
