package apitest

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// RecordQueries returns the SQL of the statements that run during action, without BEGIN and COMMIT.
// A request with a session token includes one query for authentication.
func (s *Server) RecordQueries(action func()) []string {
	s.queries.setRecording(true)
	action()
	return s.queries.setRecording(false)
}

type queryRecorder struct {
	mutex       sync.Mutex
	isRecording bool
	statements  []string
}

func newQueryRecorder(t testing.TB, db *gorm.DB) *queryRecorder {
	t.Helper()
	const name = "apitest:record"
	recorder := &queryRecorder{}
	callbacks := db.Callback()
	require.NoError(t, errors.Join(
		callbacks.Create().Register(name, recorder.recordStatement),
		callbacks.Query().Register(name, recorder.recordStatement),
		callbacks.Update().Register(name, recorder.recordStatement),
		callbacks.Delete().Register(name, recorder.recordStatement),
		callbacks.Row().Register(name, recorder.recordStatement),
		callbacks.Raw().Register(name, recorder.recordStatement),
	))
	return recorder
}

// setRecording returns and clears the recorded statements.
func (r *queryRecorder) setRecording(isRecording bool) []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	statements := r.statements
	r.isRecording, r.statements = isRecording, nil
	return statements
}

func (r *queryRecorder) recordStatement(db *gorm.DB) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	// GORM builds a subquery in a dry run.
	if r.isRecording && !db.DryRun {
		r.statements = append(r.statements, db.Statement.SQL.String())
	}
}
