package incident

import (
	"crypto/rand"
	"regexp"
	"strings"
)

const (
	writeIDLength = 8
	// maxSignatureNameLength keeps the signature within 48 characters: a message has at most
	// 2,000, and Zabbix allows 2,048.
	maxSignatureNameLength = 28
)

var writeMarkerPattern = regexp.MustCompile(`\[nocturn:([a-z2-7]{8})\]\s*$`)

// NewWriteID returns the id by which Nocturn recognises its own write in Zabbix's history.
func NewWriteID() string {
	return strings.ToLower(rand.Text()[:writeIDLength])
}

// SignMessage appends authorName, which may be empty, and writeID to a message for Zabbix.
func SignMessage(message, authorName, writeID string) string {
	nameCharacters := []rune(authorName)
	shortName := string(nameCharacters[:min(len(nameCharacters), maxSignatureNameLength)])
	signature := strings.TrimSpace(shortName + " [nocturn:" + writeID + "]")
	return strings.TrimSpace(message + "\n" + signature)
}

// ParseWriteID returns the write id of a result of SignMessage, and "" for any other message.
func ParseWriteID(message string) string {
	if match := writeMarkerPattern.FindStringSubmatch(message); match != nil {
		return match[1]
	}
	return ""
}
