package testserver

import (
	"testing"
	"time"
)

const (
	waitTimeout  = 60 * time.Second
	waitInterval = 25 * time.Millisecond
)

// WaitUntil polls isMet in the test's goroutine, and fails the test with description after a timeout.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isMet() {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
		time.Sleep(waitInterval)
	}
}
