package catalog

import (
	"sync/atomic"

	"golang.org/x/sync/singleflight"
)

// sharedReads lets concurrent callers share one read. A caller accepts only a read that started
// after its own call, so it sees every commit that a read of its own would see.
// Its zero value is ready to use.
type sharedReads[Value any] struct {
	group        singleflight.Group
	startedCount atomic.Int64
}

type readResult[Value any] struct {
	sequenceNumber int64
	value          Value
}

// getValue waits for at most two reads: the one that is running, and the next.
func (r *sharedReads[Value]) getValue(key string, readValue func() (Value, error)) (Value, error) {
	earlierReadCount := r.startedCount.Load()
	for {
		shared, err, _ := r.group.Do(key, func() (any, error) {
			sequenceNumber := r.startedCount.Add(1)
			value, err := readValue()
			return readResult[Value]{sequenceNumber: sequenceNumber, value: value}, err
		})
		if result := shared.(readResult[Value]); result.sequenceNumber > earlierReadCount {
			return result.value, err
		}
	}
}
