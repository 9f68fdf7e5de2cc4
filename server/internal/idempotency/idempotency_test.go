package idempotency_test

import (
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/internal/apperror"
	"billwren/internal/database"
	"billwren/internal/database/databasetest"
	"billwren/internal/idempotency"
)

var businessID = database.NewID()

func buildRequest() idempotency.Request {
	return idempotency.Request{BusinessID: businessID, Key: "key", Operation: "pay", Inputs: "instalment 1", ResourceID: database.NewID()}
}

func claimKey(t *testing.T, db *gorm.DB, request idempotency.Request) idempotency.Claim {
	t.Helper()
	claim, err := idempotency.ClaimKey(db, time.Now(), request)
	assert.NoError(t, err)
	return claim
}

func TestSimultaneousRepeatsReplayTheOneThatWon(t *testing.T) {
	db := databasetest.Open(t)
	claims := make([]idempotency.Claim, 20)

	var group sync.WaitGroup
	for index := range claims {
		group.Go(func() {
			assert.NoError(t, db.Transaction(func(tx *gorm.DB) error {
				claims[index] = claimKey(t, tx, buildRequest())
				return nil
			}))
		})
	}
	group.Wait()

	replay := idempotency.Claim{IsReplay: true, ResourceID: claims[0].ResourceID}
	expected := append(slices.Repeat([]idempotency.Claim{replay}, 19), idempotency.Claim{ResourceID: replay.ResourceID})
	assert.ElementsMatch(t, expected, claims)
}

func TestAnotherRequestUnderTheKeyIsRefused(t *testing.T) {
	db := databasetest.Open(t)
	claimKey(t, db, buildRequest())
	otherInputs, otherOperation := buildRequest(), buildRequest()
	otherInputs.Inputs, otherOperation.Operation = "instalment 2", "cancel"

	for _, request := range []idempotency.Request{otherInputs, otherOperation} {
		_, err := idempotency.ClaimKey(db, time.Now(), request)

		assert.True(t, apperror.HasCode(err, "idempotency_key_reused"), "error=%v", err)
	}
}

func TestKeyIsScopedByBusiness(t *testing.T) {
	db := databasetest.Open(t)
	claimKey(t, db, buildRequest())
	request := buildRequest()
	request.BusinessID = database.NewID()

	assert.False(t, claimKey(t, db, request).IsReplay)
}

func TestRollbackFreesTheKey(t *testing.T) {
	db := databasetest.Open(t)
	require.Error(t, db.Transaction(func(tx *gorm.DB) error {
		claimKey(t, tx, buildRequest())
		return errors.New("roll back")
	}))

	assert.False(t, claimKey(t, db, buildRequest()).IsReplay)
}
