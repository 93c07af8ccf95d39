package photo

import (
	"bytes"
	"image"
	"os"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/test/testimage"
)

func fillPool(t *testing.T, pool *memoryPool) {
	t.Helper()
	for range maxDecodesPerPool {
		_, err := pool.reserve(t.Context(), 1)
		require.NoError(t, err)
	}
}

func TestProcessTimesOutWhileItsPoolIsFull(t *testing.T) {
	for name, file := range map[string][]byte{
		"small photo": testimage.BuildProgressiveJPEG(80, 60),
		"large photo": testimage.BuildProgressiveJPEG(4000, 3000),
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				processor := NewProcessor(time.Minute)
				fillPool(t, processor.smallPool)
				fillPool(t, processor.largePool)

				_, err := processor.Process(t.Context(), bytes.NewReader(file))

				assert.ErrorIs(t, err, ErrBusy)
			})
		})
	}
}

func TestDownscaledPhotoDoesNotWaitForLargePhotos(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		processor := NewProcessor(time.Minute)
		fillPool(t, processor.largePool)

		_, err := processor.Process(t.Context(), bytes.NewReader(testimage.BuildProgressiveJPEG(1600, 1600)))

		assert.NoError(t, err)
	})
}

func TestPeakBytesPerPixelFollowTheCoding(t *testing.T) {
	baselineJPEG := testimage.EncodeJPEG(t, testimage.DrawMarked(80, 60))
	interlacedPNG, err := os.ReadFile("testdata/interlaced_16_bit.png")
	require.NoError(t, err)
	for _, testCase := range []struct {
		name     string
		file     []byte
		expected int64
	}{
		{"baseline JPEG with EXIF", testimage.AddEXIF(t, baselineJPEG, 6), 3},
		{"progressive JPEG", testimage.BuildProgressiveJPEG(80, 60), 15},
		{"JPEG with a fill byte in its header", slices.Concat(baselineJPEG[:3], baselineJPEG[2:]), 15},
		{"8-bit PNG", testimage.EncodePNG(t, testimage.DrawMarked(80, 60)), 4},
		{"16-bit gray PNG", testimage.EncodePNG(t, image.NewGray16(image.Rect(0, 0, 80, 60))), 8},
		{"interlaced 16-bit PNG", interlacedPNG, 14},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			file := bytes.NewReader(testCase.file)
			fileFormat, err := detectFormat(file)
			require.NoError(t, err)
			config, err := fileFormat.decodeConfig(file)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, fileFormat.getPeakBytesPerPixel(file, config.ColorModel))
		})
	}
}
