import path from "node:path";
import express, { Router } from "express";

const API_PATH =
  /^\/(account|auth|billing|config|devices|family|health|images|mutations|purchases|puzzles|runs|sync)(\/|$)/;
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setCaching(res, file) {
  const neverChanges = CONTENT_HASH.test(path.basename(file));
  res.set("Cache-Control", neverChanges ? "public, max-age=31536000, immutable" : "no-cache");
}

/** Serves the exported web app. A browser's visit to any of its screens gets the one page. */
export function serveWebApp(root) {
  const router = Router();
  router.use((req, res, next) => next(API_PATH.test(req.path) ? "router" : undefined));
  router.use(express.static(root, { setHeaders: setCaching }));
  router.get("/*screen", (req, res, next) => {
    if (!req.get("Accept")?.includes("text/html")) return next();
    res.set("Cache-Control", "no-cache").sendFile("index.html", { root });
  });
  return router;
}
