import { configureGlobal } from "fast-check";

// A fixed seed makes a property test fail everywhere or nowhere. Set SEED to explore other cases.
configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
