import type {BackgroundRefresh} from '../../../src/adapters/BackgroundRefresh';

/** Holds the task and never runs it by itself. */
export class InMemoryBackgroundRefresh implements BackgroundRefresh {
  task: (() => Promise<void>) | null = null;

  async start(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }
}
