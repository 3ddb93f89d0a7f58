package email

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"
)

func TestSMTPURLSelectsPortAndTLSPolicy(t *testing.T) {
	for rawURL, expected := range map[string]string{
		"smtp://mail.club.example":             "mail.club.example:587 TLSMandatory",
		"smtps://mail.club.example":            "mail.club.example:465 TLSMandatory",
		"smtp://mail.club.example:25?tls=none": "mail.club.example:25 NoTLS",
		"smtp://localhost:1025":                "localhost:1025 NoTLS",
	} {
		server, err := ParseSMTPURL(rawURL)
		require.NoError(t, err)
		client, err := mail.NewClient(server.host, server.options...)
		require.NoError(t, err)

		assert.Equal(t, expected, client.ServerAddr()+" "+client.TLSPolicy())
	}
}
