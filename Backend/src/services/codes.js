import { randomInt } from 'node:crypto';
import { badInput, tooFast, unavailable } from '../core/errors.js';
import { scaledLimit } from '../core/settings.js';
import * as codes from '../repositories/codes.js';

const MINUTES = 10;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 20;
const SENDS_PER_HOUR = 10;

const wrongCode = () => badInput('That code is not right. Check it and try again.', 'wrong_code');
export const deadCode = () =>
  badInput('That code no longer works. Ask for a new one.', 'wrong_code');

const addressLabel = (hash) => `address ${hash}`;

function codeMessage({ phone }, code) {
  const text = `${code} is your Alcove code. It works once, for ${MINUTES} minutes.`;
  return {
    subject: 'Your Alcove code',
    text: phone ? text : `${text}\n\nIf you did not ask for it, you can ignore this message.\n`,
  };
}

/** Proves that someone can read what is sent to an address: `{email}` or `{phone}`. */
export default function createCodes({ db, settings, vault, mailer, sms, log }) {
  const hashAddress = ({ email, phone }) => vault.hash('address', email ?? phone);
  const hashCode = (addressHash, code) => vault.hash(`code ${addressHash}`, code);

  const deliver = async ({ email, phone }, { subject, text }) =>
    phone ? sms.send({ to: phone, text }) : mailer.send({ to: email, subject, text });

  /** Returns the code that was held until now. */
  async function replaceCode(tx, addressHash, codeHash) {
    const terms = { minutes: MINUTES, sendsPerHour: scaledLimit(settings, SENDS_PER_HOUR) };
    const earlier = await codes.lock(tx, addressHash);
    if (await codes.replace(tx, addressHash, codeHash, terms)) return earlier;
    throw tooFast(
      'Too many codes were sent. Use the last one, or try again in an hour.',
      'too_many_codes',
    );
  }

  /** Returns the refusal rather than throwing it, so that the failed try is committed. */
  async function tryCode(tx, addressHash, code) {
    const held = await codes.lock(tx, addressHash);
    if (held?.failures >= FAILURES_PER_DAY) {
      return tooFast('Too many wrong codes were tried. Try again tomorrow.', 'too_many_tries');
    }
    if (!held?.codeHash || held.tries >= TRIES_PER_CODE) return deadCode();
    if (held.codeHash !== hashCode(addressHash, code)) {
      await codes.countFailure(tx, addressHash);
      return held.tries + 1 < TRIES_PER_CODE ? wrongCode() : deadCode();
    }
    await codes.spend(tx, addressHash);
    return null;
  }

  return {
    hashAddress,
    deliver,

    unwrapAddress({ hash, wrapped }) {
      const text = vault.unwrap(addressLabel(hash), wrapped);
      return text.includes('@') ? { email: text } : { phone: text };
    },

    /** With `instead`, that message goes out and the code is told to no one. All else is the same. */
    async send(address, { instead } = {}) {
      if (address.phone && !sms) {
        throw badInput(
          'This server cannot send text messages. Use your email.',
          'no_phone_sign_in',
        );
      }
      const addressHash = hashAddress(address);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const codeHash = hashCode(addressHash, code);
      const earlier = await db.transaction((tx) => replaceCode(tx, addressHash, codeHash));
      try {
        await deliver(address, instead ?? codeMessage(address, code));
      } catch (error) {
        await codes.uncountSend(db, addressHash);
        if (earlier?.codeHash) await codes.restore(db, addressHash, codeHash, earlier);
        if (error.command !== 'RCPT TO' || error.responseCode < 500) {
          throw unavailable(error, 'The code could not be sent. Try again shortly.');
        }
        // Usually a typing slip, but a mail server that is set up wrongly says the same.
        log.warn({ smtpStatus: error.responseCode }, 'mail server refused a recipient');
        throw badInput('Mail cannot be sent to that address. Check it and try again.');
      }
    },

    /** Spends the code, and returns the address in the forms that an account stores. */
    async redeem(address, code) {
      const hash = hashAddress(address);
      const refusal = await db.transaction((tx) => tryCode(tx, hash, code));
      if (refusal) throw refusal;
      return { hash, wrapped: vault.wrap(addressLabel(hash), address.email ?? address.phone) };
    },
  };
}
