import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
  expiresAt: number;
}

const TOAST_MS = 4000;
/** How long a toast offers its action. */
export const ACTION_TOAST_MS = 6000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Undefined when the screen in front has not asked for any. */
export const useToastClearanceStore = create<{ claim?: { height: number } }>(() => ({}));

/** Shows a passing message in place of any earlier one. */
export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action, expiresAt: Date.now() + (action ? ACTION_TOAST_MS : TOAST_MS) } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
