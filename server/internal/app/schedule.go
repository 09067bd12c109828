package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"

	"tappet/server/internal/store"
)

type scheduledJob struct {
	name string
	// schedule is a cron expression.
	schedule string
	run      func(ctx context.Context) error
}

// listScheduledJobs returns the jobs that every instance runs, so each must tolerate a parallel run.
func (a *App) listScheduledJobs() []scheduledJob {
	deleteOldCommits := func(ctx context.Context) error { return store.DeleteOldCommits(ctx, a.API.DB) }
	return []scheduledJob{
		{name: "delete expired rows", schedule: "17 * * * *", run: a.API.Auth.DeleteExpired},
		{name: "delete old commits", schedule: "47 * * * *", run: deleteOldCommits},
		{name: "send reminders", schedule: "*/5 * * * *", run: a.Reminders.Run},
	}
}

// RunScheduledJobs runs the periodic jobs until ctx ends, then waits for the ones in progress.
func (a *App) RunScheduledJobs(ctx context.Context) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	// Recover is innermost, because SkipIfStillRunning never releases a job that panicked.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range a.listScheduledJobs() {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				a.logger.Error("scheduled job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
