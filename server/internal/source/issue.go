package source

import (
	"cmp"

	"nocturn/server/internal/zabbix"
)

// IssueCode identifies why a link is not OK. Every zabbix.ErrorKind is also an IssueCode.
type IssueCode string

const (
	issueFirstPollPending     IssueCode = "first_poll_pending"
	issueConnectorNotEnrolled IssueCode = "connector_not_enrolled"
	issueConnectorSilent      IssueCode = "connector_silent"
	issuePollOverdue          IssueCode = "poll_overdue"
	issueNoHosts              IssueCode = "no_hosts"
	issueZabbixServerStopped  IssueCode = "zabbix_server_stopped"
	issueWebhookSilent        IssueCode = "webhook_silent"
	issueWebhookTruncated     IssueCode = "webhook_truncated"
	issueUnauthorised                   = IssueCode(zabbix.KindUnauthorised)
	issueUnreachable                    = IssueCode(zabbix.KindUnreachable)
)

// Issue explains a link status to users.
type Issue struct {
	Code    IssueCode
	Summary string
	Detail  string
}

// issueTexts has no Detail for a failed call, whose error supplies it.
var issueTexts = map[IssueCode]Issue{
	issueFirstPollPending: {Summary: "Connecting", Detail: "The first poll is running."},
	issueConnectorNotEnrolled: {
		Summary: "Waiting for the connector",
		Detail:  "No connector is enrolled. Create an enrolment token, then start the connector with it.",
	},
	issueConnectorSilent: {
		Summary: "Connector silent",
		Detail:  "The connector has sent no heartbeat for over 2 minutes. Check that it is running and can reach Nocturn.",
	},
	issuePollOverdue: {
		Summary: "Poll overdue",
		Detail:  "No poll has finished for three intervals. Zabbix may be overloaded; a longer poll interval can help.",
	},
	issueNoHosts: {
		Summary: "No hosts visible",
		Detail:  "The token can’t read any host, so no problems arrive. In Zabbix, give its user access to your host groups.",
	},
	issueZabbixServerStopped: {
		Summary: "Zabbix server stopped",
		Detail:  "Zabbix’s web interface answers, but its server process is stopped, so it detects no problems. Start zabbix-server.",
	},
	issueWebhookSilent: {
		Summary: "No recent events",
		Detail:  "No request arrived within the expected interval. Check that the sender is running and has the current secret.",
	},
	issueWebhookTruncated: {
		Summary: "Alerts were left out",
		Detail:  "The sender left alerts out of a request in the last 24 hours. Raise or remove its limit on alerts per request.",
	},
	issueUnauthorised:                        {Summary: "API token rejected"},
	issueUnreachable:                         {Summary: "Unreachable"},
	IssueCode(zabbix.KindRefused):            {Summary: "Request refused"},
	IssueCode(zabbix.KindCertificate):        {Summary: "Certificate not trusted"},
	IssueCode(zabbix.KindNotAPI):             {Summary: "Not the Zabbix API"},
	IssueCode(zabbix.KindServerFault):        {Summary: "Zabbix error"},
	IssueCode(zabbix.KindUnsupportedVersion): {Summary: "Zabbix too old"},
}

// newIssue returns nil for the empty code. An empty detail selects the code's own.
func newIssue(code IssueCode, detail string) *Issue {
	if code == "" {
		return nil
	}
	text := issueTexts[code]
	return &Issue{Code: code, Summary: text.Summary, Detail: cmp.Or(detail, text.Detail)}
}

// stopsCollection is true for an issue with which polls succeed but cannot find new problems.
func (c IssueCode) stopsCollection() bool {
	return c == issueNoHosts || c == issueZabbixServerStopped
}
