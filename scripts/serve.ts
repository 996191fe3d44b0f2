/** Serves the web build on loopback: `tsx scripts/serve.ts PORT [FOLDER]`. */
import { createServer } from "node:http";
import serveFiles from "serve-handler";

const [port = "4173", folder = "dist"] = process.argv.slice(2);
const options = { public: folder, rewrites: [{ source: "**", destination: "/index.html" }] };

createServer((request, response) => void serveFiles(request, response, options)).listen(
  Number(port),
  "127.0.0.1",
);
