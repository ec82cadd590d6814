import { render, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking, Text } from 'react-native';

import { resolveSystemPath } from './resolve-system-path';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

const routes = getMockContext({
  '+native-intent': { redirectSystemPath: resolveSystemPath },
  index: () => <Text>Home</Text>,
  'sign-in': () => <Text>Sign-in link</Text>,
});

// expo-router's testing library mocks expo-linking.
const getLinkingUrl = jest.spyOn(
  jest.requireMock<{ getLinkingURL: () => string | null }>('expo-linking'),
  'getLinkingURL',
);

/** iOS reports the link synchronously, and Android after 400 ms. */
async function launchWithUrl(url: string | null) {
  getLinkingUrl.mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockImplementation(() => delay(400).then(() => url));
  await render(<ExpoRoot context={routes} />);
}

test('a launch link that the phone reports late opens its screen', async () => {
  await launchWithUrl('gyeol://sign-in?code=abc');

  expect(await screen.findByText('Sign-in link', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('a launch without a link opens Home', async () => {
  await launchWithUrl(null);

  expect(await screen.findByText('Home', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
