import { newPasswordSchema } from '@toeboard/domain';
import { z } from 'zod';
import { sendPage, servePlainPages } from '../http/plain-page';
import { OPEN_BODY_BYTES, type Routes } from '../http/routes';
import { ownerOfLink, PASSWORD_PAGE_PATH, setPasswordByLink } from './password-links';
import { formPage, savedPage, type FieldName } from './password-page';

const schema = { hide: true, querystring: z.object({ token: z.string().catch('') }) };
const formSchema = z.object({ password: z.string(), repeat: z.string() });

function faultIn({ password, repeat }: z.infer<typeof formSchema>): FieldName | null {
  if (!newPasswordSchema.safeParse(password).success) return 'password';
  return password === repeat ? null : 'repeat';
}

/** The page that a reset link or an invitation opens. It needs no script. */
export const passwordPageRoutes: Routes = (app, services) => {
  servePlainPages(app, 'password');

  app.get(PASSWORD_PAGE_PATH, { schema }, async ({ query }, reply) => {
    const owner = await ownerOfLink(services, query.token);
    return sendPage(reply, formPage(owner));
  });

  app.post(
    PASSWORD_PAGE_PATH,
    { bodyLimit: OPEN_BODY_BYTES, schema: { ...schema, body: formSchema } },
    async ({ query, body }, reply) => {
      const atFault = faultIn(body);
      if (atFault) {
        const owner = await ownerOfLink(services, query.token);
        return sendPage(reply.code(400), formPage(owner, atFault));
      }
      await setPasswordByLink(services, query.token, body.password);
      return sendPage(reply, savedPage);
    },
  );
};
