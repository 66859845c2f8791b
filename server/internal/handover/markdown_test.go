package handover

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestEscapeLineNeutralizesInlineSyntax(t *testing.T) {
	escaped := escapeLine("![x](y) <b> *.log\n`a_b` \\")

	require.Equal(t, "!\\[x\\](y) \\<b\\> \\*.log \\`a\\_b\\` \\\\", escaped)
}

func TestFormatQuoteKeepsEveryLineInsideQuote(t *testing.T) {
	lines := formatQuote("# Cause\r\n- disk\r1. restart\n> done")

	require.Equal(t, []string{`  > \# Cause  `, `  > \- disk  `, `  > 1\. restart  `, `  > \> done`}, lines)
}
