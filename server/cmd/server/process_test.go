package main_test

import (
	"log"
	"os"
	"testing"
	"time"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// binary is the production binary, which TestMain builds.
var binary apitest.Binary

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "frischweg-server")
	if err != nil {
		log.Fatal(err)
	}
	if binary, err = apitest.BuildBinary(outputDirectory); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

// createAlwaysAvailableItem can be ordered at any real time, on 24 and 31 December too.
func createAlwaysAvailableItem(server *apitest.Server) model.Item {
	server.Clock.Reset()
	branch := server.CreateBranch(func(branch *model.Branch) {
		for dayCount := range 2 {
			branch.HoursOverrides = append(branch.HoursOverrides, apitypes.HoursOverride{
				Date:   schedule.AddDays(schedule.GetDate(time.Now()), dayCount),
				Ranges: apitypes.OpeningRanges{{"00:00", "00:00"}},
			})
		}
	})
	return server.CreateItem(branch.ID)
}
