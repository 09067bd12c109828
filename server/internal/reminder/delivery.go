package reminder

import (
	"context"
	"fmt"
	"time"
)

type channel string

const (
	channelPush  channel = "push"
	channelEmail channel = "email"
)

// listChannels returns the channels that can reach rider and that rider has turned on.
func (j Job) listChannels(rider *rider) []channel {
	var channels []channel
	if rider.isPushEnabled && j.PushSender != nil && len(rider.pushTokens) > 0 {
		channels = append(channels, channelPush)
	}
	if rider.isEmailEnabled && rider.isEmailVerified {
		channels = append(channels, channelEmail)
	}
	return channels
}

func (r *rider) getLastDeliveryDate(channel channel) time.Time {
	if channel == channelPush {
		return r.lastPushDate
	}
	return r.lastEmailDate
}

// deliver sends one message per channel of plan, records it, and schedules the rider's next run.
// It returns only database errors.
func (j Job) deliver(ctx context.Context, rider *rider, plan plan) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	// A shutdown between a send and its record would cause a second delivery.
	ctx = context.WithoutCancel(ctx)
	db := j.DB.WithContext(ctx)
	next := rider.getNextDailyRun(j.GetCurrentTime())
	for channel, reminders := range plan.pending {
		if err := j.send(ctx, rider, channel, buildDigest(reminders, plan.today, j.PublicURL)); err != nil {
			j.Logger.Warn("reminder not sent", "user_id", rider.id, "channel", channel, "error", err)
			next = rider.getNextRetry(j.GetCurrentTime())
			continue
		}
		if err := recordDelivery(db, rider.id, channel, plan, j.GetCurrentTime()); err != nil {
			return fmt.Errorf("record %s delivery: %w", channel, err)
		}
	}
	return saveNextRuns(db, []nextRun{next})
}

func (j Job) send(ctx context.Context, rider *rider, channel channel, digest digest) error {
	if channel == channelPush {
		return sendPush(ctx, j.PushSender, rider.pushTokens, digest)
	}
	message, err := buildEmail(rider, digest, j.PublicURL)
	if err != nil {
		return err
	}
	return j.MailSender.Send(ctx, message)
}
