package photo

import (
	"image"
	"io"
	"math"

	"github.com/bep/imagemeta"
	"golang.org/x/image/webp"
)

// decodeWebP corrects the colors of a lossy WebP. Its samples have the limited range of video,
// which image.YCbCr reads as full range, so a white background would come out gray.
func decodeWebP(content io.Reader) (image.Image, error) {
	decoded, err := webp.Decode(content)
	switch lossy := decoded.(type) {
	case *image.YCbCr:
		expandToFullRange(lossy)
	case *image.NYCbCrA:
		expandToFullRange(&lossy.YCbCr)
	}
	return decoded, err
}

func expandToFullRange(limited *image.YCbCr) {
	expandSamples(limited.Y, 16, 235)
	expandSamples(limited.Cb, 16, 240)
	expandSamples(limited.Cr, 16, 240)
}

// expandSamples maps the range from low to high onto 0 to 255, in place.
func expandSamples(samples []uint8, low, high float64) {
	var expanded [256]uint8
	for sample := range expanded {
		fraction := (float64(sample) - low) / (high - low)
		expanded[sample] = uint8(math.Round(255 * min(max(fraction, 0), 1)))
	}
	for index, sample := range samples {
		samples[index] = expanded[sample]
	}
}

func isAnimatedWebP(content io.ReadSeeker) bool {
	metadata, err := imagemeta.Decode(imagemeta.Options{R: content, ImageFormat: imagemeta.WebP, Sources: imagemeta.CONFIG})
	return err == nil && metadata.ImageConfig.FrameCount > 1
}
