// Package testlog keeps the server's log out of the output of passing tests.
package testlog

import (
	"log"
	"log/slog"
	"strings"
	"sync"
	"testing"
)

// output receives the records of slog's default logger, which writes through the log package.
var output lockedBuffer

// Capture records the warnings and errors from now on, and prints them if t fails. The returned
// function reads them. The logger is global, so they include those of parallel tests.
func Capture(t testing.TB) (readLog func() string) {
	t.Helper()
	log.SetOutput(&output)
	slog.SetLogLoggerLevel(slog.LevelWarn)
	startOffset := len(output.String())
	readLog = func() string { return output.String()[startOffset:] }
	t.Cleanup(func() {
		if records := readLog(); t.Failed() && records != "" {
			t.Log("Server log:\n" + records)
		}
	})
	return readLog
}

type lockedBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (b *lockedBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(record)
}

func (b *lockedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}
