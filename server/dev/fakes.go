package main

import (
	"crypto/rand"
	"maps"
	"net/http/httptest"
	"path/filepath"

	"billwren/dev/fakemail"
	"billwren/dev/fakeprocessor"
	"billwren/dev/fakepush"
	"billwren/dev/fakestorage"
)

const dataDirectory = ".dev-data"

// fakeServers are the stand-ins that the server reaches over loopback.
type fakeServers struct {
	mail                 *fakemail.Server
	push                 *fakepush.Server
	storage              *fakestorage.Server
	processor            *fakeprocessor.Processor
	processorServer      *httptest.Server
	processorCredentials fakeprocessor.Options
}

func startFakes(databaseName string, isTemporary bool) (*fakeServers, error) {
	storage, err := startStorage(databaseName, isTemporary)
	if err != nil {
		return nil, err
	}
	mail, err := fakemail.Start(printSignInCode)
	if err != nil {
		storage.Close()
		return nil, err
	}
	credentials := fakeprocessor.Options{APIKey: rand.Text(), WebhookSecret: rand.Text() + rand.Text()}
	processor := fakeprocessor.New(credentials)
	return &fakeServers{
		mail: mail, push: fakepush.Start(), storage: storage,
		processor: processor, processorServer: httptest.NewServer(processor), processorCredentials: credentials,
	}, nil
}

func startStorage(databaseName string, isTemporary bool) (*fakestorage.Server, error) {
	if isTemporary {
		return fakestorage.StartInMemory(), nil
	}
	return fakestorage.StartInDirectory(filepath.Join(dataDirectory, databaseName))
}

// addSettings points environment at the fakes.
func (f *fakeServers) addSettings(environment map[string]string) {
	maps.Copy(environment, f.mail.GetEnvironment())
	maps.Copy(environment, f.push.GetEnvironment())
	maps.Copy(environment, f.storage.GetEnvironment())
	environment["CARD_PROCESSOR_URL"] = f.processorServer.URL
	environment["CARD_PROCESSOR_API_KEY"] = f.processorCredentials.APIKey
	environment["CARD_PROCESSOR_WEBHOOK_SECRET"] = f.processorCredentials.WebhookSecret
}

func (f *fakeServers) close() {
	f.processorServer.Close()
	f.processor.Close()
	f.mail.Close()
	f.push.Close()
	f.storage.Close()
}
