package phoenix

import (
	"math"
	"slices"
)

const (
	// carriagewayOffsetMi is the distance from a freeway's center line to each carriageway.
	carriagewayOffsetMi = 0.014
	// diamondReachMi is the distance along a freeway from a cross street to the end of each ramp.
	diamondReachMi = 0.25
	// diamondWidthMi is the distance along a cross street from a carriageway to its ramps.
	diamondWidthMi = 0.045
	// minDiamondAngleSine leaves out streets that meet a freeway at less than 37 degrees.
	minDiamondAngleSine = 0.6
	// systemReachMi is the distance from a system interchange's center to the end of each ramp.
	systemReachMi = 0.3
	rampStepCount = 8
)

// carriageway is one side of a freeway.
type carriageway struct {
	*line
	freeway freeway
}

func buildCarriageways() []carriageway {
	var carriageways []carriageway
	for _, f := range freeways {
		center := sampleSpline(toVectors(f.course))
		for range 2 {
			carriageways = append(carriageways, carriageway{newLine(shiftRight(center, carriagewayOffsetMi)), f})
			slices.Reverse(center)
		}
	}
	return carriageways
}

// buildDiamondRamps returns an exit and an entrance wherever street crosses c, except for a ramp
// that would lie beyond the carriageway's end or inside a system interchange.
func buildDiamondRamps(c carriageway, street *line) [][]vector {
	var ramps [][]vector
	for _, x := range c.findCrossings(street) {
		overpass := c.findPose(x.offsetMi)
		angleSine := street.findPose(x.otherOffsetMi).heading.cross(overpass.heading)
		terminalMi := x.otherOffsetMi + math.Copysign(diamondWidthMi, angleSine)
		if math.Abs(angleSine) < minDiamondAngleSine || !street.contains(terminalMi) || isInSystemInterchange(overpass.position) {
			continue
		}
		terminal := pose{street.addJunction(terminalMi).position, overpass.heading}
		if exitMi := x.offsetMi - diamondReachMi; c.contains(exitMi) {
			ramps = append(ramps, sampleCurve(c.addJunction(exitMi), terminal, rampStepCount))
		}
		if entranceMi := x.offsetMi + diamondReachMi; c.contains(entranceMi) {
			ramps = append(ramps, sampleCurve(terminal, c.addJunction(entranceMi), rampStepCount))
		}
	}
	return ramps
}

func isInSystemInterchange(position vector) bool {
	return slices.ContainsFunc(systemInterchanges, func(interchange systemInterchange) bool {
		return interchange.center.toVector().subtract(position).length() < systemReachMi+diamondReachMi
	})
}

// buildSystemRamps returns a ramp from each carriageway that enters interchange to each
// carriageway of another freeway that leaves it.
func buildSystemRamps(interchange systemInterchange, carriageways []carriageway) [][]vector {
	type rampEnd struct {
		pose
		ref string
	}
	var exits, entrances []rampEnd
	for _, c := range carriageways {
		if !slices.Contains(interchange.refs, c.freeway.ref) {
			continue
		}
		centerMi := c.findNearestOffset(interchange.center.toVector())
		if c.contains(centerMi - systemReachMi) {
			exits = append(exits, rampEnd{c.addJunction(centerMi - systemReachMi), c.freeway.ref})
		}
		if c.contains(centerMi + systemReachMi) {
			entrances = append(entrances, rampEnd{c.addJunction(centerMi + systemReachMi), c.freeway.ref})
		}
	}

	var ramps [][]vector
	for _, exit := range exits {
		for _, entrance := range entrances {
			if exit.ref != entrance.ref {
				ramps = append(ramps, sampleCurve(exit.pose, entrance.pose, rampStepCount))
			}
		}
	}
	return ramps
}
