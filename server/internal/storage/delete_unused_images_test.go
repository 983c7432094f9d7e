package storage_test

import (
	"path"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

const retention = 400 * 24 * time.Hour

// imageFixture is a server with one uploaded photo that nothing references.
type imageFixture struct {
	*apitest.Server
	imageURL string
	item     model.Item
}

func newImageFixture(t *testing.T) imageFixture {
	t.Helper()
	server := apitest.NewServer(t)
	return imageFixture{Server: server, imageURL: uploadImage(t, server, createJPEG(t, 8, 8)), item: server.CreateItem(server.CreateBranch().ID)}
}

// runJobsAcross runs the jobs before and after advancing the clock by duration.
func (f imageFixture) runJobsAcross(duration time.Duration) {
	f.RunJobs()
	f.Clock.Advance(duration)
	f.RunJobs()
}

func (f imageFixture) isImageStored() bool {
	return f.Guest.Get(strings.TrimPrefix(f.imageURL, f.URL)).IsSuccess()
}

func (f imageFixture) setItemImage(imageURL *string) {
	f.NewOperator().Patch("/items/"+f.item.ID.String(), apitest.Object{"imageUrl": imageURL}).RequireSuccess()
}

func (f imageFixture) createOrderAndVoucher() {
	customer := f.SignIn(devserver.SessionRequest{PointBalance: 40})
	customer.CreatePaidOrder(apitest.NewOrderRequest(f.item, 1))
	customer.Post("/redemptions", apitypes.NewRedemption{ID: uuid.New(), RewardID: f.CreateReward().ID}).RequireSuccess()
}

func TestAbandonedUploadIsDeletedAfterRetention(t *testing.T) {
	f := newImageFixture(t)

	f.runJobsAcross(retention - time.Minute)
	require.True(t, f.isImageStored())

	f.runJobsAcross(time.Minute)
	assert.False(t, f.isImageStored())
}

func TestRetentionStartsWhenLastReferenceIsRemoved(t *testing.T) {
	f := newImageFixture(t)
	f.setItemImage(&f.imageURL)
	f.runJobsAcross(retention)
	f.setItemImage(nil)

	f.runJobsAcross(retention - time.Minute)
	require.True(t, f.isImageStored())

	f.runJobsAcross(time.Minute)
	assert.False(t, f.isImageStored())
}

func TestReferenceBetweenTwoRunsRestartsRetention(t *testing.T) {
	f := newImageFixture(t)
	f.runJobsAcross(retention - time.Minute)

	f.setItemImage(&f.imageURL)
	f.setItemImage(nil)
	f.runJobsAcross(time.Minute)

	assert.True(t, f.isImageStored())
}

func TestEveryImageURLColumnPreventsDeletion(t *testing.T) {
	const query = "SELECT table_name FROM information_schema.columns WHERE column_name = 'image_url'"
	var tableNames []string
	require.NoError(t, apitest.NewServer(t).DB.Raw(query).Scan(&tableNames).Error)
	require.NotEmpty(t, tableNames)

	for _, tableName := range tableNames {
		t.Run(tableName, func(t *testing.T) {
			f := newImageFixture(t)
			f.createOrderAndVoucher()
			f.RunJobs()
			require.NoError(t, f.DB.Exec("UPDATE "+tableName+" SET image_url = ?", f.imageURL).Error)

			f.runJobsAcross(retention)

			assert.True(t, f.isImageStored())
		})
	}
}

func TestReferenceWithAnotherPublicURLPreventsDeletion(t *testing.T) {
	f := newImageFixture(t)
	f.CreateItem(f.item.BranchID, func(item *model.Item) { item.ImageURL = new(f.URL + "/cdn/images/" + path.Base(f.imageURL)) })

	f.runJobsAcross(retention)

	assert.True(t, f.isImageStored())
}

func TestUploadOfAnotherDatabaseIsNotDeleted(t *testing.T) {
	f := newImageFixture(t)
	other := imageFixture{Server: apitest.NewServer(t, apitest.WithSetting("S3_ENDPOINT", f.Settings["S3_ENDPOINT"]))}

	other.runJobsAcross(retention)

	assert.True(t, f.isImageStored())
}

func TestFailedDeletionIsRepeated(t *testing.T) {
	f := newImageFixture(t)
	f.RunJobs()
	replica := apitest.NewServer(t, startFailingBucket(t), apitest.WithSetting("DATABASE_URL", f.Settings["DATABASE_URL"]))
	replica.Clock.Advance(retention)
	require.ErrorContains(t, replica.App.Images.DeleteUnusedImages(t.Context()), "delete image")

	f.runJobsAcross(retention)

	assert.False(t, f.isImageStored())
}
