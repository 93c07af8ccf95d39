package photo

import (
	"errors"
	"fmt"
)

// Errors that callers map to responses.
var (
	ErrNotFound           = errors.New("photo not found")
	ErrInvalid            = errors.New("file is not a readable image")
	ErrUnsupportedFormat  = errors.New("unsupported photo format: expected JPEG, PNG, WebP or GIF")
	ErrTooLarge           = errors.New("photo exceeds the limit of file size or dimensions")
	ErrQuotaExceeded      = errors.New("account has the maximum number of photos")
	ErrBusy               = errors.New("all photo decoders are busy")
	ErrStorageUnavailable = errors.New("object storage is unavailable")
)

// UnsupportedFormatError reports a file of a recognized format that has no decoder.
type UnsupportedFormatError struct {
	formatName string
}

func (e *UnsupportedFormatError) Error() string {
	return fmt.Sprintf("%s, got %s", ErrUnsupportedFormat, e.formatName)
}

func (e *UnsupportedFormatError) Unwrap() error { return ErrUnsupportedFormat }

// PhotoFormat returns the format's usual name, such as HEIC.
func (e *UnsupportedFormatError) PhotoFormat() string { return e.formatName }
