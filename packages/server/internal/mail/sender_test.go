package mail_test

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/config"
	"covey.app/server/internal/mail"
	"covey.app/server/test/smtpsink"
)

var message = mail.Message{To: "driver@covey.test", Subject: "Subject", Text: "Text", HTML: "<p>Text</p>"}

func createSender(t *testing.T, port int, security string, timeout time.Duration) *mail.Sender {
	sender, err := mail.NewSender(config.SMTP{Host: "127.0.0.1", Port: port, Security: security, Timeout: timeout, From: "no-reply@covey.test"})
	require.NoError(t, err)
	return sender
}

func TestStartTLSRefusesAServerWithoutTLS(t *testing.T) {
	sink, err := smtpsink.Start()
	require.NoError(t, err)
	defer sink.Close()

	err = createSender(t, sink.Port, "starttls", time.Minute).Send(t.Context(), message)

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestSendToAStalledServerTimesOut(t *testing.T) {
	// The kernel accepts the connection, and nothing ever greets it.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()

	assert.Error(t, createSender(t, listener.Addr().(*net.TCPAddr).Port, "none", 100*time.Millisecond).Send(t.Context(), message))
}

func TestUnknownSecuritySettingIsNamed(t *testing.T) {
	_, err := mail.NewSender(config.SMTP{Security: "ssl"})

	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
