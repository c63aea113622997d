import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import Chip from "@/ui/Chip";
import Icon from "@/ui/Icon";

type Props = {
  records: LunchRecord[];
  formatLabel: (record: LunchRecord) => string;
  onSelect: (record: LunchRecord) => void;
};

/** Earlier records that fill in a field with one tap. */
export default function SuggestionChips({ records, formatLabel, onSelect }: Props): ReactNode {
  if (records.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -mb-1 mt-1"
      contentContainerClassName="gap-2 px-4"
    >
      {records.map((record) => (
        <Chip key={record.id} label={formatLabel(record)} onPress={() => onSelect(record)}>
          <Icon name="refresh" size={15} />
        </Chip>
      ))}
    </ScrollView>
  );
}
