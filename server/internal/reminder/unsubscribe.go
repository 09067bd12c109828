package reminder

import (
	"context"
	_ "embed"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/mail"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
)

// settingsPath is the Reminders screen of the web app.
const settingsPath = "/settings/reminders"

// Subscription is the state of the reminder emails that an unsubscribe token refers to.
type Subscription string

// The states of a subscription. An unknown token includes that of a deleted account.
const (
	SubscriptionActive  Subscription = "active"
	SubscriptionEnded   Subscription = "ended"
	SubscriptionUnknown Subscription = "unknown"
)

var (
	//go:embed unsubscribe.html
	unsubscribePageSource   string
	unsubscribePageTemplate = mail.MustParseTemplate(unsubscribePageSource)
)

// GetSubscription changes nothing, because mail scanners open every link in a message.
func GetSubscription(ctx context.Context, db *gorm.DB, token string) (Subscription, error) {
	prefs, err := findPrefsByToken(db.WithContext(ctx), token)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return SubscriptionUnknown, nil
	case err != nil:
		return SubscriptionUnknown, err
	case prefs.Email:
		return SubscriptionActive, nil
	default:
		return SubscriptionEnded, nil
	}
}

// Unsubscribe turns email off in the synced preferences of the account that owns token.
func Unsubscribe(ctx context.Context, db *gorm.DB, token string, now time.Time) (Subscription, error) {
	prefs, err := findPrefsByToken(db.WithContext(ctx), token)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return SubscriptionUnknown, nil
	}
	if err != nil {
		return SubscriptionUnknown, err
	}
	return SubscriptionEnded, store.UpdateAccount(ctx, db, prefs.UserID, func(tx *gorm.DB) error {
		// A device may have changed the preferences before the account was locked.
		if err := tx.Take(&prefs).Error; err != nil || !prefs.Email {
			return err
		}
		prefs.Email = false
		prefs.MarkUpdated(now)
		return store.Save(tx, &prefs)
	})
}

// RenderUnsubscribePage returns the HTML document for subscription.
func RenderUnsubscribePage(subscription Subscription, publicURL string) (string, error) {
	return unsubscribePageTemplate.Render(struct {
		Subscription Subscription
		SettingsURL  string
	}{subscription, publicURL + settingsPath})
}

func findPrefsByToken(db *gorm.DB, token string) (model.ReminderPrefs, error) {
	var prefs model.ReminderPrefs
	parsedToken, err := uuid.Parse(token)
	if err != nil {
		return prefs, gorm.ErrRecordNotFound
	}
	ownerID := db.Table("reminder_schedules").Select("user_id").Where("unsubscribe_token = ?", parsedToken)
	err = db.Take(&prefs, "user_id = (?)", ownerID).Error
	return prefs, err
}
