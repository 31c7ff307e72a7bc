import { argv, env } from "node:process";
import closeWithGrace from "close-with-grace";
import { exitWith } from "../../server/exitWith.js";
import { startDevServer } from "./devServer.js";

const server = await startDevServer({
  host: env.HOST || undefined,
  memory: argv.includes("--memory"),
}).catch(exitWith);

closeWithGrace(({ err }) => {
  if (err) console.error(err);
  return server.close();
});
console.log(`The API is at ${server.url}`);
