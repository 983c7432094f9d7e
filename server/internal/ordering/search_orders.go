package ordering

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

const (
	// matchesCustomerSQL repeats the expression of profiles_search_idx.
	matchesCustomerSQL = `lower((display_name || ' ' || coalesce(email, '')) COLLATE "de-x-icu") LIKE ?`
	// hasCaptureSQL counts, because PostgreSQL may answer EXISTS after OR by hashing all payments.
	hasCaptureSQL = `(paid_at IS NOT NULL OR
		(SELECT count(*) FROM payments WHERE order_id = orders.id AND status IN ('pending', 'completed')) > 0)`
)

var payPalReferencePattern = regexp.MustCompile(`^[\w-]{12,}$`)

// SearchOrders returns one page of the orders of all branches, newest first. An ID or a PayPal
// reference finds any order; the other searches leave out carts that were never charged.
func (s *Service) SearchOrders(ctx context.Context, params apitypes.SearchOrdersParams) (apitypes.OrderSummaryList, error) {
	query, err := buildSearchQuery(s.DB.WithContext(ctx), strings.TrimSpace(getOrZero(params.Search)))
	if err != nil {
		return apitypes.OrderSummaryList{}, err
	}
	query = query.Preload("Branch", selectIDAndName)
	pageOrder := database.PageOrder{TimeColumn: "created_at", IDColumn: "id"}
	page, err := database.FindPage(query, pageOrder, params.Cursor, func(order model.Order) database.PageKey {
		return database.PageKey{Time: order.CreatedAt, ID: order.ID}
	})
	if err != nil {
		return apitypes.OrderSummaryList{}, err
	}
	return apitypes.OrderSummaryList{Data: database.ConvertRows(page.Rows, convertOrderSummary), NextCursor: page.NextCursor}, nil
}

func buildSearchQuery(db *gorm.DB, search string) (*gorm.DB, error) {
	if search == "" {
		return db.Where(hasCaptureSQL), nil
	}
	if id, err := uuid.Parse(search); err == nil {
		// PayPal's dashboard shows the order's ID as the invoice and the payment's ID as custom text.
		return db.Where("id IN (?, (SELECT order_id FROM payments WHERE id = ?))", id, id), nil
	}
	if orderNumber := findOrderNumber(search); orderNumber != "" {
		return db.Where("order_number = ?", orderNumber), nil
	}
	if payPalReferencePattern.MatchString(search) {
		orderIDs, err := findOrderIDsByPayPalReference(db, strings.ToUpper(search))
		if err != nil {
			return nil, err
		}
		if len(orderIDs) > 0 {
			return db.Where("id IN ?", orderIDs), nil
		}
	}

	return buildCustomerQuery(db, search)
}

func buildCustomerQuery(db *gorm.DB, search string) (*gorm.DB, error) {
	customers := db.Model(&model.Profile{}).Select("id")
	// Like ICU, and unlike strings.ToLower, cases.Lower keeps the dot of "İ".
	for _, pattern := range buildNamePatterns(cases.Lower(language.German).String(search)) {
		customers = customers.Where(matchesCustomerSQL, pattern)
	}
	// Without MATERIALIZED, the LIMIT makes PostgreSQL scan all profiles instead of the search index.
	var customerIDs []uuid.UUID
	err := db.Raw("WITH matches AS MATERIALIZED (?) SELECT id FROM matches LIMIT 2", customers).Scan(&customerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find customers by name or email: %w", err)
	}
	// For a single customer, the index returns a page without sorting the whole history.
	if len(customerIDs) < 2 {
		return db.Where("profile_id IN ?", customerIDs).Where(hasCaptureSQL), nil
	}
	return db.Where("profile_id IN (?)", customers).Where(hasCaptureSQL), nil
}

func findOrderIDsByPayPalReference(db *gorm.DB, reference string) ([]uuid.UUID, error) {
	var orderIDs []uuid.UUID
	err := db.Raw(`
		SELECT order_id FROM payments WHERE paypal_order_id = ? OR paypal_capture_id = ?
		UNION SELECT order_id FROM refunds WHERE paypal_refund_id = ?`,
		reference, reference, reference).Scan(&orderIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find orders by PayPal reference: %w", err)
	}
	return orderIDs, nil
}

func selectIDAndName(query *gorm.DB) *gorm.DB { return query.Select("id", "name") }

func convertOrderSummary(order model.Order) apitypes.OrderSummary {
	return apitypes.OrderSummary{
		ID:           order.ID,
		OrderNumber:  order.OrderNumber,
		BranchName:   order.Branch.Name,
		CustomerName: order.CustomerName,
		Status:       order.Status,
		DueAt:        order.DueAt,
		TotalCents:   order.TotalCents,
	}
}
