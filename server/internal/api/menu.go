package api

import (
	"context"
	"net/http"
	"strconv"
	"strings"

	"frischweg.de/server/internal/catalog"
)

func (h *Handler) GetMenu(ctx context.Context, request GetMenuRequestObject) (GetMenuResponseObject, error) {
	menu, err := h.Catalog.GetMenu(ctx, request.ID)
	return menuResponse{
		menu:           menu,
		ifNoneMatch:    getRequestHeader(ctx, "If-None-Match"),
		acceptEncoding: getRequestHeader(ctx, "Accept-Encoding"),
	}, err
}

func (h *Handler) SortMenu(ctx context.Context, request SortMenuRequestObject) (SortMenuResponseObject, error) {
	return SortMenu204Response{}, h.Catalog.SortMenu(ctx, getCaller(ctx), request.ID, *request.Body)
}

func (h *Handler) CopyMenu(ctx context.Context, request CopyMenuRequestObject) (CopyMenuResponseObject, error) {
	return CopyMenu204Response{}, h.Catalog.CopyMenu(ctx, getCaller(ctx), request.ID, *request.Body)
}

// menuResponse sends a menu's cached bytes, where the generated response would encode it again.
type menuResponse struct {
	menu           *catalog.Menu
	ifNoneMatch    string
	acceptEncoding string
}

func (r menuResponse) VisitGetMenuResponse(w http.ResponseWriter) error {
	header := w.Header()
	// The tag is weak because both encodings share it.
	header.Set("ETag", "W/"+r.menu.EntityTag)
	header.Set("Cache-Control", "no-cache")
	header.Add("Vary", "Accept-Encoding")
	if strings.Contains(r.ifNoneMatch, r.menu.EntityTag) {
		w.WriteHeader(http.StatusNotModified)
		return nil
	}

	body := r.menu.JSON
	if acceptsGzip(r.acceptEncoding) {
		body = r.menu.GzippedJSON
		header.Set("Content-Encoding", "gzip")
	}
	header.Set("Content-Type", "application/json")
	header.Set("Content-Length", strconv.Itoa(len(body)))
	_, err := w.Write(body)
	return err
}

func acceptsGzip(acceptEncoding string) bool {
	for entry := range strings.SplitSeq(strings.ReplaceAll(acceptEncoding, " ", ""), ",") {
		coding, weightText, hasWeight := strings.Cut(entry, ";q=")
		if strings.EqualFold(coding, "gzip") {
			weight, err := strconv.ParseFloat(weightText, 64)
			return !hasWeight || (err == nil && weight > 0)
		}
	}
	return false
}
