package event

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	outgoingBufferSize  = 4096
	redisTimeout        = 2 * time.Second
	outageCheckInterval = 10 * time.Second
)

// Bus delivers an event directly to this replica's subscribers, and through Redis to the others.
type Bus struct {
	redis     *redis.Client
	channel   string
	logger    *slog.Logger
	replicaID uuid.UUID
	outgoing  chan envelope

	mutex       sync.RWMutex
	subscribers map[uuid.UUID]func(Event)
}

// envelope is an event on the Redis channel.
type envelope struct {
	ReplicaID uuid.UUID
	Event     Event
	Data      json.RawMessage
}

// NewBus returns a bus whose Redis channel is private to namespace.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	return &Bus{
		redis:       client,
		channel:     namespace + ":events",
		logger:      logger,
		replicaID:   uuid.New(),
		outgoing:    make(chan envelope, outgoingBufferSize),
		subscribers: map[uuid.UUID]func(Event){},
	}
}

// Publish signals a committed change. It does not wait for Redis.
func (b *Bus) Publish(ctx context.Context, event Event) {
	data, err := json.Marshal(event.Data)
	if err != nil {
		b.logger.ErrorContext(ctx, "encode event", "type", event.Type, "error", err)
		return
	}
	event.Data = nil
	message := envelope{ReplicaID: b.replicaID, Event: event, Data: data}
	b.deliver(message)
	select {
	case b.outgoing <- message:
	default:
		b.logger.WarnContext(ctx, "drop event for other replicas: the outgoing buffer is full", "type", event.Type)
	}
}

// Subscribe calls handle for each event until unsubscribe is called. handle must not block or publish.
func (b *Bus) Subscribe(handle func(Event)) (unsubscribe func()) {
	subscriberID := uuid.New()
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[subscriberID] = handle
	return func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		delete(b.subscribers, subscriberID)
	}
}

// Run exchanges events with the other replicas until ctx ends.
func (b *Bus) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.sendEvents(ctx) })
	group.Go(func() { b.receiveEvents(ctx) })
	group.Go(func() { b.resyncDuringOutage(ctx) })
	group.Wait()
	b.flushEvents(context.WithoutCancel(ctx))
}

func (b *Bus) deliver(message envelope) {
	message.Event.Data = message.Data
	b.mutex.RLock()
	defer b.mutex.RUnlock()
	for _, handle := range b.subscribers {
		handle(message.Event)
	}
}

func (b *Bus) sendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-b.outgoing:
			b.flushEvents(context.WithoutCancel(ctx), message)
		}
	}
}

// flushEvents sends messages, and everything in the outgoing buffer, in one round trip.
func (b *Bus) flushEvents(ctx context.Context, messages ...envelope) {
	for range len(b.outgoing) {
		messages = append(messages, <-b.outgoing)
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	_, err := b.redis.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, message := range messages {
			encoded, err := json.Marshal(message)
			if err != nil {
				return err
			}
			pipeline.Publish(ctx, b.channel, encoded)
		}
		return nil
	})
	if err != nil {
		b.logger.Warn("publish events to Redis", "eventCount", len(messages), "error", err)
	}
}

func (b *Bus) receiveEvents(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// Redis stores no message, so each new subscription follows a possible loss.
			b.deliverResync()
		case *redis.Message:
			b.receiveEvent(received.Payload)
		}
	}
}

func (b *Bus) receiveEvent(payload string) {
	var message envelope
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		b.logger.Error("decode event", "error", err)
		return
	}
	if message.ReplicaID != b.replicaID {
		b.deliver(message)
	}
}

// resyncDuringOutage makes subscribers poll while the other replicas' events cannot arrive.
func (b *Bus) resyncDuringOutage(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(outageCheckInterval):
			if !b.IsRedisReachable(ctx) {
				b.deliverResync()
			}
		}
	}
}

// IsRedisReachable reports whether Redis answers a ping.
func (b *Bus) IsRedisReachable(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	return b.redis.Ping(ctx).Err() == nil
}

func (b *Bus) deliverResync() {
	b.deliver(envelope{Event: Event{Type: TypeResync, Internal: true}})
}
