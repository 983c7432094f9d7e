package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
)

func listMembers(operator *apitest.Client, query string) []apitypes.Member {
	return apitest.Decode[apitypes.MemberList](operator.Get("/members?" + query)).Data
}

func removeMember(operator, member *apitest.Client) *apitest.Response {
	return operator.Delete("/members/" + member.Profile.ID.String())
}

func TestListMembersReturnsStaffOfBranchInGermanOrder(t *testing.T) {
	server := apitest.NewServer(t)
	branch := server.CreateBranch()
	server.NewStaff(server.CreateBranch().ID)
	for _, name := range []string{"Zoe", "Özlem", "anna"} {
		server.SignIn(devserver.SessionRequest{Role: apitypes.RoleStaff, BranchID: &branch.ID, DisplayName: &name})
	}

	var names []string
	for _, member := range listMembers(server.NewOperator(), "branchId="+branch.ID.String()) {
		names = append(names, member.DisplayName)
	}

	assert.Equal(t, []string{"anna", "Özlem", "Zoe"}, names)
}

func TestRemovedStaffLosesAccessAtOnce(t *testing.T) {
	server := apitest.NewServer(t)
	branch := server.CreateBranch()
	staff := server.NewStaff(branch.ID)

	removeMember(server.NewOperator(), staff).RequireSuccess()

	staff.Get("/branches/" + branch.ID.String() + "/queue").RequireError(apitypes.ErrorCodeForbidden)
}

func TestRemovedStaffReceivesNoMoreBranchEvents(t *testing.T) {
	server := apitest.NewServer(t)
	item := server.CreateItem(server.CreateBranch().ID)
	staff := server.NewStaff(item.BranchID)
	socket := staff.OpenSocket()

	removeMember(server.NewOperator(), staff).RequireSuccess()
	server.NewCustomer().CreatePaidOrder(apitest.NewOrderRequest(item, 1))

	assert.Equal(t, []apitypes.ServerEvent{{Type: apitypes.ServerEventTypeProfileChanged}}, server.DrainEvents(socket))
}

func TestLastOperatorCannotLoseRole(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()
	staffInvitation := inviteStaff(operator, server.CreateBranch().ID)

	removeMember(operator, operator).RequireError(apitypes.ErrorCodeLastOperator)
	operator.Delete("/profile").RequireError(apitypes.ErrorCodeLastOperator)
	acceptInvitation(operator, *staffInvitation.Code).RequireError(apitypes.ErrorCodeLastOperator)
}

func TestConcurrentRemovalsLeaveOneOperator(t *testing.T) {
	server := apitest.NewServer(t)
	var operators []*apitest.Client
	for range 20 {
		operators = append(operators, server.NewOperator())
	}

	apitest.SendConcurrently(len(operators), func(index int) *apitest.Response { return removeMember(operators[index], operators[index]) })

	var operatorCount int64
	require.NoError(t, server.DB.Table("profiles").Where("role = 'operator'").Count(&operatorCount).Error)
	assert.EqualValues(t, 1, operatorCount)
}
