package photo

import (
	"bytes"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/test/testimage"
)

func TestProcessTimesOutWhileBudgetIsReserved(t *testing.T) {
	file := testimage.EncodeJPEG(t, testimage.DrawMarked(80, 60))
	for name, reservations := range map[string][]int64{
		"by one largest decode": {maxDecodeBytes},
		"by four small decodes": {1, 1, 1, 1},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				processor := NewProcessor(time.Minute)
				for _, decodeBytes := range reservations {
					_, err := processor.reserveMemory(t.Context(), decodeBytes)
					require.NoError(t, err)
				}

				_, err := processor.Process(t.Context(), bytes.NewReader(file))

				assert.ErrorIs(t, err, ErrBusy)
			})
		})
	}
}
