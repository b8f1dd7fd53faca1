import { describe, expect, it } from 'vitest';
import { calculateLocalReport } from './localReport';

const sites = [
  { id: 'north', name: 'North Clinic', archived: false },
  { id: 'east', name: 'East Depot', archived: false },
  { id: 'west', name: 'West School', archived: true },
];
const areas = [
  { id: 'room2', name: 'Room 2' },
  { id: 'room10', name: 'room 10' },
  { id: 'lobby', name: 'Lobby' },
];

function createInspection(scorePercent, overrides = {}) {
  const defaults = {
    siteId: 'north',
    areaId: 'lobby',
    templateId: 'daily',
    submittedAt: '2027-01-05T15:00:00.000Z',
  };
  return { ...defaults, scorePercent, passed: scorePercent >= 80, ...overrides };
}

function calculateReport(inspections, filter = {}) {
  return calculateLocalReport(
    { inspections, sites, areas, templates: [], timeZone: 'America/Toronto' },
    { from: '2027-01-01', to: '2027-01-07', ...filter },
  );
}

describe('calculateLocalReport', () => {
  it.each([
    [[70, 80, 90], 80, 66.7],
    [[70.3, 70.6], 70.5, 0],
    [[], null, null],
  ])('gives scores %j the average %s and the pass rate %s', (scores, averageScore, passRate) => {
    const report = calculateReport(scores.map((score) => createInspection(score)));
    const expectedMetrics = { inspectionCount: scores.length, averageScore, passRate };
    expect(report).toMatchObject(expectedMetrics);
    expect(report.sites[0]).toMatchObject(expectedMetrics);
  });

  it('averages a site over its inspections, and orders areas by average, then by name', () => {
    const [site] = calculateReport([
      createInspection(100),
      createInspection(100),
      createInspection(40, { areaId: 'room10' }),
      createInspection(40, { areaId: 'room2' }),
    ]).sites;
    expect(site.averageScore).toBe(70);
    expect(site.areas.map((area) => area.name)).toEqual(['Room 2', 'room 10', 'Lobby']);
  });

  it('lists uninspected sites last, and an archived site only when it has inspections', () => {
    const submittedAt = '2026-11-28T12:00:00.000Z';
    const inspections = [
      createInspection(90),
      createInspection(10, { siteId: 'east', areaId: 'room10', submittedAt }),
    ];
    expect(calculateReport(inspections).sites).toMatchObject([
      { siteId: 'north' },
      { siteId: 'east', averageScore: null, lastInspectedAt: submittedAt, areas: [] },
    ]);
    const report = calculateReport([
      ...inspections,
      createInspection(0, { siteId: 'west', areaId: 'room2' }),
    ]);
    expect(report.sites.map((site) => site.siteId)).toEqual(['west', 'north', 'east']);
  });

  it('keeps the inspections of the local days and the template, newest first', () => {
    const report = calculateReport(
      [
        createInspection(1, { submittedAt: '2027-01-01T04:59:59.999Z' }),
        createInspection(2, { submittedAt: '2027-01-01T05:00:00.000Z' }),
        createInspection(3, { submittedAt: '2027-01-08T04:59:59.999Z' }),
        createInspection(4, { submittedAt: '2027-01-08T05:00:00.000Z' }),
        createInspection(5, { templateId: 'weekly' }),
      ],
      { templateId: 'daily' },
    );
    expect(report.inspections.map((inspection) => inspection.scorePercent)).toEqual([3, 2]);
    expect(report.days.map((day) => day.date)).toEqual(['2027-01-01', '2027-01-07']);
  });
});
