import { healthSchema } from '@toeboard/domain';
import { DONE, NO_SIGN_IN, replies, type Routes } from '../http/routes';
import { Refusal } from '../refusal';

const HEALTHY = { ...DONE, service: 'toeboard' } as const;

const probe = (summary: string) => ({
  logLevel: 'warn' as const,
  schema: { ...NO_SIGN_IN, summary, response: replies(healthSchema) },
});

export const healthRoutes: Routes = (app, { pool }) => {
  app.get('/health/live', probe('Whether the process is running'), () => HEALTHY);

  app.get('/health/ready', probe('Whether the database answers'), async () => {
    await pool.query('select 1').catch((error: unknown) => {
      app.log.warn({ err: error }, 'the database does not answer');
      throw new Refusal('unavailable');
    });
    return HEALTHY;
  });
};
