package apitest

import (
	"cmp"
	"sync"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
)

// maxBlockedRequests is below the size of a Server's connection pool.
const maxBlockedRequests = 6

// SendFunc sends one prepared request.
type SendFunc func() *Response

// RaceRequests forces the worst interleaving. It blocks writes to tableNames and starts the requests
// in order, each once the previous one waits for a lock. Without a row lock, every request then
// passes its checks before the first one writes. It returns the error codes, "" for a success.
func (s *Server) RaceRequests(tableNames string, requests ...SendFunc) []apitypes.ErrorCode {
	s.t.Helper()
	lockingTx := s.DB.Begin()
	defer lockingTx.Rollback()
	require.NoError(s.t, lockingTx.Exec("LOCK TABLE "+tableNames+" IN SHARE MODE").Error)

	errorCodes := make([]apitypes.ErrorCode, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { errorCodes[index] = getFailureCode(send()) })
		s.waitUntilBlocked(lockingTx, min(index+1, maxBlockedRequests))
	}
	require.NoError(s.t, lockingTx.Commit().Error)
	group.Wait()
	return errorCodes
}

// getFailureCode also returns a code for a failed control route, whose body has none.
func getFailureCode(response *Response) apitypes.ErrorCode {
	if response.IsSuccess() {
		return ""
	}
	return cmp.Or(response.ErrorCode(), apitypes.ErrorCodeInternalError)
}

func (s *Server) waitUntilBlocked(lockingTx *gorm.DB, expectedCount int) {
	s.t.Helper()
	require.EventuallyWithT(s.t, func(collect *assert.CollectT) {
		var blockedCount int
		require.NoError(collect, lockingTx.Exec("SELECT pg_stat_clear_snapshot()").Error)
		require.NoError(collect, lockingTx.Raw(
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		).Scan(&blockedCount).Error)
		assert.GreaterOrEqual(collect, blockedCount, expectedCount)
	}, Timeout, 5*time.Millisecond)
}

// SendConcurrently starts count calls of send at the same moment and returns their responses by index.
func SendConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}
