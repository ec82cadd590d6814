import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DATE_PICKER_TEST_ID } from '@/dev/fakes/FakeDatePicker';
import type { CalendarDate } from '@/domain/calendar-date';

/** Waits for an enabled control with the accessible name `name`, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the text, and presses the control that contains it. */
export async function pressText(text: string | RegExp) {
  await fireEvent.press(await screen.findByText(text));
}

/** Replaces the text of the field labelled `label`, and leaves the field. */
export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

/** Opens the date field labelled `label`, and selects `date`. */
export async function pickDate(label: string | RegExp, date: CalendarDate) {
  await pressControl(label);
  await fireEvent.changeText(await screen.findByTestId(DATE_PICKER_TEST_ID), date);
}

export async function waitUntilTextIsGone(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

/** Scrolls the list with the test id `testId` to `offset`. Every row of a FlashList is 100 high in Jest. */
export async function scrollList(testId: string, offset: number) {
  await fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: offset + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}
