/** Writes addresses the way their country does. */

/** ISO codes of the countries that put the house number before the street. */
const NUMBER_FIRST = new Set(
  'AU CA DZ FR GB GH HK IE IL IN JM KE LK LU MA MC MY NG NZ PH PK SA SG SN TH TN US VN ZA'.split(
    ' ',
  ),
);

/** "11 Rue du Gabian", "Städtle 5". The number leads where the country is unknown. */
export function streetLine(street: string, houseNumber?: string, countryCode?: string): string {
  if (!houseNumber) return street;
  const numberFirst = !countryCode || NUMBER_FIRST.has(countryCode.toUpperCase());
  return numberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}

/** Joins the parts that are known, each once. */
export const addressLine = (...parts: (string | undefined)[]): string =>
  [...new Set(parts)].filter(Boolean).join(', ');
