/** Runs a task when the system allows it, at most every 15 minutes. */
export interface BackgroundRefresh {
  start(task: () => Promise<void>): Promise<void>;
}
