package zabbixsandbox

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"nocturn/server/internal/encryption"
	"nocturn/server/internal/zabbix"
)

// Permission is a user group's access to a host group.
type Permission int

// The values of Permission.
const (
	PermissionRead      Permission = 2
	PermissionReadWrite Permission = 3
)

const (
	stockAdminUserID = "1"
	stockUserRoleID  = "1"
)

// Call invokes method as the super admin. Unlike Client.Call it takes a list as params too. result may be nil.
func (s *Sandbox) Call(ctx context.Context, method string, params, result any) error {
	encodedParams, err := json.Marshal(params)
	if err != nil {
		return fmt.Errorf("encode parameters of %s: %w", method, err)
	}
	request := zabbix.Request{Method: method, Params: encodedParams}
	if !request.IsRepeatable() {
		s.writeMutex.Lock()
		defer s.writeMutex.Unlock()
	}
	encodedResult, err := zabbix.NewHTTPCaller(http.DefaultClient, s.URL, s.Token).Call(ctx, request)
	if err != nil {
		return fmt.Errorf("call %s: %w", method, err)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(encodedResult, result)
}

// Create calls objectType.create, such as host.create, and returns the ids in the order of objects.
func (s *Sandbox) Create(ctx context.Context, objectType string, objects ...zabbix.Params) ([]string, error) {
	var result map[string][]json.Number
	if err := s.Call(ctx, objectType+".create", objects, &result); err != nil {
		return nil, err
	}
	var ids []string
	for _, list := range result {
		for _, id := range list {
			ids = append(ids, id.String())
		}
	}
	return ids, nil
}

// CreateUser creates a user of the ordinary role with permission on hostGroupIDs, and returns their API token.
func (s *Sandbox) CreateUser(ctx context.Context, username string, permission Permission, hostGroupIDs ...string) (string, error) {
	rights := []zabbix.Params{}
	for _, groupID := range hostGroupIDs {
		rights = append(rights, zabbix.Params{"id": groupID, "permission": permission})
	}
	userGroupIDs, err := s.Create(ctx, "usergroup", zabbix.Params{"name": username, "rights": rights})
	if err != nil {
		return "", err
	}
	userIDs, err := s.Create(ctx, "user", zabbix.Params{
		"username": username, "passwd": encryption.GenerateToken(), "roleid": stockUserRoleID,
		"usrgrps": []zabbix.Params{{"usrgrpid": userGroupIDs[0]}},
	})
	if err != nil {
		return "", err
	}
	return s.createToken(ctx, userIDs[0])
}

func (s *Sandbox) createToken(ctx context.Context, userID string) (string, error) {
	tokenIDs, err := s.Create(ctx, "token", zabbix.Params{"name": "sandbox", "userid": userID})
	if err != nil {
		return "", err
	}
	var generated []struct {
		Token string `json:"token"`
	}
	if err := s.Call(ctx, "token.generate", tokenIDs, &generated); err != nil {
		return "", err
	}
	return generated[0].Token, nil
}

// signIn creates Token in a session of the stock account.
func (s *Sandbox) signIn(ctx context.Context) (err error) {
	if err := s.Call(ctx, "user.login", zabbix.Params{"username": "Admin", "password": "zabbix"}, &s.Token); err != nil {
		return err
	}
	if s.Token, err = s.createToken(ctx, stockAdminUserID); err != nil {
		return err
	}
	s.Client, err = zabbix.Connect(ctx, zabbix.NewHTTPCaller(http.DefaultClient, s.URL, s.Token))
	return err
}
