import type { ProfilePatch } from '../../src/api';
import { buildProfile, buildSession, config } from './fixtures/account';
import { branch, menu, towns } from './fixtures/catalog';
import type { Responder, Route } from './server';

const emptyList = { data: [] };

export const defaultResponses: Record<Route, Responder> = {
  'GET /config': config,
  'POST /auth/session': buildSession(),
  'PUT /auth/session': buildSession(),
  'DELETE /auth/session': undefined,
  'GET /profile': buildProfile(),
  'PATCH /profile': ({ body }) => buildProfile(body as ProfilePatch),
  'GET /favorites': emptyList,
  'GET /addresses': emptyList,

  'GET /towns': { data: towns },
  'GET /branches': ({ query }) => ({
    data: query.townId === branch.townId ? [branch] : [],
  }),
  'GET /branches/:id': branch,
  'GET /branches/:id/menu': menu,

  'GET /orders': emptyList,

  'GET /branches/:id/queue': emptyList,
  'GET /branches/:id/affected-orders': emptyList,

  'GET /rewards': emptyList,
  'GET /redemptions': emptyList,
  'GET /point-entries': emptyList,
};
