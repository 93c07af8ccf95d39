package photo

import (
	"image"
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// transformsByOrientation holds the transform that undoes each EXIF orientation but 1, upright.
var transformsByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(source *image.NRGBA, orientation uint16) *image.NRGBA {
	if transform, exists := transformsByOrientation[orientation]; exists {
		return transform(source)
	}
	return source
}

// readOrientation returns the EXIF orientation, or 0 when there is none.
func readOrientation(content io.ReadSeeker, metadataFormat imagemeta.ImageFormat) uint16 {
	var orientation uint16
	// The error is dropped because damaged metadata leaves the pixels usable.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           content,
		ImageFormat: metadataFormat,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}
