import { listSettingsSchema, type ListSettings } from "@draftinee/contract/lists";
import type { MovieSummary } from "@draftinee/contract/movies";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FormTextField } from "@/shared/forms/form-text-field";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";
import { QueryView } from "@/shared/ui/query-view";
import { renderSheetInput, Sheet } from "@/shared/ui/sheet";
import { showToast } from "@/shared/ui/toast";

import type { LocalListSummary } from "../edits/apply-summary-edits";
import { useListEdits } from "../edits/use-list-edits";
import { NEW_LIST_SETTINGS } from "../list-settings";
import { ListSummaryRow } from "../list-summary-row";
import { t } from "../translator";
import { useOwnLists } from "../use-own-lists";
import { AddedMark } from "./added-mark";
import { useMovieMemberships } from "./use-movie-memberships";

function ListChoices({ movie }: { movie: MovieSummary }): ReactNode {
  const listsQuery = useOwnLists();
  const memberships = useMovieMemberships(movie.id);
  const { addItem, removeItem } = useListEdits();

  function toggleMembership(list: LocalListSummary): void {
    const membership = memberships.get(list.id);
    if (!membership) addItem(list, movie);
    else if (membership.canRemove) removeItem(list, movie);
    else showToast(t("remove_own_only"));
  }

  return (
    <QueryView query={listsQuery}>
      {({ pages }) => (
        <View>
          {pages
            .flatMap((page) => page.items)
            .map((list) => (
              <ListSummaryRow
                key={list.id}
                list={list}
                onPress={() => toggleMembership(list)}
                trailing={<AddedMark isAdded={memberships.has(list.id)} />}
              />
            ))}
          {listsQuery.hasNextPage && (
            <Button label={t("more_lists")} onPress={listsQuery.fetchNextPage} variant="text" />
          )}
        </View>
      )}
    </QueryView>
  );
}

type Props = { movie: MovieSummary; onDismiss: () => void };

export function AddToListSheet({ movie, onDismiss }: Props): ReactNode {
  const { saveList, addItem } = useListEdits();

  async function createList(settings: ListSettings): Promise<void> {
    const list = { id: randomUUID(), title: settings.title };
    if (!saveList({ id: list.id, settings, isCreation: true })) return;
    addItem(list, movie);
    showToast(t("added_to_list", { list: list.title }));
    onDismiss();
  }

  const { control, submitForm, isDirty } = useSchemaForm({
    schema: listSettingsSchema,
    defaultValues: NEW_LIST_SETTINGS,
    onSubmit: createList,
  });
  const footer = isDirty ? (
    <Button label={t("create_and_add")} onPress={submitForm} />
  ) : (
    <Button label={t("done")} onPress={onDismiss} />
  );

  return (
    <Sheet
      footer={footer}
      hasUnsavedInput={isDirty}
      onDismiss={onDismiss}
      overline={t("add_to_list")}
      title={movie.title}
    >
      <FormTextField
        control={control}
        label={t("new_list")}
        name="title"
        onSubmitEditing={submitForm}
        placeholder={t("new_list_placeholder")}
        render={renderSheetInput}
      />
      <ListChoices movie={movie} />
    </Sheet>
  );
}
