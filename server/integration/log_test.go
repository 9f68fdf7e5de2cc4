package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

func TestLogsHoldNoCodeOrToken(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	code := receiveSignInCode(t, h, owner.Email)

	verifySignInCode(h, owner.Email, strings.Repeat(code, 3)).RequireStatus(http.StatusUnprocessableEntity)
	session := harness.Decode[openapi.Session](verifySignInCode(h, owner.Email, code), http.StatusOK)
	pushToken := h.RegisterPhone(owner)
	owner.OpenEventStream()
	owner.Get("/unknown/" + owner.Token + "?code=" + code).RequireStatus(http.StatusNotFound)

	logs := h.Logs.String()
	require.Contains(t, logs, "route=/auth/verify")
	for _, secret := range []string{code, session.Token, owner.Token, pushToken, owner.Email} {
		assert.NotContains(t, logs, secret)
	}
}

func TestLogsHoldNoBankDetailWhenTheDatabaseRefusesARow(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	require.NoError(t, h.App.DB.Exec("ALTER TABLE invoices ADD CONSTRAINT refuse_every_row CHECK (false)").Error)

	owner.Post("/invoices", map[string]any{
		"supplierName": "Harbour Produce", "bsb": "062184", "accountNumber": "987654321", "invoiceNumber": "INV-1", "amountCents": 10_000,
	}).RequireStatus(http.StatusInternalServerError)

	logs := h.Logs.String()
	require.Contains(t, logs, "refuse_every_row")
	for _, secret := range []string{"Harbour Produce", "062184", "987654321"} {
		assert.NotContains(t, logs, secret)
	}
}
