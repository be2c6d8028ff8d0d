package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"awning/server/internal/auth"
	"awning/server/internal/contract"
)

// subscriber holds the latest state for one socket. Updating it never blocks, so a slow socket
// cannot delay the others; it skips to the newest cursor instead.
type subscriber struct {
	session auth.Session
	changed chan struct{}

	mutex     sync.Mutex
	cursor    contract.Cursor
	isRevoked bool
}

// advance ignores an older cursor: notifications of parallel pushes can arrive out of order.
// Cursors have a fixed width, so they compare as text.
func (subscriber *subscriber) advance(cursor contract.Cursor) {
	subscriber.mutex.Lock()
	defer subscriber.mutex.Unlock()
	if cursor > subscriber.cursor {
		subscriber.cursor = cursor
		subscriber.notify()
	}
}

func (subscriber *subscriber) revoke() {
	subscriber.mutex.Lock()
	defer subscriber.mutex.Unlock()
	subscriber.isRevoked = true
	subscriber.notify()
}

func (subscriber *subscriber) notify() {
	select {
	case subscriber.changed <- struct{}{}:
	default:
	}
}

func (subscriber *subscriber) getState() (cursor contract.Cursor, isRevoked bool) {
	subscriber.mutex.Lock()
	defer subscriber.mutex.Unlock()
	return subscriber.cursor, subscriber.isRevoked
}

// registry indexes this replica's subscribers by user.
type registry struct {
	mutex  sync.Mutex
	byUser map[uuid.UUID][]*subscriber
}

func (registry *registry) add(session auth.Session) *subscriber {
	added := &subscriber{session: session, changed: make(chan struct{}, 1)}
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	registry.byUser[session.UserID] = append(registry.byUser[session.UserID], added)
	return added
}

func (registry *registry) remove(removed *subscriber) {
	userID := removed.session.UserID
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	registry.byUser[userID] = slices.DeleteFunc(registry.byUser[userID], func(other *subscriber) bool { return other == removed })
	if len(registry.byUser[userID]) == 0 {
		delete(registry.byUser, userID)
	}
}

func (registry *registry) listByUser(userID uuid.UUID) []*subscriber {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	return slices.Clone(registry.byUser[userID])
}

func (registry *registry) listAll() []*subscriber {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	var all []*subscriber
	for _, subscribers := range registry.byUser {
		all = append(all, subscribers...)
	}
	return all
}
