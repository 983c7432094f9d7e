package config

import (
	"net/url"
	"strings"
)

func (c Config) validate(problems *problemList) {
	problems.checkHTTPURL("PUBLIC_URL", c.PublicURL)
	problems.checkHTTPURL("LEGAL_NOTICE_URL", c.LegalNoticeURL)
	problems.checkHTTPURL("TERMS_URL", c.TermsURL)
	problems.checkHTTPURL("PRIVACY_URL", c.PrivacyURL)
	problems.checkHTTPURL("PAYPAL_BASE_URL", c.PayPal.BaseURL)
	problems.checkHTTPURL("S3_ENDPOINT", c.Storage.Endpoint)
	problems.checkHTTPURL("S3_PUBLIC_URL", c.Storage.PublicURL)
	for _, origin := range c.AllowedOrigins {
		if parsed, err := url.Parse(origin); err != nil || origin != parsed.Scheme+"://"+parsed.Host {
			problems.addf("ALLOWED_ORIGINS entries must have the form https://host[:port]")
		}
	}
	problems.checkURL("REDIS_URL", c.RedisURL, "redis", "rediss")
	problems.checkSecret("SESSION_SECRET", c.SessionSecret)
	problems.checkSecret("ENCRYPTION_SECRET", c.EncryptionSecret)
	problems.checkMailAddress("MAIL_FROM", c.Mail.From)
	problems.checkMailAddress("SUPPORT_EMAIL", c.SupportEmail)
	if strings.ContainsAny(c.SupportEmail, " <") {
		problems.addf("SUPPORT_EMAIL must have no display name, because the app opens it as a mailto URL")
	}
	problems.checkMinimum("RATE_LIMIT_PER_SECOND", c.RateLimit.RequestsPerSecond, 1)
	problems.checkMinimum("RATE_LIMIT_BURST", c.RateLimit.Burst, 1)
	c.Database.validate(problems)
	c.SignIn.validate(problems)
}

func (d Database) validate(problems *problemList) {
	problems.checkMinimum("DATABASE_MAX_CONNECTIONS", d.MaxConnections, 2)
}

func (s SignIn) validate(problems *problemList) {
	if s.AppleClientID == "" && s.GoogleClientID == "" && s.OIDCClientID == "" {
		problems.addf("at least one of APPLE_CLIENT_ID, GOOGLE_CLIENT_ID and OIDC_CLIENT_ID must be set")
	}
	problems.checkAllOrNone(map[string]string{
		"APPLE_CLIENT_ID":   s.AppleClientID,
		"APPLE_TEAM_ID":     s.AppleTeamID,
		"APPLE_KEY_ID":      s.AppleKeyID,
		"APPLE_PRIVATE_KEY": s.ApplePrivateKey,
	})
	problems.checkAllOrNone(map[string]string{
		"GOOGLE_CLIENT_ID":     s.GoogleClientID,
		"GOOGLE_CLIENT_SECRET": s.GoogleClientSecret,
	})
	problems.checkAllOrNone(map[string]string{
		"OIDC_NAME":          s.OIDCName,
		"OIDC_ISSUER_URL":    s.OIDCIssuerURL,
		"OIDC_CLIENT_ID":     s.OIDCClientID,
		"OIDC_CLIENT_SECRET": s.OIDCClientSecret,
	})
	problems.checkHTTPURL("OIDC_ISSUER_URL", s.OIDCIssuerURL)
	for _, returnURL := range s.ReturnURLs {
		if parsed, err := url.Parse(returnURL); err != nil || !parsed.IsAbs() || strings.ContainsAny(returnURL, "?#") {
			problems.addf("SIGN_IN_RETURN_URLS entries must be absolute URLs without a query or fragment")
		}
	}
}
