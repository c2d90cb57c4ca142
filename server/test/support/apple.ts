// A stand-in for the App Store on loopback, written from Apple's library and its documented statuses.
import { execSync } from 'node:child_process';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAppleStore } from '../../src/billing/apple';
import { jwt, QUICK, standIn } from './stand-in';

const BUNDLE = 'app.pfracalculator';

/** Root, intermediate and leaf, with the extensions that Apple's verifier looks for. */
function makeChain(responder) {
  const cwd = mkdtempSync(join(tmpdir(), 'pfra-chain-'));
  const openssl = (args) => execSync(`openssl ${args}`, { cwd, stdio: 'pipe' });
  const authority = 'basicConstraints=critical,CA:TRUE\n';
  let issuer = '-signkey root.key';
  for (const [name, extensions] of [
    ['root', authority],
    ['middle', `${authority}1.2.840.113635.100.6.2.1=ASN1:NULL`],
    ['leaf', '1.2.840.113635.100.6.11.1=ASN1:NULL'],
  ]) {
    writeFileSync(
      join(cwd, 'ext'),
      `${extensions}\n${responder ? `authorityInfoAccess=OCSP;URI:${responder}` : ''}`,
    );
    openssl(
      `req -new -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout ${name}.key -subj /CN=${name} -out request`,
    );
    openssl(`x509 -req -in request ${issuer} -set_serial 1 -days 30 -extfile ext -out ${name}.pem`);
    issuer = `-CA ${name}.pem -CAkey ${name}.key`;
  }
  const certificates = ['leaf', 'middle', 'root'].map(
    (name) => new X509Certificate(readFileSync(join(cwd, `${name}.pem`))).raw,
  );
  const key = readFileSync(join(cwd, 'leaf.key'));
  rmSync(cwd, { recursive: true });
  const header = { alg: 'ES256', x5c: certificates.map((raw) => raw.toString('base64')) };
  return {
    root: certificates[2],
    sign: (payload) =>
      jwt(header, { signedDate: Date.now(), ...payload }, (data) =>
        sign('sha256', data, { key, dsaEncoding: 'ieee-p1363' }),
      ),
  };
}

const [OFFLINE, STRANGER] = [makeChain(), makeChain()];
const STATUSES = { active: 1, cancelled: 1, expired: 2, retry: 3, grace: 4, refunded: 5 };

/** With `responder`, the address of another stand-in, certificates are checked for revocation there. */
export async function appleStandIn({ responder, patience = QUICK } = {}) {
  const trusted = responder ? makeChain(responder) : OFFLINE;
  const subscriptions = new Map();
  const transactionOf = (item, chain = trusted) =>
    chain.sign({
      originalTransactionId: item.reference,
      bundleId: item.otherApp ? 'app.other' : BUNDLE,
      environment: item.environment,
      productId: item.otherProduct ? 'other.product' : `pfra.pro.${item.plan}`,
      purchaseDate: item.boughtAt,
      // In the grace period the paid time has already run out.
      expiresDate: item.state === 'grace' ? 1 : item.until,
    });
  const host = await standIn((path) => {
    const [, environment, reference] = /^\/(\w+)\/inApps\/v1\/subscriptions\/([\w-]+)/.exec(path);
    const item = subscriptions.get(reference);
    if (item?.environment !== environment) return [404, { errorCode: 4_040_010 }];
    const signedRenewalInfo = trusted.sign({
      environment,
      autoRenewStatus: item.state === 'cancelled' ? 0 : 1,
      gracePeriodExpiresDate: item.until,
    });
    return [
      200,
      {
        data: [
          {
            lastTransactions: [
              {
                originalTransactionId: reference,
                status: STATUSES[item.state],
                signedTransactionInfo: transactionOf(item),
                signedRenewalInfo,
              },
            ],
          },
        ],
      },
    ];
  });

  return {
    host,
    store: createAppleStore({
      bundleId: BUNDLE,
      appId: 1,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      }),
      rootCertificates: [trusted.root],
      onlineChecks: Boolean(responder),
      patience,
      urls: { Production: `${host.url}/Production`, Sandbox: `${host.url}/Sandbox` },
    }),
    buy(details) {
      const item = {
        reference: crypto.randomUUID(),
        environment: 'Production',
        plan: 'monthly',
        state: 'active',
        ...details,
      };
      subscriptions.set(item.reference, item);
      return Object.assign(item, { token: transactionOf(item, item.forged ? STRANGER : trusted) });
    },
    receiptOf: (item) => ({ token: transactionOf(item) }),
    changePlan: (item, plan) => Object.assign(item, { plan }),
    notification(item, { forged = false } = {}) {
      const data = {
        bundleId: BUNDLE,
        appAppleId: 1,
        environment: item.environment,
        signedTransactionInfo: transactionOf(item),
      };
      return {
        payload: {
          signedPayload: (forged ? STRANGER : trusted).sign({ notificationType: 'DID_RENEW', data }),
        },
      };
    },
  };
}
