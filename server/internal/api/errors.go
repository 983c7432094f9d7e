package api

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It keeps those
// requests out of the server errors in logs and metrics.
const statusClientClosedRequest = 499

// respondWithError converts err to the response and stops the handler chain.
func respondWithError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	appError := convertError(err)
	c.Set(failureKey, requestFailure{code: appError.Code, cause: err})
	c.Abort()
	if !c.Writer.Written() {
		c.JSON(getStatus(appError.Code), apitypes.ErrorBody{Code: appError.Code, Message: appError.Message, Details: appError.Details})
	}
}

// respondWithDecodingError handles a request that passed validation but does not fit its Go type.
func respondWithDecodingError(c *gin.Context, _ error) {
	respondWithError(c, apperror.New(apitypes.ErrorCodeValidationFailed, "request parameters or body cannot be decoded"))
}

// respondWithEncodingError ignores an error after the header is written, which is a client disconnect.
func respondWithEncodingError(c *gin.Context, err error) {
	if !c.Writer.Written() {
		respondWithError(c, err)
	}
}

func convertError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apitypes.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	if database.IsUnavailable(err) {
		return apperror.New(apitypes.ErrorCodeServiceUnavailable, "a required service is unreachable")
	}
	return apperror.New(apitypes.ErrorCodeInternalError, "internal server error")
}

func getStatus(code apitypes.ErrorCode) int {
	//exhaustive:enforce
	switch code {
	case apitypes.ErrorCodeValidationFailed, apitypes.ErrorCodeSignInFailed:
		return http.StatusBadRequest
	case apitypes.ErrorCodeUnauthorized:
		return http.StatusUnauthorized
	case apitypes.ErrorCodeForbidden:
		return http.StatusForbidden
	case apitypes.ErrorCodeNotFound, apitypes.ErrorCodePickupCodeUnknown, apitypes.ErrorCodeVoucherUnknown:
		return http.StatusNotFound
	case apitypes.ErrorCodeIDConflict, apitypes.ErrorCodeLastOperator, apitypes.ErrorCodeAccountHasOpenOrders,
		apitypes.ErrorCodeNameTaken, apitypes.ErrorCodeConfigurableItemExists, apitypes.ErrorCodeMenuNotEmpty,
		apitypes.ErrorCodePriceChanged, apitypes.ErrorCodeSlotFull, apitypes.ErrorCodeOrderExpired,
		apitypes.ErrorCodePaymentPending, apitypes.ErrorCodePaymentNotApproved, apitypes.ErrorCodeRefundPending,
		apitypes.ErrorCodeInvalidTransition, apitypes.ErrorCodeOrderNotReady, apitypes.ErrorCodeInsufficientPoints,
		apitypes.ErrorCodeRewardOutOfStock, apitypes.ErrorCodeRewardUnavailable, apitypes.ErrorCodeRewardCostChanged,
		apitypes.ErrorCodeVoucherAlreadyUsed, apitypes.ErrorCodeBranchHasSales:
		return http.StatusConflict
	case apitypes.ErrorCodeBodyTooLarge, apitypes.ErrorCodeImageTooLarge:
		return http.StatusRequestEntityTooLarge
	case apitypes.ErrorCodeLimitExceeded, apitypes.ErrorCodeInvitationInvalid, apitypes.ErrorCodeProfileIncomplete,
		apitypes.ErrorCodeInvalidOpeningHours, apitypes.ErrorCodeInvalidPickLimits, apitypes.ErrorCodeImageInvalid,
		apitypes.ErrorCodeEmptyOrder, apitypes.ErrorCodeTooManyLines, apitypes.ErrorCodeInvalidQuantity,
		apitypes.ErrorCodeNoteTooLong, apitypes.ErrorCodeItemUnavailable, apitypes.ErrorCodeItemSoldOut,
		apitypes.ErrorCodeComponentUnavailable, apitypes.ErrorCodeComponentSoldOut, apitypes.ErrorCodeComponentsNotAllowed,
		apitypes.ErrorCodeDuplicateComponent, apitypes.ErrorCodeTooFewComponents, apitypes.ErrorCodeTooManyComponents,
		apitypes.ErrorCodeBranchInactive, apitypes.ErrorCodeBranchClosed, apitypes.ErrorCodeBranchPaused,
		apitypes.ErrorCodeOutsideOpeningHours, apitypes.ErrorCodeNotASlot, apitypes.ErrorCodePickupTooSoon,
		apitypes.ErrorCodeDeliveryTooSoon, apitypes.ErrorCodeItemLeadTime, apitypes.ErrorCodeTooFarAhead,
		apitypes.ErrorCodeDueTimeRequired, apitypes.ErrorCodeDeliveryNotOffered, apitypes.ErrorCodeAddressRequired,
		apitypes.ErrorCodePostcodeNotServed, apitypes.ErrorCodePaymentDeclined, apitypes.ErrorCodeRefundFailed,
		apitypes.ErrorCodeRefundExceedsQuantity, apitypes.ErrorCodeRefundEmptiesOrder:
		return http.StatusUnprocessableEntity
	case apitypes.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case apitypes.ErrorCodeServiceUnavailable, apitypes.ErrorCodePaymentProviderUnavailable:
		return http.StatusServiceUnavailable
	case apitypes.ErrorCodeInternalError:
		return http.StatusInternalServerError
	}
	return http.StatusInternalServerError
}
