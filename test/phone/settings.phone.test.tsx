import { fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { updateLockEnabled } from '@/db/lockSettings';
import { commitRows } from '@/services/storage';
import { createLocalBilling } from '../../dev/billing/localBilling';
import { openSqlConnection } from '../helpers/sqlite';
import { renderApp } from './renderApp';

jest.mock('expo-local-authentication');

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET));

it('adds an always-hidden word', async () => {
  await renderApp('/settings');
  fireEvent.press(await screen.findByText('Always-hidden words'));
  fireEvent.press(await screen.findByText('Add word'));
  fireEvent.changeText(await screen.findByLabelText('Word or phrase'), 'Rivera');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByLabelText('Delete Rivera')).toBeOnTheScreen();
});

it('subscribes through the checkout in the web view', async () => {
  const billing = createLocalBilling(
    async () => openSqlConnection(),
    async () => 'install',
  );
  await renderApp('/paywall', { services: { billing } });
  fireEvent.press(await screen.findByText('Start free trial'));
  await screen.findByText('Checkout');
  fireEvent(screen.UNSAFE_getByType('WebView'), 'message', { nativeEvent: { data: 'yearly' } });
  expect(await screen.findByText(/You have Inkveil Plus/)).toBeOnTheScreen();
});

it('opens a deep link only after authentication succeeds', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValue({ success: true });
  await renderApp('/settings/privacy', {
    seed: (storage) => commitRows(storage, (tx) => updateLockEnabled(tx, true)),
  });
  await screen.findByText('Locked');
  expect(screen.queryByText('Privacy', { includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('Privacy')).toBeOnTheScreen();
});
