// Package jobs runs scheduled work.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// The schedules, in UTC. Nightly is 02:30 in Jakarta.
const (
	EveryMinute = "* * * * *"
	Nightly     = "30 19 * * *"
)

// Job is scheduled on every replica, so Run must be safe to call concurrently.
type Job struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs jobs until ctx is done, then waits for those in progress.
func RunScheduler(ctx context.Context, jobs []Job) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %q at %q: %w", job.Name, job.Schedule, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
