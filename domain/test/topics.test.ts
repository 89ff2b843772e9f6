import { expect, test } from 'vitest';
import { topicLines } from '../src';

test('a briefing is read as headings, paragraphs and items, whatever ends its lines', () => {
  const content =
    'Why it matters:\r\nFalls kill.\r\n\r\n  - Clip on\n2) Check these:\n1.5 m is enough\n-5 is cold';
  expect(topicLines(content)).toEqual([
    { kind: 'heading', text: 'Why it matters:' },
    { kind: 'paragraph', text: 'Falls kill.' },
    { kind: 'item', mark: '•', text: 'Clip on' },
    { kind: 'item', mark: '2)', text: 'Check these:' },
    { kind: 'paragraph', text: '1.5 m is enough' },
    { kind: 'paragraph', text: '-5 is cold' },
  ]);
});
