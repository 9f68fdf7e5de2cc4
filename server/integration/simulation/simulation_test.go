package simulation

import (
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"maps"
	mathrand "math/rand/v2"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakebank"
	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/apperror"
	"billwren/internal/topup"
)

var (
	firstSeed      = flag.Uint64("seed", 1, "first seed")
	seedCount      = flag.Uint64("seeds", 3, "number of consecutive seeds")
	operationCount = flag.Int("operations", 800, "operations for each seed")
)

const (
	// simulatedDuration is about how far the clock moves in one run, whatever its number of operations.
	simulatedDuration     = 300 * 24 * time.Hour
	operationsPerBusiness = 800
	// maxBusinessCount lets the cents of a charge identify its business.
	maxBusinessCount = 100
	checkpointCount  = 5
)

// simulation is one seeded run: the server, the stand-ins and the model.
type simulation struct {
	t          *testing.T
	h          *harness.Harness
	random     *mathrand.Rand
	businesses []*business
	processor  *processor
	bank       harness.Bank
	// bankOutcomes holds what the bank does with payouts to each account.
	bankOutcomes        map[string]fakebank.Outcome
	transfers           []topup.TransferNotice
	paymentsByReference map[string]*trackedPayment
	// recentRequests can be sent again under their idempotency keys.
	recentRequests []func() error
	counts         map[string]int
}

// business is a model business with the server's identifiers.
type business struct {
	*modelBusiness
	index         int64
	stored        account.Business
	owner, viewer account.Actor
	cardID        uuid.UUID
}

// trackedPayment is a model payment with the server's identifiers.
type trackedPayment struct {
	*modelPayment
	id             uuid.UUID
	invoiceVersion int
}

type operation struct {
	name   string
	weight int
	run    func(*simulation, *business)
}

const advanceClockWeight = 12

// The weights of operations sum to 100.
var operations = []operation{
	{"advance clock", advanceClockWeight, (*simulation).advanceClock},
	{"run jobs", 6, (*simulation).runJobs},
	{"deliver events", 5, (*simulation).deliverEvents},
	{"answer payouts", 7, (*simulation).answerPayouts},
	{"return payout", 2, (*simulation).returnPayout},
	{"interrupt processor", 1, (*simulation).interruptProcessor},
	{"top up", 4, (*simulation).createTopup},
	{"receive transfer", 4, (*simulation).receiveTransfer},
	{"set alert", 2, (*simulation).setAlert},
	{"set refill", 2, (*simulation).setRefill},
	{"create payment", 17, (*simulation).createPayment},
	{"confirm draft", 3, (*simulation).confirmDraft},
	{"pay instalment", 10, (*simulation).payInstalment},
	{"pay remaining", 3, (*simulation).payRemaining},
	{"cancel", 4, (*simulation).cancelPayment},
	{"edit date", 4, (*simulation).editDate},
	{"retry", 10, (*simulation).retryPayment},
	{"repeat request", 4, (*simulation).repeatRequest},
}

func TestServerAgreesWithTheModel(t *testing.T) {
	// Nothing here crashes, so waiting for the disk at each commit would only slow the run.
	t.Setenv("PGOPTIONS", "-c synchronous_commit=off")
	for offset := range *seedCount {
		seed := *firstSeed + offset
		t.Run(fmt.Sprint("seed=", seed), func(t *testing.T) {
			t.Parallel()
			s := startSimulation(t, seed)

			for index := range *operationCount {
				s.runRandomOperation(index)
				if (index+1)%max(*operationCount/checkpointCount, 1) == 0 {
					s.finishDueWork()
					s.compareEverything()
				}
			}
			s.settleEveryPayment()

			s.compareEverything()
			for _, name := range slices.Sorted(maps.Keys(s.counts)) {
				t.Logf("%7d %s", s.counts[name], name)
			}
		})
	}
}

func startSimulation(t *testing.T, seed uint64) *simulation {
	s := &simulation{
		t: t, random: mathrand.New(mathrand.NewPCG(seed, 0)),
		bankOutcomes: map[string]fakebank.Outcome{}, paymentsByReference: map[string]*trackedPayment{}, counts: map[string]int{},
	}
	s.processor = &processor{simulation: s, chargesByID: map[uuid.UUID]*processorCharge{}}
	server := httptest.NewServer(s.processor.buildHandler())
	t.Cleanup(server.Close)
	s.h = harness.StartWithOptions(t, harness.Options{Environment: map[string]string{
		"CARD_PROCESSOR_URL": server.URL, "CARD_PROCESSOR_API_KEY": rand.Text(), "CARD_PROCESSOR_WEBHOOK_SECRET": rand.Text() + rand.Text(),
	}})
	s.bank = s.h.NewBank()
	for index := range min(2+*operationCount/operationsPerBusiness, maxBusinessCount) {
		s.businesses = append(s.businesses, s.createBusiness(int64(index)))
	}
	return s
}

func (s *simulation) createBusiness(index int64) *business {
	owner := s.h.CreateBusiness(0)
	limitCents := pickElement(s.random, []int64{6_000_00, 20_000_00, 50_000_00})
	require.NoError(s.t, s.h.App.Accounts.SetInstalmentLimit(s.t.Context(), owner.Business.ID, limitCents))
	card, err := s.h.App.Topups.CreateCard(s.t.Context(), owner.Actor, "token")
	require.NoError(s.t, err)
	return &business{
		modelBusiness: newModelBusiness(s.h.Clock.Now, limitCents), index: index, stored: owner.Business,
		owner: owner.Actor, viewer: s.h.AddMember(owner, account.RoleViewer).Actor, cardID: card.ID,
	}
}

func (s *simulation) runRandomOperation(index int) {
	b := pickElement(s.random, s.businesses)
	draw := s.random.IntN(100)
	selected := operations[slices.IndexFunc(operations, func(candidate operation) bool {
		draw -= candidate.weight
		return draw < 0
	})]
	defer func() {
		if s.t.Failed() {
			s.t.Fatalf("at operation index=%d name=%q businessIndex=%d time=%s", index, selected.name, b.index, s.h.Clock.Now().In(sydney))
		}
	}()
	s.h.Clock.Advance(time.Second)
	s.recordCount("operation: " + selected.name)
	selected.run(s, b)
	s.compareWallet(b)
}

func (s *simulation) drawActor(b *business) account.Actor {
	if s.drawChance(3) {
		return b.viewer
	}
	return b.owner
}

type sendFunc func(actor account.Actor, key string) error

// sendRequest sends a request that a viewer may not make, usually as the owner.
func (s *simulation) sendRequest(b *business, applyToModel func() bool, send sendFunc) {
	actor := s.drawActor(b)
	s.sendRequestAs(actor, actor == b.owner, applyToModel, send)
}

// sendRequestAs requires that the server accepts a request exactly when the model does, and returns whether it did.
func (s *simulation) sendRequestAs(actor account.Actor, isPermitted bool, applyToModel func() bool, send sendFunc) bool {
	key := rand.Text()
	isAccepted := isPermitted && applyToModel()
	err := send(actor, key)
	if !isAccepted {
		refusal, isRefusal := errors.AsType[*apperror.Error](err)
		require.True(s.t, isRefusal, "the model refuses the request, but the server returned error=%v", err)
		s.recordCount("refusal: " + refusal.Code)
		return false
	}
	require.NoError(s.t, err, "the model accepts the request")
	s.recentRequests = append(s.recentRequests, func() error { return send(actor, key) })
	return true
}

// repeatRequest sends one of the last accepted requests again, which must change nothing. It succeeds, unless it
// made a debit that a bank reject has since reversed.
func (s *simulation) repeatRequest(*business) {
	if len(s.recentRequests) > 0 {
		s.recentRequests = s.recentRequests[max(len(s.recentRequests)-30, 0):]
		if err := pickElement(s.random, s.recentRequests)(); !apperror.HasCode(err, "debit_reversed") {
			require.NoError(s.t, err)
		}
	}
}

func (s *simulation) drawChance(percent int) bool {
	return s.random.IntN(100) < percent
}

func (s *simulation) recordCount(name string) {
	s.counts[name]++
}

func (s *simulation) getToday() date {
	return convertToDate(s.h.Clock.Now())
}

func pickElement[T any](random *mathrand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}
