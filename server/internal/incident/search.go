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

// UpdateSearchFields derives SearchText and TagTerms, which the SQL filter and Matcher both read.
func (i *Incident) UpdateSearchFields() {
	parts := make([]string, 0, 1+len(i.HostNames)+len(i.HostGroups)+len(i.Tags))
	parts = append(append(append(parts, i.Name), i.HostNames...), i.HostGroups...)
	i.TagTerms = make([]string, 0, 2*len(i.Tags))
	for _, tag := range i.Tags {
		key := normalizeTagPart(tag.Key)
		i.TagTerms = append(i.TagTerms, key, key+"="+normalizeTagPart(tag.Value))
		parts = append(parts, tag.Value)
	}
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

// parseTagTerms converts comma-separated "key", "key=value" and "key: value" terms to the form of TagTerms.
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
			terms = append(terms, key+"="+value)
		case key != "":
			terms = append(terms, key)
		}
	}
	return terms
}

func normalizeTagPart(text string) string {
	return strings.ToLower(strings.TrimSpace(text))
}
