package roadgraph

import "slices"

// maxViaSegmentCount bounds the search along a restriction's via ways.
const maxViaSegmentCount = 32

// resolveRestrictions converts restrictions on ways to forbidden segment
// sequences. One whose members are missing or do not meet has no effect.
func (b *builder) resolveRestrictions(network *Network, restrictions []Restriction) [][]SegmentIndex {
	var forbidden [][]SegmentIndex
	for _, restriction := range restrictions {
		for _, approach := range b.findApproaches(network, restriction) {
			last := network.Segment(approach[len(approach)-1])
			var named, others [][]SegmentIndex
			for _, exit := range network.Outgoing(last.To) {
				sequence := append(slices.Clone(approach), exit)
				// From a way back onto itself is a U-turn, never straight on.
				isStraightOn := len(approach) == 1 && restriction.FromWayID == restriction.ToWayID && exit != last.Reverse
				if slices.Contains(b.segmentsByWay[restriction.ToWayID], exit) && !isStraightOn {
					named = append(named, sequence)
				} else {
					others = append(others, sequence)
				}
			}
			if !restriction.IsMandatory {
				forbidden = append(forbidden, named...)
			} else if len(named) > 0 {
				forbidden = append(forbidden, others...)
			}
		}
	}
	return forbidden
}

// findApproaches returns each sequence from the restriction's from way to the end of its via members.
func (b *builder) findApproaches(network *Network, restriction Restriction) [][]SegmentIndex {
	var viaSegments []SegmentIndex
	for _, wayID := range restriction.ViaWayIDs {
		viaSegments = append(viaSegments, b.segmentsByWay[wayID]...)
	}
	viaJunction, hasViaJunction := b.junctionByNode[b.merges.findRoot(restriction.ViaNodeID)]

	var approaches [][]SegmentIndex
	for _, first := range b.segmentsByWay[restriction.FromWayID] {
		if len(restriction.ViaWayIDs) > 0 {
			if approach := followSegments(network, first, viaSegments); len(approach) > 1 {
				approaches = append(approaches, approach)
			}
		} else if hasViaJunction && network.Segment(first).To == viaJunction {
			approaches = append(approaches, []SegmentIndex{first})
		}
	}
	return approaches
}

// followSegments extends first along allowed segments, without a U-turn, as far as they lead.
func followSegments(network *Network, first SegmentIndex, allowed []SegmentIndex) []SegmentIndex {
	sequence := []SegmentIndex{first}
	for len(sequence) <= maxViaSegmentCount {
		last := network.Segment(sequence[len(sequence)-1])
		outgoing := network.Outgoing(last.To)
		next := slices.IndexFunc(outgoing, func(index SegmentIndex) bool {
			return index != last.Reverse && slices.Contains(allowed, index)
		})
		if next < 0 {
			break
		}
		sequence = append(sequence, outgoing[next])
	}
	return sequence
}
