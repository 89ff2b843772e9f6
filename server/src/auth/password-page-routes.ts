import { limits, newPasswordSchema } from '@toeboard/domain';
import { z } from 'zod';
import { PAGE_HEADERS, servePlainPages } from '../http/plain-page';
import { OPEN_BODY_BYTES, type Routes } from '../http/routes';
import { ownerOfLink, PASSWORD_PAGE_PATH, setPasswordByLink } from './password-links';
import { EXPIRED_PAGE, formPage, SAVED_PAGE, type FormErrors } from './password-page';

const schema = { hide: true, querystring: z.object({ token: z.string().catch('') }) };
const formSchema = z.object({ password: z.string(), repeat: z.string() });

function errorsIn({ password, repeat }: z.infer<typeof formSchema>): FormErrors | null {
  if (!newPasswordSchema.safeParse(password).success) {
    const { passwordMinCharacters: min, passwordMaxCharacters: max } = limits;
    return { password: `Use between ${min} and ${max} characters.` };
  }
  return password === repeat ? null : { repeat: 'The two passwords differ. Type both again.' };
}

/** The page that a reset link or an invitation opens. It needs no script. */
export const passwordPageRoutes: Routes = (app, services) => {
  servePlainPages(app, EXPIRED_PAGE);

  app.get(PASSWORD_PAGE_PATH, { schema }, async ({ query }, reply) => {
    const owner = await ownerOfLink(services, query.token);
    return reply.headers(PAGE_HEADERS).send(formPage(owner));
  });

  app.post(
    PASSWORD_PAGE_PATH,
    { bodyLimit: OPEN_BODY_BYTES, schema: { ...schema, body: formSchema } },
    async ({ query, body }, reply) => {
      const errors = errorsIn(body);
      if (errors) {
        const owner = await ownerOfLink(services, query.token);
        return reply.code(400).headers(PAGE_HEADERS).send(formPage(owner, errors));
      }
      await setPasswordByLink(services, query.token, body.password);
      return reply.headers(PAGE_HEADERS).send(SAVED_PAGE);
    },
  );
};
