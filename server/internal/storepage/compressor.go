package storepage

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"sync"
)

// compressor reuses gzip writers, each of which allocates about 1 MB.
type compressor struct {
	writers sync.Pool
}

func newCompressor(level int) *compressor {
	return &compressor{writers: sync.Pool{New: func() any {
		// Only an invalid level is an error.
		writer, _ := gzip.NewWriterLevel(nil, level)
		return writer
	}}}
}

// compress returns a gzip-encoded copy of source.
func (c *compressor) compress(source *document) (*document, error) {
	writer := c.writers.Get().(*gzip.Writer)
	defer c.writers.Put(writer)

	var body bytes.Buffer
	writer.Reset(&body)
	_, writeErr := writer.Write(source.body)
	if err := errors.Join(writeErr, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress %s body: %w", source.contentType, err)
	}
	// The clone drops the buffer's spare capacity, which the page cache would otherwise retain.
	return &document{contentType: source.contentType, body: bytes.Clone(body.Bytes()), isCompressed: true, entityTag: source.entityTag}, nil
}
