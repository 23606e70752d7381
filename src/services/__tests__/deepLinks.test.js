import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { deepLinks } from '../deepLinks';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const nativeListeners = new Set();

/** Both native modules store every URL that they receive, as well as emitting it. */
function receiveUrl(url) {
  getLinkingURL.mockReturnValue(url);
  nativeListeners.forEach((listener) => listener({ url }));
}

beforeEach(() => {
  nativeListeners.clear();
  getLinkingURL.mockReturnValue(null);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  addEventListener.mockImplementation((_eventName, listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

it('delivers a URL that arrived before the subscription', () => {
  const listener = jest.fn();
  receiveUrl('evenpace://first');

  deepLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([['evenpace://first']]);
});

it('does not deliver a URL again to a later subscription', () => {
  const listener = jest.fn();
  const unsubscribe = deepLinks.subscribe(listener);
  receiveUrl('evenpace://first');

  unsubscribe();
  deepLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([['evenpace://first']]);
});
