package email

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/textproto"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
)

const smtpTimeout = 60 * time.Second

var (
	errRejected = errors.New("the mail server rejected the message")
	// The message omits the URL, which may hold a password.
	errInvalidSMTPURL = errors.New("expected smtp://[user:password@]host[:port][?tls=none] or smtps://[user:password@]host[:port]")

	defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}
)

// SMTPServer holds the settings for connecting to the outgoing mail server.
type SMTPServer struct {
	host    string
	options []mail.Option
}

// ParseSMTPURL reads smtps:// (implicit TLS) or smtp://, which requires STARTTLS except on loopback or with ?tls=none.
func ParseSMTPURL(rawURL string) (*SMTPServer, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Hostname() == "" {
		return nil, errInvalidSMTPURL
	}
	defaultPort, isKnownScheme := defaultPortByScheme[parsed.Scheme]
	port, err := strconv.ParseUint(cmp.Or(parsed.Port(), defaultPort), 10, 16)
	disablesTLS := parsed.Scheme == "smtp" && parsed.RawQuery == "tls=none"
	if err != nil || port == 0 || !isKnownScheme || (parsed.RawQuery != "" && !disablesTLS) {
		return nil, errInvalidSMTPURL
	}

	host := parsed.Hostname()
	options := []mail.Option{mail.WithPort(int(port)), mail.WithTimeout(smtpTimeout)}
	authType := mail.SMTPAuthAutoDiscover
	if parsed.Scheme == "smtps" {
		options = append(options, mail.WithSSL())
	} else if disablesTLS || host == "localhost" || net.ParseIP(host).IsLoopback() {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		authType = mail.SMTPAuthPlainNoEnc
	}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, mail.WithSMTPAuth(authType), mail.WithUsername(parsed.User.Username()), mail.WithPassword(password))
	}
	return &SMTPServer{host: host, options: options}, nil
}

// send wraps errRejected for a 5xx reply. Any other error is temporary.
func (s *SMTPServer) send(ctx context.Context, message *mail.Msg) error {
	client, err := mail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return nil // An error after the server accepted the data must not cause a second send.
	}

	var replyCode int
	if sendErr, found := errors.AsType[*mail.SendError](err); found {
		replyCode = sendErr.ErrorCode()
		// The original text names the recipient, which must stay out of the log.
		err = fmt.Errorf("%s: reply code %d", sendErr.Reason, replyCode)
	} else if reply, found := errors.AsType[*textproto.Error](err); found {
		replyCode = reply.Code
	}
	if replyCode >= 500 {
		return fmt.Errorf("%w: %w", errRejected, err)
	}
	return err
}
