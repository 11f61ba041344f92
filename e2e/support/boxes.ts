import type { Page } from '@playwright/test';

export interface Box {
  text: string;
  left: number;
  right: number;
  top: number;
  height: number;
}

/** The boxes of the glyphs themselves, as the browser drew them, for each line of the story's paragraphs. */
export async function linesOf(page: Page, testId: 'word' | 'ruby' | 'romaji'): Promise<Box[][]> {
  const boxes = await page
    .getByTestId('paragraph')
    .getByTestId(testId)
    .evaluateAll(elements =>
      elements.map(element => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right, top, height } = range.getBoundingClientRect();
        const trailing = parseFloat(getComputedStyle(element).letterSpacing) || 0;
        return { text: element.textContent, left, right: right - trailing, top, height };
      }),
    );
  const lines = new Map<number, Box[]>();
  for (const box of boxes) lines.set(Math.round(box.top), [...(lines.get(Math.round(box.top)) ?? []), box]);
  return [...lines.values()];
}

/** The sentences that have words on the first line in view. */
export function topSentences(page: Page): Promise<string[]> {
  return page.getByTestId('page').evaluate(view => {
    const { top } = view.getBoundingClientRect();
    return [...view.querySelectorAll('[data-testid=sentence]')]
      .filter(sentence => {
        const box = sentence.getBoundingClientRect();
        return box.top <= top + 20 && box.bottom > top + 20;
      })
      .map(sentence => sentence.ariaLabel!);
  });
}
