import { ping } from '../repositories/system.js';

export default function createSystem({ db, settings, sms }) {
  return {
    async health() {
      await ping(db);
      return { status: 'ok' };
    },

    about: () => ({
      phone: Boolean(sms),
      termsUrl: settings.termsUrl,
      contactEmail: settings.contactEmail,
    }),
  };
}
