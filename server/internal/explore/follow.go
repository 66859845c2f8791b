package explore

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

// followLimit bounds the hosts that one user follows on one server, since the overview lists them all.
const followLimit = 200

var errFollowLimit = apierror.New(http.StatusConflict, "follow_limit",
	fmt.Sprintf("You follow %d hosts on this server already. Unfollow one first.", followLimit))

// FollowHost calls Zabbix only at followLimit, so it works from an incident while Zabbix is unreachable.
func (s Server) FollowHost(ctx context.Context, hostID string) error {
	followedIDs, err := s.listFollowedHostIDs(ctx)
	if err != nil {
		return err
	}
	if len(followedIDs) >= followLimit && !slices.Contains(followedIDs, hostID) {
		if err := s.unfollowOldestMissingHost(ctx, followedIDs); err != nil {
			return err
		}
	}
	err = s.service.db.WithContext(ctx).Exec(
		"INSERT INTO host_follows (server_id, host_id, user_id, created_at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
		s.id, hostID, s.principal.UserID, s.service.now()).Error
	if err != nil {
		return fmt.Errorf("follow host %s on server %s: %w", hostID, s.id, err)
	}
	return nil
}

// unfollowOldestMissingHost returns errFollowLimit when Zabbix returns all of followedIDs. It removes
// one follow only, because a host is also missing while the company's token lacks its permission.
func (s Server) unfollowOldestMissingHost(ctx context.Context, followedIDs []string) error {
	hosts, err := s.listHosts(ctx, followedIDs)
	if err != nil {
		return err
	}
	missingIDs := listMissingIDs(followedIDs, hosts)
	if len(missingIDs) == 0 {
		return errFollowLimit
	}
	return s.UnfollowHost(ctx, missingIDs[0])
}

func listMissingIDs(hostIDs []string, hosts []Host) []string {
	return slices.DeleteFunc(slices.Clone(hostIDs), func(hostID string) bool {
		return slices.ContainsFunc(hosts, func(host Host) bool { return host.ID == hostID })
	})
}

// UnfollowHost succeeds also when the principal does not follow hostID.
func (s Server) UnfollowHost(ctx context.Context, hostID string) error {
	err := s.service.db.WithContext(ctx).Exec(
		"DELETE FROM host_follows WHERE server_id = ? AND host_id = ? AND user_id = ?", s.id, hostID, s.principal.UserID).Error
	if err != nil {
		return fmt.Errorf("unfollow host %s on server %s: %w", hostID, s.id, err)
	}
	return nil
}

// ListFollowers returns the followers of hostID who may still view the server: the principal, then by name.
func (s Server) ListFollowers(ctx context.Context, hostID string) ([]account.Principal, error) {
	db := s.service.db
	followerIDs := db.Table("host_follows").Select("user_id").Where("server_id = ? AND host_id = ?", s.id, hostID)
	members, err := account.ListPrincipals(ctx, db.Where("users.id IN (?)", followerIDs), s.principal.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("list followers of host %s on server %s: %w", hostID, s.id, err)
	}
	var followers []account.Principal
	for _, member := range members {
		switch {
		case !member.HasForSource(account.PermissionView, s.id):
		case member.UserID == s.principal.UserID:
			followers = slices.Insert(followers, 0, member)
		default:
			followers = append(followers, member)
		}
	}
	return followers, nil
}

func (s Server) listFollowedHostIDs(ctx context.Context) ([]string, error) {
	var hostIDs []string
	err := s.service.db.WithContext(ctx).Table("host_follows").Where("user_id = ? AND server_id = ?", s.principal.UserID, s.id).
		Order("created_at, host_id").Pluck("host_id", &hostIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list hosts that user %s follows on server %s: %w", s.principal.UserID, s.id, err)
	}
	return hostIDs, nil
}
