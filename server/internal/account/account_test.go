package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/account"
	"billwren/internal/account/accounttest"
	"billwren/internal/database/databasetest"
)

func TestCreateBusinessNormalisesTypedInputAndGeneratesIdentifiers(t *testing.T) {
	business, err := account.CreateBusiness(databasetest.Open(t), time.Now(), account.BusinessParams{
		Name: "  Corner\tCafe ", ABN: "51 824 753 556", InboundEmailDomain: "Invoices.Example.test", VirtualBSB: "802985",
	})

	require.NoError(t, err)
	assert.Equal(t, "Corner Cafe", business.Name)
	assert.Equal(t, "51824753556", business.ABN)
	assert.Regexp(t, `^bills-[a-z0-9]{12}@invoices\.example\.test$`, business.InboundEmail)
	assert.Regexp(t, `^[0-9]{9}$`, business.VirtualAccount)
	assert.Equal(t, int64(5_000_000), business.InstalmentLimitCents)
}

func TestCreateBusinessRefusesAnABNThatFailsTheChecksum(t *testing.T) {
	_, err := account.CreateBusiness(databasetest.Open(t), time.Now(), account.BusinessParams{Name: "Cafe", ABN: "51824753557"})

	assert.ErrorContains(t, err, "checksum")
}

func TestOnlyOwnerCanBeNeitherRemovedNorDemoted(t *testing.T) {
	db := databasetest.Open(t)
	business, _ := accounttest.CreateBusiness(t, db)
	members, err := account.ListMembers(db, business.ID)
	require.NoError(t, err)

	_, removeError := account.RemoveMember(db, business.ID, members[0].Email)
	_, demoteError := account.SetMember(db, time.Now(), business.ID, members[0].Email, account.RoleViewer)

	assert.ErrorContains(t, removeError, "only owner")
	assert.ErrorContains(t, demoteError, "only owner")
}

func TestSetMemberReusesTheUserInAnyLetterCase(t *testing.T) {
	db := databasetest.Open(t)
	business, _ := accounttest.CreateBusiness(t, db)
	viewer, err := account.SetMember(db, time.Now(), business.ID, "sam@example.test", account.RoleViewer)
	require.NoError(t, err)

	actual, err := account.SetMember(db, time.Now(), business.ID, "Sam@Example.test", account.RoleApprover)

	require.NoError(t, err)
	assert.Equal(t, account.Actor{UserID: viewer.UserID, BusinessID: business.ID, Role: account.RoleApprover}, actual)
}
