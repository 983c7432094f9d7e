package main_test

import (
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}

func TestBinaryLinksNoDevPackageOrFake(t *testing.T) {
	packagePaths := runCommand(t, exec.Command("go", "list", "-buildvcs=false", "-deps", "."))

	require.Contains(t, packagePaths, "frischweg.de/server/internal/api\n")
	assert.Empty(t, regexp.MustCompile(`.*(frischweg\.de/server/dev|fake|miniredis|go-smtp|testify).*`).FindAllString(packagePaths, -1))
}

func TestServeWithoutSettingsNamesThem(t *testing.T) {
	output, err := binary.BuildCommand(t, nil, "serve").CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, `(?s)SESSION_SECRET.*DATABASE_URL.*PAYPAL_CLIENT_ID`, string(output))
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	output, err := binary.BuildCommand(t, nil, "start").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "Usage:")
}

func TestMigrateNeedsOnlyDatabaseURL(t *testing.T) {
	databaseURL := apitest.CreateEmptyDatabase(t)

	runCommand(t, binary.BuildCommand(t, map[string]string{"DATABASE_URL": databaseURL}, "migrate"))

	server := apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", databaseURL))
	assert.Len(t, apitest.Decode[apitypes.TownList](server.Guest.Get("/towns")).Data, 18)
}

func TestInviteOperatorPrintsCodeThatGrantsRole(t *testing.T) {
	server := apitest.NewServer(t)
	server.Clock.Reset()

	output := runCommand(t, binary.BuildCommand(t, server.Settings, "invite-operator"))

	response := server.NewCustomer().Post("/profile/invitation", apitypes.CodeEntry{Code: regexp.MustCompile(`[A-Z2-9]{12}`).FindString(output)})
	assert.Equal(t, apitypes.RoleOperator, apitest.Decode[apitypes.Profile](response).Role)
}
