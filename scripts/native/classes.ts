import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import ts from 'typescript';
import { REPOSITORY } from '../../dev/expo';
import { phoneStyles, stylesheetFor } from './styles';

const CLASS_SELECTOR = /\.((?:\\.|[\w-])+)/g;
const TAKES_CLASSES = /^(cn|cva|\w*[cC]lassName)$/;

const isAmongClasses = (text: ts.Node) =>
  ts.findAncestor(
    text,
    (node) =>
      (ts.isJsxAttribute(node) && TAKES_CLASSES.test(node.name.getText())) ||
      (ts.isCallExpression(node) && TAKES_CLASSES.test(node.expression.getText())),
  );

/** Tailwind takes any "fixed" or "table" for a class, so a plain word counts only where classes go. */
function* wordsIn(node: ts.Node): Generator<string> {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    yield* node.text.split(/\s+/).filter((word) => /[-:]/.test(word) || isAmongClasses(node));
  for (const child of node.getChildren()) yield* wordsIn(child);
}

/** The classes in src/ that work in a browser, and that NativeWind drops wholly or partly on a phone. */
export async function droppedClasses(): Promise<string[]> {
  const [web, { rules = {} }] = await Promise.all([stylesheetFor('web'), phoneStyles('android')]);
  const inBrowser = new Set(
    [...web.matchAll(CLASS_SELECTOR)].map(([, name = '']) => name.replaceAll('\\', '')),
  );
  const isDropped = (word: string) =>
    inBrowser.has(word) && !word.includes('web:') && (!rules[word] || rules[word].warnings?.length);

  const source = path.join(REPOSITORY, 'src');
  const dropped = [];
  for (const name of await readdir(source, { recursive: true })) {
    if (!/\.tsx?$/.test(name)) continue;
    const text = await readFile(path.join(source, name), 'utf8');
    const words = new Set(wordsIn(ts.createSourceFile(name, text, ts.ScriptTarget.Latest, true)));
    dropped.push(...[...words].filter(isDropped).map((word) => `${word} in src/${name}`));
  }
  return dropped;
}
