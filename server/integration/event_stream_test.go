package integration

import (
	"errors"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/database"
	"billwren/internal/event"
	"billwren/internal/httpapi/openapi"
)

func publishPaymentEvent(t *testing.T, tx *gorm.DB, client *harness.Client) openapi.ServerEvent {
	t.Helper()
	paymentID := database.NewID()
	require.NoError(t, event.Publish(tx, event.Event{BusinessID: client.Business.ID, Type: event.TypePayment, ID: paymentID}))
	return openapi.ServerEvent{BusinessId: client.Business.ID, Type: openapi.ServerEventTypePayment, Id: paymentID}
}

func TestEventReachesAStreamOnAnotherReplica(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	stream := owner.WithServer(h.StartReplica(false)).OpenEventStream()

	expected := publishPaymentEvent(t, h.App.DB, owner)

	assert.Equal(t, expected, stream.ReadEvent())
}

func TestStreamOmitsOtherBusinessesEvents(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, stranger := h.CreateBusiness(0), h.CreateBusiness(0)
	stream := owner.OpenEventStream()

	publishPaymentEvent(t, h.App.DB, stranger)
	expected := publishPaymentEvent(t, h.App.DB, owner)

	assert.Equal(t, expected, stream.ReadEvent())
}

func TestStreamOmitsEventsOfARolledBackTransaction(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	stream := owner.OpenEventStream()

	require.Error(t, h.App.DB.Transaction(func(tx *gorm.DB) error {
		publishPaymentEvent(t, tx, owner)
		return errors.New("roll back")
	}))
	expected := publishPaymentEvent(t, h.App.DB, owner)

	assert.Equal(t, expected, stream.ReadEvent())
}

func TestLastEventOfALargeBatchIsDelivered(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	stream := owner.OpenEventStream()
	otherEvents := slices.Repeat([]event.Event{{BusinessID: database.NewID(), Type: event.TypeNotification, ID: database.NewID()}}, 1000)

	require.NoError(t, event.Publish(h.App.DB,
		append(otherEvents, event.Event{BusinessID: owner.Business.ID, Type: event.TypeWallet, ID: owner.Business.ID})...))

	assert.Equal(t, openapi.ServerEventTypeWallet, stream.ReadEvent().Type)
}

func TestSignOutClosesOnlyThatSessionsStream(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	phone := h.CreateBusiness(0)
	tablet := h.CreateNamedBusiness("Second Cafe", phone.Email, 0)
	phoneStream, tabletStream := phone.OpenEventStream(), tablet.OpenEventStream()

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	expected := publishPaymentEvent(t, h.App.DB, tablet)

	phoneStream.RequireClosed()
	assert.Equal(t, expected, tabletStream.ReadEvent())
}

func TestRemovedMembersStreamClosesBeforeTheNextEvent(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	viewer := h.AddMember(h.CreateBusiness(0), account.RoleViewer)
	stream := viewer.OpenEventStream()

	require.NoError(t, h.App.RemoveMember(t.Context(), viewer.Business.ID, viewer.Email))
	publishPaymentEvent(t, h.App.DB, viewer)

	stream.RequireClosed()
}

func TestStreamClosesAfterALostListenerAndWorksOnReconnect(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	stream := owner.OpenEventStream()

	require.NoError(t, h.App.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	stream.RequireClosed()
	stream = owner.OpenEventStream()
	assert.Equal(t, publishPaymentEvent(t, h.App.DB, owner), stream.ReadEvent())
}
