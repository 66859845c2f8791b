// Package propertytest makes the property tests of a package repeatable and quick.
package propertytest

import (
	"flag"
	"testing"
)

// RunSeeded is the body of a TestMain. The command-line flags of the same names override its values.
func RunSeeded(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270110", "rapid.checks": "50", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}
