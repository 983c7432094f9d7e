package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/operationtable"
)

func TestEveryOperationEnforcesItsAccessRule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range operationtable.ListOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			var f *operationtable.Fixture
			var input operationtable.Input
			for index, caller := range operationtable.Callers {
				if f == nil {
					f = operationtable.NewFixture(t, server)
					input = operation.BuildInput(f)
				}

				response := operation.Send(caller.GetClient(f), input)

				assert.Equal(t, operation.Access[index], response.ErrorCode(), "%s got %d %s", caller.Name, response.Status, response.Body)
				isRead := operation.Method == http.MethodGet && response.Status != http.StatusFound
				if !isRead && response.ErrorCode() == "" {
					f = nil // The next caller needs an unchanged fixture.
				}
			}
		})
	}
}
