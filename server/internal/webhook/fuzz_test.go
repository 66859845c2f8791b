package webhook_test

import (
	"encoding/json"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
	"nocturn/server/internal/webhook"
)

func FuzzAlertGroup(f *testing.F) {
	fuzzFormat(f, webhook.FormatGrafana, buildGroup(firingAlert))
}

func FuzzEventsV2(f *testing.F) {
	fuzzFormat(f, webhook.FormatEventsV2, triggerEvent)
}

func FuzzUptimeKuma(f *testing.F) {
	fuzzFormat(f, webhook.FormatUptimeKuma, buildHeartbeat(0))
}

// fuzzFormat checks that any body gives either a field error or problems that can be stored.
func fuzzFormat(f *testing.F, format webhook.Format, seed string) {
	f.Add([]byte(seed))
	f.Fuzz(func(t *testing.T, body []byte) {
		delivery, err := webhook.Parse(format, body, defaults)
		if err != nil {
			require.IsType(t, &webhook.FieldError{}, err)
		}
		for _, problem := range delivery.Batch.Problems {
			requireStorable(t, problem)
		}
	})
}

func requireStorable(t *testing.T, problem change.Problem) {
	requiredTexts := []string{problem.ExternalID, problem.Name, problem.Hosts[0].Name}
	require.NotContains(t, requiredTexts, "")

	texts := append(requiredTexts, problem.Description)
	for _, tag := range append(problem.Tags, problem.Details...) {
		texts = append(texts, tag.Key, tag.Value)
	}
	for _, text := range texts {
		require.True(t, utf8.ValidString(text), "%q is not UTF-8", text)
		require.NotContains(t, text, "\x00")
	}
	_, err := json.Marshal(problem)
	require.NoError(t, err)
}
