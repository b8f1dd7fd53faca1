import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryDisk, createMemoryStorage } from '../../../../test/support/memoryStorage';
import { STORE_DAMAGES } from '../../../../test/support/storeDamage';
import { openMirroredStore } from './mirroredStore';

const keyArbitrary = fc.constantFrom('item/a', 'item/b', 'item/c', 'item/d');
const faultArbitrary = fc.record({
  writeIndex: fc.nat(5),
  kind: fc.constantFrom('failWrite', 'fillDisk', 'kill', ...Object.keys(STORE_DAMAGES)),
  extent: fc.integer({ min: 0, max: 20 }).map((step) => step / 20),
});
const stepArbitrary = fc.record({
  key: keyArbitrary,
  isDeletion: fc.boolean(),
  fault: fc.option(faultArbitrary, { freq: 2 }),
});

const readValues = (store) =>
  Object.fromEntries(store.listKeys().map((key) => [key, store.getString(key)]));

function createFaultyDevice(initialValues) {
  const disk = createMemoryDisk();
  disk.stores.set('primary', { encryptionKey: '', values: new Map(Object.entries(initialValues)) });
  let fault = null;
  let writeCount = 0;
  const { keyValueStorage } = createMemoryStorage(disk, (_key, store) => {
    const distance = writeCount++ - (fault?.writeIndex ?? Infinity);
    if (distance < 0 || (distance > 0 && fault.kind === 'failWrite')) return;
    if (distance === 0 && store) STORE_DAMAGES[fault.kind]?.(store, fault.extent);
    throw new Error('injected by the test');
  });
  const openReplica = (storeId) => keyValueStorage.openStore(storeId, '');
  return {
    disk,
    setFault: (nextFault) => ([fault, writeCount] = [nextFault, 0]),
    isKilled: () =>
      writeCount > fault?.writeIndex && !['failWrite', 'fillDisk'].includes(fault.kind),
    openStore: () =>
      openMirroredStore(openReplica('primary'), openReplica('mirror'), { logError() {} }),
  };
}

test('keeps every completed write and deletion through faults in writes, repairs and the upgrade', () => {
  const initialArbitrary = fc.dictionary(keyArbitrary, fc.constant('"from 1.0.0"'));
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(initialArbitrary, stepsArbitrary, (initialValues, steps) => {
    const device = createFaultyDevice(initialValues);
    let expectedValues = { ...initialValues };
    // Until the next completed write, one that did not return may or may not have taken effect.
    let interruptedValues = [];
    let store = null;
    function reopenStore() {
      store = device.openStore();
      expect([expectedValues, ...interruptedValues]).toContainEqual(readValues(store));
      expectedValues = readValues(store);
    }

    for (const [stepIndex, { key, isDeletion, fault }] of steps.entries()) {
      device.setFault(fault);
      try {
        if (!store) reopenStore();
        const nextValues = { ...expectedValues, [key]: isDeletion ? undefined : `${stepIndex}` };
        interruptedValues.push({ ...expectedValues }, nextValues);
        if (isDeletion) store.deleteKey(key);
        else store.setString(key, nextValues[key]);
        [expectedValues, interruptedValues] = [nextValues, []];
      } catch (error) {
        if (error.message !== 'injected by the test') throw error;
        // A deletion that reached both replicas stands. Any other failed write is undone.
        if (store && isDeletion && !device.isKilled()) expectedValues[key] = store.getString(key);
      }
      if (device.isKilled()) store = null;
      if (store) expect(readValues(store)).toEqual(expectedValues);
    }
    device.setFault(null);
    reopenStore();
  });
  fc.assert(property, { numRuns: 1000 });
});

test('does not take a half-repaired replica for an intact one', () => {
  const device = createFaultyDevice({ 'item/a': '"from 1.0.0"' });
  const store = device.openStore();
  store.setString('item/b', '1');
  const { values } = device.disk.stores.get('mirror');
  values.set('item/c', values.get('item/a')).delete('item/a');

  expect(readValues(device.openStore())).toEqual({ 'item/a': '"from 1.0.0"', 'item/b': '1' });
});
