package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"nocturn/server/internal/mail"
)

// mailLogPath is beside the attachment directory, which the server creates.
const mailLogPath = "data/mail.log"

// mailLog appends each message to mailLogPath, where a developer can follow its link.
type mailLog struct{}

func (mailLog) Send(_ context.Context, message mail.Message) error {
	file, err := os.OpenFile(mailLogPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(file, "%s, to %s: %s\n%s\n\n", time.Now().Format(time.DateTime), message.To, message.Subject, message.Body)
	return errors.Join(err, file.Close())
}
