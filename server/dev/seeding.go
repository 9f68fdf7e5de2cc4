package main

import (
	"context"
	"errors"
	"fmt"
	"net"

	"billwren/dev/control"
	"billwren/dev/seed"
)

const seedPath = "../dev/seed.json"

// seedIfEmpty replays the seed into a database that has no business. It ignores the end of ctx, since an
// interrupted replay would leave a partial history.
func seedIfEmpty(ctx context.Context, controller *control.Controller) error {
	businesses, err := controller.App.Accounts.ListAllBusinesses(ctx)
	if err != nil || len(businesses) > 0 {
		return err
	}
	data, err := seed.ReadFile(seedPath)
	if err != nil {
		return err
	}
	fmt.Println("Creating the sample businesses and 90 days of history...")

	// The card processor confirms top-ups through the webhook, so the replay needs an API of its own.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	controller.Processor.SetWebhookURL(buildWebhookURL(listener))
	replayContext, stopAPI := context.WithCancel(context.WithoutCancel(ctx))
	serveResult := make(chan error, 1)
	go func() { serveResult <- controller.App.ServeAPI(replayContext, listener) }()
	err = seed.Replay(replayContext, controller, data)
	stopAPI()
	return errors.Join(err, <-serveResult)
}
