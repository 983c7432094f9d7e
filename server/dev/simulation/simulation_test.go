package simulation_test

import (
	"flag"
	"math/rand/v2"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

var (
	orderCount = flag.Int("orders", 200, "number of orders to simulate")
	seed       = flag.Uint64("seed", 1, "seed of the random choices")
)

// One order starts per minute of the business clock, so drafts also expire during their checkout.
const (
	workerCount           = 8
	branchCount           = 3
	customerCount         = 100
	jobIntervalMinutes    = 10
	settleIntervalMinutes = 25
)

type branch struct {
	items []model.Item
	staff *apitest.Client
}

type simulation struct {
	*apitest.Server
	t         *testing.T
	branches  []branch
	customers []*apitest.Client
	operator  *apitest.Client
	reward    model.Reward

	countsMutex sync.Mutex
	counts      map[string]int
}

func TestRecordsMatchPayPalLedgerAfterRandomFaults(t *testing.T) {
	t.Logf("seed %d, %d orders", *seed, *orderCount)
	s := newSimulation(t)

	s.runOrders()
	s.finishPendingWork()

	s.assertInvariants()
	s.assertOrdersMatchLedger()
	s.assertSettlementMatchesLedger()
	s.logFigures()
}

func newSimulation(t *testing.T) *simulation {
	server := apitest.NewServer(t)
	s := &simulation{Server: server, t: t, operator: server.NewOperator(), counts: map[string]int{}}
	s.reward = s.CreateReward(func(reward *model.Reward) { reward.PointCost, reward.Stock = 5, new(*orderCount/50) })
	for range customerCount {
		s.customers = append(s.customers, s.NewCustomer())
	}
	for range branchCount {
		branchID := s.CreateBranch(func(row *model.Branch) { row.OpeningHours = apitest.NewDailyHours("06:00", "06:00") }).ID
		s.branches = append(s.branches, branch{staff: s.NewStaff(branchID), items: []model.Item{
			s.CreateItem(branchID),
			s.CreateItem(branchID, func(item *model.Item) { item.PriceCents = 55 }),
			s.CreateItem(branchID, func(item *model.Item) { item.PriceCents, item.VatPercent = 219, apitypes.VatPercentStandard }),
		}})
	}
	return s
}

func (s *simulation) runOrders() {
	var group errgroup.Group
	group.SetLimit(workerCount)
	for orderIndex := range *orderCount {
		random := rand.New(rand.NewPCG(*seed, uint64(orderIndex)))
		s.Clock.Advance(time.Minute)
		if orderIndex%settleIntervalMinutes == 0 {
			settlement := fakepaypal.Settlement{Outcome: chooseOutcome(random)}
			group.Go(func() error { return s.Fakes.PayPal.SettlePending(settlement) })
		}
		if orderIndex%jobIntervalMinutes == 0 {
			// Two concurrent runs stand for two replicas.
			group.Go(s.runJobsDespiteFaults)
			group.Go(s.runJobsDespiteFaults)
		}
		group.Go(newScenario(s, random, s.customers[orderIndex%customerCount]).runOrder)
	}
	require.NoError(s.t, group.Wait())
}

// runJobsDespiteFaults returns an error only if one of its causes is not an injected fault.
func (s *simulation) runJobsDespiteFaults() error {
	err := s.App.RunJobsOnce(s.t.Context())
	if err == nil {
		return nil
	}
	for cause := range strings.Lines(err.Error()) {
		if !isInjectedFault(cause) {
			return err
		}
	}
	return nil
}

func isInjectedFault(message string) bool {
	return strings.Contains(message, string(apitypes.ErrorCodePaymentProviderUnavailable))
}

// finishPendingWork ends the faults, lets every timeout pass and closes the orders left at the counter.
func (s *simulation) finishPendingWork() {
	s.SetPayPalFaults(fakepaypal.Faults{})
	require.NoError(s.t, s.Fakes.PayPal.SettlePending(fakepaypal.Settlement{}))
	for range 2 {
		s.Clock.Advance(24 * time.Hour)
		s.RunJobs()
	}
	for _, current := range s.branches {
		queue := apitest.Decode[apitypes.StaffOrderList](current.staff.Get("/branches/" + current.items[0].BranchID.String() + "/queue"))
		for _, order := range queue.Data {
			if slices.Contains(order.AllowedActions, apitypes.OrderActionNotCollected) {
				current.staff.AdvanceOrder(order.ID, "not-collected")
			}
		}
	}
	s.RunJobs()
}

// checkResponse accepts a success or the violation of a business rule.
func (s *simulation) checkResponse(response *apitest.Response) {
	s.incrementCount("requests")
	unexpectedCodes := []apitypes.ErrorCode{
		apitypes.ErrorCodeInternalError, apitypes.ErrorCodeServiceUnavailable, apitypes.ErrorCodeValidationFailed,
	}
	assert.NotContains(s.t, unexpectedCodes, response.ErrorCode(), "body: %s", response.Body)
	if code := response.ErrorCode(); code != "" {
		s.incrementCount("error " + string(code))
	}
}

func (s *simulation) incrementCount(name string) {
	s.countsMutex.Lock()
	defer s.countsMutex.Unlock()
	s.counts[name]++
}

func chooseOne[Option any](random *rand.Rand, options ...Option) Option {
	return options[random.IntN(len(options))]
}

func chooseOutcome(random *rand.Rand) paypal.Outcome {
	return chooseOne(random, paypal.OutcomeCompleted, paypal.OutcomeCompleted, paypal.OutcomeRefused)
}
