package photo_test

import (
	"fmt"
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/photo"
	"arribo/server/test/testimage"
)

func decodeRendition(t *testing.T, file []byte, size photo.Size) image.Image {
	t.Helper()
	renditions, err := processFile(t, file)
	require.NoError(t, err)
	return testimage.DecodeJPEG(t, renditions.ContentBySize[size])
}

func TestRenditionDimensions(t *testing.T) {
	for _, testCase := range []struct {
		size             photo.Size
		source, expected image.Point
	}{
		{photo.SizeLarge, image.Pt(1600, 1200), image.Pt(1280, 960)},
		{photo.SizeLarge, image.Pt(80, 60), image.Pt(80, 60)},
		{photo.SizeLarge, image.Pt(1, 20_000), image.Pt(1, 1280)},
		{photo.SizeMedium, image.Pt(1200, 1600), image.Pt(540, 720)},
		{photo.SizeThumbnail, image.Pt(1600, 1200), image.Pt(400, 400)},
		{photo.SizeThumbnail, image.Pt(20_000, 1), image.Pt(400, 400)},
		{photo.SizePreview, image.Pt(1, 1), image.Pt(600, 600)},
		{photo.SizePreview, image.Pt(200, 1600), image.Pt(600, 600)},
	} {
		t.Run(fmt.Sprint(testCase.size, testCase.source), func(t *testing.T) {
			file := testimage.EncodeJPEG(t, testimage.DrawMarked(testCase.source.X, testCase.source.Y))

			assert.Equal(t, testCase.expected, decodeRendition(t, file, testCase.size).Bounds().Size())
		})
	}
}

func TestRenditionAppliesEXIFOrientation(t *testing.T) {
	landscape, portrait := image.Pt(80, 60), image.Pt(60, 80)
	file := testimage.EncodeJPEG(t, testimage.DrawMarked(80, 60))
	for orientation, expected := range map[uint16]struct {
		corner     testimage.Corner
		dimensions image.Point
	}{
		1: {testimage.TopLeft, landscape},
		2: {testimage.TopRight, landscape},
		3: {testimage.BottomRight, landscape},
		4: {testimage.BottomLeft, landscape},
		5: {testimage.TopLeft, portrait},
		6: {testimage.TopRight, portrait},
		7: {testimage.BottomRight, portrait},
		8: {testimage.BottomLeft, portrait},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			large := decodeRendition(t, testimage.AddEXIF(t, file, orientation), photo.SizeLarge)

			assert.Equal(t, expected.dimensions, large.Bounds().Size())
			assert.Equal(t, expected.corner, testimage.FindMarkedCorner(large))
		})
	}
}

func TestRenditionFlattensTransparencyOnWhite(t *testing.T) {
	file := testimage.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 700, 700)))

	for _, size := range photo.Sizes {
		t.Run(string(size), func(t *testing.T) {
			assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeRendition(t, file, size).At(300, 300)))
		})
	}
}

func TestPreviewOfNoiseIsUnder300Kilobytes(t *testing.T) {
	renditions, err := processFile(t, testimage.EncodePNG(t, testimage.DrawNoise(photo.PreviewSide, photo.PreviewSide)))

	require.NoError(t, err)
	assert.Less(t, len(renditions.ContentBySize[photo.SizePreview]), 300_000)
}

func TestRenditionKeepsWhiteOfLossyWebP(t *testing.T) {
	large := decodeRendition(t, readFixture(t, "lossy_white.webp"), photo.SizeLarge)

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(large.At(8, 8)))
}
