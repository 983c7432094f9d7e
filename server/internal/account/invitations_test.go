package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func inviteOperator(operator *apitest.Client) apitypes.Invitation {
	return apitest.Decode[apitypes.Invitation](operator.Post("/invitations", apitest.Object{"role": "operator"}))
}

func inviteStaff(operator *apitest.Client, branchID uuid.UUID) apitypes.Invitation {
	return apitest.Decode[apitypes.Invitation](operator.Post("/invitations", apitest.Object{"role": "staff", "branchId": branchID}))
}

func acceptInvitation(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/profile/invitation", apitypes.CodeEntry{Code: code})
}

func TestStaffInvitationGrantsBranchAccessToCurrentSession(t *testing.T) {
	server := apitest.NewServer(t)
	customer, branch := server.NewCustomer(), server.CreateBranch()

	acceptInvitation(customer, *inviteStaff(server.NewOperator(), branch.ID).Code).RequireSuccess()

	customer.Get("/branches/" + branch.ID.String() + "/queue").RequireSuccess()
}

func TestStaffInvitationSubscribesOpenSocketToBranch(t *testing.T) {
	server := apitest.NewServer(t)
	invitee, branch := server.NewCustomer(), server.CreateBranch()
	socket := invitee.OpenSocket()
	acceptInvitation(invitee, *inviteStaff(server.NewOperator(), branch.ID).Code).RequireSuccess()

	order := server.NewCustomer().CreatePaidOrder(apitest.NewOrderRequest(server.CreateItem(branch.ID), 1))

	assert.Equal(t, &order.ID, socket.WaitForEvent(apitypes.ServerEventTypeOrderReceived).OrderID)
}

func TestInvitationCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	server := apitest.NewServer(t)
	code := strings.ToLower(*inviteOperator(server.NewOperator()).Code)

	response := acceptInvitation(server.NewCustomer(), code[:4]+"-"+code[4:8]+" "+code[8:])

	assert.Equal(t, apitypes.RoleOperator, apitest.Decode[apitypes.Profile](response).Role)
}

func TestConcurrentUsesOfInvitationGrantOneRole(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()
	code := *inviteOperator(operator).Code
	customers := []*apitest.Client{server.NewCustomer(), server.NewCustomer(), server.NewCustomer()}

	apitest.SendConcurrently(len(customers), func(index int) *apitest.Response { return acceptInvitation(customers[index], code) })

	assert.Len(t, listMembers(operator, ""), 2)
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	server := apitest.NewServer(t)
	operator, customer := server.NewOperator(), server.NewCustomer()
	first, second := inviteOperator(operator), inviteOperator(operator)

	server.Clock.Advance(7*24*time.Hour - time.Minute)
	acceptInvitation(customer, *first.Code).RequireSuccess()
	server.Clock.Advance(time.Minute)
	acceptInvitation(customer, *second.Code).RequireError(apitypes.ErrorCodeInvitationInvalid)
}

func TestRevokedInvitationIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()
	invitation := inviteOperator(operator)

	operator.Delete("/invitations/" + invitation.ID.String()).RequireSuccess()

	acceptInvitation(server.NewCustomer(), *invitation.Code).RequireError(apitypes.ErrorCodeInvitationInvalid)
}

func TestInvitationCodeIsNotStored(t *testing.T) {
	server := apitest.NewServer(t)

	invitation := inviteOperator(server.NewOperator())

	assert.NotContains(t, server.DumpTables()["invitations"], *invitation.Code)
}

func TestListInvitationsReturnsOnlyThoseOfBranch(t *testing.T) {
	server := apitest.NewServer(t)
	operator, branch := server.NewOperator(), server.CreateBranch()
	inviteOperator(operator)
	inviteStaff(operator, server.CreateBranch().ID)
	expected := inviteStaff(operator, branch.ID)

	list := apitest.Decode[apitypes.InvitationList](operator.Get("/invitations?branchId=" + branch.ID.String()))

	require.Len(t, list.Data, 1)
	assert.Equal(t, expected.ID, list.Data[0].ID)
}

func TestListInvitationsOmitsCode(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()
	expected := inviteOperator(operator)
	expected.Code = nil

	assert.Equal(t, []apitypes.Invitation{expected}, apitest.Decode[apitypes.InvitationList](operator.Get("/invitations")).Data)
}

func TestCreateInvitationRequiresBranchExactlyForStaff(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()

	operator.Post("/invitations", apitest.Object{"role": "staff"}).RequireInvalidField("branchId")
	operator.Post("/invitations", apitest.Object{"role": "operator", "branchId": uuid.New()}).RequireInvalidField("branchId")
}

func TestCreateInvitationRejectsCustomerRole(t *testing.T) {
	apitest.NewServer(t).NewOperator().Post("/invitations", apitest.Object{"role": "customer"}).RequireInvalidField("role")
}
