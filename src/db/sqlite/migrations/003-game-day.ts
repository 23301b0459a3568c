export const GAME_DAY = [
    `ALTER TABLE sessions ADD COLUMN gameId TEXT`,
    `UPDATE sessions SET gameId = id WHERE kind = 'game'`,
    `ALTER TABLE sessions ADD COLUMN tracksCount INTEGER NOT NULL DEFAULT 0 CHECK (tracksCount IN (0, 1))`,
    `ALTER TABLE sessions ADD COLUMN startSituation TEXT NOT NULL
        DEFAULT '{"inning":1,"balls":0,"strikes":0}' CHECK (json_valid(startSituation))`,
    `ALTER TABLE sessions ADD COLUMN officialPitchCount INTEGER CHECK (officialPitchCount >= 0)`,
    `ALTER TABLE pitches ADD COLUMN call TEXT
        CHECK (call IN ('swing', 'foul', 'inPlay', 'hitBatter') AND isStrike = (call <> 'hitBatter'))`,
    `ALTER TABLE settings ADD COLUMN tracksCount INTEGER NOT NULL DEFAULT 0 CHECK (tracksCount IN (0, 1))`,

    `CREATE TABLE events (
        id TEXT PRIMARY KEY,
        sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
        afterSeq INTEGER NOT NULL CHECK (afterSeq >= 0),
        details TEXT NOT NULL CHECK (json_valid(details)),
        recordedAt TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE workload (
        id TEXT PRIMARY KEY,
        pitcherId TEXT NOT NULL REFERENCES pitchers (id) ON DELETE CASCADE,
        date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
        pitchCount INTEGER NOT NULL CHECK (pitchCount >= 1),
        gameId TEXT
    ) STRICT`,
];
