package paypal

import (
	"context"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/clientcredentials"
	"golang.org/x/sync/semaphore"
)

const tokenExpiryMargin = time.Minute

// tokenCache holds the access token. oauth2.ReuseTokenSource does not fit: it ignores the caller's
// deadline and cannot discard a token that PayPal revoked early.
type tokenCache struct {
	credentials clientcredentials.Config
	httpClient  *http.Client
	fetchLock   *semaphore.Weighted
	token       atomic.Pointer[oauth2.Token]
}

func newTokenCache(config Config, httpClient *http.Client) *tokenCache {
	return &tokenCache{
		credentials: clientcredentials.Config{
			ClientID:     config.ClientID,
			ClientSecret: config.ClientSecret,
			TokenURL:     config.BaseURL + "/v1/oauth2/token",
			AuthStyle:    oauth2.AuthStyleInHeader,
		},
		httpClient: httpClient,
		fetchLock:  semaphore.NewWeighted(1),
	}
}

func (c *tokenCache) getToken(ctx context.Context) (*oauth2.Token, error) {
	if token := c.token.Load(); isTokenFresh(token) {
		return token, nil
	}
	if err := c.fetchLock.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for access token: %w", err)
	}
	defer c.fetchLock.Release(1)
	if token := c.token.Load(); isTokenFresh(token) {
		return token, nil
	}

	token, err := c.credentials.Token(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient))
	if err != nil {
		return nil, fmt.Errorf("fetch access token: %w", err)
	}
	c.token.Store(token)
	return token, nil
}

// discardToken keeps a newer token that a concurrent call has already fetched.
func (c *tokenCache) discardToken(token *oauth2.Token) {
	c.token.CompareAndSwap(token, nil)
}

func isTokenFresh(token *oauth2.Token) bool {
	return token != nil && time.Until(token.Expiry) > tokenExpiryMargin
}
