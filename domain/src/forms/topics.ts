export type TopicLine =
  { kind: 'heading' | 'paragraph'; text: string } | { kind: 'item'; text: string; mark: string };

const LIST_MARK = /^(?:[-*•]|(\d+[.)]))\s+/;

function readLine(text: string): TopicLine {
  const mark = LIST_MARK.exec(text);
  if (mark) return { kind: 'item', text: text.slice(mark[0].length), mark: mark[1] ?? '•' };
  return { kind: text.endsWith(':') ? 'heading' : 'paragraph', text };
}

/** A briefing's content is plain text. A dash or a number starts an item, and a colon ends a heading. */
export const topicLines = (content: string): TopicLine[] =>
  content
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(readLine);
