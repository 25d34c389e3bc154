import { createStore, type StoreApi } from 'zustand';

export interface ToastContent {
  kind: 'success' | 'error' | 'offline';
  text: string;
}

export interface ToastState {
  toast: ToastContent | null;
  /** The open modals, topmost last. The topmost shows the toast in place of the screen. */
  modalIds: string[];
  showToast(toast: ToastContent): void;
  hideToast(): void;
  /** Returns a function that removes the modal. */
  addModal(modalId: string): () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    modalIds: [],
    showToast: toast => set({ toast }),
    hideToast: () => set({ toast: null }),
    addModal(modalId) {
      set({ modalIds: [...get().modalIds, modalId] });
      return () =>
        set({ modalIds: get().modalIds.filter(id => id !== modalId) });
    },
  }));
}
