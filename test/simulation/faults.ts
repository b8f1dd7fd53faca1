import { DAY_MS, HOUR_MS } from '@tallywalk/core';
import { revokeUserSessions } from '../../apps/server/src/features/auth/sessions';
import {
  createErrorResponse,
  createHtmlResponse,
  throwNetworkError,
} from '../support/phoneTransport';
import { STORE_DAMAGES } from '../support/storeDamage';

const REQUEST_FAULT_PROBABILITY = 0.2;
const MAX_LATENCY_MS = 800;
const MAX_DELAY_MS = 90_000;
const CLOCK_ERRORS_MS = [0, HOUR_MS, DAY_MS, 365 * DAY_MS];

const REQUEST_FAULTS = {
  dropRequest: throwNetworkError,
  returnCaptivePortal: () => createHtmlResponse(200),
  returnServerError: () => createErrorResponse(503, 'service_unavailable'),

  async dropReply({ sendRequest }) {
    await sendRequest();
    throwNetworkError();
  },
  async returnProxyErrorAfterCommit({ sendRequest }) {
    await sendRequest();
    return createHtmlResponse(502);
  },
  async truncateReply({ sendRequest }) {
    const response = await sendRequest();
    return { ...response, body: response.body.slice(0, response.body.length / 2) };
  },
  async sendConcurrentDuplicate({ sendRequest }) {
    const [response] = await Promise.all([sendRequest(), sendRequest()]);
    return response;
  },
  sendLateDuplicate({ sendRequest, waitForDelay }) {
    void waitForDelay().then(sendRequest);
    return sendRequest();
  },
  async delayRequest({ sendRequest, waitForDelay }) {
    await waitForDelay();
    return sendRequest();
  },
  async delayReply({ sendRequest, waitForDelay }) {
    const response = await sendRequest();
    await waitForDelay();
    return response;
  },
};

export function pickClockErrorMs(random) {
  return random.pickElement(CLOCK_ERRORS_MS) * random.pickElement([1, -1]);
}

const DEVICE_FAULTS = {
  enableAirplaneMode({ clock, random }, { phone }) {
    phone.setAirplaneMode(true);
    clock.startTimer(() => phone.setAirplaneMode(false), random.getInteger(HOUR_MS / 12));
  },
  skewClock({ random }, actor) {
    actor.clock.offsetMs = pickClockErrorMs(random);
  },
  expireAccessToken: ({ server }, { user }) =>
    server.db.$client.query(
      'delete from access_tokens where session_id in (select id from sessions where user_id = $1)',
      [user.id],
    ),
  revokeSessions: ({ server }, { user }) => revokeUserSessions(server.db, user.orgId, user.id),
};

export function countFault({ countByFault }, faultName: string) {
  countByFault[faultName] = (countByFault[faultName] ?? 0) + 1;
}

function pickFault(
  simulation,
  faultByName,
  faultName = simulation.random.pickElement(Object.keys(faultByName)),
) {
  countFault(simulation, faultName);
  return faultByName[faultName];
}

export async function injectDeviceFault(simulation, actor, faultName?) {
  await pickFault(simulation, DEVICE_FAULTS, faultName)(simulation, actor);
}

/** Kills the app within its next writes and calls. Most kills during a write damage that file. */
export function scheduleKill(simulation, { phone }) {
  const { random } = simulation;
  phone.scheduleKill(random.getInteger(50), (store) => {
    if (random.getBoolean(0.25)) return;
    pickFault(simulation, STORE_DAMAGES)(store, random.getInteger(101) / 100);
  });
}

/** Gives every request a virtual latency, so the phones' calls interleave, and some a fault. */
export function createFaultyNetwork(simulation) {
  const { clock, random } = simulation;
  const waitForDelay = (limitMs = MAX_DELAY_MS) => clock.waitForDelay(random.getInteger(limitMs));

  return async (request, forward) => {
    const sendRequest = () => forward(request);
    if (!simulation.hasFaults) return sendRequest();
    await waitForDelay(MAX_LATENCY_MS);
    const response = random.getBoolean(REQUEST_FAULT_PROBABILITY)
      ? await pickFault(simulation, REQUEST_FAULTS)({ sendRequest, waitForDelay })
      : await sendRequest();
    await waitForDelay(MAX_LATENCY_MS);
    return response;
  };
}
