package photo

import (
	"context"
	"fmt"
	"io"
	"time"
)

// The limits of an uploaded file.
const (
	MaxFileBytes  = 10 << 20
	MaxPixelCount = 50_000_000
	// MaxSide bounds the resampling tables, which grow with a side's length and not with the area.
	MaxSide = 20_000
)

const (
	smallPoolBytes = 100_000_000
	// maxSmallPhotoBytes fits a photo that the app has downscaled, even as a progressive JPEG.
	maxSmallPhotoBytes = 60_000_000
	// The largest decodes need no more for their renditions: their working buffers are garbage by then.
	largePoolBytes = maxDecodeBytes
	// MemoryBudgetBytes is the memory that a Processor shares among its concurrent calls.
	MemoryBudgetBytes = smallPoolBytes + largePoolBytes
)

// Processor turns uploaded files into renditions within a fixed memory budget. Small and large
// photos have a pool each, so that a photo from the app never waits behind full-size ones.
type Processor struct {
	smallPool, largePool *memoryPool
	timeout              time.Duration
}

// NewProcessor returns a Processor that fails with ErrBusy when waiting for memory and decoding
// take longer than timeout.
func NewProcessor(timeout time.Duration) *Processor {
	return &Processor{smallPool: newMemoryPool(smallPoolBytes), largePool: newMemoryPool(largePoolBytes), timeout: timeout}
}

// Process validates and decodes a file, and returns it upright in every size.
func (p *Processor) Process(ctx context.Context, file io.ReaderAt) (Renditions, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, p.timeout, ErrBusy)
	defer cancel()

	fileFormat, err := detectFormat(file)
	if err != nil {
		return Renditions{}, err
	}
	requiredBytes, err := estimateMemory(file, fileFormat)
	if err != nil {
		return Renditions{}, err
	}
	release, err := p.selectPool(requiredBytes).reserve(ctx, requiredBytes)
	if err != nil {
		return Renditions{}, err
	}
	defer release()
	return convertFile(ctx, file, fileFormat)
}

func (p *Processor) selectPool(requiredBytes int64) *memoryPool {
	if requiredBytes <= maxSmallPhotoBytes {
		return p.smallPool
	}
	return p.largePool
}

func convertFile(ctx context.Context, file io.ReaderAt, fileFormat format) (Renditions, error) {
	source, err := fileFormat.decode(contextReader{ctx, newFileReader(file)})
	if ctx.Err() != nil {
		return Renditions{}, context.Cause(ctx)
	}
	if err != nil {
		return Renditions{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	// The first frame of a GIF can be empty although its canvas is not.
	if source.Bounds().Empty() {
		return Renditions{}, fmt.Errorf("%w: image has no pixels", ErrInvalid)
	}
	return createRenditions(source, readOrientation(newFileReader(file), fileFormat.metadataFormat))
}

func newFileReader(file io.ReaderAt) io.ReadSeeker {
	return io.NewSectionReader(file, 0, MaxFileBytes)
}

// contextReader interrupts a decoder when ctx ends. A progressive JPEG with thousands of scans
// would otherwise hold its reservation for hours.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
