package report

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/locale"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var formulaPattern = regexp.MustCompile(`^\s*[=+\-@]`)

// encodeCSV uses semicolons and decimal commas, as a spreadsheet with German settings expects.
// Only the labels follow the language. The first column lets a filter separate rows from sums.
func encodeCSV(settlement apitypes.Settlement, labels locale.Locale) ([]byte, error) {
	records := [][]string{buildHeader(labels)}
	for _, shop := range settlement.Shops {
		for _, branch := range shop.Branches {
			records = append(records, buildRecord(labels.Translate("Filiale", "Branch"), shop.Name, branch.Name, branch.Totals))
		}
		records = append(records, buildRecord(labels.Translate("Summe Betrieb", "Shop total"), shop.Name, "", shop.Totals))
	}
	records = append(records, buildRecord(labels.Translate("Gesamt", "Total"), "", "", settlement.Totals))

	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.Comma = ';'
	writer.UseCRLF = true
	if err := writer.WriteAll(records); err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func buildHeader(labels locale.Locale) []string {
	return []string{
		labels.Translate("Art", "Type"),
		labels.Translate("Betrieb", "Shop"),
		labels.Translate("Filiale", "Branch"),
		labels.Translate("Bestellungen", "Orders"),
		labels.Translate("Zahlungseingang (€)", "Payments received (€)"),
		labels.Translate("Warenumsatz brutto 7 %% (€)", "Gross item sales 7%% (€)"),
		labels.Translate("Warenumsatz brutto 19 %% (€)", "Gross item sales 19%% (€)"),
		labels.Translate("Erstattete Waren 7 %% (€)", "Refunded items 7%% (€)"),
		labels.Translate("Erstattete Waren 19 %% (€)", "Refunded items 19%% (€)"),
		labels.Translate("Erstattungen gesamt (€)", "All refunds (€)"),
		labels.Translate("Servicegebühren (€)", "Service fees (€)"),
		labels.Translate("PayPal-Gebühren (€)", "PayPal fees (€)"),
		labels.Translate("Gutscheine (€)", "Vouchers (€)"),
		labels.Translate("Auszahlung (€)", "Amount owed (€)"),
	}
}

func buildRecord(rowType, shopName, branchName string, totals apitypes.SettlementTotals) []string {
	return []string{
		rowType,
		escapeFormula(shopName),
		escapeFormula(branchName),
		strconv.Itoa(totals.OrderCount),
		formatAmount(totals.CapturedCents),
		formatAmount(totals.ReducedVatSalesCents),
		formatAmount(totals.StandardVatSalesCents),
		formatAmount(totals.ReducedVatRefundsCents),
		formatAmount(totals.StandardVatRefundsCents),
		formatAmount(totals.RefundedCents),
		formatAmount(totals.ServiceFeeCents),
		formatAmount(totals.ProviderFeeCents),
		formatAmount(totals.VoucherCents),
		formatAmount(totals.OwedCents),
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if formulaPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

func formatAmount(cents int) string {
	if cents < 0 {
		return "-" + formatAmount(-cents)
	}
	return fmt.Sprintf("%d,%02d", cents/100, cents%100)
}
