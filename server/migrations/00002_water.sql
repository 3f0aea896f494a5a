-- +goose Up
CREATE TABLE water_systems (
    farm_id uuid NOT NULL REFERENCES farms (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    creation_index bigint GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    archived_at timestamptz,
    PRIMARY KEY (farm_id, id)
);

CREATE TABLE water_parameters (
    farm_id uuid NOT NULL REFERENCES farms (id) ON DELETE CASCADE,
    -- Unique across farms: the report routes derive the farm from a parameter id.
    id uuid NOT NULL UNIQUE,
    creation_index bigint GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    unit text NOT NULL,
    decimals smallint NOT NULL CHECK (decimals BETWEEN 0 AND 3),
    -- The five limits are in thousandths, like the readings.
    valid_min bigint NOT NULL,
    valid_max bigint NOT NULL,
    target_low bigint,
    target_high bigint,
    warning_margin bigint CHECK (warning_margin >= 0),
    parameter_type text,
    advice_low text NOT NULL,
    advice_high text NOT NULL,
    archived_at timestamptz,
    PRIMARY KEY (farm_id, id),
    CHECK (valid_min <= valid_max),
    CHECK (target_low <= target_high)
);

CREATE TABLE water_readings (
    farm_id uuid NOT NULL,
    id uuid NOT NULL,
    system_id uuid NOT NULL,
    parameter_id uuid NOT NULL,
    at timestamptz NOT NULL,
    -- Orders readings with equal `at`: the later arrival is the newer reading.
    arrival_index bigint GENERATED ALWAYS AS IDENTITY,
    value_thousandths bigint NOT NULL,
    created_offline boolean NOT NULL DEFAULT false,
    -- No foreign key: deleting an account would rewrite every row that it has written.
    by_user_id uuid,
    void_id uuid,
    voided_at timestamptz,
    voided_by_user_id uuid REFERENCES users (id) ON DELETE SET NULL,
    PRIMARY KEY (farm_id, id),
    FOREIGN KEY (farm_id, system_id) REFERENCES water_systems (farm_id, id) ON DELETE CASCADE,
    FOREIGN KEY (farm_id, parameter_id) REFERENCES water_parameters (farm_id, id) ON DELETE CASCADE,
    CHECK ((void_id IS NULL) = (voided_at IS NULL))
);

-- Covers the reports, so they read no table rows.
CREATE INDEX water_readings_series_idx ON water_readings (parameter_id, system_id, at, arrival_index)
    INCLUDE (value_thousandths, voided_at);
CREATE INDEX water_readings_voided_by_user_idx ON water_readings (voided_by_user_id)
    WHERE voided_by_user_id IS NOT NULL;
CREATE UNIQUE INDEX water_readings_void_idx ON water_readings (farm_id, void_id) WHERE void_id IS NOT NULL;

-- A row exists from an alert e-mail until that system's parameter is no longer out of range.
CREATE TABLE water_alerts (
    farm_id uuid NOT NULL,
    system_id uuid NOT NULL,
    parameter_id uuid NOT NULL,
    PRIMARY KEY (farm_id, system_id, parameter_id),
    FOREIGN KEY (farm_id, system_id) REFERENCES water_systems (farm_id, id) ON DELETE CASCADE,
    FOREIGN KEY (farm_id, parameter_id) REFERENCES water_parameters (farm_id, id) ON DELETE CASCADE
);

-- +goose Down
DROP TABLE water_alerts, water_readings, water_parameters, water_systems;
