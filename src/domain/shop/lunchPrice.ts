import { normalizeWidth } from "@/lib/text";

const LUNCH_LABEL = "(?:ランチ|lunch|昼)";
const DINNER_LABEL = "(?:デ[ィイ]ナ[ー-]?|dinner|夜|通常)";
const ANY_LABEL = `(?:${LUNCH_LABEL}|${DINNER_LABEL}|宴会|コース|party|パーティー?|カフェ|モーニング|朝食?)`;

/** One amount or a range. Captures its one or two numbers. Excludes discounts and surcharges. */
const AMOUNT =
  "(?<![\\d+])(\\d{3,6})円?(?:(?:[~ー-]|から)(\\d{3,6})円?)?(?!\\d|円?(?:引|割|増|off|年|名|席))";
/** What may stand between a label and its amount without changing the meaning. */
const CONNECTOR = `(?:[・/&]${ANY_LABEL})*(?:限定|コース|セット|メニュー|ビュッフェ|バイキング|食べ放題)*(?:\\):?|[:(/は])?(?:大人)?~?`;

const NOISE_PATTERN = /\(税[込抜別]\)|平均|予算|タイム|程度|前後|[約時¥\s]|,(?=\d{3})/g;
const STARTS_WITH_LABEL_PATTERN = new RegExp(`^\\D*${ANY_LABEL}`);
const ENDS_WITH_LABEL_PATTERN = new RegExp(`\\d円?~?\\(?${ANY_LABEL}\\D*$`);
const UNLABELED_AMOUNT_PATTERN = new RegExp(`^~?${AMOUNT}~?$`);

type PricePatterns = { labelFirst: RegExp; labelLast: RegExp };

function buildPricePatterns(label: string): PricePatterns {
  return {
    labelFirst: new RegExp(`${label}${CONNECTOR}${AMOUNT}`),
    labelLast: new RegExp(`${AMOUNT}~?\\(?${label}(?:[)/、・]|$)`),
  };
}

const LUNCH_PATTERNS = buildPricePatterns(LUNCH_LABEL);
const DINNER_PATTERNS = buildPricePatterns(DINNER_LABEL);

function normalizeBudgetText(text: string): string {
  return normalizeWidth(text)
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, "$1/")
    .replace(/[【[]/g, "(")
    .replace(/[】\]]/g, ")")
    .replace(NOISE_PATTERN, "");
}

/** A range gives its midpoint, rounded to ¥10. A single bound gives that bound. */
function toPrice(amountMatch: RegExpExecArray | null): number | null {
  if (!amountMatch) return null;
  const [, lowerBound, upperBound] = amountMatch;
  if (!upperBound) return Number(lowerBound);
  return Math.round((Number(lowerBound) + Number(upperBound)) / 2 / 10) * 10;
}

/**
 * In "980円(ランチ)5000円(ディナー)" and in "(ディナー)5000円(ランチ)980円" the lunch label stands
 * between two amounts. The start or end of the text tells which side its labels refer to; if
 * neither does, the price is unknown.
 */
function findLabeledPrice(budgetText: string, patterns: PricePatterns): number | null {
  const priceAfterLabel = toPrice(patterns.labelFirst.exec(budgetText));
  const priceBeforeLabel = toPrice(patterns.labelLast.exec(budgetText));

  if (priceBeforeLabel === null || STARTS_WITH_LABEL_PATTERN.test(budgetText)) {
    return priceAfterLabel;
  }
  if (priceAfterLabel === null || ENDS_WITH_LABEL_PATTERN.test(budgetText)) {
    return priceBeforeLabel;
  }
  return null;
}

/** The amount in yen that free text labels as lunch, or null. */
export function parseLunchPrice(text: string): number | null {
  return findLabeledPrice(normalizeBudgetText(text), LUNCH_PATTERNS);
}

/** The amount in yen that a dinner budget field labels as dinner, or holds with no label. */
export function parseDinnerPrice(text: string): number | null {
  const budgetText = normalizeBudgetText(text);
  return (
    toPrice(UNLABELED_AMOUNT_PATTERN.exec(budgetText)) ??
    findLabeledPrice(budgetText, DINNER_PATTERNS)
  );
}
