import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Modal } from 'react-native';
import { navigationRef } from '../routes/navigation-ref';
import { renderScreen } from '../testing/render';
import { Button } from './button';
import { Field } from './field';
import { MenuWindow } from './menu-window';
import { TapShield } from './tap-shield';
import { useBackHandler } from './use-back-handler';
import { Window } from './window';

let backListeners;
const pressBack = () => act(() => void backListeners.findLast((listener) => listener()));

beforeEach(() => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

function Windows() {
  const [open, setOpen] = useState('menu');
  const [warned, setWarned] = useState(false);
  const [text, setText] = useState('');
  const close = () => setOpen('');
  return (
    <>
      <Button label="Behind" onPress={close} />
      {open === 'menu' && (
        <MenuWindow
          title="Menu"
          items={[{ label: 'Next', onPress: () => setOpen('form') }]}
          onClose={close}
        />
      )}
      {open === 'form' && (
        <Window title="Form" onClose={close}>
          <Field label="Details" value={text} onChangeText={setText} />
          <Button label="Warn" onPress={() => setWarned(true)} />
        </Window>
      )}
      {warned && (
        <Window title="Warning" actions={<Button label="OK" onPress={() => setWarned(false)} />} />
      )}
    </>
  );
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

test('one window follows another, and iOS has nothing to present', async () => {
  await renderScreen(Windows);
  press('Next');

  expect(titles()).toEqual(['Form']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Form');
});

test('a warning covers a form, insists on its answer, and gives the form back whole', async () => {
  const { currentRoute } = await renderScreen(Windows);
  press('Next');
  fireEvent.changeText(screen.getByLabelText('Details'), 'Half a thought');
  press('Warn');
  pressBack();
  expect(titles()).toEqual(['Warning']);

  press('OK');
  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();

  pressBack();
  expect(titles()).toEqual([]);
  expect(currentRoute()?.name).toBe('Subject');
});

test('a covered screen leaves Back to the one above it', async () => {
  const onBack = jest.fn();
  const { currentRoute } = await renderScreen(function Steps() {
    useBackHandler(true, onBack);
    return null;
  });
  act(() => navigationRef.navigate('Page', { page: 'privacy' }));

  pressBack();
  expect(onBack).not.toHaveBeenCalled();
  pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
  expect(currentRoute()?.name).toBe('Subject');
});

test('a window keeps from its buttons the touches of its first half second', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(1000);
  await renderScreen(Windows);
  const shield = screen.UNSAFE_getByType(TapShield).children[0];
  const takesTouch = (at) =>
    now.mockReturnValue(at) && shield.props.onStartShouldSetResponderCapture();

  expect([takesTouch(1300), takesTouch(1600)]).toEqual([true, false]);
  now.mockRestore();
});
