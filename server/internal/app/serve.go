package app

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows a 25 MB upload on a slow mobile network.
	readTimeout     = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 5 * time.Second
)

// Serve answers requests on listener with handler, which is Router or wraps it, and runs the
// background tasks. When ctx ends it lets running requests finish, then returns.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	// Requests that finish during shutdown still publish their events.
	eventContext, stopEvents := context.WithCancel(context.WithoutCancel(ctx))

	group.Go(func() error {
		defer stopEvents()
		defer a.hub.CloseAll()
		return serveHTTP(ctx, listener, handler)
	})
	group.Go(func() error {
		a.events.Run(eventContext)
		return nil
	})
	group.Go(func() error { return a.queue.Run(ctx) })
	if a.config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	replicaMetrics := prometheus.NewRegistry()
	replicaMetrics.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "nocturn_queue_depth",
		Help: "Task runs that wait for a worker; NaN while Redis is unreachable.",
	}, a.measureQueueDepth))

	routes := http.NewServeMux()
	gatherers := prometheus.Gatherers{prometheus.DefaultGatherer, replicaMetrics}
	routes.Handle("GET /metrics", promhttp.HandlerFor(gatherers, promhttp.HandlerOpts{}))
	return serveHTTP(ctx, listener, routes)
}

func (a *App) measureQueueDepth() float64 {
	runCount, err := a.queue.CountPendingRuns()
	if err != nil {
		return math.NaN()
	}
	return float64(runCount)
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	// Long polls outlast the timeout; their clients retry on another replica.
	return server.Close()
}
