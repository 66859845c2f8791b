//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"nocturn/server/test/testserver"
)

const (
	retryDelay   = 150 * time.Millisecond
	replyTimeout = time.Minute
)

// errRefused is a 4xx answer, which no fault may cause: a client would drop the action, or sign out.
var errRefused = errors.New("the server refused the request")

// retryUntilAccepted repeats attempt, as the app's outbox and Alertmanager do.
func retryUntilAccepted(ctx context.Context, attempt func() error) error {
	for {
		err := attempt()
		if err == nil || errors.Is(err, errRefused) || ctx.Err() != nil {
			return err
		}
		time.Sleep(retryDelay)
	}
}

// sendRequest sends a []byte body as a file and any other as JSON, and decodes the response into result.
func (d *deployment) sendRequest(ctx context.Context, method, path, token string, body, result any) error {
	content, isFile := body.([]byte)
	contentType := "application/octet-stream"
	if !isFile && body != nil {
		content, _ = json.Marshal(body)
		contentType = "application/json"
	}
	return retryUntilAccepted(ctx, func() error {
		request, err := http.NewRequestWithContext(ctx, method, d.url+path, bytes.NewReader(content))
		if err != nil {
			return err
		}
		request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {contentType}}
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			return err
		}
		defer response.Body.Close()
		responseBody, err := io.ReadAll(response.Body)
		if err := errors.Join(err, checkStatus(response.StatusCode, path+": "+string(responseBody))); err != nil {
			return err
		}
		return json.Unmarshal(responseBody, result)
	})
}

// sendFrame sends one frame on a new socket, and waits for its reply.
func (d *deployment) sendFrame(ctx context.Context, frameType string, data any) error {
	return retryUntilAccepted(ctx, func() error {
		connection, err := d.dialSocket(ctx)
		if err != nil {
			return err
		}
		defer connection.Close()
		err = errors.Join(
			connection.SetReadDeadline(time.Now().Add(replyTimeout)),
			connection.WriteJSON(object{"type": frameType, "requestId": "1", "data": data}))
		var frame testserver.Frame
		for err == nil && frame.Type != "reply" {
			if err = connection.ReadJSON(&frame); frame.Type == "session.revoked" {
				return fmt.Errorf("%w: session.revoked", errRefused)
			}
		}
		if frame.Error != nil {
			return checkStatus(frame.Error.Status, frame.Error.Detail)
		}
		return err
	})
}

func (d *deployment) dialSocket(ctx context.Context) (*websocket.Conn, error) {
	header := http.Header{"Authorization": {"Bearer " + d.admin.AccessToken}}
	connection, response, err := websocket.DefaultDialer.DialContext(ctx, strings.Replace(d.url, "http", "ws", 1)+"/socket", header)
	if response != nil {
		err = errors.Join(err, response.Body.Close(), checkStatus(response.StatusCode, "/socket"))
	}
	return connection, err
}

func checkStatus(status int, detail string) error {
	switch {
	case status >= http.StatusInternalServerError:
		return fmt.Errorf("status %d: %s", status, detail)
	case status >= http.StatusBadRequest:
		return fmt.Errorf("%w with status %d: %s", errRefused, status, detail)
	default:
		return nil
	}
}
