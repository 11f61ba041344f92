import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../jest/renderApp';
import { FORGOT, sampleStory } from '../../../jest/sampleStory';
import { setSetting } from '../../store/settings';
import { saveWord } from '../../store/words';

const reveal = (): void => fireEvent.press(screen.getByRole('button', { name: /Tap to reveal/ }));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  setSetting('level', 'N4');
  saveWord(sampleStory(), FORGOT, { paragraph: 0, token: 4 });
  await renderApp('/review');
});

test('the front shows only the word; the back its reading, gloss, sentence and the four intervals', () => {
  expect(screen.getByText('忘れる')).toBeOnTheScreen();
  expect(screen.queryByText('to leave behind')).toBeNull();
  reveal();
  for (const text of ['わすれる', 'to leave behind', '電車に傘を忘れました。'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  for (const name of ['Again, 10 min', 'Hard, 1 day', 'Good, 1 day', 'Easy, 1 day'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a card graded Again returns face down after ten minutes', async () => {
  reveal();
  fireEvent.press(screen.getByRole('button', { name: /Again/ }));
  expect(screen.getByText('Next card: Today at 12:10')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(9 * 60_000));
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(75_000));
  expect(screen.getByText('Tap to reveal')).toBeOnTheScreen();
});
