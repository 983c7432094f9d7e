package storage_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func sendFile(t *testing.T, client *apitest.Client, fieldName string, content []byte) *apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return client.WithHeader("Content-Type", form.FormDataContentType()).Post("/images", body.Bytes())
}

func uploadImage(t *testing.T, server *apitest.Server, content []byte) string {
	t.Helper()
	return apitest.Decode[apitypes.UploadedImage](sendFile(t, server.NewOperator(), "file", content)).ImageURL
}

// storeImage uploads content and returns the bytes that its URL serves.
func storeImage(t *testing.T, server *apitest.Server, content []byte) []byte {
	t.Helper()
	response := server.Guest.Get(strings.TrimPrefix(uploadImage(t, server, content), server.URL))
	response.RequireSuccess()
	return response.Body
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

// createJPEG returns a black image whose top left quadrant is white.
func createJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	source := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(source, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	return encoded.Bytes()
}

// addOrientation inserts an EXIF segment after the start marker of a JPEG.
func addOrientation(content []byte, orientation byte) []byte {
	payload := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"), // Big-endian TIFF header
		[]byte{0, 1}, // Entry count
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}, // Orientation, one SHORT
		[]byte{0, 0, 0, 0}, // No further directory
	)
	return slices.Concat(content[:2], []byte{0xff, 0xe1, 0, byte(len(payload) + 2)}, payload, content[2:])
}

// setDeclaredSize overwrites the dimensions in the frame header of a JPEG.
func setDeclaredSize(content []byte, width, height uint16) []byte {
	frameIndex := bytes.Index(content, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(content[frameIndex+5:], height)
	binary.BigEndian.PutUint16(content[frameIndex+7:], width)
	return content
}

func getBrightness(source image.Image, point image.Point) int {
	return int(color.GrayModel.Convert(source.At(point.X, point.Y)).(color.Gray).Y)
}

// startFailingBucket returns the option that connects a server to a bucket whose requests all fail.
func startFailingBucket(t *testing.T) apitest.Option {
	t.Helper()
	bucket := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(bucket.Close)
	return apitest.WithSetting("S3_ENDPOINT", bucket.URL)
}
