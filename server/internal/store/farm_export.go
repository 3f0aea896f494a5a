package store

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The queries convert stored units to the ones that users see, and dates to text so that no time
// zone shifts them.
var farmExportTables = []struct{ name, query string }{
	{"farm", `SELECT id, name, timezone, created_at FROM farms WHERE id = @farm`},
	{"members", `
		SELECT users.id, display_name AS name, email,
			CASE WHEN users.id = owner_id THEN 'owner' ELSE 'worker' END AS role, joined_at
		FROM memberships JOIN users ON users.id = user_id JOIN farms ON farms.id = farm_id
		WHERE farm_id = @farm ORDER BY joined_at, email`},
	{"rows", `
		SELECT id, name, water_system_id, column_count, deleted_at
		FROM box_rows WHERE farm_id = @farm ORDER BY sort_index, id`},
	{"boxes", `
		SELECT box.id, code, row_id, box_rows.name AS row, position, qr_token, box.deleted_at
		FROM boxes AS box JOIN box_rows ON box_rows.farm_id = box.farm_id AND box_rows.id = row_id
		WHERE box.farm_id = @farm ORDER BY sort_index, row_id, position`},
	{"statuses", `
		SELECT id, name, colour, counts_alive, time_limit_minutes, time_limit_basis, archived_at
		FROM crab_statuses WHERE farm_id = @farm ORDER BY sort_index`},
	{"symptoms", `SELECT name FROM symptoms WHERE farm_id = @farm ORDER BY sort_index`},
	{"crabs", `
		SELECT crab.id, lineage_id AS first_crab_id, previous_crab_id, box_id, box.code AS box, state,
			status.name AS status, sex, lot, to_char(stocked_at, 'YYYY-MM-DD') AS stocked_at,
			to_char(ended_at, 'YYYY-MM-DD') AS ended_at, stocked_weight_decigrams::float8 / 10 AS stocked_weight_g,
			coalesce(removal_weight_decigrams, weight_decigrams)::float8 / 10 AS weight_g, grade, cause
		FROM crabs AS crab
		JOIN boxes AS box ON box.farm_id = crab.farm_id AND box.id = box_id
		JOIN crab_statuses AS status ON status.farm_id = crab.farm_id AND status.id = status_id
		WHERE crab.farm_id = @farm ORDER BY crab.stocked_at, lineage_id, crab.ended_at`},
	{"issues", `
		SELECT id, lineage_id AS first_crab_id, title, symptom, severity,
			to_char(started_at, 'YYYY-MM-DD') AS started_at, to_char(resolved_at, 'YYYY-MM-DD') AS resolved_at
		FROM issues WHERE farm_id = @farm ORDER BY opened_at, id`},
	{"timeline", `
		SELECT entry.id, at, type, box_id, box.code AS box, crab_id, value_decigrams::float8 / 10 AS value_g,
			status.name AS status, crab_state, transfer_box_id, issue_id, text, detail,
			coalesce(author.display_name, @formerMember) AS recorded_by
		FROM timeline_entries AS entry
		JOIN boxes AS box ON box.farm_id = entry.farm_id AND box.id = box_id
		LEFT JOIN crab_statuses AS status ON status.farm_id = entry.farm_id AND status.id = status_id
		LEFT JOIN users AS author ON author.id = by_user_id
		WHERE entry.farm_id = @farm ORDER BY at, arrival_index`},
	{"water_systems", `SELECT id, name, archived_at FROM water_systems WHERE farm_id = @farm ORDER BY creation_index`},
	{"water_parameters", `
		SELECT id, name, unit, decimals, valid_min::float8 / 1000 AS valid_min, valid_max::float8 / 1000 AS valid_max,
			target_low::float8 / 1000 AS target_low, target_high::float8 / 1000 AS target_high,
			warning_margin::float8 / 1000 AS warning_margin, parameter_type, advice_low, advice_high, archived_at
		FROM water_parameters WHERE farm_id = @farm ORDER BY creation_index`},
	{"water_readings", `
		SELECT reading.id, at, system.name AS system, parameter.name AS parameter,
			value_thousandths::float8 / 1000 AS value, unit, coalesce(author.display_name, @formerMember) AS recorded_by,
			created_offline, voided_at,
			CASE WHEN voided_at IS NOT NULL THEN coalesce(voider.display_name, @formerMember) END AS voided_by
		FROM water_readings AS reading
		JOIN water_systems AS system ON system.farm_id = reading.farm_id AND system.id = system_id
		JOIN water_parameters AS parameter ON parameter.id = parameter_id
		LEFT JOIN users AS author ON author.id = by_user_id
		LEFT JOIN users AS voider ON voider.id = voided_by_user_id
		WHERE reading.farm_id = @farm ORDER BY at, arrival_index`},
}

// TableWriter stores one table of an export. It calls writeRows once, with the table's RowWriter.
type TableWriter = func(name string, writeRows func(RowWriter) error) error

// ExportFarm passes every table of the farm to writeTable. All of them show the same state.
func (s *Store) ExportFarm(ctx context.Context, farmID uuid.UUID, writeTable TableWriter) error {
	return s.runExport(ctx, func(db *gorm.DB) error {
		for _, table := range farmExportTables {
			err := writeTable(table.name, func(writeRow RowWriter) error {
				return streamRows(db.Raw(table.query, sql.Named("farm", farmID), sql.Named("formerMember", formerMemberName)), writeRow)
			})
			if err != nil {
				return fmt.Errorf("export table %s: %w", table.name, err)
			}
		}
		return nil
	})
}
