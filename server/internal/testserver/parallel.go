package testserver

import "sync"

// SendInParallel calls send from requestCount goroutines at once, and returns the responses by index.
func SendInParallel(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}
