import type { Period } from '@toeboard/domain/admin';
import { instantWords } from '../pdfs/parts';
import type { Letterhead } from '../pdfs/print';
import { MANIFEST } from './zip';

export interface Cover extends Period {
  site: Letterhead;
  madeBy: string;
  madeAt: Date;
  records: number;
  defects: number;
  filesMissing: number;
  /** Modules whose work the pack's maker may not see. */
  leftOut: string[];
  anchor: string;
}

export const readMe = ({ site, ...cover }: Cover) => `TOEBOARD AUDIT PACK

Organisation:   ${site.organisation.name}
Project:        ${site.name} (${site.code})
Period:         ${cover.from ?? 'from the start'} to ${cover.to ?? 'now'}
Made by:        ${cover.madeBy}
Made on:        ${instantWords(cover.madeAt, site.timeZone)}
Records:        ${cover.records}
Defects:        ${cover.defects}
Files missing:  ${cover.filesMissing}
Left out:       ${cover.leftOut.length > 0 ? `${cover.leftOut.join(', ')} (turned off)` : 'no module'}
Anchor:         ${cover.anchor}

WHAT IS HERE

records/, defects/  A folder for each, named by its reference. It holds:
  *.pdf               the record or defect as it stood when this pack was made;
  files/              its photos and signatures, exactly as they were uploaded;
  writes/             each version, review and step, exactly as it was hashed.
                      Each name starts with its position in the journal.
journal.csv         The project's whole journal, from its first entry. Its times are UTC.
missing-files.csv   Photos and signatures that are named but are not here, and why.
Other CSV files     The period's lists. Their times, like the PDFs', are in ${site.timeZone}.

A record belongs to the period by its working day, and a defect by the day it was raised.
Plant status and due work are as of the day the pack was made. They and the check register cover
the plant that was on the project that day.
Project documents, and copies that lost a conflict on arrival, are not included.

HOW TO CHECK IT

1. In this folder, run:  sha256sum -c ${MANIFEST}
   On a Mac, run:        shasum -a 256 -c ${MANIFEST}
2. Compare the SHA-256 of ${MANIFEST} itself with the one that the pack's maker gave you.
3. The SHA-256 of each file in files/ and writes/ is the content_hash of a row in journal.csv.
4. A row's hash is the SHA-256 of these, joined by line feeds: the hash of the row before,
   position, actor_id, action, subject_id, at, content_hash. Before the first row comes the
   SHA-256 of the project's id, which is the first part of the anchor.
5. Later, the server's operator can show that the journal still holds this history:
   npm run operate -- verify --anchor ${cover.anchor}

WHAT THAT PROVES

- Steps 1 and 2: no file in this pack has changed since it was made.
- Steps 3 and 4: each write and file is the one that the journal lists, in that order, under
  that account.
- Step 5: nobody has rewritten the journal up to the anchor since this pack was made.

WHAT IT DOES NOT PROVE

- That an answer is true, that a photo shows this site, or who held the phone or drew a signature.
- That a time or a position is right. They come from the phone and the server, and no outside
  authority has stamped them.
- That history was not rewritten before this pack was made. The journal is not signed, so whoever
  controls the server could rebuild all of it. An anchor from an earlier pack, kept by someone
  else, would show that.
- That the PDFs and CSV files agree with the writes. They are made from the database, and show
  the present names of people, projects and assets.
- That nothing is missing. Drafts, and work that a phone has not sent, never reached the server.
`;
