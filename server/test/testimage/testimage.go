// Package testimage builds image files for tests and benchmarks.
package testimage

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Corner names a quadrant of an image.
type Corner string

// The quadrants of an image.
const (
	TopLeft     Corner = "top left"
	TopRight    Corner = "top right"
	BottomLeft  Corner = "bottom left"
	BottomRight Corner = "bottom right"
)

// HEICHeader is the start of a photo that an iPhone saves in its default format.
const HEICHeader = "\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"

// DrawMarked returns a blue image whose top left quadrant is red.
func DrawMarked(width, height int) image.Image {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, canvas.Rect, image.NewUniform(color.RGBA{B: 255, A: 255}), image.Point{}, draw.Src)
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.RGBA{R: 255, A: 255}), image.Point{}, draw.Src)
	return canvas
}

// FindMarkedCorner returns the red quadrant of an image that DrawMarked drew.
func FindMarkedCorner(marked image.Image) Corner {
	quarter := marked.Bounds().Size().Div(4)
	for corner, center := range map[Corner]image.Point{TopLeft: {1, 1}, TopRight: {3, 1}, BottomLeft: {1, 3}, BottomRight: {3, 3}} {
		if red, _, blue, _ := marked.At(center.X*quarter.X, center.Y*quarter.Y).RGBA(); red > blue {
			return corner
		}
	}
	return ""
}

// DrawNoise returns saturated random pixels, the content that JPEG compresses worst.
func DrawNoise(width, height int) image.Image {
	random := rand.New(rand.NewPCG(1, 2))
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	for index := range canvas.Pix {
		isAlpha := index%4 == 3
		if isAlpha || random.IntN(2) == 1 {
			canvas.Pix[index] = 255
		}
	}
	return canvas
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, source, nil))
	return file.Bytes()
}

// EncodePNG returns source as a PNG file.
func EncodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, source))
	return file.Bytes()
}

// DecodeJPEG requires file to be a JPEG and returns its image.
func DecodeJPEG(t testing.TB, file []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return decoded
}

// AddEXIF returns a JPEG file with an orientation tag and the GPS latitude of Lima.
func AddEXIF(t testing.TB, jpegFile []byte, orientation uint16) []byte {
	t.Helper()
	// A little-endian TIFF structure in 16-bit words. An entry is a tag, a type, a count and a value.
	directories, err := binary.Append([]byte("Exif\x00\x00II"), binary.LittleEndian, []uint16{
		42, 8, 0, // The first directory is at offset 8.
		2,
		0x0112, 3, 1, 0, orientation, 0,
		0x8825, 4, 1, 0, 38, 0, // The GPS directory is at offset 38.
		0, 0,
		2,
		0x0001, 2, 2, 0, 'S', 0,
		0x0002, 5, 3, 0, 68, 0, // The latitude is at offset 68.
		0, 0,
		12, 0, 1, 0, 2, 0, 1, 0, 36, 0, 1, 0,
	})
	require.NoError(t, err)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(directories)+2))
	return slices.Concat(jpegFile[:2], segmentHeader, directories, jpegFile[2:])
}
