import { assertSuccess } from './httpClient';

/** Calls bootstrap as `user`, and returns functions that follow the feed from its cursor. */
export async function createFeedReader(server, user) {
  const { body: bootstrap } = await server.request('GET', '/sync/bootstrap', { user });
  let { cursor } = bootstrap;

  async function requestPage() {
    const reply = await server.request('GET', `/sync/changes?since=${cursor}`, { user });
    cursor = reply.body.cursor ?? cursor;
    return reply;
  }

  async function readPages() {
    const pages = [];
    do {
      pages.push(assertSuccess(await requestPage()).body);
    } while (pages.at(-1).hasMore);
    return pages;
  }

  async function readInspectionIds() {
    return (await readPages()).flatMap((page) => page.inspections.map(({ id }) => id));
  }

  return { bootstrap, requestPage, readPages, readInspectionIds };
}
