package reminder

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"
)

const pushTimeout = 10 * time.Second

// PushSender delivers a notification to the device with the given APNs or FCM token.
// Send must return when ctx ends. Its errors are logged, so they must not hold the token.
type PushSender interface {
	Send(ctx context.Context, token, title, body string) error
}

// sendPush fails only if no device was reached, because a retry would repeat on the others.
func sendPush(ctx context.Context, sender PushSender, tokens []string, digest digest) error {
	ctx, cancel := context.WithTimeout(ctx, pushTimeout)
	defer cancel()
	results := make([]error, len(tokens))
	var sends sync.WaitGroup
	for index, token := range tokens {
		sends.Go(func() { results[index] = sender.Send(ctx, token, digest.Subject, digest.Preview) })
	}
	sends.Wait()
	if slices.Contains(results, nil) {
		return nil
	}
	return errors.Join(results...)
}
