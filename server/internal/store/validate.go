package store

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"github.com/go-playground/validator/v10"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
)

const (
	maxClockLead = 5 * time.Minute
	// timeZoneTolerance covers a device whose local date is ahead of the UTC date.
	timeZoneTolerance = 24 * time.Hour
)

var fieldValidator = newFieldValidator()

func newFieldValidator() *validator.Validate {
	created := validator.New()
	for tag, pattern := range map[string]*regexp.Regexp{
		"money":    regexp.MustCompile(`^\d{1,12}(\.\d{1,3})?$`),
		"currency": model.CurrencyPattern,
	} {
		err := created.RegisterValidation(tag, func(level validator.FieldLevel) bool {
			return pattern.MatchString(level.Field().String())
		})
		if err != nil {
			panic(err)
		}
	}
	return created
}

// validateField applies the rules that openapi.yaml declares for field.
func validateField(field wireField, value any) *apperror.Error {
	failures, isInvalid := errors.AsType[validator.ValidationErrors](fieldValidator.Var(value, field.rules))
	if !isInvalid {
		return nil
	}
	rule, parameter := failures[0].Tag(), failures[0].Param()
	if parameter != "" {
		rule += "=" + parameter
	}
	reason := apperror.NewInvalidField(field.name, fmt.Sprintf("%s must satisfy %s", field.name, rule))
	if limit, err := strconv.ParseFloat(parameter, 64); err == nil {
		reason.Limit = int(limit)
	}
	return reason
}

// validateRecord applies the rules that depend on several fields or on the date.
func validateRecord(record model.Synced, now time.Time) *apperror.Error {
	latestToday := now.Add(timeZoneTolerance).UTC()
	switch typed := record.(type) {
	case *model.Bike:
		if maxYear := latestToday.Year() + 1; typed.Year > maxYear {
			reason := apperror.NewInvalidField("year", fmt.Sprintf("year must be at most %d", maxYear))
			reason.Limit = maxYear
			return reason
		}
	case *model.OdometerReading:
		if typed.Odometer == nil && typed.EngineHours == nil {
			return apperror.NewInvalidField("odometer", "odometer or engineHours is required")
		}
		return checkNotFuture("date", &typed.Date, latestToday)
	case *model.MaintenanceJob:
		if typed.DistanceInterval == nil && typed.MonthInterval == nil && typed.HourInterval == nil {
			return apperror.NewInvalidField(
				"distanceInterval",
				"distanceInterval, monthInterval or hourInterval is required",
			)
		}
		return checkNotFuture("lastDoneDate", typed.LastDoneDate, latestToday)
	case *model.ServiceLog:
		return checkNotFuture("date", &typed.Date, latestToday)
	case *model.RepairItem:
		return checkNotFuture("completedDate", typed.CompletedDate, latestToday)
	case *model.BatteryCheck:
		return checkNotFuture("date", &typed.Date, latestToday)
	}
	return nil
}

func checkNotFuture(fieldName string, date *model.Date, latestToday time.Time) *apperror.Error {
	if date != nil && string(*date) > latestToday.Format(time.DateOnly) {
		return apperror.NewInvalidField(fieldName, fieldName+" must not be in the future")
	}
	return nil
}

// checkClock refuses an updatedAt that would win against every edit until that time.
func checkClock(updatedAt model.Timestamp, now time.Time) *apperror.Error {
	if updatedAt.After(now.Add(maxClockLead)) {
		return &apperror.Error{
			Code: api.ErrorCodeClockAhead, Field: "updatedAt", Limit: int(maxClockLead.Seconds()),
			Message: fmt.Sprintf("updatedAt must be at most %.0f seconds after serverTime", maxClockLead.Seconds()),
		}
	}
	return nil
}
