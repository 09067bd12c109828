package database

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

func init() {
	// DB.Scan logs through a recorder that ignores ParamsFilter.
	logger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

// queryLogger logs slow and failed statements, with placeholders in place of their values.
type queryLogger struct{ logger.Interface }

func newQueryLogger() queryLogger {
	output := slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn)
	return queryLogger{logger.New(output, logger.Config{
		LogLevel:                  logger.Warn,
		SlowThreshold:             slowQueryThreshold,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace skips a statement whose client disconnected, or that a shutdown canceled.
func (l queryLogger) Trace(ctx context.Context, startTime time.Time, describe func() (string, int64), err error) {
	if err == nil || !errors.Is(ctx.Err(), context.Canceled) {
		l.Interface.Trace(ctx, startTime, describe, err)
	}
}

// ParamsFilter implements gorm.ParamsFilter.
func (queryLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
