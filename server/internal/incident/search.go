package incident

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// undecomposableLetters replaces the letters whose diacritic is not a combining mark.
var undecomposableLetters = strings.NewReplacer("ø", "o", "ł", "l", "đ", "d", "ı", "i", "æ", "ae", "œ", "oe")

// UpdateSearchFields derives SearchText and TagText, which the SQL filter and Matcher both read.
func (i *Incident) UpdateSearchFields() {
	parts := make([]string, 0, 1+len(i.HostNames)+len(i.HostGroups)+len(i.Tags))
	parts = append(append(append(parts, i.Name), i.HostNames...), i.HostGroups...)
	tagParts := append(make([]string, 0, 1+4*len(i.Tags)), "\n")
	for _, tag := range i.Tags {
		tagParts = append(tagParts, normalizeTagPart(tag.Key), "=", normalizeTagPart(tag.Value), "\n")
		parts = append(parts, tag.Value)
	}
	i.TagText = strings.Join(tagParts, "")
	i.SearchText = foldText(strings.Join(parts, " "))
}

// foldText removes the differences in case and accents from text.
func foldText(text string) string {
	if !strings.ContainsFunc(text, isNonASCII) {
		return strings.ToLower(text)
	}
	decomposed := norm.NFKD.String(cases.Fold().String(text))
	return undecomposableLetters.Replace(strings.Map(foldRune, decomposed))
}

func isNonASCII(character rune) bool {
	return character >= utf8.RuneSelf
}

func foldRune(character rune) rune {
	if unicode.Is(unicode.Mn, character) {
		return -1
	}
	return unicode.ToLower(character)
}

func splitSearchWords(text string) []string {
	return strings.Fields(foldText(text))
}

// parseTagTerms converts comma-separated "key", "key=value" and "key: value" terms to substrings of TagText.
func parseTagTerms(text string) []string {
	var terms []string
	for term := range strings.SplitSeq(text, ",") {
		key, value := term, ""
		if separatorIndex := strings.IndexAny(term, "=:"); separatorIndex >= 0 {
			key, value = term[:separatorIndex], term[separatorIndex+1:]
		}
		key, value = normalizeTagPart(key), normalizeTagPart(value)
		switch {
		case value != "":
			terms = append(terms, "\n"+key+"="+value+"\n")
		case key != "":
			terms = append(terms, "\n"+key+"=")
		}
	}
	return terms
}

func normalizeTagPart(text string) string {
	return strings.ToLower(strings.ReplaceAll(strings.TrimSpace(text), "\n", " "))
}
