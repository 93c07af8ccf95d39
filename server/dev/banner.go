package main

import (
	"cmp"
	"fmt"
	"strings"

	"arribo/server/dev/standins"
)

func printBanner(baseURL string, standIns *standins.Set) {
	fmt.Println("Server:", baseURL)
	if standIns.SMTP != nil {
		fmt.Println("Mailbox:", baseURL+"/dev/mail")
	}
	fmt.Println("Stand-ins:", cmp.Or(strings.Join(standIns.Names, ", "), "none"))
}
