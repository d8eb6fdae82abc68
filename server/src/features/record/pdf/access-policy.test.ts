import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encode } from 'fast-png';
import Fastify from 'fastify';
import pdfmake from 'pdfmake';
import { expect, onTestFinished, test } from 'vitest';

import { textStyles } from './pdf-theme';
// Sets the access policies of the shared `pdfmake` instance.
import './print-record-pdf';

const PNG = Buffer.from(encode({ width: 1, height: 1, channels: 3, data: new Uint8Array(3) }));

function printImage(source: string) {
  return pdfmake
    .createPdf({ defaultStyle: textStyles.body, images: { source }, content: { image: 'source' } })
    .getBuffer();
}

test('a document cannot embed a local file that is not one of the fonts', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'farm-pdf-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const imagePath = join(directory, 'image.png');
  await writeFile(imagePath, PNG);

  await expect(printImage(imagePath)).rejects.toThrow('Access to local file denied');
});

test('a document cannot fetch a URL', async () => {
  const imageServer = Fastify().get('/image.png', () => PNG);
  onTestFinished(() => imageServer.close());
  const origin = await imageServer.listen({ host: '127.0.0.1', port: 0 });

  await expect(printImage(`${origin}/image.png`)).rejects.toThrow('Access to URL denied');
});
