package model

import "frischweg.de/server/internal/apitypes"

// SplitTotal divides TotalCents by VAT rate. Lines must be loaded.
func (o Order) SplitTotal() AmountSplit {
	split := AmountSplit{ServiceFeeCents: o.FeeCents}
	for _, line := range o.Lines {
		if line.VatPercent == apitypes.VatPercentReduced {
			split.ReducedVatCents += line.Qty * line.UnitCents
		} else {
			split.StandardVatCents += line.Qty * line.UnitCents
		}
	}
	return split
}
