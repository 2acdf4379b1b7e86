import type { Tables } from '../tables.ts';

export const PEPTIDES: Tables = {
  peptide: `
    Palmitoyl Tetrapeptide-7 | 4
    Acetyl Hexapeptide-8 | 4 | | Argireline
    Palmitoyl Tripeptide-1 | 4
    Palmitoyl Oligopeptide | 3
    Palmitoyl Hexapeptide-12 | 3
    Palmitoyl Tripeptide-5 | 3
    Acetyl Dipeptide-1 Cetyl Ester | 3 | soothing
    Acetyl Octapeptide-3 | 3
    Dipeptide-2 | 3
    Dipeptide Diaminobutyroyl Benzylamide Diacetate | 2
    Palmitoyl Tripeptide-38 | 2
    Palmitoyl Pentapeptide-4 | 2 | | Matrixyl
    Copper Tripeptide-1 | 2 | | GHK-Cu
    sh-Oligopeptide-1 | 2 | | EGF; Epidermal Growth Factor
    sh-Oligopeptide-2 | 2
    sh-Polypeptide-1 | 2
    sh-Polypeptide-9 | 2
    sh-Polypeptide-11 | 2
    Tetradecyl Aminobutyroylvalylaminobutyric Urea Trifluoroacetate | 2
    Tetrapeptide-21 | 2
    Acetyl Tetrapeptide-5 | 2
    Copper Palmitoyl Heptapeptide-14 | 2
    Acetyl Tetrapeptide-2 | 2
    Tripeptide-1 | 2
    Hexapeptide-11 | 2
    Trifluoroacetyl Tripeptide-2 | 2
    Palmitoyl Tripeptide-8 | 1 | soothing
    Hexapeptide-9 | 1
    Nonapeptide-1 | 1
    Acetylarginyltryptophyl Diphenylglycine | 1
  `,
};
