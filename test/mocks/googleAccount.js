import { generateKeyPairSync } from "node:crypto";
import { jwtVerify } from "jose";
import { bearerToken } from "./vendors.js";

/** Issues a service account, whose key file it returns, and lets only that account into `host`. */
export function mockGoogleAccount({ routes, saveFile }, { host, scope }) {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const account = {
    type: "service_account",
    project_id: "wren-project",
    client_email: "server@wren-project.example",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
  };

  routes.post("/oauth2.googleapis.com/token", async ({ body }, response) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      issuer: account.client_email,
    });
    response.json({ access_token: `for:${payload.scope}`, token_type: "Bearer", expires_in: 3600 });
  });
  routes.use(`/${host}`, (request, response, next) => {
    if (bearerToken(request) === `for:${scope}`) next();
    else response.sendStatus(401);
  });

  return saveFile("account.json", JSON.stringify(account));
}
