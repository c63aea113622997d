import { createStore, type StoreApi } from "zustand/vanilla";

export type Toast = { message: string; undo?: () => Promise<unknown> };

export type ToastState = {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
};

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
