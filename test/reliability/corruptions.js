import {createVersion1Phone} from '../fixtures/version_1';

/** Each function returns the corrupted raw value, or null for a missing key. */
const CORRUPTIONS = {
  truncated: rawValue => rawValue.slice(0, -Math.ceil(rawValue.length / 10)),
  'of the wrong type': rawValue => JSON.stringify(rawValue),
  missing: () => null,
};

/** A phone with the version 1 fixture, in which `key` is corrupted. */
export function createCorruptedPhone(key, corruptionName) {
  const phone = createVersion1Phone();
  const rawValue = CORRUPTIONS[corruptionName](phone.storedValues.get(key));
  if (rawValue === null) {
    phone.storedValues.delete(key);
  } else {
    phone.storedValues.set(key, rawValue);
  }
  return phone;
}

/** For test.each: every pair of a key and the name of a corruption. */
export function listCorruptionCases(keys) {
  return keys.flatMap(key => Object.keys(CORRUPTIONS).map(name => [key, name]));
}
