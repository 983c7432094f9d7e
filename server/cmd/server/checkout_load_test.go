//go:build redis

package main_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

const loadCustomerCount = 8

// checkoutLoad is a group of customers that check out on both replicas in turn until stop is called.
type checkoutLoad struct {
	stop func()

	mutex             sync.Mutex
	confirmedOrderIDs []uuid.UUID
}

func startCheckoutLoad(t *testing.T, replicas cluster) *checkoutLoad {
	t.Helper()
	load := &checkoutLoad{}
	var actions []func()
	for range loadCustomerCount {
		customer := replicas.NewCustomer()
		actions = append(actions, func() {
			for _, replica := range []*apitest.Process{replicas.first, replicas.second} {
				request := apitest.NewOrderRequest(replicas.item, 1)
				if tryCheckout(customer.WithBaseURL(replica.URL), request) {
					load.recordConfirmation(request.ID)
				}
			}
		})
	}
	load.stop = repeatInBackground(actions...)
	t.Cleanup(load.stop)
	return load
}

// tryCheckout reports whether the server confirmed the order as paid. It abandons a failed checkout,
// like an app that is killed.
func tryCheckout(customer *apitest.Client, request apitypes.NewOrder) bool {
	var order apitypes.Order
	var payment apitypes.PaymentApproval
	newPayment := apitypes.NewPayment{OrderID: request.ID, PaymentMethod: apitypes.PaymentMethodPaypal}
	if !tryPost(customer, "/orders", request, &order) || !tryPost(customer, "/payments/paypal", newPayment, &payment) {
		return false
	}
	customer.SubmitApprovalForm(payment, fakepaypal.OutcomeApproved)
	return tryPost(customer, "/payments/"+payment.ID.String()+"/capture", nil, &order) && order.Status == apitypes.OrderStatusPaid
}

func tryPost(client *apitest.Client, path string, body, result any) bool {
	response, err := client.TrySend(http.MethodPost, path, body)
	return err == nil && response.IsSuccess() && json.Unmarshal(response.Body, result) == nil
}

func (l *checkoutLoad) recordConfirmation(orderID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.confirmedOrderIDs = append(l.confirmedOrderIDs, orderID)
}

func (l *checkoutLoad) listConfirmedOrderIDs() []uuid.UUID {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.confirmedOrderIDs)
}

func (l *checkoutLoad) waitForMoreOrders(t *testing.T) {
	t.Helper()
	expectedCount := len(l.listConfirmedOrderIDs()) + 2*loadCustomerCount
	apitest.WaitUntil(t, func() bool { return len(l.listConfirmedOrderIDs()) >= expectedCount })
}

// repeatInBackground repeats each action in its own goroutine. stop waits for them to return.
func repeatInBackground(actions ...func()) (stop func()) {
	var isStopped atomic.Bool
	var group sync.WaitGroup
	for _, action := range actions {
		group.Go(func() {
			for !isStopped.Load() {
				action()
			}
		})
	}
	return func() {
		isStopped.Store(true)
		group.Wait()
	}
}
