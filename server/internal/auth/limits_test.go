package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
)

// countErrorCodes counts a success under the empty code.
func countErrorCodes(responses []testserver.Response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		counts[response.GetError().Code]++
	}
	return counts
}

func trustLoopbackProxy(setup *testserver.Setup) { setup.Config.TrustedProxies = []string{"127.0.0.1"} }

func newForwardedClient(server *testserver.Server, clientIP string) testserver.Client {
	client := server.NewStranger()
	client.Header = http.Header{"X-Forwarded-For": {clientIP}}
	return client
}

func TestFiftyParallelGuessesGetFiveAttempts(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	instances := []*testserver.Server{server, server.StartInstance()}
	code := receiveCode(t, server, email)

	responses := testserver.SendInParallel(50, func(index int) testserver.Response {
		return verifyCode(instances[index%2].NewStranger(), email, getWrongCode(code))
	})

	// The fifth attempt is the first to answer code_attempts_exceeded.
	assert.Equal(
		t,
		map[api.ErrorCode]int{api.ErrorCodeCodeInvalid: 4, api.ErrorCodeCodeAttemptsExceeded: 46},
		countErrorCodes(responses),
	)
}

func TestParallelUsesOfTheRightCodeGiveOneSession(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	code := receiveCode(t, server, email)

	responses := testserver.SendInParallel(
		5,
		func(int) testserver.Response { return verifyCode(server.NewStranger(), email, code) },
	)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeCodeExpired: 4}, countErrorCodes(responses))
}

func TestAddressGetsTenCodesAcrossInstances(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	instances := []*testserver.Server{server, server.StartInstance()}

	responses := testserver.SendInParallel(16, func(index int) testserver.Response {
		return requestCode(instances[index%2].NewStranger(), email)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 10, api.ErrorCodeRateLimited: 6}, countErrorCodes(responses))
	assert.Len(t, server.Inbox.ListMessages(email), 10)
}

func TestCodeLimitEndsAfterAnHour(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	for range 10 {
		receiveCode(t, server, email)
	}

	server.Clock.Advance(time.Hour - time.Second)
	refusal := requestCode(
		server.NewStranger(),
		email,
	).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, new(10), refusal.Limit)
	server.Clock.Advance(time.Second)
	requestCode(server.NewStranger(), email).RequireStatus(http.StatusNoContent)
}

func TestAddressGetsTwentyFailuresWhateverTheCode(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	for range 4 {
		wrongCode := getWrongCode(receiveCode(t, server, email))
		for range 5 {
			verifyCode(server.NewStranger(), email, wrongCode)
		}
	}

	response := verifyCode(server.StartInstance().NewStranger(), email, receiveCode(t, server, email))

	assert.Equal(t, new(20), response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited).Limit)
}

func TestSuccessIsNotCountedAsAFailure(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()

	// 18 failures and 9 successes would pass the limit of 20 if both counted.
	for range 9 {
		code := receiveCode(t, server, email)
		verifyCode(server.NewStranger(), email, getWrongCode(code))
		verifyCode(server.NewStranger(), email, getWrongCode(code))
		verifyCode(server.NewStranger(), email, code).RequireStatus(http.StatusOK)
	}
}

func TestIPGetsAHundredCodesWhateverItForwards(t *testing.T) {
	server := testserver.Start(t)

	responses := testserver.SendInParallel(102, func(index int) testserver.Response {
		return requestCode(newForwardedClient(server, fmt.Sprintf("192.0.2.%d", index)), testserver.NewEmail())
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 100, api.ErrorCodeRateLimited: 2}, countErrorCodes(responses))
}

func TestFailuresAreLimitedPerIPv6NetworkBehindATrustedProxy(t *testing.T) {
	server := testserver.Start(t, trustLoopbackProxy)
	guessFrom := func(clientIP string) testserver.Response {
		return verifyCode(newForwardedClient(server, clientIP), testserver.NewEmail(), "000000")
	}
	for index := range 200 {
		guessFrom(fmt.Sprintf("2001:db8:0:1::%x", index)).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
	}

	guessFrom("2001:db8:0:1::ffff").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	guessFrom("2001:db8:0:2::1").RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}
