package photo

import (
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"strings"

	"github.com/bep/imagemeta"
	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/image/webp"
)

// format describes an accepted image format.
type format struct {
	decode         func(io.Reader) (image.Image, error)
	decodeConfig   func(io.Reader) (image.Config, error)
	metadataFormat imagemeta.ImageFormat
	// getPeakBytesPerPixel returns the most that decode allocates per pixel for a color model.
	getPeakBytesPerPixel func(color.Model) int64
}

var formatsByMediaType = map[string]format{
	"image/jpeg": {jpeg.Decode, jpeg.DecodeConfig, imagemeta.JPEG, getJPEGPeakBytesPerPixel},
	"image/png":  {png.Decode, png.DecodeConfig, imagemeta.PNG, getPNGPeakBytesPerPixel},
	// A lossy WebP decodes its alpha plane through two RGBA buffers.
	"image/webp": {decodeWebP, webp.DecodeConfig, imagemeta.WebP, func(color.Model) int64 { return 11 }},
	// An interlaced GIF holds its palette indexes twice.
	"image/gif": {gif.Decode, gif.DecodeConfig, imagemeta.GIF, func(color.Model) int64 { return 2 }},
}

// getJPEGPeakBytesPerPixel assumes a progressive file without chroma subsampling, which takes
// 5 bytes per component. RGB and CMYK files are then copied to a 4-byte buffer.
func getJPEGPeakBytesPerPixel(model color.Model) int64 {
	switch model {
	case color.GrayModel:
		return 5
	case color.YCbCrModel:
		return 3 * 5
	case color.RGBAModel:
		return 3*5 + 4
	default:
		return 4*5 + 4
	}
}

// getPNGPeakBytesPerPixel assumes an interlaced file, whose passes take as much as the image.
func getPNGPeakBytesPerPixel(model color.Model) int64 {
	switch model {
	case color.RGBA64Model, color.NRGBA64Model:
		return 2 * 8
	default:
		return 2 * 4
	}
}

// detectFormat identifies a file by its content, since phones name HEIC files .jpg.
func detectFormat(file io.ReaderAt) (format, error) {
	detected, err := mimetype.DetectReader(newFileReader(file))
	if err != nil {
		return format{}, fmt.Errorf("detect photo format: %w", err)
	}
	if detected.Is("image/webp") && isAnimatedWebP(newFileReader(file)) {
		return format{}, &UnsupportedFormatError{formatName: "Animated WebP"}
	}
	// A subtype, such as animated PNG, is readable as its parent.
	for mediaType := detected; mediaType != nil; mediaType = mediaType.Parent() {
		if accepted, isAccepted := formatsByMediaType[mediaType.String()]; isAccepted {
			return accepted, nil
		}
	}
	if detected.Extension() == "" || detected.Is("text/plain") {
		return format{}, fmt.Errorf("%w: unrecognized content", ErrInvalid)
	}
	name := strings.ToUpper(strings.TrimPrefix(detected.Extension(), "."))
	return format{}, &UnsupportedFormatError{formatName: name}
}
