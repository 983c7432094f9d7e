package fakepaypal_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2/clientcredentials"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/dev/testlog"
	"frischweg.de/server/internal/paypal"
)

type fixture struct {
	*fakepaypal.Server
	t       *testing.T
	baseURL string
	client  *paypal.Client
	orderID uuid.UUID
}

func newFixture(t *testing.T, journalPath string) *fixture {
	testlog.Capture(t)
	server := httptest.NewUnstartedServer(nil)
	origin := "http://" + server.Listener.Addr().String()
	fake, err := fakepaypal.NewServer(fakepaypal.Config{Origin: origin, JournalPath: journalPath})
	require.NoError(t, err)
	server.Config.Handler = fake
	server.Start()
	t.Cleanup(func() {
		server.Close()
		assert.NoError(t, fake.Close())
	})
	config := fakepaypal.NewClientConfig(origin)
	return &fixture{Server: fake, t: t, baseURL: config.BaseURL, client: paypal.NewClient(config), orderID: uuid.New()}
}

func (f *fixture) createOrder() paypal.CreatedOrder {
	order, err := f.client.CreateOrder(f.t.Context(), paypal.NewOrder{
		IdempotencyKey: uuid.New(), PaymentID: uuid.New(), OrderID: f.orderID, ItemsCents: 750, FeeCents: 29,
		ReturnURL: "https://api.example/return", CancelURL: "https://api.example/cancel",
	})
	require.NoError(f.t, err)
	return order
}

// submitApproval returns the URL of the redirect.
func (f *fixture) submitApproval(order paypal.CreatedOrder, outcome string) string {
	request := httptest.NewRequest(http.MethodPost, order.ApprovalURL, strings.NewReader("outcome="+outcome))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()
	f.ServeHTTP(recorder, request)
	return recorder.Header().Get("Location")
}

func (f *fixture) createApprovedOrder() string {
	order := f.createOrder()
	f.submitApproval(order, fakepaypal.OutcomeApproved)
	return order.ID
}

func (f *fixture) captureOrder(providerOrderID string) paypal.Capture {
	return f.client.CaptureOrder(f.t.Context(), providerOrderID, uuid.New())
}

func (f *fixture) refundCapture(capture paypal.Capture, key uuid.UUID, amountCents int) paypal.Refund {
	return f.client.RefundCapture(f.t.Context(),
		paypal.NewRefund{IdempotencyKey: key, RefundID: key, CaptureID: capture.ID, AmountCents: amountCents})
}

func TestApprovalPageShowsAmount(t *testing.T) {
	fake := newFixture(t, "")

	assert.HTTPBodyContains(t, fake.ServeHTTP, http.MethodGet, fake.createOrder().ApprovalURL, nil, "7,79\u00a0€")
}

func TestApprovalOutcomeSelectsRedirectAndCaptureResult(t *testing.T) {
	for outcome, expected := range map[string]struct{ path, issue string }{
		fakepaypal.OutcomeApproved:  {"/return", ""},
		fakepaypal.OutcomeFailed:    {"/return", "INSTRUMENT_DECLINED"},
		fakepaypal.OutcomeCancelled: {"/cancel", "ORDER_NOT_APPROVED"},
	} {
		fake := newFixture(t, "")
		order := fake.createOrder()

		assert.Contains(t, fake.submitApproval(order, outcome), expected.path+"?token="+order.ID)
		assert.Equal(t, expected.issue, fake.captureOrder(order.ID).Issue)
	}
}

func TestBreakdownMustAddUpToAmount(t *testing.T) {
	fake := newFixture(t, "")
	credentials := clientcredentials.Config{
		ClientID: fakepaypal.ClientID, ClientSecret: fakepaypal.ClientSecret, TokenURL: fake.baseURL + "/v1/oauth2/token",
	}
	request, err := http.NewRequest(http.MethodPost, fake.baseURL+"/v2/checkout/orders", strings.NewReader(`{
		"intent": "CAPTURE",
		"payment_source": {"paypal": {"experience_context": {"return_url": "/return", "cancel_url": "/cancel"}}},
		"purchase_units": [{"invoice_id": "`+uuid.NewString()+`", "amount": {"currency_code": "EUR", "value": "7.79",
			"breakdown": {"item_total": {"currency_code": "EUR", "value": "7.50"}}}}]}`))
	require.NoError(t, err)
	request.Header.Set("PayPal-Request-Id", uuid.NewString())

	response, err := credentials.Client(t.Context()).Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Contains(t, string(body), "AMOUNT_MISMATCH")
}

func TestRepeatedCaptureMovesMoneyOnce(t *testing.T) {
	fake := newFixture(t, "")
	providerOrderID := fake.createApprovedOrder()

	first, second := fake.captureOrder(providerOrderID), fake.captureOrder(providerOrderID)

	assert.Equal(t, first, second)
	assert.Equal(t, fakepaypal.Totals{CaptureCount: 1, CapturedCents: 779, FeeCents: 54}, fake.GetTotals(fake.orderID))
}

func TestSecondPaymentOfOneInvoiceIsRefused(t *testing.T) {
	fake := newFixture(t, "")
	fake.captureOrder(fake.createApprovedOrder())

	actual := fake.captureOrder(fake.createApprovedOrder())

	assert.Equal(t, paypal.Capture{Outcome: paypal.OutcomeRefused, Issue: "DUPLICATE_INVOICE_ID"}, actual)
}

func TestCaptureFaultDecidesOutcomeAndCapturedAmount(t *testing.T) {
	for fault, expected := range map[fakepaypal.Fault]struct {
		outcome       paypal.Outcome
		capturedCents int
	}{
		fakepaypal.FaultUnavailable:  {paypal.OutcomeUndecided, 0},
		fakepaypal.FaultDeclined:     {paypal.OutcomeRefused, 0},
		fakepaypal.FaultFailed:       {paypal.OutcomeRefused, 0},
		fakepaypal.FaultPending:      {paypal.OutcomeUndecided, 0},
		fakepaypal.FaultLostResponse: {paypal.OutcomeUndecided, 779},
		fakepaypal.FaultWrongAmount:  {paypal.OutcomeCompleted, 778},
	} {
		fake := newFixture(t, "")
		require.NoError(t, fake.SetFaults(fakepaypal.Faults{Capture: fault}))

		assert.Equal(t, expected.outcome, fake.captureOrder(fake.createApprovedOrder()).Outcome, fault)
		assert.Equal(t, expected.capturedCents, fake.GetTotals(fake.orderID).CapturedCents, fault)
	}
}

func TestUnknownFaultIsRejected(t *testing.T) {
	assert.ErrorContains(t, newFixture(t, "").SetFaults(fakepaypal.Faults{Refund: "slow"}), `refund is "slow"`)
}

func TestPendingCaptureCompletesWhenSettled(t *testing.T) {
	fake := newFixture(t, "")
	require.NoError(t, fake.SetFaults(fakepaypal.Faults{Capture: fakepaypal.FaultPending}))
	fake.captureOrder(fake.createApprovedOrder())

	require.NoError(t, fake.SettlePending(fakepaypal.Settlement{}))

	assert.Equal(t, 779, fake.GetTotals(fake.orderID).CapturedCents)
}

func TestRefundWithSameKeyMovesMoneyOnce(t *testing.T) {
	fake := newFixture(t, "")
	capture, key := fake.captureOrder(fake.createApprovedOrder()), uuid.New()

	fake.refundCapture(capture, key, 180)
	fake.refundCapture(capture, key, 180)

	assert.Equal(t, 180, fake.GetTotals(fake.orderID).RefundedCents)
}

func TestRefundsCannotExceedCapture(t *testing.T) {
	fake := newFixture(t, "")
	capture := fake.captureOrder(fake.createApprovedOrder())
	fake.refundCapture(capture, uuid.New(), 180)

	assert.Equal(t, "REFUND_AMOUNT_EXCEEDED", fake.refundCapture(capture, uuid.New(), 600).Issue)
}

func TestClientRecoversFromRevokedToken(t *testing.T) {
	fake := newFixture(t, "")
	providerOrderID := fake.createApprovedOrder()

	fake.RevokeAccessToken()

	assert.Equal(t, paypal.OutcomeCompleted, fake.captureOrder(providerOrderID).Outcome)
}

func TestCaptureCanBeRefundedAfterRestart(t *testing.T) {
	journalPath := filepath.Join(t.TempDir(), "paypal.jsonl")
	first := newFixture(t, journalPath)
	capture := first.captureOrder(first.createApprovedOrder())

	refund := newFixture(t, journalPath).refundCapture(capture, uuid.New(), 779)

	assert.Equal(t, paypal.OutcomeCompleted, refund.Outcome)
}
