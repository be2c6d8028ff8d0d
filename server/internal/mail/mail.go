// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"awning/server/internal/config"
)

// DefaultTimeout lets the API answer before the app gives up at 10 seconds.
const DefaultTimeout = 8 * time.Second

// ErrUnavailable means that the SMTP server did not accept the message in time.
var ErrUnavailable = errors.New("the SMTP server did not accept the message")

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_code.html"))
)

// Sender opens one SMTP connection per message.
type Sender struct {
	SMTP    config.SMTP
	Timeout time.Duration
}

// SendCode mails the code to recipient as text and HTML.
func (sender Sender) SendCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message, err := sender.buildMessage(recipient, code, lifetime)
	if err != nil {
		return fmt.Errorf("build sign-in message: %w", err)
	}
	client, err := gomail.NewClient(sender.SMTP.Host, sender.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}

	// go-mail applies the context to the dial only, and its own timeout to each later step.
	ctx, cancel := context.WithTimeout(ctx, sender.Timeout)
	defer cancel()
	sendResult := make(chan error, 1)
	go func() { sendResult <- client.DialAndSendWithContext(ctx, message) }()
	select {
	case err := <-sendResult:
		if err == nil {
			return nil
		}
		// The error is logged, and the SMTP server's reply can quote the address or the subject.
		redactor := strings.NewReplacer(recipient, "[recipient]", code, "[code]")
		return fmt.Errorf("%w: %s", ErrUnavailable, redactor.Replace(err.Error()))
	case <-ctx.Done():
		return fmt.Errorf("%w: %w", ErrUnavailable, ctx.Err())
	}
}

func (sender Sender) buildMessage(recipient, code string, lifetime time.Duration) (*gomail.Msg, error) {
	values := map[string]any{"Code": code, "LifetimeMinutes": int(lifetime.Minutes())}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(code + " is your Awning sign-in code")
	return message, errors.Join(
		message.From(sender.SMTP.From),
		message.To(recipient),
		message.SetBodyTextTemplate(textTemplate, values),
		message.AddAlternativeHTMLTemplate(htmlTemplate, values),
	)
}

func (sender Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(sender.SMTP.Port), gomail.WithTimeout(sender.Timeout)}
	switch sender.SMTP.TLS {
	case config.SMTPStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if sender.SMTP.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(sender.SMTP.Username),
			gomail.WithPassword(sender.SMTP.Password),
		)
	}
	return options
}
