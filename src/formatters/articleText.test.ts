import {splitLinks, splitParagraphs} from './articleText';

test('splitParagraphs splits at blank lines and keeps single line breaks', () => {
  expect(splitParagraphs('One\ntwo\r\n\r\nThree\n \n\nFour\n')).toEqual([
    'One\ntwo',
    'Three',
    'Four',
  ]);
});

test('splitLinks keeps the text around a link', () => {
  expect(splitLinks('See https://example.org/rota today')).toEqual([
    {text: 'See ', url: null},
    {text: 'https://example.org/rota', url: 'https://example.org/rota'},
    {text: ' today', url: null},
  ]);
});

test.each([
  ['At https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['(see https://example.org/a).', ['https://example.org/a']],
  ['https://example.org/Ace_(tennis)', ['https://example.org/Ace_(tennis)']],
  ['Visit www.example.org, please', ['https://www.example.org']],
  ['Write to board@example.org.', ['mailto:board@example.org']],
  ['file:///etc/hosts or pennant://news', []],
])('splitLinks finds the URLs in "%s"', (paragraph, expectedUrls) => {
  const urls = splitLinks(paragraph).flatMap(segment => segment.url ?? []);

  expect(urls).toEqual(expectedUrls);
});
