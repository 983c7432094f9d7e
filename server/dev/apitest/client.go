package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/model"
)

// Client sends requests as one person and validates every response against openapi.yaml. It does
// not follow redirects. Its request methods are safe to call from any goroutine.
type Client struct {
	// Profile is the row as it was at sign-in.
	Profile model.Profile
	Token   string

	t          testing.TB
	baseURL    string
	header     http.Header
	httpClient *http.Client
}

// NewClient returns a client without a session for the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	t.Helper()
	httpClient := &http.Client{
		Timeout:       Timeout,
		Transport:     &http.Transport{MaxIdleConnsPerHost: 64},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{t: t, baseURL: baseURL, header: http.Header{}, httpClient: httpClient}
}

// WithToken returns a copy of the client that sends token.
func (c *Client) WithToken(token string) *Client {
	client := c.WithHeader("Authorization", "Bearer "+token)
	client.Token = token
	return client
}

// WithHeader returns a copy of the client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// WithBaseURL returns a copy of the client that calls another replica.
func (c *Client) WithBaseURL(baseURL string) *Client {
	client := *c
	client.baseURL = baseURL
	return &client
}

// WithTest returns a copy of the client that reports failures to the subtest t.
func (c *Client) WithTest(t testing.TB) *Client {
	t.Helper()
	client := *c
	client.t = t
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// PostForm sends form as a browser does.
func (c *Client) PostForm(path string, form url.Values) *Response {
	c.t.Helper()
	return c.WithHeader("Content-Type", "application/x-www-form-urlencoded").Post(path, []byte(form.Encode()))
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send is TrySend, but fails the test if no response arrives.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	if !assert.NoError(c.t, err) {
		return &Response{t: c.t}
	}
	return response
}

// TrySend sends a request. A body of type []byte is sent unchanged, and any other non-nil body as JSON.
func (c *Client) TrySend(method, path string, body any) (*Response, error) {
	c.t.Helper()
	request, err := c.buildRequest(method, path, body)
	if err != nil {
		return nil, err
	}
	startedAt := time.Now()
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return nil, err
	}
	response := &Response{
		Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, Duration: time.Since(startedAt), t: c.t,
	}
	if err := validateResponse(request, response); err != nil {
		c.t.Errorf("response %d to %s %s violates openapi.yaml: %v", response.Status, method, path, err)
	}
	return response, nil
}

func (c *Client) buildRequest(method, path string, body any) (*http.Request, error) {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	maps.Copy(request.Header, c.header)
	return request, nil
}
