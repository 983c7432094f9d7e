package jobs_test

import (
	"context"
	"errors"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/testlog"
	"frischweg.de/server/internal/jobs"
)

var errJob = errors.New("job error")

func init() {
	logging.Disable()
}

func newCountingJob(name string, result error) (jobs.Job, *atomic.Int32) {
	runCount := new(atomic.Int32)
	return jobs.Job{Name: name, Interval: time.Second, Run: func(context.Context) error {
		runCount.Add(1)
		return result
	}}, runCount
}

func startReplica(t *testing.T, redisAddress string, periodicJobs ...jobs.Job) {
	testlog.Capture(t)
	var group sync.WaitGroup
	group.Go(func() {
		assert.NoError(t, jobs.RunPeriodically(t.Context(), redis.Options{Addr: redisAddress}, periodicJobs))
	})
	t.Cleanup(group.Wait)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 20*time.Millisecond)
}

func waitForRunCount(t *testing.T, runCount *atomic.Int32, expected int32) {
	t.Helper()
	waitUntil(t, func() bool { return runCount.Load() >= expected })
}

func TestRunOnceContinuesAfterFailedJob(t *testing.T) {
	failingJob, _ := newCountingJob("Failing", errJob)
	laterJob, laterRunCount := newCountingJob("Later", nil)

	err := jobs.RunOnce(t.Context(), []jobs.Job{failingJob, laterJob})

	require.ErrorIs(t, err, errJob)
	assert.EqualValues(t, 1, laterRunCount.Load())
}

func TestFailedJobStaysScheduled(t *testing.T) {
	t.Parallel()
	job, runCount := newCountingJob("Failing", errJob)

	startReplica(t, miniredis.RunT(t).Addr(), job)

	waitForRunCount(t, runCount, 3)
}

func TestRunningJobIsNotStartedByAnotherReplica(t *testing.T) {
	t.Parallel()
	redisAddress := miniredis.RunT(t).Addr()
	var blockedRunCount atomic.Int32
	blockedJob := jobs.Job{Name: "Blocked", Interval: time.Second, Run: func(ctx context.Context) error {
		blockedRunCount.Add(1)
		<-ctx.Done()
		return nil
	}}
	otherJob, otherRunCount := newCountingJob("Other", nil)

	startReplica(t, redisAddress, blockedJob, otherJob)
	startReplica(t, redisAddress, blockedJob, otherJob)
	waitForRunCount(t, &blockedRunCount, 1)

	waitForRunCount(t, otherRunCount, otherRunCount.Load()+3)

	assert.EqualValues(t, 1, blockedRunCount.Load())
}

func TestJobsStartOnceRedisBecomesReachable(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.SetError("LOADING Redis is loading the dataset in memory")
	job, runCount := newCountingJob("Counting", nil)
	startReplica(t, redisServer.Addr(), job)
	waitUntil(t, func() bool { return redisServer.TotalConnectionCount() > 0 })

	redisServer.SetError("")

	waitForRunCount(t, runCount, 1)
}

func TestJobInterruptedByShutdownResumesOnAnotherReplica(t *testing.T) {
	t.Parallel()
	redisAddress := miniredis.RunT(t).Addr()
	ctx, shutDown := context.WithCancel(t.Context())
	interruptedJob := jobs.Job{Name: "Shared", Interval: time.Second, Run: func(ctx context.Context) error {
		shutDown()
		<-ctx.Done()
		return ctx.Err()
	}}
	require.NoError(t, jobs.RunPeriodically(ctx, redis.Options{Addr: redisAddress}, []jobs.Job{interruptedJob}))
	job, runCount := newCountingJob("Shared", nil)

	startReplica(t, redisAddress, job)

	// miniredis expires no key, so the job runs only if the shutdown has released its uniqueness lock.
	waitForRunCount(t, runCount, 1)
}

func TestRedisFailureIsLoggedAsError(t *testing.T) {
	readLog := testlog.Capture(t)
	redisServer := miniredis.RunT(t)
	redisServer.RequireAuth("password")
	job, _ := newCountingJob("Counting", nil)

	startReplica(t, redisServer.Addr(), job)

	waitUntil(t, func() bool { return strings.Contains(readLog(), "ERROR job runner failed") })
}
