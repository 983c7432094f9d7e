package app

import (
	"context"
	"time"

	"frischweg.de/server/internal/jobs"
)

// ListJobs ends with the mail, so that one pass also sends what the earlier jobs enqueue.
func (a *App) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "ReconcilePayments", Interval: 15 * time.Second, Run: a.Orders.ReconcilePayments},
		{Name: "ExpireDrafts", Interval: 30 * time.Second, Run: a.Orders.ExpireDrafts},
		{Name: "ReconcileRefunds", Interval: time.Minute, Run: a.Orders.ReconcileRefunds},
		{Name: "FlagOverdueOrders", Interval: 30 * time.Second, Run: a.Orders.FlagOverdueOrders},
		{Name: "RefundUnacceptedOrders", Interval: time.Minute, Run: a.Orders.RefundUnacceptedOrders},
		{Name: "DeleteExpiredRows", Interval: 10 * time.Minute, Run: a.Accounts.DeleteExpiredRows},
		{Name: "DeleteUnusedImages", Interval: time.Hour, Run: a.Images.DeleteUnusedImages},
		{Name: "SendPendingMail", Interval: 5 * time.Second, Run: a.Mail.SendPendingMail},
	}
}

// RunJobsOnce runs every periodic job once.
func (a *App) RunJobsOnce(ctx context.Context) error {
	return jobs.RunOnce(ctx, a.ListJobs())
}

// RunJobsPeriodically runs every periodic job on its schedule until ctx is cancelled.
func (a *App) RunJobsPeriodically(ctx context.Context) error {
	return jobs.RunPeriodically(ctx, a.redisOptions, a.ListJobs())
}
