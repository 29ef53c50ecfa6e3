import type { ListSettings } from "@draftinee/contract/lists";

export const NEW_LIST_SETTINGS: ListSettings = {
  title: "",
  description: "",
  ranked: false,
  collaborative: false,
  visibility: "private",
};

/** Returns only the editable fields of `list`. */
export function getListSettings(list: ListSettings): ListSettings {
  const { title, description, ranked, collaborative, visibility } = list;
  return { title, description, ranked, collaborative, visibility };
}
