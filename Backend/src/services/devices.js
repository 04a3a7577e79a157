import { notFound } from '../core/errors.js';
import * as tokens from '../repositories/tokens.js';

/** To a member, each live token is a signed-in device. */
export default function createDevices({ db, services }) {
  return {
    list: (memberId, currentId) => tokens.listDevices(db, memberId, currentId),

    async signOut(tx, memberId, id) {
      if (!(await services.auth.endToken(tx, memberId, id))) throw notFound('device');
    },
  };
}
