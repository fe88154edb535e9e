import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { seedScan } from '../helpers/seedScan';
import { renderApp } from './renderApp';

it('introduces the app while there are no scans', async () => {
  await renderApp('/');
  expect(await screen.findByText('Share only what they need')).toBeOnTheScreen();
});

it('lists the five most recent scans, newest first', async () => {
  await renderApp('/', {
    async seed(storage) {
      for (const day of [1, 2, 3, 4, 5, 6]) {
        await seedScan(storage, { title: `Day ${day}`, createdAt: `2025-01-0${day}T12:00:00Z` });
      }
    },
  });
  const titles = await screen.findAllByText(/^Day/);
  expect(titles.map((title) => title.children.join(''))).toEqual([
    'Day 6',
    'Day 5',
    'Day 4',
    'Day 3',
    'Day 2',
  ]);
});

it('starts a capture in the mode of the pressed tile', async () => {
  const { database } = await renderApp('/');
  fireEvent.press(await screen.findByText('Business card'));
  await waitFor(() => expect(screen).toHavePathname('/capture'));
  expect(await database.getAll('SELECT mode FROM drafts')).toEqual([{ mode: 'card' }]);
});

it('shows the banner to a free user', async () => {
  const Banner = () => <Text>Banner</Text>;
  await renderApp('/', { services: { adSlot: { getBanner: () => Banner } } });
  expect(await screen.findByText('Banner')).toBeOnTheScreen();
});
