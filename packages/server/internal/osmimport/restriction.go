package osmimport

import (
	"cmp"
	"strings"

	"github.com/paulmach/osm"

	"covey.app/server/internal/roadgraph"
)

// parseRestrictions returns one restriction per pair of from and to ways, and none
// for a relation that does not bind every car at all times.
func parseRestrictions(relation *osm.Relation) []roadgraph.Restriction {
	tags := relation.Tags
	kind := cmp.Or(tags.Find("restriction:motorcar"), tags.Find("restriction:motor_vehicle"), tags.Find("restriction"))
	isMandatory := strings.HasPrefix(kind, "only_")
	isProhibitory := strings.HasPrefix(kind, "no_") && !strings.HasSuffix(kind, "_on_red")
	if !isMandatory && !isProhibitory || strings.Contains(tags.Find("except"), "motorcar") {
		return nil
	}

	template := roadgraph.Restriction{IsMandatory: isMandatory}
	var fromWayIDs, toWayIDs []int64
	for _, member := range relation.Members {
		switch {
		case member.Role == "from" && member.Type == osm.TypeWay:
			fromWayIDs = append(fromWayIDs, member.Ref)
		case member.Role == "to" && member.Type == osm.TypeWay:
			toWayIDs = append(toWayIDs, member.Ref)
		case member.Role == "via" && member.Type == osm.TypeWay:
			template.ViaWayIDs = append(template.ViaWayIDs, member.Ref)
		case member.Role == "via" && member.Type == osm.TypeNode:
			template.ViaNodeID = member.Ref
		}
	}
	var restrictions []roadgraph.Restriction
	for _, template.FromWayID = range fromWayIDs {
		for _, template.ToWayID = range toWayIDs {
			restrictions = append(restrictions, template)
		}
	}
	return restrictions
}
