package main

import (
	"context"
	"fmt"

	"nocturn/server/internal/mail"
)

// mailPrinter shows each message in the terminal, so that a developer can follow its link.
type mailPrinter struct{}

func (mailPrinter) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("\nMail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	return err
}
