package config

import (
	"github.com/shopspring/decimal"
)

const maxInstalmentFeePercent = 10

// Money configures fees, business days and payout files.
type Money struct {
	// InstalmentFeePercent of the invoice is charged for each instalment after the first.
	InstalmentFeePercent decimal.Decimal `env:"INSTALMENT_FEE_PERCENT" envDefault:"0.75"`
	// ExtraHolidays are YYYY-MM-DD dates that are not business days.
	ExtraHolidays []string `env:"EXTRA_HOLIDAYS"`

	// Only `billwren payouts export` needs these, and it validates them.
	ABABankCode           string `env:"ABA_BANK_CODE"`
	ABAUserName           string `env:"ABA_USER_NAME"`
	ABAUserID             string `env:"ABA_USER_ID"`
	ABABSB                string `env:"ABA_BSB"`
	ABAAccountNumber      string `env:"ABA_ACCOUNT_NUMBER"`
	ABAHasBalancingRecord bool   `env:"ABA_BALANCING_RECORD"`
}

func (m Money) validate() []error {
	isFeeValid := !m.InstalmentFeePercent.IsNegative() && m.InstalmentFeePercent.LessThanOrEqual(decimal.NewFromInt(maxInstalmentFeePercent))
	return []error{checkCondition(isFeeValid, "INSTALMENT_FEE_PERCENT must be from 0 to 10")}
}
