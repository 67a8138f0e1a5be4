import type { Socket } from "node:net";
import { createInterface } from "node:readline";
import type { Database } from "../database/database";
import type { Hold } from "../database/folderClaim";
import { OperatorError } from "../operatorError";
import type { Desk } from "./desk";
import { explainFailure, staffProgram } from "./program";

// A running server holds its embedded database, so it runs the staff's commands for them. Both ends speak
// lines of JSON over the socket in DATA_DIR, which only the folder's owner can reach.

interface Errand {
  args: string[];
  cwd: string;
}

type Answer = { print: string } | { remark: string } | { exitCode: number };

function send(line: Socket, message: Errand | Answer): void {
  line.write(`${JSON.stringify(message)}\n`);
}

/** Has the server run a command line, relays its output and gives its exit code. */
export async function handOver(server: Socket, args: string[], desk: Desk): Promise<number> {
  send(server, { args, cwd: desk.cwd });
  for await (const line of createInterface(server)) {
    const answer = JSON.parse(line) as Answer;
    if ("exitCode" in answer) return answer.exitCode;
    if ("print" in answer) desk.print(answer.print);
    else desk.remark(answer.remark);
  }
  throw new OperatorError("The server stopped before the command had finished. Run it again.");
}

async function runErrand(caller: Socket, line: string, db: Database): Promise<void> {
  const remark = (text: string): void => send(caller, { remark: text });
  const print = (text: string): void => send(caller, { print: text });
  try {
    const { args, cwd } = JSON.parse(line) as Errand;
    const desk: Desk = { database: () => Promise.resolve(db), clock: Date.now, cwd, print, remark };
    await staffProgram(desk).parseAsync(args, { from: "user" });
    send(caller, { exitCode: 0 });
  } catch (error) {
    send(caller, { exitCode: explainFailure(error, { remark }) });
  }
  caller.end();
}

/** Returns the way to stop, which waits for the commands in hand. */
export function acceptHandOvers(hold: Hold, db: Database): () => Promise<void> {
  let inHand = Promise.resolve();
  hold.answerWith((caller) => {
    createInterface(caller.unref())
      .on("error", () => caller.destroy())
      .once("line", (line) => (inHand = inHand.then(() => runErrand(caller, line, db))));
  });
  return () => {
    hold.answerWith(null);
    return inHand;
  };
}
