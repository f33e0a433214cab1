// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"

	"covey.app/server/internal/config"
)

var optionBySecurity = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Message is an e-mail with a plain-text and an HTML body.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Sender delivers each message over its own SMTP connection.
type Sender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSender validates settings. It does not connect.
func NewSender(settings config.SMTP) (*Sender, error) {
	securityOption, isKnown := optionBySecurity[settings.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", settings.Security)
	}
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", settings.From, err)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(settings.Timeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	return &Sender{host: settings.Host, from: settings.From, options: options}, nil
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return err
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, email)
}
