/** The text of one illustrated technique. */
export type GuideEntry = {
  /** Names the variation that is drawn, such as "Armbar from mount". */
  title: string;
  /** One sentence. */
  summary: string;
  /** One per drawing, addressed to the figure in white. */
  captions: readonly string[];
  keyDetails: readonly string[];
  commonMistakes: readonly string[];
  /** Present for every submission. */
  safety?: string;
};
