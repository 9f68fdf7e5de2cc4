package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"billwren/dev/control"
	"billwren/internal/calendar"
	"billwren/internal/payment"
)

const (
	historyDays = 90
	// unreadDays is the age up to which notifications stay unread.
	unreadDays = 7
	// workdayStartHour is when the businesses act, after the day's debit run.
	workdayStartHour = 9
)

type replay struct {
	*control.Controller
	suppliers     map[string]Supplier
	invoiceCounts map[string]int
	random        *rand.Rand
}

// Replay creates the businesses and their history up to yesterday, and leaves the clock as it found it.
// The API must be serving, for the card processor's webhook.
func Replay(ctx context.Context, controller *control.Controller, data Data) error {
	defer controller.Clock.SetOffset(controller.Clock.GetOffset())
	r := &replay{Controller: controller, suppliers: map[string]Supplier{}, invoiceCounts: map[string]int{}, random: rand.New(rand.NewPCG(1, 1))}
	for _, supplier := range data.Suppliers {
		r.suppliers[supplier.Name] = supplier
	}
	today := calendar.ConvertToDate(r.Clock.Now())

	r.Clock.SetTime(today.AddDays(-historyDays).StartOfDay())
	var customers []*customer
	for _, business := range data.Businesses {
		created, err := r.createCustomer(ctx, business)
		if err != nil {
			return fmt.Errorf("seed business name=%q: %w", business.Name, err)
		}
		customers = append(customers, created)
	}
	for day := -historyDays; day < 0; day++ {
		if err := r.replayDay(ctx, customers, day, today.AddDays(day)); err != nil {
			return fmt.Errorf("seed day=%d: %w", day, err)
		}
	}
	return nil
}

func (r *replay) replayDay(ctx context.Context, customers []*customer, day int, date calendar.Date) error {
	r.Clock.SetTime(date.StartOfDay().Add(payment.DebitHour * time.Hour))
	if err := r.RunDueWork(ctx); err != nil {
		return err
	}
	r.Clock.SetTime(date.StartOfDay().Add(workdayStartHour * time.Hour))
	for _, customer := range customers {
		if err := r.replayCustomerDay(ctx, customer, day); err != nil {
			return fmt.Errorf("business name=%q: %w", customer.Name, err)
		}
	}
	return r.RunDueWork(ctx)
}

// advanceClock moves the clock on by a few minutes, so that consecutive actions have different times.
func (r *replay) advanceClock() {
	r.Clock.SetTime(r.Clock.Now().Add(time.Duration(2+r.random.IntN(25)) * time.Minute))
}

func (r *replay) varyAmount(recurrence Recurrence) int64 {
	const stepCents = 5
	maxStepCount := recurrence.AmountCents * recurrence.VariationPercent / 100 / stepCents
	return recurrence.AmountCents + (r.random.Int64N(2*maxStepCount+1)-maxStepCount)*stepCents
}
