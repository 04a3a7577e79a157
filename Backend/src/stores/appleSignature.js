import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Apple's root also vouches for every developer's keys. These extensions mark the store's own. */
const PURPOSES = {
  receiptSigning: '1.2.840.113635.100.6.11.1',
  developerRelations: '1.2.840.113635.100.6.2.1',
};

const header = z.object({ x5c: z.array(z.base64()).length(3) });

// node:crypto does not list a certificate's extensions.
const hasPurpose = ({ raw }, purpose) =>
  AsnConvert.parse(raw, Certificate).tbsCertificate.extensions?.some(
    ({ extnID }) => extnID === purpose,
  );

const isIssuedBy = (certificate, issuer) =>
  certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const wasValidAt = ({ validFrom, validTo }, time) =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);

/** Resolves to the payload of a JWS that the App Store signed, and rejects anything else. */
export async function openSigned(jws, root) {
  // The chain's third certificate is the sender's word for the root, so it is not used.
  const [leaf, intermediate] = header
    .parse(decodeProtectedHeader(jws))
    .x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  // A receipt may be restored years later, so the chain is judged at the time of signing.
  const payload = decodeJwt(jws);
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    intermediate.ca &&
    hasPurpose(intermediate, PURPOSES.developerRelations) &&
    hasPurpose(leaf, PURPOSES.receiptSigning) &&
    [leaf, intermediate, root].every((each) => wasValidAt(each, payload.signedDate));
  if (!isTrusted) throw new Error('The certificates are not the App Store’s.');
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}
