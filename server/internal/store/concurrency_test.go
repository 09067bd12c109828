package store_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

// pushOverlapping starts each push while the earlier ones wait to write, and returns their statuses.
func pushOverlapping(t *testing.T, server *testserver.Server, pushes ...func() api.PushResult) []api.PushResultStatus {
	unblock := testdb.BlockWrites(t, server.DB, "users")
	statuses := make([]api.PushResultStatus, len(pushes))
	var group sync.WaitGroup
	for index, push := range pushes {
		group.Go(func() { statuses[index] = push().Status })
		testdb.WaitForBlockedBackends(t, server.DB, index+1)
	}
	unblock()
	group.Wait()
	return statuses
}

func TestAnEarlierEditThatOverlapsALaterOneDoesNotReplaceIt(t *testing.T) {
	rider := startAccount(t)
	earlier := testsync.NewShop()
	later := earlier.With("name", "Later").With("updatedAt", laterTime)

	pushOverlapping(t, rider.server,
		func() api.PushResult { return rider.PushOne("shops", later) },
		func() api.PushResult { return rider.PushOne("shops", earlier) },
	)

	require.Equal(t, changes{"shops": {later}}, rider.Pull())
}

func TestALogThatOverlapsTheDeletionOfItsBikeGetsATombstone(t *testing.T) {
	rider := startAccount(t)
	log := testsync.NewLog(rider.getRecord("bikes"))

	pushOverlapping(t, rider.server,
		func() api.PushResult { return rider.deleteRecord("bikes") },
		func() api.PushResult { return rider.PushOne("serviceLogs", log) },
	)

	require.Contains(t, testsync.GetIDs(rider.Pull()["deletions"]...), log.GetID())
}

func TestTwoAccountsThatRaceForAnIDDoNotShareIt(t *testing.T) {
	first := startAccount(t)
	second := createAccount(t, first.server)
	shop := testsync.NewShop()

	actual := pushOverlapping(t, first.server,
		func() api.PushResult { return first.PushOne("shops", shop) },
		func() api.PushResult { return second.PushOne("shops", shop) },
	)

	require.ElementsMatch(t, []api.PushResultStatus{applied, rejected}, actual)
}

func TestAPullMissesNoOverlappingPushOnTwoInstances(t *testing.T) {
	rider := startAccount(t)
	instances := []*testserver.Server{rider.server, rider.server.StartInstance()}
	logs := createLogs(rider.getRecord("bikes"), 120)
	var writers sync.WaitGroup
	for index, batch := range slices.Collect(slices.Chunk(logs, 20)) {
		writer := testsync.Device{Client: rider.WithServer(instances[index%2])}
		writers.Go(func() {
			for _, log := range batch {
				writer.SendPush(changes{"serviceLogs": {log}})
			}
		})
	}
	finished := make(chan struct{})
	go func() { writers.Wait(); close(finished) }()

	var actual []record
	for isFinished := false; !isFinished; {
		select {
		case <-finished:
			isFinished = true
		default:
		}
		actual = append(actual, rider.Pull()["serviceLogs"]...)
	}

	require.Equal(t, testsync.GetIDs(logs...), testsync.GetIDs(actual...))
}
