const POLLED_ROUTES = new Set(["/sync", "/health"]);

/** Logs a route's pattern, never its address or body: those hold a family's ids and words. */
export function logRequests(log) {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.on("finish", () => {
      const route = req.route?.path;
      const status = res.statusCode;
      const level = status === 200 && POLLED_ROUTES.has(route) ? "debug" : "info";
      log[level](
        { method: req.method, route, status, ms: Math.round(performance.now() - startedAt) },
        "request",
      );
    });
    next();
  };
}
