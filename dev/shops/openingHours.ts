type HoursText = { open: string; closed: string };

/** Each schedule as Hot Pepper (A) and Gurunavi (B) would write it. */
export const OPENING_HOURS = {
  daily: {
    A: {
      open: "月～日、祝日、祝前日: 11:00～15:00 （料理L.O. 14:30 ドリンクL.O. 14:30）17:30～22:00 （料理L.O. 21:30）",
      closed: "なし",
    },
    B: { open: "月～日 11:00～15:00(L.O.14:30)、17:30～22:00(L.O.21:30)", closed: "無" },
  },
  weekdays: {
    A: {
      open: "月～金、祝前日: 11:30～14:30 （料理L.O. 14:00）17:00～23:00 （料理L.O. 22:00 ドリンクL.O. 22:30）土: 17:00～22:00",
      closed: "日、祝日",
    },
    B: {
      open: "月～金 ランチ：11:30～14:30(L.O.14:00)\n月～土 ディナー：17:00～23:00",
      closed: "毎週日曜日 祝日",
    },
  },
  allDay: {
    A: {
      open: "月～金、祝前日: 10:00～22:00 （料理L.O. 21:30）土、日、祝日: 9:00～21:00",
      closed: "年中無休",
    },
    B: { open: "月～金 10:00～22:00(L.O.21:30)\n土・日・祝 9:00～21:00", closed: "年中無休" },
  },
  fromNoon: {
    A: { open: "火～日、祝日: 12:00～15:0018:00～22:00", closed: "月" },
    B: { open: " 12:00～15:00、18:00～22:00", closed: "毎週月曜日" },
  },
  weekends: {
    A: {
      open: "月～金、祝前日: 17:00～翌0:00 （料理L.O. 23:00）土、日、祝日: 11:30～15:0017:00～23:00",
      closed: "不定休",
    },
    B: {
      open: "月～金 17:00～24:00\n土・日・祝 11:30～15:00、17:00～23:00",
      closed: "不定休日あり",
    },
  },
  freeText: {
    A: { open: "11時頃～売り切れ次第終了", closed: "" },
    B: { open: "", closed: "" },
  },
} satisfies Record<string, { A: HoursText; B: HoursText }>;
