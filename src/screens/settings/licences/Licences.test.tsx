import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../../tests/support/renderApp';
import { ROUTES } from '../../../constants/routes';

test("a library's row opens its licence", async () => {
  const app = await startTestApp();
  await app.addWallet('Savings');
  await renderApp(app, ROUTES.licences);
  await fireEvent.press(await screen.findByRole('button', { name: /^Monero/ }));
  expect(await screen.findByText(/The Monero Project[^]*Redistribution and use/)).toBeOnTheScreen();
});
