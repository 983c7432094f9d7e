// Package operationtable builds a valid call of every operation of openapi.yaml, for the tests and
// the benchmark that cover the whole API.
package operationtable

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"mime/multipart"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	frischweg "frischweg.de/server"
	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

type object = apitest.Object

// Operation is an operation of openapi.yaml.
type Operation struct {
	*openapi3.Operation
	Row

	Method string
	Path   string
}

// Row says who may call an operation, and how to build a valid call.
type Row struct {
	Access     AccessRule
	BuildInput func(*Fixture) Input
}

// ListOperations returns the operations by ID. It fails the test if one has no row.
func ListOperations(t testing.TB) []Operation {
	t.Helper()
	document, err := frischweg.LoadOpenAPI()
	require.NoError(t, err)
	var operations []Operation
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			require.Contains(t, rows, operation.OperationID)
			operations = append(operations, Operation{Operation: operation, Row: rows[operation.OperationID], Method: method, Path: path})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

// Input holds the arguments of one call. contentType is set only for a body that is not JSON.
type Input struct {
	ID          any
	Query       url.Values
	Body        any
	ContentType string
}

// Send calls the operation as client.
func (o Operation) Send(client *apitest.Client, arguments Input) *apitest.Response {
	if arguments.ContentType != "" {
		client = client.WithHeader("Content-Type", arguments.ContentType)
	}
	path := strings.Replace(o.Path, "{id}", url.PathEscape(fmt.Sprint(arguments.ID)), 1) + "?" + arguments.Query.Encode()
	if form, isForm := arguments.Body.(url.Values); isForm {
		return client.PostForm(path, form)
	}
	return client.Send(o.Method, path, arguments.Body)
}

// Fixture is a new branch with an item, and new profiles. customer owns whatever its methods create.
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
