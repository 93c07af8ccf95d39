package testserver

import (
	"strings"
	"sync"
	"testing"
)

const reportedLogBytes = 8 << 10

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// NewLogBuffer returns a LogBuffer whose last lines are printed if the test fails.
func NewLogBuffer(t testing.TB) *LogBuffer {
	buffer := &LogBuffer{}
	t.Cleanup(func() {
		if logs := buffer.String(); t.Failed() {
			t.Logf("end of the server log:\n%s", logs[max(0, len(logs)-reportedLogBytes):])
		}
	})
	return buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
