package explore

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseThresholdsReadsConstantComparison(t *testing.T) {
	for expression, expected := range map[string]Threshold{
		"last(/db/disk)>90":                           {Operator: "above", Value: 90},
		"min(/db/disk,5m) >= 90.5":                    {Operator: "atLeast", Value: 90.5},
		"max(/db/disk,#3:now-1h)<-4":                  {Operator: "below", Value: -4},
		"(avg(/db/disk,1h)<=2G)":                      {Operator: "atMost", Value: 2 << 30},
		"last(/db/disk)<10m":                          {Operator: "below", Value: 600},
		"last(/db/disk)>1.5e3":                        {Operator: "above", Value: 1500},
		"90<last(/db/disk)":                           {Operator: "above", Value: 90},
		"last(/db/other)>1 and\r\nlast(/db/disk)>80":  {Operator: "above", Value: 80},
		"last(/db/disk)>80 and (last(/db/disk2)>5)":   {Operator: "above", Value: 80},
		"nodata(/db/disk,5m)=1 or last(/db/disk)>0.5": {Operator: "above", Value: 0.5},
	} {
		require.Equal(t, []Threshold{expected}, parseThresholds(expression, "/db/disk"), expression)
	}
}

func TestParseThresholdsIgnoresComparisonWithoutConstantLevel(t *testing.T) {
	for _, expression := range []string{
		"last(/db/disk)=0",
		"last(/db/disk)<>1",
		"count(/db/disk,5m)>3",
		"change(/db/disk)>10",
		"abs(last(/db/disk))>10",
		"100-last(/db/disk)>10",
		"last(/db/disk)/last(/db/total)>0.9",
		"last(/db/disk)>0.9*last(/db/total)",
		"last(/db/disk)>{$UNDEFINED}",
		"not (last(/db/disk)>5)",
		"last(/db/disk)>1e308T",
		"last(/replica/disk)>90",
	} {
		require.Empty(t, parseThresholds(expression, "/db/disk"), expression)
	}
}

func TestParseThresholdsReadsBothBoundsOfRange(t *testing.T) {
	thresholds := parseThresholds("last(/ups/volts)<210 or last(/ups/volts)>250", "/ups/volts")

	require.Equal(t, []Threshold{{Operator: "below", Value: 210}, {Operator: "above", Value: 250}}, thresholds)
}

func TestParseThresholdsAcceptsPunctuationInKey(t *testing.T) {
	const reference = `/db 1/log.count["a(b) or not c",>5]`

	thresholds := parseThresholds("min("+reference+",5m)>7", reference)

	require.Equal(t, []Threshold{{Operator: "above", Value: 7}}, thresholds)
}

func TestParseThresholdsMatchesKeyWithExpandedMacro(t *testing.T) {
	thresholds := parseThresholds("last(/db/size[/pgdata,pused])>90", "/db/size[{$MOUNT},pused]")

	require.Equal(t, []Threshold{{Operator: "above", Value: 90}}, thresholds)
}

func TestParseThresholdsIgnoresKeyWithAmbiguousMacro(t *testing.T) {
	require.Empty(t, parseThresholds("last(/db/size[/boot])>70 or last(/db/size[/pgdata])>90", "/db/size[{$MOUNT}]"))
}
