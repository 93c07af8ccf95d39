package storepage

import (
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"strconv"
	"strings"

	"github.com/labstack/echo/v4"
)

// document is an immutable response body, encoded and hashed once for all the requests it serves.
type document struct {
	contentType  string
	body         []byte
	isCompressed bool
	entityTag    string
}

func newDocument(contentType string, body []byte) *document {
	// The tag is weak because the compressed document shares it.
	return &document{contentType: contentType, body: body, entityTag: `W/"` + computeFingerprint(body) + `"`}
}

// send writes the document with status, or 304 when the client's copy of a 200 response is current.
func (d *document) send(c echo.Context, status int) error {
	header := c.Response().Header()
	header.Add(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if status == http.StatusOK {
		header.Set("ETag", d.entityTag)
		if strings.Contains(c.Request().Header.Get("If-None-Match"), d.entityTag) {
			return c.NoContent(http.StatusNotModified)
		}
	}
	if d.isCompressed {
		header.Set(echo.HeaderContentEncoding, "gzip")
	}
	header.Set(echo.HeaderContentLength, strconv.Itoa(len(d.body)))
	return c.Blob(status, d.contentType, d.body)
}

func acceptsGzip(c echo.Context) bool {
	return strings.Contains(c.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip")
}

func computeFingerprint(content []byte) string {
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:8])
}
