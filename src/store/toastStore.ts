import { createStore, type StoreApi } from 'zustand';

export interface ToastContent {
  kind: 'success' | 'error' | 'offline';
  text: string;
}

export interface ToastState {
  toast: ToastContent | null;
  /** The mounted hosts, topmost last; only the topmost shows the toast. */
  hostIds: string[];
  showToast(toast: ToastContent): void;
  hideToast(): void;
  /** Returns a function that removes the host. */
  addHost(hostId: string): () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    hostIds: [],
    showToast: toast => set({ toast }),
    hideToast: () => set({ toast: null }),
    addHost(hostId) {
      set({ hostIds: [...get().hostIds, hostId] });
      return () => set({ hostIds: get().hostIds.filter(id => id !== hostId) });
    },
  }));
}
