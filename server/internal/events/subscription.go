package events

import (
	"errors"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

const subscriptionBufferSize = 64

// Reasons why a subscription ends.
var (
	ErrSessionEnded = errors.New("session ended")
	ErrBufferFull   = errors.New("subscription buffer is full")
	ErrClosed       = errors.New("subscription closed")
)

// Subscription receives the events of one socket. The broker's mutex guards scope and err.
type Subscription struct {
	broker    *Broker
	profileID uuid.UUID
	sessionID uuid.UUID
	events    chan apitypes.ServerEvent
	scope     scope
	err       error
}

// scope decides which branch events a subscription receives.
type scope struct {
	Role     apitypes.Role `json:"role"`
	BranchID uuid.UUID     `json:"branchId,omitzero"`
}

func getScope(profile model.Profile) scope {
	if profile.BranchID == nil {
		return scope{Role: profile.Role}
	}
	return scope{Role: profile.Role, BranchID: *profile.BranchID}
}

// Subscribe starts a subscription for one session of profile. The caller must Close it.
func (b *Broker) Subscribe(profile model.Profile, sessionID uuid.UUID) *Subscription {
	subscription := &Subscription{
		broker:    b,
		profileID: profile.ID,
		sessionID: sessionID,
		events:    make(chan apitypes.ServerEvent, subscriptionBufferSize),
		scope:     getScope(profile),
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.byProfile.add(subscription.profileID, subscription)
	b.byScope.add(subscription.scope, subscription)
	return subscription
}

// CountSubscriptions returns the number of open subscriptions of this process.
func (b *Broker) CountSubscriptions() int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	count := 0
	for _, subscriptions := range b.byScope {
		count += len(subscriptions)
	}
	return count
}

// CloseSubscriptions ends every subscription of this process with ErrClosed.
func (b *Broker) CloseSubscriptions() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscriptions := range b.byScope {
		for subscription := range subscriptions {
			b.endSubscription(subscription, ErrClosed)
		}
	}
}

// endSubscription requires b.mutex.
func (b *Broker) endSubscription(subscription *Subscription, reason error) {
	if subscription.err != nil {
		return
	}
	subscription.err = reason
	b.byProfile.remove(subscription.profileID, subscription)
	b.byScope.remove(subscription.scope, subscription)
	close(subscription.events)
}

// Events returns a channel that is closed when the subscription ends.
func (s *Subscription) Events() <-chan apitypes.ServerEvent {
	return s.events
}

// Err returns why the subscription ended, or nil while it is open.
func (s *Subscription) Err() error {
	s.broker.mutex.Lock()
	defer s.broker.mutex.Unlock()
	return s.err
}

// MatchesRole reports whether the subscription follows the Role and BranchID of profile.
func (s *Subscription) MatchesRole(profile model.Profile) bool {
	s.broker.mutex.Lock()
	defer s.broker.mutex.Unlock()
	return s.scope == getScope(profile)
}

// Close ends the subscription. It is idempotent.
func (s *Subscription) Close() {
	s.broker.mutex.Lock()
	defer s.broker.mutex.Unlock()
	s.broker.endSubscription(s, ErrClosed)
}

type subscriptionSet map[*Subscription]struct{}

type subscriptionIndex[Key comparable] map[Key]subscriptionSet

func (i subscriptionIndex[Key]) add(key Key, subscription *Subscription) {
	if i[key] == nil {
		i[key] = subscriptionSet{}
	}
	i[key][subscription] = struct{}{}
}

func (i subscriptionIndex[Key]) remove(key Key, subscription *Subscription) {
	delete(i[key], subscription)
	if len(i[key]) == 0 {
		delete(i, key)
	}
}
