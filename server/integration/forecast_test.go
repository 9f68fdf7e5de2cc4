package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
)

func TestForecastCoversThirtyDays(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1_000_00)
	owner.SchedulePayment(1_000_00, inFull, "2027-02-12")
	owner.SchedulePayment(5_000_00, inFull, "2027-02-15")

	assert.Equal(t, openapi.Forecast{ScheduledCents: 1_000_00}, owner.GetWallet().Forecast)
}

func TestForecastNamesFirstUncoveredDebit(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(3_000_00)
	owner.SchedulePayment(900_00, inFull, "2027-01-27")
	rent := owner.SchedulePayment(4_400_00, inFull, "2027-01-20")
	owner.SchedulePayment(100_00, inFull, "2027-01-15")

	actual := owner.GetWallet().Forecast

	assert.Equal(t, openapi.Forecast{ScheduledCents: 5_400_00, Shortfall: &openapi.Shortfall{
		PaymentId: rent.Id, SupplierName: harness.SupplierName, Date: "2027-01-20", ShortfallCents: 1_500_00,
	}}, actual)
}

func TestForecastOfRefillComesTrue(t *testing.T) {
	t.Parallel()
	h, _, owner := startRefillingWallet(t)
	owner.SchedulePayment(600_00, inFull, "2027-01-14")
	owner.SchedulePayment(2_400_00, inFull, "2027-01-15")
	require.Nil(t, owner.GetWallet().Forecast.Shortfall)

	h.RunDebitsOn("2027-01-14")
	h.RunDebitsOn("2027-01-15")

	assert.EqualValues(t, 3_000_00, owner.GetWallet().Week.OutCents)
}

func TestShortfallNotifiesOnceOneBusinessDayAhead(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(3_000_00)
	mondayRent := owner.SchedulePayment(4_400_00, inFull, "2027-01-18")
	h.SetTime(calendar.Date("2027-01-15").StartOfHour(5))
	h.RunDueWork()
	require.Empty(t, owner.ListNotificationsOfKind(openapi.NotificationKindShortfallExpected))

	h.RunDebitsOn("2027-01-15")
	require.Len(t, owner.ListNotificationsOfKind(openapi.NotificationKindShortfallExpected), 1)
	h.SetTime(calendar.Date("2027-01-17").StartOfHour(12))
	h.RunDueWork()

	notifications := owner.ListNotificationsOfKind(openapi.NotificationKindShortfallExpected)
	require.Len(t, notifications, 1)
	assert.Equal(t, mondayRent.Id, notifications[0].TargetId)
	assert.Contains(t, notifications[0].Body, "A$1,400.00")
	assert.True(t, notifications[0].NeedsAction)
}

func TestCoveredDebitSendsNoShortfallNotification(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(4_400_00)
	owner.SchedulePayment(4_400_00, inFull, "2027-01-14")

	h.RunDueWork()

	assert.Empty(t, owner.ListNotificationsOfKind(openapi.NotificationKindShortfallExpected))
}

func TestAddingFundsResolvesShortfallNotification(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(3_000_00)
	owner.SchedulePayment(4_400_00, inFull, "2027-01-14")
	h.RunDueWork()

	postVisaTopup(owner, 1_400_00)
	h.RunDueWork()

	assert.False(t, owner.ListNotificationsOfKind(openapi.NotificationKindShortfallExpected)[0].NeedsAction)
}
