package jobs_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
)

func TestFailureDoesNotStopLaterTasks(t *testing.T) {
	err := jobs.RunTasks([]int{1, 2}, func(int) error { return errors.New("failed") })

	assert.EqualError(t, err, "task 1: failed\ntask 2: failed")
}

func TestDeletedAccountIsNoFailure(t *testing.T) {
	err := jobs.RunTasks([]int{1}, func(int) error { return domain.Errorf(domain.ErrorCodeAccountDeleted, "user is deleted") })

	assert.NoError(t, err)
}

func TestPanicInAWorkerBecomesAnError(t *testing.T) {
	unclaimed := []int{1}
	claimBatch := func() (batch []int, _ error) {
		batch, unclaimed = unclaimed, nil
		return batch, nil
	}

	err := jobs.ClaimAndRunTasks(2, claimBatch, func(int) error { panic("invalid state") })

	assert.ErrorContains(t, err, "task 1: panic: invalid state")
}
