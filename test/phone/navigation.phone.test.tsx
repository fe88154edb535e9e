import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

it('leads from an unknown link to the tabs', async () => {
  await renderApp('/unknown');
  fireEvent.press(await screen.findByText('Go to Home'));
  expect(await screen.findByText('Library')).toBeOnTheScreen();
});
