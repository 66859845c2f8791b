package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
)

func (h *AccountHandler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	me, err := h.loadMe(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(me), nil
}

func (h *AccountHandler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	if err := h.Membership.RenameSelf(ctx, account.GetPrincipal(ctx), request.Body.DisplayName); err != nil {
		return nil, err
	}
	me, err := h.loadMe(ctx)
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(me), nil
}

func (h *AccountHandler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	if err := h.Auth.ChangePassword(ctx, principal, request.Body.Password); err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, nil
}

func (h *AccountHandler) RotateConfirmationSecret(ctx context.Context, request api.RotateConfirmationSecretRequestObject) (api.RotateConfirmationSecretResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	secret, err := h.Auth.RotateConfirmationSecret(ctx, principal)
	if err != nil {
		return nil, err
	}
	return api.RotateConfirmationSecret200JSONResponse{ConfirmationSecret: secret}, nil
}

func (h *AccountHandler) StartTotpEnrollment(ctx context.Context, request api.StartTotpEnrollmentRequestObject) (api.StartTotpEnrollmentResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	key, err := h.Auth.StartTOTPEnrollment(ctx, principal)
	if err != nil {
		return nil, err
	}
	return api.StartTotpEnrollment200JSONResponse{Secret: key.Secret(), OtpauthURL: key.URL()}, nil
}

func (h *AccountHandler) ConfirmTotpEnrollment(ctx context.Context, request api.ConfirmTotpEnrollmentRequestObject) (api.ConfirmTotpEnrollmentResponseObject, error) {
	recoveryCodes, err := h.Auth.ConfirmTOTPEnrollment(ctx, account.GetPrincipal(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.ConfirmTotpEnrollment200JSONResponse{RecoveryCodes: recoveryCodes}, nil
}

func (h *AccountHandler) DisableTotp(ctx context.Context, request api.DisableTotpRequestObject) (api.DisableTotpResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	if err := h.Auth.DisableTOTP(ctx, principal); err != nil {
		return nil, err
	}
	return api.DisableTotp204Response{}, nil
}

func (h *AccountHandler) loadMe(ctx context.Context) (api.Me, error) {
	principal := account.GetPrincipal(ctx)
	user, err := account.LoadUser(h.Auth.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return api.Me{}, err
	}
	return api.Me{
		ID:          user.ID,
		SessionID:   principal.SessionID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        api.Role(user.Role),
		Company: api.Company{
			ID:            user.Company.ID,
			Name:          user.Company.Name,
			AllowedSignIn: api.AllowedSignIn(user.Company.AllowedSignIn),
			EmailDomain:   user.Company.EmailDomain,
		},
		Permissions:     convertEach(principal.Permissions, toAPIPermission),
		TeamIds:         principal.TeamIDs,
		TotpEnabled:     user.TOTPEnabled,
		HasPassword:     user.CanUsePassword(),
		CorporateLinked: user.IsCorporateLinked(),
	}, nil
}
