package api

import (
	"io"
	"mime"
	"net/http"
	"regexp"
	"strings"
	"time"

	"brackish/server/internal/store"
)

var fileNameSeparatorPattern = regexp.MustCompile(`[^\pL\pN]+`)

// download is a reply that is written while it is produced. If write fails after its first byte,
// writeError breaks the connection.
type download struct {
	contentType string
	fileName    string
	write       func(output io.Writer) error
}

func newCSVDownload(fileName string, location *time.Location, writeRows func(store.RowWriter) error) download {
	return download{
		contentType: "text/csv; charset=utf-8",
		fileName:    fileName + ".csv",
		write:       func(output io.Writer) error { return writeCSV(output, location, writeRows) },
	}
}

// buildFileName joins the letters and digits of parts with hyphens.
func buildFileName(parts ...string) string {
	return strings.Trim(fileNameSeparatorPattern.ReplaceAllString(strings.ToLower(strings.Join(parts, " ")), "-"), "-")
}

func (d download) send(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", d.contentType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.fileName}))
	return d.write(w)
}

func (d download) VisitExportWaterReportResponse(w http.ResponseWriter) error      { return d.send(w) }
func (d download) VisitExportReadingsResponse(w http.ResponseWriter) error         { return d.send(w) }
func (d download) VisitExportProductionReportResponse(w http.ResponseWriter) error { return d.send(w) }
func (d download) VisitExportFarmResponse(w http.ResponseWriter) error             { return d.send(w) }
