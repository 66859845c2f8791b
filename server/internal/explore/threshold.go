package explore

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// Operator is the side of a threshold on which its trigger fires.
type Operator string

// Threshold is a constant that a trigger compares an item's value with.
type Threshold struct {
	TriggerID string
	Severity  int
	Operator  Operator
	Value     float64
}

const (
	// itemPlaceholder replaces the item's reference, whose key can hold any punctuation.
	itemPlaceholder = "\x00"
	// Only these functions return a value in the item's own unit; count or change do not.
	valuePattern    = `(?:last|first|min|max|avg|percentile|trendmin|trendmax|trendavg)\(\x00(?:,[^()]*)?\)`
	constantPattern = `(-?(?:\d+\.?\d*|\.\d+)(?:[eE][+-]?\d+)?)([KMGTsmhdw]?)`
	operatorPattern = `\s*(>=|<=|>|<)\s*`
)

var (
	logicalOperator         = regexp.MustCompile(`\b(?:and|or)\b`)
	userMacro               = regexp.MustCompile(`\{\$[^}]*\}`)
	negation                = regexp.MustCompile(`\bnot[\s(]`)
	valueFirstComparison    = regexp.MustCompile(`^[\s(]*` + valuePattern + operatorPattern + constantPattern + `[\s)]*$`)
	constantFirstComparison = regexp.MustCompile(`^[\s(]*` + constantPattern + operatorPattern + valuePattern + `[\s)]*$`)

	valueFirstOperators    = map[string]Operator{">": "above", ">=": "atLeast", "<": "below", "<=": "atMost"}
	constantFirstOperators = map[string]Operator{"<": "above", "<=": "atLeast", ">": "below", ">=": "atMost"}

	suffixMultipliers = map[string]float64{
		"": 1, "K": 1 << 10, "M": 1 << 20, "G": 1 << 30, "T": 1 << 40,
		"s": 1, "m": 60, "h": 3600, "d": 86400, "w": 604800,
	}
)

// parseThresholds returns the constants that expression compares directly with the item
// itemReference ("/host/key"). A comparison that involves arithmetic or negation yields none,
// because a line at its constant would mislead.
func parseThresholds(expression, itemReference string) []Threshold {
	expression = strings.ReplaceAll(expression, expandReference(expression, itemReference), itemPlaceholder)
	if negation.MatchString(expression) {
		return nil
	}
	var thresholds []Threshold
	for _, comparison := range logicalOperator.Split(expression, -1) {
		if threshold, isValid := parseComparison(comparison); isValid {
			thresholds = append(thresholds, threshold)
		}
	}
	return thresholds
}

// expandReference returns itemReference as it is written in expression, where Zabbix has expanded
// the user macros of the key. It returns itemReference when several items could be meant.
func expandReference(expression, itemReference string) string {
	literals := userMacro.Split(itemReference, -1)
	if len(literals) == 1 {
		return itemReference
	}
	for index, literal := range literals {
		literals[index] = regexp.QuoteMeta(literal)
	}
	matches := slices.Compact(regexp.MustCompile(strings.Join(literals, `[^\]]*?`)).FindAllString(expression, -1))
	if len(matches) != 1 {
		return itemReference
	}
	return matches[0]
}

func parseComparison(comparison string) (threshold Threshold, isValid bool) {
	if match := valueFirstComparison.FindStringSubmatch(comparison); match != nil {
		return buildThreshold(valueFirstOperators[match[1]], match[2], match[3])
	}
	if match := constantFirstComparison.FindStringSubmatch(comparison); match != nil {
		return buildThreshold(constantFirstOperators[match[3]], match[1], match[2])
	}
	return Threshold{}, false
}

func buildThreshold(operator Operator, number, suffix string) (threshold Threshold, isValid bool) {
	value, err := strconv.ParseFloat(number, 64)
	value *= suffixMultipliers[suffix]
	return Threshold{Operator: operator, Value: value}, err == nil && !math.IsInf(value, 0)
}
