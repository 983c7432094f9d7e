package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

// branchTotalsQuery books each capture, refund and voucher at its own time, so a refund never
// changes the month of its capture.
const branchTotalsQuery = `
WITH captured AS (
    SELECT branch_id, count(*) FILTER (WHERE is_applied) AS order_count, sum(captured_cents) AS amount,
        sum(reduced_vat_cents) AS reduced, sum(standard_vat_cents) AS standard,
        sum(service_fee_cents) AS service_fee, sum(provider_fee_cents) AS provider_fee
    FROM payments WHERE completed_at >= @start AND completed_at < @end GROUP BY branch_id
), refunded AS (
    SELECT branch_id, sum(amount_cents) AS amount,
        sum(reduced_vat_cents) AS reduced, sum(standard_vat_cents) AS standard,
        sum(service_fee_cents) AS service_fee, sum(provider_fee_cents) AS provider_fee
    FROM refunds WHERE completed_at >= @start AND completed_at < @end GROUP BY branch_id
), vouchers AS (
    SELECT branch_id, sum(value_cents) AS amount
    FROM redemptions WHERE used_at >= @start AND used_at < @end GROUP BY branch_id
)
SELECT shops.id AS shop_id, shops.name AS shop_name, branch_id, branches.name AS branch_name,
    coalesce(captured.order_count, 0) AS order_count,
    coalesce(captured.amount, 0) AS captured_cents,
    coalesce(captured.reduced, 0) AS reduced_vat_sales_cents,
    coalesce(captured.standard, 0) AS standard_vat_sales_cents,
    coalesce(refunded.reduced, 0) AS reduced_vat_refunds_cents,
    coalesce(refunded.standard, 0) AS standard_vat_refunds_cents,
    coalesce(refunded.amount, 0) AS refunded_cents,
    coalesce(captured.service_fee, 0) - coalesce(refunded.service_fee, 0) AS service_fee_cents,
    coalesce(captured.provider_fee, 0) - coalesce(refunded.provider_fee, 0) AS provider_fee_cents,
    coalesce(vouchers.amount, 0) AS voucher_cents
FROM captured
FULL JOIN refunded USING (branch_id)
FULL JOIN vouchers USING (branch_id)
JOIN branches ON branches.id = branch_id
JOIN shops ON shops.id = branches.shop_id
ORDER BY shops.name, shops.id, branches.name, branches.id`

const dailySalesQuery = `
SELECT date_part('day', completed_at AT TIME ZONE @zone)::integer AS day,
    sum(reduced_vat_cents + standard_vat_cents) AS sales_cents
FROM payments WHERE completed_at >= @start AND completed_at < @end GROUP BY 1`

type branchRow struct {
	ShopID     uuid.UUID
	ShopName   string
	BranchID   uuid.UUID
	BranchName string
	apitypes.SettlementTotals
}

func buildQueryArguments(monthStart time.Time) map[string]any {
	return map[string]any{"start": monthStart, "end": monthStart.AddDate(0, 1, 0), "zone": schedule.Berlin.String()}
}

// listBranchRows returns the branches with a booking in the month, sorted by shop and name.
func listBranchRows(tx *gorm.DB, monthStart time.Time) ([]branchRow, error) {
	var rows []branchRow
	if err := tx.Raw(branchTotalsQuery, buildQueryArguments(monthStart)).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("sum bookings by branch: %w", err)
	}
	for index, row := range rows {
		salesCents := row.ReducedVatSalesCents + row.StandardVatSalesCents
		refundedSalesCents := row.ReducedVatRefundsCents + row.StandardVatRefundsCents
		rows[index].OwedCents = salesCents - refundedSalesCents + row.VoucherCents
	}
	return rows, nil
}

// listDailySales returns the item sales of every day of the month, before refunds.
func listDailySales(tx *gorm.DB, monthStart time.Time) ([]apitypes.DailySales, error) {
	var rows []struct{ Day, SalesCents int }
	if err := tx.Raw(dailySalesQuery, buildQueryArguments(monthStart)).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("sum sales by day: %w", err)
	}
	var days []apitypes.DailySales
	for date := schedule.GetDate(monthStart); date.Month() == monthStart.Month(); date = schedule.AddDays(date, 1) {
		days = append(days, apitypes.DailySales{Date: date})
	}
	for _, row := range rows {
		days[row.Day-1].SalesCents = row.SalesCents
	}
	return days, nil
}
