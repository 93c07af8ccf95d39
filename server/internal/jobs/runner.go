package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"arribo/server/internal/clock"
)

const (
	workerCount     = 2
	shutdownTimeout = 8 * time.Second
)

// Runner schedules jobs and executes them.
type Runner struct {
	redis  *redis.Client
	clock  clock.Clock
	logger *slog.Logger
	jobs   []Job
	// enqueuedIntervals holds, by job name, the start of the last interval that is known to be enqueued.
	enqueuedIntervals map[string]time.Time
	// localIntervals holds the same for the last interval in which this replica ran the job without Redis.
	localIntervals map[string]time.Time
}

// NewRunner returns a Runner for jobs.
func NewRunner(redisClient *redis.Client, clock clock.Clock, logger *slog.Logger, jobs []Job) *Runner {
	return &Runner{
		redis: redisClient, clock: clock, logger: logger, jobs: jobs,
		enqueuedIntervals: map[string]time.Time{}, localIntervals: map[string]time.Time{},
	}
}

// Run works until ctx ends, and then waits for the running jobs.
func (r *Runner) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for _, job := range r.jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return r.executeJob(ctx, job) })
	}
	worker := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:     workerCount,
		ShutdownTimeout: shutdownTimeout,
		Logger:          asynqLogger{r.logger.With("component", "asynq")},
		LogLevel:        asynq.WarnLevel,
	})
	if err := worker.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()

	r.runScheduler(ctx)
	return nil
}

func (r *Runner) executeJob(ctx context.Context, job Job) error {
	if err := job.Run(ctx); err != nil {
		r.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		return err
	}
	r.logger.InfoContext(ctx, "job completed", "job", job.Name)
	return nil
}
