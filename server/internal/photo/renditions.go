package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"

	"github.com/disintegration/imaging"
)

const (
	largeJPEGQuality = 75
	// A phone shows the smaller sizes at two pixels a point, which hides the artifacts.
	phoneJPEGQuality = 65
	// At this quality even random noise stays under the 300 KB that WhatsApp allows a preview.
	previewJPEGQuality = 70
	// From this side on, averaging is enough against aliasing, and reads a quarter as many samples.
	minAveragedSide = 3 * LargeMaxSide
)

// Renditions is a photo encoded as JPEG in every size, without metadata.
type Renditions struct {
	// Width and Height are the dimensions of SizeLarge.
	Width, Height int
	ContentBySize map[Size][]byte
}

func createRenditions(source image.Image, orientation uint16) (Renditions, error) {
	// Downscaling comes first so that no other step copies the full-size image.
	large := imaging.Fit(source, LargeMaxSide, LargeMaxSide, selectFilter(source.Bounds()))
	large = applyOrientation(large, orientation)
	shortSide := min(large.Rect.Dx(), large.Rect.Dy())
	square := imaging.CropCenter(large, shortSide, shortSide)
	thumbnail := imaging.Resize(square, ThumbnailSide, ThumbnailSide, imaging.CatmullRom)
	medium := imaging.Fit(large, MediumMaxSide, MediumMaxSide, imaging.CatmullRom)
	preview := imaging.Fit(medium, PreviewSide, PreviewSide, imaging.CatmullRom)

	renditions := Renditions{Width: large.Rect.Dx(), Height: large.Rect.Dy(), ContentBySize: map[Size][]byte{}}
	for _, rendition := range []struct {
		size    Size
		canvas  *image.RGBA
		quality int
	}{
		{SizeLarge, centerOnWhite(large, large.Rect), largeJPEGQuality},
		{SizeMedium, centerOnWhite(medium, medium.Rect), phoneJPEGQuality},
		{SizeThumbnail, centerOnWhite(thumbnail, thumbnail.Rect), phoneJPEGQuality},
		{SizePreview, centerOnWhite(preview, image.Rect(0, 0, PreviewSide, PreviewSide)), previewJPEGQuality},
	} {
		var content bytes.Buffer
		if err := jpeg.Encode(&content, rendition.canvas, &jpeg.Options{Quality: rendition.quality}); err != nil {
			return Renditions{}, fmt.Errorf("encode size %s: %w", rendition.size, err)
		}
		renditions.ContentBySize[rendition.size] = content.Bytes()
	}
	return renditions, nil
}

func selectFilter(sourceBounds image.Rectangle) imaging.ResampleFilter {
	if max(sourceBounds.Dx(), sourceBounds.Dy()) >= minAveragedSide {
		return imaging.Box
	}
	return imaging.CatmullRom
}

// centerOnWhite draws source in the center of a white canvas, which flattens its transparency.
func centerOnWhite(source *image.NRGBA, canvasBounds image.Rectangle) *image.RGBA {
	canvas := image.NewRGBA(canvasBounds)
	draw.Draw(canvas, canvasBounds, image.White, image.Point{}, draw.Src)
	offset := canvasBounds.Size().Sub(source.Rect.Size()).Div(2)
	draw.Draw(canvas, source.Rect.Add(offset), source, image.Point{}, draw.Over)
	return canvas
}
