import type { Location } from "@draftinee/contract/journal";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useListLocationsQuery } from "@/shared/api/generated-api";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useServices } from "@/shared/runtime/runtime";
import type { Position } from "@/shared/services/services";
import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { FieldMessage } from "@/shared/ui/field-message";
import { renderSheetInput } from "@/shared/ui/sheet";

import { t } from "../translator";
import { listEntries, useRecentEntries } from "../use-recent-entries";
import type { EntryFormControl } from "./entry-form";
import { findNearbyLocation, listSuggestions } from "./locations";

type Props = { control: EntryFormControl; getLabel: () => string };

/** The recent entries' locations come first, and are available offline. */
function useEarlierLocations(): Location[] {
  const recentLocations = listEntries(useRecentEntries()).flatMap((entry) => entry.location ?? []);
  const { data } = useListLocationsQuery({ limit: 100 });
  return [...recentLocations, ...(data?.items ?? [])];
}

export function LocationField({ control, getLabel }: Props): ReactNode {
  const { getCurrentPosition } = useServices();
  const { onChange } = useController({ control, name: "location" }).field;
  const { label, lat } = useWatch({ control, name: "location" });
  const [positionMessage, setPositionMessage] = useState<string>();
  const earlierLocations = useEarlierLocations();
  const suggestions = listSuggestions(earlierLocations, label);

  function setLocation(location: Location | undefined): void {
    onChange({ lat: null, lng: null, ...location });
  }

  function applyPosition(position: Position | null): void {
    setPositionMessage(position ? undefined : t("position_denied"));
    if (!position) return;
    // The user may have typed a label while the position was being read.
    const nearbyLabel = findNearbyLocation(earlierLocations, position)?.label;
    setLocation({ ...position, label: getLabel() || nearbyLabel || "" });
  }

  function readPosition(): Promise<void> {
    return getCurrentPosition().then(applyPosition, () => setPositionMessage(t("position_failed")));
  }

  return (
    <View>
      <FormTextField
        autoCapitalize="words"
        control={control}
        hint={t(lat !== null && label === "" ? "position_needs_label" : "location_hint")}
        label={t("location")}
        name="location.label"
        placeholder={t("location_placeholder")}
        render={renderSheetInput}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t("earlier_locations")}
          onChange={(index) => setLocation(suggestions[index])}
          options={suggestions.map((location, index) => ({ value: index, label: location.label }))}
          value={suggestions.findIndex((location) => location.label === label)}
        />
      )}
      <Button
        icon={lat === null ? "location" : "close"}
        isCompact
        label={t(lat === null ? "use_position" : "remove_position")}
        onPress={lat === null ? readPosition : () => setLocation({ label })}
        style={styles.positionButton}
        variant="text"
      />
      <FieldMessage error={positionMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  positionButton: { alignSelf: "flex-start" },
});
