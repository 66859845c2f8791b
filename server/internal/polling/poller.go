// Package polling runs the due polls of monitoring servers and applies their batches.
package polling

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"nocturn/server/internal/collector"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/source"
)

const (
	pollTimeout     = 5 * time.Minute
	renewalInterval = source.PollLeaseDuration / 3
	recordTimeout   = 3 * time.Second
	maxPollsPerRun  = 64
	// maxConcurrentRuns leaves queue workers for notifications however many servers hang.
	maxConcurrentRuns = 32
)

// Poller polls each server in its own goroutine, so a slow server delays no other.
type Poller struct {
	sources *source.Service
	ingest  *ingest.Service
	logger  *slog.Logger
	runs    *semaphore.Weighted
}

// NewPoller returns a Poller.
func NewPoller(sources *source.Service, ingestService *ingest.Service, logger *slog.Logger) *Poller {
	return &Poller{sources: sources, ingest: ingestService, logger: logger, runs: semaphore.NewWeighted(maxConcurrentRuns)}
}

// PollDueServers claims the due polls and waits for them. A failed poll becomes its server's link status.
func (p *Poller) PollDueServers(ctx context.Context) error {
	if !p.runs.TryAcquire(1) {
		return nil
	}
	defer p.runs.Release(1)
	polls, err := p.sources.ClaimDuePolls(ctx, maxPollsPerRun)
	var group sync.WaitGroup
	for _, poll := range polls {
		group.Go(func() {
			if err := p.runPoll(ctx, poll); err != nil && !errors.Is(err, source.ErrPollLeaseLost) {
				p.logger.Error("record a poll", "serverId", poll.ID, "error", err)
			}
		})
	}
	group.Wait()
	return err
}

func (p *Poller) runPoll(ctx context.Context, poll source.Poll) error {
	result, err := p.collectAndApply(ctx, poll)
	recordContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	switch {
	case err == nil:
		return p.sources.CompletePoll(recordContext, poll, result)
	case ctx.Err() != nil:
		return p.sources.ReleasePoll(recordContext, poll)
	}
	if recordErr := p.sources.FailPoll(recordContext, poll, err); recordErr != nil {
		return recordErr
	}
	p.logger.Warn("poll failed", "serverId", poll.ID, "error", err)
	return nil
}

func (p *Poller) collectAndApply(ctx context.Context, poll source.Poll) (result collector.Result, err error) {
	// The queue recovers panics of the task's own goroutine only, and one server must not end the process.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("poll panicked: %v", cause)
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	go p.renewLease(ctx, poll, cancel)

	knownProblems, err := p.ingest.ListKnownProblems(ctx, poll.ID)
	if err != nil {
		return result, err
	}
	resolvedProblems, err := p.ingest.ListResolvedProblems(ctx, poll.ID)
	if err != nil {
		return result, err
	}
	if result, err = p.sources.Collect(ctx, poll, knownProblems, resolvedProblems); err != nil {
		return result, err
	}
	// A poll that lost its lease must not overwrite the changes of a newer one.
	if err := p.sources.RenewPoll(ctx, poll); err != nil {
		return result, err
	}
	result.Batch.IsFirstImport = !poll.Server.IsImported
	return result, p.ingest.Apply(ctx, poll.ID, result.Batch)
}

// renewLease runs until ctx ends, and calls cancelPoll when the lease is lost.
func (p *Poller) renewLease(ctx context.Context, poll source.Poll, cancelPoll func()) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(renewalInterval):
		}
		if errors.Is(p.sources.RenewPoll(ctx, poll), source.ErrPollLeaseLost) {
			cancelPoll()
		}
	}
}
