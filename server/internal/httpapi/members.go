package httpapi

import (
	"context"
	"strconv"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/membership"
)

func (h *AccountHandler) ListColleagues(ctx context.Context, request api.ListColleaguesRequestObject) (api.ListColleaguesResponseObject, error) {
	colleagues, err := account.ListPrincipals(ctx, h.Membership.DB, account.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(colleagues, toAPIColleague), request.Params.Limit, request.Params.Cursor,
		func(item api.Colleague) api.ID { return item.ID })
	return api.ListColleagues200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *AccountHandler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	page, err := h.Membership.SearchMembers(ctx, account.GetPrincipal(ctx),
		getValueOrZero(request.Params.Search), *request.Params.Limit, getValueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListMembers200JSONResponse{Items: convertEach(page.Members, toAPIMember), NextCursor: page.NextCursor, TotalCount: int(page.TotalCount)}, nil
}

func (h *AccountHandler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	member, err := h.Membership.GetMember(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMember200JSONResponse(toAPIMember(member)), nil
}

func (h *AccountHandler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := h.Membership.UpdateMember(ctx, account.GetPrincipal(ctx), request.ID, membership.MemberChange{
		Role:        (*account.Role)(request.Body.Role),
		Permissions: toPermissions(request.Body.Permissions),
		TeamIDs:     request.Body.TeamIds,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMember200JSONResponse(toAPIMember(member)), nil
}

func (h *AccountHandler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	if err := h.Membership.RemoveMember(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.RemoveMember204Response{}, nil
}

func (h *AccountHandler) ResetMemberTotp(ctx context.Context, request api.ResetMemberTotpRequestObject) (api.ResetMemberTotpResponseObject, error) {
	if err := h.Membership.ResetMemberTOTP(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.ResetMemberTotp204Response{}, nil
}

func (h *AccountHandler) ListRolePresets(_ context.Context, request api.ListRolePresetsRequestObject) (api.ListRolePresetsResponseObject, error) {
	roles, nextCursor, err := selectPage([]account.Role{account.RoleOperator, account.RoleLead, account.RoleAdmin},
		request.Params.Limit, request.Params.Cursor, func(role account.Role) account.Role { return role })
	return api.ListRolePresets200JSONResponse{Items: convertEach(roles, func(role account.Role) api.RolePreset {
		return api.RolePreset{Role: api.Role(role), Permissions: convertEach(role.GetPresetPermissions(), toAPIPermission)}
	}), NextCursor: nextCursor}, err
}

func (h *AccountHandler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	entries, nextCursor, err := account.ListAuditEntries(ctx, h.Membership.DB, account.GetPrincipal(ctx).CompanyID,
		*request.Params.Limit, getValueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListAuditEntries200JSONResponse{Items: convertEach(entries, toAPIAuditEntry), NextCursor: nextCursor}, nil
}

func toAPIColleague(colleague account.Principal) api.Colleague {
	return api.Colleague{
		ID:          colleague.UserID,
		DisplayName: colleague.DisplayName,
		Email:       colleague.Email,
		Role:        api.Role(colleague.Role),
		TeamIds:     colleague.TeamIDs,
	}
}

func toAPIMember(member membership.Member) api.Member {
	return api.Member{
		ID:              member.UserID,
		DisplayName:     member.DisplayName,
		Email:           member.Email,
		Role:            api.Role(member.Role),
		Permissions:     convertEach(member.Permissions, toAPIPermission),
		TeamIds:         member.TeamIDs,
		TotpEnabled:     member.TOTPEnabled,
		CorporateLinked: member.CorporateLinked,
		LastSeenAt:      member.LastSeenAt,
	}
}

func toAPIPermission(permission account.Permission) api.Permission {
	return api.Permission{Key: api.PermissionKey(permission.Key), AllSources: permission.AllSources, SourceIds: append([]api.ID{}, permission.SourceIDs...)}
}

func toPermissions(permissions *[]api.Permission) *[]account.Permission {
	if permissions == nil {
		return nil
	}
	return new(convertEach(*permissions, func(permission api.Permission) account.Permission {
		return account.Permission{Key: account.PermissionKey(permission.Key), AllSources: permission.AllSources, SourceIDs: permission.SourceIds}
	}))
}

func toAPIAuditEntry(entry account.AuditEntry) api.AuditEntry {
	return api.AuditEntry{ID: strconv.FormatInt(entry.ID, 10), ActorName: entry.ActorName, Action: entry.Action, Summary: entry.Summary, At: entry.At}
}
