import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** PDFKit takes an open font, which its types do not say. Sharing one spares each PDF its parsing. */
export type Face = Font & PDFKit.Mixins.PDFFontSource;

/** Each weight is read when it is first needed, since the Chinese ones are 10 MB. */
function family(packageName: string, name: string, serves = /./su) {
  const faces = new Map<boolean, Face>();
  function open(bold: boolean) {
    const weight = bold ? '600SemiBold' : '400Regular';
    const path = resolve(`@expo-google-fonts/${packageName}/${weight}/${name}_${weight}.ttf`);
    const face = create(readFileSync(path)) as Face;
    faces.set(bold, face);
    return face;
  }
  return { serves, face: (bold: boolean) => faces.get(bold) ?? open(bold) };
}

const latin = family('noto-sans', 'NotoSans', /^[^\p{sc=Devanagari}]/u);

// The first that has a character prints it.
const families = [
  latin,
  // Noto's Arabic draws a letter's dots apart from it, which leaves a PDF's text unsearchable.
  family('ibm-plex-sans-arabic', 'IBMPlexSansArabic', /\p{scx=Arabic}/u),
  family('noto-sans-devanagari', 'NotoSansDevanagari', /\p{scx=Devanagari}/u),
  family('noto-emoji', 'NotoEmoji'),
  family('noto-sans-sc', 'NotoSansSC'),
];

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;

/** How to print one letter with its marks. What no font has becomes �, so that it is seen to be there. */
export function printable(letter: string, bold: boolean): { text: string; face: Face } {
  const visible = [...letter.replace(INVISIBLE, '')].map((each) => each.codePointAt(0) ?? 0);
  if (visible.length === 0) return { text: '', face: latin.face(bold) };
  const chosen = families.find(
    ({ serves, face }) =>
      serves.test(letter) && visible.every((code) => face(bold).hasGlyphForCodePoint(code)),
  );
  return { text: chosen ? letter : '\ufffd', face: (chosen ?? latin).face(bold) };
}
