package email

import (
	_ "embed"
	"fmt"
	"html/template"
	netmail "net/mail"
	"strings"

	"github.com/wneessen/go-mail"

	"fleetline/server/internal/scoreboard"
)

//go:embed message.gohtml
var messageTemplateSource string

var messageTemplate = template.Must(template.New("message").Parse(messageTemplateSource))

// messageContent is the part of a message that all recipients share.
type messageContent struct {
	subject string
	text    string
	html    string
}

// renderContent puts resultsURL, if it is not empty, at the top, where it survives a mail client's clipping.
func renderContent(stored Email, resultsURL string) (messageContent, error) {
	parsed, err := scoreboard.Parse(stored.ScoreboardHTML)
	if err != nil {
		return messageContent{}, err
	}
	var html strings.Builder
	err = messageTemplate.Execute(&html, map[string]any{
		"Subject":    stored.Subject,
		"ResultsURL": resultsURL,
		"Scoreboard": template.HTML(parsed.RenderEmailHTML()), //nolint:gosec // scoreboard.Parse has sanitized it.
	})
	text := parsed.RenderText()
	if resultsURL != "" {
		text = "See the latest results online: " + resultsURL + "\n\n" + text
	}
	return messageContent{subject: stored.Subject, text: text, html: html.String()}, err
}

func (c messageContent) createMessage(from *netmail.Address, delivery Delivery) *mail.Msg {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.FromMailAddress(from)
	message.ToMailAddress(&netmail.Address{Address: delivery.Address})
	message.Subject(c.subject)
	// The ID is the same on every attempt, so a mailbox can drop the duplicate that a crash during a send may cause.
	senderDomain := from.Address[strings.LastIndex(from.Address, "@")+1:]
	message.SetMessageIDWithValue(fmt.Sprintf("%s.%d@%s", delivery.EmailID, delivery.SortOrder, senderDomain))
	message.SetBodyString(mail.TypeTextPlain, c.text)
	message.AddAlternativeString(mail.TypeTextHTML, c.html)
	return message
}
