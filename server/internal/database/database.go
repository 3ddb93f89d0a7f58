// Package database opens PostgreSQL through GORM and migrates it.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"fleetline/server/migrations"
)

// A burst of requests waits for the pool instead of exceeding PostgreSQL's max_connections.
const maxConnectionCount = 20

// queryLogHandler drops the record of a query that a shutdown or a disconnected client cancelled, which is no failure.
type queryLogHandler struct {
	slog.Handler
}

func (h queryLogHandler) Enabled(ctx context.Context, level slog.Level) bool {
	return !errors.Is(ctx.Err(), context.Canceled) && h.Handler.Enabled(ctx, level)
}

// Open connects to databaseURL and applies pending migrations. The caller closes the returned pool.
func Open(ctx context.Context, databaseURL string, logger *slog.Logger) (*gorm.DB, *sql.DB, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		SkipDefaultTransaction: true,
		Logger: gormlogger.NewSlogLogger(slog.New(queryLogHandler{logger.Handler()}), gormlogger.Config{
			LogLevel:                  gormlogger.Error,
			IgnoreRecordNotFoundError: true,
			// Bound values include recipients and scoreboards, which must stay out of the log.
			ParameterizedQueries: true,
		}),
	})
	if err != nil {
		return nil, nil, fmt.Errorf("connect: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(time.Minute)

	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("migrate: %w", err), pool.Close())
	}
	return db, pool, nil
}

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	// The advisory lock lets several instances start together: one attempt a second, for five minutes.
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
