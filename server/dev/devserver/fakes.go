package devserver

import (
	"errors"
	"fmt"
	"net/http"
	"path/filepath"
	"time"

	"github.com/alicebob/miniredis/v2"

	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/dev/fakes3"
	"frischweg.de/server/dev/fakesmtp"
)

// DataDirectorySetting names the directory in which the fakes keep their state across restarts.
// Without it they keep it in memory.
const DataDirectorySetting = "DEV_DATA_DIRECTORY"

// Fakes are the stand-ins for the external systems. They speak the real protocols.
type Fakes struct {
	Issuer *fakeissuer.Server
	PayPal *fakepaypal.Server
	SMTP   *fakesmtp.Server
	Redis  *miniredis.Miniredis
	S3     http.Handler

	closers []func() error
}

func (f *Fakes) startServers(publicURL string, clock *Clock, overrides map[string]string) error {
	var err error
	if f.Issuer, err = fakeissuer.NewServer(publicURL); err != nil {
		return fmt.Errorf("start fake issuer: %w", err)
	}

	f.PayPal, err = fakepaypal.NewServer(fakepaypal.Config{
		Origin:      publicURL,
		WebhookURL:  publicURL + "/webhooks/paypal",
		JournalPath: buildDataPath(overrides, "paypal.jsonl"),
		Now:         clock.Now,
	})
	if err != nil {
		return fmt.Errorf("start fake PayPal: %w", err)
	}
	f.closers = append(f.closers, f.PayPal.Close)

	if f.SMTP, err = fakesmtp.Start(); err != nil {
		return fmt.Errorf("start fake SMTP server: %w", err)
	}
	f.closers = append(f.closers, f.SMTP.Close)

	if f.S3, err = fakes3.NewHandler(buildDataPath(overrides, "s3")); err != nil {
		return fmt.Errorf("start fake S3: %w", err)
	}

	if f.Redis, err = miniredis.Run(); err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	f.closers = append(f.closers, expireKeys(f.Redis))
	return nil
}

func (f *Fakes) buildSettings(publicURL string) map[string]string {
	payPal := fakepaypal.NewClientConfig(publicURL)
	return map[string]string{
		"REDIS_URL": "redis://" + f.Redis.Addr(),

		"APPLE_ISSUER_URL":  f.Issuer.URL,
		"APPLE_CLIENT_ID":   fakeissuer.AppleClientID,
		"APPLE_TEAM_ID":     fakeissuer.AppleTeamID,
		"APPLE_KEY_ID":      fakeissuer.AppleKeyID,
		"APPLE_PRIVATE_KEY": f.Issuer.ApplePrivateKeyPEM,

		"GOOGLE_ISSUER_URL":    f.Issuer.URL,
		"GOOGLE_CLIENT_ID":     fakeissuer.ClientID,
		"GOOGLE_CLIENT_SECRET": fakeissuer.ClientSecret,

		"PAYPAL_BASE_URL":      payPal.BaseURL,
		"PAYPAL_CLIENT_ID":     payPal.ClientID,
		"PAYPAL_CLIENT_SECRET": payPal.ClientSecret,
		"PAYPAL_WEBHOOK_ID":    payPal.WebhookID,

		"SMTP_URL":  f.SMTP.URL(),
		"MAIL_FROM": "Frischweg <bestellung@frischweg.test>",

		"S3_ENDPOINT":          publicURL + fakes3.PathPrefix,
		"S3_REGION":            "eu-central-1",
		"S3_BUCKET":            "images",
		"S3_ACCESS_KEY_ID":     "fake-access-key",
		"S3_SECRET_ACCESS_KEY": "fake-secret-key",
		"S3_PUBLIC_URL":        publicURL + fakes3.PathPrefix + "/images",
	}
}

func (f *Fakes) registerRoutes(mux *http.ServeMux) {
	mux.Handle(fakeissuer.PathPrefix+"/", f.Issuer)
	mux.Handle(fakepaypal.PathPrefix+"/", f.PayPal)
	mux.Handle(fakes3.PathPrefix+"/", f.S3)
	mux.Handle("GET /dev/mail", f.SMTP)
}

func (f *Fakes) closeServers() error {
	var err error
	for _, closeFake := range f.closers {
		err = errors.Join(err, closeFake())
	}
	return err
}

// buildDataPath returns "" if no data directory is set.
func buildDataPath(overrides map[string]string, name string) string {
	if overrides[DataDirectorySetting] == "" {
		return ""
	}
	return filepath.Join(overrides[DataDirectorySetting], name)
}

// expireKeys advances the TTLs of server in real time, which miniredis does not do by itself. The
// returned function stops that and the server.
func expireKeys(server *miniredis.Miniredis) func() error {
	stopped := make(chan struct{})
	go func() {
		ticks := time.Tick(time.Second)
		for {
			select {
			case <-ticks:
				server.FastForward(time.Second)
			case <-stopped:
				return
			}
		}
	}()
	return func() error {
		close(stopped)
		server.Close()
		return nil
	}
}
