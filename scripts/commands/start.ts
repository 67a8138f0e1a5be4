import { build } from "../support/build";
import { CLI } from "../support/cli";
import { run } from "../support/run";

await build();
await run(process.execPath, [CLI, "serve", "--demo"]);
