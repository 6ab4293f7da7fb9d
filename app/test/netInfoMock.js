const listeners = new Set();
let currentState = { isConnected: true, isInternetReachable: true };

export function setNetInfoState(state) {
  currentState = state;
  listeners.forEach((listener) => listener(state));
}

export const netInfoMock = {
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn((listener) => {
    listeners.add(listener);
    listener(currentState);
    return () => listeners.delete(listener);
  }),
};
