// Package events delivers live updates to the sockets of every replica.
//
// Delivery is best effort: an event only names what changed, and the app refetches on reconnect.
// Publish after the commit. No method of Broker blocks on a socket or on Redis.
package events

import (
	"sync"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

const outgoingBufferSize = 4096

type messageKind string

const (
	kindProfileEvent messageKind = "profile_event"
	kindBranchEvent  messageKind = "branch_event"
	kindGlobalEvent  messageKind = "global_event"
	kindCloseSession messageKind = "close_session"
	kindCloseProfile messageKind = "close_profile"
	kindChangeRole   messageKind = "change_role"
)

// message is what replicas exchange. Kind decides which other fields are set.
type message struct {
	Kind      messageKind          `json:"kind"`
	ReplicaID uuid.UUID            `json:"replicaId"`
	ProfileID uuid.UUID            `json:"profileId,omitzero"`
	SessionID uuid.UUID            `json:"sessionId,omitzero"`
	BranchID  uuid.UUID            `json:"branchId,omitzero"`
	Scope     scope                `json:"scope,omitzero"`
	Event     apitypes.ServerEvent `json:"event,omitzero"`
}

// Broker routes events to the subscriptions of this process. Relay connects it to other replicas.
type Broker struct {
	replicaID uuid.UUID
	outgoing  chan message

	mutex     sync.Mutex
	byProfile subscriptionIndex[uuid.UUID]
	byScope   subscriptionIndex[scope]
}

// NewBroker returns a Broker without subscriptions.
func NewBroker() *Broker {
	return &Broker{
		replicaID: uuid.New(),
		outgoing:  make(chan message, outgoingBufferSize),
		byProfile: subscriptionIndex[uuid.UUID]{},
		byScope:   subscriptionIndex[scope]{},
	}
}

// PublishToProfile sends event to every socket of profileID.
func (b *Broker) PublishToProfile(profileID uuid.UUID, event apitypes.ServerEvent) {
	b.publishMessage(message{Kind: kindProfileEvent, ProfileID: profileID, Event: event})
}

// PublishToBranch sends event to the staff of branchID and to all operators.
func (b *Broker) PublishToBranch(branchID uuid.UUID, event apitypes.ServerEvent) {
	b.publishMessage(message{Kind: kindBranchEvent, BranchID: branchID, Event: event})
}

// PublishToAll sends event to every socket.
func (b *Broker) PublishToAll(event apitypes.ServerEvent) {
	b.publishMessage(message{Kind: kindGlobalEvent, Event: event})
}

// CloseSession ends the subscriptions of one session of profileID with ErrSessionEnded.
func (b *Broker) CloseSession(profileID, sessionID uuid.UUID) {
	b.publishMessage(message{Kind: kindCloseSession, ProfileID: profileID, SessionID: sessionID})
}

// CloseProfile ends every subscription of profileID with ErrSessionEnded.
func (b *Broker) CloseProfile(profileID uuid.UUID) {
	b.publishMessage(message{Kind: kindCloseProfile, ProfileID: profileID})
}

// ChangeRole makes the subscriptions of profile follow its current Role and BranchID.
func (b *Broker) ChangeRole(profile model.Profile) {
	b.publishMessage(message{Kind: kindChangeRole, ProfileID: profile.ID, Scope: getScope(profile)})
}

func (b *Broker) publishMessage(outgoing message) {
	outgoing.ReplicaID = b.replicaID
	b.deliverMessage(outgoing)
	select {
	case b.outgoing <- outgoing:
	default: // The buffer is full only while Redis is unreachable, which Relay logs.
	}
}

func (b *Broker) deliverMessage(incoming message) {
	b.mutex.Lock()
	defer b.mutex.Unlock()

	switch incoming.Kind {
	case kindProfileEvent:
		b.sendEvent(b.byProfile[incoming.ProfileID], incoming.Event)
	case kindBranchEvent:
		b.sendEvent(b.byScope[scope{Role: apitypes.RoleStaff, BranchID: incoming.BranchID}], incoming.Event)
		b.sendEvent(b.byScope[scope{Role: apitypes.RoleOperator}], incoming.Event)
	case kindGlobalEvent:
		for _, subscriptions := range b.byScope {
			b.sendEvent(subscriptions, incoming.Event)
		}
	case kindCloseSession:
		for subscription := range b.byProfile[incoming.ProfileID] {
			if subscription.sessionID == incoming.SessionID {
				b.endSubscription(subscription, ErrSessionEnded)
			}
		}
	case kindCloseProfile:
		for subscription := range b.byProfile[incoming.ProfileID] {
			b.endSubscription(subscription, ErrSessionEnded)
		}
	case kindChangeRole:
		for subscription := range b.byProfile[incoming.ProfileID] {
			b.byScope.remove(subscription.scope, subscription)
			subscription.scope = incoming.Scope
			b.byScope.add(subscription.scope, subscription)
		}
	}
}

// sendEvent requires b.mutex.
func (b *Broker) sendEvent(subscriptions subscriptionSet, event apitypes.ServerEvent) {
	for subscription := range subscriptions {
		select {
		case subscription.events <- event:
		default:
			b.endSubscription(subscription, ErrBufferFull)
		}
	}
}
