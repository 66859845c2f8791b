// Package connector is the process that runs inside a closed network, and the messages that it
// exchanges with the server. It opens no port: it long-polls the server for calls.
package connector

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"nocturn/server/internal/collector"
	"nocturn/server/internal/zabbix"
)

// maxResultBytes bounds a decompressed result; a first poll of 100,000 problems is about 50 MB.
const maxResultBytes = 256 << 20

// Identity describes a connector process.
type Identity struct {
	Name    string `json:"name"`
	Version string `json:"version"`
}

// Call is work for a connector. Exactly one field is set.
type Call struct {
	// Poll runs the collector; the result is a collector.Result.
	Poll *collector.State `json:"poll,omitempty"`
	// Request runs one allow-listed API call; the result is Zabbix's.
	Request *zabbix.Request `json:"request,omitempty"`
}

// IsRepeatable reports whether running the call twice is harmless.
func (c Call) IsRepeatable() bool {
	return c.Request == nil || c.Request.IsRepeatable()
}

// result is the outcome of a Call.
type result struct {
	Value json.RawMessage `json:"value,omitempty"`
	Error *zabbix.Error   `json:"error,omitempty"`
}

// EncodeResult returns the compressed form of a call's value or, when failure is not nil, of its failure.
func EncodeResult(value json.RawMessage, failure *zabbix.Error) ([]byte, error) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if err := errors.Join(json.NewEncoder(writer).Encode(result{Value: value, Error: failure}), writer.Close()); err != nil {
		return nil, fmt.Errorf("encode a call result: %w", err)
	}
	return compressed.Bytes(), nil
}

// DecodeResult reverses EncodeResult, and returns the call's failure as its error.
func DecodeResult(compressed []byte) (json.RawMessage, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, fmt.Errorf("decompress a call result: %w", err)
	}
	var decoded result
	if err := json.NewDecoder(io.LimitReader(reader, maxResultBytes)).Decode(&decoded); err != nil {
		return nil, fmt.Errorf("decode a call result of at most %d bytes: %w", maxResultBytes, err)
	}
	if decoded.Error != nil {
		return nil, decoded.Error
	}
	return decoded.Value, nil
}
