package fault

import (
	"flag"
	"math/rand/v2"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/wallet"
)

var killCount = flag.Int("kills", 20, "number of times that a server process is killed")

const (
	businessCount      = 3
	clientsPerBusiness = 2
	// openingBalanceCents covers every debit, so the final balances do not depend on the order of requests.
	openingBalanceCents = 10_000_000_00
	// answersPerStep is the progress that the clients make between two faults.
	answersPerStep = 10
	// recoveryStep is longer than any lease or backoff.
	recoveryStep = 11 * time.Minute
)

// cluster is two server processes and their stand-ins. The harness's own server takes no part in the faults: it
// runs no worker, and serves the setup, the bank and the assertions.
type cluster struct {
	t         *testing.T
	h         *harness.Harness
	processor *fakeprocessor.Processor
	bank      harness.Bank
	servers   []*serverProcess

	answerCount, acknowledgedCount, brokenConnectionCount, serverErrorCount atomic.Int64
	droppedConnectionCount                                                  int
}

func TestAcknowledgedRequestsTakeEffectExactlyOnceDespiteFaults(t *testing.T) {
	c := startCluster(t)
	clientsByOwner := map[*harness.Client][]*client{}
	uploadRequests := make(chan struct{}, *killCount)
	var isStopping atomic.Bool
	var clientGroup sync.WaitGroup
	t.Cleanup(clientGroup.Wait)
	for businessIndex := range uint64(businessCount) {
		owner := c.createBusiness()
		for clientIndex := range uint64(clientsPerBusiness) {
			newClient := &client{cluster: c, owner: owner, random: rand.New(rand.NewPCG(businessIndex, clientIndex)), uploads: map[uuid.UUID][]byte{}}
			clientsByOwner[owner] = append(clientsByOwner[owner], newClient)
			clientGroup.Go(func() { newClient.sendRequestsUntil(&isStopping, uploadRequests) })
		}
	}

	for round := range *killCount {
		if round%3 == 0 {
			uploadRequests <- struct{}{}
		}
		c.injectFaults(round)
	}
	c.setOutages(false, false)
	isStopping.Store(true)
	clientGroup.Wait()
	c.waitUntilWorkCompletes()

	for owner, clients := range clientsByOwner {
		c.assertEffects(owner, clients)
	}
	c.assertCardCharges()
	assert.Empty(t, c.h.ListLedgerFailures())
	assert.Positive(t, c.brokenConnectionCount.Load(), "no kill interrupted a request")
	t.Logf("killCount=%d droppedConnectionCount=%d acknowledgedCount=%d brokenConnectionCount=%d serverErrorCount=%d",
		*killCount, c.droppedConnectionCount, c.acknowledgedCount.Load(), c.brokenConnectionCount.Load(), c.serverErrorCount.Load())
}

func (c *client) sendRequestsUntil(isStopping *atomic.Bool, uploadRequests <-chan struct{}) {
	for !isStopping.Load() && c.t.Context().Err() == nil {
		select {
		case <-uploadRequests:
			c.uploadInvoice()
		default:
			c.sendRandomRequest()
		}
	}
}

func startCluster(t *testing.T) *cluster {
	h, processor := harness.StartWithProcessor(t)
	require.NoError(t, h.App.CheckDependencies())
	t.Cleanup(h.DeleteRedisKeys)
	c := &cluster{t: t, h: h, processor: processor, bank: h.NewBank(), servers: []*serverProcess{newServerProcess(t, h), newServerProcess(t, h)}}
	for _, server := range c.servers {
		server.startProcess(c.getClockOffset())
	}
	processor.SetWebhookURL(c.servers[0].url + "/webhooks/card-processor")
	processor.SetBehaviour(fakeprocessor.Behaviour{DuplicateCount: 1})
	return c
}

// createBusiness makes a business that is emailed an alert on each day on which its balance changes.
func (c *cluster) createBusiness() *harness.Client {
	owner := c.h.CreateBusiness(openingBalanceCents)
	require.NoError(c.t, c.h.App.Accounts.SetInstalmentLimit(c.t.Context(), owner.Business.ID, openingBalanceCents))
	require.NoError(c.t, c.h.App.Wallets.UpdateAlertSettings(c.t.Context(), owner.Actor,
		wallet.AlertSettings{ThresholdCents: 2 * openingBalanceCents, SendEmail: true}))
	return owner
}

// injectFaults kills one process while debits are due. The other faults have different periods, so they also coincide.
func (c *cluster) injectFaults(round int) {
	c.setOutages(round%7 >= 4, round%5 >= 3)
	c.waitForAnswers()
	c.advanceClock(2 * 24 * time.Hour)
	// The kill falls at a different point of the debit run in each round.
	time.Sleep(rand.N(taskInterval))
	server := c.servers[round%len(c.servers)]
	server.killProcess()
	server.startProcess(c.getClockOffset())
	c.waitForAnswers()
	if round%3 == 1 {
		c.h.DeleteRedisKeys()
	}
	if round%2 == 1 {
		c.dropDatabaseConnections()
	}
	c.bank.AnswerPayouts()
}

func (c *cluster) setOutages(isMailDown, isStorageDown bool) {
	c.h.Mail.SetAvailable(!isMailDown)
	c.h.Storage.SetAvailable(!isStorageDown)
}

func (c *cluster) waitForAnswers() {
	expectedCount := c.answerCount.Load() + answersPerStep
	c.h.WaitUntil("the clients make progress", func() bool { return c.answerCount.Load() >= expectedCount })
}

func (c *cluster) dropDatabaseConnections() {
	var results []bool
	require.NoError(c.t, c.h.App.DB.Raw(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = ?`,
		serverName).Scan(&results).Error)
	require.NotEmpty(c.t, results)
	c.droppedConnectionCount += len(results)
}

func (c *cluster) getClockOffset() time.Duration {
	return time.Until(c.h.Clock.Now())
}

func (c *cluster) advanceClock(duration time.Duration) {
	c.h.Clock.Advance(duration)
	for _, server := range c.servers {
		server.setClockOffset(c.getClockOffset())
	}
}

// waitUntilWorkCompletes moves past the last instalment, and leaves the recovery to the two running processes. It
// moves the clock on whenever they are idle with work left, which is then waiting for a lease, a backoff or a poll.
func (c *cluster) waitUntilWorkCompletes() {
	const idleDuration = time.Second
	c.advanceClock(120 * 24 * time.Hour)
	previousCount, lastProgressTime := 0, time.Now()
	c.h.WaitUntil("all work completes", func() bool {
		var remainingCount int
		assert.NoError(c.t, c.h.App.DB.Raw(`
			SELECT (SELECT count(*) FROM outbox_messages) + (SELECT count(*) FROM ledger_entries WHERE status = 'pending')
				+ (SELECT count(*) FROM instalments WHERE is_outstanding)`).Scan(&remainingCount).Error)
		if remainingCount != previousCount {
			previousCount, lastProgressTime = remainingCount, time.Now()
		} else if time.Since(lastProgressTime) > idleDuration {
			c.advanceClock(recoveryStep)
			lastProgressTime = time.Now()
		}
		return remainingCount == 0
	})
	c.bank.AnswerPayouts()
}
