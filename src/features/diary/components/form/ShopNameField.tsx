import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import type { DraftError, RecordDraft } from "@/domain/diary/recordDraft";
import { suggestTypedShops } from "@/domain/diary/shopVisits";
import { useDiaryStore } from "@/providers/storeHooks";

import SuggestionChips from "./SuggestionChips";
import TextField from "./TextField";

type Props = {
  shopName: string;
  error: DraftError | undefined;
  onChange: (changes: Partial<RecordDraft>) => void;
};

export default function ShopNameField({ shopName, error, onChange }: Props): ReactNode {
  const records = useDiaryStore((state) => state.records);
  // The input is uncontrolled, so filling it in remounts it under a new key.
  const [fillCount, setFillCount] = useState(0);
  const suggestions = suggestTypedShops(records, shopName).filter(
    (record) => record.shopName !== shopName,
  );

  function fillShop(record: LunchRecord): void {
    onChange({ shopName: record.shopName, category: record.category });
    setFillCount(fillCount + 1);
  }

  return (
    <View>
      <TextField
        key={fillCount}
        field="shop"
        initialText={shopName}
        error={error}
        onChangeText={(text) => onChange({ shopName: text })}
      />
      <SuggestionChips
        records={suggestions}
        formatLabel={(record) => record.shopName}
        onSelect={fillShop}
      />
    </View>
  );
}
