import { type ComponentRef, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import type { DraftErrors, RecordDraft } from "@/domain/diary/recordDraft";
import { listEarlierOrders } from "@/domain/diary/shopVisits";
import BottomBar from "@/ui/BottomBar";
import Button from "@/ui/Button";
import ConfirmDialog from "@/ui/ConfirmDialog";
import KeyboardAvoidingContainer from "@/ui/KeyboardAvoidingContainer";
import NoticeBar from "@/ui/NoticeBar";
import ScreenContainer from "@/ui/ScreenContainer";
import TitleBar from "@/ui/TitleBar";

import CategoryField from "./CategoryField";
import DateField from "./DateField";
import OrderFields from "./OrderFields";
import RatingCard from "./RatingCard";
import ShopNameField from "./ShopNameField";
import TextField from "./TextField";
import { useRecordForm } from "../../hooks/useRecordForm";

type Props = { initialDraft: RecordDraft; editedRecord?: LunchRecord };

export default function RecordForm({ initialDraft, editedRecord }: Props): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isNoteFocusedRef = useRef(false);

  function scrollToFirstError({ note, ...upperFieldErrors }: DraftErrors): void {
    if (Object.values(upperFieldErrors).some(Boolean)) scrollViewRef.current?.scrollTo({ y: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }

  // The note is the last field, so it is hidden when the keyboard shrinks the scroll view.
  function keepNoteVisible(): void {
    if (isNoteFocusedRef.current) scrollViewRef.current?.scrollToEnd();
  }

  function trackNoteFocus(isFocused: boolean): void {
    isNoteFocusedRef.current = isFocused;
    keepNoteVisible();
  }

  const form = useRecordForm({ initialDraft, editedRecord, onInvalid: scrollToFirstError });
  const { draft, errors, updateDraft, discardGuard } = form;

  return (
    <KeyboardAvoidingContainer>
      <ScreenContainer hasBottomInset={false}>
        <TitleBar title={t(editedRecord ? "record.editTitle" : "record.newTitle")} isModal />
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={keepNoteVisible}
          onContentSizeChange={keepNoteVisible}
          contentContainerClassName="gap-3.5 px-4 pb-4"
        >
          {draft.listedShopId === null && (
            <ShopNameField
              shopName={draft.shopName}
              error={errors.shopName}
              onChange={updateDraft}
            />
          )}
          <RatingCard
            draft={draft}
            error={errors.rating}
            linksToShop={editedRecord !== undefined}
            onChange={(rating) => updateDraft({ rating })}
          />
          <OrderFields
            draft={draft}
            errors={errors}
            earlierOrders={editedRecord ? [] : listEarlierOrders(form.shopRecords)}
            onChange={updateDraft}
          >
            <DateField date={draft.date} onChange={(date) => updateDraft({ date })} />
          </OrderFields>
          <CategoryField
            category={draft.category}
            onChange={(category) => updateDraft({ category })}
          />
          <TextField
            field="note"
            multiline
            initialText={draft.note}
            error={errors.note}
            onChangeText={(note) => updateDraft({ note })}
            onFocusChange={trackNoteFocus}
          />
          {editedRecord && (
            <Button
              variant="destructive"
              icon="trash-outline"
              label={t("record.delete")}
              onPress={form.deleteRecord}
            />
          )}
        </ScrollView>
        <BottomBar>
          {form.hasWriteFailed && <NoticeBar message={t("record.writeFailed")} />}
          <Button label={t("record.save")} isBusy={form.isSaving} onPress={form.saveDraft} />
        </BottomBar>
      </ScreenContainer>
      {discardGuard.isConfirming && (
        <ConfirmDialog
          icon="create"
          title={t("record.discardTitle")}
          message={t("record.discardMessage")}
          confirmAction={{ label: t("record.discard"), onPress: discardGuard.discardChanges }}
          dismissLabel={t("record.keepEditing")}
          onDismiss={discardGuard.keepEditing}
        />
      )}
    </KeyboardAvoidingContainer>
  );
}
