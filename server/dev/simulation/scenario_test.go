package simulation_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

var refundFaults = []fakepaypal.Fault{
	fakepaypal.FaultUnavailable, fakepaypal.FaultDeclined, fakepaypal.FaultFailed,
	fakepaypal.FaultPending, fakepaypal.FaultLostResponse,
}

// scenario is the script of one order. Only its own goroutine uses random.
type scenario struct {
	*simulation
	random      *rand.Rand
	customer    *apitest.Client
	branch      branch
	webhookMode fakepaypal.WebhookMode
	order       apitypes.Order
}

func newScenario(s *simulation, random *rand.Rand, customer *apitest.Client) *scenario {
	return &scenario{
		simulation:  s,
		random:      random,
		customer:    customer,
		branch:      chooseOne(random, s.branches...),
		webhookMode: chooseOne(random, "", fakepaypal.WebhookEarly, fakepaypal.WebhookTwice, fakepaypal.WebhookDropped),
	}
}

func (s *scenario) runOrder() error {
	if err := s.createDraft(); err != nil {
		return err
	}
	// A customer who sees no result may start a second payment, or approve two at once.
	if s.isChosen(10) {
		runConcurrently(s.planPayment(), s.planPayment())
	}
	for range chooseOne(s.random, 1, 1, 2) {
		s.planPayment()()
	}
	if s.isChosen(30) {
		settlement := fakepaypal.Settlement{OrderID: s.order.ID, Outcome: chooseOutcome(s.random)}
		assert.NoError(s.t, s.Fakes.PayPal.SettlePending(settlement))
	}

	staffActions := []string{"accept", "ready", "collect"}
	for _, action := range staffActions[:chooseOne(s.random, 0, 1, 2, 3, 3, 3, 3, 3)] {
		runConcurrently(s.planOrderAction(s.branch.staff, action, nil), s.planSideAction())
	}
	runConcurrently(s.planSideAction(), s.planSideAction())
	return nil
}

func (s *scenario) createDraft() error {
	request := apitest.NewOrderRequest(s.branch.items[0], 1+s.random.IntN(4))
	for _, item := range s.branch.items[1 : 1+s.random.IntN(len(s.branch.items))] {
		qty := 1 + s.random.IntN(3)
		request.Lines = append(request.Lines, apitypes.LineRequest{ItemID: item.ID, Qty: qty})
		request.ExpectedTotalCents += qty * item.PriceCents
	}
	responses := apitest.SendConcurrently(s.chooseRepeatCount(), func(int) *apitest.Response {
		return s.customer.Post("/orders", request)
	})
	for _, response := range responses {
		s.checkResponse(response)
		if !response.IsSuccess() {
			return fmt.Errorf("create order %s: %s", request.ID, response.Body)
		}
	}
	return json.Unmarshal(responses[0].Body, &s.order)
}

// Each plan method makes its random choices and returns the step, which any goroutine may run.

func (s *scenario) planPayment() func() {
	s.setFaults(fakepaypal.Faults{
		Create:  s.chooseFault(3, fakepaypal.FaultUnavailable),
		Read:    s.chooseFault(8, fakepaypal.FaultUnavailable),
		Capture: s.chooseFault(35, append(refundFaults, fakepaypal.FaultWrongAmount)...),
	})
	outcome := fakepaypal.OutcomeApproved
	if s.isChosen(10) {
		outcome = chooseOne(s.random, fakepaypal.OutcomeCancelled, fakepaypal.OutcomeFailed)
	}
	// A count of 0 is an app that was killed after the approval.
	captureCount := chooseOne(s.random, 0, 1, 1, 1, 1, 1, 2, 3)

	return func() {
		response := s.customer.Post("/payments/paypal", apitypes.NewPayment{OrderID: s.order.ID, PaymentMethod: apitypes.PaymentMethodPaypal})
		s.checkResponse(response)
		if !response.IsSuccess() {
			return
		}
		payment := apitest.Decode[apitypes.PaymentApproval](response)
		s.customer.SubmitApprovalForm(payment, outcome)
		s.sendRequests(captureCount, func() *apitest.Response { return s.customer.CapturePayment(payment.ID) })
	}
}

// planSideAction returns a step that competes with the staff's progress. Most often it only reads.
func (s *scenario) planSideAction() func() {
	reason := apitypes.RefundRequest{Reason: "Simulation"}
	switch s.random.IntN(24) {
	case 0, 1:
		return s.planRefund(s.customer, "cancel", nil)
	case 2:
		return s.planRefund(s.branch.staff, "reject", reason)
	case 3:
		return s.planRefund(s.operator, "refund", reason)
	case 4, 5, 6:
		line := chooseOne(s.random, s.order.Lines...)
		request := apitypes.NewLineRefund{ID: uuid.New(), LineID: line.ID, Qty: 1 + s.random.IntN(line.Qty)}
		return s.planRefund(s.branch.staff, "line-refunds", request)
	case 7:
		return s.planProviderRefund()
	case 8:
		request := apitest.Object{"id": uuid.New(), "rewardId": s.reward.ID, "expectedPointCost": s.reward.PointCost}
		return s.planRequest(func() *apitest.Response { return s.customer.Post("/redemptions", request) })
	default:
		return s.planRequest(func() *apitest.Response { return s.customer.Get("/orders/" + s.order.ID.String()) })
	}
}

func (s *scenario) planRefund(client *apitest.Client, action string, body any) func() {
	s.setFaults(fakepaypal.Faults{
		Read:   s.chooseFault(8, fakepaypal.FaultUnavailable),
		Refund: s.chooseFault(50, refundFaults...),
	})
	return s.planOrderAction(client, action, body)
}

func (s *scenario) planProviderRefund() func() {
	refund := fakepaypal.ProviderRefund{OrderID: s.order.ID, AmountCents: chooseOne(s.random, 0, 100), IsReversal: s.isChosen(50)}
	return func() {
		// The server learns of such a refund only from its webhook. The fake refuses it for an
		// order without a refundable capture.
		if s.webhookMode != fakepaypal.WebhookDropped && s.Fakes.PayPal.RefundAtPayPal(refund) == nil {
			s.incrementCount("refunds made at PayPal")
		}
	}
}

func (s *scenario) planOrderAction(client *apitest.Client, action string, body any) func() {
	return s.planRequest(func() *apitest.Response { return client.PostOrderAction(s.order.ID, action, body) })
}

func (s *scenario) planRequest(send func() *apitest.Response) func() {
	repeatCount := s.chooseRepeatCount()
	return func() { s.sendRequests(repeatCount, send) }
}

func (s *scenario) sendRequests(count int, send func() *apitest.Response) {
	for _, response := range apitest.SendConcurrently(count, func(int) *apitest.Response { return send() }) {
		s.checkResponse(response)
	}
}

func (s *scenario) setFaults(faults fakepaypal.Faults) {
	faults.OrderID, faults.Webhook = s.order.ID, s.webhookMode
	assert.NoError(s.t, s.Fakes.PayPal.SetFaults(faults))
}

func (s *scenario) chooseFault(percent int, faults ...fakepaypal.Fault) fakepaypal.Fault {
	if !s.isChosen(percent) {
		return ""
	}
	s.incrementCount("faults set")
	return chooseOne(s.random, faults...)
}

func (s *scenario) chooseRepeatCount() int {
	return chooseOne(s.random, 1, 1, 1, 1, 2)
}

func (s *scenario) isChosen(percent int) bool {
	return s.random.IntN(100) < percent
}

func runConcurrently(steps ...func()) {
	var group sync.WaitGroup
	for _, step := range steps {
		group.Go(step)
	}
	group.Wait()
}
