package photo

import (
	"context"
	"fmt"
	"image"
	"io"
	"runtime/debug"
	"time"

	"golang.org/x/sync/semaphore"
)

// The limits of an uploaded file.
const (
	MaxFileBytes  = 10 << 20
	MaxPixelCount = 50_000_000
	// MaxSide bounds the resampling tables, which grow with a side's length and not with the area.
	MaxSide = 20_000
)

const (
	// maxDecodeBytes fits MaxPixelCount in every accepted format but CMYK and RGB-coded JPEG.
	maxDecodeBytes = 800_000_000
	// renditionBytes is the memory that downscaling and encoding one photo takes.
	renditionBytes = 60_000_000
	// MemoryBudgetBytes is the memory that a Processor shares among its concurrent calls.
	MemoryBudgetBytes    = maxDecodeBytes + renditionBytes
	maxConcurrentDecodes = 4
	// largeDecodeBytes is above what a photo that the app has downscaled takes.
	largeDecodeBytes = 100_000_000
)

// Processor turns uploaded files into renditions within a fixed memory budget.
type Processor struct {
	memory  *semaphore.Weighted
	timeout time.Duration
}

// NewProcessor returns a Processor that fails with ErrBusy when waiting for memory and decoding
// take longer than timeout.
func NewProcessor(timeout time.Duration) *Processor {
	return &Processor{memory: semaphore.NewWeighted(MemoryBudgetBytes), timeout: timeout}
}

// Process validates and decodes a file, and returns it upright in every size.
func (p *Processor) Process(ctx context.Context, file io.ReaderAt) (Renditions, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, p.timeout, ErrBusy)
	defer cancel()

	fileFormat, err := detectFormat(file)
	if err != nil {
		return Renditions{}, err
	}
	config, err := fileFormat.decodeConfig(newFileReader(file))
	if err != nil {
		return Renditions{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	decodeBytes, err := estimateDecodeBytes(fileFormat, config)
	if err != nil {
		return Renditions{}, err
	}
	release, err := p.reserveMemory(ctx, decodeBytes)
	if err != nil {
		return Renditions{}, err
	}
	defer release()
	return convertFile(ctx, file, fileFormat)
}

// estimateDecodeBytes returns the peak memory of decoding, or an error for dimensions past a limit.
func estimateDecodeBytes(fileFormat format, config image.Config) (int64, error) {
	if config.Width < 1 || config.Height < 1 {
		return 0, fmt.Errorf("%w: dimensions are %dx%d", ErrInvalid, config.Width, config.Height)
	}
	bytesPerPixel := fileFormat.getPeakBytesPerPixel(config.ColorModel)
	pixelLimit := min(MaxPixelCount, maxDecodeBytes/bytesPerPixel)
	pixelCount := int64(config.Width) * int64(config.Height)
	if max(config.Width, config.Height) > MaxSide || pixelCount > pixelLimit {
		return 0, fmt.Errorf("%w: expected at most %d pixels and %d per side, got %dx%d",
			ErrTooLarge, pixelLimit, MaxSide, config.Width, config.Height)
	}
	return pixelCount * bytesPerPixel, nil
}

func (p *Processor) reserveMemory(ctx context.Context, decodeBytes int64) (release func(), err error) {
	reservedBytes := max(decodeBytes+renditionBytes, MemoryBudgetBytes/maxConcurrentDecodes)
	if p.memory.Acquire(ctx, reservedBytes) != nil {
		return nil, context.Cause(ctx)
	}
	return func() {
		if decodeBytes > largeDecodeBytes {
			// Otherwise the next decode allocates before the collector has freed this one.
			debug.FreeOSMemory()
		}
		p.memory.Release(reservedBytes)
	}, nil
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
