import { exportApp } from "./expo.js";

if (process.argv.includes("--dev")) {
  await exportApp(["--platform", "web", "--output-dir", "../dist-dev", "dev"]);
} else {
  await exportApp(["--platform", "web", "--output-dir", "dist"]);
}
