import type { BackgroundScheduler } from '../../src/services/BackgroundScheduler';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: (() => Promise<void>) | null = null;

  async schedule(task: () => Promise<void>) {
    this.task = task;
  }

  async runTask() {
    if (!this.task) throw new Error('run background task: no task is scheduled');
    await this.task();
  }
}
