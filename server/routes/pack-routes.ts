import path from 'node:path';

import { CATALOG_FILE_NAME, catalogEntrySchema } from '@camera-place-labeler/contracts/catalog';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

/** Serves the catalog and the packs, and no other file of `packDirectory`. */
export async function addPackRoutes(app: FastifyInstance, packDirectory: string): Promise<void> {
  await app.register(fastifyStatic, { root: path.resolve(packDirectory), serve: false });

  app.get(`/packs/${CATALOG_FILE_NAME}`, (_request, reply) =>
    reply.header('cache-control', 'no-cache').sendFile(CATALOG_FILE_NAME, { cacheControl: false }),
  );

  app.get<{ Params: { fileName: string } }>('/packs/:fileName', (request, reply) => {
    const { fileName } = request.params;
    if (!v.is(catalogEntrySchema.entries.fileName, fileName)) {
      reply.callNotFound();
      return reply;
    }
    // A pack's name contains its hash, so the content behind a name never changes.
    return reply.sendFile(fileName, { immutable: true, maxAge: '365d' });
  });
}
