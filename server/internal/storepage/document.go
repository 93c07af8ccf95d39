package storepage

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/labstack/echo/v4"
)

// document is an immutable response body, compressed and hashed once for all the requests it serves.
type document struct {
	contentType string
	body        []byte
	gzipBody    []byte
	entityTag   string
}

func newDocument(contentType string, body []byte) (*document, error) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, writeErr := writer.Write(body)
	if err := errors.Join(writeErr, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress %s body: %w", contentType, err)
	}
	return &document{
		contentType: contentType,
		body:        body,
		gzipBody:    compressed.Bytes(),
		// The tag is weak because both encodings share it.
		entityTag: `W/"` + computeFingerprint(body) + `"`,
	}, nil
}

// send writes the document with status, or 304 when the client's copy of a 200 response is current.
func (d *document) send(c echo.Context, status int) error {
	requestHeader, responseHeader := c.Request().Header, c.Response().Header()
	responseHeader.Add(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if status == http.StatusOK {
		responseHeader.Set("ETag", d.entityTag)
		if strings.Contains(requestHeader.Get("If-None-Match"), d.entityTag) {
			return c.NoContent(http.StatusNotModified)
		}
	}

	body := d.body
	if len(d.gzipBody) < len(body) && strings.Contains(requestHeader.Get(echo.HeaderAcceptEncoding), "gzip") {
		body = d.gzipBody
		responseHeader.Set(echo.HeaderContentEncoding, "gzip")
	}
	responseHeader.Set(echo.HeaderContentLength, strconv.Itoa(len(body)))
	return c.Blob(status, d.contentType, body)
}

func computeFingerprint(content []byte) string {
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:8])
}
