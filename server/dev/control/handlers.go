package control

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"time"

	"github.com/google/uuid"

	"billwren/dev/fakebank"
	"billwren/dev/fakeprocessor"
	"billwren/internal/account"
	"billwren/internal/app"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/topup"
)

// defaultABN passes the checksum.
const defaultABN = "51824753556"

type emptyBody struct{}

type businessBody struct {
	Name, ABN, OwnerEmail string
	BalanceCents          int64
}

type clockBody struct {
	Now time.Time `json:"now"`
}

type outcomeBody struct {
	AccountNumber string
	Outcome       fakebank.Outcome
}

type returnBody struct {
	PayoutID uuid.UUID
	Reason   string
}

func (c *Controller) listMail(_ context.Context, query url.Values, _ emptyBody) (any, error) {
	return c.Mail.ListMessages(query.Get("to")), nil
}

func (c *Controller) listPushes(_ context.Context, query url.Values, _ emptyBody) (any, error) {
	return c.Push.ListPushes(query.Get("token")), nil
}

func (c *Controller) createBusiness(ctx context.Context, _ url.Values, body businessBody) (any, error) {
	business, _, err := c.App.CreateBusiness(ctx, app.NewBusiness{Name: body.Name, ABN: cmp.Or(body.ABN, defaultABN), OwnerEmail: body.OwnerEmail})
	if err != nil {
		return nil, err
	}
	return openapi.Business{
		Id: business.ID, Name: business.Name, Abn: business.ABN, Role: openapi.Role(account.RoleOwner), BalanceCents: body.BalanceCents,
		InboundEmail: business.InboundEmail, VirtualBsb: business.VirtualBSB, VirtualAccount: business.VirtualAccount,
		TransferReference: business.TransferReference,
	}, CreditOpeningBalance(c.App.DB.WithContext(ctx), c.Clock.Now(), business, body.BalanceCents)
}

func (c *Controller) setClock(ctx context.Context, _ url.Values, body clockBody) (any, error) {
	if body.Now.IsZero() {
		return nil, errors.New(`"now" must be an RFC 3339 timestamp`)
	}
	c.Clock.SetTime(body.Now)
	return body, errors.Join(c.Clock.SaveOffset(c.App.DB.WithContext(ctx)), c.RunDueWork(ctx))
}

func (c *Controller) recordBankTransfer(ctx context.Context, _ url.Values, notice topup.TransferNotice) (any, error) {
	return c.App.Topups.RecordTransfer(ctx, notice)
}

func (c *Controller) listBankTransfers(context.Context, url.Values, emptyBody) (any, error) {
	return c.Bank.ListTransfers(), nil
}

func (c *Controller) setBankOutcome(_ context.Context, _ url.Values, body outcomeBody) (any, error) {
	c.Bank.SetOutcome(body.AccountNumber, body.Outcome)
	return emptyBody{}, nil
}

func (c *Controller) returnPayout(ctx context.Context, _ url.Values, body returnBody) (any, error) {
	return emptyBody{}, c.Bank.ReturnPayout(ctx, body.PayoutID, cmp.Or(body.Reason, fakebank.RejectReason))
}

func (c *Controller) listCharges(context.Context, url.Values, emptyBody) (any, error) {
	return c.Processor.ListCharges(), nil
}

func (c *Controller) setProcessorBehaviour(_ context.Context, _ url.Values, behaviour fakeprocessor.Behaviour) (any, error) {
	c.Processor.SetBehaviour(behaviour)
	return behaviour, nil
}

func (c *Controller) releaseProcessorEvents(ctx context.Context, _ url.Values, _ emptyBody) (any, error) {
	return emptyBody{}, c.Processor.ReleaseEvents(ctx)
}
