import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import type { DraftErrors, RecordDraft } from "@/domain/diary/recordDraft";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatYen } from "@/i18n/formatNumbers";

import SuggestionChips from "./SuggestionChips";
import TextField from "./TextField";

type Props = {
  draft: RecordDraft;
  errors: DraftErrors;
  earlierOrders: LunchRecord[];
  onChange: (changes: Partial<RecordDraft>) => void;
  /** The field that shares a row with the price. */
  children: ReactNode;
};

function formatOrder({ menu, price }: LunchRecord): string {
  return price === null ? menu : `${menu} · ${formatYen(price)}`;
}

export default function OrderFields({
  draft,
  errors,
  earlierOrders,
  onChange,
  children,
}: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  // The inputs are uncontrolled, so filling them in remounts them under a new key.
  const [fillCount, setFillCount] = useState(0);

  function fillOrder({ menu, price, category }: LunchRecord): void {
    onChange({ menu, priceText: String(price ?? ""), category });
    setFillCount(fillCount + 1);
  }

  return (
    <>
      <View>
        <TextField
          key={fillCount}
          field="menu"
          initialText={draft.menu}
          error={errors.menu}
          onChangeText={(menu) => onChange({ menu })}
        />
        <SuggestionChips records={earlierOrders} formatLabel={formatOrder} onSelect={fillOrder} />
      </View>
      <View className={`gap-3 ${hasLargeText ? "" : "flex-row"}`}>
        <View className={hasLargeText ? "" : "flex-1"}>
          <TextField
            key={fillCount}
            field="price"
            prefix="¥"
            inputMode="numeric"
            initialText={draft.priceText}
            error={errors.priceText}
            onChangeText={(priceText) => onChange({ priceText })}
          />
        </View>
        <View className={hasLargeText ? "" : "min-w-40 flex-1"}>{children}</View>
      </View>
    </>
  );
}
