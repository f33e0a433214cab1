package minheap_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"covey.app/server/internal/minheap"
)

func TestPopReturnsValuesInPriorityOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		values := rapid.SliceOf(rapid.IntRange(-20, 20)).Draw(t, "values")
		var heap minheap.Heap[int]
		for _, value := range values {
			heap.Push(value, float64(value))
		}

		for _, expected := range slices.Sorted(slices.Values(values)) {
			actual, _ := heap.Pop()
			require.Equal(t, expected, actual)
		}
		require.Zero(t, heap.Len())
	})
}
