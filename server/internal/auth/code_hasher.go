package auth

import (
	"context"
	"runtime"

	"golang.org/x/crypto/bcrypt"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

const (
	// No cost would protect a million possible codes. The keyed hash that bcrypt receives does, so
	// the cost can stay low.
	bcryptCost          = 6
	maxPendingHashCount = 256
)

// codeHasher runs bcrypt on at most a quarter of the cores and refuses work beyond a bounded
// queue, so that a flood of sign-ins cannot starve the other requests.
type codeHasher struct {
	pendingSlots chan struct{}
	runningSlots chan struct{}
}

func newCodeHasher() codeHasher {
	return codeHasher{
		pendingSlots: make(chan struct{}, maxPendingHashCount),
		runningSlots: make(chan struct{}, max(1, runtime.GOMAXPROCS(0)/4)),
	}
}

func (h codeHasher) hash(ctx context.Context, keyedCode string) (string, error) {
	release, err := h.acquire(ctx)
	if err != nil {
		return "", err
	}
	defer release()
	codeHash, err := bcrypt.GenerateFromPassword([]byte(keyedCode), bcryptCost)
	return string(codeHash), err
}

func (h codeHasher) isMatch(ctx context.Context, codeHash, keyedCode string) (bool, error) {
	release, err := h.acquire(ctx)
	if err != nil {
		return false, err
	}
	defer release()
	return bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(keyedCode)) == nil, nil
}

func (h codeHasher) acquire(ctx context.Context) (release func(), err error) {
	select {
	case h.pendingSlots <- struct{}{}:
		defer func() { <-h.pendingSlots }()
	default:
		return nil, apperror.New(api.ErrorCodeServiceUnavailable, "too many sign-ins are in progress")
	}
	select {
	case h.runningSlots <- struct{}{}:
		return func() { <-h.runningSlots }, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}
