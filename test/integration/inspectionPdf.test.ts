import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { createTestOrganisation } from '../support/factories';
import {
  createInspectionWithText,
  HOSTILE_TEXT,
  readPdf,
  uploadInspection,
} from '../support/reportFixtures';
import { createTestClock } from '../support/testClock';
import { uploadPhoto } from '../support/testImages';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-07T20:00:00Z') });
  return server.close;
});

async function downloadPdf({ organisation, inspection }) {
  const reply = await server.request('GET', `/inspections/${inspection.id}/pdf`, {
    user: organisation.supervisor,
  });
  expect([reply.status, reply.headers.get('content-type')]).toEqual([200, 'application/pdf']);
  return { ...(await readPdf(reply.bytes)), disposition: reply.headers.get('content-disposition') };
}

describe('GET /inspections/:id/pdf', () => {
  it('has the score, the failing items first, notes and photos, and no e-mail address', async () => {
    const organisation = await createTestOrganisation(server, {
      timeZone: 'Asia/Tokyo',
      itemCount: 4,
      recipientEmails: ['client@example.org'],
    });
    const [first, second, third] = organisation.template.items.map((item) => item.id);
    const photoIds = await Promise.all(
      [0, 1].map(() => uploadPhoto(server, organisation.inspector)),
    );
    const inspection = await uploadInspection(server, organisation, {
      results: [
        { itemId: first, rating: 5 },
        { itemId: second, rating: 1, note: 'Left tap drips', photoIds },
        { itemId: third, rating: null },
      ],
    });

    const pdf = await downloadPdf({ organisation, inspection });

    expect(pdf.disposition).toBe(
      'attachment; filename="Inspection Test site Test area 2027-01-08.pdf"',
    );
    expect(pdf.text).toContain('8 January 2027, 05:00 (Tokyo time)');
    expect(pdf.text).toContain('3 of 4 answered, 1 failing 60.0 Fail');
    expect(pdf.text).toContain(
      'Needs attention Item 2 Left tap drips 1 / 5 Other items Item 1 5 / 5 Item 3 N/A Item 4 Not rated',
    );
    expect(pdf.text).not.toContain('@');
    expect(pdf.imageCount).toBe(2);
  });

  it.each([HOSTILE_TEXT, 'Tiếng Việt ✓ 👍', '#read("a") *é* $x$ @y \\'])(
    'prints %s as text',
    async (text) => {
      const fixture = await createInspectionWithText(server, text);

      const pdf = await downloadPdf(fixture);

      for (const expected of fixture.texts) expect(pdf.text).toContain(expected.replace('\n', ' '));
      expect(pdf.disposition).toMatch(
        /^attachment; filename="[^"/<>]+\.pdf"; filename\*=UTF-8''\S+$/,
      );
    },
  );

  it.each([
    ['水龙头', 'NotoSansSC'],
    ['じゃぐち', 'NotoSansSC'],
    ['수도꼭지', 'NotoSansKR'],
    ['مطبخ', 'NotoSansArabic'],
    ['מטבח', 'NotoSansHebrew'],
    ['ห้องครัว', 'NotoSansThai'],
    ['रसोई', 'NotoSansDevanagari'],
  ])('prints %s with the font %s', async (word, fontName) => {
    const pdf = await downloadPdf(await createInspectionWithText(server, `Tap ${word}`));

    expect(pdf.fontNames).toEqual(['Montserrat', fontName]);
  });

  it('loses nothing of a note that is taller than a page or wider than a line', async () => {
    const organisation = await createTestOrganisation(server);
    const notes = ['§\n'.repeat(200), '#'.repeat(2000)];
    const results = organisation.template.items.map((item, index) => ({
      itemId: item.id,
      rating: 0,
      note: notes[index],
    }));
    const inspection = await uploadInspection(server, organisation, { results });

    const { text, pageCount, rightMarginPoints } = await downloadPdf({ organisation, inspection });

    expect([text.match(/§/g).length, text.match(/#/g).length]).toEqual([200, 2000]);
    expect(rightMarginPoints).toBeGreaterThan(40);
    expect(text).toContain(`Page ${pageCount} of ${pageCount}`);
  });

  it('gives concurrent requests the PDF of their own inspection', async () => {
    const first = await createInspectionWithText(server, 'First');
    const second = await createInspectionWithText(server, 'Second');

    const pdfs = await Promise.all([first, second, first].map(downloadPdf));

    expect(pdfs.map((pdf) => /(\w+) note/.exec(pdf.text)[1])).toEqual(['First', 'Second', 'First']);
  });

  it('renders a small PDF while a large one is unfinished', async () => {
    const { db } = server.context;
    const organisation = await createTestOrganisation(server);
    const smallInspection = await uploadInspection(server, organisation);
    const template = await organisation.createTemplate({ itemCount: 61 });
    const photoIds = [await uploadPhoto(server, organisation.inspector)];
    const results = template.items.map((item) => ({ itemId: item.id, rating: 0, photoIds }));
    const largeInspection = await uploadInspection(server, organisation, { template, results });

    const { pendingPdf } = await db.transaction(async (transaction) => {
      await transaction.execute(sql`lock table photos`);
      const pendingPdf = downloadPdf({ organisation, inspection: largeInspection });
      await waitForBlockedQueries(db, 1);
      const { text } = await downloadPdf({ organisation, inspection: smallInspection });
      expect(text).toContain('2 of 2 answered');
      return { pendingPdf };
    });

    expect((await pendingPdf).text).toContain('61 of 61 answered');
  });

  it('returns 403 to an inspector, and 404 for an unknown id or another organisation', async () => {
    const organisation = await createTestOrganisation(server);
    const other = await createTestOrganisation(server);
    const { id } = await uploadInspection(server, organisation);
    const getStatus = async (user, inspectionId) =>
      (await server.request('GET', `/inspections/${inspectionId}/pdf`, { user })).status;

    expect(await getStatus(organisation.inspector, id)).toBe(403);
    expect(await getStatus(organisation.admin, randomUUID())).toBe(404);
    expect(await getStatus(other.admin, id)).toBe(404);
  });
});
