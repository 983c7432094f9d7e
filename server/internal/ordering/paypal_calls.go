package ordering

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/paypal"
)

// detachWithPayPalTimeout limits all PayPal calls of one operation. It ignores the cancellation of
// ctx, so that a client that disconnects does not turn a known result into an unknown one.
func detachWithPayPalTimeout(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), paypal.TotalTimeout)
}

// newProviderUnavailableError logs cause and keeps it out of the response.
func newProviderUnavailableError(ctx context.Context, cause error) error {
	slog.WarnContext(ctx, "PayPal is unavailable", "error", cause)
	return apperror.New(apitypes.ErrorCodePaymentProviderUnavailable, "the request to PayPal failed")
}

// logUnknownResult logs an error after which a payment or refund stays pending for the jobs.
func logUnknownResult(ctx context.Context, orderID uuid.UUID, err error) {
	slog.WarnContext(ctx, "order is not reconciled with PayPal", "order_id", orderID, "error", err)
}
