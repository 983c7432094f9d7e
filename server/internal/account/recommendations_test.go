package account_test

import (
	"net/url"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
)

func recommendShop(client *apitest.Client, shopName string) apitypes.Recommendation {
	request := apitypes.NewRecommendation{ShopName: shopName, TownName: "Werl", Note: new("Gehört meiner Tante")}
	return apitest.Decode[apitypes.Recommendation](client.Post("/recommendations", request))
}

func listRecommendations(operator *apitest.Client, query string) apitypes.RecommendationList {
	return apitest.Decode[apitypes.RecommendationList](operator.Get("/recommendations?" + query))
}

func TestRecommendationReachesOperatorAsNew(t *testing.T) {
	server := apitest.NewServer(t)

	recommendation := recommendShop(server.NewCustomer(), "Bäckerei Kamp")

	assert.Equal(t, []apitypes.Recommendation{recommendation}, listRecommendations(server.NewOperator(), "status=new").Data)
}

func TestListRecommendationsFiltersByStatus(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()
	recommendShop(operator, "Bäckerei Kamp")
	path := "/recommendations/" + recommendShop(operator, "Metzgerei Roth").ID.String()

	contacted := apitest.Decode[apitypes.Recommendation](operator.Patch(path, apitest.Object{"status": "contacted"}))

	assert.Equal(t, []apitypes.Recommendation{contacted}, listRecommendations(operator, "status=contacted").Data)
}

func TestRecommendationSearchMatchesLiteralTextInAnyCase(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()
	recommendShop(operator, "Bäckerei Kamp")
	recommendShop(operator, "100% Wurst")

	for search, expectedCount := range map[string]int{"BÄCKEREI": 1, "werl": 2, "": 2, "%": 1, "_": 0, `\`: 0} {
		assert.Len(t, listRecommendations(operator, "search="+url.QueryEscape(search)).Data, expectedCount, "search %q", search)
	}
}

func TestRecommendationPagesHoldEachRowOnceNewestFirst(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()
	var expected []apitypes.Recommendation
	for index := range database.PageSize + 1 {
		expected = slices.Insert(expected, 0, recommendShop(operator, strconv.Itoa(index)))
	}

	firstPage := listRecommendations(operator, "")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listRecommendations(operator, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, expected, slices.Concat(firstPage.Data, lastPage.Data))
	assert.Nil(t, lastPage.NextCursor)
}

func TestListRecommendationsRejectsMalformedCursor(t *testing.T) {
	apitest.NewServer(t).NewOperator().Get("/recommendations?cursor=abc").RequireInvalidField("cursor")
}

func TestDeleteRecommendationRemovesItFromList(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()

	operator.Delete("/recommendations/" + recommendShop(operator, "Bäckerei Kamp").ID.String()).RequireSuccess()

	assert.Empty(t, listRecommendations(operator, "").Data)
}
