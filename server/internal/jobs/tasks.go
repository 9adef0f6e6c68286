package jobs

import (
	"errors"
	"fmt"
	"runtime/debug"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"beres/server/internal/domain"
)

// RunTasks calls run for each of tasks, also after one has failed, and returns the failures.
func RunTasks[Task any](tasks []Task, run func(Task) error) error {
	return errors.Join(lo.Map(tasks, func(task Task, _ int) error { return runTask(task, run) })...)
}

// ClaimAndRunTasks runs tasks on workerCount goroutines until claimBatch returns none, and returns
// the first failure. claimBatch must lease its tasks, so that it does not return a failed one again.
func ClaimAndRunTasks[Task any](workerCount int, claimBatch func() ([]Task, error), run func(Task) error) error {
	var workers errgroup.Group
	workers.SetLimit(workerCount)
	for {
		tasks, err := claimBatch()
		if err != nil {
			return errors.Join(fmt.Errorf("claim tasks: %w", err), workers.Wait())
		}
		if len(tasks) == 0 {
			return workers.Wait()
		}
		for _, task := range tasks {
			workers.Go(func() error { return runTask(task, run) })
		}
	}
}

// runTask ignores an account that was deleted after task was listed. The error prints task, which
// must therefore hold no user text.
func runTask[Task any](task Task, run func(Task) error) (err error) {
	// The scheduler's recovery does not apply to a worker's goroutine.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("task %+v: panic: %v\n%s", task, value, debug.Stack())
		}
	}()
	if err := run(task); err != nil && !domain.HasErrorCode(err, domain.ErrorCodeAccountDeleted) {
		return fmt.Errorf("task %+v: %w", task, err)
	}
	return nil
}
