import { createProgressReporter } from './progress';

it('reports nothing within a time slice', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(new AbortController().signal, onProgress);

  await reportProgress(0.1);
  await reportProgress(0.2);

  expect(onProgress).not.toHaveBeenCalled();
});

it('reports and lets a pending timer run once a time slice has passed', async () => {
  const events = [];
  const reportProgress = createProgressReporter(new AbortController().signal, (fraction) =>
    events.push(fraction),
  );
  await reportProgress(0.1);
  jest.setSystemTime(Date.now() + 50);
  setTimeout(() => events.push('timer'), 0);

  reportProgress(0.5).then(() => events.push('resumed'));
  await jest.runAllTimersAsync();

  expect(events).toEqual([0.5, 'timer', 'resumed']);
});

it('rejects once the signal is aborted', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter(controller.signal, jest.fn());

  controller.abort();

  await expect(reportProgress(0.1)).rejects.toThrow('aborted');
});
