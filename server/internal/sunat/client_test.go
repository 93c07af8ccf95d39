package sunat

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/exchangerate"
)

const validBody = "05/03/2027|3.512|3.519|"

func fetchFromHandler(t *testing.T, handler http.HandlerFunc) (exchangerate.DailyRate, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	return NewClient(server.URL).FetchRate(t.Context())
}

func fetchResponse(t *testing.T, status int, body string) (exchangerate.DailyRate, error) {
	t.Helper()
	return fetchFromHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	})
}

func TestFetchRateReadsDateBuyAndSell(t *testing.T) {
	for name, testCase := range map[string]struct{ body, expected string }{
		"day first":             {validBody, "2027-03-05 3.512 3.519"},
		"trailing newline":      {validBody + "\r\n", "2027-03-05 3.512 3.519"},
		"dropped zeros":         {"05/03/2027|3.99|4|", "2027-03-05 3.99 4"},
		"buy equal to the sell": {"05/03/2027|3.5|3.5|", "2027-03-05 3.5 3.5"},
	} {
		t.Run(name, func(t *testing.T) {
			rate, err := fetchResponse(t, http.StatusOK, testCase.body)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, fmt.Sprintf("%s %s %s", rate.Date.Format(time.DateOnly), rate.Buy, rate.Sell))
		})
	}
}

func TestFetchRateRefusesAnInvalidBody(t *testing.T) {
	for name, body := range map[string]string{
		"firewall page":  "<html><body>Request Rejected</body></html>",
		"empty":          "",
		"truncated":      "05/03/2027|3.5|3.51",
		"missing prices": "05/03/2027|||",
		"zero prices":    "05/03/2027|0.000|0.000|",
		"exponent":       "05/03/2027|3.5|1e999999999|",
		"swapped prices": "05/03/2027|3.519|3.512|",
		"invalid date":   "31/02/2027|3.512|3.519|",
		"oversized":      strings.Repeat(validBody, 10_000),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := fetchResponse(t, http.StatusOK, body)

			assert.ErrorContains(t, err, "parse SUNAT response")
		})
	}
}

func TestFetchRateRefusesAnErrorStatus(t *testing.T) {
	_, err := fetchResponse(t, http.StatusBadGateway, validBody)

	assert.ErrorContains(t, err, "expected status 200, got 502")
}

func TestFetchRateIdentifiesTheProduct(t *testing.T) {
	_, err := fetchFromHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Contains(t, request.UserAgent(), "Arribo")
		fmt.Fprint(writer, validBody)
	})

	require.NoError(t, err)
}

func FuzzParseRate(f *testing.F) {
	f.Add(validBody)
	f.Add("05/03/2027|3.99|4|\n")
	f.Add("<html></html>")
	f.Fuzz(func(t *testing.T, body string) {
		rate, err := parseRate(body)
		if err != nil {
			return
		}
		reparsed, err := parseRate(fmt.Sprintf("%s|%s|%s|", rate.Date.Format(dateLayout), rate.Buy, rate.Sell))
		require.NoError(t, err)
		require.True(t, reparsed.Equal(rate))
	})
}
