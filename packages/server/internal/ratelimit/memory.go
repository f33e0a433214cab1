package ratelimit

import (
	"sync"
	"time"
)

// memoryCounter counts requests per rule and subject on one node. Its zero value is ready to use.
type memoryCounter struct {
	mutex   sync.Mutex
	windows map[Rule]countWindow
}

type countWindow struct {
	start         time.Time
	requestCounts map[string]int
}

// increment returns the subject's count in the current window, which replaces the rule's previous one.
func (c *memoryCounter) increment(rule Rule, subject string, now time.Time) int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.windows == nil {
		c.windows = map[Rule]countWindow{}
	}
	window := c.windows[rule]
	if start := now.Truncate(rule.Window); !start.Equal(window.start) {
		window = countWindow{start, map[string]int{}}
		c.windows[rule] = window
	}
	window.requestCounts[subject]++
	return window.requestCounts[subject]
}

func (c *memoryCounter) reset(rule Rule, subject string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.windows[rule].requestCounts, subject)
}
