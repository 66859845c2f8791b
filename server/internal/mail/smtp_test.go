package mail_test

import (
	"bytes"
	"errors"
	"io"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"nocturn/server/internal/mail"
)

// recordingSession is an SMTP session that passes each message to a channel.
type recordingSession struct{ messages chan *netmail.Message }

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s recordingSession) Data(data io.Reader) error {
	content, readError := io.ReadAll(data)
	message, parseError := netmail.ReadMessage(bytes.NewReader(content))
	s.messages <- message
	return errors.Join(readError, parseError)
}

// startSender returns a sender for a new SMTP server on loopback that offers no TLS.
func startSender(t *testing.T, scheme string) (*mail.SMTPSender, chan *netmail.Message) {
	t.Helper()
	session := recordingSession{messages: make(chan *netmail.Message, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	sender, err := mail.NewSMTPSender(scheme+"://"+listener.Addr().String(), "Nocturn <nocturn@example.com>")
	require.NoError(t, err)
	return sender, session.messages
}

func TestSendDeliversOverSMTP(t *testing.T) {
	t.Parallel()
	sender, messages := startSender(t, "smtp+insecure")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "tomas@example.com", Subject: "Disk full", Body: "db-01"}))

	message := <-messages
	body, err := io.ReadAll(message.Body)
	require.NoError(t, err)
	require.Equal(t, "<tomas@example.com>", message.Header.Get("To"))
	require.Equal(t, "Disk full", message.Header.Get("Subject"))
	require.Equal(t, "db-01", strings.TrimSpace(string(body)))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	sender, messages := startSender(t, "smtp+insecure")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "tomas@example.com", Subject: "Disk full\r\nBcc: other@example.com"}))

	require.Empty(t, (<-messages).Header.Get("Bcc"))
}

func TestDefaultSchemeRequiresTLS(t *testing.T) {
	t.Parallel()
	sender, _ := startSender(t, "smtp")

	require.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "tomas@example.com"}), "STARTTLS")
}

func TestInvalidURLIsRejectedWithoutQuotingIt(t *testing.T) {
	t.Parallel()
	_, err := mail.NewSMTPSender("smtp://user:hunter2@host:port", "nocturn@example.com")

	require.ErrorContains(t, err, "SMTP_URL")
	require.NotContains(t, err.Error(), "hunter2")
}
