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

// incidentsSQL derives the incidents from the current state, so one disappears with its cause.
// A failed refund ends when the money is returned, a new attempt is under way, or the customer has
// received the order that the refund was meant to cancel.
const incidentsSQL = `
SELECT 'order_open' AS kind, id, id AS order_id, due_at AS since FROM orders
WHERE ` + isOpenSQL + ` AND due_at <= @openCutoff
UNION ALL
SELECT 'payment_pending', id, order_id, created_at FROM payments
WHERE status = 'pending' AND created_at <= @pendingCutoff
UNION ALL
SELECT 'refund_pending', id, order_id, created_at FROM refunds
WHERE status = 'pending' AND created_at <= @pendingCutoff
UNION ALL (
	SELECT DISTINCT ON (failed.order_id) 'refund_failed', failed.id, failed.order_id, failed.created_at
	FROM refunds AS failed
	JOIN payments ON payments.id = failed.payment_id
	JOIN orders ON orders.id = failed.order_id
	WHERE failed.status = 'failed' AND payments.refunded_cents < payments.captured_cents
		AND failed.amount_cents > (
			SELECT coalesce(sum(returned.amount_cents), 0) FROM refunds AS returned
			WHERE returned.order_id = failed.order_id AND returned.payment_id = failed.payment_id
				AND returned.created_at >= failed.created_at AND returned.cause = 'provider_refund')
		AND NOT (orders.status IN ('collected', 'delivered')
			AND failed.cause IN ('customer_cancelled', 'rejected', 'not_accepted'))
		AND NOT EXISTS (
			SELECT FROM refunds AS retry
			WHERE retry.order_id = failed.order_id AND retry.payment_id = failed.payment_id
				AND retry.order_line_id IS NOT DISTINCT FROM failed.order_line_id
				AND retry.created_at >= failed.created_at
				AND retry.status <> 'failed' AND retry.cause <> 'provider_refund')
	ORDER BY failed.order_id, failed.created_at, failed.id
)`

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
