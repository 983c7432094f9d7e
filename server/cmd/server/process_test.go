package main_test

import (
	"encoding/json"
	"log"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "frischweg-server")
	if err != nil {
		log.Fatal(err)
	}
	binaryPath = filepath.Join(outputDirectory, "server")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		log.Fatalf("build server: %v\n%s", err, output)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

func buildCommand(t *testing.T, settings map[string]string, arguments ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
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

// process is a running `server serve`. It is killed when the test ends.
type process struct {
	command    *exec.Cmd
	logPath    string
	url        string
	metricsURL string
}

// startProcess runs the binary against the database and the fakes of server.
func startProcess(t *testing.T, server *apitest.Server, overrides map[string]string) *process {
	t.Helper()
	settings := maps.Clone(server.Settings)
	maps.Copy(settings, map[string]string{"LISTEN_HOST": "127.0.0.1", "PORT": "0", "METRICS_PORT": "0"})
	maps.Copy(settings, overrides)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()

	started := &process{command: buildCommand(t, settings, "serve"), logPath: logFile.Name()}
	started.command.Stdout, started.command.Stderr = logFile, logFile
	require.NoError(t, started.command.Start())
	t.Cleanup(func() { _ = started.command.Wait() }) // Reports the kill as an error.

	record := started.waitForLogRecord(t, "msg", "server started")
	started.url = "http://" + record["address"].(string)
	started.metricsURL = "http://" + record["metrics_address"].(string)
	return started
}

func (p *process) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}

func (p *process) waitForLogRecord(t *testing.T, key, value string) map[string]any {
	t.Helper()
	var record map[string]any
	waitUntil(t, func() bool {
		for line := range strings.Lines(p.readLog(t)) {
			clear(record)
			if json.Unmarshal([]byte(line), &record) == nil && record[key] == value {
				return true
			}
		}
		return false
	})
	return record
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, 2*apitest.Timeout, 10*time.Millisecond)
}

// createAlwaysAvailableItem can be ordered at any real time, on 24 and 31 December too.
func createAlwaysAvailableItem(server *apitest.Server) model.Item {
	server.Clock.Reset()
	branch := server.CreateBranch(func(branch *model.Branch) {
		for dayCount := range 2 {
			branch.HoursOverrides = append(branch.HoursOverrides, apitypes.HoursOverride{
				Date:   schedule.AddDays(schedule.GetDate(time.Now()), dayCount),
				Ranges: apitypes.OpeningRanges{{"00:00", "00:00"}},
			})
		}
	})
	return server.CreateItem(branch.ID)
}
