package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/stretchr/testify/require"
)

// Object is a JSON object.
type Object = map[string]any

// Client sends requests and checks every reply against openapi.yaml.
type Client struct {
	server   *Server
	getToken func() string
}

// NewClient returns a client that always sends accessToken.
func (s *Server) NewClient(accessToken string) *Client {
	return &Client{server: s, getToken: func() string { return accessToken }}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Reply {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Reply {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Reply {
	c.server.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Reply {
	c.server.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Reply {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends body unchanged if it is a string, and as JSON otherwise.
func (c *Client) Send(method, path string, body any) *Reply {
	c.server.t.Helper()
	return c.SendRequest(c.NewRequest(method, path, body))
}

// NewRequest builds the request that Send would send.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	t := c.server.t
	t.Helper()
	var content []byte
	if text, isText := body.(string); isText {
		content = []byte(text)
	} else if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.getToken != nil {
		request.Header.Set("Authorization", "Bearer "+c.getToken())
	}
	return request
}

// SendRequest sends request and reads the whole reply.
func (c *Client) SendRequest(request *http.Request) *Reply {
	t := c.server.t
	t.Helper()
	response, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	reply := &Reply{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
	require.NoError(t, checkContract(request, reply), "%s %s does not match openapi.yaml", request.Method, request.URL.Path)
	return reply
}
