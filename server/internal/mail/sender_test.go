package mail_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
)

func countOutboxRows(t *testing.T, f fixture) int64 {
	var rowCount int64
	require.NoError(t, f.DB.Model(&model.OutboxMail{}).Count(&rowCount).Error)
	return rowCount
}

func TestConcurrentSendersSendEachMailOnce(t *testing.T) {
	f := newFixture(t)
	for range 12 {
		f.createPaidOrder()
	}

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.App.Mail.SendPendingMail(t.Context())) })
	}
	group.Wait()

	assert.Len(t, f.SendPendingMail(), 12)
}

func TestOrderPaidDuringSMTPOutageIsConfirmedAfterwards(t *testing.T) {
	f := newFixture(t)
	f.Fakes.SMTP.SetUnavailable(true)
	f.createPaidOrder()
	require.ErrorContains(t, f.App.Mail.SendPendingMail(t.Context()), "connect to SMTP server")

	f.Fakes.SMTP.SetUnavailable(false)

	assert.Len(t, f.SendPendingMail(), 1)
}

func TestOrderPaidDuringRedisOutageIsConfirmedAfterwards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Fakes.Redis.SetError("LOADING Redis is loading the dataset in memory")
	var background sync.WaitGroup
	background.Go(func() { f.App.Events.Relay(t.Context(), f.App.Redis) })
	background.Go(func() { assert.NoError(t, f.App.RunJobsPeriodically(t.Context())) })
	t.Cleanup(background.Wait)
	f.createPaidOrder()

	f.Fakes.Redis.SetError("")

	apitest.WaitUntil(t, func() bool { return len(f.Fakes.SMTP.ListMessages()) == 1 })
}

func TestRejectedRecipientDoesNotBlockLaterMail(t *testing.T) {
	f := newFixture(t)
	f.Fakes.SMTP.SetRejectedRecipients(*f.customer.Profile.Email)
	f.createPaidOrder()
	otherCustomer := f.NewCustomer()

	otherCustomer.CreatePaidOrder(apitest.NewOrderRequest(f.item, 1))

	assert.Equal(t, *otherCustomer.Profile.Email, f.ReceiveLatestMail().To)
}

func TestRetryDelayDoublesAfterEachFailure(t *testing.T) {
	f := newFixture(t)
	f.Fakes.SMTP.SetRejectedRecipients(*f.customer.Profile.Email)
	f.createPaidOrder()
	for range 2 {
		f.SendPendingMail()
		f.Clock.Advance(time.Minute)
	}
	f.Fakes.SMTP.SetRejectedRecipients()

	assert.Empty(t, f.SendPendingMail())
	f.Clock.Advance(time.Minute)
	assert.Len(t, f.SendPendingMail(), 1)
}

func TestMailIsDiscardedAfterTwentyAttempts(t *testing.T) {
	f := newFixture(t)
	f.Fakes.SMTP.SetRejectedRecipients(*f.customer.Profile.Email)
	f.createPaidOrder()

	for range 20 {
		require.EqualValues(t, 1, countOutboxRows(t, f))
		f.SendPendingMail()
		f.Clock.Advance(6 * time.Hour)
	}

	assert.Zero(t, countOutboxRows(t, f))
}

func TestAccountDeletionDiscardsUnsentMail(t *testing.T) {
	f := newFixture(t)
	f.staff.AdvanceOrder(f.createPaidOrder().ID, "accept", "ready", "collect")
	require.NoError(t, mail.EnqueueDataExport(f.DB, f.customer.Profile.ID, []byte(`{}`)))

	f.customer.Delete("/profile").RequireSuccess()

	assert.Empty(t, f.SendPendingMail())
	assert.Zero(t, countOutboxRows(t, f))
}

func TestUnacceptedOrderMailIsDiscardedAfterAcceptance(t *testing.T) {
	f := newFixture(t)
	order := f.createPaidOrder()
	expected := f.SendPendingMail()
	require.NoError(t, mail.EnqueueUnacceptedOrder(f.DB, order.ID))

	f.staff.AdvanceOrder(order.ID, "accept")

	assert.Equal(t, expected, f.SendPendingMail())
	assert.Zero(t, countOutboxRows(t, f))
}

func TestInternationalizedDomainIsSentAsPunycode(t *testing.T) {
	f := newFixture(t)
	f.customer.Patch("/profile", apitest.Object{"email": "Info@Bäckerei.test"}).RequireSuccess()

	f.createPaidOrder()

	assert.Equal(t, "Info@xn--bckerei-5wa.test", f.ReceiveLatestMail().To)
}

func TestInvalidSMTPURLIsRejectedWithoutQuotingPassword(t *testing.T) {
	for _, smtpURL := range []string{"http://user:secret@host:25", "smtp://user:secret@host", "smtp://user:secret@ho st:25"} {
		_, err := mail.NewSender(nil, time.Now, mail.Config{SMTPURL: smtpURL, From: "shop@example.test"})

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestRejectedRecipientIsNotLogged(t *testing.T) {
	f := newFixture(t)
	f.Fakes.SMTP.SetRejectedRecipients(*f.customer.Profile.Email)
	f.createPaidOrder()

	f.SendPendingMail()

	require.Contains(t, f.ReadLog(), "SMTP code 550")
	assert.NotContains(t, f.ReadLog(), *f.customer.Profile.Email)
}
