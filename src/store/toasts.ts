import type { Toast } from './appState';
import type { Runtime } from './runtime';

export function showToast({ store }: Runtime, message: string): void {
  store.setState({ toast: { tone: 'info', message } });
}

export function showErrorToast({ store }: Runtime, message: string, action?: Toast['action']): void {
  store.setState({ toast: { tone: 'error', message, action } });
}

export function dismissToast({ store }: Runtime): void {
  store.setState({ toast: null });
}

/** Shows `failureMessage` if `task` rejects. */
export function reportFailure(runtime: Runtime, task: Promise<unknown>, failureMessage: string): void {
  task.catch(() => showErrorToast(runtime, failureMessage));
}
