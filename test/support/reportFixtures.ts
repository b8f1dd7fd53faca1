import { randomUUID } from 'node:crypto';
import { extractText, getDocumentProxy } from 'unpdf';
import { createTestOrganisation, type TestOrganisation } from './factories';
import { assertSuccess } from './httpClient';
import { uploadPhoto } from './testImages';
import type { TestServer } from './testServer';

/** A formula, markup, quotes, accents, Greek and Cyrillic. */
export const HOSTILE_TEXT = `=1+1 <b x="y">Café</b> & 'Κουζίνα', Кухня`;

/** Uploads an inspection and returns it. `options` are those of `createInspectionBody`, and `user`. */
export async function uploadInspection(
  server: Pick<TestServer, 'request'>,
  organisation: TestOrganisation,
  { user = organisation.inspector, ...options } = {},
) {
  const body = organisation.createInspectionBody(options);
  const reply = await server.request('PUT', `/inspections/${randomUUID()}`, { user, body });
  return assertSuccess(reply).body;
}

/** Creates an organisation with one inspection, in which each name and the note is `text` and a suffix. */
export async function createInspectionWithText(server: TestServer, text: string) {
  const texts: string[] = [];
  const createText = (suffix: string) => texts[texts.push(`${text} ${suffix}`) - 1];
  const organisation = await createTestOrganisation(server, { name: createText('organisation') });
  const recipientEmails = ['client@example.org'];
  const site = await organisation.createSite({ name: createText('site'), recipientEmails });
  const template = await organisation.createTemplate({
    name: createText('template'),
    items: [{ label: createText('label') }],
  });
  const user = await organisation.createUser({ name: createText('inspector') });
  const inspection = await uploadInspection(server, organisation, {
    user,
    area: await organisation.createArea({
      siteId: site.id,
      name: createText('area'),
      code: createText('code'),
    }),
    template,
    results: [
      {
        itemId: template.items[0].id,
        rating: 1,
        note: createText('note\nsecond line'),
        photoIds: [await uploadPhoto(server, user)],
      },
    ],
  });
  return { organisation, inspection, texts };
}

/** Returns a PDF's text, with each run of white space as one space, and its other content. */
export async function readPdf(bytes: Buffer) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { text, totalPages } = await extractText(document);
  const lastPage = await document.getPage(totalPages);
  const { items } = await lastPage.getTextContent();
  const textEndPoints = Math.max(...items.map((item) => item.transform[4] + item.width));
  const source = bytes.toString('latin1');
  return {
    text: text.join(' ').replace(/\s+/g, ' '),
    pageCount: totalPages,
    imageCount: source.match(/\/Subtype \/Image/g)?.length ?? 0,
    fontNames: [...new Set(source.match(/(?<=\/BaseFont \/\w+\+)\w+/g))].sort(),
    rightMarginPoints: lastPage.view[2] - textEndPoints,
  };
}
