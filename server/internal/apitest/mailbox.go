package apitest

import (
	"errors"
	"io"
	"net"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"awning/server/internal/config"
)

var subjectCodePattern = regexp.MustCompile(`Subject: (\d{6})`)

// Mailbox is an SMTP server that keeps each recipient's latest message.
type Mailbox struct {
	// IsDown makes the server refuse every session.
	IsDown atomic.Bool
	// RefusesRecipients makes the server refuse every address, and quote it as real servers do.
	RefusesRecipients atomic.Bool
	settings          config.SMTP
	messages          sync.Map
}

// GetMessage returns the raw text of the recipient's latest message, or "".
func (mailbox *Mailbox) GetMessage(recipient string) string {
	message, _ := mailbox.messages.Load(recipient)
	text, _ := message.(string)
	return text
}

// GetCode returns the sign-in code in the recipient's latest message.
func (mailbox *Mailbox) GetCode(recipient string) string {
	return subjectCodePattern.FindStringSubmatch(mailbox.GetMessage(recipient))[1]
}

// Listen returns a listener on a free loopback port, closed when the test ends.
func Listen(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func startMailbox(t *testing.T) *Mailbox {
	listener := Listen(t)
	mailbox := &Mailbox{settings: config.SMTP{
		Host: "127.0.0.1",
		Port: listener.Addr().(*net.TCPAddr).Port,
		From: "Awning <sign-in@awning.test>",
		TLS:  config.SMTPNoTLS,
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if mailbox.IsDown.Load() {
			return nil, errors.New("mailbox is down")
		}
		return &smtpSession{mailbox: mailbox}, nil
	}))
	go server.Serve(listener)
	return mailbox
}

type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if session.mailbox.RefusesRecipients.Load() {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: no such mailbox"}
	}
	session.recipient = recipient
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	session.mailbox.messages.Store(session.recipient, string(content))
	return err
}
