package webhook

import (
	"bytes"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// byteOrderMark starts the files that Windows PowerShell writes as UTF-8.
const byteOrderMark = "\ufeff"

// lenientOptions accept the sloppy JSON of hand-written senders. Invalid UTF-8 becomes U+FFFD.
var lenientOptions = json.JoinOptions(
	json.MatchCaseInsensitiveNames(true), jsontext.AllowDuplicateNames(true), jsontext.AllowInvalidUTF8(true))

var errNotScalar = errors.New("expected a string, number, boolean or null")

// text is a JSON string, number or boolean. Null is empty. It is trimmed and has no U+0000, which PostgreSQL rejects.
type text string

func (t *text) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	if kind := decoder.PeekKind(); kind == '{' || kind == '[' {
		return errNotScalar
	}
	token, err := decoder.ReadToken()
	*t = ""
	if err == nil && token.Kind() != 'n' {
		*t = cleanText(token.String())
	}
	return err
}

func cleanText(value string) text {
	return text(strings.TrimSpace(strings.ReplaceAll(value, "\x00", "")))
}

// toKeyword returns the form in which enumerated values are compared.
func (t text) toKeyword() string {
	return strings.ToLower(string(t))
}

// toInteger returns a whole number without the zero fraction that some JSON encoders add.
func (t text) toInteger() text {
	return text(strings.TrimSuffix(string(t), ".0"))
}

// truncate returns at most maxLength characters. An overlong text is shortened, so that its alert is not lost.
func (t text) truncate(maxLength int) string {
	if len(t) <= maxLength {
		return string(t)
	}
	characterCount := 0
	for offset := range t {
		if characterCount == maxLength {
			return string(t[:offset])
		}
		characterCount++
	}
	return string(t)
}

// decodeJSON reads encoded into target. path locates encoded in the body, and is empty for the body itself.
func decodeJSON(encoded []byte, target any, path string) *FieldError {
	err := json.Unmarshal(bytes.TrimPrefix(encoded, []byte(byteOrderMark)), target, lenientOptions)
	if err == nil {
		return nil
	}
	if typeError, ok := errors.AsType[*json.SemanticError](err); ok {
		field := strings.Join(slices.Collect(typeError.JSONPointer.Tokens()), ".")
		return &FieldError{Field: strings.Trim(path+"."+field, "."), Reason: "has the wrong JSON type"}
	}
	return &FieldError{Field: path, Reason: "is not valid JSON, or is nested too deeply"}
}

// timeLayouts accept any number of decimals. A time without an offset is UTC.
var timeLayouts = []string{time.RFC3339, "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05Z07", "2006-01-02T15:04:05", "2006-01-02T15:04Z07:00"}

// parseTime returns the zero time for an absent value, and for the year 1 that senders use in its place.
func parseTime(value text, field string) (time.Time, *FieldError) {
	if value == "" {
		return time.Time{}, nil
	}
	normalized := strings.Replace(strings.ToUpper(string(value)), " ", "T", 1)
	for _, layout := range timeLayouts {
		parsed, err := time.Parse(layout, normalized)
		if err != nil || parsed.UTC().Year() > 9999 {
			continue
		}
		if parsed.Unix() <= 0 {
			return time.Time{}, nil
		}
		return parsed.UTC(), nil
	}
	return time.Time{}, &FieldError{Field: field, Reason: "must be a time such as 2027-01-10T03:12:45Z"}
}
