package zabbixsandbox

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"slices"

	"nocturn/server/dev/wait"
	"nocturn/server/internal/zabbix"
)

const (
	trapperBatchSize = 1000
	itemTypeTrapper  = 2
	probeHostName    = "sandbox-probe"
)

// Value is one value for a trapper item.
type Value struct {
	Host  string `json:"host"`
	Key   string `json:"key"`
	Value string `json:"value"`
	// Clock is the Unix time of the value; 0 is now.
	Clock int64 `json:"clock,omitempty"`
}

// NewItem returns the item.create parameters of a trapper item that is named after its key.
func NewItem(hostID, key string, valueType zabbix.ValueType) zabbix.Params {
	return zabbix.Params{"hostid": hostID, "key_": key, "name": key, "type": itemTypeTrapper, "value_type": valueType, "history": "7d"}
}

// SendValues delivers values, which Zabbix then processes asynchronously. New items and triggers
// need WaitForConfiguration first.
func (s *Sandbox) SendValues(ctx context.Context, values ...Value) error {
	for batch := range slices.Chunk(values, trapperBatchSize) {
		isAccepted, err := s.sendBatch(ctx, batch)
		if err != nil {
			return err
		}
		if !isAccepted {
			return fmt.Errorf("the trapper rejected a value in the batch that starts with %+v: unknown or disabled host or key", batch[0])
		}
	}
	return nil
}

// WaitForConfiguration returns once zabbix_server has loaded all earlier API changes. It waits for two
// synchronizations, because one loads items before triggers.
func (s *Sandbox) WaitForConfiguration(ctx context.Context) error {
	for range 2 {
		key := "probe[" + rand.Text() + "]"
		if _, err := s.Create(ctx, "item", NewItem(s.probeHostID, key, zabbix.ValueTypeUnsigned)); err != nil {
			return err
		}
		err := wait.Until(ctx, WaitTimeout, "zabbix_server loads its configuration", func() (bool, error) {
			return s.sendBatch(ctx, []Value{{Host: probeHostName, Key: key, Value: "0"}})
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Sandbox) createProbeHost(ctx context.Context) error {
	groupIDs, err := s.Create(ctx, "hostgroup", zabbix.Params{"name": "Sandbox"})
	if err != nil {
		return err
	}
	hostIDs, err := s.Create(ctx, "host", zabbix.Params{"host": probeHostName, "groups": []zabbix.Params{{"groupid": groupIDs[0]}}})
	if err != nil {
		return err
	}
	s.probeHostID = hostIDs[0]
	return nil
}

// sendBatch speaks the sender protocol: "ZBXD", a flags byte, the payload's length in 8 bytes, and JSON.
func (s *Sandbox) sendBatch(ctx context.Context, values []Value) (isAccepted bool, err error) {
	payload, err := json.Marshal(map[string]any{"request": "sender data", "data": values})
	if err != nil {
		return false, err
	}
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.trapperAddress.String())
	if err != nil {
		return false, err
	}
	defer connection.Close()
	if _, err := connection.Write(append(binary.LittleEndian.AppendUint64([]byte("ZBXD\x01"), uint64(len(payload))), payload...)); err != nil {
		return false, err
	}
	response, err := io.ReadAll(connection)
	return bytes.Contains(response, fmt.Appendf(nil, "processed: %d;", len(values))), err
}
