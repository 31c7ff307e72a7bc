import { once } from "node:events";
import { createSecureServer } from "node:http2";
import { text } from "node:stream/consumers";
import { issueLoopbackCertificate } from "./certificates.js";

const REFUSALS = {
  "/3/device/uninstalled": [410, "Unregistered"],
  "/3/device/of-another-environment": [400, "BadDeviceToken"],
};

export async function startApns() {
  const tls = await issueLoopbackCertificate();
  const received = [];
  const server = createSecureServer(tls, async (request, response) => {
    const { headers, url } = request;
    received.push({ headers, payload: JSON.parse(await text(request)) });
    const tooLong = Buffer.byteLength(headers["apns-collapse-id"] ?? "") > 64;
    const [status, reason] = tooLong ? [400, "BadCollapseId"] : (REFUSALS[url] ?? [200]);
    response.writeHead(status).end(reason && JSON.stringify({ reason }));
  });
  await once(server.listen(0, "localhost"), "listening");

  return {
    connection: { address: "localhost", port: server.address().port, ca: tls.cert },
    received,
    close: () => server.close(),
  };
}
