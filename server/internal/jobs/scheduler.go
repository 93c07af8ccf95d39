package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	scheduleInterval = 5 * time.Second
	maxRetryCount    = 3
	jobTimeout       = 5 * time.Minute
)

// schedule enqueues each job once per interval, starting with the current one, until ctx ends.
func (r *Runner) schedule(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.redis)
	enqueuedIntervals := map[string]time.Time{}
	ticker := time.NewTicker(scheduleInterval)
	defer ticker.Stop()

	for {
		for _, job := range r.jobs {
			intervalStart := r.clock.Now().Truncate(job.Interval)
			if enqueuedIntervals[job.Name].Equal(intervalStart) {
				continue
			}
			if err := enqueueJob(ctx, client, job, intervalStart); err != nil {
				r.logger.WarnContext(ctx, "job not enqueued", "job", job.Name, "error", err)
				break
			}
			enqueuedIntervals[job.Name] = intervalStart
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// enqueueJob deduplicates across replicas: all derive the same task id, and asynq refuses an id that it retains.
func enqueueJob(ctx context.Context, client *asynq.Client, job Job, intervalStart time.Time) error {
	_, err := client.EnqueueContext(ctx, asynq.NewTask(job.Name, nil),
		asynq.TaskID(fmt.Sprintf("%s:%d", job.Name, intervalStart.Unix())),
		asynq.Retention(job.Interval),
		asynq.MaxRetry(maxRetryCount),
		asynq.Timeout(jobTimeout),
	)
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
