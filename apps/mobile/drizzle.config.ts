import { defineConfig } from "drizzle-kit";

export default defineConfig({ dialect: "sqlite", schema: "./storage/tables", out: "./storage/migrations" });
