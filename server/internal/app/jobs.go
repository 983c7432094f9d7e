package app

import (
	"context"
	"time"

	"frischweg.de/server/internal/jobs"
)

// listJobs ends with the mail, so that one pass also sends what the earlier jobs enqueue.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "DeleteExpiredRows", Interval: 10 * time.Minute, Run: a.Accounts.DeleteExpiredRows},
		{Name: "SendPendingMail", Interval: 5 * time.Second, Run: a.Mail.SendPendingMail},
	}
}

// RunJobsOnce runs every periodic job once.
func (a *App) RunJobsOnce(ctx context.Context) error {
	return jobs.RunOnce(ctx, a.listJobs())
}

// RunJobsPeriodically runs every periodic job on its schedule until ctx is cancelled.
func (a *App) RunJobsPeriodically(ctx context.Context) error {
	return jobs.RunPeriodically(ctx, a.Config.RedisURL, a.listJobs())
}
