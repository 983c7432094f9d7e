// Package locale formats text, prices and dates for the documents that the server renders.
package locale

import (
	"fmt"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

var (
	germanWeekdays = [...]string{"Sonntag", "Montag", "Dienstag", "Mittwoch", "Donnerstag", "Freitag", "Samstag"}
	germanMonths   = [...]string{
		"Januar", "Februar", "März", "April", "Mai", "Juni",
		"Juli", "August", "September", "Oktober", "November", "Dezember",
	}
)

// Locale formats for one language. Times are shown in Europe/Berlin.
type Locale struct {
	Language apitypes.Language
}

func (l Locale) isEnglish() bool {
	return l.Language == apitypes.LanguageEn
}

// Translate formats args with the format string of the Locale's language.
func (l Locale) Translate(german, english string, args ...any) string {
	if l.isEnglish() {
		return fmt.Sprintf(english, args...)
	}
	return fmt.Sprintf(german, args...)
}

// FormatPrice returns "1.234,50 €" or "€1,234.50". cents must not be negative.
func (l Locale) FormatPrice(cents int) string {
	if l.isEnglish() {
		return message.NewPrinter(language.English).Sprintf("€%d.%02d", cents/100, cents%100)
	}
	return message.NewPrinter(language.German).Sprintf("%d,%02d\u00a0€", cents/100, cents%100)
}

// FormatMonth returns "März 2027" or "March 2027".
func (l Locale) FormatMonth(instant time.Time) string {
	local := instant.In(schedule.Berlin)
	if l.isEnglish() {
		return local.Format("January 2006")
	}
	return fmt.Sprintf("%s %d", germanMonths[local.Month()-1], local.Year())
}

// FormatDate returns "28. März 2027" or "28 March 2027".
func (l Locale) FormatDate(instant time.Time) string {
	return l.Translate("%d. %s", "%d %s", instant.In(schedule.Berlin).Day(), l.FormatMonth(instant))
}

// FormatDateTime returns "Sonntag, 28. März 2027, 07:00 Uhr" or "Sunday, 28 March 2027, 07:00".
func (l Locale) FormatDateTime(instant time.Time) string {
	local := instant.In(schedule.Berlin)
	weekday := germanWeekdays[local.Weekday()]
	if l.isEnglish() {
		weekday = local.Weekday().String()
	}
	return l.Translate("%s, %s, %s\u00a0Uhr", "%s, %s, %s", weekday, l.FormatDate(instant), local.Format("15:04"))
}
