package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/notification"
)

func createPushNotification(t *testing.T, h *harness.Harness, client *harness.Client) notification.Request {
	t.Helper()
	request := buildDebitFailedRequest(client)
	request.SendPush = true
	createNotifications(t, h, request)
	return request
}

func TestPushIdentifiesItsTargetAndHoldsNoAmount(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	pushToken := h.RegisterPhone(owner)
	request := createPushNotification(t, h, owner)

	h.DrainOutbox()

	pushes := h.Push.ListPushes(pushToken)
	require.Len(t, pushes, 1)
	assert.Equal(t, harness.BusinessName, pushes[0].Title)
	assert.Equal(t, "A payment didn't go through. Open Billwren to fix it.", pushes[0].Body)
	assert.Equal(t, map[string]string{
		"notificationId": readInboxPage(owner, "").Items[0].Id.String(), "businessId": owner.Business.ID.String(),
		"kind": "debit_failed", "targetId": request.TargetID.String(),
	}, pushes[0].Data)
}

func TestOnlyAnIOSPushHasATopic(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	iosToken := h.RegisterPhone(owner)
	h.AddMember(owner, account.RoleApprover).
		Patch("/me/push-token", map[string]any{"pushToken": "android-token", "platform": "android"}).RequireStatus(http.StatusNoContent)
	createPushNotification(t, h, owner)

	h.DrainOutbox()

	iosPush, androidPush := h.Push.ListPushes(iosToken)[0], h.Push.ListPushes("android-token")[0]
	assert.Equal(t, []any{1, h.Environment["PUSH_IOS_BUNDLE_ID"]}, []any{iosPush.Platform, iosPush.Topic})
	assert.Equal(t, []any{2, ""}, []any{androidPush.Platform, androidPush.Topic})
}

func TestSignedOutPhoneGetsNoPush(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	pushToken := h.RegisterPhone(owner)
	owner.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	createPushNotification(t, h, owner)

	h.DrainOutbox()

	assert.Empty(t, h.Push.ListPushes(pushToken))
}

func TestPhoneWithAnExpiredSessionStillGetsPushes(t *testing.T) {
	t.Parallel()
	h := startWithOneDaySessions(t)
	owner := h.CreateBusiness(0)
	pushToken := h.RegisterPhone(owner)
	h.Clock.Advance(90 * 24 * time.Hour)
	h.RunDueWork()
	createPushNotification(t, h, owner)

	h.DrainOutbox()

	assert.Len(t, h.Push.ListPushes(pushToken), 1)
}

func TestPhoneThatChangesUserGetsNoPushForThePreviousOne(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	previousUser, nextUser := h.CreateBusiness(0), h.CreateBusiness(0)
	pushToken := h.RegisterPhone(previousUser)
	nextUser.Patch("/me/push-token", map[string]any{"pushToken": pushToken, "platform": "ios"}).RequireStatus(http.StatusNoContent)
	createPushNotification(t, h, previousUser)

	h.DrainOutbox()

	assert.Empty(t, h.Push.ListPushes(pushToken))
}

func TestPushIsSentOnceTheGatewayRecovers(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	pushToken := h.RegisterPhone(owner)
	createPushNotification(t, h, owner)
	h.Push.SetAvailable(false)
	require.Error(t, h.App.RunDueWork(t.Context()))

	h.Push.SetAvailable(true)
	h.Clock.Advance(time.Minute)
	h.RunDueWork()

	assert.Len(t, h.Push.ListPushes(pushToken), 1)
}

func TestInboxWorksWithoutAPushGateway(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOptions(t, harness.Options{Environment: map[string]string{"PUSH_GATEWAY_URL": ""}})
	owner := h.CreateBusiness(0)
	h.RegisterPhone(owner)
	createPushNotification(t, h, owner)

	h.DrainOutbox()

	assert.Len(t, readInboxPage(owner, "").Items, 1)
}

func TestEmailReachesEveryMemberAndKeepsMarkupAsText(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	viewer := h.AddMember(owner, account.RoleViewer)
	request := buildDebitFailedRequest(owner)
	request.Body, request.SendEmail = "<b>Smith & Sons</b> wasn't paid.", true
	createNotifications(t, h, request)

	h.DrainOutbox()

	for _, member := range []*harness.Client{owner, viewer} {
		messages := h.Mail.ListMessages(member.Email)
		require.Len(t, messages, 1)
		assert.Contains(t, messages[0].Text, request.Body)
		assert.Contains(t, messages[0].HTML, "&lt;b&gt;Smith &amp; Sons&lt;/b&gt;")
	}
}
