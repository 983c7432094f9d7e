package storage

import (
	"bytes"
	"image"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// transformsByOrientation maps the values of the EXIF Orientation tag to the transform that makes
// the image upright. The rotations are counterclockwise.
var transformsByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform, ok := transformsByOrientation[orientation]; ok {
		return transform(source)
	}
	return source
}

// readOrientation returns the EXIF Orientation tag, or 0 if the file has none.
func (u upload) readOrientation() uint16 {
	var orientation uint16
	// Damaged metadata is no reason to refuse an image whose pixels decode.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           bytes.NewReader(u.content),
		ImageFormat: u.format.metadataFormat,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}
