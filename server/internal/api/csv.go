package api

import (
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode"

	"brackish/server/internal/store"
)

// byteOrderMark makes spreadsheets read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// formulaPrefixes start a formula in a spreadsheet; some also accept the full-width forms.
const formulaPrefixes = "=+-@＝＋－＠"

// writeCSV writes the rows that writeRows produces, with times in location. It writes nothing
// until the first row arrives, so that an earlier failure can still be answered with an error body.
func writeCSV(output io.Writer, location *time.Location, writeRows func(store.RowWriter) error) error {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	var record []string
	err := writeRows(func(cells ...any) error {
		if isFirstRow := record == nil; isFirstRow {
			if _, err := io.WriteString(output, byteOrderMark); err != nil {
				return err
			}
		}
		record = record[:0]
		for _, cell := range cells {
			record = append(record, formatCell(cell, location))
		}
		return writer.Write(record)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

// formatCell escapes every string and no number, so a negative number stays a number.
func formatCell(cell any, location *time.Location) string {
	switch value := cell.(type) {
	case nil:
		return ""
	case int, int64, bool:
		return fmt.Sprint(value)
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	case *float64:
		if value == nil {
			return ""
		}
		return formatCell(*value, location)
	case time.Time:
		return value.In(location).Format(time.RFC3339)
	case string:
		return escapeFormula(value)
	default:
		return escapeFormula(fmt.Sprint(value))
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	for _, character := range text {
		if strings.ContainsRune(formulaPrefixes, character) {
			return "'" + text
		}
		if !unicode.IsSpace(character) && unicode.IsPrint(character) {
			break
		}
	}
	return text
}

// writeAllRows adapts a table that is already in memory to writeCSV.
func writeAllRows(rows [][]any) func(store.RowWriter) error {
	return func(writeRow store.RowWriter) error {
		for _, row := range rows {
			if err := writeRow(row...); err != nil {
				return err
			}
		}
		return nil
	}
}
