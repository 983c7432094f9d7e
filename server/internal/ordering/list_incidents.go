package ordering

import (
	"context"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

const (
	// openIncidentDelay is how long after its due time an open order becomes an incident.
	openIncidentDelay = 24 * time.Hour
	// pendingIncidentDelay lets the jobs try several times before a payment or refund is an incident.
	pendingIncidentDelay = 5 * time.Minute
)

// failedRefundsSQL selects the amount that failed for each line, and for each whole payment. It
// omits a refund that was repeated without failing, and one that was meant to cancel an order that
// the customer has since received.
const failedRefundsSQL = `
SELECT failed.order_id, max(failed.amount_cents) AS amount_cents, min(failed.created_at) AS since
FROM refunds AS failed
JOIN payments ON payments.id = failed.payment_id
JOIN orders ON orders.id = failed.order_id
WHERE failed.status = 'failed' AND payments.refunded_cents < payments.captured_cents
	AND NOT (orders.status IN ('collected', 'delivered')
		AND failed.cause IN ('customer_cancelled', 'rejected', 'not_accepted'))
	AND NOT EXISTS (
		SELECT FROM refunds AS retry
		WHERE retry.order_id = failed.order_id AND retry.payment_id = failed.payment_id
			AND retry.order_line_id IS NOT DISTINCT FROM failed.order_line_id
			AND retry.created_at >= failed.created_at
			AND retry.status <> 'failed' AND retry.cause <> 'provider_refund')
GROUP BY failed.order_id, failed.payment_id, failed.order_line_id`

// incidentsSQL derives the incidents from the current state, so one disappears with its cause.
// An order's failed refunds are one incident, until refunds made at PayPal reach their sum.
const incidentsSQL = `
SELECT 'order_open' AS kind, id, id AS order_id, due_at AS since FROM orders
WHERE ` + isOpenSQL + ` AND due_at <= @openCutoff
UNION ALL
SELECT 'payment_pending', id, order_id, created_at FROM payments
WHERE status = 'pending' AND created_at <= @pendingCutoff
UNION ALL
SELECT 'refund_pending', id, order_id, created_at FROM refunds
WHERE status = 'pending' AND created_at <= @pendingCutoff
UNION ALL
SELECT 'refund_failed', order_id, order_id, since FROM (
	SELECT order_id, sum(amount_cents) AS amount_cents, min(since) AS since
	FROM (` + failedRefundsSQL + `) AS failed GROUP BY order_id
) AS owed
WHERE owed.amount_cents > (
	SELECT coalesce(sum(refunds.amount_cents), 0) FROM refunds
	WHERE refunds.order_id = owed.order_id AND refunds.created_at >= owed.since AND refunds.cause = 'provider_refund')`

type incidentRow struct {
	Kind apitypes.IncidentKind
	// ID is the ID of the order, payment or refund.
	ID      uuid.UUID
	OrderID uuid.UUID
	Order   model.Order
	Since   time.Time
}

// ListIncidents returns one page of the orders, payments and refunds that need the operator,
// oldest first.
func (s *Service) ListIncidents(ctx context.Context, params apitypes.ListIncidentsParams) (apitypes.IncidentList, error) {
	db := s.DB.WithContext(ctx)
	rows := db.Raw(incidentsSQL, map[string]any{
		"openCutoff":    s.Now().Add(-openIncidentDelay),
		"pendingCutoff": s.Now().Add(-pendingIncidentDelay),
	})
	query := db.Table("(?) AS incidents", rows).Preload("Order.Branch", selectIDAndName)
	pageOrder := database.PageOrder{TimeColumn: "since", IDColumn: "id", Ascending: true}
	page, err := database.FindPage(query, pageOrder, params.Cursor, func(row incidentRow) database.PageKey {
		return database.PageKey{Time: row.Since, ID: row.ID}
	})
	if err != nil {
		return apitypes.IncidentList{}, err
	}
	return apitypes.IncidentList{Data: database.ConvertRows(page.Rows, convertIncident), NextCursor: page.NextCursor}, nil
}

func convertIncident(row incidentRow) apitypes.Incident {
	return apitypes.Incident{Kind: row.Kind, Since: row.Since, Order: convertOrderSummary(row.Order)}
}
