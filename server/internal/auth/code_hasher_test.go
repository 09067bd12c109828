package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

func TestHasherRefusesWorkWhenItsQueueIsFull(t *testing.T) {
	hasher := newCodeHasher()
	for range maxPendingHashCount {
		hasher.pendingSlots <- struct{}{}
	}

	_, err := hasher.hash(t.Context(), "123456")

	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.From(err).Code)
}
