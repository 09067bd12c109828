import { createContext, type Ref } from 'react';

/** Receives the `onClose` of the panel that a SheetModal shows. Null in a sheet route. */
export const SheetCloseContext = createContext<Ref<() => void>>(null);
