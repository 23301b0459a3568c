import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { expoAlbum } from '../../src/services/album/expoAlbum';
import { viewShotCapture } from '../../src/services/capture/viewShotCapture';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

test.each(['/cache/a.png', 'file:///cache/a.png'])('the capture %s is passed on as a file URI', async (location) => {
    captureRef.mockResolvedValue(location);
    await viewShotCapture.captureImage({ current: {} }, expoAlbum.save);
    expect(Asset.create).toHaveBeenCalledWith('file:///cache/a.png');
});

test('the original path is released even if saving fails', async () => {
    captureRef.mockResolvedValue('/cache/a.png');
    await expect(viewShotCapture.captureImage({ current: {} }, () => Promise.reject(new Error('Disk full')))).rejects.toThrow();
    expect(releaseCapture).toHaveBeenCalledWith('/cache/a.png');
});

test('the album requests add-only access', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await expoAlbum.requestPermission()).toBe('denied');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
