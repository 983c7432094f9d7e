package api

import "context"

func (h *Handler) GetSettlement(ctx context.Context, request GetSettlementRequestObject) (GetSettlementResponseObject, error) {
	settlement, err := h.Reports.GetSettlement(ctx, request.Params.Month)
	return GetSettlement200JSONResponse(settlement), err
}

func (h *Handler) MailSettlement(ctx context.Context, request MailSettlementRequestObject) (MailSettlementResponseObject, error) {
	return MailSettlement202Response{}, h.Reports.MailSettlement(ctx, getCaller(ctx), request.Body.Month)
}
