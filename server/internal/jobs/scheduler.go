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

// runScheduler enqueues each job once per interval, starting with the current one, until ctx ends.
func (r *Runner) runScheduler(ctx context.Context) {
	ticker := time.NewTicker(scheduleInterval)
	defer ticker.Stop()
	for {
		r.enqueueDueJobs(ctx)
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (r *Runner) enqueueDueJobs(ctx context.Context) {
	for _, job := range r.jobs {
		intervalStart := r.clock.Now().Truncate(job.Interval)
		if r.enqueuedIntervals[job.Name].Equal(intervalStart) {
			continue
		}
		if err := r.enqueueJob(ctx, job, intervalStart); err != nil {
			r.logger.WarnContext(ctx, "job not enqueued", "job", job.Name, "error", err)
			return
		}
		r.enqueuedIntervals[job.Name] = intervalStart
	}
}

// enqueueJob deduplicates across replicas: all derive the same task id, and asynq refuses an id that it retains.
func (r *Runner) enqueueJob(ctx context.Context, job Job, intervalStart time.Time) error {
	_, err := asynq.NewClientFromRedisClient(r.redis).EnqueueContext(ctx, asynq.NewTask(job.Name, nil),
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
