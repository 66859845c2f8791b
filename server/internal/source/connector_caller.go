package source

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/connector"
	"nocturn/server/internal/zabbix"
)

const (
	// defaultCallTimeout applies to a call whose context has no deadline.
	defaultCallTimeout = time.Minute
	// claimTimeout ends the wait for a connector that has stopped but is not yet silent.
	claimTimeout   = 10 * time.Second
	cleanupTimeout = 2 * time.Second
)

var (
	errConnectorNotAnswering = &zabbix.Error{
		Kind:   zabbix.KindUnreachable,
		Detail: "The connector is not answering. Check that it is running and can reach Nocturn.",
	}
	errCallLost = &zabbix.Error{Kind: zabbix.KindUnreachable, Detail: "The connector restarted or was revoked during the call."}
)

// connectorCall is a call that waits for a connector on any replica, or for its caller to read the result.
type connectorCall struct {
	ID               uuid.UUID
	ConnectorID      uuid.UUID
	EncryptedPayload []byte
	IsRepeatable     bool
	IsClaimed        bool
	Deadline         time.Time
	CompressedResult []byte
}

// connectorCaller implements zabbix.Caller for connector mode.
type connectorCaller struct {
	service     *Service
	connectorID uuid.UUID
}

func (s *Service) newConnectorCaller(server *Server) (*connectorCaller, error) {
	switch {
	case server.Connector == nil:
		return nil, &zabbix.Error{Kind: zabbix.KindUnreachable, Detail: issueTexts[issueConnectorNotEnrolled].Detail}
	case server.Connector.IsSilent(s.now()):
		return nil, errConnectorNotAnswering
	default:
		return &connectorCaller{service: s, connectorID: server.Connector.ID}, nil
	}
}

func (c *connectorCaller) Call(ctx context.Context, request zabbix.Request) (json.RawMessage, error) {
	ctx, cancel := context.WithTimeout(ctx, defaultCallTimeout)
	defer cancel()
	return c.send(ctx, connector.Call{Request: &request})
}

// send stores call and waits for its result until the deadline of ctx, which must have one.
func (c *connectorCaller) send(ctx context.Context, call connector.Call) (json.RawMessage, error) {
	s := c.service
	payload, err := json.Marshal(call)
	if err != nil {
		return nil, fmt.Errorf("encode a call for connector %s: %w", c.connectorID, err)
	}
	deadline, _ := ctx.Deadline()
	row := connectorCall{
		ID: uuid.New(), ConnectorID: c.connectorID, EncryptedPayload: s.cipher.Encrypt(string(payload)),
		IsRepeatable: call.IsRepeatable(), Deadline: s.now().Add(time.Until(deadline)),
	}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return nil, fmt.Errorf("store a call for connector %s: %w", c.connectorID, err)
	}
	defer s.deleteCall(ctx, row.ID)
	s.publishCallSignal(ctx, c.connectorID)

	compressedResult, err := s.waitForResult(ctx, row.ID)
	if errors.Is(err, context.DeadlineExceeded) {
		return nil, errConnectorNotAnswering
	}
	if err != nil {
		return nil, err
	}
	return connector.DecodeResult(compressedResult)
}

func (s *Service) waitForResult(ctx context.Context, callID uuid.UUID) ([]byte, error) {
	claimDeadline := time.Now().Add(claimTimeout)
	var row connectorCall
	err := s.waitForCallSignal(ctx, callID, func() (bool, error) {
		err := s.db.WithContext(ctx).Select("is_claimed", "compressed_result").Where("id = ?", callID).Take(&row).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return false, errCallLost
		case err == nil && !row.IsClaimed && time.Now().After(claimDeadline):
			return false, errConnectorNotAnswering
		default:
			return row.CompressedResult != nil, err
		}
	})
	return row.CompressedResult, err
}

// deleteCall ignores a failure, because DeleteExpiredCalls removes the row later.
func (s *Service) deleteCall(ctx context.Context, callID uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	s.db.WithContext(ctx).Delete(&connectorCall{ID: callID})
}

// DeleteExpiredCalls removes the calls that a replica left behind when it died.
func (s *Service) DeleteExpiredCalls(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Where("deadline < ?", s.now().Add(-defaultCallTimeout)).Delete(&connectorCall{}).Error; err != nil {
		return fmt.Errorf("delete expired connector calls: %w", err)
	}
	return nil
}
