-- +goose Up

-- An index on a reference includes farm_id. Without it, until it has statistics on a new farm,
-- PostgreSQL also reads that farm's whole range of the primary key for each lookup.

-- Deleted rows and boxes keep their records, so reports and timelines can still name them.
CREATE TABLE box_rows (
    farm_id         uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id              uuid NOT NULL,
    name            text NOT NULL,
    sort_index      integer NOT NULL,
    water_system_id uuid,
    column_count    integer,
    deleted_at      timestamptz,
    PRIMARY KEY (farm_id, id),
    FOREIGN KEY (farm_id, water_system_id) REFERENCES water_systems
);

CREATE TABLE boxes (
    farm_id         uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id              uuid NOT NULL,
    row_id          uuid NOT NULL,
    code            text NOT NULL,
    -- The two parts of code: its case-folded prefix and its number.
    code_prefix_key text NOT NULL,
    code_number     integer NOT NULL,
    position        integer NOT NULL,
    qr_token        text NOT NULL,
    revision        bigint NOT NULL,
    deleted_at      timestamptz,
    PRIMARY KEY (farm_id, id),
    FOREIGN KEY (farm_id, row_id) REFERENCES box_rows
);
CREATE UNIQUE INDEX boxes_code_key ON boxes (farm_id, code_prefix_key, code_number)
    WHERE deleted_at IS NULL;
CREATE INDEX boxes_row_idx ON boxes (row_id, farm_id, position);
CREATE INDEX boxes_revision_idx ON boxes (farm_id, revision);

CREATE TABLE crab_statuses (
    farm_id            uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id                 uuid NOT NULL,
    name               text NOT NULL,
    colour             text NOT NULL,
    counts_alive       boolean NOT NULL,
    sort_index         integer NOT NULL,
    time_limit_minutes integer,
    time_limit_basis   text NOT NULL CHECK (time_limit_basis IN ('status_change', 'last_check')),
    archived_at        timestamptz,
    PRIMARY KEY (farm_id, id)
);

CREATE TABLE symptoms (
    farm_id    uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    sort_index integer NOT NULL,
    name       text NOT NULL,
    PRIMARY KEY (farm_id, sort_index)
);

-- One record for each stay of an animal in a box. A transfer ends one record and starts the next.
-- The records of one animal share lineage_id, which is the id of the first.
CREATE TABLE crabs (
    farm_id                  uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id                       uuid NOT NULL,
    lineage_id               uuid NOT NULL,
    previous_crab_id         uuid,
    box_id                   uuid NOT NULL,
    state                    text NOT NULL CHECK (state IN ('active', 'harvested', 'dead', 'transferred')),
    status_id                uuid NOT NULL,
    status_at                timestamptz NOT NULL,
    stocked_at               date NOT NULL,
    ended_at                 date CHECK (ended_at >= stocked_at),
    sex                      text NOT NULL CHECK (sex IN ('male', 'female', 'unknown')),
    lot                      text,
    stocked_weight_decigrams integer,
    -- The latest weight from the stocking or a weighing; is_reweighed tells which.
    weight_decigrams         integer,
    weighed_at               timestamptz,
    is_reweighed             boolean NOT NULL,
    removal_weight_decigrams integer,
    last_fed_at              timestamptz,
    last_checked_at          timestamptz,
    grade                    text,
    cause                    text,
    PRIMARY KEY (farm_id, id),
    UNIQUE (lineage_id, id, farm_id),
    CHECK ((state = 'active') = (ended_at IS NULL)),
    FOREIGN KEY (farm_id, box_id) REFERENCES boxes,
    FOREIGN KEY (farm_id, status_id) REFERENCES crab_statuses,
    FOREIGN KEY (lineage_id, previous_crab_id, farm_id) REFERENCES crabs (lineage_id, id, farm_id)
) WITH (fillfactor = 70); -- Every feeding updates a crab; free space keeps the update heap-only.
CREATE UNIQUE INDEX crabs_active_box_key ON crabs (farm_id, box_id) WHERE state = 'active';
CREATE INDEX crabs_box_idx ON crabs (box_id, farm_id);
CREATE INDEX crabs_stocked_idx ON crabs (farm_id, stocked_at) WHERE previous_crab_id IS NULL;
CREATE INDEX crabs_ended_idx ON crabs (farm_id, ended_at) WHERE state IN ('harvested', 'dead');

-- An issue belongs to a lineage, so a transfer does not change it. It is open while resolved_at is null.
CREATE TABLE issues (
    farm_id          uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id               uuid NOT NULL,
    lineage_id       uuid NOT NULL,
    title            text NOT NULL,
    symptom          text,
    severity         text NOT NULL CHECK (severity IN ('low', 'medium', 'high')),
    opened_at        timestamptz NOT NULL,
    started_at       date NOT NULL,
    resolved_at      date CHECK (resolved_at >= started_at),
    state_changed_at timestamptz,
    treatment_count  integer NOT NULL,
    PRIMARY KEY (farm_id, id),
    FOREIGN KEY (farm_id, lineage_id) REFERENCES crabs
);
CREATE INDEX issues_lineage_idx ON issues (lineage_id, farm_id);
CREATE INDEX issues_open_idx ON issues (farm_id) WHERE resolved_at IS NULL;

-- Every crab item, under the id that the client gave it. Entries are never updated.
CREATE TABLE timeline_entries (
    farm_id         uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id              uuid NOT NULL,
    at              timestamptz NOT NULL,
    -- Orders entries with equal at.
    arrival_index   bigint GENERATED ALWAYS AS IDENTITY,
    box_id          uuid NOT NULL,
    crab_id         uuid,
    lineage_id      uuid,
    -- No foreign key: deleting an account would rewrite every row that it has written.
    by_user_id      uuid,
    status_id       uuid,
    issue_id        uuid,
    transfer_box_id uuid,
    value_decigrams integer,
    type            text NOT NULL CHECK (type IN (
        'stock', 'remove', 'status', 'feeding', 'weighing', 'moult_check', 'note',
        'issue_opened', 'issue_resolved', 'issue_reopened', 'treatment')),
    crab_state      text,
    text            text,
    detail          text,
    PRIMARY KEY (farm_id, id),
    FOREIGN KEY (farm_id, box_id) REFERENCES boxes,
    FOREIGN KEY (lineage_id, crab_id, farm_id) REFERENCES crabs (lineage_id, id, farm_id),
    FOREIGN KEY (farm_id, status_id) REFERENCES crab_statuses,
    FOREIGN KEY (farm_id, issue_id) REFERENCES issues,
    FOREIGN KEY (farm_id, transfer_box_id) REFERENCES boxes
);
CREATE INDEX timeline_entries_box_idx ON timeline_entries (box_id, farm_id, at, arrival_index);
CREATE INDEX timeline_entries_lineage_idx ON timeline_entries (lineage_id, farm_id, at, arrival_index);
CREATE INDEX timeline_entries_status_history_idx ON timeline_entries (lineage_id, farm_id, at, arrival_index)
    WHERE status_id IS NOT NULL;
CREATE INDEX timeline_entries_status_idx ON timeline_entries (status_id, farm_id) WHERE status_id IS NOT NULL;
CREATE INDEX timeline_entries_issue_idx ON timeline_entries (issue_id, farm_id) WHERE issue_id IS NOT NULL;
CREATE INDEX timeline_entries_transfer_idx ON timeline_entries (transfer_box_id, farm_id)
    WHERE transfer_box_id IS NOT NULL;
CREATE INDEX timeline_entries_feed_idx ON timeline_entries (farm_id, at)
    INCLUDE (crab_id, value_decigrams) WHERE type = 'feeding' AND value_decigrams IS NOT NULL;

-- The sum of each crab's feeding entries in each UTC month, so that a report need not read them all.
CREATE TABLE monthly_feed (
    farm_id   uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    month     date NOT NULL,
    crab_id   uuid NOT NULL,
    decigrams bigint NOT NULL,
    PRIMARY KEY (farm_id, month, crab_id)
) WITH (fillfactor = 70);

-- +goose Down
DROP TABLE monthly_feed, timeline_entries, issues, crabs, symptoms, crab_statuses, boxes, box_rows;
