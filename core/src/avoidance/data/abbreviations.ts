/** Short forms and trade names on patch-test reports and in forums. No label is read by them. */
export const ABBREVIATIONS = `
  Methylisothiazolinone | MI; MIT
  Methylchloroisothiazolinone | MCI; MCIT; CMI; CMIT
  Benzisothiazolinone | BIT
  Octylisothiazolinone | OIT
  Iodopropynyl Butylcarbamate | IPBC
  Methyldibromo Glutaronitrile | MDBGN; MDGN
  Quaternium-15 | Q-15; Quat-15; Dowicil 200
  DMDM Hydantoin | DMDM; DMDMH; Glydant
  Diazolidinyl Urea | DU; DIAZ; Germall II; Germall
  Imidazolidinyl Urea | IU; IMID; Germall 115; Germall
  2-Bromo-2-Nitropropane-1,3-Diol | BNPD
  Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde | HICC
  Butylphenyl Methylpropional | BMHCA
  Tetramethyl Acetyloctahydronaphthalenes | OTNE
  Linalool | Lin-OOH
  Limonene | Lim-OOH
  Melaleuca Alternifolia Leaf Oil | TTO
  Benzalkonium Chloride | BAK; BAC; BZK; BKC
  Chloroxylenol | PCMX
  p-Chloro-m-Cresol | PCMC
  Polyaminopropyl Biguanide | PHMB
  Ethylhexylglycerin | EHG
  Sodium Metabisulfite | SMB; SMBS
  Propylene Glycol | PG
  Butylene Glycol | BG
  Isopropyl Myristate | IPM
  Isopropyl Palmitate | IPP
  Isopropyl Alcohol | IPA
  Caprylic/Capric Triglyceride | CCT; MCT
  Ascorbic Acid | LAA
  Magnesium Ascorbyl Phosphate | MAP
  Sodium Ascorbyl Phosphate | SAP
  Tetrahexyldecyl Ascorbate | THD; THDA
  Salicylic Acid | SA
  Ammonium Laureth Sulfate | ALES
  Sodium Lauryl Sulfoacetate | SLSA
  Diethyl Phthalate | DEP
  Dibutyl Phthalate | DBP
  Diethylamino Hydroxybenzoyl Hexyl Benzoate | DHHB
  Methylene Bis-Benzotriazolyl Tetramethylbutylphenol | MBBT; Tinosorb
  Tris-Biphenyl Triazine | Tinosorb A2B; Tinosorb
  Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine | BEMT; Tinosorb
  Sorbitan Sesquioleate | SSO
  Sorbitan Oleate | SMO
  Cocamidopropyl Betaine | CAPB
  Oleamidopropyl Dimethylamine | OAPDMA
  Cocamide DEA | CDEA; cocamide diethanolamine
  Triethanolamine | TEA
  Sodium Lauryl Sulfate | SDS
  Ammonium Lauryl Sulfate | ALS
  Sodium Coco-Sulfate | SCS
  Sodium Cocoyl Isethionate | SCI
  Benzophenone-3 | BP-3; BZ-3; BZP-3; 2-hydroxy-4-methoxybenzophenone
  Benzophenone-4 | BP-4; BZ-4; BZP-4
  Ethylhexyl Methoxycinnamate | OMC; EHMC
  Butyl Methoxydibenzoylmethane | BMDBM; Parsol 1789
  Terephthalylidene Dicamphor Sulfonic Acid | Mexoryl
  Drometrizole Trisiloxane | Mexoryl
  Methoxypropylamino Cyclohexenylidene Ethoxyethylcyanoacetate | Mexoryl
  Diethylhexyl Butamido Triazone | Uvasorb HEB
  4-Methylbenzylidene Camphor | 4-MBC
  p-Phenylenediamine | PPD; PPDA
  Toluene-2,5-Diamine Sulfate | PTD; PTDS; TDA
  Toluene-2,5-Diamine | PTD; TDA
  Ammonium Persulfate | APS
  Hydroxypropyl Methacrylate | HPMA
  Methyl Methacrylate | MMA
  Ethyl Acrylate | EA
  Isobornyl Acrylate | IBOA
  Ethyl Cyanoacrylate | ECA
  Tosylamide/Formaldehyde Resin | TSFR; TSF resin
  CI 75470 | E120
  Cyclotetrasiloxane | D4
  Cyclopentasiloxane | D5
  Cyclohexasiloxane | D6
  Hydroxypinacolone Retinoate | HPR
  Tranexamic Acid | TXA
  PTFE | Teflon
  Adapalene | Differin
  Tretinoin | Retin-A; tret
`;
