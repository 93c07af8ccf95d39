package storefront

import "errors"

// Errors that callers map to responses.
var (
	ErrStoreNotFound       = errors.New("store not found")
	ErrProductNotFound     = errors.New("product not found")
	ErrUsernameTaken       = errors.New("username is taken")
	ErrUsernameLocked      = errors.New("username is locked since the store's first publication")
	ErrProductLimitReached = errors.New("store has the maximum number of products")
)
