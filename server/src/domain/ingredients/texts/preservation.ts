const PRESERVATIVES = `
  Phenoxyethanol | | The commonest preservative. The EU limit is 1%, so whatever follows it in a list is usually under 1% too. | Well tolerated, and allergy is rare. It briefly stings some very sensitive skin.
  Potassium Sorbate | | A food preservative that stops mould and yeast in mildly acidic products. | It can cause a brief flush that is not an allergy. True allergy is uncommon.
  Sorbic Acid | | A food preservative, first found in rowan berries, that stops mould and yeast. | It can cause a brief flush or sting. True allergy is uncommon.
  Sodium Benzoate | | A food preservative that works in mildly acidic products. | It can cause a brief flush, and is an occasional allergen.
  Benzoic Acid | | A preservative against yeast and mould, also found in berries and balsams. | It can cause a brief flush, and is an occasional allergen.
  Chlorphenesin | | A preservative that usually backs up phenoxyethanol. The EU limit is 0.3%. | It can sting sensitive skin. Allergy is rare.
  Benzyl Alcohol | | A preservative with a faint scent, also found in flower oils. It is not a drying alcohol. | Allergy is uncommon.
  Dehydroacetic Acid; Sodium Dehydroacetate | | A mild preservative against mould and yeast, common in natural ranges. | Seldom irritates or causes allergy.
  Methylparaben; Sodium Methylparaben | | A long-used, effective preservative, and among the least allergenic. | Its hormonal activity is extremely weak, and EU reviews have found no concern at the permitted 0.4%.
  Ethylparaben | | A short-chain paraben, usually paired with methylparaben. | Allergy is uncommon, and EU reviews have found no concern at the permitted 0.4%.
  Propylparaben; Sodium Propylparaben; Butylparaben | | A longer-chain paraben, effective against mould. | Allergy is uncommon. Because of weak hormonal activity in laboratory tests, the EU limits it to 0.14%.
  Isobutylparaben; Isopropylparaben; Benzylparaben; Phenylparaben; Pentylparaben | | One of five little-used parabens that the EU withdrew in 2014. | Nobody supplied the data needed to assess it, which is not the same as evidence of harm.
  Methylisothiazolinone | | A preservative that works in tiny amounts, known in clinics as MI. | A leading cause of contact allergy. Once sensitised, people react to traces, even in paint.
  Methylchloroisothiazolinone | | A potent preservative, used with methylisothiazolinone as MCI/MI. | A strong and frequent allergen.
  Benzisothiazolinone; Octylisothiazolinone | | An industrial preservative, found in paints and detergents. | A strong allergen, which can cross-react with methylisothiazolinone.
  Formaldehyde; Methylene Glycol | | A preservative and hardener, now mostly met in nail and hair-straightening products. | A strong allergen and irritant, and its vapour is a carcinogen.
  DMDM Hydantoin | | Preserves a product by slowly releasing traces of formaldehyde. | The amounts are small, but enough to cause a rash in sensitised people.
  Diazolidinyl Urea | | A broad preservative that releases traces of formaldehyde. It does not moisturise as urea does. | A well-known allergen, both itself and through the formaldehyde.
  Imidazolidinyl Urea | | An antibacterial preservative, and one of the weaker formaldehyde releasers. | A recognised allergen, though less so than diazolidinyl urea.
  Quaternium-15 | | The preservative that releases the most formaldehyde. The polyquaterniums are unrelated. | A frequent cause of contact allergy.
  Sodium Hydroxymethylglycinate | | A preservative made from glycine and formaldehyde, which it releases again. | An occasional allergen. The EU caps the formaldehyde that it may release.
  2-Bromo-2-Nitropropane-1,3-Diol | | Bronopol, an antibacterial preservative that releases some formaldehyde. | A recognised allergen, both itself and through the formaldehyde.
  5-Bromo-5-Nitro-1,3-Dioxane | | A relative of bronopol that preserves shampoos and washes. | It can release a little formaldehyde.
  Methenamine; Benzylhemiformal | | A seldom-used preservative that works by releasing formaldehyde. | It can cause a rash in sensitised people.
  Iodopropynyl Butylcarbamate | | A potent preservative against mould, known in clinics as IPBC. | A recognised allergen. Because it holds iodine, the EU keeps it out of lip products and body lotions.
  Methyldibromo Glutaronitrile | | A preservative that was widely used in the 1990s. | It caused so much allergy that no acceptable level could be found.
  Chloroacetamide | | An old preservative, now seldom used. | A strong allergen, which also affected fertility in animal studies.
  Chlorhexidine Digluconate; Chlorhexidine; Chlorhexidine Dihydrochloride | | A medical antiseptic, used in small amounts as a preservative. | Allergy is uncommon, but can be immediate and severe. If you have it, tell anyone who treats you.
  Benzalkonium Chloride | | An antiseptic and preservative, common in wipes and eye drops. | It irritates readily, and is an occasional allergen.
  Polyaminopropyl Biguanide | | An antiseptic that preserves micellar waters and wipes. | An occasional allergen. The EU limits it to 0.1% and keeps it out of sprays.
  Triclosan; Triclocarban | | An antibacterial for soaps and deodorants. For washing, it does no better than plain soap. | Its use is limited over hormonal effects in animals and its persistence in water.
  Chloroxylenol | | An antiseptic in soaps and disinfectants, known in clinics as PCMX. | An occasional allergen, which cross-reacts with chlorocresol.
  p-Chloro-m-Cresol | | Chlorocresol, a preservative found mostly in medicated creams. | An occasional allergen, which cross-reacts with chloroxylenol.
  Glutaral | | Glutaraldehyde, a hospital disinfectant that is seldom used in cosmetics. | A strong allergen and irritant.
  Thimerosal | | A mercury-based preservative, allowed in the EU only in traces in eye products. | It often shows on patch tests, though it is now rarely met.
  Ethylhexylglycerin | | Helps phenoxyethanol work at a lower level, and softens skin a little. | Well tolerated. Allergy is uncommon.
  Caprylyl Glycol | | A softening glycol that weakens microbes, so that less preservative is needed.
  1,2-Hexanediol | | A humectant that also holds back microbes, and often takes the place of a listed preservative.
  Hydroxyacetophenone | | An antioxidant that supports the preservatives and has a mild calming effect.
  Glyceryl Caprylate | | A plant-derived emollient that holds back bacteria and yeast.
  Caprylhydroxamic Acid | | Starves mould of iron, which helps preserve a product at neutral pH. | Usually well tolerated. Allergy has been reported.
  Leuconostoc/Radish Root Ferment Filtrate | | Radish fermented with the bacteria of kimchi, used as a mild natural preservative.
  Phenethyl Alcohol | | A rose-scented compound that helps preserve a product. It is not a drying alcohol. | It seldom causes allergy, though it does add a scent.
  Sodium Levulinate | | A salt made from plant sugars, which helps preserve mildly acidic products.
`;

const STABILISERS = `
  Disodium EDTA | | Binds traces of metal from water and raw materials, which would otherwise spoil the product.
  Tetrasodium EDTA | | Binds metals, which keeps a product stable and helps a cleanser foam in hard water.
  Trisodium EDTA | | Binds traces of metal, protecting a product’s colour and texture.
  Sodium Phytate | | A metal binder from rice bran or maize, used in place of EDTA.
  Phytic Acid | limited | A plant acid that binds metals. In peels it also exfoliates and brightens mildly.
  Trisodium Ethylenediamine Disuccinate | | A biodegradable metal binder, good at protecting vitamin C from iron and copper.
  Tetrasodium Glutamate Diacetate | | A biodegradable metal binder made from an amino acid.
  Pentasodium Pentetate | | A metal binder related to EDTA, used in traces. | It affected development in animals at high doses by mouth, which is why the EU withdrew it.
  BHT | | A synthetic antioxidant that keeps oils and retinol from spoiling. | Allergy is rare. An EU review found no concern up to 0.8%, far above the usual amount.
  BHA | | Butylated hydroxyanisole, an antioxidant that keeps oils fresh. It is not the exfoliating acid with the same initials. | Used in traces, and an occasional allergen.
  TBHQ | | An antioxidant that keeps oils from going rancid. It does not lighten skin. | An occasional allergen, mostly in lip products.
  Pentaerythrityl Tetra-Di-t-Butyl Hydroxyhydrocinnamate | | A large antioxidant that protects the product’s oils and colour, and is not absorbed.
  Sodium Metabisulfite; Potassium Metabisulfite | | Mops up oxygen, which stops a product from browning. | A recognised contact allergen. Avoid it if you react to sulfites.
  Sodium Sulfite; Sodium Bisulfite | | A sulfite that protects easily oxidised ingredients. | Avoid it if you react to sulfites.
  Propyl Gallate; Octyl Gallate; Dodecyl Gallate | | An antioxidant that keeps fats from going rancid. | A recognised allergen, most often in lip products.
  Benzophenone-1; Benzophenone-2 | | Absorbs UV to protect the product’s colour and scent, not your skin. | An occasional allergen, under review in the EU for hormonal activity.
  Citric Acid | | Sets a product’s pH near the skin’s own. It is an AHA, but seldom present at a strength that exfoliates.
  Sodium Citrate | | The salt of citric acid, which holds a product’s pH steady.
  Sodium Hydroxide | | An alkali that sets the pH. It is used up in doing so, and none remains as lye.
  Potassium Hydroxide | | An alkali that sets the pH or, beside fatty acids in a cleanser, turns them into soap.
  Tromethamine | | A mild alkali that sets gels and holds their pH.
  Aminomethyl Propanol | | An alkali that sets gels and tempers acids.
  Triethanolamine | | An alkali that sets gels and helps creams emulsify. | An occasional allergen. The EU sets purity limits so that it cannot form nitrosamines.
  Disodium Phosphate | | A buffer salt that holds a product’s pH steady.
  Boric Acid; Sodium Borate | | A boron compound, once common as a buffer and in cold creams. | It affected reproduction in animals at high doses. Keep it off broken skin.
`;

export const PRESERVATION = PRESERVATIVES + STABILISERS;
