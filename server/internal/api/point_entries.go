package api

import "context"

func (h *Handler) ListPointEntries(ctx context.Context, request ListPointEntriesRequestObject) (ListPointEntriesResponseObject, error) {
	entries, err := h.Bonus.ListPointEntries(ctx, getCaller(ctx), request.Params.Cursor)
	return ListPointEntries200JSONResponse(entries), err
}
