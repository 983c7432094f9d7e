// Package access decides for which branch a staff member or operator may act.
package access

import (
	"cmp"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

// AuthorizeBranch returns a forbidden error unless caller can manage branchID.
func AuthorizeBranch(caller model.Profile, branchID uuid.UUID) error {
	if !caller.CanManageBranch(branchID) {
		return apperror.New(apitypes.ErrorCodeForbidden, "profile %s cannot manage branch %s", caller.ID, branchID)
	}
	return nil
}

// ResolveBranchID authorizes and returns requestedID, which defaults to the caller's own branch.
func ResolveBranchID(caller model.Profile, requestedID *uuid.UUID) (uuid.UUID, error) {
	branchID := cmp.Or(requestedID, caller.BranchID)
	if branchID == nil {
		return uuid.Nil, apperror.NewInvalidField("branchId", "is required for an operator")
	}
	return *branchID, AuthorizeBranch(caller, *branchID)
}
