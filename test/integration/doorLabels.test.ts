import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { LABEL_SHEETS } from '@tallywalk/core';
import sharp from 'sharp';
import { renderPageAsImage } from 'unpdf';
import { beforeAll, expect, it } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { readPdf } from '../support/reportFixtures';
import { createRequestScenario } from '../support/requestScenario';
import { createTestServer } from '../support/testServer';

const PUBLIC_URL = 'https://inspections.facilities.example.org';
const RENDER_SCALE = 2.5;
const PIXELS_PER_MILLIMETRE = (RENDER_SCALE * 72) / 25.4;
const AREA_NAMES = [
  'WC',
  'Staff kitchen',
  'Esterilización',
  '#panic() <b>',
  '会议室',
  'Long name '.repeat(12),
];

let server, scenario, org, site;
/** In walking order. */
const areas = [];

const putArea = async (id, body) =>
  (await scenario.sendRequest(org.admin, 'PUT', `/admin/areas/${id}`, body)).body;
const getLabelUrl = ({ labelToken }) => `${PUBLIC_URL}/a/${labelToken}`;
const getLabels = (query = '') =>
  scenario.sendRequest(org.supervisor, 'GET', `/sites/${site.id}/labels?${query}`);

/** Cuts each rendered page into its labels, and returns what each encodes, or `undefined`. */
async function decodeLabels(pdf, { columnCount, rowCount, widthMm, heightMm, columnGapMm }) {
  const [width, height, gap] = [widthMm, heightMm, columnGapMm].map(
    (mm) => mm * PIXELS_PER_MILLIMETRE,
  );
  const { pageCount } = await readPdf(pdf);
  const urls = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const png = await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: RENDER_SCALE,
    });
    const { data, info } = await sharp(png)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const left = (info.width - columnCount * (width + gap) + gap) / 2;
    const top = (info.height - rowCount * height) / 2;
    for (let index = 0; index < columnCount * rowCount; index++) {
      const region = {
        left: Math.round(left + (index % columnCount) * (width + gap)),
        top: Math.round(top + Math.floor(index / columnCount) * height),
        width: Math.round(width),
        height: Math.round(height),
      };
      const pixels = await sharp(data, { raw: info }).extract(region).toBuffer();
      const [code] = await readBarcodes({ ...region, data: pixels }, { formats: ['QRCode'] });
      urls.push(code?.text);
    }
  }
  return urls.slice(0, urls.findLastIndex(Boolean) + 1);
}

beforeAll(async () => {
  // PDF.js calls this to draw text, and Node 20 lacks it.
  ArrayBuffer.prototype.transferToFixedLength ??= function (byteCount) {
    return this.slice(0, byteCount);
  };
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  // Without `wasmBinary`, the library fetches it from a CDN.
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });
  server = await createTestServer({ settings: { publicUrl: PUBLIC_URL } });
  scenario = await createRequestScenario(server);
  org = scenario.org;
  site = await org.createSite({
    name: 'Harbour Office',
    acceptsRequests: true,
    defaultAssigneeId: org.assignee.id,
  });
  for (let index = 30; index >= 0; index--) {
    const groupName = index < 20 ? 'Floor 2' : 'Floor 10';
    const name = AREA_NAMES[index % AREA_NAMES.length];
    areas.unshift(
      await putArea(randomUUID(), { siteId: site.id, name, code: `R${index}`, groupName }),
    );
  }
  await putArea(randomUUID(), { siteId: site.id, name: 'Archived', archived: true });
  return server.close;
});

it.each(Object.entries(LABEL_SHEETS))(
  'prints a decodable label for each active area on %s, in walking order',
  async (sheetName, sheet) => {
    const { bytes } = await getLabels(`sheet=${sheetName}`);
    expect(await decodeLabels(bytes, sheet)).toEqual(areas.map(getLabelUrl));
    expect((await readPdf(bytes)).text).toContain('Staff kitchen R1 Floor 2 · Harbour Office');
  },
);

it('prints chosen areas after the used positions, or one group', async () => {
  const sheet = LABEL_SHEETS['a4-14'];
  const chosen = await getLabels(
    `areaIds=${areas[5].id},${areas[2].id},${org.area.id}&usedCount=1`,
  );
  expect(await decodeLabels(chosen.bytes, sheet)).toEqual([
    undefined,
    ...[areas[2], areas[5]].map(getLabelUrl),
  ]);
  const group = await getLabels('groupName=floor+10');
  expect(await decodeLabels(group.bytes, sheet)).toEqual(areas.slice(20).map(getLabelUrl));
  expect((await getLabels('groupName=Roof')).status).toBe(404);
});

it('prints every label of a site that needs the queue for large PDFs', async () => {
  const { id } = await org.createSite({ name: 'Campus' });
  const names = Array.from({ length: 160 }, (_, index) => `Room ${index + 1}`);
  const text = ['Site,Area', ...names.map((name) => `Campus,${name}`)].join('\n');
  await scenario.sendRequest(org.admin, 'POST', '/admin/imports/areas', { text });

  const { bytes } = await scenario.sendRequest(org.supervisor, 'GET', `/sites/${id}/labels`);

  const pdf = await readPdf(bytes);
  expect([pdf.pageCount, pdf.text.match(/Room \d+/g)]).toEqual([12, names]);
});

it('keeps a token through a rename, and ignores one in a write', async () => {
  const area = await putArea(randomUUID(), { siteId: org.site.id, name: 'Lobby' });
  expect(area.labelToken).toMatch(/^[\w-]{22}$/);
  const renamed = await putArea(area.id, { ...area, name: 'Atrium', labelToken: 'chosen' });
  expect(renamed.labelToken).toBe(area.labelToken);
  expect(await scenario.getPage(`/a/${area.labelToken}`)).toContain('Atrium');
});

it('replaces a token, and sends the new one to the staff of its site', async () => {
  const area = await putArea(randomUUID(), { siteId: org.site.id, name: 'Store' });
  const readers = [org.inspector];
  for (const role of ['assignee', 'client']) {
    readers.push(await org.createUser({ role, siteIds: [org.site.id] }));
  }
  for (const user of readers)
    user.cursor = (await scenario.getBody(user, '/sync/bootstrap')).cursor;

  const { body } = await scenario.sendRequest(
    org.admin,
    'POST',
    `/admin/areas/${area.id}/label-token`,
  );

  expect((await server.request('GET', `/a/${area.labelToken}`)).status).toBe(404);
  expect((await scenario.postRequest({}, { area })).status).toBe(404);
  expect((await server.request('GET', `/a/${body.labelToken}`)).status).toBe(200);
  const tokens = [];
  for (const user of readers) {
    const feed = await scenario.getBody(user, `/sync/changes?since=${user.cursor}`);
    tokens.push(feed.areas[0].labelToken);
  }
  expect(tokens).toEqual([body.labelToken, body.labelToken, '']);
});
