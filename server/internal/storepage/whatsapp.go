package storepage

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/shopspring/decimal"

	"arribo/server/internal/storefront"
)

type orderLine struct {
	product  storefront.ProductSummary
	quantity int
}

// formatOrderMessage returns the message that lists an order's lines, its total and pageURL.
func formatOrderMessage(text *messages, lines []orderLine, pageURL string) string {
	total := decimal.Zero
	rows := make([]string, len(lines))
	for index, line := range lines {
		subtotal := line.product.PricePen.Mul(decimal.NewFromInt(int64(line.quantity)))
		total = total.Add(subtotal)
		rows[index] = fmt.Sprintf("%d × %s: %s", line.quantity, line.product.Name, formatPen(subtotal))
	}
	return fmt.Sprintf(text.OrderMessageFormat, strings.Join(rows, "\n"), formatPen(total), pageURL)
}

// buildMessageURL returns the link that opens a WhatsApp chat with an E.164 contactNumber, with
// message ready to send.
func buildMessageURL(contactNumber, message string) string {
	// WhatsApp expects a space as %20. QueryEscape has already turned a literal plus into %2B.
	encodedMessage := strings.ReplaceAll(url.QueryEscape(message), "+", "%20")
	return "https://wa.me/" + strings.TrimPrefix(contactNumber, "+") + "?text=" + encodedMessage
}
