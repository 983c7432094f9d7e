package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func listFavorites(client *apitest.Client) []apitypes.Branch {
	return apitest.Decode[apitypes.BranchList](client.Get("/favorites")).Data
}

func TestAddFavoriteTwiceListsBranchOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer, branch := server.NewCustomer(), server.CreateBranch()

	customer.Put("/favorites/"+branch.ID.String(), nil).RequireSuccess()
	customer.Put("/favorites/"+branch.ID.String(), nil).RequireSuccess()

	favorites := listFavorites(customer)
	require.Len(t, favorites, 1)
	assert.Equal(t, branch.ID, favorites[0].ID)
}

func TestRemoveFavoriteAffectsOnlyCaller(t *testing.T) {
	server := apitest.NewServer(t)
	customer, otherCustomer := server.NewCustomer(), server.NewCustomer()
	path := "/favorites/" + server.CreateBranch().ID.String()
	customer.Put(path, nil).RequireSuccess()
	otherCustomer.Put(path, nil).RequireSuccess()

	customer.Delete(path).RequireSuccess()

	assert.Empty(t, listFavorites(customer))
	assert.Len(t, listFavorites(otherCustomer), 1)
}

func TestListFavoritesOmitsInactiveBranch(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	branch := server.CreateBranch(func(branch *model.Branch) { branch.Active = false })

	customer.Put("/favorites/"+branch.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listFavorites(customer))
}
