package api

import "context"

func (h *Handler) RedeemReward(ctx context.Context, request RedeemRewardRequestObject) (RedeemRewardResponseObject, error) {
	voucher, err := h.Bonus.RedeemReward(ctx, getCaller(ctx), *request.Body)
	return RedeemReward201JSONResponse(voucher), err
}

func (h *Handler) ListVouchers(ctx context.Context, _ ListVouchersRequestObject) (ListVouchersResponseObject, error) {
	vouchers, err := h.Bonus.ListVouchers(ctx, getCaller(ctx))
	return ListVouchers200JSONResponse(vouchers), err
}

func (h *Handler) CheckVoucher(ctx context.Context, request CheckVoucherRequestObject) (CheckVoucherResponseObject, error) {
	voucher, err := h.Bonus.CheckVoucher(ctx, request.Body.Code)
	return CheckVoucher200JSONResponse(voucher), err
}

func (h *Handler) MarkVoucherUsed(ctx context.Context, request MarkVoucherUsedRequestObject) (MarkVoucherUsedResponseObject, error) {
	voucher, err := h.Bonus.MarkVoucherUsed(ctx, getCaller(ctx), *request.Body)
	return MarkVoucherUsed200JSONResponse(voucher), err
}
