const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);

function findChromium() {
    const names = ['chromium', 'chromium-browser', 'google-chrome'];
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        names.map((name) => path.join(directory, name))
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) throw new Error(`None of ${names.join(', ')} is on PATH. Set CHROMIUM_PATH to the browser's executable.`);
    return executablePath;
}

module.exports = defineConfig({
    outputDir: 'dist/test-results',
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 240_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: `http://127.0.0.1:${PORT}`,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        actionTimeout: 15_000,
        launchOptions: { executablePath: findChromium() },
    },
    webServer: { command: `npx sirv dist/preview --single --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
    projects: [
        { name: 'browser', testDir: 'test/browser' },
        { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.js' },
        { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', timeout: 1_200_000 },
    ],
});
