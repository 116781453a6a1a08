/** Words that say little about which place is meant. All are folded. */

const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

/** People add these and leave them out freely. */
export const LINKING_WORDS = wordSet(`
  the of and in at on near de du des la le les l d et del el los las y da do dos das di della
  der die am im an`);

/** These name a type of place, and a name is often typed without them. */
export const TYPE_WORDS = wordSet(`
  mount mountain mountains lake city national park international airport museum hotel restaurant cafe
  street road avenue boulevard square rue chemin place calle avenida bulevar camino plaza via strasse
  улица проспект переулок кошеси дангылы ulitsa prospekt pereulok koshesi dangyly`);

/** These start the part of an address that is inside the building, which no map holds. */
export const UNIT_WORDS = wordSet(`
  apt apartment flat unit suite floor ap apto apartamento piso appt appartement etage кв квартира офис`);

/** The words of a group stand for each other. */
const SYNONYMS = `
  st saint, st street, st sankt, ste sainte, sta santa, mt mount, mt mont, ft fort, rd road,
  av ave avenue, av avda avenida, bd blvd boulevard, bv bvar br bulevar, dr drive, dr doctor, ln lane,
  sq square, pl place, pl plaza, pl platz, hwy highway, str strasse, ch chemin, rte route, imp impasse,
  cno camino, gral general, pte presidente, intl international, centre center, harbour harbor,
  ул улица, пр просп проспект, пер переулок, мкр микрораион, ul ulitsa, pr prospekt`
  .split(',')
  .map((group) => [...wordSet(group)]);

const SYNONYMS_BY_WORD = new Map(
  SYNONYMS.flat().map((word) => [
    word,
    SYNONYMS.filter((group) => group.includes(word))
      .flat()
      .filter((other) => other !== word),
  ]),
);

export const synonymsOf = (word: string): readonly string[] => SYNONYMS_BY_WORD.get(word) ?? [];
