package photo

import "github.com/google/uuid"

// Size names one of the JPEG renditions that are stored for each photo.
type Size string

const (
	// SizeThumbnail is a centered square crop for a two-column phone grid at 2x.
	SizeThumbnail Size = "thumbnail"
	// SizeMedium is the whole photo, for the width of a phone at 2x.
	SizeMedium Size = "medium"
	// SizeLarge is the whole photo, never enlarged.
	SizeLarge Size = "large"
	// SizePreview is the whole photo on a white square, for link previews.
	SizePreview Size = "preview"
)

// Sizes lists every Size.
var Sizes = []Size{SizeThumbnail, SizeMedium, SizeLarge, SizePreview}

// The dimensions of the sizes, in pixels.
const (
	ThumbnailSide = 400
	MediumMaxSide = 720
	LargeMaxSide  = 1280
	PreviewSide   = 600
)

// BuildPath returns the path at which the API serves a size of a photo.
func BuildPath(id uuid.UUID, size Size) string {
	return "/photos/" + id.String() + "/" + string(size)
}
