import { STARTER_PLANS } from '../../../domain/plans/starterPlans';

const PITCH_LABELS_COLUMN = `pitchLabels TEXT NOT NULL
    DEFAULT '{"FB":"FB","CB":"CB","SL":"SL","CH":"CH"}' CHECK (json_valid(pitchLabels))`;

const STARTER_PLANS_JSON = JSON.stringify(STARTER_PLANS).replaceAll("'", "''");

export const COMMAND = [
    `ALTER TABLE pitchers ADD COLUMN ${PITCH_LABELS_COLUMN}`,
    `ALTER TABLE sessions ADD COLUMN ${PITCH_LABELS_COLUMN}`,
    `ALTER TABLE sessions ADD COLUMN usesTargets INTEGER NOT NULL DEFAULT 0 CHECK (usesTargets IN (0, 1))`,
    `ALTER TABLE sessions ADD COLUMN target INTEGER CHECK (target BETWEEN 1 AND 12)`,
    `ALTER TABLE sessions ADD COLUMN plan TEXT CHECK (plan IS NULL OR json_valid(plan))`,
    `ALTER TABLE sessions ADD COLUMN recordsSpeed INTEGER NOT NULL DEFAULT 0 CHECK (recordsSpeed IN (0, 1))`,
    `ALTER TABLE pitches ADD COLUMN target INTEGER CHECK (target BETWEEN 1 AND 12)`,
    `ALTER TABLE pitches ADD COLUMN mph INTEGER CHECK (mph BETWEEN 20 AND 110)`,
    `ALTER TABLE settings ADD COLUMN isSpeechOn INTEGER NOT NULL DEFAULT 0 CHECK (isSpeechOn IN (0, 1))`,
    `ALTER TABLE settings ADD COLUMN usesTargets INTEGER NOT NULL DEFAULT 0 CHECK (usesTargets IN (0, 1))`,
    `ALTER TABLE settings ADD COLUMN recordsSpeed INTEGER NOT NULL DEFAULT 0 CHECK (recordsSpeed IN (0, 1))`,

    `CREATE TABLE plans (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 450),
        steps TEXT NOT NULL CHECK (json_array_length(steps) >= 1)
    ) STRICT`,
    `INSERT INTO plans (id, name, steps)
        SELECT value ->> 'id', value ->> 'name', value ->> 'steps' FROM json_each('${STARTER_PLANS_JSON}')`,
];
