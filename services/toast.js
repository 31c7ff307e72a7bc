import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

export function showToast({ message, action }) {
  useToast.setState({ toast: { message, action } });
}

export function hideToast() {
  useToast.setState({ toast: null });
}
