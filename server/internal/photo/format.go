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
	// getPeakBytesPerPixel returns the most that decode holds at once for each pixel of file.
	getPeakBytesPerPixel func(file io.ReaderAt, model color.Model) int64
}

var formatsByMediaType = map[string]format{
	"image/jpeg": {jpeg.Decode, jpeg.DecodeConfig, imagemeta.JPEG, getJPEGPeakBytesPerPixel},
	"image/png":  {png.Decode, png.DecodeConfig, imagemeta.PNG, getPNGPeakBytesPerPixel},
	"image/webp": {decodeWebP, webp.DecodeConfig, imagemeta.WebP, getWebPPeakBytesPerPixel},
	"image/gif":  {gif.Decode, gif.DecodeConfig, imagemeta.GIF, getGIFPeakBytesPerPixel},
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
