package simulation_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

// violationQueries maps each invariant to a query for the IDs of the rows that violate it.
var violationQueries = map[string]string{
	"no draft or unaccepted order remains": `SELECT id FROM orders WHERE status IN ('draft', 'paid')`,
	"no payment is pending":                `SELECT order_id FROM payments WHERE status = 'pending' OR recheck_at IS NOT NULL`,
	"no refund is pending":                 `SELECT order_id FROM refunds WHERE status = 'pending'`,
	"every mail was sent":                  `SELECT order_id FROM mail_outbox`,
	"an order is charged at most once": `
		SELECT order_id FROM payments WHERE status = 'completed' GROUP BY order_id HAVING count(*) > 1`,
	"the money kept is the total less refunds for a paid order, and 0 for any other": `
		SELECT id FROM orders WHERE CASE WHEN paid_at IS NULL THEN 0 ELSE total_cents - refunded_cents END <>
			(SELECT coalesce(sum(captured_cents), 0) FROM payments WHERE order_id = orders.id) -
			(SELECT coalesce(sum(amount_cents), 0) FROM refunds WHERE order_id = orders.id AND status = 'completed')`,
	"a paid order is refunded exactly if all its money was returned": `
		SELECT id FROM orders WHERE paid_at IS NOT NULL AND (status = 'refunded') <> (refunded_cents = total_cents)`,
	"refunded units equal the completed line refunds": `
		SELECT order_id FROM order_lines AS lines WHERE refunded_qty <> (SELECT coalesce(sum(qty), 0) FROM refunds
			WHERE order_id = lines.order_id AND order_line_id = lines.id AND status = 'completed')`,
	"the latest event has the order's status": `
		SELECT id FROM orders WHERE status IS DISTINCT FROM
			(SELECT status FROM order_events WHERE order_id = orders.id ORDER BY id DESC LIMIT 1)`,
	"only an order that was handed over has points": `
		SELECT id FROM orders WHERE points_awarded > 0 AND status NOT IN ('collected', 'delivered')`,
	"an order's points equal its ledger entries": `
		SELECT id FROM orders WHERE points_awarded <> (SELECT coalesce(sum(delta), 0) FROM point_entries WHERE ref_id = orders.id)`,
	"a point balance equals its ledger": `
		SELECT id FROM profiles
		WHERE point_balance <> (SELECT coalesce(sum(delta), 0) FROM point_entries WHERE profile_id = profiles.id)`,
}

func (s *simulation) assertInvariants() {
	for invariant, query := range violationQueries {
		var violatingIDs []string
		require.NoError(s.t, s.DB.Raw(query).Scan(&violatingIDs).Error)
		assert.Empty(s.t, violatingIDs, invariant)
	}

	var stock, voucherCount int
	require.NoError(s.t, s.DB.Raw("SELECT stock, (SELECT count(*) FROM redemptions) FROM rewards").Row().Scan(&stock, &voucherCount))
	assert.GreaterOrEqual(s.t, stock, 0)
	assert.Equal(s.t, *s.reward.Stock, stock+voucherCount, "each voucher took one unit of stock")
}

func (s *simulation) assertOrdersMatchLedger() {
	var rows []struct {
		ID uuid.UUID
		fakepaypal.Totals
	}
	require.NoError(s.t, s.DB.Raw(`
		SELECT id, capture_count, captured_cents, refund_count, returned.refunded_cents, charged_fee - returned_fee AS fee_cents
		FROM orders,
		LATERAL (
			SELECT count(*) AS capture_count, sum(captured_cents) AS captured_cents, sum(provider_fee_cents) AS charged_fee
			FROM payments WHERE order_id = orders.id AND status = 'completed') AS charged,
		LATERAL (
			SELECT count(*) AS refund_count, sum(amount_cents) AS refunded_cents, coalesce(sum(provider_fee_cents), 0) AS returned_fee
			FROM refunds WHERE order_id = orders.id AND status = 'completed') AS returned`).Scan(&rows).Error)

	assert.Len(s.t, rows, *orderCount)
	for _, row := range rows {
		assert.Equal(s.t, s.Fakes.PayPal.GetTotals(row.ID), row.Totals, "order %s", row.ID)
	}
}

func (s *simulation) assertSettlementMatchesLedger() {
	var settledCents int
	firstMonth := time.Date(apitest.StartTime.Year(), apitest.StartTime.Month(), 1, 0, 0, 0, 0, schedule.Berlin)
	for month := firstMonth; month.Before(s.Clock.Now()); month = month.AddDate(0, 1, 0) {
		totals := apitest.Decode[apitypes.Settlement](s.operator.Get("/settlement?month=" + month.Format("2006-01"))).Totals
		settledCents += totals.OwedCents - totals.VoucherCents + totals.ServiceFeeCents - totals.ProviderFeeCents
	}
	ledger := s.Fakes.PayPal.GetTotals(uuid.Nil)
	assert.Equal(s.t, ledger.CapturedCents-ledger.RefundedCents-ledger.FeeCents, settledCents)
}

func (s *simulation) logFigures() {
	s.t.Logf("ledger: %+v", s.Fakes.PayPal.GetTotals(uuid.Nil))
	s.t.Logf("counts: %v", s.counts)
	var figures []string
	require.NoError(s.t, s.DB.Raw(`
		SELECT format('orders %s: %s', status, count(*)) FROM orders GROUP BY status
		UNION SELECT format('refunds %s, %s: %s', status, cause, count(*)) FROM refunds GROUP BY status, cause
		ORDER BY 1`).Scan(&figures).Error)
	for _, figure := range figures {
		s.t.Log(figure)
	}
}
