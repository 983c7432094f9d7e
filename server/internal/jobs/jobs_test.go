package jobs_test

import (
	"context"
	"errors"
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

func waitForRunCount(t *testing.T, runCount *atomic.Int32, expected int32) {
	require.Eventually(t, func() bool { return runCount.Load() >= expected }, time.Minute, 20*time.Millisecond)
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
	require.Eventually(t, func() bool { return redisServer.TotalConnectionCount() > 0 }, time.Minute, 20*time.Millisecond)

	redisServer.SetError("")

	waitForRunCount(t, runCount, 1)
}
