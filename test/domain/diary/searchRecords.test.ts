import { searchRecords } from "@/domain/diary/searchRecords";

import { buildRecord } from "../../support/builders";

const RECORD = buildRecord({ menu: "味噌ラーメン", shopName: "Noodle Bar", note: "100% (大盛り)" });

test.each(["らーめん", "ﾗｰﾒﾝ", "ＮＯＯＤＬＥ", "noodlebar", "100% (", "味噌　bar", " "])(
  "finds the record by %j",
  (query) => {
    expect(searchRecords([RECORD], query)).toHaveLength(1);
  },
);

test.each(["うどん", "味噌 うどん", ".*", "メンnoodle"])(
  "does not find the record by %j",
  (query) => {
    expect(searchRecords([RECORD], query)).toEqual([]);
  },
);
