package main

import "context"

func (e *environment) seedWebhooks(ctx context.Context) error {
	return nil
}
