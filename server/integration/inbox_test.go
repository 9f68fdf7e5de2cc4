package integration

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/database"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/notification"
)

func buildDebitFailedRequest(client *harness.Client) notification.Request {
	return notification.Request{
		BusinessID: client.Business.ID, Kind: notification.KindDebitFailed, TargetID: database.NewID(),
		Title: "Payment failed", Body: "We couldn't debit A$1,280.00 for Harbour Produce.",
	}
}

func createNotifications(t *testing.T, h *harness.Harness, requests ...notification.Request) {
	t.Helper()
	require.NoError(t, notification.Create(h.App.DB, h.Clock.Now(), requests...))
}

func readInboxPage(client *harness.Client, query string) openapi.ListNotifications200JSONResponse {
	return harness.Decode[openapi.ListNotifications200JSONResponse](client.Get("/notifications"+query), http.StatusOK)
}

func TestInboxPagesNewestFirst(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	oldest, middle, newest := buildDebitFailedRequest(owner), buildDebitFailedRequest(owner), buildDebitFailedRequest(owner)
	createNotifications(t, h, oldest, middle, newest)

	firstPage := readInboxPage(owner, "?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := readInboxPage(owner, "?limit=2&cursor="+*firstPage.NextCursor)

	var actual []any
	for _, item := range slices.Concat(firstPage.Items, lastPage.Items) {
		actual = append(actual, item.TargetId)
	}
	assert.Equal(t, []any{newest.TargetID, middle.TargetID, oldest.TargetID}, actual)
	assert.Nil(t, lastPage.NextCursor)
}

func TestInboxHoldsOnlyTheActiveBusinesssItems(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	cafe := h.CreateBusiness(0)
	builder := h.CreateNamedBusiness("Builder", cafe.Email, 0)
	createNotifications(t, h, buildDebitFailedRequest(cafe))
	cafeItemID := readInboxPage(cafe, "").Items[0].Id

	assert.Empty(t, readInboxPage(builder, "").Items)
	builder.Post("/notifications/"+cafeItemID.String()+"/read", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestReadingAnItemLeavesItUnreadForOtherMembers(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	viewer := h.AddMember(owner, account.RoleViewer)
	createNotifications(t, h, buildDebitFailedRequest(owner))

	owner.Post("/notifications/"+readInboxPage(owner, "").Items[0].Id.String()+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 0, readInboxPage(owner, "").UnreadCount)
	assert.Equal(t, 1, readInboxPage(viewer, "").UnreadCount)
}

func TestUnreadCountStopsAtOneHundredAndMarkAllClearsIt(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	createNotifications(t, h, slices.Repeat([]notification.Request{buildDebitFailedRequest(owner)}, 150)...)
	require.Equal(t, 100, readInboxPage(owner, "").UnreadCount)

	owner.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 0, readInboxPage(owner, "").UnreadCount)
}

func TestOnlyTheResolvedItemStopsAskingForAction(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	resolved := buildDebitFailedRequest(owner)
	createNotifications(t, h, resolved, buildDebitFailedRequest(owner))

	err := notification.Resolve(h.App.DB, h.Clock.Now(),
		notification.Target{BusinessID: resolved.BusinessID, Kind: resolved.Kind, TargetID: resolved.TargetID})

	require.NoError(t, err)
	items := readInboxPage(owner, "").Items
	assert.Equal(t, []bool{true, false}, []bool{items[0].NeedsAction, items[1].NeedsAction})
}
