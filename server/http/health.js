import { sql } from 'kysely';
import * as z from 'zod';

export async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { public: true, rateLimit: false },
      schema: { summary: 'Answer 200 when ready', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(app.db);
      return { status: 'ok' };
    },
  );
}
