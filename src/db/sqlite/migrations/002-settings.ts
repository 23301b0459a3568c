export const SETTINGS = [
    `CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
        isSoundOn INTEGER NOT NULL DEFAULT 1 CHECK (isSoundOn IN (0, 1)),
        isHapticsOn INTEGER NOT NULL DEFAULT 1 CHECK (isHapticsOn IN (0, 1))
    ) STRICT`,
    `INSERT INTO settings (id) VALUES (1)`,
];
