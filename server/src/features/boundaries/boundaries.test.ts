import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { buildGeoJson, buildZip, createRadialRing } from '../../../../test/support/boundary-files';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';

const BYTES_PER_MB = 1024 * 1024;
const [RECTANGLE] = createRectangle().coordinates;
const GEOJSON = buildGeoJson([[RECTANGLE]]);

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
  producer = await server.signUp();
});
afterAll(() => server.stop());

function uploadFile(bytes: Uint8Array, name = 'farm.json') {
  return producer.api.readBoundaries({ body: { file: { name, bytes } } });
}

function buildForm(bytes: Uint8Array, partName = 'file') {
  const form = new FormData();
  form.append(partName, new Blob([bytes]), 'farm.json');
  return form;
}

async function postBody(body: RequestInit['body'], headers = {}) {
  const response = await fetch(`${server.apiUrl}/boundaries`, {
    method: 'POST',
    headers: { authorization: `Bearer ${producer.token}`, ...headers },
    body,
    duplex: 'half',
  });
  return response.json();
}

function padFile(byteCount: number) {
  return Buffer.from(GEOJSON.toString().padEnd(byteCount));
}

test('reads a standard multipart form', async () => {
  expect(await postBody(buildForm(GEOJSON))).toEqual([
    { name: 'farm 1', areaHa: 2, polygon: createRectangle() },
  ]);
});

test('the client sends a file name with Turkish letters, quotes and a line break', async () => {
  expect(await uploadFile(GEOJSON, 'Aşağı\r\n"köy".json')).toMatchObject([{ name: 'Aşağı köy 1' }]);
});

test('polygons that cannot be fields do not stop the rest', async () => {
  const bowTie = RECTANGLE.with(1, RECTANGLE[2]).with(2, RECTANGLE[1]);
  const parcels = await uploadFile(buildGeoJson([[bowTie], [[['x', null]]], [RECTANGLE]]));
  expect(parcels.map(({ problem }) => problem)).toEqual([
    'selfCrossing',
    'invalidPolygon',
    undefined,
  ]);
});

test('a simplified parcel with a long name is accepted as a field', async () => {
  const file = buildGeoJson([[createRadialRing(5000)]], { name: 'Long name '.repeat(20) });
  const [{ name, polygon, areaHa }] = await uploadFile(file);
  expect(await createTestField(producer, { name, polygon })).toMatchObject({
    name,
    polygon,
    areaHa,
  });
});

describe('a 2 ha parcel with a hole of 0.36 ha', () => {
  const [hole] = createRectangle({ widthM: 60, heightM: 60 }).coordinates;

  async function importField() {
    const [{ polygon }] = await uploadFile(buildGeoJson([[RECTANGLE, hole]]));
    return createTestField(producer, { polygon });
  }

  test('has an area of 1.64 ha', async () => {
    expect((await importField()).areaHa).toBe(1.64);
  });

  test('has an index that bare soil in the hole does not lower', async () => {
    server.scriptedImagery.addScene({
      polygon: createRectangle(),
      capturedAt: '2026-06-13T08:40:00Z',
      index: 0.8,
      patches: [{ widthPx: 3, heightPx: 3, index: 0.1 }],
    });
    const { id } = await importField();
    await server.settle();
    const { items } = await producer.api.listScenes({ params: { id }, query: {} });
    expect(items).toMatchObject([{ meanIndex: expect.closeTo(0.8, 3) }]);
  });
});

describe('limits', () => {
  const fileTooLarge = { code: 'boundaryFileTooLarge', detail: expect.stringContaining('10 MB') };
  const archiveTooLarge = {
    code: 'boundaryArchiveTooLarge',
    detail: expect.stringContaining('50 MB'),
  };
  let largeZip: Buffer;

  beforeAll(() => {
    largeZip = buildZip({ 'doc.kml': Buffer.alloc(50 * BYTES_PER_MB + 1) });
  });

  test('accepts a file of exactly 10 MB', async () => {
    expect(await uploadFile(padFile(10 * BYTES_PER_MB))).toHaveLength(1);
  });

  test.each([1, BYTES_PER_MB])('refuses a file %i bytes over 10 MB', async (excessBytes) => {
    const form = buildForm(padFile(10 * BYTES_PER_MB + excessBytes));
    expect(await postBody(form)).toMatchObject(fileTooLarge);
  });

  test('refuses a large file that is sent without Content-Length', async () => {
    const { body, headers } = new Response(buildForm(padFile(11 * BYTES_PER_MB)));
    expect(await postBody(body, Object.fromEntries(headers))).toMatchObject(fileTooLarge);
  });

  test('refuses a zip of over 50 MB unpacked', async () => {
    expect(await postBody(buildForm(largeZip))).toMatchObject(archiveTooLarge);
  });

  test('refuses that zip when its headers understate the size', async () => {
    const zip = Buffer.from(largeZip);
    const sizeOffsets = [22, zip.lastIndexOf('PK\x01\x02') + 24];
    for (const offset of sizeOffsets) zip.writeUInt32LE(1000, offset);
    expect(await postBody(buildForm(zip))).toMatchObject(archiveTooLarge);
  });
});

describe('invalid requests', () => {
  test('a form with no part named file is invalid input', async () => {
    expect(await postBody(buildForm(GEOJSON, 'upload'))).toMatchObject({
      errors: [{ path: 'file', message: 'required' }],
    });
  });

  test('a form that ends inside the file is invalid input', async () => {
    const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n{"type"';
    const problem = await postBody(body, { 'content-type': 'multipart/form-data; boundary=x' });
    expect(problem).toMatchObject({ code: 'invalidInput' });
  });

  test('a JSON body is an unsupported media type', async () => {
    const problem = await postBody(GEOJSON, { 'content-type': 'application/json' });
    expect(problem).toMatchObject({ code: 'unsupportedMediaType' });
  });
});
