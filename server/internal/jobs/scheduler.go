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
		r.scheduleDueJobs(ctx)
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (r *Runner) scheduleDueJobs(ctx context.Context) {
	var enqueueErr error
	for _, job := range r.jobs {
		intervalStart := r.clock.Now().Truncate(job.Interval)
		if r.enqueuedIntervals[job.Name].Equal(intervalStart) {
			continue
		}
		// After one failure, every other job would wait for the same timeout.
		if enqueueErr == nil {
			enqueueErr = r.enqueueJob(ctx, job, intervalStart)
		}
		if enqueueErr == nil {
			r.enqueuedIntervals[job.Name] = intervalStart
		} else {
			r.runJobLocally(ctx, job, intervalStart, enqueueErr)
		}
	}
}

// runJobLocally runs job at most once in an interval, so that an outage of Redis neither ages the
// exchange rate nor keeps data past its retention period.
func (r *Runner) runJobLocally(ctx context.Context, job Job, intervalStart time.Time, enqueueErr error) {
	if ctx.Err() != nil || r.localIntervals[job.Name].Equal(intervalStart) {
		return
	}
	r.localIntervals[job.Name] = intervalStart
	r.logger.WarnContext(ctx, "job not enqueued", "job", job.Name, "error", enqueueErr)
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	// executeJob logs a failure, and the next interval retries it.
	_ = r.executeJob(ctx, job)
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
