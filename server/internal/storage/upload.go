package storage

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	"golang.org/x/image/webp"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
)

const (
	// MaxUploadBytes is the size limit of an uploaded file.
	MaxUploadBytes = 15 << 20
	maxPixelCount  = 50_000_000
	// Resizing allocates per row and column, so a narrow strip needs its own limit.
	maxUploadEdgePixels = 20_000
	maxStoredEdgePixels = 1280
	jpegQuality         = 82
)

type imageFormat struct {
	decodeConfig   func(io.Reader) (image.Config, error)
	decode         func(io.Reader) (image.Image, error)
	metadataFormat imagemeta.ImageFormat
}

var formatsByContentType = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, imagemeta.JPEG},
	"image/png":  {png.DecodeConfig, png.Decode, imagemeta.PNG},
	"image/webp": {webp.DecodeConfig, webp.Decode, imagemeta.WebP},
}

// upload is a file whose size, format and dimensions are within the limits.
type upload struct {
	content []byte
	format  imageFormat
}

// readUpload checks the limits from the file's header, without decoding its pixels.
func readUpload(file io.Reader) (upload, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxUploadBytes+1))
	if _, exceedsBodyLimit := errors.AsType[*http.MaxBytesError](err); exceedsBodyLimit || len(content) > MaxUploadBytes {
		return upload{}, apperror.New(apitypes.ErrorCodeImageTooLarge, "file exceeds %d bytes", MaxUploadBytes)
	}
	if err != nil {
		return upload{}, apperror.New(apitypes.ErrorCodeImageInvalid, "read file: %v", err)
	}

	contentType := http.DetectContentType(content)
	format, isSupported := formatsByContentType[contentType]
	if !isSupported {
		return upload{}, apperror.New(apitypes.ErrorCodeImageInvalid, "file is %s, expected JPEG, PNG or WebP", contentType)
	}
	header, err := format.decodeConfig(bytes.NewReader(content))
	if err != nil || header.Width < 1 || header.Height < 1 {
		return upload{}, apperror.New(apitypes.ErrorCodeImageInvalid, "file has an invalid %s header", contentType)
	}
	if max(header.Width, header.Height) > maxUploadEdgePixels || header.Width*header.Height > maxPixelCount {
		return upload{}, apperror.New(apitypes.ErrorCodeImageTooLarge, "image of %dx%d exceeds %d pixels, or %d per edge",
			header.Width, header.Height, maxPixelCount, maxUploadEdgePixels)
	}
	return upload{content: content, format: format}, nil
}

// convertToJPEG encodes the pixels anew, which drops all metadata.
func (u upload) convertToJPEG() ([]byte, error) {
	decoded, err := u.format.decode(bytes.NewReader(u.content))
	if err != nil {
		return nil, apperror.New(apitypes.ErrorCodeImageInvalid, "decode image: %v", err)
	}
	// Resizing comes before rotating, so that no second full-size image is allocated.
	resized := imaging.Fit(decoded, maxStoredEdgePixels, maxStoredEdgePixels, imaging.CatmullRom)
	upright := applyOrientation(resized, u.readOrientation())
	// JPEG has no alpha channel and would show transparent pixels as black.
	background := imaging.New(upright.Bounds().Dx(), upright.Bounds().Dy(), color.White)
	opaque := imaging.Overlay(background, upright, image.Point{}, 1)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
