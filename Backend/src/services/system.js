import { unavailable } from '../core/errors.js';
import { ping } from '../repositories/system.js';

/** A database that has gone silent is down too, and a load balancer should hear so in time. */
const HEALTH_MS = 3000;

export default function createSystem({ db, settings, sms }) {
  return {
    async health() {
      let timer;
      const late = new Promise((_resolve, reject) => {
        timer = setTimeout(() => reject(unavailable()), HEALTH_MS);
      });
      await Promise.race([ping(db), late]).finally(() => clearTimeout(timer));
      return { status: 'ok' };
    },

    about: () => ({
      phone: Boolean(sms),
      termsUrl: settings.termsUrl,
      contactEmail: settings.contactEmail,
    }),
  };
}
