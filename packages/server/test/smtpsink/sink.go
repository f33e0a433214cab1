// Package smtpsink is a loopback SMTP server that keeps e-mail in memory, for tests and development.
package smtpsink

import (
	"errors"
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"covey.app/server/internal/mail"
)

// Sink receives e-mail on a free loopback port.
type Sink struct {
	Port int

	listener   net.Listener
	mutex      sync.Mutex
	messages   []mail.Message
	isRefusing atomic.Bool
}

// Start returns a listening sink.
func Start() (*Sink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	sink := &Sink{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{sink: sink}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	return sink, nil
}

// Close stops accepting connections.
func (s *Sink) Close() { _ = s.listener.Close() }

// RefuseMessages makes every later delivery fail.
func (s *Sink) RefuseMessages() { s.isRefusing.Store(true) }

// FindLastMessage returns the newest message to recipient, or to anyone when recipient is empty.
func (s *Sink) FindLastMessage(recipient string) (mail.Message, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, message := range slices.Backward(s.messages) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			return message, true
		}
	}
	return mail.Message{}, false
}

// FindLink returns the first URL in the plain-text body of message, or "".
func FindLink(message mail.Message) string {
	for word := range strings.FieldsSeq(message.Text) {
		if strings.HasPrefix(word, "http") {
			return word
		}
	}
	return ""
}

type session struct {
	sink      *Sink
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.sink.isRefusing.Load() {
		return errors.New("the sink refuses messages")
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	message := mail.Message{To: s.recipient, Subject: strings.Join(parsed.GetGenHeader(gomail.HeaderSubject), "")}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			message.HTML = string(content)
		} else {
			message.Text = string(content)
		}
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.messages = append(s.sink.messages, message)
	return nil
}
