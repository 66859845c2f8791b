package access_test

import (
	"nocturn/server/internal/account"
)

// This file states who may call each operation, independently of the contract. A new operation
// belongs in one of the first four variables, and may need an entry in request_test.go.

// publicOperations need no access token.
var publicOperations = []string{
	"getInstance", "signInWithPassword", "signInWithTotp", "refreshTokens", "requestPasswordReset", "resetPassword",
	"startCorporateSignIn", "returnFromCorporateSignIn", "finishCorporateSignIn", "getHealth",
	"getReplicaReadiness", "previewInvitation", "acceptInvitation", "getInvitationPage", "getPasswordResetPage",
	"getIncidentPage", "getHostPage", "getChartPage", "claimWatchPairing",
}

// machineOperations need no access token, but the secret of a connector, a poll hook or a webhook.
var machineOperations = []string{
	"enrolConnector", "recordConnectorHeartbeat", "claimConnectorCalls", "completeConnectorCall", "requestPoll",
	"receiveWebhook", "receiveWebhookByPut",
}

// operationsByPermission are refused without the permission.
var operationsByPermission = map[account.PermissionKey][]string{
	account.PermissionView: {
		"openWarRoom", "getIncidentTimeline", "getServerOverview", "searchHosts", "getHost", "listHostFollowers",
		"followHost", "unfollowHost", "recordHostVisit", "getIncidentContext", "listItemIncidents", "getIncident",
		"listIncidentHistory", "searchItems", "listHostItems", "getItem", "getDeliveryLog", "linkPersonalToken",
		"testPersonalToken", "getItemSeries", "listItemValues", "listSparklines", "searchTriggers", "listHostTriggers",
		"getTrigger", "createMute",
	},
	account.PermissionAck: {"performIncidentAction"},
	account.PermissionCallTeam: {
		"listTeamReadiness",
	},
	account.PermissionAdminIntegrations: {
		"createConnectorEnrolment", "deleteConnector", "createPollHook", "deletePollHook", "listServers",
		"createServer", "testConnection", "getServer", "updateServer", "deleteServer", "testServer",
		"listWebhookSources", "createWebhookSource", "getWebhookSource", "updateWebhookSource", "deleteWebhookSource",
		"rotateWebhookSecret", "deletePreviousWebhookSecret",
	},
	account.PermissionAdminMembers: {
		"getSignInSettings", "updateSignInSettings", "listInvitations", "createInvitation", "revokeInvitation",
		"listMembers", "getMember", "updateMember", "removeMember", "resetMemberTotp", "listRolePresets",
		"listAuditEntries", "createTeam", "updateTeam", "deleteTeam",
	},
}

// memberOperations are open to every member, and limit their results to what the member may see.
var memberOperations = []string{
	"acknowledgeIncidents", "uploadAttachment", "downloadAttachment", "signOut", "createStepUpToken",
	"listConversations", "createConversation", "getConversation", "updateConversation", "addConversationMembers",
	"removeConversationMember", "startCorporateStepUp", "getDashboard", "getHandoverSummary", "listFilterOptions",
	"listIncidents", "countIncidents", "listIncidentIds", "listListeners", "createListener", "updateListener",
	"deleteListener", "updateListenerSubscription", "getMe", "updateMe", "changePassword",
	"rotateConfirmationSecret", "startTotpEnrollment", "disableTotp", "confirmTotpEnrollment", "listColleagues",
	"listMessages", "deleteMessage", "listMessageChanges", "listReceipts", "listMutes", "endMute",
	"registerPushDevice", "unregisterPushDevice", "sendTestNotification", "confirmNotificationReceipt",
	"getUnansweredAlerts", "listPersonalTokens", "unlinkPersonalToken", "getAlertReadiness", "listSessions",
	"revokeSession", "openSocket", "listSources", "listTeams", "listViews", "createView", "updateView",
	"deleteView", "getWatchStatus", "createWatchPairing", "rejectWatchPairing", "confirmWatchPairing",
}

// watchOperations are the only ones that accept a watch's token.
var watchOperations = []string{
	"listIncidents", "countIncidents", "getIncident", "listIncidentHistory", "acknowledgeIncidents",
	"listSources", "listListeners", "updateListenerSubscription", "signOut",
}

// stepUpOperations need a security confirmation.
var stepUpOperations = []string{
	"changePassword", "rotateConfirmationSecret", "startTotpEnrollment", "disableTotp", "revokeSession",
	"updateSignInSettings", "confirmWatchPairing",
}
