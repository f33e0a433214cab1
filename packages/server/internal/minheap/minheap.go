// Package minheap provides a binary heap that, unlike container/heap, does not allocate per item.
package minheap

type entry[Value any] struct {
	priority float64
	value    Value
}

// Heap is a priority queue. The zero value is empty.
type Heap[Value any] struct {
	entries []entry[Value]
}

// Len returns the number of values.
func (h *Heap[Value]) Len() int { return len(h.entries) }

// Push adds value.
func (h *Heap[Value]) Push(value Value, priority float64) {
	h.entries = append(h.entries, entry[Value]{priority, value})
	for child := len(h.entries) - 1; child > 0; {
		parent := (child - 1) / 2
		if h.entries[parent].priority <= priority {
			return
		}
		h.entries[parent], h.entries[child] = h.entries[child], h.entries[parent]
		child = parent
	}
}

// Pop removes the value with the lowest priority. The heap must not be empty.
func (h *Heap[Value]) Pop() (value Value, priority float64) {
	top, last := h.entries[0], len(h.entries)-1
	h.entries[0] = h.entries[last]
	h.entries = h.entries[:last]
	for parent, child := 0, 1; child < last; parent, child = child, 2*child+1 {
		if child+1 < last && h.entries[child+1].priority < h.entries[child].priority {
			child++
		}
		if h.entries[parent].priority <= h.entries[child].priority {
			break
		}
		h.entries[parent], h.entries[child] = h.entries[child], h.entries[parent]
	}
	return top.value, top.priority
}
