import { z } from "zod";

import { editedAtSchema } from "./sync";

export const editTimeSchema = z.object({ editedAt: editedAtSchema });
