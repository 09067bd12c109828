import { createStore } from 'zustand';

interface ToastState {
  /** The texts of the current toast, if it is an error. */
  error: { title: string; message?: string } | null;
  /** The open sheets, from bottom to top. */
  sheetIds: readonly string[];
}

export const toastState = createStore<ToastState>(() => ({ error: null, sheetIds: [] }));
