package mail_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/dev/fakesmtp"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
)

type fixture struct {
	*apitest.Server
	item     model.Item
	customer *apitest.Client
	staff    *apitest.Client
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	item := server.CreateItem(server.CreateBranch().ID)
	return fixture{Server: server, item: item, customer: server.NewCustomer(), staff: server.NewStaff(item.BranchID)}
}

// createPaidOrder buys items worth 750 cents.
func (f fixture) createPaidOrder() apitypes.Order {
	return f.customer.CreatePaidOrder(apitest.NewOrderRequest(f.item, 3))
}

func (f fixture) refundOneUnit(order apitypes.Order) {
	request := apitypes.NewLineRefund{ID: uuid.New(), LineID: order.Lines[0].ID, Qty: 1}
	f.staff.PostOrderAction(order.ID, "line-refunds", request).RequireSuccess()
}

// receiveText returns the text part of the latest mail, with plain spaces.
func (f fixture) receiveText() string {
	return strings.ReplaceAll(f.ReceiveLatestMail().Text, "\u00a0", " ")
}

func TestConfirmationGoesToCustomer(t *testing.T) {
	f := newFixture(t)

	f.createPaidOrder()

	message := f.ReceiveLatestMail()
	assert.Equal(t, *f.customer.Profile.Email, message.To)
	assert.Equal(t, "Bestätigung: Bestellung Nr. 1 bei Backstube am Markt", message.Subject)
}

func TestConfirmationIsAReceipt(t *testing.T) {
	f := newFixture(t)

	order := f.createPaidOrder()

	assert.Subset(t, strings.Split(f.receiveText(), "\n"), []string{
		"Dein Abholcode: " + *order.PickupCode,
		"3 × Kaiserbrötchen: 7,50 €",
		"Servicegebühr Frischweg: 0,29 €",
		"Gesamt: 7,79 €",
		"7 % MwSt., enthalten in 7,50 €: 0,49 €",
		"19 % MwSt., enthalten in 0,29 €: 0,05 €",
		"Verkäufer: Bäckerei Muster GmbH, Hauptstraße 1, 40213 Düsseldorf",
	})
}

func TestConfirmationShowsDueTimeInBerlin(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(time.Date(2027, time.July, 6, 5, 15, 0, 0, time.UTC))

	f.createPaidOrder()

	assert.Contains(t, f.receiveText(), "Abholung: Dienstag, 6. Juli 2027, 07:30 Uhr")
}

func TestDeliveryConfirmationNamesAddress(t *testing.T) {
	f := newFixture(t)
	branch := f.CreateBranch(func(branch *model.Branch) {
		branch.OffersDelivery, branch.DeliveryPostcodes = true, []string{"40215"}
	})
	address := model.Address{ID: uuid.New(), ProfileID: f.customer.Profile.ID, Street: "Ringweg 3", Postcode: "40215", City: "Düsseldorf"}
	require.NoError(t, f.DB.Create(&address).Error)
	request := apitest.NewOrderRequest(f.CreateItem(branch.ID), 1)
	request.Mode, request.AddressID, request.DueAt = apitypes.OrderModeDelivery, &address.ID, new(apitest.StartTime.Add(2*time.Hour))

	f.customer.CreatePaidOrder(request)

	assert.Contains(t, f.receiveText(), "Lieferadresse: Ringweg 3, 40215 Düsseldorf")
}

func TestMailUsesLanguageOfProfile(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Model(&f.customer.Profile).Update("language", apitypes.LanguageEn).Error)

	f.createPaidOrder()

	assert.Contains(t, f.receiveText(), "Total: €7.79")
}

func TestRefundMailNamesAmountAndReason(t *testing.T) {
	f := newFixture(t)

	f.staff.PostOrderAction(f.createPaidOrder().ID, "reject", apitypes.RefundRequest{Reason: "Ofen defekt"}).RequireSuccess()

	assert.Subset(t, strings.Split(f.receiveText(), "\n"), []string{"Erstattet: 7,79 €", "Grund: Ofen defekt"})
}

func TestLineRefundMailNamesMissingUnits(t *testing.T) {
	f := newFixture(t)

	f.refundOneUnit(f.createPaidOrder())

	assert.Contains(t, f.receiveText(), "1 × Kaiserbrötchen: 2,50 €")
}

func TestRefundMailForOrderThatWasNeverPaidHasNoOrderNumber(t *testing.T) {
	f := newFixture(t)
	payment := f.customer.CreateApprovedPayment(f.customer.CreateDraft(apitest.NewOrderRequest(f.item, 3)).ID)
	f.SetPayPalFaults(fakepaypal.Faults{Capture: fakepaypal.FaultWrongAmount})

	f.customer.CapturePayment(payment.ID)

	assert.Equal(t, "7,78\u00a0€ erstattet: Bestellung bei Backstube am Markt", f.ReceiveLatestMail().Subject)
}

func TestNotCollectedMailSaysThatNothingIsRefunded(t *testing.T) {
	f := newFixture(t)
	order := f.createPaidOrder()
	f.staff.AdvanceOrder(order.ID, "accept", "ready")
	f.Clock.Advance(8 * time.Hour)

	f.staff.AdvanceOrder(order.ID, "not-collected")

	assert.Contains(t, f.receiveText(), "nicht erstatten")
}

func TestUnacceptedOrderMailGoesToShopWithoutPickupCode(t *testing.T) {
	f := newFixture(t)
	order := f.createPaidOrder()
	f.Clock.Set(order.DueAt)

	f.RunJobs()

	message := f.ReceiveLatestMail()
	assert.Equal(t, "shop@example.test", message.To)
	assert.NotContains(t, message.Text, *order.PickupCode)
}

func TestUnacceptedOrderMailOmitsRefundedUnits(t *testing.T) {
	f := newFixture(t)
	order := f.createPaidOrder()
	f.refundOneUnit(order)
	f.Clock.Set(order.DueAt)

	f.RunJobs()

	assert.Subset(t, strings.Split(f.receiveText(), "\n"), []string{"2 × Kaiserbrötchen: 5,00 €", "Warenwert: 5,00 €"})
}

func TestDataExportIsAttachedUnchanged(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, mail.EnqueueDataExport(f.DB, f.customer.Profile.ID, []byte(`{"name":"Jörg"}`)))

	expected := []fakesmtp.Attachment{{Filename: "frischweg-daten.json", Content: `{"name":"Jörg"}`}}
	assert.Equal(t, expected, f.ReceiveLatestMail().Attachments)
}

func TestTypedTextIsEscapedInHTML(t *testing.T) {
	f := newFixture(t)
	f.item = f.CreateItem(f.item.BranchID, func(item *model.Item) { item.Name = "<b>Brot</b>" })

	f.createPaidOrder()

	assert.Contains(t, f.ReceiveLatestMail().HTML, "&lt;b&gt;Brot&lt;/b&gt;")
}

func TestLineBreakInBranchNameStaysInsideSubject(t *testing.T) {
	f := newFixture(t)
	f.item = f.CreateItem(f.CreateBranch(func(branch *model.Branch) { branch.Name = "Markt\r\nBcc: other@example.test" }).ID)

	f.createPaidOrder()

	assert.Contains(t, f.ReceiveLatestMail().Subject, "Bcc: other@example.test")
}
