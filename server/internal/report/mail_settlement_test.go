package report_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func (f fixture) receiveCSV(month string) string {
	f.operator.Post("/settlement/mail", apitypes.SettlementMailRequest{Month: month}).RequireSuccess()
	return f.ReceiveLatestMail().Attachments[0].Content
}

func TestSettlementIsMailedToCaller(t *testing.T) {
	f := newFixture(t)

	f.receiveCSV("2027-02")

	message := f.ReceiveLatestMail()
	assert.Equal(t, *f.operator.Profile.Email, message.To)
	assert.Equal(t, "frischweg-abrechnung-2027-02.csv", message.Attachments[0].Filename)
}

func TestCSVHasFormatOfGermanSpreadsheet(t *testing.T) {
	f := newFixture(t)
	f.createPaidOrder(f.item)

	lines := strings.Split(f.receiveCSV("2027-02"), "\r\n")

	assert.True(t, strings.HasPrefix(lines[0], "\uFEFFArt;Betrieb;Filiale;"), lines[0])
	assert.Equal(t, "Filiale;Bäckerei Muster;Backstube am Markt;1;7,79;7,50;0,00;0,00;0,00;0,00;0,29;0,54;0,00;7,50", lines[1])
}

func TestCSVKeepsNegativeAmountNumeric(t *testing.T) {
	f := newFixture(t)
	order := f.createPaidOrder(f.item)
	f.Clock.Set(march)
	f.refundOrder(order)

	assert.Contains(t, f.receiveCSV("2027-03"), ";-0,29;-0,19;0,00;-7,50\r\n")
}

func TestCSVKeepsNameThatLooksLikeFormulaAsText(t *testing.T) {
	f := newFixture(t)
	names := []string{"=1+1", "+49 Brot", "-Ecke", "@Markt"}
	for _, name := range names {
		f.createPaidOrder(f.CreateItem(f.CreateBranch(func(branch *model.Branch) { branch.Name = name }).ID))
	}

	content := f.receiveCSV("2027-02")

	for _, name := range names {
		assert.Contains(t, content, ";'"+name+";")
	}
}

func TestMailSettlementNeedsEmailAddress(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.operator.Profile).Update("email", nil).Error)

	response := f.operator.Post("/settlement/mail", apitypes.SettlementMailRequest{Month: "2027-02"})

	response.RequireError(apitypes.ErrorCodeProfileIncomplete)
}
