// Package testbinary runs the production binary as a child process, for fault tests and benchmarks.
package testbinary

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arribo/server/test/testserver"
)

// binaryPath is relative to the calling package, a sibling of this one. Git ignores build directories.
const binaryPath = "../../build/arribo"

var listeningAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

var buildOnce = sync.OnceValues(func() ([]byte, error) {
	return exec.Command("go", "build", "-o", binaryPath, "arribo/server/cmd/arribo").CombinedOutput()
})

// Replica is a running `arribo serve`.
type Replica struct {
	*testserver.Client
	command *exec.Cmd
	logPath string
}

// Start runs a replica on a free loopback port, with environment as its only variables.
func Start(t testing.TB, environment map[string]string) *Replica {
	t.Helper()
	output, err := buildOnce()
	require.NoError(t, err, "go build: %s", output)

	directory := t.TempDir()
	logFile, err := os.Create(filepath.Join(directory, "replica.log"))
	require.NoError(t, err)
	defer logFile.Close()

	command := exec.CommandContext(t.Context(), binaryPath, "serve")
	command.Stdout, command.Stderr = logFile, os.Stderr
	command.Env = []string{"HTTP_ADDRESS=127.0.0.1:0", "TMPDIR=" + directory}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(t, command.Start())
	// The end of the test's context kills the process.
	t.Cleanup(func() { _ = command.Wait() })

	replica := &Replica{command: command, logPath: logFile.Name()}
	isListening := func() bool { return listeningAddressPattern.MatchString(replica.ReadLogs(t)) }
	require.Eventually(t, isListening, time.Minute, 20*time.Millisecond, "the replica did not start")
	replica.Client = testserver.NewClient(t, "http://"+listeningAddressPattern.FindStringSubmatch(replica.ReadLogs(t))[1])
	return replica
}

// Stop sends signal and returns the exit code, which is -1 when the signal killed the process.
func (r *Replica) Stop(t testing.TB, signal os.Signal) int {
	t.Helper()
	require.NoError(t, r.command.Process.Signal(signal))
	// Wait's error only repeats the exit code.
	_ = r.command.Wait()
	return r.command.ProcessState.ExitCode()
}

// ReadLogs returns the JSON log lines written so far.
func (r *Replica) ReadLogs(t testing.TB) string {
	t.Helper()
	logs, err := os.ReadFile(r.logPath)
	require.NoError(t, err)
	return string(logs)
}

// ReadResidentMegabytes returns the current resident memory. It needs Linux.
func (r *Replica) ReadResidentMegabytes(t testing.TB) float64 {
	t.Helper()
	return r.readStatusMegabytes(t, "VmRSS")
}

// ReadPeakMegabytes returns the highest resident memory so far. It needs Linux.
func (r *Replica) ReadPeakMegabytes(t testing.TB) float64 {
	t.Helper()
	return r.readStatusMegabytes(t, "VmHWM")
}

func (r *Replica) readStatusMegabytes(t testing.TB, field string) float64 {
	t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", r.command.Process.Pid))
	require.NoError(t, err)
	match := regexp.MustCompile(field + `:\s+(\d+) kB`).FindSubmatch(status)
	require.NotNil(t, match, "the process status has no %s field", field)
	kibibytes, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(t, err)
	return kibibytes * 1024 / 1e6
}
