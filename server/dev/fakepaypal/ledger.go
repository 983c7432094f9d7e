package fakepaypal

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/google/uuid"
)

// PayPal's statuses of orders, captures and refunds.
const (
	statusPayerActionRequired = "PAYER_ACTION_REQUIRED"
	statusApproved            = "APPROVED"
	statusCompleted           = "COMPLETED"
	statusPending             = "PENDING"
	statusDeclined            = "DECLINED"
	statusFailed              = "FAILED"
)

const idLength = 17

// order is a PayPal order. Its exported fields are written to the journal.
type order struct {
	ID          string
	Status      string
	CustomID    string
	InvoiceID   uuid.UUID
	AmountCents int
	Capture     *transaction
	Refunds     []*transaction

	experience           experienceContext
	isInstrumentDeclined bool
}

// transaction is a capture or a refund.
type transaction struct {
	ID             string
	Status         string
	IdempotencyKey string
	CustomID       string
	AmountCents    int
	FeeCents       int
	UpdatedAt      time.Time
}

type ledger struct {
	// journal has one JSON line per change of a captured order; the last line of an order counts.
	journal            *os.File
	ordersByID         map[string]*order
	ordersByCreateKey  map[string]*order
	orderIDByReference map[string]string
	orderIDsByInvoice  map[uuid.UUID][]string
}

func newID() string {
	return rand.Text()[:idLength]
}

func openLedger(journalPath string) (*ledger, error) {
	l := &ledger{
		ordersByID:         map[string]*order{},
		ordersByCreateKey:  map[string]*order{},
		orderIDByReference: map[string]string{},
		orderIDsByInvoice:  map[uuid.UUID][]string{},
	}
	if journalPath == "" {
		return l, nil
	}
	if err := l.openJournal(journalPath); err != nil {
		return nil, errors.Join(fmt.Errorf("open fake PayPal journal %s: %w", journalPath, err), l.close())
	}
	return l, nil
}

func (l *ledger) openJournal(path string) (err error) {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	if l.journal, err = os.OpenFile(filepath.Clean(path), os.O_RDWR|os.O_CREATE|os.O_APPEND, 0o600); err != nil {
		return err
	}
	content, err := io.ReadAll(l.journal)
	if err != nil {
		return err
	}
	for line := range bytes.Lines(content) {
		var stored order
		if err := json.Unmarshal(line, &stored); err != nil {
			return err
		}
		l.indexOrder(&stored)
	}
	return nil
}

func (l *ledger) close() error {
	if l.journal == nil {
		return nil
	}
	return l.journal.Close()
}

// saveOrder records a change of an order's capture or refunds.
func (l *ledger) saveOrder(changed *order) {
	l.indexOrder(changed)
	if l.journal == nil {
		return
	}
	if err := json.NewEncoder(l.journal).Encode(changed); err != nil {
		slog.Warn("fake PayPal could not write its journal", "error", err)
	}
}

func (l *ledger) indexOrder(indexed *order) {
	l.ordersByID[indexed.ID] = indexed
	if orderIDs := l.orderIDsByInvoice[indexed.InvoiceID]; !slices.Contains(orderIDs, indexed.ID) {
		l.orderIDsByInvoice[indexed.InvoiceID] = append(orderIDs, indexed.ID)
	}
	if indexed.Capture != nil {
		l.orderIDByReference[indexed.Capture.ID] = indexed.ID
	}
	for _, refund := range indexed.Refunds {
		l.orderIDByReference[refund.ID] = indexed.ID
	}
}

// findOrderByReference returns the order that holds the capture or refund with this id, or nil.
func (l *ledger) findOrderByReference(transactionID string) *order {
	return l.ordersByID[l.orderIDByReference[transactionID]]
}

// listOrders returns the orders of one invoice, or all orders for uuid.Nil.
func (l *ledger) listOrders(invoiceID uuid.UUID) []*order {
	if invoiceID == uuid.Nil {
		return slices.Collect(maps.Values(l.ordersByID))
	}
	var orders []*order
	for _, orderID := range l.orderIDsByInvoice[invoiceID] {
		orders = append(orders, l.ordersByID[orderID])
	}
	return orders
}

func (o *order) hasCaptureStatus(statuses ...string) bool {
	return o.Capture != nil && slices.Contains(statuses, o.Capture.Status)
}

func (o *order) sumRefunds(statuses ...string) int {
	totalCents := 0
	for _, refund := range o.Refunds {
		if slices.Contains(statuses, refund.Status) {
			totalCents += refund.AmountCents
		}
	}
	return totalCents
}

func (o *order) getRefundableCents() int {
	return o.Capture.AmountCents - o.sumRefunds(statusCompleted, statusPending)
}
