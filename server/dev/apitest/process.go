package apitest

import (
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Binary is the compiled production entry point.
type Binary struct {
	Path string
}

// BuildBinary compiles cmd/server into outputDirectory.
func BuildBinary(outputDirectory string) (Binary, error) {
	binary := Binary{Path: filepath.Join(outputDirectory, "server")}
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binary.Path, "frischweg.de/server/cmd/server").CombinedOutput()
	if err != nil {
		return Binary{}, fmt.Errorf("build server: %w\n%s", err, output)
	}
	return binary, nil
}

// BuildCommand returns a call of the binary whose environment holds settings.
func (b Binary) BuildCommand(t testing.TB, settings map[string]string, arguments ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), b.Path, arguments...)
	// HOME and the PG variables can complete DATABASE_URL.
	command.Env = []string{"HOME=" + os.Getenv("HOME")}
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") {
			command.Env = append(command.Env, variable)
		}
	}
	for name, value := range settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Process is a running `server serve`. It is killed when the test ends.
type Process struct {
	Command    *exec.Cmd
	URL        string
	MetricsURL string

	logPath string
}

// StartProcess runs the binary against the database and the fakes of server.
func (b Binary) StartProcess(t testing.TB, server *Server, overrides map[string]string) *Process {
	t.Helper()
	settings := maps.Clone(server.Settings)
	maps.Copy(settings, map[string]string{"LISTEN_HOST": "127.0.0.1", "PORT": "0", "METRICS_PORT": "0"})
	maps.Copy(settings, overrides)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()

	started := &Process{Command: b.BuildCommand(t, settings, "serve"), logPath: logFile.Name()}
	started.Command.Stdout, started.Command.Stderr = logFile, logFile
	require.NoError(t, started.Command.Start())
	t.Cleanup(func() { _ = started.Command.Wait() }) // Reports the kill as an error.

	record := started.WaitForLogRecord(t, "msg", "server started")
	started.URL = "http://" + record["address"].(string)
	started.MetricsURL = "http://" + record["metrics_address"].(string)
	return started
}

// ReadLog returns the output so far.
func (p *Process) ReadLog(t testing.TB) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}

// WaitForLogRecord returns the first record in which key has value.
func (p *Process) WaitForLogRecord(t testing.TB, key, value string) map[string]any {
	t.Helper()
	var record map[string]any
	WaitUntil(t, func() bool {
		for line := range strings.Lines(p.ReadLog(t)) {
			clear(record)
			if json.Unmarshal([]byte(line), &record) == nil && record[key] == value {
				return true
			}
		}
		return false
	})
	return record
}
