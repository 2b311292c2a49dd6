import { request } from 'node:http';
import { expect, test } from 'vitest';
import { onEmbedded } from '../testing/harness';
import { formOf } from './testing/joining';

const LARGE = 2 * 1024 * 1024;

onEmbedded('uploads', (app) => {
  test.each([LARGE, 1000])(
    'of %i bytes that stall or are given up hold up no other',
    async (length) => {
      const member = await app.member();
      const send = async (bytes) =>
        (await member.put('/me/photo', formOf('photo', [Buffer.alloc(bytes)]))).body.error.cause;
      const headers = {
        authorization: `Bearer ${member.token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': length,
      };
      const part = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
      const stalled = [part, part, '-', '-'].map((start) => {
        const upload = request(`${app.url}/me/photo`, { method: 'PUT', headers });
        upload.on('error', () => {}).write(start);
        return upload;
      });

      expect(await send(100)).toBe('not_a_picture');
      for (const upload of stalled.reverse()) {
        upload.destroy();
        await member.me();
      }
      expect(await send(LARGE)).toBe('not_a_picture');
    },
  );
});
