import { screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import { createReturnItem } from '../helpers/createReturnItem';
import { createSeededServices } from '../helpers/createTestContext';
import { getCard, listCardLabels, renderApp } from '../helpers/renderApp';

describe('check 1: empty start', () => {
  test('shows the empty-state message', async () => {
    await renderApp(createSeededServices());
    expect(screen.getByText('No returns yet — paste a product link')).toBeOnTheScreen();
  });

  test('shows a total of 0', async () => {
    await renderApp(createSeededServices());
    expect(screen.getByTestId('total')).toHaveTextContent('$0still returnable');
  });

  test('makes no request', async () => {
    const { http } = await renderApp(createSeededServices());
    expect(http.requestedUrls).toEqual([]);
  });
});

describe('check 4: urgent ordering', () => {
  const items = [10, 2, 20].map((daysLeft) =>
    createReturnItem({ title: `In ${daysLeft}`, daysLeft }),
  );
  beforeEach(() => renderApp(createSeededServices({ items })));

  test('orders the cards by days left', () => {
    expect(listCardLabels().map((label) => label.split(',')[0])).toEqual([
      'In 2',
      'In 10',
      'In 20',
    ]);
  });

  test('styles only the 2-day card as urgent', () => {
    expect(getCard('In 2')).toHaveStyle({ backgroundColor: lightColors.urgentSurface });
    expect(getCard('In 10')).toHaveStyle({ backgroundColor: lightColors.surface });
  });
});
