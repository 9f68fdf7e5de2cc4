// Package accounttest creates accounts for tests that run below the app package.
package accounttest

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/internal/account"
)

// CreateBusiness stores a business with no wallet, and returns it with its owner.
func CreateBusiness(t testing.TB, db *gorm.DB) (account.Business, account.Actor) {
	t.Helper()
	now := time.Now()
	business, err := account.CreateBusiness(db, now, account.BusinessParams{
		Name:               "Corner Cafe Pty Ltd",
		ABN:                "51824753556",
		InboundEmailDomain: "invoices.billwren.test",
		VirtualBSB:         "802985",
	})
	require.NoError(t, err)
	owner, err := account.SetMember(db, now, business.ID, rand.Text()+"@example.test", account.RoleOwner)
	require.NoError(t, err)
	return business, owner
}
