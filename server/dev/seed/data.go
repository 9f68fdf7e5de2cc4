// Package seed replays the sample history in dev/seed.json through the real services.
package seed

import (
	"encoding/json"
	"fmt"
	"os"

	"billwren/internal/account"
)

// Data is the content of the seed file.
type Data struct {
	Suppliers  []Supplier
	Businesses []Business
}

// Supplier issues invoices for Items.
type Supplier struct {
	Name, ABN, BSB, AccountNumber, InvoicePrefix, Address string
	Items                                                 []string
}

// Business is a customer and its history.
type Business struct {
	Name, ABN                               string
	InstalmentLimitCents, LowThresholdCents int64
	// Members starts with an owner, who performs every action.
	Members []Member
	// CardToken is saved as a card, which Refill and CardTopups charge.
	CardToken             string
	Refill                struct{ TriggerCents, AmountCents int64 }
	Transfers, CardTopups []Recurrence
	Invoices              []Invoice
}

// Member is a test login.
type Member struct {
	Email string
	Role  account.Role
}

// Recurrence is an amount on Day, counted from today, and every RepeatDays after it unless that is 0.
type Recurrence struct {
	Day, RepeatDays  int
	AmountCents      int64
	VariationPercent int64
}

// Invoice arrives on its recurrence and is paid PayAfterDays later, in full unless TermDays is set.
type Invoice struct {
	Recurrence
	Supplier string
	// BSB and AccountNumber replace the supplier's when they are set.
	BSB, AccountNumber string
	PayAfterDays       int
	TermDays           *int
	Outcome            Outcome
}

// Outcome is what becomes of an invoice. The zero value confirms a payment.
type Outcome string

const (
	outcomeWaiting   Outcome = "waiting"
	outcomeDraft     Outcome = "draft"
	outcomeCancelled Outcome = "cancelled"
	outcomeRejected  Outcome = "rejected"
)

// ReadFile parses the seed file at path.
func ReadFile(path string) (Data, error) {
	var data Data
	content, err := os.ReadFile(path)
	if err != nil {
		return data, err
	}
	if err := json.Unmarshal(content, &data); err != nil {
		return data, fmt.Errorf("parse %s: %w", path, err)
	}
	return data, nil
}

func (r Recurrence) occursOn(day int) bool {
	return day == r.Day || (r.RepeatDays > 0 && day > r.Day && (day-r.Day)%r.RepeatDays == 0)
}
