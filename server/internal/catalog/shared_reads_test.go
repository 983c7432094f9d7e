package catalog

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

// callDuringRead makes callerCount calls while read 1 is running, and returns the number of the
// read that each of them received.
func callDuringRead(t *testing.T, callerCount int) []int {
	t.Helper()
	readNumbers := make([]int, 1+callerCount)
	synctest.Test(t, func(*testing.T) {
		var reads sharedReads[int]
		readCount, finishRead := 0, make(chan struct{})
		readValue := func() (int, error) {
			<-finishRead
			readCount++
			return readCount, nil
		}
		for index := range readNumbers {
			go func() { readNumbers[index], _ = reads.getValue("key", readValue) }()
			synctest.Wait()
		}
		finishRead <- struct{}{}
		synctest.Wait()
		close(finishRead)
		synctest.Wait()
	})
	return readNumbers[1:]
}

func TestCallerIgnoresReadThatStartedEarlier(t *testing.T) {
	assert.Equal(t, []int{2}, callDuringRead(t, 1))
}

func TestWaitingCallersShareOneRead(t *testing.T) {
	assert.Equal(t, []int{2, 2, 2}, callDuringRead(t, 3))
}
