package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

func (h *AccountHandler) StartCorporateSignIn(ctx context.Context, request api.StartCorporateSignInRequestObject) (api.StartCorporateSignInResponseObject, error) {
	flow, err := h.Auth.StartCorporateSignIn(ctx, request.Body.Email, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.StartCorporateSignIn200JSONResponse(flow), nil
}

func (h *AccountHandler) ReturnFromCorporateSignIn(_ context.Context, request api.ReturnFromCorporateSignInRequestObject) (api.ReturnFromCorporateSignInResponseObject, error) {
	query := encodeQuery(map[string]*string{"code": request.Params.Code, "state": request.Params.State, "error": request.Params.Error})
	headers := api.ReturnFromCorporateSignIn302ResponseHeaders{Location: appURLPrefix + "auth/corporate" + query}
	return api.ReturnFromCorporateSignIn302Response{Headers: headers}, nil
}

func (h *AccountHandler) FinishCorporateSignIn(ctx context.Context, request api.FinishCorporateSignInRequestObject) (api.FinishCorporateSignInResponseObject, error) {
	device := auth.Device{Name: request.Body.DeviceName, Platform: request.Body.Platform}
	result, err := h.Auth.FinishCorporateSignIn(ctx, *toCorporateProof(&request.Body.Corporate), device, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.FinishCorporateSignIn200JSONResponse(toAPISignInResult(result)), nil
}

func (h *AccountHandler) StartCorporateStepUp(ctx context.Context, _ api.StartCorporateStepUpRequestObject) (api.StartCorporateStepUpResponseObject, error) {
	flow, err := h.Auth.StartCorporateStepUp(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	return api.StartCorporateStepUp200JSONResponse(flow), nil
}

func (h *AccountHandler) GetSignInSettings(ctx context.Context, _ api.GetSignInSettingsRequestObject) (api.GetSignInSettingsResponseObject, error) {
	company, err := account.LoadCompany(h.Auth.DB.WithContext(ctx), account.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return nil, err
	}
	return api.GetSignInSettings200JSONResponse(h.toAPISignInSettings(company)), nil
}

func (h *AccountHandler) UpdateSignInSettings(ctx context.Context, request api.UpdateSignInSettingsRequestObject) (api.UpdateSignInSettingsResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	company, err := h.Auth.UpdateSignInSettings(ctx, principal, auth.SignInSettingsChange{
		AllowedSignIn: account.SignInMethod(request.Body.AllowedSignIn),
		Issuer:        request.Body.Issuer,
		ClientID:      request.Body.ClientID,
		ClientSecret:  request.Body.ClientSecret,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateSignInSettings200JSONResponse(h.toAPISignInSettings(company)), nil
}

func (h *AccountHandler) toAPISignInSettings(company account.Company) api.SignInSettings {
	return api.SignInSettings{
		AllowedSignIn:   api.AllowedSignIn(company.AllowedSignIn),
		Issuer:          company.OIDCIssuer,
		ClientID:        company.OIDCClientID,
		HasClientSecret: len(company.OIDCClientSecret) > 0,
		RedirectURI:     h.Auth.GetCorporateRedirectURI(),
		Verified:        company.OIDCVerified,
	}
}

func toCorporateProof(proof *api.CorporateProof) *auth.CorporateProof {
	if proof == nil {
		return nil
	}
	return &auth.CorporateProof{FlowToken: proof.FlowToken, Code: proof.Code, State: proof.State}
}
