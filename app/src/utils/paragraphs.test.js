import { splitParagraphs } from './paragraphs';

describe('splitParagraphs', () => {
  test.each([
    ['a blank line', 'First.\n\nSecond.'],
    ['Windows line endings', 'First.\r\n\r\nSecond.'],
    ['blank lines that hold spaces', '\n First. \n \t\n\nSecond.\n\n'],
  ])('splits at %s', (description, text) => {
    expect(splitParagraphs(text)).toEqual(['First.', 'Second.']);
  });

  test('keeps a single line break inside its paragraph', () => {
    expect(splitParagraphs('- 4 L\r\n- 10 L')).toEqual(['- 4 L\n- 10 L']);
  });

  test('returns no paragraph for blank text', () => {
    expect(splitParagraphs(' \n')).toEqual([]);
  });
});
