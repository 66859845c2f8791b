package testserver

import (
	"testing"

	"nocturn/server/api"
	"nocturn/server/internal/encryption"
)

// OfferWatchPairing starts a pairing, and returns its id and the request with which a watch claims it.
func (u *User) OfferWatchPairing(t testing.TB) (pairingID string, claim api.WatchClaimRequest) {
	t.Helper()
	offer := Decode[api.WatchPairingOffer](t, u.Post(t, "/watch/pairings", nil))
	return offer.ID.String(), api.WatchClaimRequest{Secret: offer.Secret, ClaimToken: encryption.GenerateToken(), DeviceName: "Test watch"}
}

// PairWatch pairs a watch with the user's session and returns the watch's tokens.
func (u *User) PairWatch(t testing.TB) api.TokenPair {
	t.Helper()
	pairingID, claim := u.OfferWatchPairing(t)
	u.Company.Server.Post(t, "/watch/claim", claim).RequireSuccess(t)
	u.StepUp(t).Post(t, "/watch/pairings/"+pairingID+"/confirm", nil).RequireSuccess(t)
	return *Decode[api.WatchClaim](t, u.Company.Server.Post(t, "/watch/claim", claim)).Tokens
}
