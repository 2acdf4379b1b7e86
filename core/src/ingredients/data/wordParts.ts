/** The roots and prefixes from which chemical names are put together. */
export const ROOTS = `
  mono di tri tetra penta hexa hepta octa nona deca bi bis tris sesqui poly oligo iso neo cyclo
  cross co de dehydro anhydro per pyro meta ortho para alpha beta gamma delta epsilon lyso exo
  meth eth prop but pent hex hept oct non dec undec dodec eicos docos cos triacont amyl allyl vinyl
  acet acetyl acryl acyl adip alk alkyl arach azel behen benz brass butyr capr caproyl carb carbox
  cet cetear citr coc coco eruc form fumar glyc glycer glycid glut gluc glucur isethion itacon lact
  laur linol linolen mal male malon myr myrist ole olefin oliv oxal palm palmit pelargon pival
  propion ricin sebac stear succin tartr valer trimellit phthal terephthal salicyl cinnam gall ferul
  amid amido amin amino imid imin ampho ammon azol aryl brom chlor cyan fluor hydr hydrox iod ket
  nitr ox oxy phen phosph phosphatid sulf sulfo thio styr tolu naphth xyl ureth ur pyrrolid piperid
  monium alkonium quaternium betaine sultaine lactone aldehyde polymer mer ester ether glycol
  sil silic silox siloxy silsesqui methicon silyl
  sorb sorbit sorbitan erythr mann malt sucr fruct galact rib sacchar dextr cellul starch glucan
  algin chit hyaluron inul pect xanth trehal arab rhamn
  alan argin aspart cyst histid leuc lys methion prol sarcos ser taur threon tyros val carnit peptide
  ascorb tocopher retin panthen pantothen nicotin pyridox cholest ster sterol phyt sphing cer lan
  squal paraffin lecithin lipid abiet ros menth geran linal citronell terpin born eugen anis vanill
  hydroxy carboxy nitril cholesteryl lignocer oat lacc rutin trimethylol fuc xylit ceteth laureth pareth montan coconut
  tallow soy sunflower seed shea butter almond avocad babassu castor cocoa cotton jojob kernel rape
  macadami meadowfoam rice bran wheat germ apricot sesam hemp mango argan canol safflower beeswax
`;

/** What joins and ends them. */
export const ENDINGS = `
  a e i o s al am ar an ane ate ates ene en ic id ide ides in ine ite ium oate oic ol one on ose oside
  oyl yl ylene ylidene
`;

/** Whole words of chemical names that neither the catalogue nor the roots supply. */
export const WORDS = `
  acid acids lithium barium strontium ferric ferrous iron zinc silicon selenium germanium chromium
  peg ppg pg mea dea tea mipa tipa amp ampd vp va ma pvm hdi ipdi smdi tdi tmp sh rh se hcl
  hydrogenated hydrolyzed acetylated hydroxylated sulfated oxidized modified maleated saponified
  dimer resin nylon poloxamer fatty vegetable unsaponifiables hydrocarbons guar
  ferment filtrate lysate lees culture conditioned media
  aspergillus bifidobacterium candida bombicola lactis acidophilus monascus pichia pseudozyma
  rhizopus streptococcus thermophilus vibrio vitreoscilla acetobacter gluconacetobacter kluyveromyces
  aureobasidium pullulans saccharomycopsis schizosaccharomyces sphingomonas zymomonas subtilis
  epicola anhydride isoprene nitrile glycosides isomerized
  dna rna actin fibroin fibronectin gelatin gluten roe sponge membrane
`;
