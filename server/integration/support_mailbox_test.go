package integration

import (
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	unknownRecipient = "unknown@club.example"
	smtpPassword     = "p@ss/word"
)

type receivedMessage struct {
	recipients []string
	data       string
}

// mailbox is an SMTP server that records messages. It rejects unknownRecipient.
type mailbox struct {
	address string
	// dropsConnections and defersRecipients simulate an outage and greylisting; refusalCount counts both.
	dropsConnections atomic.Bool
	defersRecipients atomic.Bool
	refusalCount     atomic.Int32
	// closesAfterData ends the connection after accepting a message, before the client's RSET and QUIT.
	closesAfterData atomic.Bool

	mutex    sync.Mutex
	messages []receivedMessage
}

func startMailbox(t testing.TB) *mailbox {
	t.Helper()
	listener := listenOnLoopback(t)
	box := &mailbox{address: listener.Addr().String()}
	server := smtp.NewServer(box)
	server.AllowInsecureAuth = true
	go server.Serve(listener)
	t.Cleanup(func() { server.Close() })
	return box
}

func (m *mailbox) listMessages() []receivedMessage {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

// listEnvelopes returns the recipients of each message.
func (m *mailbox) listEnvelopes() (envelopes [][]string) {
	for _, message := range m.listMessages() {
		envelopes = append(envelopes, message.recipients)
	}
	return envelopes
}

func (m *mailbox) hasRefused() bool {
	return m.refusalCount.Load() > 0
}

func (m *mailbox) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	if m.dropsConnections.Load() {
		m.refusalCount.Add(1)
		connection.Conn().Close()
	}
	return &smtpSession{mailbox: m, connection: connection}, nil
}

type smtpSession struct {
	mailbox    *mailbox
	connection *smtp.Conn
	message    receivedMessage
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.mailbox.defersRecipients.Load() {
		s.mailbox.refusalCount.Add(1)
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user: " + recipient}
	}
	s.message.recipients = append(s.message.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.message.data = string(data)
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.messages = append(s.mailbox.messages, s.message)
	return err
}

func (s *smtpSession) Reset() {
	if s.message.data != "" && s.mailbox.closesAfterData.Load() {
		s.connection.Conn().Close()
	}
	s.message = receivedMessage{}
}

func (s *smtpSession) Logout() error { return nil }

// parseMessage returns the message's header and its decoded parts by media type.
func parseMessage(t testing.TB, received receivedMessage) (mail.Header, map[string]string) {
	t.Helper()
	message, err := mail.ReadMessage(strings.NewReader(received.data))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	bodyByMediaType := map[string]string{}
	reader := multipart.NewReader(message.Body, parameters["boundary"])
	for part, err := reader.NextPart(); err == nil; part, err = reader.NextPart() {
		body, readErr := io.ReadAll(part)
		require.NoError(t, readErr)
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		bodyByMediaType[mediaType] = string(body)
	}
	return message.Header, bodyByMediaType
}
