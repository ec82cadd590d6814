import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photoLibrary } from './photo-library';

const mockPermission = { granted: true };

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(() => Promise.resolve(mockPermission)),
}));

beforeEach(() => {
  mockPermission.granted = true;
  jest.clearAllMocks();
});

test('saveImage requests add-only permission', async () => {
  await photoLibrary.saveImage('file:///tile.jpg');

  expect(jest.mocked(requestPermissionsAsync).mock.calls).toEqual([[true]]);
});

test('saveImage adds the file to the photos', async () => {
  await photoLibrary.saveImage('file:///tile.jpg');

  expect(jest.mocked(Asset).create.mock.calls).toEqual([['file:///tile.jpg']]);
});

test('saveImage reports a refused permission', async () => {
  mockPermission.granted = false;

  expect(await photoLibrary.saveImage('file:///tile.jpg')).toBe('permission-denied');
});
