package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

var optionsByScheme = map[string][]gomail.Option{
	"smtp":          {gomail.WithPort(587), gomail.WithTLSPolicy(gomail.TLSMandatory)},
	"smtps":         {gomail.WithPort(465), gomail.WithSSL()},
	"smtp+insecure": {gomail.WithPort(25), gomail.WithTLSPolicy(gomail.NoTLS)},
}

// SMTPSender delivers each message over a new SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender reads smtpURL as scheme://[user:password@]host[:port]. The scheme is smtp
// (STARTTLS required), smtps (implicit TLS) or smtp+insecure (no TLS, for a local relay).
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	// The parser's error quotes the URL, which can hold a password.
	address, err := url.Parse(smtpURL)
	if err != nil || optionsByScheme[address.Scheme] == nil {
		return nil, errors.New("SMTP_URL must be a URL with the scheme smtp, smtps or smtp+insecure")
	}
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q must be an e-mail address when SMTP_URL is set: %w", from, err)
	}

	options := append([]gomail.Option{gomail.WithTimeout(smtpTimeout)}, optionsByScheme[address.Scheme]...)
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure the SMTP client from SMTP_URL: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := errors.Join(outgoing.From(s.from), outgoing.To(message.To)); err != nil {
		return fmt.Errorf("address the message: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail over SMTP: %w", err)
	}
	return nil
}
