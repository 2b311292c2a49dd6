import type { Page } from '@playwright/test';
import { expect } from './fixtures';

const PROMPTS = {
  'Look straight ahead': 'front',
  'Turn to your left': 'left',
  'Turn to your right': 'right',
};

/** Replaces the camera with a canvas, on which `showToCamera` draws. */
export function installCamera(page: Page) {
  return page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
    const picture = new Image();
    // A canvas sends a frame only when it is drawn on.
    setInterval(() => canvas.getContext('2d').drawImage(picture, 0, 0, 640, 640), 50);
    navigator.mediaDevices.getUserMedia = async () => {
      if (window.cameraInUse) throw new DOMException('Device in use', 'NotReadableError');
      return canvas.captureStream();
    };

    window.showToCamera = async (source) => {
      picture.src = source;
      await picture.decode();
      const video = document.querySelector('video');
      // Earlier frames may still be on their way to the preview.
      for (let frame = 0; frame < 4; frame++) {
        await new Promise((shown) => video.requestVideoFrameCallback(shown));
      }
    };
  });
}

/** Reads each prompt, shows the camera the picture that `choose` gives, and takes the frame. */
export async function followPrompts(page: Page, choose: (step: string) => Promise<Buffer>) {
  for (let step = 1; step <= 4; step++) {
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 4` })).toBeVisible();
    const prompt = await page.getByRole('heading').innerText();
    const picture = await choose(PROMPTS[prompt]);
    const source = `data:image/jpeg;base64,${picture.toString('base64')}`;
    await page.evaluate((url) => window.showToCamera(url), source);
    await page.getByRole('button', { name: 'Take the picture' }).click();
  }
}
