const HUMECTANTS = `
  Glycerin | strong | Draws water into the outer skin and helps its barrier recover. It is the best-studied humectant, and skin makes its own. | Very well tolerated. A lot of it feels sticky.
  Sodium Hyaluronate | moderate | The salt of hyaluronic acid. It holds water at the surface, which plumps fine lines for some hours. | Very well tolerated. It works best under a moisturiser.
  Hyaluronic Acid | moderate | A large sugar chain that binds water on the surface. It hydrates well, but does not fill lines as the injected kind does. | Very well tolerated. It works best under a moisturiser.
  Hydrolyzed Hyaluronic Acid; Hydrolyzed Sodium Hyaluronate | moderate | Hyaluronic acid cut into short pieces, which settle a little deeper into the outer skin and feel less tacky.
  Sodium Hyaluronate Crosspolymer | limited | Hyaluronic acid linked into a mesh, which stays on the surface and gives up its water slowly.
  Sodium Acetylated Hyaluronate | limited | Hyaluronic acid made slightly oil-loving, so that it clings to skin for longer.
  Panthenol | moderate | Provitamin B5. It holds water, eases irritation and speeds the barrier’s recovery, in studies mostly at 1 to 5%. | Very well tolerated. Allergy is rare.
  Sodium PCA | moderate | A main part of the natural moisturising factor, the mixture with which skin cells hold water.
  Betaine | limited | A small molecule from sugar beet that holds water without stickiness, and makes cleansers a little milder.
  Urea | strong | Part of the skin’s own moisturising factor. Up to about 10% it hydrates, and above that it softens thick, rough skin. | Can sting cracked or inflamed skin. It is unrelated to the preservatives with urea in their names.
  Saccharide Isomerate | limited | A blend of sugars that binds to the outer skin, so its hydration outlasts a rinse.
  PEG-8 | limited | A small liquid polyethylene glycol that holds water and dissolves other ingredients.
  Glycereth-26 | limited | A modified glycerin that holds water with more slip and less stickiness.
  Sodium Lactate | moderate | The salt of lactic acid, and part of the skin’s own moisturising factor. It hydrates and steadies pH, and hardly exfoliates.
  Methyl Gluceth-20 | limited | A humectant made from glucose, which leaves a smooth feel and offsets the tightness of cleansers.
  Biosaccharide Gum-1 | limited | A sugar chain made by fermentation, which leaves a soft, moist film.
  Glyceryl Polymethacrylate; Glyceryl Acrylate/Acrylic Acid Copolymer | limited | A clear gel that traps water and glycerin, and gives serums their cushioned slip.
  Polyquaternium-51 | limited | A polymer modelled on cell membranes, which holds water in a light film.
  Diglycerin | limited | Two glycerin molecules joined. It stays nearer the surface and hydrates more slowly.
  Hydroxyethyl Urea | limited | A relative of urea that hydrates without tackiness and does not exfoliate.
  Mel | limited | Honey is mostly sugars, which hold water. The evidence on healing concerns medical-grade honey used neat. | Take care if you react to propolis or pollen.
  Polyglutamic Acid | limited | A chain of amino acids that forms a water-holding film, much as hyaluronic acid does.
  Butylene Glycol | limited | A light humectant that dissolves plant extracts and helps a product spread. | Seldom irritates, and less often than propylene glycol.
  Propanediol | limited | A humectant and solvent, usually fermented from maize sugar, and a gentler stand-in for propylene glycol.
  Pentylene Glycol | limited | Holds water, helps actives dissolve and holds back microbes, so less preservative is needed.
  Propylene Glycol | moderate | Holds water and helps other ingredients into the skin. | Most people tolerate it. It can sting, and is a recognised allergen, above all on skin with eczema.
  Hexylene Glycol | | A solvent that thins formulas, usually present in a small amount as part of a preservative blend.
  Dipropylene Glycol | | A light solvent that carries fragrance and extracts, and holds a little water.
  Methylpropanediol | | A solvent that helps actives such as salicylic acid to dissolve and absorb.
  Trehalose | limited | A sugar with which some plants survive drought. On skin it holds water.
  Sorbitol | limited | A sugar alcohol that holds water and stops a product from drying out.
  Sucrose | limited | Table sugar. Dissolved, it holds water; as crystals, it is a scrub. | As a scrub, use it with a light touch.
  Glucose | limited | A simple sugar that binds water, often part of a moisturising blend.
  Xylitol | limited | A sugar alcohol that holds water and may support the barrier alongside glycerin.
  Anhydroxylitol; Xylitylglucoside | limited | Part of a three-sugar blend with xylitol, which holds water in the outer skin.
  Inositol | limited | A sugar-like molecule from rice bran or maize that holds water.
  Mannitol | | A sugar alcohol that carries powdered actives and forms the soft beads in some gels.
  Alpha-Glucan Oligosaccharide | limited | A short sugar chain meant to feed the skin’s helpful bacteria. The evidence comes mostly from the laboratory.
  Arginine | limited | An amino acid that holds water. Being alkaline, it is often there to set a gel or to temper an acid.
  Glycine | limited | The smallest amino acid, and part of the skin’s own moisturising factor.
  Serine | limited | The most plentiful amino acid in the skin’s own moisturising factor.
  Proline | limited | An amino acid found in collagen. Applied to skin, it holds water and builds no collagen.
  Alanine | limited | A small amino acid, used in blends that copy the skin’s own moisturising factor.
  Threonine | limited | A water-binding amino acid, usually one of several in a hydrating blend.
  Taurine | limited | A relative of the amino acids, which skin cells use to keep their water balance.
  Yeast Amino Acids | limited | The amino acids of broken-down yeast protein, which hold water.
  Whey Protein | limited | A milk protein that leaves a soft conditioning film. | Take care if you are allergic to milk.
  Hydrolyzed Collagen; Collagen; Soluble Collagen | limited | Animal collagen holds water on the surface. It does not become part of your own collagen. | It comes from fish, cattle or pigs, in case of allergy or preference.
  Hydrolyzed Wheat Protein | limited | Fragments of wheat protein that leave a smooth, slightly tightening film. | It has caused wheat allergy through the skin in rare cases, mostly with large fragments in soap.
`;

const EMOLLIENTS = `
  Caprylic/Capric Triglyceride | moderate | A light, stable oil made from coconut or palm fatty acids. It softens skin without much grease. | Very well tolerated.
  Squalane | moderate | A stable version of an oil in human sebum, now made from sugar cane or olives. It softens without heaviness. | Very well tolerated, also by skin that breaks out.
  C12-15 Alkyl Benzoate | | A dry-feeling emollient that dissolves UV filters and spreads them evenly.
  Isohexadecane | | A very light hydrocarbon that gives slip and helps dissolve make-up.
  Isododecane | | A thin hydrocarbon that spreads a product and then evaporates, leaving little behind.
  Coco-Caprylate/Caprate | | A light ester from coconut or palm, often used in place of silicones.
  Ethylhexyl Palmitate | | A silky ester of medium weight that softens skin and dissolves make-up. | It blocked pores in old tests on rabbit ears, which predict little about a finished product.
  Isopropyl Palmitate | | A fast-spreading ester that makes rich creams feel less greasy. | It blocked pores in old tests on rabbit ears. Watch it only if it is high in the list and you break out easily.
  Isopropyl Myristate | | A thin ester that sinks in quickly and takes other ingredients with it. | It blocked pores in old tests on rabbit ears. Watch it only if it is high in the list and you break out easily.
  Myristyl Myristate | | A soft wax that melts at skin temperature and gives lotions body. | It blocked pores in old tests on rabbit ears, which predict little about a finished product.
  Jojoba Esters | | Jojoba oil made firmer, for a cushioned feel or for soft exfoliating beads.
  Hydrogenated Polyisobutene | moderate | A synthetic oil much like squalane, which adds gloss and slows water loss.
  Hydrogenated Polydecene | | An inert synthetic oil that does the job of mineral oil with a lighter feel.
  Dicaprylyl Carbonate | | A dry, velvety emollient that helps sunscreens and creams spread.
  Dicaprylyl Ether | | A very light emollient that stays stable beside acids.
  Isononyl Isononanoate | | A light ester that leaves a soft, silicone-like finish.
  Octyldodecanol | | A liquid fatty alcohol that softens skin and disperses pigment. It is not drying.
  Butyloctyl Salicylate | | Dissolves and steadies UV filters. It absorbs some UVB itself, also in sunscreens sold as mineral. | A close relative of the filter octisalate, in case you react to that.
  Cetyl Ethylhexanoate | | A light, water-repelling ester, common in cleansing oils and balms.
  C13-14 Isoparaffin | | A light hydrocarbon, usually the carrier in a thickening blend.
  Cetyl Palmitate | | A waxy ester that gives creams body and a smooth finish.
  Triethylhexanoin | | A light synthetic triglyceride that resists going rancid and dissolves make-up well.
  Propylene Glycol Dicaprate | | A light ester that softens skin without an oily film.
  Pentaerythrityl Tetraethylhexanoate | | A cushioning ester that feels rich without being sticky.
  Tribehenin | | A solid fat that thickens oils and gives creams a soft, even texture.
  Neopentyl Glycol Diheptanoate | | A thin, dry ester that stands in for volatile silicones.
  Coconut Alkanes | | Very light hydrocarbons made from coconut oil, which spread fast and partly evaporate.
  Petrolatum | strong | The most effective seal against water loss, and a standard treatment for dry or damaged skin. | Cosmetic grades are highly refined, as EU law requires, and almost never cause allergy. It feels greasy.
  Paraffinum Liquidum | strong | Mineral oil: a refined, inert oil that softens skin and slows water loss. | Almost never causes allergy, and cosmetic grades have not been found to block pores in people.
  Hydrogenated Vegetable Oil | | Plant oil hardened into a buttery fat, which thickens balms and keeps well.
  Polyisobutene | | A thick synthetic oil that adds cling and shine, or carries a thickener.
  Lanolin; Lanolin Oil | moderate | The wax from sheep’s wool. It holds water and seals cracked skin and lips well. | Allergy is uncommon on healthy skin, and more frequent with eczema or leg ulcers.
  Lanolin Alcohol | moderate | The cholesterol-rich part of lanolin, which binds water into ointments. | It is the part of lanolin that most often causes allergy.
  Acetylated Lanolin; Acetylated Lanolin Alcohol | | Lanolin modified to feel lighter and less sticky. | Less allergenic than lanolin itself. It blocked pores in old tests on rabbit ears.
  C10-30 Cholesterol/Lanosterol Esters | limited | The sterol esters of lanolin, which melt on the skin and seal it. | Usually well tolerated.
  Cera Alba | limited | Beeswax firms balms and creams, and leaves a protective layer. | It can hold traces of propolis, to which some people are allergic.
  Cetearyl Alcohol | | A blend of two waxy alcohols that thickens creams and softens skin. It is not a drying alcohol. | Well tolerated. Allergy is uncommon, and seen mostly on long-damaged skin.
  Cetyl Alcohol | | A waxy alcohol that gives creams body and glide. It is not a drying alcohol.
  Stearyl Alcohol | | A waxy alcohol that firms and steadies creams. It is not a drying alcohol.
  Behenyl Alcohol | | A long waxy alcohol that thickens creams with a velvety finish. It is not a drying alcohol.
  Arachidyl Alcohol | | A waxy alcohol, usually part of an emulsifier blend for light, matt creams. It is not drying.
  Stearic Acid | | A fatty acid that skin also makes. It thickens creams, and with an alkali it forms soap.
  Palmitic Acid | | One of the commonest fatty acids in skin. It gives creams body, and with an alkali it forms soap.
  Isostearic Acid | | A liquid fatty acid that keeps pigments and mineral filters evenly spread.
  Myristic Acid | | A fatty acid that forms a rich-foaming soap with an alkali, as in many foam cleansers. | As a soap it can leave dry skin tight.
  Lauric Acid | | The main fatty acid of coconut oil. With an alkali it forms a quick-foaming soap. | As a soap it can leave dry skin tight.
  Linoleic Acid | moderate | An essential fatty acid from which skin builds some of its ceramides. Skin with acne tends to be low in it.
  Linolenic Acid | limited | An omega-3 fatty acid that softens skin, usually alongside linoleic acid.
  Ceramide NP | moderate | One of the most plentiful ceramides, the fats that seal the gaps between skin cells. It works best with cholesterol and fatty acids.
  Ceramide AP | moderate | A ceramide like the skin’s own, usually blended with others to support a dry or damaged barrier.
  Ceramide EOP | moderate | A long ceramide that rivets the barrier’s layers of fat together. Skin with eczema is often short of it.
  Cholesterol | moderate | One of the three fats of the skin barrier, with ceramides and fatty acids. It has no bearing on blood cholesterol. | Very well tolerated. It is often purified from wool wax.
  Phospholipids | limited | The fats of cell membranes. They soften skin and form tiny capsules that carry actives.
  Phytosphingosine | limited | A building block of ceramides, with some action against acne bacteria and redness.
`;

const OILS = `
  Helianthus Annuus Seed Oil | moderate | Sunflower oil is usually rich in linoleic acid, and has supported the barrier in trials on dry skin. | Very well tolerated, as the refined oil holds little of the plant’s allergens.
  Simmondsia Chinensis Seed Oil | limited | Jojoba is a liquid wax, close to part of human sebum. It softens skin and hardly ever goes rancid.
  Persea Gratissima Oil | limited | Avocado oil is rich in oleic acid and plant sterols, and suits dry skin.
  Glycine Soja Oil | limited | Soya oil is high in linoleic acid. It often appears in traces, as the carrier of vitamin E or retinol. | The refined oil holds almost no soy protein.
  Cocos Nucifera Oil | moderate | Coconut oil seals in water, and has helped dry skin and mild eczema in trials. | It is heavy, and may not suit a face that breaks out.
  Prunus Amygdalus Dulcis Oil | limited | Sweet almond oil is a mild oil of medium weight, long used for dry skin.
  Vitis Vinifera Seed Oil | limited | Grapeseed oil is light and high in linoleic acid.
  Olea Europaea Fruit Oil | limited | Olive oil is rich and softening, and mostly oleic acid. | Used neat it can weaken the barrier, which matters with eczema. In a cream it seldom does.
  Carthamus Tinctorius Seed Oil | limited | Safflower oil is light, and most grades are very high in linoleic acid.
  Limnanthes Alba Seed Oil | limited | Meadowfoam oil has unusually long fatty acids, so it feels cushioned and keeps very well.
  Argania Spinosa Kernel Oil | limited | Argan oil balances oleic and linoleic acids, and carries some vitamin E.
  Ricinus Communis Seed Oil | limited | Castor oil is thick and glossy, and clings well in balms and lip products. | An occasional cause of allergy on the lips.
  Rosa Canina Fruit Oil | limited | Rosehip oil is rich in linoleic and linolenic acids. Its trace of vitamin A is too small to act as a retinoid. | It goes rancid quickly, so keep it cool and closed.
  Prunus Armeniaca Kernel Oil | limited | Apricot kernel oil is a mild softening oil, much like almond oil.
  Oenothera Biennis Oil | limited | Evening primrose oil supplies linoleic and gamma-linolenic acids to dry skin. | It goes rancid quickly, so keep it cool and closed.
  Borago Officinalis Seed Oil | limited | Borage oil is among the richest sources of gamma-linolenic acid. Trials in eczema have been mixed. | It goes rancid quickly, so keep it cool and closed.
  Moringa Oleifera Seed Oil | limited | Moringa oil is rich in oleic acid and keeps well.
  Sclerocarya Birrea Seed Oil | limited | Marula oil is a rich, stable oil, high in oleic acid.
  Nigella Sativa Seed Oil | limited | Black seed oil is a fatty oil with a little thymoquinone, which has calmed inflammation in small studies. | Used neat, it has caused rare but severe allergic rashes.
  Butyrospermum Parkii Butter | moderate | Shea butter softens and seals dry skin, and carries soothing plant sterols. | It can feel heavy on oily skin. It holds almost no protein, so nut allergy is rarely an issue.
  Theobroma Cacao Seed Butter | limited | Cocoa butter is a hard fat that melts on the skin and seals it. In trials it did not prevent stretch marks. | It is heavy, and may not suit a face that breaks out.
  Mangifera Indica Seed Butter | limited | Mango butter softens as shea does, with a drier finish.
`;

export const MOISTURISERS = HUMECTANTS + EMOLLIENTS + OILS;
