import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|scripts)\//;

for (const platform of ['ios', 'android']) {
    const directory = `dist/bundles/_expo/static/js/${platform}`;
    const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
    assert.ok(bundleName, `${directory} has no .hbc file`);

    const { sources } = JSON.parse(readFileSync(`${directory}/${bundleName}.map`, 'utf8')) as { sources: string[] };
    // Also proves that the paths have the form that DEVELOPMENT_SOURCE expects.
    assert.ok(sources.includes('/src/services/album/expoAlbum.ts'), `The ${platform} bundle lacks the production services`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    assert.deepEqual(developmentSources, [], `The ${platform} bundle holds development code`);

    const megabytes = (statSync(`${directory}/${bundleName}`).size / 1e6).toFixed(2);
    console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules, no development code`);
}
