import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { startApp } from '../testing/test-app';
import { cachedFiles, writeToCache } from './testing/device';

const ANDROID = 'android/src/main/java/expo/modules';
const WRITERS = [
  ['expo-camera', 'Camera', 'ios/Current/CameraPhotoCapture.swift'],
  ['expo-camera', 'Camera', `${ANDROID}/camera/tasks/ResolveTakenPicture.kt`],
  ['expo-image-picker', 'ImagePicker', 'ios/MediaHandler.swift'],
  ['expo-image-picker', 'ImagePicker', `${ANDROID}/imagepicker/ImagePickerConstants.kt`],
  ['expo-image-manipulator', 'ImageManipulator', 'ios/ImageManipulatorUtils.swift'],
  ['expo-image-manipulator', 'ImageManipulator', `${ANDROID}/imagemanipulator/FileUtils.kt`],
] as const;

function leaveFiles() {
  for (const [, folder] of WRITERS) writeToCache(folder, 'face.jpg');
  writeToCache('bottle-data.json');
  writeToCache('font.ttf');
}

test.each(WRITERS)('%s still writes to %s, in %s', (library, folder, source) => {
  const root = dirname(require.resolve(`${library}/package.json`));
  expect(readFileSync(join(root, source), 'utf8')).toContain(`"${folder}"`);
});

test.each([{}, null])('a start as %j removes what a killed app left, and no more', async (me) => {
  leaveFiles();
  await startApp({ me });
  expect(cachedFiles()).toEqual(['font.ttf']);
});

test('so does the end of a session', async () => {
  const { services } = await startApp();
  leaveFiles();
  await services.account.end();
  expect(cachedFiles()).toEqual(['font.ttf']);
});
