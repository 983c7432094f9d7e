package storage_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/model"
)

// sendImageURL sends imageURL to every operation that accepts one.
func sendImageURL(server *apitest.Server, imageURL string) []*apitest.Response {
	operator := server.NewOperator()
	branch := server.CreateBranch()
	item := server.CreateItem(branch.ID)
	return []*apitest.Response{
		operator.Patch("/branches/"+branch.ID.String(), apitest.Object{"imageUrl": imageURL}),
		operator.Patch("/items/"+item.ID.String(), apitest.Object{"imageUrl": imageURL}),
		operator.Patch("/rewards/"+server.CreateReward().ID.String(), apitest.Object{"imageUrl": imageURL}),
		operator.Post("/branches", apitest.Object{
			"imageUrl": imageURL, "townId": branch.TownID, "shopId": branch.ShopID, "name": "Filiale Nord",
			"street": branch.Street, "postcode": branch.Postcode, "phone": branch.Phone, "lat": 51, "lng": 7,
		}),
		operator.Post("/items", apitest.Object{
			"imageUrl": imageURL, "categoryId": item.CategoryID, "name": "Kaffee", "priceCents": 220,
			"vatPercent": 19, "allergens": []string{}, "additives": []string{}, "diet": "vegan",
		}),
		operator.Post("/rewards", apitest.Object{"imageUrl": imageURL, "name": "Kaffee", "pointCost": 40, "valueCents": 220}),
	}
}

func TestUploadedImageURLIsAccepted(t *testing.T) {
	server := apitest.NewServer(t)
	imageURL := uploadImage(t, server, createJPEG(t, 8, 8))

	for _, response := range sendImageURL(server, imageURL) {
		assert.Equal(t, imageURL, apitest.Decode[apitest.Object](response)["imageUrl"])
	}
}

func TestImageURLMustBeAnUpload(t *testing.T) {
	server := apitest.NewServer(t)
	uploadedURL := uploadImage(t, server, createJPEG(t, 8, 8))

	for _, imageURL := range []string{
		strings.Replace(uploadedURL, server.Settings["S3_PUBLIC_URL"], server.URL+"/elsewhere", 1),
		uploadedURL + "?size=2",
		server.Settings["S3_PUBLIC_URL"] + "/images/" + uuid.NewString() + ".jpg",
	} {
		for _, response := range sendImageURL(server, imageURL) {
			response.RequireInvalidField("imageUrl")
		}
	}
}

func TestUnchangedImageURLIsNotValidatedAgain(t *testing.T) {
	server := apitest.NewServer(t)
	imageURL := server.URL + "/previous-bucket/photo.jpg"
	item := server.CreateItem(server.CreateBranch().ID, func(item *model.Item) { item.ImageURL = &imageURL })

	server.NewOperator().Patch("/items/"+item.ID.String(), apitest.Object{"imageUrl": imageURL}).RequireSuccess()
}
