package photo

import (
	"bufio"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"io"
)

const (
	// maxDecodeBytes fits MaxPixelCount in every accepted coding but progressive CMYK and RGB JPEG.
	maxDecodeBytes    = 750_000_000
	rgbaBytesPerPixel = 4
)

// estimateMemory returns the most bytes that converting file holds at once, or an error for
// dimensions past a limit. It reads only the file's header.
func estimateMemory(file io.ReaderAt, fileFormat format) (int64, error) {
	config, err := fileFormat.decodeConfig(newFileReader(file))
	if err != nil {
		return 0, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	if config.Width < 1 || config.Height < 1 {
		return 0, fmt.Errorf("%w: dimensions are %dx%d", ErrInvalid, config.Width, config.Height)
	}
	bytesPerPixel := fileFormat.getPeakBytesPerPixel(file, config.ColorModel)
	pixelLimit := min(MaxPixelCount, maxDecodeBytes/bytesPerPixel)
	pixelCount := int64(config.Width) * int64(config.Height)
	if max(config.Width, config.Height) > MaxSide || pixelCount > pixelLimit {
		return 0, fmt.Errorf("%w: expected at most %d pixels and %d per side, got %dx%d",
			ErrTooLarge, pixelLimit, MaxSide, config.Width, config.Height)
	}
	return pixelCount*bytesPerPixel + estimateRenditionBytes(config), nil
}

// estimateRenditionBytes counts the first resampling pass and two copies of SizeLarge.
func estimateRenditionBytes(config image.Config) int64 {
	rowCount := min(config.Width, config.Height) + 2*LargeMaxSide
	return int64(rowCount) * LargeMaxSide * rgbaBytesPerPixel
}

// getJPEGPeakBytesPerPixel assumes no chroma subsampling.
func getJPEGPeakBytesPerPixel(file io.ReaderAt, model color.Model) int64 {
	// A progressive decode keeps a 4-byte coefficient beside each sample.
	var bytesPerSample int64 = 5
	if isSequentialJPEG(file) {
		bytesPerSample = 1
	}
	switch model {
	case color.GrayModel:
		return bytesPerSample
	case color.YCbCrModel:
		return 3 * bytesPerSample
	case color.RGBAModel:
		return 3*bytesPerSample + rgbaBytesPerPixel
	default:
		return 4*bytesPerSample + rgbaBytesPerPixel
	}
}

// isSequentialJPEG reads the coding process, which jpeg.DecodeConfig does not return. It reports
// false for any irregular header, since the decoder skips over those in ways of its own.
func isSequentialJPEG(file io.ReaderAt) bool {
	const (
		baselineFrame, extendedFrame                     = 0xFFC0, 0xFFC1
		huffmanTable, quantizationTable, restartInterval = 0xFFC4, 0xFFDB, 0xFFDD
		firstApplication, lastApplication, comment       = 0xFFE0, 0xFFEF, 0xFFFE
	)
	reader := bufio.NewReader(newFileReader(file))
	var segment struct{ Marker, Length uint16 }
	// The start-of-image marker and a segment's length field, which counts itself, take 2 bytes each.
	for skippedBytes := 2; ; skippedBytes = int(segment.Length) - 2 {
		if _, err := reader.Discard(skippedBytes); err != nil || binary.Read(reader, binary.BigEndian, &segment) != nil {
			return false
		}
		marker := segment.Marker
		isTable := marker == huffmanTable || marker == quantizationTable || marker == restartInterval
		isMetadata := marker == comment || (marker >= firstApplication && marker <= lastApplication)
		if !isTable && !isMetadata {
			return marker == baselineFrame || marker == extendedFrame
		}
	}
}

func getPNGPeakBytesPerPixel(file io.ReaderAt, model color.Model) int64 {
	var bytesPerPixel int64 = rgbaBytesPerPixel
	// A gray file with a transparent color is decoded as RGBA, which its color model does not say.
	if model == color.RGBA64Model || model == color.NRGBA64Model || model == color.Gray16Model {
		bytesPerPixel *= 2
	}
	if isSequentialPNG(file) {
		return bytesPerPixel
	}
	// The last two interlacing passes, a quarter and a half of the image, are held beside it.
	return bytesPerPixel * 7 / 4
}

// isSequentialPNG reads the interlace method, which png.DecodeConfig does not return.
func isSequentialPNG(file io.ReaderAt) bool {
	const chunkNameOffset, interlaceMethodOffset = 12, 28
	var header [interlaceMethodOffset + 1]byte
	_, err := file.ReadAt(header[:], 0)
	return err == nil && string(header[chunkNameOffset:chunkNameOffset+4]) == "IHDR" && header[interlaceMethodOffset] == 0
}

// getWebPPeakBytesPerPixel assumes a lossy file, whose alpha plane passes through two RGBA buffers.
func getWebPPeakBytesPerPixel(io.ReaderAt, color.Model) int64 { return 11 }

// getGIFPeakBytesPerPixel assumes an interlaced file, whose palette indexes are held twice.
func getGIFPeakBytesPerPixel(io.ReaderAt, color.Model) int64 { return 2 }
