// Package reconciliation verifies that the stored balances, entries, payments and payouts agree with each other.
// It recomputes every figure in SQL from the rows, and shares no code with the packages that write them.
package reconciliation

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"billwren/internal/calendar"
)

// MaxFindingsPerCheck bounds a report when one fault affects many rows.
const MaxFindingsPerCheck = 50

// check is a query that returns one row, with one text column, for each violation.
type check struct {
	name  string
	query string
}

// Result is the outcome of one check.
type Result struct {
	CheckName string
	// FindingCount is the number of violations. Findings describes the first MaxFindingsPerCheck.
	FindingCount int
	Findings     []string
}

// Report holds one Result for each check.
type Report []Result

// ListFailures returns the results that have a finding.
func (r Report) ListFailures() []Result {
	return slices.DeleteFunc(slices.Clone(r), func(result Result) bool { return result.FindingCount == 0 })
}

// VerifyLedger runs every check on one read-only snapshot, so it is exact while the servers are running.
// now and businessCalendar decide which work has stalled.
func VerifyLedger(ctx context.Context, db *gorm.DB, now time.Time, businessCalendar *calendar.BusinessCalendar) (Report, error) {
	parameters := buildStallParameters(now, businessCalendar)
	parameters["maxFindingCount"] = MaxFindingsPerCheck
	var report Report
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, check := range slices.Concat(walletChecks, paymentChecks, stallChecks) {
			result, err := runCheck(tx, check, parameters)
			if err != nil {
				return fmt.Errorf("run check name=%s: %w", check.name, err)
			}
			report = append(report, result)
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}

func runCheck(tx *gorm.DB, check check, parameters map[string]any) (Result, error) {
	var rows []struct {
		Finding      string
		FindingCount int
	}
	err := tx.Raw(`
		SELECT finding, count(*) OVER () AS finding_count FROM (`+check.query+`) AS findings (finding)
		ORDER BY finding LIMIT @maxFindingCount`, parameters).Find(&rows).Error
	result := Result{CheckName: check.name}
	for _, row := range rows {
		result.FindingCount, result.Findings = row.FindingCount, append(result.Findings, row.Finding)
	}
	return result, err
}
