package events_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/model"
)

var queueChanged = apitypes.ServerEvent{Type: apitypes.ServerEventTypeQueueChanged}

func newProfile(role apitypes.Role) model.Profile {
	profile := model.Profile{ID: uuid.New(), Role: role}
	if role == apitypes.RoleStaff {
		profile.BranchID = new(uuid.New())
	}
	return profile
}

var profilesByName = map[string]model.Profile{
	"customer":    newProfile(apitypes.RoleCustomer),
	"staff":       newProfile(apitypes.RoleStaff),
	"other staff": newProfile(apitypes.RoleStaff),
	"operator":    newProfile(apitypes.RoleOperator),
}

// listRecipients subscribes every profile, calls publish, and returns the names that got an event.
func listRecipients(publish func(*events.Broker)) []string {
	broker := events.NewBroker()
	subscriptions := map[string]*events.Subscription{}
	for name, profile := range profilesByName {
		subscriptions[name] = broker.Subscribe(profile, uuid.New())
	}
	publish(broker)
	var names []string
	for name, subscription := range subscriptions {
		if len(subscription.Events()) > 0 {
			names = append(names, name)
		}
	}
	return names
}

func TestProfileEventReachesOnlyThatProfile(t *testing.T) {
	recipients := listRecipients(func(broker *events.Broker) { broker.PublishToProfile(profilesByName["customer"].ID, queueChanged) })

	assert.Equal(t, []string{"customer"}, recipients)
}

func TestBranchEventReachesItsStaffAndOperators(t *testing.T) {
	recipients := listRecipients(func(broker *events.Broker) { broker.PublishToBranch(*profilesByName["staff"].BranchID, queueChanged) })

	assert.ElementsMatch(t, []string{"staff", "operator"}, recipients)
}

func TestGlobalEventReachesEveryone(t *testing.T) {
	assert.Len(t, listRecipients(func(broker *events.Broker) { broker.PublishToAll(queueChanged) }), len(profilesByName))
}

func TestSubscriptionWithFullBufferIsEnded(t *testing.T) {
	broker := events.NewBroker()
	subscription := broker.Subscribe(profilesByName["customer"], uuid.New())

	for range cap(subscription.Events()) + 1 {
		broker.PublishToAll(queueChanged)
	}

	assert.Zero(t, broker.CountSubscriptions())
	assert.ErrorIs(t, subscription.Err(), events.ErrBufferFull)
}
