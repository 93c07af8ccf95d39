package testserver

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arribo/server/api"
)

// waitTimeout only ends a test that would otherwise hang.
const waitTimeout = time.Minute

// Client sends requests to one server. It follows no redirect.
type Client struct {
	URL        string
	httpClient *http.Client
}

// NewClient returns a Client for the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	httpClient := &http.Client{
		Transport:     &http.Transport{MaxIdleConnsPerHost: 100},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{URL: baseURL, httpClient: httpClient}
}

// Request describes an HTTP request. Method defaults to GET.
type Request struct {
	Method string
	Path   string
	// Token is sent as a bearer token.
	Token string
	// JSON is encoded as the body. Body is sent as it is when JSON is nil.
	JSON   any
	Body   []byte
	Header http.Header
}

// Response is an HTTP response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Get sends an anonymous GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, Request{Path: path})
}

// Send sends request and requires a response, of any status.
func (c *Client) Send(t testing.TB, request Request) Response {
	t.Helper()
	response, err := c.Do(t.Context(), request)
	require.NoError(t, err)
	return response
}

// Do sends request and returns a transport failure as an error.
func (c *Client) Do(ctx context.Context, request Request) (Response, error) {
	httpRequest, err := c.buildRequest(ctx, request)
	if err != nil {
		return Response{}, err
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}, err
}

func (c *Client) buildRequest(ctx context.Context, request Request) (httpRequest *http.Request, err error) {
	header := http.Header{}
	if request.JSON != nil {
		header.Set("Content-Type", "application/json")
		if request.Body, err = json.Marshal(request.JSON); err != nil {
			return nil, err
		}
	}
	if request.Token != "" {
		header.Set("Authorization", "Bearer "+request.Token)
	}
	maps.Copy(header, request.Header)

	httpRequest, err = http.NewRequestWithContext(ctx, request.Method, c.URL+request.Path, bytes.NewReader(request.Body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header = header
	return httpRequest, nil
}

// DecodeJSON requires a 2xx response and returns its body.
func DecodeJSON[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireError requires a failure with expectedStatus and expectedCode, and returns its body.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode api.ErrorCode) api.Error {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "response body: %s", response.Body)
	var body api.Error
	require.NoError(t, json.Unmarshal(response.Body, &body))
	require.Equal(t, expectedCode, body.Code)
	return body
}
