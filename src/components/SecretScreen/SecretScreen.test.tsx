import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { startTestApp } from '../../../tests/support/renderApp';
import { AppProviders } from '../../screens/shell/AppProviders';
import { PinPad } from '../PinPad/PinPad';
import { SeedWordBox } from '../../screens/setup/SeedWordBox';
import { SeedWords } from '../SeedWords/SeedWords';
import { SecretScreen } from './SecretScreen';

const words = <SeedWords words={['otter']} />;

async function setUp() {
  const { store, services } = await startTestApp();
  const wrapper = ({ children }) => <AppProviders store={store}>{children}</AppProviders>;
  return { ...services, draw: (element) => render(element, { wrapper }) };
}

test('acceptance 3: the words are not drawn until capture is blocked', async () => {
  const { screenGuard, draw } = await setUp();
  const blocking = Promise.withResolvers();
  screenGuard.beforeBlocking = () => blocking.promise;
  await draw(<SecretScreen>{words}</SecretScreen>);
  expect(JSON.stringify(screen.toJSON())).not.toContain('otter');
  await act(async () => blocking.resolve());
  expect(screen.getByText('otter')).toBeOnTheScreen();
});

test('if blocking fails the words stay hidden, until it works', async () => {
  const { screenGuard, presence, draw } = await setUp();
  screenGuard.beforeBlocking = jest.fn(() => Promise.reject(new Error('no window')));
  await draw(<SecretScreen>{words}</SecretScreen>);
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await screen.findByText('Screenshots could not be blocked');
  expect(screenGuard.beforeBlocking).toHaveBeenCalledTimes(2);
  expect(JSON.stringify(screen.toJSON())).not.toContain('otter');

  await act(async () => presence.set('background'));
  screenGuard.beforeBlocking = async () => {};
  await act(async () => presence.set('active'));
  expect(await screen.findByText('otter')).toBeOnTheScreen();
});

test('capture stays blocked until the last secret has slid away', async () => {
  const { screenGuard, draw } = await setUp();
  const screens = (count) =>
    Array.from({ length: count }, (_, key) => <SecretScreen key={key}>{words}</SecretScreen>);
  await draw(<>{screens(2)}</>);
  await screen.rerender(<>{screens(1)}</>);
  await waitFor(() => expect(screenGuard.holders.size).toBe(1));

  const releases = jest.spyOn(screenGuard, 'releaseCapture');
  jest.useFakeTimers();
  await screen.rerender(<></>);
  await jest.advanceTimersByTimeAsync(500);
  expect(releases).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  jest.useRealTimers();
  expect(screenGuard.holders.size).toBe(0);
});

test.each([
  ['SeedWords', words],
  ['SeedWordBox', <SeedWordBox key="box" position={1} />],
  ['PinPad', <PinPad key="pad" onPin={() => {}} />],
])('%s cannot be drawn outside it', async (_name, element) => {
  const { draw } = await setUp();
  await expect(draw(element)).rejects.toThrow('must be inside SecretScreen');
});

test('C4: a seed box asks the keyboard not to suggest, learn or fill', async () => {
  const { draw } = await setUp();
  await draw(
    <SecretScreen>
      <SeedWordBox position={1} />
    </SecretScreen>,
  );
  expect((await screen.findByLabelText('Word 1')).props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
    importantForAutofill: 'no',
    textContentType: 'none',
  });
});
