package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *Handler) CreatePayment(ctx context.Context, request CreatePaymentRequestObject) (CreatePaymentResponseObject, error) {
	approval, err := h.Orders.CreatePayment(ctx, getCaller(ctx), *request.Body)
	return CreatePayment201JSONResponse(approval), err
}

func (h *Handler) CapturePayment(ctx context.Context, request CapturePaymentRequestObject) (CapturePaymentResponseObject, error) {
	order, err := h.Orders.CapturePayment(ctx, getCaller(ctx), request.ID)
	return CapturePayment200JSONResponse(order), err
}

// receivePayPalWebhook reads the raw body, because PayPal's signature covers its exact bytes.
func (h *Handler) receivePayPalWebhook(c *gin.Context) {
	body, err := c.GetRawData()
	if err != nil {
		respondWithError(c, err)
		return
	}
	if err := h.Orders.ReceivePayPalWebhook(c.Request.Context(), c.Request.Header, body); err != nil {
		respondWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
