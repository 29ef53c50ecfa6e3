import { features } from "../src/features";

/** Runs an operator command in this process, and returns the text that it would print. */
export function runAdminCommand(server, name, ...parameters) {
  const commands = features.flatMap((feature) => feature.commands ?? []);
  return commands.find((command) => command.name === name).run(server.context, ...parameters);
}
