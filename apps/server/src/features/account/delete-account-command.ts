import type { AdminCommand, Feature } from "#shared/feature";
import { OperatorError } from "#shared/operator-error";

import { findUserByEmail } from "./account-queries";
import { deleteAccount } from "./account-service";

/** For the requests by email that the /delete-account page invites. */
export function createDeleteAccountCommand(features: Feature[]): AdminCommand {
  return {
    name: "delete-account",
    parameterNames: ["email"],
    description: "Delete an account at its owner's request",
    async run(context, email) {
      const user = await findUserByEmail(context.database, email);
      if (!user) throw new OperatorError(`No user has the address ${email}`);
      await deleteAccount(context, features, user.id);
      return `Deleted the account of ${email}.`;
    },
  };
}
