import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openRoom } from './kiosk.js';
import { test as base, expect } from './test.js';

const SIDE = 480;

/** Tests in a Chromium whose camera shows `media.picture` and whose microphone plays `media.sound`. */
export const test = base.extend({
  media: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'sidelight-media-'));
      const media = {
        picture: join(folder, 'camera.y4m'),
        sound: join(folder, 'microphone.wav'),
      };
      await provide(media);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, media }, provide) =>
      provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--deny-permission-prompts',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${media.picture}`,
          `--use-file-for-fake-audio-capture=${media.sound}%noloop`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** Opens a kiosk at a free room, with the browser `permissions` granted. */
  openDoor: ({ page, context, tenant }, provide) =>
    provide(async (permissions, settings) => {
      await context.grantPermissions(permissions);
      const room = await tenant.addRoom({ name: 'Harbour' });
      await openRoom(page, tenant, room, settings);
      return async () =>
        (await tenant.api.ok.get(`/rooms/${room.id}/bookings?date=2027-03-10`))
          .items;
    }),
});

/** Puts a screenshot of `element` in front of the camera, as a grey film of one frame. */
export const showToCamera = async (media, element) => {
  const brightness = await element.page().evaluate(
    async ([png, side]) => {
      const canvas = new OffscreenCanvas(side, side).getContext('2d');
      canvas.drawImage(
        await createImageBitmap(new Blob([png])),
        0,
        0,
        side,
        side,
      );
      const { data } = canvas.getImageData(0, 0, side, side);
      return data.filter((_, index) => index % 4 === 1);
    },
    [new Uint8Array(await element.screenshot()), SIDE],
  );
  await writeFile(media.picture, [
    `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 C420\nFRAME\n`,
    brightness,
    Buffer.alloc(brightness.length / 2, 128),
  ]);
};

/** Holds the microphone button until `speaking()` is done. */
export const holdToTalk = async (page, speaking, name = 'Hold to talk') => {
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await speaking();
  await page.mouse.up();
};
