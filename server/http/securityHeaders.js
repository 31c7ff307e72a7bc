import helmet from "helmet";

function forbidCaching(req, res, next) {
  res.set("Cache-Control", "no-store");
  next();
}

export function securityHeaders(connectOrigins) {
  const directives = {
    // The QR reader is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its style sheet at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", "blob:", "data:"],
    mediaSrc: ["'self'", "blob:", "data:"],
    connectSrc: ["'self'", "blob:", "data:", ...connectOrigins],
    workerSrc: ["'self'", "blob:"],
    // It would break a server reached by plain HTTP on a home network.
    upgradeInsecureRequests: null,
  };
  return [helmet({ contentSecurityPolicy: { directives } }), forbidCaching];
}
