package connector

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
)

const (
	// requestTimeout exceeds the server's long-poll wait of 20 s.
	requestTimeout  = 35 * time.Second
	maxProblemBytes = 1024
)

// errUnauthorized means that the server rejected the credential or the enrolment token.
var errUnauthorized = errors.New("the server answered HTTP 401")

// claimedCall is a Call as the server delivers it.
type claimedCall struct {
	ID        uuid.UUID `json:"id"`
	TimeoutMs int       `json:"timeoutMs"`
	Payload   string    `json:"payload"`
}

// serverClient calls the /connector routes of the Nocturn server.
type serverClient struct {
	httpClient *http.Client
	baseURL    string
	credential string
}

func (c *serverClient) enrol(ctx context.Context, enrolmentToken string, identity Identity) error {
	return c.postJSON(ctx, "/connector/enrol", map[string]any{"enrolmentToken": enrolmentToken, "identity": identity}, nil)
}

func (c *serverClient) sendHeartbeat(ctx context.Context, identity Identity) error {
	return c.postJSON(ctx, "/connector/heartbeat", identity, nil)
}

func (c *serverClient) claimCalls(ctx context.Context, activeCallIDs []uuid.UUID) ([]claimedCall, error) {
	var response struct {
		Calls []claimedCall `json:"calls"`
	}
	err := c.postJSON(ctx, "/connector/calls/claim", map[string]any{"activeCallIds": activeCallIDs}, &response)
	return response.Calls, err
}

func (c *serverClient) sendResult(ctx context.Context, callID uuid.UUID, compressedResult []byte) error {
	return c.send(ctx, http.MethodPut, "/connector/calls/"+callID.String()+"/result", "application/gzip", compressedResult, nil)
}

func (c *serverClient) postJSON(ctx context.Context, path string, body, response any) error {
	encoded, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode the request to %s: %w", path, err)
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return c.send(ctx, http.MethodPost, path, "application/json", encoded, response)
}

// send decodes the JSON answer into response, or expects 204 when response is nil.
func (c *serverClient) send(ctx context.Context, method, path, contentType string, body []byte, response any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build the request to %s: %w", path, err)
	}
	request.Header.Set("Authorization", "Bearer "+c.credential)
	request.Header.Set("Content-Type", contentType)
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer httpResponse.Body.Close()

	switch status := httpResponse.StatusCode; {
	case status == http.StatusUnauthorized:
		return fmt.Errorf("%s %s: %w", method, path, errUnauthorized)
	case status == http.StatusNoContent && response == nil:
		return nil
	case status == http.StatusOK && response != nil:
		return json.NewDecoder(httpResponse.Body).Decode(response)
	default:
		problem, err := io.ReadAll(io.LimitReader(httpResponse.Body, maxProblemBytes))
		return errors.Join(fmt.Errorf("%s %s answered HTTP %d: %s", method, path, status, problem), err)
	}
}
