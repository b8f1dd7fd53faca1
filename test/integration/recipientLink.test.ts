import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tallywalk/core';
import escape from 'lodash/escape.js';
import sortBy from 'lodash/sortBy.js';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../apps/server/src/logger';
import { createTestOrganisation } from '../support/factories';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import {
  createInspectionWithText,
  HOSTILE_TEXT,
  readPdf,
  uploadInspection,
} from '../support/reportFixtures';
import { uploadPhoto } from '../support/testImages';
import { createTestServer, type TestServer } from '../support/testServer';

const RECIPIENT_EMAILS = ['client@example.org', 'manager@example.org'];

const logLines: string[] = [];
let server: TestServer;
beforeAll(async () => {
  server = await createTestServer({
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
  });
  return server.close;
});

/** Sends the queued scores, and returns the link of each in the order of their addresses. */
async function receiveLinkPaths() {
  const messages = (await sendDueEmails(server)).filter(({ text }) => text.includes('/r/'));
  return sortBy(messages, 'to').map(getRecipientLinkPath);
}

async function createLinkedInspection(existingOrganisation?) {
  const organisation =
    existingOrganisation ??
    (await createTestOrganisation(server, { recipientEmails: RECIPIENT_EMAILS }));
  const photoId = await uploadPhoto(server, organisation.inspector);
  const result = {
    itemId: organisation.template.items[0].id,
    rating: 1,
    note: 'Left tap drips',
    photoIds: [photoId],
  };
  const inspection = await uploadInspection(server, organisation, { results: [result] });
  const [path, otherPath] = await receiveLinkPaths();
  const requestResources = (linkPath = path) =>
    Promise.all(
      ['', `/photos/${photoId}`, '/pdf'].map((suffix) => server.request('GET', linkPath + suffix)),
    );
  const getStatuses = async (linkPath = path) =>
    (await requestResources(linkPath)).map((reply) => reply.status);
  return { organisation, inspection, photoId, path, otherPath, requestResources, getStatuses };
}

describe('the recipient link', () => {
  it('serves the page, its photo and the PDF under its own path, with no sign-in', async () => {
    const { path, photoId, requestResources } = await createLinkedInspection();

    const [page, photo, pdf] = await requestResources();

    const markup = page.bytes.toString();
    for (const expected of [
      'Test area',
      '20.0',
      'Fail',
      '1 of 2 answered',
      'Left tap drips',
      'Not rated',
    ]) {
      expect(markup).toContain(expected);
    }
    expect(markup.match(/(?<=(?:href|src)=")(?!data:)[^"]+/g)).toEqual([
      `${path}/pdf`,
      `${path}/photos/${photoId}`,
      `${path}/photos/${photoId}?size=thumbnail`,
    ]);
    expect(photo.headers.get('content-type')).toBe('image/jpeg');
    expect((await readPdf(pdf.bytes)).text).toContain('Left tap drips');
  });

  it('forbids indexing, caching, referrers and scripts, and logs no token', async () => {
    const { path, requestResources } = await createLinkedInspection();

    const replies = [...(await requestResources()), ...(await requestResources(`${path}/x`))];

    for (const { headers } of replies) {
      expect(headers.get('x-robots-tag')).toContain('noindex');
      expect(headers.get('referrer-policy')).toBe('no-referrer');
      expect(headers.get('cache-control')).toBe('no-store');
      expect(headers.get('content-security-policy')).toMatch(
        /^default-src 'none'(?!.*(script|unsafe))/,
      );
    }
    expect(logLines.join()).toContain('/r/:token');
    expect(logLines.join()).not.toContain(path.slice('/r/'.length));
  });

  it("exposes no e-mail address, no work order and no other record's photo", async () => {
    const { organisation, inspection, path } = await createLinkedInspection();
    const user = organisation.inspector;
    const orderPhotoId = await uploadPhoto(server, user);
    const body = organisation.createWorkOrderBody({
      title: 'Replace the washer',
      inspectionId: inspection.id,
      photoIds: [orderPhotoId],
    });
    expect(
      (await server.request('PUT', `/workorders/${randomUUID()}`, { user, body })).status,
    ).toBe(200);
    const other = await createLinkedInspection(organisation);

    expect((await server.request('GET', path)).bytes.toString()).not.toMatch(
      /example\.org|washer|work order/i,
    );
    for (const photoId of [orderPhotoId, other.photoId, 'malformed']) {
      expect((await server.request('GET', `${path}/photos/${photoId}`)).status).toBe(404);
    }
  });

  it('expires after 90 days', async () => {
    const { getStatuses } = await createLinkedInspection();

    server.clock.advanceTime(90 * DAY_MS - 1);
    expect(await getStatuses()).toEqual([200, 200, 200]);
    server.clock.advanceTime(1);
    expect(await getStatuses()).toEqual([404, 404, 404]);
  });

  it('stops for a recipient who is taken off the site, and for no other', async () => {
    const { organisation, otherPath, getStatuses } = await createLinkedInspection();
    await organisation.createSite({ name: 'Second site', recipientEmails: RECIPIENT_EMAILS });

    await server.request('PUT', `/admin/sites/${organisation.site.id}`, {
      user: organisation.admin,
      body: { ...organisation.site, recipientEmails: ['Manager@Example.org'] },
    });

    expect(await getStatuses()).toEqual([404, 404, 404]);
    expect(await getStatuses(otherPath)).toEqual([200, 200, 200]);
  });

  it.each(['unknown', '', 'a%00b', 'unknown/', 'x'.repeat(150)])(
    'answers unknown or malformed token %# with the 404 page',
    async (token) => {
      const { status, bytes } = await server.request('GET', `/r/${token}`);
      expect(status).toBe(404);
      expect(bytes.toString()).toContain('A link works for 90 days');
    },
  );

  it('answers a database failure with a page, and logs it without the token', async () => {
    const query = vi
      .spyOn(server.db.$client, 'query')
      .mockRejectedValue(new Error('Connection terminated'));
    onTestFinished(() => query.mockRestore());
    const token = randomUUID();

    const { status, bytes } = await server.request('GET', `/r/${token}`);

    expect(status).toBe(503);
    expect(bytes.toString()).toContain('Try again in a minute');
    expect(logLines.join()).toContain('Connection terminated');
    expect(logLines.join()).not.toContain(token);
  });

  it('keeps markup in names and notes as text', async () => {
    const { texts } = await createInspectionWithText(server, HOSTILE_TEXT);
    const [path] = await receiveLinkPaths();

    const markup = (await server.request('GET', path)).bytes.toString();

    for (const text of texts) expect(markup).toContain(escape(text));
    expect(markup).not.toMatch(/<\/?b\b|x="y"/);
  });
});
