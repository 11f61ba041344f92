import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../theme';
import { MarkdownText } from './MarkdownText';

it('draws Markdown as text only', () => {
  const source =
    '## Nuance\n\n[a link](https://example.test/a) ![a picture](https://example.test/b) <b>bold</b> 1 \\* 2 & 3\n\n- **猫**  \n  cat';
  render(
    <ThemeProvider>
      <MarkdownText source={source} />
    </ThemeProvider>,
  );
  expect(screen.getByRole('heading', { name: 'Nuance' })).toBeTruthy();
  expect(screen.getByText('a link a picture <b>bold</b> 1 * 2 & 3')).toBeTruthy();
  expect(screen.getByText('猫 cat')).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.test');
});
