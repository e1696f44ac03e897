package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"saturdayfive/server/internal/httpapi"
)

const (
	readHeaderTimeout  = 10 * time.Second
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 15 * time.Second
	maxHeaderByteCount = 32 << 10
)

// Run is Serve with the fetch schedule.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	return a.serve(ctx, listener, a.scheduler.Run)
}

// Serve answers requests on listener until ctx ends, then lets the requests in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	return a.serve(ctx, listener)
}

func (a *App) serve(ctx context.Context, listener net.Listener, extraWorkers ...func(context.Context)) error {
	var workers sync.WaitGroup
	defer workers.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	for _, run := range append(extraWorkers, a.Services.Hub.Run, a.Services.Catalogue.Run) {
		workers.Go(func() { run(ctx) })
	}

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      httpapi.UploadTimeout + readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderByteCount,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	a.logger.Info("shutting down")
	shutdownCtx, cancelShutdown := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancelShutdown()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
