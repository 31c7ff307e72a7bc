import { ApiError, createHttp } from "../../services/http.js";

function resultsIn(body) {
  return body?.results ?? (body?.id ? [body] : []);
}

/** Reaches any of `servers`, and writes down every request and result that a server handled. */
export function createNetwork(servers, dice) {
  const senders = servers.map(({ url }) => createHttp(url));
  const delivered = [];
  const results = [];

  async function deliver(request) {
    const answer = dice.pick(senders)(request);
    const answered = resultsIn(await answer.catch((error) => error.body));
    if (answered.length > 0) delivered.push(request);
    results.push(...answered);
    return answer;
  }

  async function deliverUnheard(request) {
    await Promise.allSettled([deliver(request)]);
  }

  const fail = (response) => Promise.reject(new ApiError(response));
  const serverError = { status: 503, data: { error: { code: "unavailable" } } };
  const fates = [
    [24, deliver],
    [1, () => fail()],
    [1, () => fail(serverError)],
    [2, (request) => deliverUnheard(request).then(() => fail())],
    [1, (request) => deliverUnheard(request).then(() => fail(serverError))],
    [2, (request) => deliverTwice(request)],
    [1, (request) => deliver({ ...request, headers: { Authorization: "Bearer expired" } })],
  ];

  function deliverTwice(request) {
    const twin = deliverUnheard(request);
    return deliver(request).finally(() => twin);
  }

  return {
    delivered,
    results,
    deliver,
    deliverUnheard,
    deliverBadly: (request) => dice.weighted(fates)(request),
  };
}
