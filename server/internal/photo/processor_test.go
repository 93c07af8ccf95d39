package photo_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"image"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/photo"
	"arribo/server/test/testimage"
)

// fixtureNames are encodings of testimage.DrawMarked(80, 60).
var fixtureNames = []string{
	"progressive.jpg", "cmyk.jpg", "interlaced_16_bit.png", "palette.png", "lossy.webp", "lossless.webp", "animated.gif",
}

var baselineFrameMarker, progressiveFrameMarker = []byte{0xFF, 0xC0}, []byte{0xFF, 0xC2}

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	file, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return file
}

func processFile(t *testing.T, file []byte) (photo.Renditions, error) {
	return photo.NewProcessor(time.Minute).Process(t.Context(), bytes.NewReader(file))
}

// declareJPEGDimensions changes the dimensions in a file's frame header, and none of its pixels.
func declareJPEGDimensions(file []byte, width, height uint16) []byte {
	_, frameHeader, _ := bytes.Cut(file, baselineFrameMarker)
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return file
}

func TestProcessDecodesEveryAcceptedFormat(t *testing.T) {
	for _, name := range fixtureNames {
		t.Run(name, func(t *testing.T) {
			large := decodeRendition(t, readFixture(t, name), photo.SizeLarge)

			assert.Equal(t, image.Pt(80, 60), large.Bounds().Size())
			assert.Equal(t, testimage.TopLeft, testimage.FindMarkedCorner(large))
		})
	}
}

func TestProcessNamesUnsupportedFormat(t *testing.T) {
	for expectedFormat, file := range map[string]string{
		"HEIC":          testimage.HEICHeader,
		"AVIF":          "\x00\x00\x00\x1cftypavif\x00\x00\x00\x00avifmif1miaf",
		"Animated WebP": string(readFixture(t, "animated.webp")),
		"TIFF":          "II*\x00\x08\x00\x00\x00",
		"PDF":           "%PDF-1.7\n",
		"SVG":           `<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>`,
	} {
		t.Run(expectedFormat, func(t *testing.T) {
			_, err := processFile(t, []byte(file))

			var unsupported *photo.UnsupportedFormatError
			require.ErrorAs(t, err, &unsupported)
			assert.Equal(t, expectedFormat, unsupported.PhotoFormat())
		})
	}
}

func TestProcessRejectsUnreadableFile(t *testing.T) {
	files := map[string][]byte{"empty": nil, "text": []byte("hello")}
	for _, name := range fixtureNames {
		file := readFixture(t, name)
		files["truncated "+name] = file[:len(file)/3]
	}
	for name, file := range files {
		t.Run(name, func(t *testing.T) {
			_, err := processFile(t, file)

			assert.ErrorIs(t, err, photo.ErrInvalid)
		})
	}
}

func TestProcessRejectsOversizedDimensionsBeforeDecoding(t *testing.T) {
	marked := testimage.DrawMarked(80, 60)
	cmyk := declareJPEGDimensions(readFixture(t, "cmyk.jpg"), 7000, 5000)
	for name, file := range map[string][]byte{
		"over 50 megapixels":                      declareJPEGDimensions(testimage.EncodeJPEG(t, marked), 10_000, 5001),
		"side over 20,000 pixels":                 declareJPEGDimensions(testimage.EncodeJPEG(t, marked), 10, 20_001),
		"progressive CMYK over the memory budget": bytes.Replace(cmyk, baselineFrameMarker, progressiveFrameMarker, 1),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := processFile(t, file)

			assert.ErrorIs(t, err, photo.ErrTooLarge)
		})
	}
}

func FuzzProcess(f *testing.F) {
	for _, name := range fixtureNames {
		f.Add(readFixture(f, name))
	}
	f.Add(testimage.AddEXIF(f, testimage.EncodeJPEG(f, testimage.DrawMarked(16, 8)), 6))
	f.Add([]byte(testimage.HEICHeader))

	f.Fuzz(func(t *testing.T, file []byte) {
		// Each fuzzing worker is a process with its own memory budget.
		if config, _, err := image.DecodeConfig(bytes.NewReader(file)); err == nil && config.Width*config.Height > 1_000_000 {
			return
		}
		renditions, err := processFile(t, file)
		if err != nil {
			isRejection := errors.Is(err, photo.ErrInvalid) || errors.Is(err, photo.ErrUnsupportedFormat) || errors.Is(err, photo.ErrTooLarge)
			require.True(t, isRejection, "unexpected error: %v", err)
			return
		}
		large := testimage.DecodeJPEG(t, renditions.ContentBySize[photo.SizeLarge])
		assert.Equal(t, image.Pt(renditions.Width, renditions.Height), large.Bounds().Size())
	})
}
