package testserver

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// SendConcurrently sends requestCount requests at once and returns how many got each status.
func (c *Client) SendConcurrently(t testing.TB, requestCount int, buildRequest func(index int) Request) map[int]int {
	t.Helper()
	responses := make([]Response, requestCount)
	start := make(chan struct{})
	var group errgroup.Group
	for index := range requestCount {
		request := buildRequest(index)
		group.Go(func() (err error) {
			<-start
			responses[index], err = c.Do(t.Context(), request)
			return err
		})
	}
	close(start)
	require.NoError(t, group.Wait())

	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	return countsByStatus
}
