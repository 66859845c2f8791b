package handover

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"nocturn/server/api"
	"nocturn/server/internal/incident"
)

const timeLayout = "2006-01-02 15:04:05"

var (
	// inlineSyntax holds the characters that can start emphasis, code, a link, an image, HTML or a table cell.
	inlineSyntax = regexp.MustCompile("[\\\\`*_\\[\\]<>&|~]")
	// blockSyntax captures what precedes a character that starts a heading, a list item or an underline.
	blockSyntax = regexp.MustCompile(`^(\s*|\s*\d+)([-+#=.)])`)
	lineBreak   = regexp.MustCompile(`\r\n?|\n`)
)

// formatMarkdown writes the review document. Text from people and sources is escaped, so it renders as typed.
func formatMarkdown(subject *incident.Incident, timeline api.Timeline, location *time.Location) string {
	lines := []string{"# " + escapeLine(subject.Name), ""}
	lines = append(lines, formatFacts(subject, location)...)
	lines = append(lines, "", "## Timeline", "", fmt.Sprintf("Times are in %s.", escapeLine(location.String())), "")
	for _, entry := range timeline.Entries {
		lines = append(lines, fmt.Sprintf("- **%s** %s", entry.At.In(location).Format(timeLayout), escapeLine(entry.Summary)))
		lines = append(lines, formatQuote(entry.Message)...)
	}
	if timeline.IsTruncated {
		lines = append(lines, "", fmt.Sprintf("Only %d entries of each kind are included.", entryLimit))
	}
	return strings.Join(lines, "\n") + "\n"
}

func formatFacts(subject *incident.Incident, location *time.Location) []string {
	var lines []string
	addFact := func(label, value string) {
		if value != "" {
			lines = append(lines, fmt.Sprintf("- **%s:** %s", label, escapeLine(value)))
		}
	}
	formatMilestone := func(at *time.Time) string {
		if at == nil {
			return "No"
		}
		return fmt.Sprintf("%s, after %s", at.In(location).Format(timeLayout), max(at.Sub(subject.StartedAt), 0).Round(time.Second))
	}
	addFact("Severity", incident.GetSeverityName(subject.Severity))
	addFact("Host", strings.Join(subject.HostNames, ", "))
	addFact("Source", subject.SourceName)
	addFact("Started", subject.StartedAt.In(location).Format(timeLayout))
	addFact("Acknowledged", formatMilestone(subject.AcknowledgedAt))
	addFact("Resolved", formatMilestone(subject.ResolvedAt))
	return lines
}

// formatQuote returns message as a block quote inside a list item. Two trailing spaces keep its line breaks.
func formatQuote(message string) []string {
	if message == "" {
		return nil
	}
	lines := lineBreak.Split(message, -1)
	for index, line := range lines {
		lines[index] = "  > " + blockSyntax.ReplaceAllString(escapeLine(strings.TrimSpace(line)), `$1\$2`)
		if index < len(lines)-1 {
			lines[index] += "  "
		}
	}
	return lines
}

func escapeLine(text string) string {
	return inlineSyntax.ReplaceAllString(lineBreak.ReplaceAllString(text, " "), `\$0`)
}
