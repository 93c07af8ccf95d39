package main

import (
	"cmp"
	"fmt"
	"strings"

	"arribo/server/dev/fakedhl"
	"arribo/server/dev/standins"
)

func printBanner(baseURL string, standIns *standins.Set) {
	fmt.Println("Server:", baseURL)
	if standIns.DHL != nil {
		fmt.Println("Tracking numbers:", fakedhl.InTransitNumber, fakedhl.PaymentDueNumber, fakedhl.DeliveredNumber, fakedhl.FailureNumber)
	}
	if standIns.SMTP != nil {
		fmt.Println("Mailbox:", baseURL+"/dev/mail")
	}
	fmt.Println("Stand-ins:", cmp.Or(strings.Join(standIns.Names, ", "), "none"))
}
