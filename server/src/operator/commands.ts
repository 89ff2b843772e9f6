import { parseArgs } from 'node:util';
import { emailSchema, nameSchema } from '@toeboard/domain';
import { CONSOLE_PATH, INVITATION_DAYS } from '@toeboard/domain/admin';
import { z } from 'zod';
import { keepPendingFiles } from '../files/sweep';
import type { LinkBackend } from '../people/link-mail';
import { eraseFilesAgain } from '../privacy/unwanted-files';
import { parseOrRefuse } from '../refusal';
import type { FileBackend } from '../services';
import { anchorSchema, verify } from '../verify/verify';
import { foundOrganisation, rescueAdmin } from './accounts';
import { settleRestore } from './after-restore';

const USUAL_SKIP = 10_000;

const USAGE = `Usage: npm run operate -- <command>

  create-organisation --name <name> --admin-name <name> --admin-email <email>
      Creates an organisation, and prints its first admin's one-time link.
  admin-link --email <email>
      Prints a new one-time link for an admin who is locked out.
  after-restore [--skip <count>]
      Ends all sign-ins, links and API keys, and skips references ahead (by ${USUAL_SKIP}).
  verify [--anchor <anchor>]
      Checks the stored work and files against the journals, and against an audit pack's anchor.`;

/** It gives what to print. */
type Command = (backend: LinkBackend & FileBackend) => Promise<string>;

const withOptions =
  <Shape extends z.ZodRawShape>(
    shape: Shape,
    run: (
      backend: LinkBackend & FileBackend,
      options: z.output<z.ZodObject<Shape>>,
    ) => Promise<string>,
  ) =>
  (args: string[]): Command => {
    const flags = Object.keys(shape).map((name) => [name, { type: 'string' }] as const);
    const { values } = parseArgs({ args, options: Object.fromEntries(flags) });
    const options = parseOrRefuse(z.object(shape), { ...values });
    return (backend) => run(backend, options);
  };

const directions = ({ settings }: LinkBackend, { link }: { link: string | null }) =>
  `Choose a password at this link. It works once, for ${INVITATION_DAYS} days.\n\n${link}\n\n` +
  `Then sign in at ${new URL(CONSOLE_PATH, settings.publicUrl).href}`;

const commands = new Map(
  Object.entries({
    'create-organisation': withOptions(
      { name: nameSchema, 'admin-name': nameSchema, 'admin-email': emailSchema },
      async (backend, options) => {
        const admin = { name: options['admin-name'], email: options['admin-email'] };
        return directions(backend, await foundOrganisation(backend, options.name, admin));
      },
    ),
    'admin-link': withOptions({ email: emailSchema }, async (backend, { email }) =>
      directions(backend, await rescueAdmin(backend, email)),
    ),
    'after-restore': withOptions(
      { skip: z.coerce.number().int().min(0).max(10_000_000).default(USUAL_SKIP) },
      async (backend, { skip }) => {
        await keepPendingFiles(backend);
        await settleRestore(backend, skip);
        await eraseFilesAgain(backend);
        return `All sign-ins, links and API keys have ended, and references have skipped ${skip} ahead.`;
      },
    ),
    verify: withOptions({ anchor: anchorSchema.optional() }, (backend, { anchor }) =>
      verify(backend, anchor),
    ),
  }),
);

/** Throws the fault and the usage, before anything has been touched. */
export function commandOf([name = '', ...args]: string[]): Command {
  const read = commands.get(name);
  if (!read) throw new Error(USAGE);
  try {
    return read(args);
  } catch (cause) {
    throw new Error(`${(cause as Error).message}\n\n${USAGE}`, { cause });
  }
}
