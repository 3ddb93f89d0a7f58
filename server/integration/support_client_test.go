package integration

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"path"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/openapi"
)

type response struct {
	t      testing.TB
	status int
	header http.Header
	body   string
}

// sendRequest accepts a path or a public URL. It may be called from any goroutine.
func (i *instance) sendRequest(method, target string, header http.Header, body io.Reader) response {
	request, err := http.NewRequest(method, i.url+strings.TrimPrefix(target, publicBaseURL), body)
	if !assert.NoError(i.t, err) {
		return response{t: i.t}
	}
	request.Header = header
	received, err := i.client.Do(request)
	if !assert.NoError(i.t, err) {
		return response{t: i.t}
	}
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	assert.NoError(i.t, err)
	return response{t: i.t, status: received.StatusCode, header: received.Header, body: string(content)}
}

func (i *instance) getPage(target string) response {
	return i.sendRequest(http.MethodGet, target, http.Header{}, nil)
}

func decodeResponse[Body any](received response, expectedStatus int) (body Body) {
	received.t.Helper()
	require.Equal(received.t, expectedStatus, received.status, received.body)
	require.NoError(received.t, json.Unmarshal([]byte(received.body), &body))
	return body
}

func (r response) requireReceipt() openapi.PublicationReceipt {
	r.t.Helper()
	return decodeResponse[openapi.PublicationReceipt](r, http.StatusOK)
}

func (r response) requireAccepted() openapi.EmailReport {
	r.t.Helper()
	return decodeResponse[openapi.EmailReport](r, http.StatusAccepted)
}

func (r response) requireError(expectedStatus int, expectedCode string) openapi.Error {
	r.t.Helper()
	body := decodeResponse[openapi.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, string(body.Code), body.Message)
	return body
}

// eventClient calls the API for one event.
type eventClient struct {
	server *instance
	id     string
	header http.Header
}

func (i *instance) newEvent() *eventClient {
	return &eventClient{server: i, id: uuid.NewString(), header: http.Header{"Authorization": {"Bearer " + rand.Text()}}}
}

func (e *eventClient) sendRequest(method, resource, contentType string, body io.Reader) response {
	header := e.header.Clone()
	header.Set("Content-Type", contentType)
	return e.server.sendRequest(method, "/events/"+e.id+"/"+resource, header, body)
}

// upload omits its zero fields, or gives them a default.
type upload struct {
	fileName  string
	html      string
	deviceID  string
	revision  int
	overwrite bool
}

// publish writes the multipart body as one string, as the app does.
func (e *eventClient) publish(fields upload) response {
	const partStart = "--boundary\r\nContent-Disposition: form-data; name="
	var body bytes.Buffer
	for name, value := range map[string]string{
		"deviceId": fields.deviceID, "revision": strconv.Itoa(fields.revision), "overwrite": strconv.FormatBool(fields.overwrite),
	} {
		if value != "" && value != "0" && value != "false" {
			fmt.Fprintf(&body, "%s%q\r\n\r\n%s\r\n", partStart, name, value)
		}
	}
	fmt.Fprintf(&body, "%s\"file\"; filename=\"%s\"\r\nContent-Type: text/html; charset=utf-8\r\n\r\n%s\r\n--boundary--\r\n",
		partStart, cmp.Or(fields.fileName, "results.html"), cmp.Or(fields.html, "<h1>Spring Cup</h1>"))
	return e.sendRequest(http.MethodPut, "publication", "multipart/form-data; boundary=boundary", &body)
}

func (e *eventClient) takeDown(query string) response {
	return e.sendRequest(http.MethodDelete, "publication?"+query, "", nil)
}

func createEmailRequest(recipients ...string) openapi.EmailRequest {
	return openapi.EmailRequest{To: recipients, Subject: "Spring Cup results", HTML: "<h1>Spring Cup</h1>"}
}

func createRecipients(count int) (recipients []string) {
	for index := range count {
		recipients = append(recipients, fmt.Sprintf("member%d@club.example", index))
	}
	return recipients
}

func (e *eventClient) sendEmail(request openapi.EmailRequest) response {
	var body bytes.Buffer
	encoder := json.NewEncoder(&body)
	encoder.SetEscapeHTML(false)
	assert.NoError(e.server.t, encoder.Encode(request))
	return e.sendRequest(http.MethodPost, "email", "application/json", &body)
}

func (e *eventClient) sendEmailTo(recipients ...string) response {
	return e.sendEmail(createEmailRequest(recipients...))
}

func (e *eventClient) getEmail(emailID uuid.UUID) response {
	return e.sendRequest(http.MethodGet, "email/"+emailID.String(), "", nil)
}

func (e *eventClient) waitForOutcome(accepted openapi.EmailReport) (report openapi.EmailReport) {
	waitUntil(e.server.t, "no recipient is pending", func() bool {
		time.Sleep(200 * time.Millisecond) // Faster polling would exhaust the event's rate limit.
		report = decodeResponse[openapi.EmailReport](e.getEmail(accepted.ID), http.StatusOK)
		return report.Status != openapi.DeliveryStatusPending
	})
	return report
}

type displayUpdate struct {
	Version int64  `json:"version"`
	Title   string `json:"title"`
	HTML    string `json:"html"`
}

func getCode(receipt openapi.PublicationReceipt) string {
	return path.Base(receipt.TvURL)
}

func (i *instance) dialDisplay(dialer *websocket.Dialer, receipt openapi.PublicationReceipt, knownVersion int64) *websocket.Conn {
	socketURL := fmt.Sprintf("ws%s/live/%s/socket?version=%d", strings.TrimPrefix(i.url, "http"), getCode(receipt), knownVersion)
	socket, handshake, err := dialer.Dial(socketURL, nil)
	require.NoError(i.t, err)
	handshake.Body.Close()
	i.t.Cleanup(func() { socket.Close() })
	return socket
}

// openDisplay returns a socket that has received the current results.
func (i *instance) openDisplay(receipt openapi.PublicationReceipt) *websocket.Conn {
	socket := i.dialDisplay(&websocket.Dialer{EnableCompression: true}, receipt, 0)
	readUpdate(i.t, socket)
	return socket
}

// readUpdate skips heartbeats.
func readUpdate(t testing.TB, socket *websocket.Conn) (update displayUpdate) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	for update.Version == 0 {
		require.NoError(t, socket.ReadJSON(&update))
	}
	return update
}
