import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

import { renderComponent } from '@/tests/support/render-component';

import { OfflineBanner } from './OfflineBanner';
import { Toast } from './Toast';

function getToastTop() {
  return Number(StyleSheet.flatten(screen.getByRole('alert').parent?.props.style as ViewStyle)?.top);
}

async function layOutBanner(height: number) {
  const banner = screen.getByText('Offline').parent;
  if (banner === null) throw new Error('The text "Offline" has no parent.');
  await fireEvent(banner, 'layout', { nativeEvent: { layout: { height } } });
}

async function renderToastAndBanner() {
  await renderComponent(
    <>
      <OfflineBanner />
      <Toast message="Saved on this phone" onDismiss={jest.fn()} />
    </>,
  );
}

test('a toast moves down by the height of the Offline banner', async () => {
  await renderToastAndBanner();
  const initialTop = getToastTop();

  await layOutBanner(33);

  expect(getToastTop() - initialTop).toBe(33);
});

test('a toast leaves no room for an Offline banner that has gone', async () => {
  await renderToastAndBanner();
  const initialTop = getToastTop();
  await layOutBanner(33);
  await screen.unmount();

  await renderComponent(<Toast message="Copied" onDismiss={jest.fn()} />);

  expect(getToastTop()).toBe(initialTop);
});
