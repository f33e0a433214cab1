package ad

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"

	"covey.app/server/internal/api"
)

// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
const formulaPrefixes = "=+-@\t\r"

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// FormatCSV returns one row per day of report, then its total.
func FormatCSV(report api.AdReport) (string, error) {
	title := escapeFormula(report.Title)
	rows := [][]string{{"Ad", "Date", "Banners", "Audio plays", "Heard to the end", "Interrupted", "Taps", "Drivers"}}
	for _, day := range report.Days {
		rows = append(rows, formatCSVRow(title, day.Date, day.Results))
	}
	rows = append(rows, formatCSVRow(title, "Total", report.Total))

	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.WriteAll(rows); err != nil {
		return "", fmt.Errorf("write report CSV: %w", err)
	}
	return output.String(), nil
}

func formatCSVRow(title, date string, results api.AdResults) []string {
	drivers := fmt.Sprintf("Fewer than %d", MinReportedDrivers)
	if results.DriverCount != nil {
		drivers = strconv.Itoa(*results.DriverCount)
	}
	return []string{
		title, date,
		strconv.Itoa(results.BannerCount), strconv.Itoa(results.AudioCount),
		strconv.Itoa(results.CompletedCount), strconv.Itoa(results.InterruptedCount),
		strconv.Itoa(results.TapCount), drivers,
	}
}

func escapeFormula(text string) string {
	if strings.IndexAny(text, formulaPrefixes) == 0 {
		return "'" + text
	}
	return text
}
