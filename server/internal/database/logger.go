package database

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/logger"
	"gorm.io/gorm/utils"
)

const slowQueryThreshold = time.Second

func init() {
	// DB.Scan logs through a recorder that ignores ParamsFilter.
	logger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

// queryLogger logs slow and failed statements, with placeholders instead of their values.
type queryLogger struct{ logger.Interface }

func newQueryLogger() queryLogger {
	return queryLogger{logger.NewSlogLogger(slog.Default(), logger.Config{LogLevel: logger.Warn})}
}

// Trace does not count a missing row as a failure, nor a cancellation by a disconnect or a shutdown.
func (queryLogger) Trace(ctx context.Context, startTime time.Time, describe func() (string, int64), err error) {
	hasFailed := err != nil && !errors.Is(err, gorm.ErrRecordNotFound) && !errors.Is(ctx.Err(), context.Canceled)
	if duration := time.Since(startTime); hasFailed || duration >= slowQueryThreshold {
		statement, _ := describe()
		slog.WarnContext(ctx, "slow or failed SQL statement",
			"caller", utils.FileWithLineNum(), "duration_ms", duration.Milliseconds(), "sql", statement, "error", err)
	}
}

// ParamsFilter implements gorm.ParamsFilter.
func (queryLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
