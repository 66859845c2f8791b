package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

func (h *AccountHandler) GetWatchStatus(ctx context.Context, _ api.GetWatchStatusRequestObject) (api.GetWatchStatusResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	status, err := h.Auth.GetWatchStatus(ctx, principal)
	if err != nil {
		return nil, err
	}
	var response api.GetWatchStatus200JSONResponse
	if status.Session != nil {
		response.Session = new(toAPISession(principal, *status.Session))
	}
	if pairing := status.Pairing; pairing != nil {
		response.Pairing = &api.WatchPairing{ID: pairing.ID, State: api.WatchPairingState(pairing.State), Code: pairing.Code, DeviceName: pairing.DeviceName}
	}
	return response, nil
}

func (h *AccountHandler) CreateWatchPairing(ctx context.Context, _ api.CreateWatchPairingRequestObject) (api.CreateWatchPairingResponseObject, error) {
	pairingID, secret, err := h.Auth.CreateWatchPairing(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	return api.CreateWatchPairing201JSONResponse{ID: pairingID, Secret: secret}, nil
}

func (h *AccountHandler) ConfirmWatchPairing(ctx context.Context, request api.ConfirmWatchPairingRequestObject) (api.ConfirmWatchPairingResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	if err := h.Auth.ConfirmWatchPairing(ctx, principal, request.ID); err != nil {
		return nil, err
	}
	return api.ConfirmWatchPairing204Response{}, nil
}

func (h *AccountHandler) RejectWatchPairing(ctx context.Context, request api.RejectWatchPairingRequestObject) (api.RejectWatchPairingResponseObject, error) {
	if err := h.Auth.RejectWatchPairing(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.RejectWatchPairing204Response{}, nil
}

func (h *AccountHandler) ClaimWatchPairing(ctx context.Context, request api.ClaimWatchPairingRequestObject) (api.ClaimWatchPairingResponseObject, error) {
	claim, err := h.Auth.ClaimWatchPairing(ctx, auth.WatchClaimRequest{
		Secret:     request.Body.Secret,
		ClaimToken: request.Body.ClaimToken,
		DeviceName: request.Body.DeviceName,
	})
	if err != nil {
		return nil, err
	}
	response := api.ClaimWatchPairing200JSONResponse{Code: claim.Code, ExpiresInSeconds: int(claim.ExpiresIn.Seconds()), UserID: claim.UserID}
	if claim.Tokens != nil {
		response.Tokens = &api.TokenPair{AccessToken: claim.Tokens.AccessToken, RefreshToken: claim.Tokens.RefreshToken}
	}
	return response, nil
}
