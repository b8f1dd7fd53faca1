import { beforeAll, describe, expect, it } from 'vitest';
import { createInspectionWithText, HOSTILE_TEXT, readPdf } from '../support/reportFixtures';
import {
  CLIENT_NAME,
  createReviewScenario,
  DECEMBER,
  PRIVATE_TEXT,
} from '../support/reviewScenario';
import { createImage, createPhotoForm } from '../support/testImages';
import { createTestServer } from '../support/testServer';

let server, scenario, review;
beforeAll(async () => {
  server = await createTestServer();
  scenario = await createReviewScenario(server);
  review = await downloadReview({ clientName: CLIENT_NAME });
  return server.close;
});

async function downloadReview(query, user?) {
  const { bytes, headers } = await scenario.readPath('/reports/pdf', query, user);
  const pageHeight = Math.round(/MediaBox \[0 0 \S+ ([\d.]+)/.exec(bytes.toString('latin1'))[1]);
  return { ...(await readPdf(bytes)), pageHeight, disposition: headers.get('content-disposition') };
}

/** These read the stored answers, and none of the columns that the server derives from them. */
const COMMON_TABLES = `
  history as (
    select inspections.*, sites.name as site, areas.name as area,
      submitted_at at time zone 'America/Toronto' as local_time,
      to_char(submitted_at at time zone 'America/Toronto', 'YYYY-MM') as month, score, score >= 80 and is_safe as is_pass
    from inspections join sites on sites.id = site_id join areas on areas.id = area_id,
      lateral (select round(avg((result->>'rating')::int) * 20, 1) as score from jsonb_array_elements(results) as result) as scores,
      lateral (select (results->2->>'rating')::int >= 4 as is_safe) as flags
    where client_name = $1 and template_id = $2
  ), counted as (select * from history where voided_at is null),
  december as (select * from counted where month = '2026-12'),
  november as (select * from counted where month = '2026-11'),
  faults as (
    select (array['Air vents Dust', 'Mirrors', 'Floor is dry'])[position] as label, position
    from december, jsonb_array_elements(results) with ordinality as entry (result, position)
    where (result->>'rating')::int < 4
  ), orders as (
    select site, month, completed_at, completed_at - created_at as duration, coalesce(completed_at <= due_at, false) as is_on_time,
      to_char(due_at at time zone 'America/Toronto', 'YYYY-MM') = '2026-12' as is_counted
    from work_orders join history on history.id = inspection_id
  ), visits as (
    select sites.name as site, least(2, (select count(*) from december where area_id = areas.id)) as made
    from areas join sites on sites.id = site_id where client_name = $1
  )`;

/** Each query returns rows of the text that the review must have. */
const QUERY_BY_FIGURE = {
  'the change of the average': `
    select format('The average score fell %s to %s, over %s inspections.',
      (select round(avg(score), 1) from november) - round(avg(score), 1), round(avg(score), 1), count(*)) from december`,
  'the average and the pass rate': `
    select format('Average score %s %s in November %s%% passed', round(avg(score), 1),
      (select round(avg(score), 1) from november), round(avg(is_pass::int) * 100, 1)) from december`,
  'the trend': `
    select format('%s %s', to_char(min(local_time), 'Mon'), round(avg(score), 1))
    from counted where month <= '2026-12' group by month`,
  coverage: `
    select format('Coverage %s%% %s of %s scheduled', round(avg(made) * 50, 1), sum(made), 2 * count(*)) from visits`,
  'missed inspections': `
    select format('Of %s scheduled inspections, %s were missed.', 2 * count(*), sum(2 - made)) from visits`,
  'the counts of faults': `
    select format('Faults found %s %s critical %s still open %s older one open', count(*), count(*) filter (where position = 3),
      (select count(*) from orders where completed_at is null and month = '2026-12'),
      (select count(*) from orders where completed_at is null and month < '2026-12')) from faults`,
  'what failed most': `select format('%s %s', label, count(*)) from faults group by label`,
  'work on time': `
    select format('Fixed on time %s%% %s of %s work orders Median %s hours', round(avg(is_on_time::int) * 100, 1),
      sum(is_on_time::int), count(*), round(percentile_cont(0.5) within group (order by date_part('epoch', duration) / 3600)))
    from orders where is_counted`,
  'each site': `
    select format('%s %s %s %s %s', site, round(avg(score), 1),
      replace(to_char(round(avg(score), 1) - (select round(avg(score), 1) from november where site = december.site), 'FMS990.0'), '-', '−'),
      (select format('%s of %s %s%%', count(*) filter (where made > 0), count(*), round(avg(made) * 50, 1)) from visits where site = december.site),
      (select coalesce(sum(is_on_time::int) || ' of ' || count(*), '–') from orders where is_counted and site = december.site))
    from december group by site`,
  'each area, and the total of its site': `
    select format('%s %s %s %s%% %s', coalesce(area, 'Whole site'), count(*), round(avg(score), 1),
      round(avg(is_pass::int) * 100, 1), to_char(max(local_time), 'FMDD Mon'))
    from december group by site, rollup (area)`,
  'the areas left out': `
    select format('%s area was not inspected. That leaves out %s · Floor 2 · %s, which averaged %s',
      (select count(*) from visits where made = 0), site, area, round(avg(score), 1))
    from november where area not in (select area from december) group by site, area`,
  'voided inspections': `
    select format('%s inspection was voided.', count(*)) from history where voided_at is not null`,
  'faults without a work order': `
    select format('%s faults have no work order',
      count(*) - (select count(*) from work_orders where inspection_id in (select id from december))) from faults`,
};

describe('GET /reports/pdf', () => {
  it.each(Object.entries(QUERY_BY_FIGURE))('agrees with SQL on %s', async (_figure, query) => {
    const { rows } = await server.db.$client.query(`with ${COMMON_TABLES} ${query}`, [
      CLIENT_NAME,
      scenario.publicTemplate.id,
    ]);
    expect(rows.length).toBeGreaterThan(0);
    for (const { format: expectedText } of rows) expect(review.text).toContain(expectedText);
  });

  it('lists critical faults, fixes with their photos, and what is open from any month', () => {
    for (const expectedText of [
      `Monthly review · December 2026 ${CLIENT_NAME} 2 sites · Prepared by Larkfield Facilities`,
      'There were 2 critical faults, and 1 is fixed.',
      'Floor is dry Leak under the sink Clinic · Floor 1 · Washroom Found 9 Dec 2026, 09:12 Fixed 2 hours later',
      'Washroom 9 Dec Fixed on 9 December 2026',
      'Washroom 21 Dec Being fixed',
      'Mirrors Clinic · Floor 2 · Ward 20 Nov 44 days',
    ]) {
      expect(review.text).toContain(expectedText);
    }
    expect(review.imageCount).toBe(3);
    expect(review.disposition).toContain('s Trust December 2026.pdf');
  });

  it("gives an admin the client's own review, with no other client, staff note or internal inspection", async () => {
    expect(review.text).not.toContain(PRIVATE_TEXT);
    expect(await downloadReview({}, scenario.client)).toEqual(review);
  });

  it('covers one site alone', async () => {
    const { text } = await downloadReview({ siteId: scenario.surgery.id });
    expect(text).toContain('Surgery · Prepared by');
    expect(text).not.toMatch(/Clinic|Washroom/);
  });

  it('says so when a period has no inspections', async () => {
    const { text } = await downloadReview(
      { from: '2026-07-01', to: '2026-09-30' },
      scenario.client,
    );
    expect(text).toContain('Review · July to September 2026');
    expect(text).toContain('No inspections were recorded in this period.');
    expect(text).toContain('4 areas were not inspected.');
  });

  it("returns 404 for another client's name or site", async () => {
    for (const filter of [{ clientName: PRIVATE_TEXT }, { siteId: scenario.otherSite.id }]) {
      const path = `/reports/pdf?${new URLSearchParams({ ...DECEMBER, ...filter })}`;
      expect((await server.request('GET', path, { user: scenario.client })).status).toBe(404);
    }
  });

  it('prints markup in names as text', async () => {
    const { organisation, inspection } = await createInspectionWithText(
      server,
      `#pagebreak() ${HOSTILE_TEXT}`,
    );
    const query = { from: '2027-01-03', to: '2027-01-03', siteId: inspection.siteId };
    const { text } = await downloadReview(query, organisation.admin);
    expect(text).toContain(`#pagebreak() ${HOSTILE_TEXT} site`);
    expect(text).toContain('The period has not ended.');
  });

  it("uses the reader's language and the organisation's paper", async () => {
    const { org, sendRequest } = scenario;
    await sendRequest('PUT', '/admin/organisation', {
      name: org.name,
      timeZone: org.timeZone,
      locale: 'en-US',
    });
    await sendRequest('PUT', '/account/preferences', { locale: 'es' }, org.supervisor);
    const { text, pageHeight } = await downloadReview({ clientName: CLIENT_NAME }, org.supervisor);
    expect(text).toContain('Revisión mensual · diciembre de 2026');
    expect([review.pageHeight, pageHeight]).toEqual([842, 792]);
  });
});

describe('the logo', () => {
  const path = '/admin/organisation/logo';
  const countImages = async () =>
    (await downloadReview({ siteId: scenario.surgery.id })).imageCount;

  it('is in the review until it is removed, and survives the upload of a file that is no image', async () => {
    const { org, sendRequest } = scenario;
    const { body } = await sendRequest(
      'PUT',
      path,
      createPhotoForm(await createImage(2000, 500).webp().toBuffer()),
    );
    expect(body.dataUrl).toMatch(/^data:image\/png;base64,/);

    const refusal = await server.request('PUT', path, {
      user: org.admin,
      body: createPhotoForm(Buffer.from('text')),
    });
    expect(refusal.status).toBe(415);
    expect((await sendRequest('GET', path)).body).toEqual(body);
    expect(await countImages()).toBe(1);

    await sendRequest('DELETE', path);
    expect(await countImages()).toBe(0);
  });
});
