package attachment

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSanitizeFileName(t *testing.T) {
	testCases := map[string]struct{ fileName, expected string }{
		"keeps an ordinary name":         {"Übergabe week 2.pdf", "Übergabe week 2.pdf"},
		"drops POSIX directories":        {"../reports/disk.txt", "disk.txt"},
		"drops Windows directories":      {`C:\reports\disk.txt`, "disk.txt"},
		"drops line breaks":              {"disk\r\nreport.txt", "diskreport.txt"},
		"drops a right-to-left override": {"report\u202efdp.exe", "reportfdp.exe"},
		"replaces a name of only dots":   {"..", defaultFileName},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, sanitizeFileName(testCase.fileName))
		})
	}
}
