package roadgraph

// buckets maps dense integer keys to segments, in compressed sparse row form.
type buckets struct {
	starts []int32
	values []SegmentIndex
}

// newBuckets calls enumerate twice: to size the buckets, then to fill them.
func newBuckets(keyCount int, enumerate func(add func(key int, value SegmentIndex))) buckets {
	starts := make([]int32, keyCount+1)
	enumerate(func(key int, _ SegmentIndex) { starts[key+1]++ })
	for key := range keyCount {
		starts[key+1] += starts[key]
	}
	values := make([]SegmentIndex, starts[keyCount])
	counts := make([]int32, keyCount)
	enumerate(func(key int, value SegmentIndex) {
		values[starts[key]+counts[key]] = value
		counts[key]++
	})
	return buckets{starts: starts, values: values}
}

func (b buckets) get(key int) []SegmentIndex {
	return b.values[b.starts[key]:b.starts[key+1]]
}
