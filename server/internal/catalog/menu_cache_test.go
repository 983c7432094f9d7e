package catalog_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func (f fixture) requestMenu(headerName, headerValue string) *apitest.Response {
	return f.Guest.WithHeader(headerName, headerValue).Get(f.branchPath + "/menu")
}

func (f fixture) getMenuETag() string {
	return f.Guest.Get(f.branchPath + "/menu").Header.Get("ETag")
}

func TestUncachedMenuTakesSixQueriesAtAnySize(t *testing.T) {
	f := newFixture(t)
	insertLargestMenu(t, f.DB, f.branch.ID)

	assert.Len(t, f.RecordQueries(func() { f.getMenu() }), 6)
}

func TestCachedMenuTakesOneQueryAtAnySize(t *testing.T) {
	f := newFixture(t)
	insertLargestMenu(t, f.DB, f.branch.ID)
	f.getMenu()

	assert.Len(t, f.RecordQueries(func() { f.getMenu() }), 1)
}

func TestMenuEditShowsInNextReadOnAnotherReplica(t *testing.T) {
	f := newFixture(t)
	item := f.CreateItem(f.branch.ID)
	replica := apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", f.Settings["DATABASE_URL"]))
	f.getMenu()

	f.staff.WithBaseURL(replica.URL).Patch("/items/"+item.ID.String(), apitest.Object{"priceCents": 280}).RequireSuccess()

	assert.Equal(t, 280, f.getFirstItem().PriceCents)
}

func TestMenuAllowsHTTPCachingWithRevalidation(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"no-cache"}, f.Guest.Get(f.branchPath+"/menu").Header.Values("Cache-Control"))
}

func TestCurrentETagGetsNotModified(t *testing.T) {
	f := newFixture(t)

	f.requestMenu("If-None-Match", f.getMenuETag()).RequireStatus(http.StatusNotModified)
}

func TestETagDiffersForAnotherMenuOfSameVersion(t *testing.T) {
	f := newFixture(t)
	f.CreateItem(f.branch.ID)
	staleETag := f.getMenuETag()
	require.NoError(t, f.DB.Exec("UPDATE items SET price_cents = 280").Error)
	restarted := apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", f.Settings["DATABASE_URL"]))

	restarted.Guest.WithHeader("If-None-Match", staleETag).Get(f.branchPath + "/menu").RequireStatus(http.StatusOK)
}

func TestStaleETagGetsMenu(t *testing.T) {
	f := newFixture(t)
	staleETag := f.getMenuETag()
	f.CreateItem(f.branch.ID)

	f.requestMenu("If-None-Match", staleETag).RequireStatus(http.StatusOK)
}

func TestMenuIsGzippedOnlyIfAccepted(t *testing.T) {
	f := newFixture(t)

	for acceptEncoding, expected := range map[string]string{"gzip": "gzip", "br, GZIP; q=0.5": "gzip", "identity": "", "gzip;q=0": ""} {
		assert.Equal(t, expected, f.requestMenu("Accept-Encoding", acceptEncoding).Header.Get("Content-Encoding"), acceptEncoding)
	}
}

func TestBothEncodingsHoldTheSameMenu(t *testing.T) {
	f := newFixture(t)
	f.CreateItem(f.branch.ID)

	reader, err := gzip.NewReader(bytes.NewReader(f.requestMenu("Accept-Encoding", "gzip").Body))
	require.NoError(t, err)
	decompressed, err := io.ReadAll(reader)
	require.NoError(t, err)

	assert.Equal(t, f.requestMenu("Accept-Encoding", "identity").Body, decompressed)
}

func TestMenuOfUnknownBranchIsNotFound(t *testing.T) {
	apitest.NewServer(t).Guest.Get("/branches/" + uuid.NewString() + "/menu").RequireError(apitypes.ErrorCodeNotFound)
}

func TestMenuMatchesItsVersionDuringConcurrentEdits(t *testing.T) {
	f := newFixture(t)
	category := f.CreateCategory(f.branch.ID)
	emptyVersion := f.getMenu().MenuVersion

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response {
		f.staff.Post("/items", newItemBody(category.ID))
		return f.Guest.Get(f.branchPath + "/menu")
	})

	for _, response := range responses {
		menu := apitest.Decode[apitypes.Menu](response)
		assert.NotEmpty(t, menu.Categories[0].Items)
		assert.Len(t, menu.Categories[0].Items, menu.MenuVersion-emptyVersion)
	}
}
