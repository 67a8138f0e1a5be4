import { build } from "../support/build";
import { commandArguments, run } from "../support/run";

await build();
await run("playwright", ["test", "--project=screens", ...commandArguments]);
