import { createProductionAdapters } from "#adapters/production-adapters";
import { readConfig } from "#shared/config";
import { closeContext, openContext } from "#shared/context";
import type { AdminCommand } from "#shared/feature";
import { createQueues } from "#shared/jobs/job";
import { OperatorError, runEntryPoint } from "#shared/operator-error";

import { features } from "./features";

function formatUsage(commands: AdminCommand[]): string {
  const lines = commands.map(({ name, parameterNames, description }) => {
    const signature = [name, ...parameterNames.map((parameter) => `<${parameter}>`)].join(" ");
    return `  ${signature.padEnd(40)} ${description}`;
  });
  return ["Usage: npm run admin -- <command>", ...lines].join("\n");
}

await runEntryPoint(async () => {
  const [name, ...parameters] = process.argv.slice(2);
  const commands = features.flatMap((feature) => feature.commands ?? []);
  const command = commands.find((candidate) => candidate.name === name);
  if (command?.parameterNames.length !== parameters.length) {
    throw new OperatorError(formatUsage(commands));
  }

  const config = readConfig(process.env);
  const context = await openContext(config, createProductionAdapters(config, process.env));
  try {
    const jobs = features.flatMap((feature) => feature.jobs ?? []);
    await createQueues(context.jobQueue, jobs);
    console.log(await command.run(context, ...parameters));
  } finally {
    await closeContext(context);
  }
});
