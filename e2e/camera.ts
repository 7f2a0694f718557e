import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { LAUNCH } from './browser';
import { test as base } from './fixtures';

const WIDTH = 640;
const HEIGHT = 480;

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
    ),
  },
});

/** A one-frame Y4M video of a code on white, which Chromium plays in a loop. */
const videoOf = async (format, text) => {
  const { image } = await writeBarcode(text, { format, scale: 4 });
  const luma = await sharp(await image.arrayBuffer())
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(luma.length / 2, 128),
  ]);
};

export const test = base.extend({
  videoFile: [
    async ({}, provide) => {
      const folder = mkdtempSync(path.join(os.tmpdir(), 'life-organizer-'));
      await provide(path.join(folder, 'camera.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoFile }, provide) =>
      provide({
        ...LAUNCH,
        args: [
          ...LAUNCH.args,
          '--deny-permission-prompts',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** `hold(format, text)` allows the camera, which shows that code when it next starts. */
  hold: ({ context, videoFile }, provide) =>
    provide(async (format, text) => {
      writeFileSync(videoFile, await videoOf(format, text));
      await context.grantPermissions(['camera']);
    }),
});
