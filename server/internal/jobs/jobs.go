// Package jobs runs periodic jobs on asynq.
//
// Redis only decides which replica runs a job and when. The pending work is in PostgreSQL, so
// losing Redis delays that work and loses none of it.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// Job is a periodic job. Run must be idempotent and safe to run concurrently with itself.
type Job struct {
	Name string
	// Interval is at least one second.
	Interval time.Duration
	Run      func(context.Context) error
}

// RunOnce runs the jobs in order, without Redis. A job that fails does not stop the later ones.
func RunOnce(ctx context.Context, jobs []Job) error {
	var errs []error
	for _, job := range jobs {
		if err := job.Run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(errs...)
}
