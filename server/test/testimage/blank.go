package testimage

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"hash/crc32"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// BuildProgressiveJPEG returns a gray JPEG in the coding that takes the most memory to decode:
// progressive, without chroma subsampling. The standard library cannot encode it.
func BuildProgressiveJPEG(width, height int) []byte {
	buildSegment := func(marker byte, payload ...byte) []byte {
		return append(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2)), payload...)
	}
	quantizationTable := buildSegment(0xDB, append([]byte{0}, bytes.Repeat([]byte{1}, 64)...)...)
	frameHeader := buildSegment(0xC2, 8, byte(height>>8), byte(height), byte(width>>8), byte(width), 3, 1, 0x11, 0, 2, 0x11, 0, 3, 0x11, 0)
	// The table has one code, the bit 0, which repeats the previous block's value.
	huffmanTable := buildSegment(0xC4, append([]byte{0, 1}, make([]byte, 16)...)...)
	scanHeader := buildSegment(0xDA, 3, 1, 0, 2, 0, 3, 0, 0, 0, 0)
	blockCount := 3 * ((width + 7) / 8) * ((height + 7) / 8)
	return slices.Concat([]byte{0xFF, 0xD8}, quantizationTable, frameHeader, huffmanTable, scanHeader,
		make([]byte, (blockCount+7)/8), []byte{0xFF, 0xD9})
}

// BuildInterlaced16BitPNG returns a transparent PNG in the coding that takes the most memory to
// decode. The standard library cannot encode it. Both dimensions must be multiples of 8.
func BuildInterlaced16BitPNG(t testing.TB, width, height int) []byte {
	t.Helper()
	// The seven interlacing passes split every 8 rows into 15, each with its own filter byte.
	const bytesPerPixel, filterBytesPerEightRows = 8, 15
	eightRows := make([]byte, 8*width*bytesPerPixel+filterBytesPerEightRows)
	var pixels bytes.Buffer
	compressor := zlib.NewWriter(&pixels)
	for range height / 8 {
		_, err := compressor.Write(eightRows)
		require.NoError(t, err)
	}
	require.NoError(t, compressor.Close())

	encodeInteger := func(value int) []byte { return binary.BigEndian.AppendUint32(nil, uint32(value)) }
	buildChunk := func(name string, payload []byte) []byte {
		body := append([]byte(name), payload...)
		return slices.Concat(encodeInteger(len(payload)), body, encodeInteger(int(crc32.ChecksumIEEE(body))))
	}
	const bitDepth, colorTypeRGBA, interlaceAdam7 = 16, 6, 1
	header := slices.Concat(encodeInteger(width), encodeInteger(height), []byte{bitDepth, colorTypeRGBA, 0, 0, interlaceAdam7})
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n"), buildChunk("IHDR", header), buildChunk("IDAT", pixels.Bytes()), buildChunk("IEND", nil))
}
