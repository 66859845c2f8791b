package source

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var now = time.Date(2026, 3, 1, 3, 0, 0, 0, time.UTC)

func getTimeAgo(seconds int) *time.Time {
	return new(now.Add(-time.Duration(seconds) * time.Second))
}

// outcome is a Status with its issue reduced to the code.
type outcome struct {
	link     LinkStatus
	code     IssueCode
	gapSince *time.Time
}

func getOutcome(source Source) outcome {
	status := source.GetStatus(now)
	actual := outcome{link: status.Link, gapSince: status.GapSince}
	if status.Issue != nil {
		actual.code = status.Issue.Code
	}
	return actual
}

func TestServerStatus(t *testing.T) {
	cases := map[string]struct {
		server   Server
		expected outcome
	}{
		"poll exactly three intervals old": {Server{LastPollAt: getTimeAgo(180)}, outcome{link: LinkOK}},
		"poll over three intervals old":    {Server{LastPollAt: getTimeAgo(181)}, outcome{LinkDown, issuePollOverdue, getTimeAgo(181)}},
		"first failure": {
			Server{LastPollAt: getTimeAgo(60), IssueCode: issueUnreachable, IssueDetail: "Refused"},
			outcome{LinkDegraded, issueUnreachable, nil},
		},
		"failures past the threshold": {
			Server{LastPollAt: getTimeAgo(240), IssueCode: issueUnreachable, IssueDetail: "Refused"},
			outcome{LinkDown, issueUnreachable, getTimeAgo(240)},
		},
		"rejected token past the threshold": {
			Server{LastPollAt: getTimeAgo(240), IssueCode: issueUnauthorised, IssueDetail: "Expired"},
			outcome{LinkUnauthorised, issueUnauthorised, getTimeAgo(240)},
		},
		"first poll running": {
			Server{IssueCode: issueFirstPollPending, IssueSince: getTimeAgo(1)},
			outcome{LinkDegraded, issueFirstPollPending, nil},
		},
		"first poll never ends": {
			Server{IssueCode: issueFirstPollPending, IssueSince: getTimeAgo(200)},
			outcome{LinkDown, issuePollOverdue, getTimeAgo(200)},
		},
		"stopped zabbix_server": {
			Server{LastPollAt: getTimeAgo(1), IssueCode: issueZabbixServerStopped, IssueSince: getTimeAgo(61)},
			outcome{LinkDegraded, issueZabbixServerStopped, getTimeAgo(61)},
		},
		"connector never enrolled": {Server{Mode: ModeConnector}, outcome{LinkDegraded, issueConnectorNotEnrolled, nil}},
		"connector revoked": {
			Server{Mode: ModeConnector, LastPollAt: getTimeAgo(200)},
			outcome{LinkDown, issueConnectorNotEnrolled, getTimeAgo(200)},
		},
		"heartbeat exactly two minutes old": {
			Server{Mode: ModeConnector, LastPollAt: getTimeAgo(130), Connector: &Connector{LastHeartbeatAt: *getTimeAgo(120)}},
			outcome{link: LinkOK},
		},
		"heartbeat over two minutes old": {
			Server{Mode: ModeConnector, LastPollAt: getTimeAgo(130), Connector: &Connector{LastHeartbeatAt: *getTimeAgo(121)}},
			outcome{LinkDown, issueConnectorSilent, getTimeAgo(130)},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			testCase.server.PollIntervalSeconds = 60

			require.Equal(t, testCase.expected, getOutcome(Source{Server: &testCase.server}))
		})
	}
}

func TestWebhookStatus(t *testing.T) {
	createdAt := getTimeAgo(1000)
	cases := map[string]struct {
		activity WebhookActivity
		expected outcome
	}{
		"no expected interval": {WebhookActivity{}, outcome{link: LinkOK}},
		"slightly late":        {WebhookActivity{ExpectedIntervalSeconds: new(60), LastEventAt: getTimeAgo(90)}, outcome{link: LinkOK}},
		"silent":               {WebhookActivity{ExpectedIntervalSeconds: new(60), LastEventAt: getTimeAgo(91)}, outcome{LinkDown, issueWebhookSilent, getTimeAgo(91)}},
		"never called":         {WebhookActivity{ExpectedIntervalSeconds: new(60)}, outcome{LinkDown, issueWebhookSilent, createdAt}},
		"recently truncated":   {WebhookActivity{TruncatedAt: getTimeAgo(60)}, outcome{LinkDegraded, issueWebhookTruncated, getTimeAgo(60)}},
		"truncated a day ago":  {WebhookActivity{TruncatedAt: getTimeAgo(86_400)}, outcome{link: LinkOK}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, getOutcome(Source{CreatedAt: *createdAt, Webhook: &testCase.activity}))
		})
	}
}
