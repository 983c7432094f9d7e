package api_test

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
)

type object = apitest.Object

// declaredOperation is an operation of openapi.yaml.
type declaredOperation struct {
	*openapi3.Operation

	method string
	path   string
}

func listDeclaredOperations(t *testing.T) []declaredOperation {
	t.Helper()
	document, err := frischweg.LoadOpenAPI()
	require.NoError(t, err)
	var operations []declaredOperation
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations, declaredOperation{Operation: operation, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b declaredOperation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

// input holds the arguments of one call. contentType is set only for a body that is not JSON.
type input struct {
	id          any
	query       url.Values
	body        any
	contentType string
}

func (o declaredOperation) send(client *apitest.Client, arguments input) *apitest.Response {
	if arguments.contentType != "" {
		client = client.WithHeader("Content-Type", arguments.contentType)
	}
	path := strings.Replace(o.path, "{id}", url.PathEscape(fmt.Sprint(arguments.id)), 1) + "?" + arguments.query.Encode()
	if form, isForm := arguments.body.(url.Values); isForm {
		return client.PostForm(path, form)
	}
	return client.Send(o.method, path, arguments.body)
}

// fixture is a new branch with an item, and new profiles. customer owns whatever its methods create.
type fixture struct {
	*apitest.Server

	t        *testing.T
	branch   model.Branch
	item     model.Item
	customer *apitest.Client
	staff    *apitest.Client
	operator *apitest.Client
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	t.Helper()
	f := &fixture{Server: server.WithTest(t), t: t}
	f.branch = f.CreateBranch(func(branch *model.Branch) { branch.OffersDelivery, branch.DeliveryPostcodes = true, []string{"40213"} })
	f.item = f.CreateItem(f.branch.ID)
	f.customer = f.signInWithPoints(apitypes.RoleCustomer, nil)
	f.staff = f.signInWithPoints(apitypes.RoleStaff, &f.branch.ID)
	f.operator = f.signInWithPoints(apitypes.RoleOperator, nil)
	return f
}

func (f *fixture) signInWithPoints(role apitypes.Role, branchID *uuid.UUID) *apitest.Client {
	return f.SignIn(devserver.SessionRequest{Role: role, BranchID: branchID, PointBalance: 100})
}

func createResource(client *apitest.Client, path string, body object) uuid.UUID {
	return apitest.Decode[struct{ ID uuid.UUID }](client.Post(path, body)).ID
}

// createPickup returns a paid order for two units, after the staff's actions.
func (f *fixture) createPickup(actions ...string) apitypes.Order {
	order := f.customer.CreatePaidOrder(apitest.NewOrderRequest(f.item, 2))
	f.staff.AdvanceOrder(order.ID, actions...)
	return order
}

func (f *fixture) createDelivery(actions ...string) apitypes.Order {
	request := apitest.NewOrderRequest(f.item, 2)
	request.Mode, request.DueAt = apitypes.OrderModeDelivery, new(apitest.StartTime.Add(2*time.Hour))
	request.AddressID = new(createResource(f.customer, "/addresses", addressBody))
	order := f.customer.CreatePaidOrder(request)
	f.staff.AdvanceOrder(order.ID, actions...)
	return order
}

func (f *fixture) createVoucherCode() string {
	return apitest.Decode[apitypes.Redemption](f.customer.Post("/redemptions", object{"id": uuid.New(), "rewardId": f.CreateReward().ID})).Code
}

func (f *fixture) buildImageUpload() input {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "photo.png")
	require.NoError(f.t, err)
	require.NoError(f.t, png.Encode(part, image.NewGray(image.Rect(0, 0, 8, 8))))
	require.NoError(f.t, writer.Close())
	return input{body: body.Bytes(), contentType: writer.FormDataContentType()}
}
