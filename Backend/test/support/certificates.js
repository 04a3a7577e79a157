import { generateKeyPairSync, sign } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

const COMMON_NAME = '2.5.4.3';
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const DER_NULL = Uint8Array.of(5, 0);
const YEAR_MS = 365 * 24 * 3_600_000;

function nameOf(utf8String) {
  const value = new x509.AttributeValue({ utf8String });
  const part = new x509.AttributeTypeAndValue({ type: COMMON_NAME, value });
  return new x509.Name([new x509.RelativeDistinguishedName([part])]);
}

const extension = (extnID, value) =>
  new x509.Extension({ extnID, extnValue: new OctetString(value) });

/** A new P-256 key and its certificate, as `{name, privateKey, der}`. With no `issuer`, a root. */
export function issue({
  name,
  issuer,
  isAuthority = false,
  purpose,
  until = Date.now() + YEAR_MS,
}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const spki = publicKey.export({ type: 'spki', format: 'der' });
  const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }));
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: nameOf(signer.name),
    subject: nameOf(name),
    validity: new x509.Validity({
      notBefore: new Date(Date.now() - YEAR_MS),
      notAfter: new Date(until),
    }),
    subjectPublicKeyInfo: AsnConvert.parse(spki, x509.SubjectPublicKeyInfo),
    extensions: new x509.Extensions([
      extension(x509.id_ce_basicConstraints, constraints),
      ...(purpose ? [extension(purpose, DER_NULL)] : []),
    ]),
  });
  const signed = Buffer.from(AsnConvert.serialize(tbsCertificate));
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: Uint8Array.from(sign('sha256', signed, signer.privateKey)).buffer,
  });
  return { name, privateKey, der: Buffer.from(AsnConvert.serialize(certificate)) };
}
