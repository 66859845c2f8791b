// Package mail sends plain-text e-mail over SMTP.
package mail

import "context"

// Message is a plain-text e-mail to one address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers a message, or returns an error after which the caller may retry.
// An installation without SMTP_URL has a nil Sender.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
