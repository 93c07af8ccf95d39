package jobs

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/clock/clocktest"
)

const redisOutageError = "LOADING Redis is loading the dataset in memory"

type fixture struct {
	redisServer *miniredis.Miniredis
	redisClient *redis.Client
	clock       *clocktest.Clock
	runCount    atomic.Int32
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	redisServer := miniredis.RunT(t)
	redisClient := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { redisClient.Close() })
	return &fixture{redisServer: redisServer, redisClient: redisClient, clock: clocktest.New(time.Date(2027, 1, 8, 15, 10, 0, 0, time.UTC))}
}

// newReplicaRunner returns another replica's runner of one job with a 30-minute interval.
func (f *fixture) newReplicaRunner() *Runner {
	job := Job{Name: "count-runs", Interval: 30 * time.Minute, Run: func(context.Context) error {
		f.runCount.Add(1)
		return nil
	}}
	return NewRunner(f.redisClient, f.clock, slog.New(slog.DiscardHandler), []Job{job})
}

func (f *fixture) listPendingTasks(t *testing.T) []*asynq.TaskInfo {
	t.Helper()
	tasks, err := asynq.NewInspectorFromRedisClient(f.redisClient).ListPendingTasks("default")
	require.NoError(t, err)
	return tasks
}

func TestRunExecutesEachJobAtStart(t *testing.T) {
	f := newFixture(t)
	var group sync.WaitGroup
	t.Cleanup(group.Wait)

	group.Go(func() { assert.NoError(t, f.newReplicaRunner().Run(t.Context())) })

	assert.Eventually(t, func() bool { return f.runCount.Load() == 1 }, time.Minute, 10*time.Millisecond)
}

func TestReplicasEnqueueAJobOncePerInterval(t *testing.T) {
	f := newFixture(t)
	f.newReplicaRunner().scheduleDueJobs(t.Context())
	f.clock.Advance(19 * time.Minute)

	f.newReplicaRunner().scheduleDueJobs(t.Context())

	assert.Len(t, f.listPendingTasks(t), 1)
}

func TestJobIsEnqueuedAgainInTheNextInterval(t *testing.T) {
	f := newFixture(t)
	runner := f.newReplicaRunner()
	runner.scheduleDueJobs(t.Context())
	f.clock.Advance(20 * time.Minute)

	runner.scheduleDueJobs(t.Context())

	assert.Len(t, f.listPendingTasks(t), 2)
}

func TestJobIsEnqueuedAfterRedisRecovers(t *testing.T) {
	f := newFixture(t)
	runner := f.newReplicaRunner()
	f.redisServer.SetError(redisOutageError)
	runner.scheduleDueJobs(t.Context())
	f.redisServer.SetError("")

	runner.scheduleDueJobs(t.Context())

	assert.Len(t, f.listPendingTasks(t), 1)
}

func TestJobRunsLocallyOncePerIntervalWhileRedisIsDown(t *testing.T) {
	f := newFixture(t)
	runner := f.newReplicaRunner()
	f.redisServer.SetError(redisOutageError)

	for range 3 {
		runner.scheduleDueJobs(t.Context())
		f.clock.Advance(15 * time.Minute)
	}

	assert.EqualValues(t, 2, f.runCount.Load())
}

func TestEnqueuedJobDoesNotRunLocallyWhenRedisGoesDown(t *testing.T) {
	f := newFixture(t)
	runner := f.newReplicaRunner()
	runner.scheduleDueJobs(t.Context())
	f.redisServer.SetError(redisOutageError)

	runner.scheduleDueJobs(t.Context())

	assert.Zero(t, f.runCount.Load())
}
