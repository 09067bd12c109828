// Package reminder tells riders about due jobs and check-ins, by email and push, once a day.
package reminder

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tappet/server/internal/mail"
	"tappet/server/internal/model"
)

const (
	// batchSize is the number of riders whose records are in memory together.
	batchSize            = 100
	maxConcurrentSenders = 16
)

// Job sends the daily reminders. Any number of server instances can run it on one database.
type Job struct {
	DB         *gorm.DB
	Logger     *slog.Logger
	MailSender mail.Sender
	// PushSender is nil while the server delivers no push.
	PushSender PushSender
	// PublicURL is the origin of the web app, without a trailing slash.
	PublicURL      string
	GetCurrentTime func() time.Time
}

// Run reminds every rider whose run is due. Call it every few minutes, since each time zone has
// its own morning. A failed send is logged and scheduled for a retry.
func (j Job) Run(ctx context.Context) error {
	db := j.DB.WithContext(ctx)
	if err := createMissingSchedules(db); err != nil {
		return fmt.Errorf("create reminder schedules: %w", err)
	}
	var senders errgroup.Group
	senders.SetLimit(maxConcurrentSenders)
	for {
		userIDs, err := claimDueUsers(db, j.GetCurrentTime())
		if err == nil && len(userIDs) > 0 {
			err = j.runBatch(ctx, userIDs, &senders)
		}
		if err != nil || len(userIDs) == 0 {
			return errors.Join(err, senders.Wait())
		}
	}
}

// RunForUser reminds one rider now, at any time of day. Nothing already sent is repeated.
func (j Job) RunForUser(ctx context.Context, userID uuid.UUID) error {
	db, now := j.DB.WithContext(ctx), j.GetCurrentTime()
	if err := createMissingSchedules(db); err != nil {
		return err
	}
	riders, err := loadRiders(db, model.UUIDs{userID}, now)
	if err != nil || len(riders) == 0 {
		return err
	}
	plan := planReminders(riders[0], j.listChannels(riders[0]), now)
	if err := deleteSentReminders(db, plan.obsoleteIDs); err != nil {
		return err
	}
	return j.deliver(ctx, riders[0], plan)
}

// runBatch passes riders with pending reminders to senders, and reschedules the others at once.
func (j Job) runBatch(ctx context.Context, userIDs model.UUIDs, senders *errgroup.Group) error {
	db, now := j.DB.WithContext(ctx), j.GetCurrentTime()
	riders, err := loadRiders(db, userIDs, now)
	if err != nil {
		return fmt.Errorf("load riders: %w", err)
	}
	var nextRuns []nextRun
	var obsoleteIDs model.UUIDs
	pendingPlans := map[*rider]plan{}
	for _, rider := range riders {
		var plan plan
		if rider.canBeRemindedAt(now) {
			plan = planReminders(rider, j.listChannels(rider), now)
		}
		obsoleteIDs = append(obsoleteIDs, plan.obsoleteIDs...)
		if len(plan.pending) > 0 {
			pendingPlans[rider] = plan
		} else {
			nextRuns = append(nextRuns, rider.getNextDailyRun(now))
		}
	}
	if err := errors.Join(deleteSentReminders(db, obsoleteIDs), saveNextRuns(db, nextRuns)); err != nil {
		return fmt.Errorf("update reminder schedules: %w", err)
	}
	for rider, plan := range pendingPlans {
		senders.Go(func() error { return j.deliver(ctx, rider, plan) })
	}
	return nil
}
