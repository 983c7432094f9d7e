package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"
)

const (
	runTimeout = 5 * time.Minute
	// uniqueTTL is how long a queued or running job makes asynq drop the copies that the other
	// replicas enqueue. It also bounds the delay after a replica is killed during a run.
	uniqueTTL = time.Minute
	// shutdownTimeout exceeds the timeout of a run's PayPal calls, which ignore cancellation.
	shutdownTimeout = 20 * time.Second
)

// redisConnection implements asynq.RedisConnOpt, so that asynq opens and closes its own clients.
type redisConnection struct {
	options redis.Options
}

func (c redisConnection) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

// RunPeriodically runs each job at its interval until ctx is cancelled. While Redis is unreachable
// it keeps reconnecting, and the jobs resume by themselves.
func RunPeriodically(ctx context.Context, redisOptions redis.Options, jobs []Job) error {
	connection := redisConnection{options: redisOptions}
	logger := newAsynqLogger()

	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: logger})
	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.Handle(job.Name, newHandler(ctx, job))
		// The next scheduled run is the retry. A fixed TaskID instead of Unique would stop the
		// schedule once a run is archived.
		task := asynq.NewTask(job.Name, nil, asynq.MaxRetry(0), asynq.Timeout(runTimeout), asynq.Unique(uniqueTTL))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	server := asynq.NewServer(connection, asynq.Config{
		// Enough workers for every run that can overlap, so that a slow job never delays another.
		Concurrency:     len(jobs) * int(runTimeout/uniqueTTL),
		Logger:          logger,
		ShutdownTimeout: shutdownTimeout,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

// newHandler reports success to asynq even for a failed run. Otherwise asynq would archive the
// task and keep its uniqueness lock, which would delay the next run.
//
// A run uses ctx instead of the task's context. If a shutdown cancelled that one, asynq would
// archive the task without waiting for the run to return.
func newHandler(ctx context.Context, job Job) asynq.HandlerFunc {
	logLimit := &rate.Sometimes{Interval: logInterval}
	return func(context.Context, *asynq.Task) error {
		ctx, cancel := context.WithTimeout(ctx, runTimeout)
		defer cancel()
		if err := job.Run(ctx); err != nil && !errors.Is(err, context.Canceled) {
			logLimit.Do(func() { slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err) })
		}
		return nil
	}
}
