package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

func startWithOneDaySessions(t *testing.T) *harness.Harness {
	t.Helper()
	return harness.StartWithOptions(t, harness.Options{Environment: map[string]string{"SESSION_LIFETIME": "24h"}})
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	phone := h.CreateBusiness(0)
	tablet := h.CreateNamedBusiness("Second Cafe", phone.Email, 0)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	h := startWithOneDaySessions(t)
	owner := h.CreateBusiness(0)

	h.Clock.Advance(24 * time.Hour)

	owner.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(owner.Token, &claims)
	require.NoError(t, err)
	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		owner.WithHeader("Authorization", "Bearer "+token).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestRemovedMemberLosesAccessOnTheNextRequest(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	approver := h.AddMember(h.CreateBusiness(0), account.RoleApprover)
	approver.Get("/notifications").RequireStatus(http.StatusOK)

	require.NoError(t, h.App.RemoveMember(t.Context(), approver.Business.ID, approver.Email))

	approver.Get("/notifications").RequireError(http.StatusNotFound, "not_found")
}

func TestDemotedApproverIsRefusedOnTheNextRequest(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	approver := h.AddMember(h.CreateBusiness(0), account.RoleApprover)

	_, err := h.App.SetMember(t.Context(), approver.Business.ID, approver.Email, account.RoleViewer)

	require.NoError(t, err)
	approver.Put("/wallet/auto-refill", map[string]any{}).RequireError(http.StatusForbidden, "approver_required")
}

func TestBusinessesListsOnlyTheUsersOwnByName(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	user := h.CreateNamedBusiness("Zest Catering", "sam@example.test", 120_000)
	builder := h.CreateNamedBusiness("acacia builders", "kim@example.test", 5_000).Business
	h.CreateNamedBusiness("Unrelated", "lee@example.test", 0)
	_, err := h.App.SetMember(t.Context(), builder.ID, user.Email, account.RoleViewer)
	require.NoError(t, err)

	actual := harness.Decode[openapi.ListBusinesses200JSONResponse](user.Get("/businesses"), http.StatusOK).Items

	require.Len(t, actual, 2)
	assert.Equal(t, openapi.Business{
		Id: builder.ID, Name: "acacia builders", Abn: harness.BusinessABN, Role: openapi.RoleViewer, BalanceCents: 5_000,
		InboundEmail: builder.InboundEmail, VirtualBsb: "802985", VirtualAccount: builder.VirtualAccount, TransferReference: builder.TransferReference,
	}, actual[0])
	assert.Equal(t, "Zest Catering", actual[1].Name)
}

func TestBiometricSettingIsStored(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	for _, expected := range []bool{true, false} {
		owner.Patch("/me", map[string]any{"biometricEnabled": expected}).RequireStatus(http.StatusOK)

		assert.Equal(t, expected, harness.Decode[openapi.User](owner.Get("/me"), http.StatusOK).BiometricEnabled)
	}
}

func TestCleanupDeletesExpiredRows(t *testing.T) {
	t.Parallel()
	h := startWithOneDaySessions(t)
	receiveSignInCode(t, h, h.CreateBusiness(0).Email)

	h.Clock.Advance(24 * time.Hour)
	h.RunDueWork()

	for _, table := range []string{"sessions", "sign_in_requests", "rate_limit_counters", "outbox_messages"} {
		assert.Zero(t, countTableRows(t, h, table), "table=%s", table)
	}
}
