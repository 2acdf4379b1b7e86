import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { jwtVerify } from 'jose';

const PURCHASES = '/androidpublisher/v3/applications/app.dewprint/purchases';
const ACCOUNT = 'billing@dewprint.test';

/** Google's token service and the Play Developer API, on loopback. */
export async function startGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  /** By token: a SubscriptionPurchaseV2, or the status to answer with. */
  const purchases = new Map();
  const state = { accessToken: '', grants: 0, takesAcknowledgements: true };

  const app = express()
    .post('/token', express.urlencoded(), async ({ body }, response) => {
      const expected = { issuer: ACCOUNT, audience: `${url}/token`, maxTokenAge: '1 hour' };
      const { payload } = await jwtVerify(body.assertion, publicKey, expected);
      const isRight =
        body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!isRight) return response.sendStatus(400);
      Object.assign(state, { accessToken: randomUUID(), grants: state.grants + 1 });
      response.json({ access_token: state.accessToken, expires_in: 3599, token_type: 'Bearer' });
    })
    .use(({ headers }, response, next) =>
      headers.authorization === `Bearer ${state.accessToken}` ? next() : response.sendStatus(401),
    )
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
      const found = purchases.get(params.token) ?? 400;
      return typeof found === 'number' ? response.sendStatus(found) : response.json(found);
    })
    .post(`${PURCHASES}/subscriptions/:id/tokens/:token\\:acknowledge`, ({ params }, response) => {
      const found = purchases.get(params.token);
      if (!state.takesAcknowledgements) return response.sendStatus(503);
      if (found?.lineItems[0].productId !== params.id) return response.sendStatus(400);
      found.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const key = {
    client_email: ACCOUNT,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return { url, key, purchases, state, stop: () => listener.close().closeAllConnections() };
}
