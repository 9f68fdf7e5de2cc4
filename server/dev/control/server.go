package control

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"
)

const readHeaderTimeout = 10 * time.Second

// Serve answers the control API on listener until ctx ends.
func (c *Controller) Serve(ctx context.Context, listener net.Listener) error {
	routes := http.NewServeMux()
	routes.Handle("GET /mail", newHandler(c.listMail))
	routes.Handle("GET /pushes", newHandler(c.listPushes))
	routes.Handle("POST /businesses", newHandler(c.createBusiness))
	routes.Handle("POST /clock", newHandler(c.setClock))
	routes.Handle("POST /bank-transfers", newHandler(c.recordBankTransfer))
	routes.Handle("GET /bank/transfers", newHandler(c.listBankTransfers))
	routes.Handle("POST /bank/outcome", newHandler(c.setBankOutcome))
	routes.Handle("POST /bank/returns", newHandler(c.returnPayout))
	routes.Handle("GET /processor/charges", newHandler(c.listCharges))
	routes.Handle("POST /processor/behaviour", newHandler(c.setProcessorBehaviour))
	routes.Handle("POST /processor/release", newHandler(c.releaseProcessorEvents))

	server := &http.Server{Handler: http.NewCrossOriginProtection().Handler(routes), ReadHeaderTimeout: readHeaderTimeout}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

// newHandler decodes the optional JSON body for handle, and encodes its result. Any error is a 400.
func newHandler[Body any](handle func(ctx context.Context, query url.Values, body Body) (any, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		// The preview polls for pushes. No other page may read an answer, since mail holds sign-in codes.
		if request.URL.Path == "/pushes" {
			writer.Header().Set("Access-Control-Allow-Origin", "*")
		}
		var body Body
		if err := json.NewDecoder(request.Body).Decode(&body); err != nil && !errors.Is(err, io.EOF) {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		result, err := handle(request.Context(), request.URL.Query(), body)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(result)
	}
}
