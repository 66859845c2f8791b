package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

func (h *AccountHandler) GetInstance(_ context.Context, _ api.GetInstanceRequestObject) (api.GetInstanceResponseObject, error) {
	return api.GetInstance200JSONResponse{Product: api.InstanceProductNocturn, MailConfigured: h.Auth.Mail.IsConfigured()}, nil
}

func (h *AccountHandler) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	result, err := h.Auth.SignInWithPassword(ctx, auth.PasswordSignIn{
		Email:    request.Body.Email,
		Password: request.Body.Password,
		Device:   auth.Device{Name: request.Body.DeviceName, Platform: request.Body.Platform},
		ClientIP: getClientIP(ctx),
	})
	if err != nil {
		return nil, err
	}
	return api.SignInWithPassword200JSONResponse(toAPISignInResult(result)), nil
}

func (h *AccountHandler) SignInWithTotp(ctx context.Context, request api.SignInWithTotpRequestObject) (api.SignInWithTotpResponseObject, error) {
	tokens, err := h.Auth.SignInWithTOTP(ctx, request.Body.TotpToken, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.SignInWithTotp200JSONResponse(toAPISignInResult(auth.SignInResult{Tokens: tokens})), nil
}

func (h *AccountHandler) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshTokens200JSONResponse{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken}, nil
}

func (h *AccountHandler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, account.GetPrincipal(ctx)); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func (h *AccountHandler) CreateStepUpToken(ctx context.Context, request api.CreateStepUpTokenRequestObject) (api.CreateStepUpTokenResponseObject, error) {
	stepUpToken, err := h.Auth.CreateStepUpToken(ctx, account.GetPrincipal(ctx), auth.StepUpProof{
		Password:           request.Body.Password,
		ConfirmationSecret: request.Body.ConfirmationSecret,
		Corporate:          toCorporateProof(request.Body.Corporate),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateStepUpToken200JSONResponse{StepUpToken: stepUpToken}, nil
}

func (h *AccountHandler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := h.Auth.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx)); err != nil {
		return nil, err
	}
	return api.RequestPasswordReset202Response{}, nil
}

func (h *AccountHandler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	if err := h.Auth.ResetPassword(ctx, request.Body.Token, request.Body.Password, getClientIP(ctx)); err != nil {
		return nil, err
	}
	return api.ResetPassword204Response{}, nil
}

func toAPISignInResult(result auth.SignInResult) api.SignInResult {
	return api.SignInResult{
		AccessToken:        omitZero(result.AccessToken),
		RefreshToken:       omitZero(result.RefreshToken),
		ConfirmationSecret: omitZero(result.ConfirmationSecret),
		TotpToken:          omitZero(result.TOTPToken),
	}
}
