import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

let config;
beforeAll(() => {
    const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    config = JSON.parse(
        execFileSync(process.execPath, cliArguments, { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } })
    );
});

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function readLibraryPermissions() {
    return Object.keys(dependencies)
        .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter(existsSync)
        .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
        .map((match) => match[1]);
}

test('Android asks only to add a photo, play a sound and vibrate', () => {
    const entries = config._internal.modResults.android.manifest.manifest['uses-permission'].map((entry) => entry.$);
    const permissions = new Set([...readLibraryPermissions(), ...entries.map((entry) => entry['android:name'])]);
    for (const entry of entries) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    expect([...permissions].sort()).toEqual([
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
});

test('iOS asks only for photos', () => {
    const usageKeys = Object.keys(config._internal.modResults.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('iOS has no background modes or entitlements', () => {
    const { infoPlist, entitlements } = config._internal.modResults.ios;
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect(entitlements).toEqual({});
});

test('an iPhone stays in portrait and an iPad rotates', () => {
    const { infoPlist } = config._internal.modResults.ios;
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('there is a scheme, without which a release crashes at launch', () => {
    expect(config.scheme).toBe('mittmark');
});
