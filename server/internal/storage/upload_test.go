package storage_test

import (
	"bytes"
	"context"
	"encoding/base64"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/storage"
)

func TestLargeImageIsResizedWithItsAspectRatio(t *testing.T) {
	stored := decodeJPEG(t, storeImage(t, apitest.NewServer(t), createJPEG(t, 2000, 500)))

	assert.Equal(t, image.Pt(1280, 320), stored.Bounds().Size())
}

func TestImageIsStoredUpright(t *testing.T) {
	server := apitest.NewServer(t)
	whiteQuadrantCenters := map[byte]image.Point{
		1: {16, 8}, 2: {48, 8}, 3: {48, 24}, 4: {16, 24},
		5: {8, 16}, 6: {24, 16}, 7: {24, 48}, 8: {8, 48},
	}

	for orientation, center := range whiteQuadrantCenters {
		stored := decodeJPEG(t, storeImage(t, server, addOrientation(createJPEG(t, 64, 32), orientation)))

		assert.Greater(t, getBrightness(stored, center), 240, "orientation %d", orientation)
	}
}

func TestStoredImageHasNoMetadata(t *testing.T) {
	stored := storeImage(t, apitest.NewServer(t), addOrientation(createJPEG(t, 64, 32), 1))

	assert.NotContains(t, string(stored), "Exif")
}

func TestTransparentPNGGetsWhiteBackground(t *testing.T) {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	stored := decodeJPEG(t, storeImage(t, apitest.NewServer(t), encoded.Bytes()))

	assert.Equal(t, 255, getBrightness(stored, image.Pt(4, 4)))
}

func TestWebPIsAccepted(t *testing.T) {
	singlePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	stored := decodeJPEG(t, storeImage(t, apitest.NewServer(t), singlePixel))

	assert.Equal(t, image.Pt(1, 1), stored.Bounds().Size())
}

func TestUploadRejectsUnusableFile(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()
	valid := createJPEG(t, 512, 512)
	testCases := []struct {
		name     string
		content  []byte
		expected apitypes.ErrorCode
	}{
		{"empty", nil, apitypes.ErrorCodeImageInvalid},
		{"PDF", []byte("%PDF-1.7"), apitypes.ErrorCodeImageInvalid},
		{"truncated header", valid[:20], apitypes.ErrorCodeImageInvalid},
		{"truncated pixels", valid[:len(valid)/2], apitypes.ErrorCodeImageInvalid},
		{"over 15 MB", slices.Concat(valid, make([]byte, storage.MaxUploadBytes)), apitypes.ErrorCodeImageTooLarge},
		{"over 50 megapixels", setDeclaredSize(createJPEG(t, 8, 8), 10_000, 5_001), apitypes.ErrorCodeImageTooLarge},
		{"over 20000 pixels wide", setDeclaredSize(createJPEG(t, 8, 8), 20_001, 8), apitypes.ErrorCodeImageTooLarge},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			sendFile(t, operator.WithTest(t), "file", testCase.content).RequireError(testCase.expected)
		})
	}
}

func TestUploadRequiresFilePart(t *testing.T) {
	sendFile(t, apitest.NewServer(t).NewOperator(), "photo", createJPEG(t, 8, 8)).RequireInvalidField("file")
}

func TestUploadReportsFailingBucketAsUnavailable(t *testing.T) {
	server := apitest.NewServer(t, startFailingBucket(t))

	sendFile(t, server.NewOperator(), "file", createJPEG(t, 8, 8)).RequireError(apitypes.ErrorCodeServiceUnavailable)
}

func TestCancelledUploadReturnsContextError(t *testing.T) {
	store := apitest.NewServer(t).App.Images
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := store.UploadImage(ctx, bytes.NewReader(createJPEG(t, 8, 8)))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestDevUploadSurvivesRestart(t *testing.T) {
	dataDirectory := apitest.WithSetting(devserver.DataDirectorySetting, t.TempDir())
	server := apitest.NewServer(t, dataDirectory)
	imagePath := strings.TrimPrefix(uploadImage(t, server, createJPEG(t, 8, 8)), server.URL)

	response := apitest.NewServer(t, dataDirectory).Guest.Get(imagePath)

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, image.Pt(8, 8), decodeJPEG(t, response.Body).Bounds().Size())
}
