package jobs

import (
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/time/rate"
)

// logInterval is the minimum time between two log entries about one lasting failure.
const logInterval = time.Minute

// asynqLogger implements asynq.Logger. It limits the rate of entries, because each of asynq's
// goroutines reports an unreachable Redis every few seconds.
type asynqLogger struct {
	warningLimit, errorLimit *rate.Sometimes
}

func newAsynqLogger() asynqLogger {
	return asynqLogger{
		warningLimit: &rate.Sometimes{Interval: logInterval},
		errorLimit:   &rate.Sometimes{Interval: logInterval},
	}
}

func (asynqLogger) Debug(...any) {}
func (asynqLogger) Info(...any)  {}

func (l asynqLogger) Warn(args ...any) {
	l.warningLimit.Do(func() { slog.Warn("periodic jobs may be delayed", "cause", fmt.Sprint(args...)) })
}

func (l asynqLogger) Error(args ...any) {
	l.errorLimit.Do(func() { slog.Error("job runner failed", "cause", fmt.Sprint(args...)) })
}

func (l asynqLogger) Fatal(args ...any) { l.Error(args...) }
