import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { renderComponent } from '@/tests/support/render-component';

import { ActionSheet } from './ActionSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function SampleScreen({ onResult }: { onResult?: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'actions' | 'details' | null>(null);

  function closeSheet() {
    setOpenSheet(null);
  }

  function confirmBlock() {
    void confirm({ title: 'Block this rep?', confirmLabel: 'Block' }).then(onResult);
  }

  return (
    <>
      <Button
        label="Actions"
        onPress={() => {
          setOpenSheet('actions');
        }}
      />
      <Button
        label="Details"
        onPress={() => {
          setOpenSheet('details');
        }}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title="Proposal"
        onClose={closeSheet}
        actions={[{ label: 'Block rep', onPress: confirmBlock }]}
      />
      <BottomSheet isVisible={openSheet === 'details'} title="Rep details" onClose={closeSheet}>
        <Button label="Block rep" onPress={confirmBlock} />
        <Button
          label="Copy"
          onPress={() => {
            showToast({ message: 'Copied' });
          }}
        />
      </BottomSheet>
    </>
  );
}

async function pressButtons(...names: string[]) {
  for (const name of names) await userEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['Block', true],
  ['Cancel', false],
])('pressing %s in a dialog opened from an action sheet resolves to %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  await renderComponent(<SampleScreen onResult={onResult} />);

  await pressButtons('Actions', 'Block rep', buttonName);

  expect(onResult.mock.calls).toEqual([[expected]]);
});

test('an open sheet hides the screen from screen readers', async () => {
  await renderComponent(<SampleScreen />);

  await pressButtons('Details');

  expect(screen.queryByRole('button', { name: 'Actions' })).toBeNull();
});

test('a toast is visible over an open sheet', async () => {
  await renderComponent(<SampleScreen />);

  await pressButtons('Details', 'Copy');

  expect(screen.getByRole('alert')).toHaveTextContent('Copied');
});

test('hardware back closes only the top overlay', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(<SampleScreen />);
  await pressButtons('Details', 'Block rep');

  // BackHandler calls the most recently added listener first.
  await act(() => addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByText('Block this rep?')).toBeNull();
  expect(screen.getByText('Rep details')).toBeOnTheScreen();
});
