package fault

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakemail"
	"billwren/integration/harness"
	"billwren/internal/topup"
)

// assertEffects requires that the business's rows are exactly those of its clients' acknowledged requests.
func (c *cluster) assertEffects(owner *harness.Client, clients []*client) {
	var topups, transfers, payments, paidInstalments, payouts []string
	balanceCents, invoiceCount := int64(openingBalanceCents), 0
	for _, client := range clients {
		invoiceCount += client.invoiceCount
		for _, entry := range client.topups {
			topups = append(topups, fmt.Sprintf("%s %d settled", entry.Id, entry.AmountCents))
			balanceCents += entry.AmountCents
		}
		for _, notice := range client.transfers {
			transfers = append(transfers, fmt.Sprintf("%s %d", notice.TransactionID, notice.AmountCents))
			balanceCents += notice.AmountCents
		}
		for _, payment := range client.payments {
			if slices.Contains(client.cancelledIDs, payment.Id) {
				payments = append(payments, payment.Id.String()+" cancelled")
				continue
			}
			payments = append(payments, payment.Id.String()+" paid")
			payouts = append(payouts, fmt.Sprintf("%s %d", payment.InvoiceNumber, payment.PrincipalCents))
			balanceCents -= payment.TotalCents
		}
		for _, id := range client.paidInstalmentIDs {
			paidInstalments = append(paidInstalments, id.String())
		}
		for id, content := range client.uploads {
			assert.Equal(c.t, content, owner.Get("/invoices/"+id.String()+"/file").RequireStatus(http.StatusOK).Body)
		}
	}

	selectRows := func(query string) []string {
		var rows []string
		require.NoError(c.t, c.h.App.DB.Raw(query, owner.Business.ID).Scan(&rows).Error)
		return rows
	}
	assert.Equal(c.t, balanceCents, owner.GetWallet().BalanceCents)
	assert.ElementsMatch(c.t, topups, selectRows(`SELECT concat_ws(' ', id, amount_cents, status) FROM ledger_entries WHERE type = 'topup_card' AND business_id = ?`))
	assert.ElementsMatch(c.t, transfers, selectRows(`SELECT concat_ws(' ', transaction_id, amount_cents) FROM bank_transfers WHERE business_id = ?`))
	assert.ElementsMatch(c.t, payments, selectRows(`SELECT concat_ws(' ', id, state) FROM payments WHERE business_id = ?`))
	assert.ElementsMatch(c.t, paidInstalments, selectRows(`SELECT id FROM instalments WHERE request_id IS NOT NULL AND business_id = ?`))
	assert.ElementsMatch(c.t, payouts, c.listBankTransfers(selectRows(`SELECT id FROM payouts WHERE business_id = ?`)))
	assert.Len(c.t, selectRows(`SELECT id FROM invoices WHERE business_id = ?`), invoiceCount)
	assert.Empty(c.t, selectRows(`SELECT id FROM invoices WHERE status = 'extracting' AND business_id = ?`))

	// Mail is delivered at least once: a kill between sending and recording it causes a repeat.
	alertBodies := selectRows(`SELECT body FROM notifications WHERE kind = 'low_balance' AND business_id = ?`)
	assert.NotEmpty(c.t, alertBodies)
	messages := c.h.Mail.ListMessages(owner.Email)
	for _, body := range alertBodies {
		isEmailed := slices.ContainsFunc(messages, func(message fakemail.Message) bool { return strings.Contains(message.Text, body) })
		assert.True(c.t, isEmailed, "alert body=%q was not emailed", body)
	}
}

// listBankTransfers returns the bank's own record of the given payouts.
func (c *cluster) listBankTransfers(payoutIDs []string) []string {
	var transfers []string
	for _, transfer := range c.bank.ListTransfers() {
		if slices.Contains(payoutIDs, transfer.PayoutID.String()) {
			transfers = append(transfers, fmt.Sprintf("%s %d", transfer.Reference, transfer.AmountCents))
		}
	}
	return transfers
}

// assertCardCharges requires that the processor charged a card once for each top-up.
func (c *cluster) assertCardCharges() {
	var expectedAmounts, actualAmounts []int64
	require.NoError(c.t, c.h.App.DB.Raw(`SELECT amount_cents FROM ledger_entries WHERE type = 'topup_card'`).Scan(&expectedAmounts).Error)
	for _, charge := range c.processor.ListCharges() {
		assert.Equal(c.t, topup.ChargeSucceeded, charge.Status)
		actualAmounts = append(actualAmounts, charge.AmountCents)
	}
	assert.ElementsMatch(c.t, expectedAmounts, actualAmounts)
}
