package reminder

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"tappet/server/dev/devpush"
)

func TestPushThatNeverAnswersTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sender := &devpush.Sender{}
		sender.SetMode(devpush.ModeTimeOut)

		err := sendPush(t.Context(), sender, []string{"phone"}, digest{})

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}
