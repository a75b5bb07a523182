import { render } from '@testing-library/react-native';
import { memoWithHandlers } from './memoWithHandlers';

test('a new handler draws nothing anew, and yet is the one that is called', async () => {
  const draw = jest.fn(() => null);
  const Control = memoWithHandlers(draw);
  const { rerender } = await render(<Control label="Pay" onPress={() => 'old'} />);
  await rerender(<Control label="Pay" onPress={(amount) => `new ${amount}`} />);
  expect(draw).toHaveBeenCalledTimes(1);
  expect(draw.mock.lastCall[0].onPress(5)).toBe('new 5');

  await rerender(<Control label="Paid" />);
  expect(draw.mock.lastCall[0]).toEqual({ label: 'Paid' });
});
