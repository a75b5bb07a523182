import { fireEvent, screen } from '@testing-library/react-native';
import { PIN } from './renderApp';

export const field = (label: string) => screen.getByLabelText(label);

export async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Key by key, after the first `kept` characters. */
export async function type(input: ReturnType<typeof field>, text: string, kept = 0): Promise<void> {
  if (kept === 0) await fireEvent.changeText(input, '');
  for (const key of text.slice(kept)) await fireEvent.changeText(input, input.props.value + key);
}

export async function enterPin(): Promise<void> {
  for (const digit of PIN) await press(digit);
}

export async function expectReviewed(amount: string): Promise<void> {
  await press('Continue');
  expect(await screen.findByTestId('review-amount')).toHaveTextContent(amount);
}
