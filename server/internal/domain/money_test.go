package domain_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
)

func TestSumAmountsSaturates(t *testing.T) {
	assert.Equal(t, int64(math.MaxInt64), domain.SumAmounts(math.MaxInt64, 1))
	assert.Equal(t, int64(-math.MaxInt64), domain.SumAmounts(-math.MaxInt64, -math.MaxInt64))
}
