const NEVER_RESOLVED = new Promise(() => undefined);

/**
 * Records the calls that one app process makes to its ports, and fails one of them on request. The fault kinds:
 * - `rejectBefore`: the call has no effect and rejects.
 * - `rejectAfter`: the call takes effect and rejects.
 * - `kill`: the call takes effect, and neither it nor any later call settles.
 */
export function createFaultInjector() {
  let pendingFault;

  function takeFaultKind() {
    if (!pendingFault) return undefined;
    if (pendingFault.remainingCallCount > 0) {
      pendingFault.remainingCallCount--;
      return undefined;
    }
    const { kind } = pendingFault;
    pendingFault = undefined;
    return kind;
  }

  async function callMethod(port, methodName, args) {
    if (injector.isKilled) return NEVER_RESOLVED;
    injector.calls.push(methodName);
    const faultKind = takeFaultKind();
    if (faultKind === 'rejectBefore') throw new Error(`Injected fault before ${methodName}`);
    const result = await port[methodName](...args);
    if (faultKind === 'rejectAfter') throw new Error(`Injected fault after ${methodName}`);
    if (faultKind === 'kill') injector.isKilled = true;
    return injector.isKilled ? NEVER_RESOLVED : result;
  }

  const injector = {
    calls: [],
    isKilled: false,
    /** `callIndex` 0 is the next call. */
    injectFault(callIndex, kind) {
      pendingFault = { remainingCallCount: callIndex, kind };
    },
    clearFault() {
      pendingFault = undefined;
    },
    wrapPort(port, methodNames) {
      const wrappedPort = { ...port };
      for (const methodName of methodNames)
        wrappedPort[methodName] = (...args) => callMethod(port, methodName, args);
      return wrappedPort;
    },
  };
  return injector;
}
