import { expect, it } from 'vitest';
import { planImport } from '../../../../../test/support/importPlans';

const sites = ['Hall', 'Depot', 'Depot, Leeds'].map((name) => ({
  id: name,
  name,
  archived: false,
}));
const createUser = (id, fields) => ({
  id,
  name: id,
  email: '',
  username: null,
  role: 'inspector',
  active: true,
  locale: null,
  hasAllSites: false,
  siteIds: ['Hall'],
  ...fields,
});
const users = [
  createUser('Ada', { email: 'ada@example.org', role: 'admin', hasAllSites: true, siteIds: [] }),
  createUser('Sam', {
    email: 'sam@example.org',
    username: 'sam',
    role: 'supervisor',
    locale: 'es',
  }),
  createUser('Li Wu', { username: 'li.wu' }),
  createUser('Old', { email: 'old@example.org', active: false }),
];
const HEADER = 'Name\tE-mail\tUsername\tRole\tSites\tLanguage';
const planText = (text) => planImport('users', text, { sites, users, currentUserId: 'Ada' });
const planRows = (...rows) => planText([HEADER, ...rows].join('\n').replaceAll('|', '\t'));

it('reads Spanish headings and values, joins names, and makes a username where there is no address', () => {
  const plan = planText(
    'Nombre;Apellidos;Correo;Puesto;Sedes;Idioma\nJosé;Núñez;;Limpiador;hall;Español\nEva;Ruiz;EVA@example.org;Supervisora;Todos;',
  );
  expect(plan.users.map(({ profile }) => profile)).toEqual([
    {
      name: 'José Núñez',
      email: '',
      username: 'jose.nunez',
      role: 'assignee',
      locale: 'es',
      hasAllSites: false,
      siteIds: ['Hall'],
    },
    {
      name: 'Eva Ruiz',
      email: 'eva@example.org',
      username: null,
      role: 'supervisor',
      locale: null,
      hasAllSites: true,
      siteIds: [],
    },
  ]);
});

it.each([
  ['Hall, Depot', { siteIds: ['Hall', 'Depot'] }],
  ['Depot, Leeds; hall;', { siteIds: ['Depot, Leeds', 'Hall'] }],
  ['none', { hasAllSites: false, siteIds: [] }],
  ['-', { hasAllSites: false, siteIds: [] }],
  ['n/a', { hasAllSites: false, siteIds: [] }],
  [';', { hasAllSites: false, siteIds: [] }],
  ['', { hasAllSites: true }],
])('reads the sites %j', (cell, expectedAccess) => {
  expect(planRows(`Ana||ana|Inspector|${cell}`).users).toMatchObject([{ profile: expectedAccess }]);
});

it('finds the address under a longer heading, and reads "no email" as none', () => {
  const plan = planText(
    'Name,Manager email,Work e-mail address\nAna,ada@example.org,ana@example.org\nBen,ada@example.org,no email',
  );
  expect(plan.users.map(({ profile }) => profile.email)).toEqual(['ana@example.org', '']);
});

it.each(['User type', 'Type', 'Access level', 'Account type', 'Perfil', 'Category', ''])(
  'reads role names under the heading %j',
  (heading) => {
    expect(
      planText(`Name,Email,${heading},Sites\nAna,ana@example.org,Client,`).users,
    ).toMatchObject([{ profile: { role: 'client', hasAllSites: false, siteIds: [] } }]);
  },
);

it.each([
  ['Job title,Type', 'Supervisor,Client', 'client'],
  ['Role,Type', ',Client', 'client'],
  ['Role,Type', 'Supervisor,Client', 'supervisor'],
  ['Job title,Type', 'Cleaner,Part-time', 'assignee'],
  ['Department,Reports to', 'Admin,Supervisor', 'inspector'],
])('reads the columns %s with %s as the role %s', (headings, cells, role) => {
  expect(planText(`Name,Email,${headings}\nAna,ana@example.org,${cells}`).users).toMatchObject([
    { profile: { role } },
  ]);
});

it('asks about the other values of a column whose only role name is in a late row', () => {
  const rows = Array.from({ length: 250 }, (_, index) => `Ben,ben${index}@example.org,Staff`);
  const plan = planText(['Name,Email,Type', ...rows, 'Ana,ana@example.org,Client'].join('\n'));
  expect(plan.lines[0]).toContain('Choose a role for “Staff”');
  expect(plan.users).toMatchObject([{ profile: { name: 'Ana', role: 'client' } }]);
});

it('joins the sites of a person who has several rows', () => {
  const plan = planRows('Ana||ana|Assignee|Hall', 'Ana||ANA||Depot');
  expect(plan.users).toMatchObject([{ profile: { siteIds: ['Hall', 'Depot'] } }]);
  expect(plan.rows.map(({ outcome }) => outcome)).toEqual(['created', 'repeated']);
});

it.each([
  ['Sam||sam||Hall; Dept', ['Hall', 'Depot']],
  ['Sam|sam@|||Hall', ['Hall', 'Depot']],
  ['|SAM@example.org|||Hall', ['Hall', 'Depot']],
  ['Ana||ana||Dept', ['Depot']],
])('gives a stored user who is listed with the skipped row %s the sites %j', (row, siteIds) => {
  const plan = planRows('Sam||sam||Depot', row);
  expect(plan.rows[1].outcome).toBe('problem');
  expect(plan.users).toMatchObject([{ profile: { siteIds } }]);
});

it.each([
  ['inspector', []],
  ['admin', [{ profile: { hasAllSites: false, siteIds: ['Depot'] } }]],
])('keeps all sites beside a skipped row only while the role stays: %s', (role, expectedUsers) => {
  const stored = createUser('Eva', {
    email: 'eva@example.org',
    role,
    hasAllSites: true,
    siteIds: [],
  });
  const text =
    'Name,Email,Role,Sites\nEva,eva@example.org,Inspector,Depot\nEva,eva@example.org,,Hal';
  expect(planImport('users', text, { sites, users: [stored] }).users).toMatchObject(expectedUsers);
});

it('gives no account to a footnote or a code fence', () => {
  const plan = planRows('Ana||ana|Assignee', 'Ben||ben|Assignee', 'Printed in January', '```');
  expect(plan.rows.map(({ outcome }) => outcome)).toEqual(['created', 'created', 'excluded']);
});

it('changes nothing for a blank cell, and activates nobody', () => {
  const plan = planRows('sam|Sam@example.org', 'Li Wu', 'Old|old@example.org||Admin');
  expect(plan.users).toEqual([]);
  expect(plan.lines).toEqual([
    'unchanged: Sam',
    'unchanged: Li Wu',
    expect.stringContaining('deactivated'),
  ]);
});

it.each(['n/a', 'N/A', 'N/D', 'Not applicable', '-', '—'])('changes no field for %j', (mark) => {
  const plan = planRows(['Sam', mark, 'sam', mark, mark, mark].join('|'));
  expect(plan.lines).toEqual(['unchanged: Sam']);
});

it.each([
  [[';'], []],
  [['n/a', ''], []],
  [['n/a', 'Depot'], [['Depot']]],
  [['None'], [[]]],
])('reads the sites %j of a stored user as the writes %j', (cells, expectedSiteIds) => {
  const plan = planRows(...cells.map((cell) => `Sam||sam||${cell}`));
  expect(plan.users.map(({ profile }) => profile.siteIds)).toEqual(expectedSiteIds);
});

it.each(['', 'n/a', '-'])('keeps a stored name for the last name %j', (cell) => {
  const plan = planText(`First name,Last name,Username\nLi,${cell},li.wu`);
  expect(plan.lines).toEqual(['unchanged: Li Wu']);
});

it.each([
  [['Ana||ana||Hall, Dept'], 'No site is named “Dept”'],
  [['Ana||ana|Porter'], 'Choose a role for “Porter”'],
  [['Ana||ana|||Polish'], '“Polish” isn’t English or Spanish'],
  [['Ana|ana.example.org'], 'isn’t an address'],
  [['Ana||ana|Admin'], 'e-mail'],
  [['Ana|ana@example.org||Client|All'], 'A client can’t have all sites'],
  [['Ada|ada@example.org||Inspector'], 'your own role'],
  [['Sam|other@example.org|sam'], 'Sam signs in as sam@example.org'],
  [['Sam|sam@example.org|li.wu'], 'More than one user'],
  [['Ana|team@example.org', 'Ben|team@example.org'], 'Row 2 has the same e-mail address'],
  [['Ana', 'Ana'], 'Row 2 has the same name'],
])('names the problem of %j', (rows, cause) => {
  const plan = planRows(...rows);
  expect(plan.lines.at(-1)).toMatch(new RegExp(`^problem.*${cause}`));
  expect(plan.users).toHaveLength(rows.length - 1);
});
