package zabbixsim

import (
	"encoding/hex"
	"maps"
	"slices"

	"nocturn/server/internal/encryption"
)

// User is a Zabbix user without the super admin role.
type User struct {
	Username  string
	FirstName string
	Surname   string
	// IsReadOnly allows acknowledgments and messages, but no close and no severity change.
	IsReadOnly bool
}

type user struct {
	User
	id           string
	isSuperAdmin bool
}

// AddUser creates a user, unless the username exists, and returns their API token.
func (s *Simulator) AddUser(definition User) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	token := hex.EncodeToString(encryption.HashToken(definition.Username))
	if s.users[token] == nil {
		s.users[token] = &user{User: definition, id: s.generateID()}
	}
	return token
}

// RevokeToken makes later calls with token fail.
func (s *Simulator) RevokeToken(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.users, token)
}

func (s *Simulator) authenticate(token string) (*user, *rpcError) {
	if token != "" && len(token) != len(Token) {
		return nil, newInvalidParamsError("Session terminated, re-login, please.")
	}
	caller := s.users[token]
	if caller == nil || s.fault == FaultTokenRejected {
		return nil, newInvalidParamsError("Not authorized.")
	}
	return caller, nil
}

func (u *user) getFields() row {
	return row{"userid": u.id, "username": u.Username, "name": u.FirstName, "surname": u.Surname}
}

func (s *Simulator) getUsers(c call) (any, *rpcError) {
	matchesUser := c.newIDFilter("userids")
	users := slices.DeleteFunc(slices.Collect(maps.Values(s.users)), func(candidate *user) bool { return !matchesUser(candidate.id) })
	return resource[*user]{idField: "userid", getFields: (*user).getFields}.query(c.params, users), nil
}

func (s *Simulator) getTokens(c call) (any, *rpcError) {
	owner := s.users[formatScalar(c.params["token"])]
	if owner == nil {
		return []row{}, nil
	}
	return []row{{"userid": owner.id}}, nil
}

func (s *Simulator) getNodes(c call) (any, *rpcError) {
	if !c.user.isSuperAdmin {
		return nil, newInvalidParamsError(`No permissions to call "hanode.get".`)
	}
	if s.fault == FaultServerStopped {
		return []row{{"status": "1"}}, nil
	}
	return []row{{"status": "3"}}, nil
}
