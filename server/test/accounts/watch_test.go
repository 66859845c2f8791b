package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/encryption"
	"nocturn/server/test/testserver"
)

func postClaim(t *testing.T, server *testserver.Server, claim api.WatchClaimRequest) *testserver.Response {
	t.Helper()
	return server.Post(t, "/watch/claim", claim)
}

func postConfirmation(t *testing.T, phone *testserver.User, pairingID string) *testserver.Response {
	t.Helper()
	return phone.StepUp(t).Post(t, "/watch/pairings/"+pairingID+"/confirm", nil)
}

func getWatchStatus(t *testing.T, phone *testserver.User) api.WatchStatus {
	t.Helper()
	return testserver.Decode[api.WatchStatus](t, phone.Get(t, "/watch"))
}

// claimPairing returns a pairing that a watch has claimed.
func claimPairing(t *testing.T, phone *testserver.User) (pairingID string, claim api.WatchClaimRequest) {
	t.Helper()
	pairingID, claim = phone.OfferWatchPairing(t)
	postClaim(t, phone.Company.Server, claim).RequireSuccess(t)
	return pairingID, claim
}

func TestPhoneWithoutWatchHasAnEmptyStatus(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.Equal(t, api.WatchStatus{}, getWatchStatus(t, server.CreateOperator(t)))
}

func TestWatchAndPhoneShowTheSameCodeBeforeAnyTokenIsIssued(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	_, request := claimPairing(t, phone)

	claim := testserver.Decode[api.WatchClaim](t, postClaim(t, server, request))

	require.Regexp(t, `^\d{6}$`, claim.Code)
	require.Equal(t, claim.Code, getWatchStatus(t, phone).Pairing.Code)
	require.Nil(t, claim.Tokens)
}

func TestPairedWatchIsListedUnderDevices(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)

	phone.PairWatch(t)

	require.Equal(t, "watchos", listSessions(t, phone)[1].Platform)
	status := getWatchStatus(t, phone)
	require.Equal(t, "Test watch", status.Session.DeviceName)
	require.Nil(t, status.Pairing)
}

func TestSecondWatchCannotUseAClaimedSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, claim := claimPairing(t, phone)
	postConfirmation(t, phone, pairingID).RequireSuccess(t)

	claim.ClaimToken = encryption.GenerateToken()

	requireCode(t, postClaim(t, server, claim), http.StatusGone, "pairing_ended")
}

func TestUnclaimedPairingCannotBeConfirmed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, _ := phone.OfferWatchPairing(t)

	postConfirmation(t, phone, pairingID).RequireProblem(t, http.StatusGone)
}

func TestOnlyTheOfferingSessionCanConfirm(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, _ := claimPairing(t, phone)

	postConfirmation(t, phone.SignInAgain(t), pairingID).RequireProblem(t, http.StatusNotFound)
}

func TestPairingExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, claim := claimPairing(t, phone)

	server.Clock.Advance(5*time.Minute + time.Second)

	require.Equal(t, api.WatchPairingStateExpired, getWatchStatus(t, phone).Pairing.State)
	postConfirmation(t, phone, pairingID).RequireProblem(t, http.StatusGone)
	postClaim(t, server, claim).RequireProblem(t, http.StatusGone)
}

func TestRejectedPairingEnds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, claim := claimPairing(t, phone)

	phone.Delete(t, "/watch/pairings/"+pairingID).RequireSuccess(t)

	postClaim(t, server, claim).RequireProblem(t, http.StatusGone)
}

func TestConfirmedPairingEndsWithThePhonesSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, claim := claimPairing(t, phone)
	postConfirmation(t, phone, pairingID).RequireSuccess(t)

	phone.Post(t, "/auth/logout", nil).RequireSuccess(t)

	postClaim(t, server, claim).RequireProblem(t, http.StatusGone)
}

func TestLostClaimResponseCanBeRepeatedUntilTheFirstRefresh(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	pairingID, claim := claimPairing(t, phone)
	postConfirmation(t, phone, pairingID).RequireSuccess(t)
	lost := testserver.Decode[api.WatchClaim](t, postClaim(t, server, claim))

	repeated := testserver.Decode[api.WatchClaim](t, postClaim(t, server, claim))

	require.Equal(t, lost.Tokens.RefreshToken, repeated.Tokens.RefreshToken)
	refresh(t, server, repeated.Tokens.RefreshToken)
	postClaim(t, server, claim).RequireProblem(t, http.StatusGone)
}

func TestRevokingThePhoneEndsItsWatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	watch := phone.PairWatch(t)

	phone.SignInAgain(t).StepUp(t).Delete(t, "/sessions/"+phone.SessionID.String()).RequireSuccess(t)

	server.WithToken(watch.AccessToken).Get(t, "/incidents").RequireProblem(t, http.StatusUnauthorized)
	postRefresh(t, server, watch.RefreshToken).RequireProblem(t, http.StatusUnauthorized)
}

func TestWatchEndsWhenThePhonesSessionExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	watch := server.CreateOperator(t).PairWatch(t)
	server.Clock.Advance(60 * 24 * time.Hour)
	watch = refresh(t, server, watch.RefreshToken)

	server.Clock.Advance(60 * 24 * time.Hour)

	postRefresh(t, server, watch.RefreshToken).RequireProblem(t, http.StatusUnauthorized)
}

func TestWatchSignOutLeavesThePhoneSignedIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)

	server.WithToken(phone.PairWatch(t).AccessToken).Post(t, "/auth/logout", nil).RequireSuccess(t)

	require.Nil(t, getWatchStatus(t, phone).Session)
}

func TestNewPairingReplacesTheEarlierWatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.CreateOperator(t)
	earlierWatch := phone.PairWatch(t)

	phone.PairWatch(t)

	postRefresh(t, server, earlierWatch.RefreshToken).RequireProblem(t, http.StatusUnauthorized)
}
