const letterValues: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100, D: 500, M: 1000 };

/** The source of a pattern for a Roman numeral. Short ones with C, D or M are initialisms: "CV", "DC", "MIX". */
export const ROMAN = String.raw`(?=[IVXL]|[CDM][IVXLCDM]{3})M{0,2}(?:C[DM]|D?C{0,3})(?:X[LC]|L?X{0,3})(?:I[VX]|V?I{0,3})(?![IVXLCDM])`;

/** Numerals that are more often a size, a chromosome or a name. */
export const seldomNumeral = /^(?:X{0,2}L|XXX|L[IVX]|LIV)$/;

export function valueOfRoman(roman: string): number {
  const values = Array.from(roman, (letter) => letterValues[letter] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}
