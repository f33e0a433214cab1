package roadgraph

import "covey.app/server/internal/geo"

// Source is the input of Build, in OpenStreetMap's data model.
type Source struct {
	Name        string
	Attribution string
	// Bounds clips the network. The zero value means MetroPhoenix.
	Bounds       geo.Bounds
	Nodes        map[int64]geo.Point
	Ways         []Way
	Restrictions []Restriction
}

// Way is a line of nodes. Ways connect only where they share a node.
type Way struct {
	ID      int64
	NodeIDs []int64
	Tags    map[string]string
}

// Restriction forbids driving from one way to another through a node or through other ways.
type Restriction struct {
	FromWayID int64
	ViaNodeID int64 // used when ViaWayIDs is empty
	ViaWayIDs []int64
	ToWayID   int64
	// IsMandatory inverts the restriction: every other turn is forbidden.
	IsMandatory bool
}
