package webhook_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
	"nocturn/server/internal/webhook"
)

var defaults = webhook.Defaults{HostName: "Sender", Severity: 4, ReceivedAt: time.Date(2027, 1, 10, 12, 0, 0, 0, time.UTC)}

func parseDelivery(t *testing.T, format webhook.Format, body string) webhook.Delivery {
	t.Helper()
	delivery, err := webhook.Parse(format, []byte(body), defaults)
	require.NoError(t, err)
	return delivery
}

func parseProblem(t *testing.T, format webhook.Format, body string) change.Problem {
	t.Helper()
	problems := parseDelivery(t, format, body).Batch.Problems
	require.Len(t, problems, 1)
	return problems[0]
}

func getRejectedField(t *testing.T, format webhook.Format, body string) string {
	t.Helper()
	_, err := webhook.Parse(format, []byte(body), defaults)
	var fieldError *webhook.FieldError
	require.ErrorAs(t, err, &fieldError)
	return fieldError.Field
}
