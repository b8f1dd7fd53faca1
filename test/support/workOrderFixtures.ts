import { randomUUID } from 'node:crypto';
import {
  buildCreateWrite,
  buildEditWrite,
  buildNoteWrite,
  buildTransitionWrite,
  createI18n,
  mergeWorkOrder,
  MINUTE_MS,
} from '@tallywalk/core';
import { SERVER_CATALOGUES } from '@tallywalk/core/messages/server';

// Work orders in memory, for tests of the pure rules. Times are minutes after 09:00.

const START_MS = Date.parse('2027-03-01T09:00:00Z');
const orgId = randomUUID();
export const workOrderId = randomUUID();

function createUser(digit, name, role) {
  return {
    id: `00000000-0000-4000-8000-00000000000${digit}`,
    orgId,
    name,
    role,
    active: true,
    hasEmail: true,
    hasAllSites: true,
    siteIds: [],
  };
}

export const creator = createUser(1, 'Ines', 'inspector');
export const assignee = createUser(2, 'Abel', 'assignee');
export const otherAssignee = createUser(3, 'Omar', 'assignee');
export const supervisor = createUser(4, 'Sara', 'supervisor');
export const admin = createUser(5, 'Ada', 'admin');
export const users = [creator, assignee, otherAssignee, supervisor, admin];

export const getTimeMs = (minute) => START_MS + minute * MINUTE_MS;
export const getTime = (minute) => new Date(getTimeMs(minute)).toISOString();

export function createFormatters(language) {
  return {
    ...createI18n(SERVER_CATALOGUES[language]),
    getUserName: (userId) => users.find((user) => user.id === userId).name,
    formatTime: (time) => time.slice(11, 16),
  };
}

const createContext = (minute) => ({ nowMs: getTimeMs(minute), createId: randomUUID });

export function buildCreation(fields = {}) {
  return buildCreateWrite(
    {
      title: 'Fire door',
      description: '',
      siteId: randomUUID(),
      areaId: null,
      priority: 'normal',
      assigneeId: assignee.id,
      dueAt: getTime(60),
      photoIds: [],
      ...fields,
    },
    createContext(0),
  );
}

export const buildEdit = (order, changes, minute) =>
  buildEditWrite(order, changes, createContext(minute));

export const buildNote = (order, input, minute) =>
  buildNoteWrite(order, input, createContext(minute));

export function buildTransition(order, transition, minute, input = {}) {
  const note = transition === 'complete' ? 'Hinge replaced' : '';
  return buildTransitionWrite(order, { transition, note, ...input }, createContext(minute));
}

export function applyWrite(order, sender, body, serverMinute = 1000) {
  return mergeWorkOrder(order, { workOrderId, sender, body }, getTimeMs(serverMinute)).workOrder;
}

/** Creates an order, then lets the supervisor make `transitions` at minutes 1, 2 and so on. */
export function createOrder(...transitions) {
  return transitions.reduce(
    (order, transition, index) =>
      applyWrite(order, supervisor, buildTransition(order, transition, index + 1)),
    applyWrite(null, creator, buildCreation()),
  );
}
