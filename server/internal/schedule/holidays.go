package schedule

import (
	"slices"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/de"

	"frischweg.de/server/internal/apitypes"
)

var holidaysByState = map[apitypes.FederalState][]*cal.Holiday{
	apitypes.FederalStateBB: de.HolidaysBB,
	apitypes.FederalStateBE: de.HolidaysBE,
	apitypes.FederalStateBW: de.HolidaysBW,
	apitypes.FederalStateBY: de.HolidaysBY,
	apitypes.FederalStateHB: de.HolidaysHB,
	apitypes.FederalStateHE: de.HolidaysHE,
	apitypes.FederalStateHH: de.HolidaysHH,
	// The library's list lacks 8 March, a holiday in this state since 2023.
	apitypes.FederalStateMV: append(slices.Clone(de.HolidaysMV), de.Frauentag),
	apitypes.FederalStateNI: de.HolidaysNI,
	apitypes.FederalStateNW: de.HolidaysNW,
	apitypes.FederalStateRP: de.HolidaysRP,
	apitypes.FederalStateSH: de.HolidaysSH,
	apitypes.FederalStateSL: de.HolidaysSL,
	apitypes.FederalStateSN: de.HolidaysSN,
	apitypes.FederalStateST: de.HolidaysST,
	apitypes.FederalStateTH: de.HolidaysTH,
}

func isPublicHoliday(state apitypes.FederalState, date Date) bool {
	return slices.ContainsFunc(holidaysByState[state], func(holiday *cal.Holiday) bool {
		actual, _ := holiday.Calc(date.Year())
		return newDate(actual.Date()).Equal(date.Time)
	})
}
