// SQLite counts code points where the forms count graphemes, so text bounds are 15 times the forms' limits.
export const CHARTING = [
    `CREATE TABLE pitchers (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 450),
        throws TEXT NOT NULL CHECK (throws IN ('L', 'R')),
        sport TEXT NOT NULL CHECK (sport IN ('baseball', 'softball')),
        level TEXT CHECK (level IN ('7-8', '9-10', '11-12', '13-14', '15-16', '17-18', '19-22', 'adult')),
        notes TEXT CHECK (length(notes) <= 3000),
        createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TRIGGER pitcherLimit AFTER INSERT ON pitchers
    WHEN (SELECT count(*) FROM pitchers) > 5
    BEGIN SELECT RAISE(ABORT, 'pitchers exceeds the limit of 5 rows'); END`,

    `CREATE TABLE sessions (
        id TEXT PRIMARY KEY,
        pitcherId TEXT NOT NULL REFERENCES pitchers (id) ON DELETE CASCADE,
        kind TEXT NOT NULL CHECK (kind IN ('game', 'bullpen')),
        comment TEXT CHECK (length(comment) <= 3000),
        date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
        status TEXT NOT NULL CHECK (status IN ('active', 'complete')),
        startedAt TEXT NOT NULL,
        endedAt TEXT CHECK ((endedAt IS NULL) = (status = 'active')),
        stalePromptAt TEXT
    ) STRICT`,
    `CREATE UNIQUE INDEX oneActiveSession ON sessions (status) WHERE status = 'active'`,
    `CREATE TRIGGER sessionLimit AFTER INSERT ON sessions
    WHEN (SELECT count(*) FROM sessions WHERE pitcherId = NEW.pitcherId) > 5
    BEGIN SELECT RAISE(ABORT, 'sessions exceeds the limit of 5 rows per pitcherId'); END`,

    `CREATE TABLE pitches (
        id TEXT PRIMARY KEY,
        sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
        seq INTEGER NOT NULL CHECK (seq >= 1),
        type TEXT NOT NULL CHECK (type IN ('FB', 'CB', 'SL', 'CH')),
        zone INTEGER NOT NULL CHECK (zone BETWEEN 1 AND 12),
        isStrike INTEGER NOT NULL CHECK (isStrike IN (0, 1)),
        recordedAt TEXT NOT NULL,
        UNIQUE (sessionId, seq)
    ) STRICT`,

    `CREATE TABLE appState (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        currentPitcherId TEXT REFERENCES pitchers (id) ON DELETE SET NULL,
        activeSessionId TEXT REFERENCES sessions (id) ON DELETE SET NULL,
        lastTab TEXT NOT NULL DEFAULT 'pitchers' CHECK (lastTab IN ('pitchers', 'play', 'zone', 'summary')),
        selectedType TEXT NOT NULL DEFAULT 'FB' CHECK (selectedType IN ('FB', 'CB', 'SL', 'CH'))
    ) STRICT`,
    `INSERT INTO appState (id) VALUES (1)`,
];
