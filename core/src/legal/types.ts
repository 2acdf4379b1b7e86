export interface LegalText {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
