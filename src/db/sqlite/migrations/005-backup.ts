export const BACKUP = [
    `ALTER TABLE settings ADD COLUMN paperSize TEXT NOT NULL DEFAULT 'Letter' CHECK (paperSize IN ('Letter', 'A4'))`,
    `CREATE TABLE replacedData (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        backup TEXT NOT NULL
    ) STRICT`,
];
