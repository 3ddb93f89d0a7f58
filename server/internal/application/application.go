// Package application connects the server's parts and runs them.
package application

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"fleetline/server/internal/config"
	"fleetline/server/internal/database"
	"fleetline/server/internal/display"
	"fleetline/server/internal/email"
	"fleetline/server/internal/event"
	"fleetline/server/internal/httpapi"
	"fleetline/server/internal/publication"
	"fleetline/server/internal/site"
)

// Run serves on listener until ctx ends, and then finishes the requests and email sends in progress.
// It needs PostgreSQL to start, but not Redis.
func Run(ctx context.Context, settings config.Config, listener net.Listener, logger *slog.Logger) error {
	files, err := publication.NewFileStore(settings.ResultsDirectory)
	if err != nil {
		return fmt.Errorf("RESULTS_DIRECTORY: %w", err)
	}
	db, pool, err := database.Open(ctx, settings.DatabaseURL, logger)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	defer func() { _ = pool.Close() }()
	redisClient := redis.NewClient(settings.Redis)
	defer func() { _ = redisClient.Close() }()

	publications := publication.NewService(db, files, logger)
	snapshots := display.NewSnapshotLoader(publications)
	hub := display.NewHub(snapshots, logger)
	relay := display.NewRelay(hub, redisClient, logger)
	emailQueue := email.NewQueue(redisClient)
	emailWorker := &email.Worker{
		DB:            db,
		Queue:         emailQueue,
		Publications:  publications,
		PublicBaseURL: settings.PublicBaseURL,
		SMTPServer:    settings.SMTPServer,
		From:          settings.EmailFrom,
		Logger:        logger,
	}
	publicSite, err := site.New(snapshots, hub, settings.PublicBaseURL)
	if err != nil {
		return err
	}
	router, err := httpapi.NewRouter(httpapi.RouterOptions{
		Handlers: &httpapi.Handlers{
			Publications:  publications,
			Emails:        email.NewService(db, emailQueue, settings.AllowedRecipients, logger),
			Relay:         relay,
			DatabasePool:  pool,
			RedisClient:   redisClient,
			PublicBaseURL: settings.PublicBaseURL,
		},
		Authorizer:     event.NewAuthorizer(db),
		Site:           publicSite,
		TrustedProxies: settings.TrustedProxies,
		Logger:         logger,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { hub.Run(ctx); return nil })
	group.Go(func() error { relay.Run(ctx); return nil })
	group.Go(func() error { return emailWorker.Run(ctx) })
	group.Go(func() error {
		return echo.StartConfig{Listener: listener, HideBanner: true, BeforeServeFunc: setServerLimits}.Start(ctx, router)
	})
	return group.Wait()
}

func setServerLimits(server *http.Server) error {
	server.ReadHeaderTimeout = 10 * time.Second
	server.ReadTimeout = time.Minute
	server.WriteTimeout = 2 * time.Minute
	server.IdleTimeout = 2 * time.Minute
	server.MaxHeaderBytes = 32 << 10
	return nil
}
