package mapmatch

import (
	"cmp"
	"math"
	"slices"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// Costs are negative log probabilities.
const (
	// minSigmaMi is the least position error assumed: it includes the road's width and the map's own error.
	minSigmaMi = 8 * meter
	// Candidates lie within candidateRadiusSigmas standard deviations, up to maxCandidateRadiusMi.
	candidateRadiusSigmas = 6
	maxCandidateRadiusMi  = 120 * meter
	maxCandidateCount     = 24

	// The scale (beta) of the difference between road and straight-line distance grows with the distance.
	minBetaMi    = 10 * meter
	betaFraction = 0.1
	// exactBetaFactor narrows beta between exact points, where no noise explains a detour.
	exactBetaFactor = 0.2

	uTurnCost = 8
	// offNetworkCost equals a position error of 4.5 standard deviations.
	offNetworkCost = 10
	// networkChangeCost is charged on leaving the network and again on rejoining it.
	networkChangeCost = 30
	// beamWidth drops states this much costlier than the best. It exceeds the cost of leaving the network.
	beamWidth = 60
	// Across a gap over longGapMi each origin costs a wide search, so only the best few are tried.
	longGapMi          = 0.3
	longGapOriginCount = 4
)

// state is one explanation of an observation, with the cheapest history that leads to it.
type state struct {
	position roadgraph.Position // Segment is nil off the network
	cost     float64
	previous *state
}

// step is what two consecutive observations say about the move between them.
type step struct {
	straightMi float64
	betaMi     float64
}

func measureStep(from, to observation) step {
	straightMi := geo.DistanceMi(from.point, to.point)
	betaMi := minBetaMi + betaFraction*straightMi
	if to.isExact {
		betaMi *= exactBetaFactor
	}
	return step{straightMi: straightMi, betaMi: betaMi}
}

func compareCosts(a, b *state) int { return cmp.Compare(a.cost, b.cost) }

// matchObservations runs the Viterbi algorithm.
func matchObservations(network *roadgraph.Network, observations []observation) roadgraph.Path {
	search := &localSearch{network: network}
	var states []*state
	for index, observation := range observations {
		sigmaMi := max(minSigmaMi, observation.accuracyMi)
		next := listStates(network, observation.point, sigmaMi)
		if index > 0 {
			linkStates(search, states, next, measureStep(observations[index-1], observation))
		}
		for _, state := range next {
			state.cost += computeEmissionCost(state.position, sigmaMi)
			// A trace that starts off the network pays as if it had left it.
			if index == 0 && state.position.Segment == nil {
				state.cost += networkChangeCost / 2
			}
		}
		bestCost := slices.MinFunc(next, compareCosts).cost
		states = slices.DeleteFunc(next, func(state *state) bool {
			return state.cost > bestCost+beamWidth && state.position.Segment != nil
		})
		slices.SortFunc(states, compareCosts)
	}

	var sequence []roadgraph.Position
	for state := states[0]; state != nil; state = state.previous {
		sequence = append(sequence, state.position)
	}
	slices.Reverse(sequence)
	return buildPath(search, sequence, observations)
}

// listStates returns a state for each road near point, then one off the network.
func listStates(network *roadgraph.Network, point geo.Point, sigmaMi float64) []*state {
	positions := network.FindNearby(point, min(maxCandidateRadiusMi, candidateRadiusSigmas*sigmaMi))
	positions = append(positions[:min(len(positions), maxCandidateCount)], roadgraph.Position{Projection: geo.Projection{Point: point}})
	states := make([]*state, len(positions))
	for index, position := range positions {
		states[index] = &state{position: position}
	}
	return states
}

func computeEmissionCost(position roadgraph.Position, sigmaMi float64) float64 {
	if position.Segment == nil {
		return offNetworkCost
	}
	deviations := position.DistanceMi / sigmaMi
	return deviations * deviations / 2
}

// linkStates gives each of next its cheapest predecessor among previous, which is sorted by cost.
func linkStates(search *localSearch, previous, next []*state, step step) {
	for _, to := range next {
		to.cost = math.Inf(1)
	}
	if step.straightMi > longGapMi {
		previous = previous[:min(len(previous), longGapOriginCount)]
	}
	for _, from := range previous {
		for _, to := range next {
			if from.cost >= to.cost {
				continue
			}
			if cost := from.cost + computeTransitionCost(search, from.position, to.position, step); cost < to.cost {
				to.cost, to.previous = cost, from
			}
		}
	}
}

func computeTransitionCost(search *localSearch, from, to roadgraph.Position, step step) float64 {
	switch {
	case from.Segment == nil && to.Segment == nil:
		return 0
	case from.Segment == nil || to.Segment == nil:
		return networkChangeCost
	}
	move, isFound := search.findMove(from, to, step.straightMi)
	if !isFound {
		return math.Inf(1)
	}
	cost := math.Abs(move.distanceMi-step.straightMi) / step.betaMi
	if move.hasUTurn {
		cost += uTurnCost
	}
	return cost
}
