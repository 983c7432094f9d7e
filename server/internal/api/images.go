package api

import (
	"context"

	"frischweg.de/server/internal/apperror"
)

func (h *Handler) UploadImage(ctx context.Context, request UploadImageRequestObject) (UploadImageResponseObject, error) {
	for {
		part, err := request.Body.NextPart()
		if err != nil {
			return nil, apperror.NewInvalidField("file", "must be a part of the multipart body")
		}
		if part.FormName() == "file" {
			imageURL, err := h.Images.UploadImage(ctx, part)
			return UploadImage201JSONResponse{ImageURL: imageURL}, err
		}
	}
}
