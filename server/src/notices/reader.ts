import type { Access, MailKind, User } from '@toeboard/domain';
import { CONSOLE_PATH, queryString, type QueryValues } from '@toeboard/domain/admin';
import { statement } from '../database/statements';
import { sha256 } from '../hashing';
import { wordsIn, type Words } from '../locales/words';
import { USER_JSON } from '../people/sql';
import { findStanding } from '../projects/sql';
import { readSite, type Site } from '../reports/site';
import type { Services } from '../services';
import { htmlOf, oneLine, textOf, type Letter } from './letter';
import { createSettingsToken, readWantedMail, SETTINGS_PATH, UNSUBSCRIBE_PATH } from './settings';

/** Someone who may be told about a project now. */
export interface Reader {
  user: User;
  words: Words;
  access: Access;
  site: Site;
  wanted: MailKind[];
  consoleLink: (path: string, query?: QueryValues) => string;
}

// Until an invitation is accepted, nobody has shown that the address is theirs.
const selectUser = statement<{ user: User; locale: string | null }>(`
  select ${USER_JSON} as user, u.locale from users u join organisations o on o.id = u.org_id
  where u.id = $1 and u.active and u.password_hash is not null`);

/** Asked as each mail is sent, since access can end while it waits in the queue. */
export async function findReader(
  services: Services,
  { userId, projectId }: { userId: string; projectId: string },
): Promise<Reader | null> {
  const { pool, settings } = services;
  const [person] = await selectUser(pool, userId);
  const access = (await findStanding(pool, userId, projectId))?.access;
  if (!person || !access) return null;
  const { user, locale } = person;
  return {
    user,
    words: wordsIn(locale),
    access,
    site: await readSite(services, projectId),
    wanted: await readWantedMail(pool, user),
    consoleLink: (path, query) =>
      new URL(CONSOLE_PATH + path + (query ? `?${queryString(query)}` : ''), settings.publicUrl)
        .href,
  };
}

/** `occasion` tells this mail from every other to the same reader about the same project. */
export async function sendLetter(
  services: Services,
  { user, words, site }: Reader,
  kind: MailKind,
  occasion: string | number,
  letter: Letter,
) {
  const { publicUrl } = services.settings;
  const token = await createSettingsToken(services, user);
  const linkTo = (path: string) => new URL(`${path}?token=${token}`, publicUrl).href;
  const frame = {
    words,
    project: site.name,
    orgName: user.orgName,
    settingsLink: linkTo(SETTINGS_PATH),
  };
  await services.mailer.send({
    to: user.email,
    subject: oneLine(letter.subject),
    text: textOf(letter, frame),
    html: htmlOf(letter, frame),
    // If the reply to a delivery is lost, the retry has the same id, and a mailbox can drop it.
    messageId: `<${sha256([user.id, site.id, occasion].join())}@${new URL(publicUrl).hostname}>`,
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${linkTo(UNSUBSCRIBE_PATH)}&kind=${kind}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  });
}
