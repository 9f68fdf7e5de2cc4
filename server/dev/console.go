package main

import (
	"fmt"
	"net"

	"billwren/dev/fakemail"
	"billwren/dev/seed"
	"billwren/internal/config"
)

// printAddresses writes the line that the acceptance tests read.
func printAddresses(apiListener, controlListener net.Listener) {
	fmt.Printf("Billwren API: %s  Control API: %s\n", buildLoopbackURL(apiListener), buildLoopbackURL(controlListener))
}

func printLogins(settings config.Config) error {
	data, err := seed.ReadFile(seedPath)
	if err != nil {
		return err
	}
	fmt.Printf("Inbound SMTP: %s\n", settings.InboundSMTPAddress)
	fmt.Println("Preview: http://localhost:8081")
	fmt.Println("Test logins (each sign-in code is printed here):")
	for _, business := range data.Businesses {
		for _, member := range business.Members {
			fmt.Printf("  %-22s %-9s %s\n", member.Email, member.Role, business.Name)
		}
	}
	return nil
}

func printSignInCode(message fakemail.Message) {
	if code := message.FindSignInCode(); code != "" {
		fmt.Printf("Sign-in code for %s: %s\n", message.To, code)
	}
}
