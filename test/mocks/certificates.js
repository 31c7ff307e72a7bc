import "reflect-metadata";
import { KeyObject } from "node:crypto";
import * as x509 from "@peculiar/x509";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const APPLE_RECEIPT_SIGNER_OID = "1.2.840.113635.100.6.11.1";
const DER_NULL = new Uint8Array([5, 0]);

async function issue(name, extensions, issuer) {
  const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, true, ["sign"]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { certificate, privateKey };
}

export async function issueLoopbackCertificate() {
  const address = new x509.SubjectAlternativeNameExtension([{ type: "dns", value: "localhost" }]);
  const { certificate, privateKey } = await issue("localhost", [address]);
  return {
    cert: certificate.toString("pem"),
    key: KeyObject.from(privateKey).export({ type: "pkcs8", format: "pem" }),
  };
}

/** A chain shaped like the one with which the App Store signs, under a root of our own. */
export async function issueReceiptChain() {
  const authority = new x509.BasicConstraintsExtension(true);
  const marker = (oid) => new x509.Extension(oid, false, DER_NULL);
  const root = await issue("Root", [authority]);
  const middle = await issue("Intermediate", [authority, marker(APPLE_INTERMEDIATE_OID)], root);
  const leaf = await issue("Receipt signer", [marker(APPLE_RECEIPT_SIGNER_OID)], middle);
  return {
    root: Buffer.from(root.certificate.rawData),
    x5c: [leaf, middle, root].map(({ certificate }) => certificate.toString("base64")),
    privateKey: leaf.privateKey,
  };
}
