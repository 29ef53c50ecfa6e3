import type { LeagueSetup, leagueSetupSchema } from "@draftinee/contract/leagues";
import type { Control } from "react-hook-form";
import type { z } from "zod";

export type SetupFieldsProps = {
  control: Control<z.input<typeof leagueSetupSchema>, unknown, LeagueSetup>;
};
