package testserver

import (
	"sync"
	"time"
)

// StartTime is the initial time of every Server's Clock.
var StartTime = time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)

// Clock stands still until a test moves it. It is safe for concurrent use.
type Clock struct {
	mutex       sync.Mutex
	currentTime time.Time
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.currentTime
}

// Set moves the clock to currentTime.
func (c *Clock) Set(currentTime time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = currentTime
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
