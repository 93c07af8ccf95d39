package photo

import (
	"errors"
	"fmt"
)

// Errors that callers map to responses.
var (
	ErrNotFound           = errors.New("photo not found")
	ErrInvalid            = errors.New("file is not a readable image")
	ErrTooLarge           = errors.New("photo is too large")
	ErrQuotaExceeded      = errors.New("account has the maximum number of photos")
	ErrBusy               = errors.New("all photo decoders are busy")
	ErrStorageUnavailable = errors.New("object storage is unavailable")
)

// UnsupportedFormatError reports a file of a recognized format that has no decoder.
type UnsupportedFormatError struct {
	// Format is the format's usual name, such as HEIC.
	Format string
}

func (e *UnsupportedFormatError) Error() string {
	return fmt.Sprintf("unsupported photo format %s: expected JPEG, PNG, WebP or GIF", e.Format)
}
