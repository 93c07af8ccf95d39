export interface BackgroundScheduler {
  /** Asks the operating system to run task about once an hour. */
  schedule(task: () => Promise<void>): Promise<void>;
}
