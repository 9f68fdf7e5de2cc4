package httpapi

import (
	"fmt"

	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
)

func (h *handlers) convertQuote(quote payment.Quote) openapi.PaymentQuote {
	converted := openapi.PaymentQuote{
		InvoiceVersion:           quote.InvoiceVersion,
		PrincipalCents:           quote.PrincipalCents,
		FeeCents:                 quote.FeeCents,
		TotalCents:               quote.GetTotalCents(),
		RequestedDate:            string(quote.RequestedDate),
		FirstDate:                string(quote.Date),
		MinimumDate:              string(quote.MinimumDate),
		MaximumDate:              string(quote.MaximumDate),
		IsDebitImmediate:         quote.IsDebitImmediate,
		Instalments:              convertSlice(quote.Schedule, convertScheduleItem),
		TermFees:                 convertSlice(quote.TermFees, convertTermFee),
		ShortfallCents:           quote.ShortfallCents,
		InstalmentAvailableCents: quote.InstalmentAvailableCents,
		PayeeCheck:               convertPayeeCheck(quote.Check.Payee),
		DuplicateOf:              h.convertDuplicate(quote.Check.DuplicateOf),
	}
	if quote.Refusal != nil {
		converted.RefusalMessage = &quote.Refusal.Message
	}
	return converted
}

func convertDateQuote(quote payment.DateQuote) openapi.PaymentDateQuote {
	return openapi.PaymentDateQuote{
		RequestedDate:    string(quote.RequestedDate),
		Date:             string(quote.Date),
		MinimumDate:      string(quote.MinimumDate),
		MaximumDate:      string(quote.MaximumDate),
		IsDebitImmediate: quote.IsDebitImmediate,
		DebitCents:       quote.DebitCents,
		Instalments:      convertSlice(quote.Schedule, convertScheduleItem),
	}
}

func convertScheduleItem(item payment.ScheduleItem) openapi.QuotedInstalment {
	return openapi.QuotedInstalment{
		Seq: item.Seq, DueDate: string(item.DueDate), AmountCents: item.AmountCents, MovedFromDate: (*string)(item.MovedFromDate),
	}
}

func convertTermFee(fee payment.TermFee) openapi.TermFee {
	return openapi.TermFee{TermDays: openapi.TermDays(fee.TermDays), FeeCents: fee.FeeCents}
}

func convertPaymentSummary(source *payment.Payment) openapi.PaymentSummary {
	summary := openapi.PaymentSummary{
		Id:                  source.ID,
		InvoiceId:           source.InvoiceID,
		SupplierName:        source.SupplierName,
		InvoiceNumber:       source.InvoiceNumber,
		Mode:                openapi.PaymentMode(source.Mode),
		TermDays:            source.TermDays,
		FeeCents:            source.FeeCents,
		TotalCents:          source.GetTotalCents(),
		FirstDate:           string(source.FirstDate),
		State:               openapi.PaymentState(source.State),
		InstalmentCount:     len(source.Instalments),
		PaidInstalmentCount: source.CountPaidInstalments(),
		UpdatedAt:           source.UpdatedAt,
	}
	if source.FailureReason != nil {
		summary.Failure = &openapi.PaymentFailure{Reason: openapi.PaymentFailureReason(*source.FailureReason), Message: source.FailureMessage}
		if source.ShortfallCents > 0 {
			summary.Failure.ShortfallCents = &source.ShortfallCents
		}
	}
	return summary
}

// The generator flattens allOf, so the plan and the payment repeat the summary's fields instead of embedding it.
func convertInstalmentPlan(source *payment.Payment) openapi.InstalmentPlan {
	s := convertPaymentSummary(source)
	return openapi.InstalmentPlan{
		Id: s.Id, InvoiceId: s.InvoiceId, SupplierName: s.SupplierName, InvoiceNumber: s.InvoiceNumber,
		Mode: s.Mode, TermDays: s.TermDays, FeeCents: s.FeeCents, TotalCents: s.TotalCents, FirstDate: s.FirstDate,
		State: s.State, InstalmentCount: s.InstalmentCount, PaidInstalmentCount: s.PaidInstalmentCount,
		Failure: s.Failure, UpdatedAt: s.UpdatedAt,

		Instalments: convertSlice(source.Instalments, convertInstalment),
	}
}

func convertPayment(detail payment.Detail) openapi.Payment {
	p := convertInstalmentPlan(detail.Payment)
	return openapi.Payment{
		Id: p.Id, InvoiceId: p.InvoiceId, SupplierName: p.SupplierName, InvoiceNumber: p.InvoiceNumber,
		Mode: p.Mode, TermDays: p.TermDays, FeeCents: p.FeeCents, TotalCents: p.TotalCents, FirstDate: p.FirstDate,
		State: p.State, InstalmentCount: p.InstalmentCount, PaidInstalmentCount: p.PaidInstalmentCount,
		Failure: p.Failure, UpdatedAt: p.UpdatedAt, Instalments: p.Instalments,

		PrincipalCents: detail.PrincipalCents,
		SupplierAbn:    detail.SupplierABN,
		Bsb:            detail.BSB,
		AccountNumber:  detail.AccountNumber,
		CreatedBy:      detail.CreatedBy,
		AllowedActions: convertSlice(detail.ListAllowedActions(), convertPaymentAction),
		Payout:         convertPayout(detail.Payout),
		Events:         convertSlice(detail.Events, convertPaymentEvent),
	}
}

func convertPaymentAction(action payment.Action) openapi.PaymentAction {
	return openapi.PaymentAction(action)
}

func convertPayout(payout *payment.Payout) *openapi.Payout {
	if payout == nil {
		return nil
	}
	latestChange := payout.CreatedAt
	if payout.CompletedAt != nil {
		latestChange = *payout.CompletedAt
	}
	return &openapi.Payout{
		Status:      openapi.PayoutStatus(payout.Status),
		Date:        string(calendar.ConvertToDate(latestChange)),
		CreatedAt:   payout.CreatedAt,
		CompletedAt: payout.CompletedAt,
	}
}

func convertPaymentEvent(event payment.Event) openapi.PaymentEvent {
	return openapi.PaymentEvent{
		Id:         fmt.Sprintf("%s-%d", event.PaymentID, event.Seq),
		FromState:  (*openapi.PaymentState)(event.FromState),
		ToState:    openapi.PaymentState(event.ToState),
		At:         event.At,
		Note:       event.Note,
		ActorId:    event.ActorID,
		ActorEmail: event.ActorEmail,
	}
}

func convertInstalment(instalment *payment.Instalment) openapi.Instalment {
	return openapi.Instalment{
		Id:          instalment.ID,
		PaymentId:   instalment.PaymentID,
		Seq:         instalment.Seq,
		DueDate:     string(instalment.DueDate),
		AmountCents: instalment.AmountCents,
		State:       openapi.InstalmentState(instalment.State),
		PaidAt:      instalment.PaidAt,
		PaidEarly:   instalment.PaidEarly,
	}
}

func convertNextInstalment(next payment.NextInstalment) openapi.NextInstalment {
	i := convertInstalment(&next.Instalment)
	return openapi.NextInstalment{
		Id: i.Id, PaymentId: i.PaymentId, Seq: i.Seq, DueDate: i.DueDate, AmountCents: i.AmountCents,
		State: openapi.NextInstalmentState(i.State), PaidAt: i.PaidAt, PaidEarly: i.PaidEarly,

		SupplierName:    next.SupplierName,
		InstalmentCount: next.InstalmentCount,
	}
}

func convertDebitResult(result payment.DebitResult) openapi.DebitResultJSONResponse {
	return openapi.DebitResultJSONResponse{
		PaymentId:    result.Payment.ID,
		PaymentState: openapi.PaymentState(result.Payment.State),
		AmountCents:  result.AmountCents,
		BalanceCents: result.BalanceCents,
		Instalments:  convertSlice(result.Instalments, convertInstalment),
	}
}
