package tracking

import "time"

// Mode determines how old a cached shipment can be, and which share of the quota a lookup can use.
type Mode string

// The values of Mode.
const (
	ModeStandard   Mode = "standard"
	ModeRefresh    Mode = "refresh"
	ModeBackground Mode = "background"
)

// Request is one client's lookup.
type Request struct {
	// TrackingNumber is the text that the client sent.
	TrackingNumber string
	// Language is a two-letter code.
	Language string
	Mode     Mode
	// ClientID is the subject of the per-client limit.
	ClientID string
}

// Result is a shipment and the time at which the carrier returned it.
type Result struct {
	Shipment  Shipment
	FetchedAt time.Time
	// StaleCause is set when an expired cache entry is returned because the carrier could not be called.
	StaleCause error
}
