package report

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/schedule"
)

const monthLayout = "2006-01"

// GetSettlement returns the settlement of month, which has the format YYYY-MM.
func (s *Service) GetSettlement(ctx context.Context, month string) (apitypes.Settlement, error) {
	monthStart, err := parseMonth(month)
	if err != nil {
		return apitypes.Settlement{}, err
	}
	return s.loadSettlement(ctx, monthStart)
}

// parseMonth returns the instant at which month begins in Berlin.
func parseMonth(month string) (time.Time, error) {
	monthStart, err := time.ParseInLocation(monthLayout, month, schedule.Berlin)
	if err != nil {
		return time.Time{}, apperror.NewInvalidField("month", "%q does not have the format YYYY-MM", month)
	}
	return monthStart, nil
}

func (s *Service) loadSettlement(ctx context.Context, monthStart time.Time) (apitypes.Settlement, error) {
	settlement := apitypes.Settlement{Month: monthStart.Format(monthLayout)}
	// One snapshot, so that the days add up to the totals while orders are being paid.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rows, err := listBranchRows(tx, monthStart)
		if err != nil {
			return err
		}
		settlement.Shops = groupByShop(rows)
		settlement.Days, err = listDailySales(tx, monthStart)
		return err
	}, snapshot)
	if err != nil {
		return apitypes.Settlement{}, fmt.Errorf("load settlement of %s: %w", settlement.Month, err)
	}
	for _, shop := range settlement.Shops {
		addTotals(&settlement.Totals, shop.Totals)
	}
	return settlement, nil
}

// groupByShop expects the rows of one shop to be adjacent.
func groupByShop(rows []branchRow) []apitypes.ShopSettlement {
	shops := []apitypes.ShopSettlement{}
	for index, row := range rows {
		if index == 0 || rows[index-1].ShopID != row.ShopID {
			shops = append(shops, apitypes.ShopSettlement{ShopID: row.ShopID, Name: row.ShopName})
		}
		shop := &shops[len(shops)-1]
		shop.Branches = append(shop.Branches,
			apitypes.BranchSettlement{BranchID: row.BranchID, Name: row.BranchName, Totals: row.SettlementTotals})
		addTotals(&shop.Totals, row.SettlementTotals)
	}
	return shops
}

func addTotals(sum *apitypes.SettlementTotals, part apitypes.SettlementTotals) {
	sum.OrderCount += part.OrderCount
	sum.CapturedCents += part.CapturedCents
	sum.ReducedVatSalesCents += part.ReducedVatSalesCents
	sum.StandardVatSalesCents += part.StandardVatSalesCents
	sum.ReducedVatRefundsCents += part.ReducedVatRefundsCents
	sum.StandardVatRefundsCents += part.StandardVatRefundsCents
	sum.RefundedCents += part.RefundedCents
	sum.ServiceFeeCents += part.ServiceFeeCents
	sum.ProviderFeeCents += part.ProviderFeeCents
	sum.VoucherCents += part.VoucherCents
	sum.OwedCents += part.OwedCents
}
