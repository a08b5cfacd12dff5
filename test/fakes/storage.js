/**
 * An in-memory AsyncStorage over the Map `values`. Every call goes through
 * `interceptCall(methodName, runCall)`, where a test can fail or block it.
 */
export function createFakeStorage(
  values = new Map(),
  interceptCall = (methodName, runCall) => runCall(),
) {
  const methods = {
    getAllKeys: () => [...values.keys()],
    multiGet: keys => keys.map(key => [key, values.get(key) ?? null]),
    multiSet: entries =>
      entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: keys => keys.forEach(key => values.delete(key)),
  };
  const callMethod = async (methodName, argument) =>
    interceptCall(methodName, () => methods[methodName](argument));
  return {
    getAllKeys: () => callMethod('getAllKeys'),
    multiGet: keys => callMethod('multiGet', keys),
    multiSet: entries => callMethod('multiSet', entries),
    multiRemove: keys => callMethod('multiRemove', keys),
  };
}
