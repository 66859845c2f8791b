package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/membership"
)

func (h *AccountHandler) ListInvitations(ctx context.Context, request api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.Membership.ListInvitations(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(invitations, toAPIInvitation), request.Params.Limit, request.Params.Cursor,
		func(item api.Invitation) api.ID { return item.ID })
	return api.ListInvitations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *AccountHandler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	invitation, link, err := h.Membership.CreateInvitation(ctx, account.GetPrincipal(ctx), membership.InvitationRequest{
		Email:       request.Body.Email,
		Role:        account.Role(request.Body.Role),
		Permissions: toPermissions(request.Body.Permissions),
		TeamIDs:     getValueOrZero(request.Body.TeamIds),
		IsMailed:    request.Body.Delivery == api.InvitationRequestDeliveryMail,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateInvitation201JSONResponse{Invitation: toAPIInvitation(invitation), Link: link}, nil
}

func (h *AccountHandler) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	if err := h.Membership.RevokeInvitation(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.RevokeInvitation204Response{}, nil
}

func (h *AccountHandler) PreviewInvitation(ctx context.Context, request api.PreviewInvitationRequestObject) (api.PreviewInvitationResponseObject, error) {
	invitation, err := h.Membership.PreviewInvitation(ctx, request.Body.Token)
	if err != nil {
		return nil, err
	}
	return api.PreviewInvitation200JSONResponse(toAPIInvitationPreview(invitation)), nil
}

func (h *AccountHandler) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	invitation, err := h.Membership.AcceptInvitation(ctx, request.Body.Token, request.Body.DisplayName, getValueOrZero(request.Body.Password))
	if err != nil {
		return nil, err
	}
	return api.AcceptInvitation200JSONResponse(toAPIInvitationPreview(invitation)), nil
}

func toAPIInvitation(invitation membership.Invitation) api.Invitation {
	return api.Invitation{
		ID:        invitation.ID,
		Email:     invitation.Email,
		Role:      api.Role(invitation.Role),
		CreatedAt: invitation.CreatedAt,
		ExpiresAt: invitation.ExpiresAt,
	}
}

func toAPIInvitationPreview(invitation membership.OpenInvitation) api.InvitationPreview {
	return api.InvitationPreview{
		Email:         invitation.Email,
		Role:          api.Role(invitation.Role),
		CompanyName:   invitation.Company.Name,
		AllowedSignIn: api.AllowedSignIn(invitation.Company.AllowedSignIn),
	}
}
