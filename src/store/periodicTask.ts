import type { System, Unsubscribe } from '../services/System';

/** Runs `task` now, every `intervalMs`, and whenever the app enters the foreground or the background. */
export function startPeriodicTask(system: System, intervalMs: number, task: () => void): Unsubscribe {
  task();
  const intervalId = setInterval(task, intervalMs);
  const unsubscribe = system.onAppStateChange(task);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}
