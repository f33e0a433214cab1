package roadenv

import (
	"bytes"
	"encoding/binary"
	"maps"
	"math"
	"slices"

	"github.com/paulmach/osm"

	"covey.app/server/internal/roadgraph"
)

// message is an encoded protocol buffer. The field numbers below are those of
// OpenStreetMap's fileformat.proto and osmformat.proto.
type message []byte

func (m message) appendBytes(field uint64, value []byte) message {
	return append(binary.AppendUvarint(binary.AppendUvarint(m, field<<3|2), uint64(len(value))), value...)
}

func (m message) appendInteger(field uint64, value int64) message {
	return binary.AppendUvarint(binary.AppendUvarint(m, field<<3), uint64(value))
}

func (m message) appendIntegers(field uint64, values []int64) message {
	var packed []byte
	for _, value := range values {
		packed = binary.AppendUvarint(packed, uint64(value))
	}
	return m.appendBytes(field, packed)
}

func (m message) appendDeltas(field uint64, values []int64) message {
	var packed []byte
	previous := int64(0)
	for _, value := range values {
		packed, previous = binary.AppendVarint(packed, value-previous), value
	}
	return m.appendBytes(field, packed)
}

type stringTable []string

func (t *stringTable) add(text string) int64 {
	*t = append(*t, text)
	return int64(len(*t) - 1)
}

func (t *stringTable) encodeElement(id int64, tags map[string]string) message {
	var keys, values []int64
	for key, value := range tags {
		keys, values = append(keys, t.add(key)), append(values, t.add(value))
	}
	return message{}.appendInteger(1, id).appendIntegers(2, keys).appendIntegers(3, values)
}

// EncodeExtract returns an uncompressed PBF file with the nodes and ways of source, and relations.
func EncodeExtract(source roadgraph.Source, relations ...osm.Relation) []byte {
	const unitsPerDegree = 1e7
	ids := slices.Sorted(maps.Keys(source.Nodes))
	var lats, lngs []int64
	for _, id := range ids {
		lats = append(lats, int64(math.Round(source.Nodes[id].Lat*unitsPerDegree)))
		lngs = append(lngs, int64(math.Round(source.Nodes[id].Lng*unitsPerDegree)))
	}
	nodeGroup := message{}.appendBytes(2, message{}.appendDeltas(1, ids).appendDeltas(8, lats).appendDeltas(9, lngs))

	table := stringTable{""}
	var wayGroup, relationGroup, tableMessage message
	for _, way := range source.Ways {
		wayGroup = wayGroup.appendBytes(3, table.encodeElement(way.ID, way.Tags).appendDeltas(8, way.NodeIDs))
	}
	for _, relation := range relations {
		var roles, refs, types []int64
		for _, member := range relation.Members {
			roles, refs = append(roles, table.add(member.Role)), append(refs, member.Ref)
			types = append(types, int64(slices.Index([]osm.Type{osm.TypeNode, osm.TypeWay}, member.Type)))
		}
		element := table.encodeElement(int64(relation.ID), relation.Tags.Map())
		relationGroup = relationGroup.appendBytes(4, element.appendIntegers(8, roles).appendDeltas(9, refs).appendIntegers(10, types))
	}
	for _, text := range table {
		tableMessage = tableMessage.appendBytes(1, []byte(text))
	}

	header := message{}.appendBytes(4, []byte("OsmSchema-V0.6")).appendBytes(4, []byte("DenseNodes"))
	block := message{}.appendBytes(1, tableMessage).appendBytes(2, nodeGroup).appendBytes(2, wayGroup).appendBytes(2, relationGroup)
	return append(encodeBlob("OSMHeader", header), encodeBlob("OSMData", block)...)
}

func encodeBlob(kind string, content message) []byte {
	blob := message{}.appendBytes(1, content)
	header := message{}.appendBytes(1, []byte(kind)).appendInteger(3, int64(len(blob)))
	return bytes.Join([][]byte{binary.BigEndian.AppendUint32(nil, uint32(len(header))), header, blob}, nil)
}
