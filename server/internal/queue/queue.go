// Package queue runs background tasks on asynq. It is the only package that imports asynq.
package queue

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"
)

const (
	workerCount       = 64
	taskTimeout       = 10 * time.Minute
	enqueueTimeout    = 250 * time.Millisecond
	taskCheckInterval = 50 * time.Millisecond
	shutdownTimeout   = 5 * time.Second
	// minSignalInterval coalesces a burst of signals after the first.
	minSignalInterval = 25 * time.Millisecond
)

// Task is a sweep over unfinished rows. It has no payload, so a lost or repeated run is harmless.
type Task struct {
	Name string
	// Interval is the period at which each replica requests a run.
	Interval time.Duration
	// Run claims due rows in SQL and processes them. It can overlap itself.
	Run func(ctx context.Context) error
}

// Queue distributes runs over the replicas through Redis, and runs them in process while Redis is unreachable.
type Queue struct {
	redis         *redis.Client
	client        *asynq.Client
	name          string
	logger        *slog.Logger
	tasks         map[string]Task
	signals       map[string]chan struct{}
	localSlots    chan struct{}
	localRuns     sync.WaitGroup
	outageWarning rate.Sometimes
}

// New returns a queue that is private to namespace.
func New(client *redis.Client, namespace string, logger *slog.Logger) *Queue {
	return &Queue{
		redis:         client,
		client:        asynq.NewClientFromRedisClient(client),
		name:          namespace,
		logger:        logger,
		tasks:         map[string]Task{},
		signals:       map[string]chan struct{}{},
		localSlots:    make(chan struct{}, workerCount),
		outageWarning: rate.Sometimes{Interval: time.Minute},
	}
}

// Register adds task. Call it before Run.
func (q *Queue) Register(task Task) {
	q.tasks[task.Name] = task
	q.signals[task.Name] = make(chan struct{}, 1)
}

// Signal requests a run of the named task, after a commit that made work due. It does not block.
func (q *Queue) Signal(name string) {
	select {
	case q.signals[name] <- struct{}{}:
	default:
	}
}

// RunTask runs the named task once, in the calling goroutine.
func (q *Queue) RunTask(ctx context.Context, name string) (err error) {
	task, ok := q.tasks[name]
	if !ok {
		return fmt.Errorf("task %q is not registered", name)
	}
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("task %q panicked: %v", name, cause)
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	return task.Run(ctx)
}

// Run schedules and processes the registered tasks until ctx ends.
func (q *Queue) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		BaseContext:       func() context.Context { return ctx },
		// asynq logs every failed Redis command; enqueueRun reports the outage instead.
		LogLevel: asynq.FatalLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		q.runAndLog(ctx, task.Type())
		// The next run retries unfinished rows, so asynq has nothing to retry.
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start asynq: %w", err)
	}

	var schedulers sync.WaitGroup
	for _, task := range q.tasks {
		schedulers.Go(func() { q.scheduleRuns(ctx, task) })
	}
	<-ctx.Done()
	schedulers.Wait()
	server.Shutdown()
	q.localRuns.Wait()
	return nil
}

// CountPendingRuns returns the number of runs that wait for a worker.
func (q *Queue) CountPendingRuns() (int, error) {
	info, err := asynq.NewInspectorFromRedisClient(q.redis).GetQueueInfo(q.name)
	if err != nil {
		return 0, fmt.Errorf("inspect queue %q: %w", q.name, err)
	}
	return info.Pending, nil
}

func (q *Queue) scheduleRuns(ctx context.Context, task Task) {
	ticker := time.NewTicker(task.Interval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		q.enqueueRun(ctx, task.Name)
		time.Sleep(minSignalInterval)
		select {
		case <-ctx.Done():
		case <-ticker.C:
		case <-q.signals[task.Name]:
		}
	}
}

func (q *Queue) enqueueRun(ctx context.Context, name string) {
	enqueueContext, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(enqueueContext, asynq.NewTask(name, nil),
		asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if err == nil || ctx.Err() != nil {
		return
	}
	q.outageWarning.Do(func() { q.logger.Warn("Redis is unreachable; running tasks in process", "error", err) })
	select {
	case q.localSlots <- struct{}{}:
		q.localRuns.Go(func() {
			q.runAndLog(ctx, name)
			<-q.localSlots
		})
	default:
	}
}

func (q *Queue) runAndLog(ctx context.Context, name string) {
	if err := q.RunTask(ctx, name); err != nil && ctx.Err() == nil {
		q.logger.Error("run task", "task", name, "error", err)
	}
}
