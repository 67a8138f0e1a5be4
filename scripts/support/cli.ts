/** The built `ebike-tracker` command. */
export const CLI = "dist/cli.js";
