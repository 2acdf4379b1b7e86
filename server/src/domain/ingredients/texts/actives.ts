const VITAMINS = `
  Retinol | strong | Skin turns it into retinoic acid, which speeds renewal and builds collagen. It softens lines and uneven tone over three to six months. | Dryness and peeling are common at first, so start on two or three nights a week. The EU limit for the face is 0.3%.
  Retinal | moderate | One step closer to retinoic acid than retinol is, so it works at lower strengths, on both lines and spots. | Dryness and peeling are common at first, so start on two or three nights a week.
  Retinyl Palmitate | limited | A storage form of vitamin A, three steps from the active one. It is much weaker than retinol, and often only a trace. | Seldom irritates.
  Retinyl Acetate; Retinyl Linoleate | limited | An ester of vitamin A, more stable than retinol and much weaker. | Seldom irritates.
  Retinyl Propionate | limited | A gentle ester of vitamin A, with some evidence on fine lines when paired with niacinamide. | Irritates less than retinol.
  Hydroxypinacolone Retinoate | limited | An ester of retinoic acid that needs no conversion by the skin, according to its maker. Independent trials are few. | Tends to irritate less than retinol, but start slowly.
  Retinyl Retinoate | limited | Retinol joined to retinoic acid. Small trials found that it softened fine lines. | Tends to irritate less than retinol, but start slowly.
  Tretinoin | strong | Retinoic acid itself, a medicine, and the best-proven treatment for both acne and sun-aged skin. | Expect dryness and peeling for some weeks, and follow your prescriber’s advice.
  Isotretinoin | strong | A retinoid medicine that unblocks pores. The gel is far milder than the tablets. | Expect dryness at first, and follow your prescriber’s advice.
  Adapalene | strong | A retinoid medicine that clears and prevents blocked pores over about 12 weeks. The US sells 0.1% over the counter. | Dryness, and sometimes more spots, are common in the first month.
  Tazarotene | strong | A potent retinoid medicine for acne, psoriasis and sun damage. | Among the most irritating retinoids. It must not be used in pregnancy.
  Trifarotene | strong | A selective retinoid medicine for acne on the face, chest and back. | Expect dryness at first, and follow your prescriber’s advice.
  Ascorbic Acid | strong | Pure vitamin C. At about 10 to 20% it limits sun damage, fades marks and supports collagen; a trace only protects the formula. | Strong serums are acidic and can sting. One that has turned brown has lost its strength.
  Tetrahexyldecyl Ascorbate; Ascorbyl Tetraisopalmitate | limited | An oil-soluble vitamin C that absorbs well and needs no acidity. Small studies suggest a more even tone.
  Ascorbyl Palmitate | limited | A fatty form of vitamin C, mostly there to keep the product’s oils fresh.
  Ascorbyl Glucoside | limited | Vitamin C bound to glucose, which keeps it stable until the skin releases it. It brightens gradually.
  Magnesium Ascorbyl Phosphate | limited | A stable, non-acidic vitamin C, which faded dark patches in small studies at about 10%.
  Sodium Ascorbyl Phosphate | moderate | A stable, non-acidic vitamin C. At about 5% it also reduced spots in small trials.
  3-O-Ethyl Ascorbic Acid; 2-O-Ethyl Ascorbic Acid | limited | A stable vitamin C that absorbs readily, used to even out tone. | Can tingle at high strengths. Allergy has been reported, rarely.
  Aminopropyl Ascorbyl Phosphate | limited | A stable, water-soluble vitamin C, with evidence mostly from its maker.
  Sodium Ascorbate; Calcium Ascorbate | limited | A non-acidic salt of vitamin C. It is gentle, but fades quickly in water and absorbs poorly.
  Ascorbyl Tocopheryl Maleate | limited | Vitamins C and E joined in one antioxidant molecule.
  Ascorbyl Methylsilanol Pectinate | limited | Vitamin C held in a complex of pectin and silicon, used in small amounts as an antioxidant.
  Niacinamide | strong | Vitamin B3. At 2 to 5% it strengthens the barrier, evens tone, calms redness and reduces oiliness. | Well tolerated. At 10% or more some people flush or sting.
  Tocopherol | moderate | Vitamin E, the skin’s main fat-soluble antioxidant. Small amounts keep a product’s oils from going rancid. | Well tolerated. Allergy is rare, considering how widely it is used.
  Tocopheryl Acetate | limited | A stable form of vitamin E. Skin converts only a little of it into the active form. | Well tolerated. Allergy is rare.
  Biotin | limited | Vitamin B7. There is little sign that it does anything when applied to skin.
  Cholecalciferol; Ergocalciferol | limited | Vitamin D. Its relatives treat psoriasis, but it has little evidence as a cosmetic. | It seldom irritates.
  Phytonadione | limited | Vitamin K1, once used for bruises and dark circles. | It can cause an allergy that would rule out vitamin K as a medicine.
`;

const EXFOLIANTS = `
  Glycolic Acid | strong | The smallest and most penetrating AHA. At 5 to 10% and a low pH it smooths texture and fades sun damage. | The AHA most likely to sting or peel. Build up slowly, and not on the same night as a retinoid.
  Lactic Acid | strong | An AHA that both exfoliates and hydrates, from about 5%. Near the end of a list it only sets the pH. | Gentler than glycolic acid, but it can sting at exfoliating strengths.
  Mandelic Acid | moderate | A large AHA that enters skin slowly, which suits spots and uneven tone on reactive or darker skin. | Among the gentler acids, though it can still dry or tingle.
  Malic Acid | limited | A fruit AHA, usually a minor partner to glycolic or lactic acid, or there to set the pH.
  Tartaric Acid | limited | An AHA from grapes, mostly used to hold an acid blend at the right pH.
  Ammonium Glycolate | moderate | Partly neutralised glycolic acid, which exfoliates more slowly and stings less.
  Ammonium Lactate | strong | Neutralised lactic acid. At about 12% it is a standard treatment for rough, scaly skin. | Stings cracked or freshly shaved skin.
  Salicylic Acid | strong | An oil-soluble acid that clears pores from within, at 0.5 to 2%. Smaller amounts act as a preservative. | Can dry or peel. Take care if aspirin gives you a reaction. Up to 2% on the face is generally accepted in pregnancy, but peels are not.
  Capryloyl Salicylic Acid | moderate | A fattier salicylic acid, also called LHA, which exfoliates slowly and near the surface. | Gentler than salicylic acid. Allergy has been reported, rarely.
  Betaine Salicylate | limited | Salicylic acid paired with betaine, and about half as strong by weight. | Can dry the skin. Take care if aspirin gives you a reaction.
  Gluconolactone | moderate | A polyhydroxy acid that exfoliates gently and holds water. Small amounts are often part of a preservative blend. | Stings much less than AHAs do.
  Lactobionic Acid; Maltobionic Acid | limited | A large polyhydroxy acid that exfoliates very gently and leaves a hydrating film. | Usually suits sensitive skin.
  Pyruvic Acid | moderate | A fast-acting acid used in clinic peels for acne and sun damage, and in traces in home products. | Stings sharply at peel strengths.
  Trichloroacetic Acid | strong | A caustic acid for medium-depth peels in a clinic. | It can burn and scar. It is not for use at home.
  Papain | limited | An enzyme from papaya that digests the protein holding dead cells together. | Can irritate. Take care if you are allergic to papaya or latex.
  Bromelain | limited | An enzyme from pineapple that loosens dead cells at the surface. | Can irritate. Take care if you are allergic to pineapple.
  Protease; Subtilisin | limited | A protein-digesting enzyme made by fermentation, which loosens dead cells. | Can irritate sensitive skin. Avoid breathing in the powder.
  Lipase | limited | An enzyme that breaks down oil, used in powder cleansers.
`;

const ACNE_AND_TONE = `
  Benzoyl Peroxide | strong | Kills acne bacteria without breeding resistance. 2.5% works about as well as 10%, with less irritation. | Often dries and peels, and it bleaches fabric. Stop if you get swelling or marked itching.
  Azelaic Acid | strong | Treats spots, rosacea and the marks they leave. The trials used 15 to 20%, and cosmetics usually have 10% or less. | Tingling and itching are common at first. It is generally accepted in pregnancy.
  Potassium Azeloyl Diglycinate | limited | A water-soluble relative of azelaic acid, used for oiliness and uneven tone. | Gentler than azelaic acid.
  Sulfur | moderate | An old remedy that dries spots and loosens dead skin, also used for rosacea. | It can dry the skin, and it smells.
  Zinc PCA | limited | Zinc joined to one of the skin’s own humectants, used to reduce shine and spots. | Well tolerated.
  Zinc Gluconate | limited | A mild zinc salt, used to calm skin and reduce oiliness.
  Resorcinol | limited | An old peeling agent, paired with sulfur in US acne products, and also part of hair dyes. | It can irritate or cause allergy. Keep it to small areas of unbroken skin.
  Hypochlorous Acid | limited | A very dilute antiseptic that immune cells also make, used for spots and inflamed skin. | Gentle, but it can inactivate antioxidants applied at the same time.
  Acetyl Glucosamine | moderate | A building block of hyaluronic acid. At 2%, with niacinamide, it faded dark marks in trials. | Well tolerated. It is sometimes made from shellfish.
  Tranexamic Acid | moderate | Quietens the signals that set off pigment after sun or inflammation. At 2 to 5% it helps melasma and marks.
  Alpha-Arbutin | moderate | A sugar-bound relative of hydroquinone that slows pigment production gently. | Well tolerated. The EU limit for face creams is 2%, as it can release traces of hydroquinone.
  Arbutin | moderate | The natural form of arbutin, from bearberry, which slows pigment production. | Well tolerated. The EU limit for face creams is 7%, as it can release traces of hydroquinone.
  Kojic Acid | moderate | Made by fungi, it blocks the enzyme that produces pigment. | It can irritate or cause allergy. The EU limit is 1%, for the face and hands only.
  Kojic Dipalmitate | limited | An oil-soluble form of kojic acid, more stable and less well proven.
  Hexylresorcinol | moderate | Blocks the enzyme that produces pigment, and evened tone in small trials at 0.5 to 1%.
  Phenylethyl Resorcinol | limited | A strong blocker of pigment production in the laboratory, with a few small trials in people. | Allergy has been reported, rarely. Marks return without daily sunscreen.
  4-Butylresorcinol | moderate | Blocks the human pigment enzyme well, and faded melasma in small trials at 0.1 to 0.3%.
  Isobutylamido Thiazolyl Resorcinol | moderate | Designed against the human pigment enzyme. It faded melasma and marks in trials, most of them run by its maker.
  Dimethoxytolyl Propylresorcinol | limited | A pigment blocker modelled on a plant compound, with evidence mostly from its maker.
  Potassium Methoxysalicylate | limited | A relative of salicylic acid, also called 4MSK, approved in Japan for dark spots.
  Diglucosyl Gallic Acid | limited | A stabilised plant acid, used for uneven tone and redness, with evidence from its maker.
  Undecylenoyl Phenylalanine | limited | Blocks a hormone signal that tells cells to make pigment. Small trials used 2%.
  Cysteamine HCl | moderate | An antioxidant that faded melasma in several trials, as a 5% cream washed off after minutes. | It smells of sulfur, and often warms or reddens the skin for a while.
  Hydroquinone | strong | The most effective medicine for melasma and dark patches, at 2 to 4%, in courses of a few months. | Long use can leave a lasting blue-grey stain, so use it under a doctor’s care.
  Tetrahydropyranyloxy Phenol | limited | Deoxyarbutin, a skin lightener that readily breaks down into hydroquinone. | It carries the same concerns as hydroquinone.
  Mercury; Mercurous Chloride; Ammoniated Mercury | | Found in illegal lightening creams, where it blocks pigment. | Mercury passes through the skin and harms the kidneys and nerves. Stop using the product and speak to a doctor.
  Dihydroxyacetone | strong | A small sugar that browns the outermost dead cells within hours. The colour lasts about a week. | The tan gives almost no protection from the sun. Avoid breathing in sprays.
  Erythrulose | moderate | A slower self-tanning sugar, added to make the colour more even and longer lasting.
`;

const SOOTHERS = `
  Allantoin | moderate | Softens rough skin and eases irritation. The US recognises it as a skin protectant from 0.5%.
  Bisabolol | limited | The main calming compound of chamomile, used against redness. | Well tolerated. It has rarely caused allergy, mostly in people who react to the daisy family.
  Dipotassium Glycyrrhizate; Ammonium Glycyrrhizate | limited | A salt from liquorice root that calms redness and irritation.
  Glycyrrhetinic Acid; Stearyl Glycyrrhetinate | moderate | An oil-soluble calming compound from liquorice, used in creams for eczema-prone skin.
  Beta-Glucan; Sodium Carboxymethyl Beta-Glucan | limited | A sugar chain from oats, yeast or mushrooms that holds water and calms the skin.
  Colloidal Oatmeal | strong | Finely milled oats. They ease itching and dryness, and the US recognises them as a skin protectant for eczema. | Well tolerated. Oat allergy is rare, and seen mostly in children with eczema.
  Avena Sativa Kernel Flour | moderate | Oat flour, the name that EU labels give to colloidal oatmeal. It eases itching and dryness. | Well tolerated. Oat allergy is rare, and seen mostly in children with eczema.
  Ectoin | moderate | Made by microbes of salt lakes to hold on to water. It eased dryness and mild eczema in several trials.
  Madecassoside | limited | A purified compound of centella that calms inflammation and supports repair.
  Asiaticoside | limited | A purified compound of centella, studied mostly for wound healing and collagen.
  Asiatic Acid; Madecassic Acid | limited | One of centella’s four active compounds, usually added together for calming and repair.
  Hydroxyphenyl Propamidobenzoic Acid | limited | A synthetic cousin of the anti-itch compounds in oats.
  4-t-Butylcyclohexanol | limited | Dampens the nerve receptor behind stinging and burning in sensitive skin.
  Guaiazulene | limited | A deep blue compound related to one in chamomile oil, used to calm redness.
  Calamine | limited | Zinc oxide tinted with iron oxide, a traditional remedy for itchy, weeping skin. | It can be drying.
  Cannabidiol | limited | A non-intoxicating compound of hemp, with early evidence on inflammation and oiliness.
`;

const AGEING = `
  Caffeine | limited | An antioxidant that narrows small blood vessels, which can reduce puffiness for a few hours.
  Adenosine | moderate | A molecule found in every cell. It softened fine lines in small trials, and South Korea accepts it for that at 0.04%.
  Bakuchiol | limited | A plant compound sold as an alternative to retinol, though it is not a retinoid. One small trial found similar results with less peeling. | Usually gentle. It has not been studied in pregnancy.
  Ergothioneine | limited | A stable antioxidant from mushrooms, which skin cells actively take up.
  Ubiquinone | limited | Coenzyme Q10, an antioxidant that skin makes less of with age. Small studies suggest softer fine lines.
  Hydroxydecyl Ubiquinone | limited | Idebenone, a smaller synthetic relative of coenzyme Q10. | It has caused allergic rashes in a few people.
  Ferulic Acid | moderate | A plant antioxidant that steadies vitamins C and E, and adds to their defence against sun damage.
  Resveratrol | limited | An antioxidant from grape skin and knotweed, with much laboratory work and a few small trials behind it.
  Thioctic Acid | limited | Alpha-lipoic acid, an antioxidant that smoothed sun-aged skin in one small trial at 5%. | It often burns or tingles at that strength, and allergy has been reported.
  Epigallocatechin Gallate | moderate | The main antioxidant of green tea. It has reduced sunburn redness and oiliness in small studies.
  Glutathione | limited | An antioxidant that cells make. It is sold for brightening, but is unstable and absorbs poorly.
  Superoxide Dismutase | limited | An antioxidant enzyme. It is too large to get far into skin, so it acts at the surface.
  Astaxanthin | limited | A red antioxidant from algae. Most of the studies in people gave it by mouth.
  Hydroxypropyl Tetrahydropyrantriol | limited | A sugar derivative that prompts skin to make water-binding molecules, in studies by its maker.
  Palmitoyl Tripeptide-1 | limited | A fragment of collagen on a fatty tail, meant to signal skin to make more. It is half of the blend Matrixyl 3000.
  Palmitoyl Tetrapeptide-7 | limited | A peptide that lowers an inflammatory signal in the laboratory. It is half of the blend Matrixyl 3000.
  Palmitoyl Oligopeptide | limited | An older name for either of two signal peptides, which are meant to prompt collagen or elastin.
  Palmitoyl Hexapeptide-12 | limited | A fragment of elastin on a fatty tail, used for firmness.
  Palmitoyl Pentapeptide-4 | moderate | The original Matrixyl. It modestly softened fine lines in a controlled 12-week trial.
  Palmitoyl Tripeptide-5; Palmitoyl Tripeptide-38 | limited | A signal peptide meant to prompt collagen, with evidence from its maker.
  Acetyl Hexapeptide-8; Acetyl Octapeptide-3 | limited | Meant to relax expression lines. Very little reaches the muscle, so any effect is slight beside an injection’s.
  Copper Tripeptide-1 | limited | A copper-carrying peptide that the body uses in repair. Small studies suggest firmer skin. | Usually gentle. Copper speeds the breakdown of pure vitamin C, so use them at different times.
`;

const MEDICINES = `
  Hydrocortisone; Hydrocortisone Acetate | strong | A mild steroid medicine for short spells of itching and eczema. | Use it for a week at most, and on the face only on medical advice. It can thin skin and worsen acne or rosacea.
  Clobetasol Propionate | strong | A very potent steroid medicine, sometimes sold illegally in lightening creams. | It thins skin quickly and can affect the whole body. If it was not prescribed for you, ask a doctor how to stop.
  Betamethasone Dipropionate; Betamethasone Valerate; Mometasone Furoate; Triamcinolone Acetonide; Fluocinolone Acetonide | strong | A strong steroid medicine for eczema and psoriasis. | Long use thins skin, above all on the face. If it was not prescribed for you, ask a doctor how to stop.
  Clindamycin Phosphate; Erythromycin | strong | An antibiotic for inflamed acne. | Bacteria grow resistant when it is used alone, so it usually goes with benzoyl peroxide.
  Dapsone | strong | An anti-inflammatory medicine for acne. | Layered with benzoyl peroxide, it can stain skin orange for a while.
  Metronidazole | strong | A standard medicine for the bumps and redness of rosacea.
  Ivermectin | strong | A rosacea medicine that calms inflammation and reduces skin mites.
  Tacrolimus; Pimecrolimus | strong | An eczema medicine that calms the immune response without thinning skin. | Burning is common in the first week. Follow your prescriber’s advice.
  Ketoconazole | strong | An antifungal medicine for dandruff and seborrhoeic dermatitis.
  Zinc Pyrithione | strong | Controls the yeast behind dandruff and seborrhoeic dermatitis. | The US allows it. The EU withdrew it from cosmetics over effects on development in animals given it by mouth.
  Coal Tar | moderate | An old medicine that slows the scaling of psoriasis and dandruff. | It stains and can irritate. Use it as its leaflet directs.
  Neomycin Sulfate; Bacitracin | moderate | An antibiotic in first-aid ointments. | A frequent cause of contact allergy. Plain petrolatum heals minor wounds about as well.
  Benzocaine | moderate | A local anaesthetic that numbs the surface briefly. | A well-known allergen, which can cross-react with hair dye.
  Lidocaine | strong | A local anaesthetic that numbs the skin. | Keep to the stated dose and to small areas, since it is absorbed.
  Pramoxine HCl | moderate | A mild local anaesthetic that relieves itching. | It seldom causes allergy. See a doctor if the itch lasts.
`;

export const ACTIVES = VITAMINS + EXFOLIANTS + ACNE_AND_TONE + SOOTHERS + AGEING + MEDICINES;
