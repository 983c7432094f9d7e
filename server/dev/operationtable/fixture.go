package operationtable

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// Fixture is a new branch with an item, and new profiles. Customer owns whatever its methods create.
type Fixture struct {
	*apitest.Server

	t        testing.TB
	Branch   model.Branch
	Item     model.Item
	Customer *apitest.Client
	Staff    *apitest.Client
	Operator *apitest.Client
}

// NewFixture inserts the rows of a Fixture.
func NewFixture(t testing.TB, server *apitest.Server) *Fixture {
	t.Helper()
	f := &Fixture{Server: server.WithTest(t), t: t}
	f.Branch = f.CreateBranch(func(branch *model.Branch) { branch.OffersDelivery, branch.DeliveryPostcodes = true, []string{"40213"} })
	f.Item = f.CreateItem(f.Branch.ID)
	f.Customer = f.signInWithPoints(apitypes.RoleCustomer, nil)
	f.Staff = f.signInWithPoints(apitypes.RoleStaff, &f.Branch.ID)
	f.Operator = f.signInWithPoints(apitypes.RoleOperator, nil)
	return f
}

func (f *Fixture) signInWithPoints(role apitypes.Role, branchID *uuid.UUID) *apitest.Client {
	return f.SignIn(devserver.SessionRequest{Role: role, BranchID: branchID, PointBalance: 100})
}

func createResource(client *apitest.Client, path string, body object) uuid.UUID {
	return apitest.Decode[struct{ ID uuid.UUID }](client.Post(path, body)).ID
}

// createPickup returns a paid order for two units, after the staff's actions.
func (f *Fixture) createPickup(actions ...string) apitypes.Order {
	order := f.Customer.CreatePaidOrder(apitest.NewOrderRequest(f.Item, 2))
	f.Staff.AdvanceOrder(order.ID, actions...)
	return order
}

func (f *Fixture) createDelivery(actions ...string) apitypes.Order {
	request := apitest.NewOrderRequest(f.Item, 2)
	request.Mode, request.DueAt = apitypes.OrderModeDelivery, new(schedule.GetSlotStart(f.Clock.Now()).Add(2*time.Hour))
	request.AddressID = new(createResource(f.Customer, "/addresses", addressBody))
	order := f.Customer.CreatePaidOrder(request)
	f.Staff.AdvanceOrder(order.ID, actions...)
	return order
}

func (f *Fixture) createVoucherCode() string {
	return apitest.Decode[apitypes.Redemption](f.Customer.Post("/redemptions", object{"id": uuid.New(), "rewardId": f.CreateReward().ID})).Code
}

func (f *Fixture) buildImageUpload() Input {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "photo.png")
	require.NoError(f.t, err)
	require.NoError(f.t, png.Encode(part, image.NewGray(image.Rect(0, 0, 8, 8))))
	require.NoError(f.t, writer.Close())
	return Input{Body: body.Bytes(), ContentType: writer.FormDataContentType()}
}

func (f *Fixture) formatMonth() string {
	return f.Clock.Now().Format("2006-01")
}
