package site

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/labstack/echo/v5"
)

const (
	cacheRevalidate = "no-cache"
	cacheImmutable  = "public, max-age=31536000, immutable"
)

// resource is a response body that is compressed and hashed once, and then served any number of times.
type resource struct {
	contentType string
	entityTag   string
	body        []byte
	gzipBody    []byte
}

func newResource(contentType string, body []byte) (*resource, error) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, writeErr := writer.Write(body)
	if err := errors.Join(writeErr, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress response: %w", err)
	}
	return &resource{
		contentType: contentType,
		entityTag:   fmt.Sprintf(`W/"%.12x"`, sha256.Sum256(body)),
		body:        body,
		gzipBody:    compressed.Bytes(),
	}, nil
}

func (r *resource) serve(c *echo.Context, status int, cacheControl string) error {
	requestHeader, header := c.Request().Header, c.Response().Header()
	header.Set(echo.HeaderCacheControl, cacheControl)
	header.Set("ETag", r.entityTag)
	header.Add(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if status == http.StatusOK && strings.Contains(requestHeader.Get("If-None-Match"), r.entityTag) {
		return c.NoContent(http.StatusNotModified)
	}
	body := r.body
	if len(r.gzipBody) < len(body) && strings.Contains(requestHeader.Get(echo.HeaderAcceptEncoding), "gzip") {
		header.Set(echo.HeaderContentEncoding, "gzip")
		body = r.gzipBody
	}
	header.Set(echo.HeaderContentLength, strconv.Itoa(len(body)))
	return c.Blob(status, r.contentType, body)
}
