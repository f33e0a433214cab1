// Command feedcheck runs files of AZ511 events through the adapter and prints what became of them.
//
//	go run ./test/feedcheck [-network FILE.osm.pbf] [-list-misses] EVENTS.json[.gz]...
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"os"
	"regexp"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/api"
	"covey.app/server/internal/feed"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/osmimport"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/fakefeed"
)

// freewayNames maps ADOT's names of the metro freeways to the network's.
var freewayNames = map[string]string{
	"I-10": "I-10", "I-17": "I-17", "US-60": "US 60", "SR-24": "SR 24", "SR-51": "SR 51", "SR-143": "SR 143",
	"101-LOOP": "Loop 101", "202-LOOP": "Loop 202", "303-LOOP": "Loop 303",
}

var offMainlinePattern = regexp.MustCompile(`(?i)ramp|frontage|intersection`)

func main() {
	networkPath := flag.String("network", "", "OpenStreetMap extract to use instead of the bundled network")
	shouldListMisses := flag.Bool("list-misses", false, "print each misplaced mainline incident")
	flag.Parse()
	if err := checkFiles(context.Background(), *networkPath, flag.Args(), *shouldListMisses); err != nil {
		fmt.Fprintln(os.Stderr, "feedcheck:", err)
		os.Exit(1)
	}
}

func checkFiles(ctx context.Context, networkPath string, paths []string, shouldListMisses bool) error {
	network, err := loadNetwork(ctx, networkPath)
	if err != nil {
		return err
	}
	for _, path := range paths {
		archive, err := fakefeed.ReadArchive(path)
		if err != nil {
			return err
		}
		if err := pollArchive(ctx, network, archive); err != nil {
			return fmt.Errorf("poll %s: %w", path, err)
		}
		fmt.Printf("%s: %d records, poll succeeded\n", path, len(archive))
		if err := printOutcomes(network, archive, shouldListMisses); err != nil {
			return err
		}
	}
	return nil
}

func loadNetwork(ctx context.Context, path string) (*roadgraph.Network, error) {
	if path == "" {
		return roadgraph.Build(phoenix.BuildSource())
	}
	return osmimport.BuildNetwork(ctx, path, roadgraph.MetroPhoenix, io.Discard)
}

type discardStore struct{}

func (discardStore) SyncPublic(context.Context, []incident.PublicIncident, int64) error { return nil }

// pollArchive serves the whole archive as one reply and polls it.
func pollArchive(ctx context.Context, network *roadgraph.Network, archive fakefeed.Archive) error {
	server := fakefeed.Start()
	defer server.Close()
	server.Events.SetSource(func() any { return archive })
	events, err := feed.NewEventFeed(server.Events.URL, fakefeed.Key, clockwork.NewRealClock(), roadgraph.NewStore(network), discardStore{})
	if err != nil {
		return err
	}
	_, err = events.Poll(ctx)
	return err
}

// printOutcomes converts each event at its own start, since an archive is not of one instant.
func printOutcomes(network *roadgraph.Network, archive fakefeed.Archive, shouldListMisses bool) error {
	outcomeCounts := map[feed.Outcome]int{}
	mainlineCount, correctCount := 0, 0
	for _, event := range archive {
		record, err := json.Marshal(event)
		if err != nil {
			return err
		}
		converted, outcome := feed.ConvertEvent(record, network, fakefeed.GetTime(event, "StartDate").Add(time.Second))
		outcomeCounts[outcome]++

		expected, isMainline := getExpectedRoad(event)
		if !isMainline || (outcome != feed.OutcomeKept && outcome != feed.OutcomeIgnoredRoad) {
			continue
		}
		mainlineCount++
		var actual roadgraph.Road
		if outcome == feed.OutcomeKept {
			actual = converted.Positions[0].Segment.Road
		}
		if actual.Ref == expected.Ref && actual.Direction == expected.Direction && actual.Class != api.RoadClassRamp {
			correctCount++
		} else if shouldListMisses {
			fmt.Printf("  miss: %v at %.4f,%.4f is on %v\n", event["Description"], event["Latitude"], event["Longitude"], actual)
		}
	}

	fmt.Println("  outcomes at each record's start:", outcomeCounts)
	if mainlineCount > 0 {
		fmt.Printf("  ADOT mainline incidents on the named freeway and direction: %d of %d (%.1f%%)\n",
			correctCount, mainlineCount, 100*float64(correctCount)/float64(mainlineCount))
	}
	return nil
}

// getExpectedRoad returns false unless event is an ADOT incident on a freeway's mainline.
func getExpectedRoad(event fakefeed.Event) (roadgraph.Road, bool) {
	ref, isFreeway := freewayNames[fmt.Sprint(event["RoadwayName"])]
	direction := api.Direction(strings.ToLower(fmt.Sprint(event["DirectionOfTravel"])))
	return roadgraph.Road{Ref: ref, Direction: direction}, isFreeway && direction.Valid() &&
		event["Organization"] == "ERS" && event["EventType"] == "accidentsAndIncidents" &&
		!offMainlinePattern.MatchString(fmt.Sprint(event["Description"]))
}
