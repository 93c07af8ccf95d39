package dhl

import (
	"time"

	"arribo/server/internal/tracking"
)

const localTimeLayout = "2006-01-02T15:04:05"

type timestamp struct {
	normalized tracking.Timestamp
	// instant reads a local time as UTC, so without hasOffset it is accurate to a day only.
	instant   time.Time
	hasOffset bool
}

// parseTimestamp returns the zero timestamp when text has none of DHL's forms.
func parseTimestamp(text string) timestamp {
	for _, layout := range []string{time.RFC3339, localTimeLayout, time.DateOnly} {
		if instant, err := time.Parse(layout, text); err == nil {
			return timestamp{
				normalized: tracking.Timestamp(instant.Format(layout)),
				instant:    instant,
				hasOffset:  layout == time.RFC3339,
			}
		}
	}
	return timestamp{}
}

func compareTimestamps(a, b string) int {
	return parseTimestamp(a).instant.Compare(parseTimestamp(b).instant)
}
