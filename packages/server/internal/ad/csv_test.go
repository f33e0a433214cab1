package ad

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
)

func formatAndParseCSV(t *testing.T, report api.AdReport) [][]string {
	t.Helper()
	content, err := FormatCSV(report)
	require.NoError(t, err)
	rows, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(content, byteOrderMark))).ReadAll()
	require.NoError(t, err)
	return rows
}

func TestCSVHasARowPerDayAndATotal(t *testing.T) {
	actual := formatAndParseCSV(t, api.AdReport{
		Title: "Mesquite Coffee",
		Days:  []api.AdReportDay{{Date: "2027-01-12", Results: api.AdResults{BannerCount: 4}}},
		Total: api.AdResults{BannerCount: 9, AudioCount: 7, CompletedCount: 6, InterruptedCount: 1, TapCount: 2, DriverCount: new(5)},
	})

	require.Equal(t, [][]string{
		{"Ad", "Date", "Banners", "Audio plays", "Heard to the end", "Interrupted", "Taps", "Drivers"},
		{"Mesquite Coffee", "2027-01-12", "4", "0", "0", "0", "0", "Fewer than 5"},
		{"Mesquite Coffee", "Total", "9", "7", "6", "1", "2", "5"},
	}, actual)
}

func TestAdTextStaysTextInCSV(t *testing.T) {
	for title, expected := range map[string]string{
		`=SUM(1,2)`:         `'=SUM(1,2)`,
		`+1 Tacos`:          `'+1 Tacos`,
		`-20% Tires`:        `'-20% Tires`,
		`@Home Café`:        `'@Home Café`,
		`"Best", since '99`: `"Best", since '99`,
	} {
		t.Run(title, func(t *testing.T) {
			require.Equal(t, expected, formatAndParseCSV(t, api.AdReport{Title: title})[1][0])
		})
	}
}
