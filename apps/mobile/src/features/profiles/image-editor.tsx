import { radius, space } from "@draftinee/design-tokens";
import type { ProfileImageKind } from "@draftinee/domain/images";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRemoveProfileImageMutation } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { ActionMenu } from "@/shared/ui/action-menu";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { FieldMessage } from "@/shared/ui/field-message";
import { Poster } from "@/shared/ui/poster";

import { BannerImage } from "./banner";
import { useUploadImageFileMutation } from "./image-api";
import { t } from "./translator";

function ImageButton({ kind, hasImage }: { kind: ProfileImageKind; hasImage: boolean }): ReactNode {
  const { pickImage } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [uploadImage, { isLoading: isUploading }] = useUploadImageFileMutation();
  const [removeImage] = useRemoveProfileImageMutation();

  async function chooseImage(): Promise<void> {
    const file = await pickImage();
    if (file) await uploadImage({ kind, file }).unwrap();
  }

  return (
    <>
      <Button
        isBusy={isUploading}
        isCompact
        label={t(`change_${kind}`)}
        onPress={hasImage ? () => setIsMenuOpen(true) : chooseImage}
        variant="secondary"
      />
      {isMenuOpen && (
        <ActionMenu
          actions={[
            { label: t("choose_picture"), icon: "photo", onPress: chooseImage },
            {
              label: t(`remove_${kind}`),
              icon: "delete",
              isDestructive: true,
              onPress: () => removeImage({ kind }).unwrap(),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
          title={t(`change_${kind}`)}
        />
      )}
    </>
  );
}

export function ImageEditor(): ReactNode {
  const user = useCurrentUser();
  return (
    <View style={styles.editor}>
      <View aria-hidden style={styles.preview}>
        <BannerImage user={user} />
        <Poster id={user.id} imageUrl={user.photoUrl} title={user.displayName} width={72} />
      </View>
      <ButtonRow>
        <ImageButton hasImage={user.photoUrl !== null} kind="photo" />
        <ImageButton hasImage={user.bannerUrl !== null} kind="banner" />
      </ButtonRow>
      <FieldMessage hint={t("pictures_hint")} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space[2] },
  preview: { borderRadius: radius.card, overflow: "hidden", padding: space[4] },
});
