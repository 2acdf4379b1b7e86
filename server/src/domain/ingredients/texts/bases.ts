const SOLVENTS = `
  Aqua | | Purified water, the base of most products. It dissolves the other ingredients, and hydrates only while something holds it in.
  Alcohol | | Ethanol. It dissolves actives and extracts, and makes a product dry quickly and feel light.
  Alcohol Denat. | | Ethanol made undrinkable. It makes sunscreens and toners light and quick to dry.
  Methyl Alcohol | | Methanol, present only to make ethanol undrinkable. | The EU allows no more than 5% of the alcohol to be methanol.
  Dimethyl Isosorbide | | Dissolves actives and carries them into the outer skin.
  Ethoxydiglycol | | A solvent for hard-to-dissolve actives, such as ferulic acid, which also helps them absorb.
  Propylene Carbonate | | A solvent, mostly used in small amounts to make clay thickeners swell. | Seldom causes trouble.
  Triethyl Citrate | | A solvent made from citric acid, which also slows the bacteria behind body odour. | Seldom causes trouble.
  Diethylene Glycol | | An industrial solvent, tolerated in cosmetics only as a trace impurity. | It harms the kidneys if swallowed.
  Toluene | | A solvent in some nail varnishes. | Its vapour irritates. The EU allows it in nail products only.
  Dibutyl Phthalate; Diethylhexyl Phthalate | | A plasticiser, once used in nail varnish and perfume. | It affected reproduction in animal studies.
`;

const SILICONES = `
  Dimethicone | strong | The commonest silicone. It smooths the surface and slows water loss, and the US recognises it as a skin protectant. | Very rarely irritates, and does not block pores.
  Cyclopentasiloxane | | A thin silicone that spreads a product and then evaporates, leaving a dry, silky finish. | Gentle on skin. The EU is phasing it out of cosmetics because it persists in the environment.
  Cyclohexasiloxane | | A light silicone that evaporates a little more slowly than cyclopentasiloxane. | Gentle on skin. The EU is phasing it out of cosmetics because it persists in the environment.
  Cyclotetrasiloxane | | A quickly evaporating silicone, also called D4. | It persists in the environment, and affected fertility in animal studies.
  Polysilicone-11 | | A soft silicone rubber that blurs pores and gives a velvety feel.
  Polymethylsilsesquioxane | | Tiny silicone spheres that roll over the skin and scatter light, softening the look of lines.
  Dimethicone/Vinyl Dimethicone Crosspolymer | | A silicone gel that fills fine lines and leaves the matt feel of a primer.
  Dimethicone Crosspolymer | | A silicone mesh that thickens a product and absorbs some shine.
  Dimethiconol | | A thick silicone that leaves a smooth, lasting film.
  Triethoxycaprylylsilane | | A coating that keeps pigments and mineral filters from clumping.
  Bis-PEG-18 Methyl Ether Dimethyl Silane | | A water-soluble silicone wax that takes the stickiness out of gels and serums.
  Phenyl Trimethicone | | A glossy silicone that softens skin and adds sheen.
  Methyl Trimethicone | | A light silicone that carries other ingredients and evaporates fast.
  Caprylyl Methicone | | A thin silicone that makes oils feel less greasy.
`;

const EMULSIFIERS = `
  Glyceryl Stearate | | Glycerin joined to a fatty acid. It holds creams together and softens skin.
  Glyceryl Stearate SE | | Glyceryl stearate with a little soap in it, so that it emulsifies by itself.
  Glyceryl Stearate Citrate | | A mild, food-grade emulsifier for light lotions.
  PEG-100 Stearate | | A mild emulsifier, usually paired with glyceryl stearate, that stays stable beside acids.
  PEG-40 Stearate | | A water-loving emulsifier that keeps oil droplets fine.
  Lecithin | | A mix of phospholipids from soy or sunflower, which emulsifies, softens and forms carriers for actives.
  Hydrogenated Lecithin | | Lecithin made more stable. It forms layers much like those of the skin’s barrier.
  Polysorbate 20 | | A mild solubiliser that keeps small amounts of oil or fragrance dissolved in watery products.
  Polysorbate 60 | | A mild emulsifier for creams, and often a small part of a thickening blend.
  Polysorbate 80 | | Disperses oils in water, and helps oil cleansers rinse off.
  Cetearyl Glucoside | | A sugar-based emulsifier that gives soft, stable creams. | Well tolerated. People allergic to other glucosides sometimes react to it.
  Sorbitan Isostearate | | An emulsifier made from sorbitol, usually a small part of a thickening blend.
  Sorbitan Stearate | | A waxy emulsifier made from sorbitol, often paired with polysorbate 60.
  Sorbitan Oleate | | An oil-loving emulsifier that holds water inside rich creams. | An occasional cause of allergy, mostly on skin with eczema.
  Sorbitan Sesquioleate | | An emulsifier for ointments and rich creams, including many steroid creams. | A recognised allergen, mostly on skin with eczema.
  Sorbitan Olivate; Cetearyl Olivate | | Half of an emulsifier pair made from olive oil, which gives creams a layered, skin-like structure.
  PEG-40 Hydrogenated Castor Oil | | Keeps fragrance and oils dissolved, so that toners and gels stay clear.
  PEG-60 Hydrogenated Castor Oil | | A mild solubiliser for the oily ingredients of essences and toners.
  Ceteareth-20 | | An emulsifier made from cetearyl alcohol, and usually used with it. | Well tolerated on unbroken skin.
  Steareth-20 | | An emulsifier, often present in a trace as the carrier of a peptide blend.
  Steareth-21 | | A robust emulsifier, paired with steareth-2 in creams that hold acids or salts.
  Laureth-7 | | An emulsifier, mostly a small part of a thickening blend with polyacrylamide.
  Potassium Cetyl Phosphate | | An emulsifier that resembles the skin’s phospholipids, and is common in sunscreens.
  Sodium Stearoyl Glutamate | | A mild emulsifier made from an amino acid, effective in very small amounts.
  Polyhydroxystearic Acid | | Keeps mineral filters evenly spread, which improves protection and reduces the white cast.
  PEG-10 Dimethicone | | A silicone emulsifier for light foundations and sunscreens.
  Lauryl PEG-9 Polydimethylsiloxyethyl Dimethicone | | A silicone emulsifier that holds water within both silicones and oils.
  PEG-7 Glyceryl Cocoate | | A water-soluble oil that makes cleansers less drying.
  PPG-26-Buteth-26 | | Helps dissolve fragrance in clear, watery products.
  Polyglyceryl-10 Laurate | | A mild emulsifier and solubiliser made from glycerin, used in place of PEGs.
  Polyglyceryl-3 Methylglucose Distearate | | A mild emulsifier made from glycerin, sugar and stearic acid.
  Sodium Lauroyl Lactylate | | A mild emulsifier, most often the carrier of a ceramide blend.
  PEG-75 Lanolin | | Lanolin made water-soluble, to soften the effect of cleansers. | Usually well tolerated.
  Laneth-16 | | An emulsifier made from lanolin alcohol. | Usually well tolerated.
`;

const CLEANSING = `
  Sodium Lauryl Sulfate | | A powerful, high-foaming detergent. Small amounts also emulsify some creams. | It weakens the barrier so reliably that researchers use it to provoke irritation. It is best avoided with eczema.
  Sodium Laureth Sulfate | | A high-foaming detergent, and a good deal milder than sodium lauryl sulfate. | It can leave dry skin tight, though less so when blended with betaines.
  Sodium C14-16 Olefin Sulfonate | | A strong foaming detergent. It is not a sulfate, but cleans about as hard as one.
  Cocamidopropyl Betaine | | A mild foaming agent from coconut oil, which makes stronger detergents gentler. | An occasional cause of allergy, usually to impurities left from its manufacture.
  Decyl Glucoside | | A mild cleansing agent made from sugar and a fatty alcohol. | Gentle for most, but a recognised allergen, above all on skin with eczema.
  Lauryl Glucoside | | A sugar-based cleansing agent that also thickens a wash. | Gentle for most, but a recognised allergen, above all on skin with eczema.
  Coco-Glucoside | | A mild cleansing agent made from sugar and coconut alcohols. | Gentle for most. People allergic to other glucosides often react to it.
  Caprylyl/Capryl Glucoside | | A light, sugar-based cleansing agent that also dissolves oils into water.
  Sodium Cocoyl Isethionate | | A mild cleansing agent with a creamy lather, and the base of soap-free bars.
  Sodium Methyl Cocoyl Taurate | | A mild cleansing agent that foams well, also in hard water.
  Sodium Cocoyl Glutamate | | A very mild cleansing agent made from an amino acid, which works at the skin’s own pH.
  Cocamide DEA; Lauramide DEA | | Thickens a wash and steadies its foam. | An occasional allergen. The EU sets strict purity limits, since its impurities can form nitrosamines.
  Cocamidopropyl Dimethylamine | | Also called amidoamine, the material from which cocamidopropyl betaine is made. | It is behind many of the allergies blamed on that ingredient.
  Oleamidopropyl Dimethylamine | | A conditioning emulsifier in some lotions and hair products. | A recognised allergen, which can cross-react with cocamidopropyl betaine.
  Polyquaternium-7 | | A conditioning polymer that leaves skin feeling smooth after washing.
`;

const TEXTURES = `
  Xanthan Gum | | A gum made by fermenting sugar, which thickens a product and keeps it from separating.
  Carbomer | | A polymer that turns water into a clear gel in very small amounts.
  Acrylates/C10-30 Alkyl Acrylate Crosspolymer | | Gels water and holds a little oil, for light gel-creams. | Seldom causes trouble. It does not behave like the acrylates that cause nail-product allergy.
  Ammonium Acryloyldimethyltaurate/VP Copolymer | | A gelling agent with a fresh, non-sticky feel.
  Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate Copolymer | | Thickens and steadies gel-creams, also acidic ones.
  Sodium Acrylate/Sodium Acryloyldimethyl Taurate Copolymer; Acrylamide/Sodium Acryloyldimethyltaurate Copolymer | | Thickens water and holds oil in it, giving a smooth gel-cream.
  Polyacrylate Crosspolymer-6 | | A gelling agent that copes with acids and salts, so it is common in active serums.
  Sodium Polyacrylate | | A very absorbent polymer that thickens water into a soft gel.
  Sodium Acrylates Copolymer | | A thickener that gives creams a cushioned feel, often paired with lecithin.
  Polyacrylamide | | A thickener that makes smooth gel-creams. | The polymer is not absorbed, and the EU strictly limits any acrylamide left in it.
  Hydroxyethylcellulose | | A thickener made from plant cellulose, which gives serums their slip.
  Cellulose Gum | | A water-soluble form of cellulose that thickens and leaves a light film.
  Sclerotium Gum | | A gum made by a fungus, which forms smooth gels that are not sticky.
  Acacia Senegal Gum | | Gum arabic, a tree sap that steadies emulsions and tightens slightly as it dries.
  Algin | | A gum from brown seaweed that thickens products and sets rubbery masks.
  Magnesium Aluminum Silicate | | A purified clay that thickens lotions and keeps particles suspended.
  Disteardimonium Hectorite | | A modified clay that thickens oils and stops pigments from settling.
  Acrylates Copolymer | | Forms a water-resistant film, or suspends beads in a wash. | Seldom causes trouble. It does not behave like the acrylates that cause nail-product allergy.
  Pullulan | | A sugar polymer that dries to a film, so skin feels tighter until it is washed.
  Polyvinyl Alcohol | | The film of peel-off masks. It is a polymer, and not a drying alcohol. | Peeling off a mask can redden delicate skin.
  Silica | | A mineral powder that absorbs oil and softens shine. It is not a silicone.
  Polyethylene | | A plastic wax that firms sticks and balms. As scrub beads it is now widely banned, for the environment’s sake.
  Polymethyl Methacrylate; Methyl Methacrylate Crosspolymer | | Tiny acrylic spheres that blur pores and give a silky slip.
  HDI/Trimethylol Hexyllactone Crosspolymer | | A soft, elastic powder that blurs lines and reduces shine.
  Cellulose | | Plant fibre, used as a soft powder, a gentle scrub or the sheet of a mask.
  Microcrystalline Cellulose | | Purified plant fibre that steadies lotions or polishes gently.
  Alumina | | Aluminium oxide. It usually coats mineral filters; in scrubs, it is the abrasive crystal. | As a scrub it is hard, so use a light touch.
  Aluminum Hydroxide | | An inert coating that keeps titanium dioxide stable in sunlight.
  Talc | | A soft mineral that absorbs moisture and gives slip. | Cosmetic talc has to be free of asbestos. Avoid breathing in loose powder.
  Kaolin | limited | A fine white clay that absorbs oil, and the gentlest of the common clays.
  Bentonite | limited | A swelling clay that absorbs oil strongly, and thickens masks.
  Maltodextrin | | A starch powder that carries dried plant extracts.
  Dextrin | | A short starch that binds powders and carries extracts.
  Sodium Chloride | | Table salt. It thickens washes and steadies some creams. | Lists that call it pore-clogging have no good evidence behind them.
  Magnesium Sulfate | | Epsom salt, which steadies rich emulsions. It is not a sulfate detergent.
  Colloidal Gold; Colloidal Platinum | limited | Fine particles of a precious metal, with little evidence of any benefit to skin. | The EU does not allow the nano form, for lack of data.
  Colloidal Silver | limited | Fine particles of silver, which hold back bacteria. | The EU does not allow the nano form.
`;

const COLOURS = `
  Mica | | A flaky mineral that reflects light, for glow or shimmer.
  Synthetic Fluorphlogopite | | Mica made in a furnace, purer and brighter than the mined kind.
  Tin Oxide | | A thin coating on pearly pigments, which tunes their shimmer.
  Iron Oxides | moderate | Red, yellow and black pigments that make skin tones. In tinted sunscreen they block visible light, which helps with melasma.
  CI 77491 | | Red iron oxide, a mineral pigment for warm tints.
  CI 77492 | | Yellow iron oxide, a mineral pigment for skin-toned tints.
  CI 77499 | | Black iron oxide, a mineral pigment that deepens a shade.
  CI 77891 | | Titanium dioxide used as a white pigment. Under this name it is not there for sun protection.
  Caramel | | Heated sugar, which tints a product brown.
  CI 75470 | | Carmine, a red pigment made from cochineal insects. | An occasional cause of allergy, which can be immediate.
  CI 19140 | | Tartrazine, or Yellow 5, a food dye that tints the product.
  CI 42090 | | Brilliant blue, or Blue 1, a food dye that tints the product.
  CI 14700 | | Red 4, a synthetic dye that tints the product pink or peach.
  CI 15985 | | Sunset yellow, or Yellow 6, a food dye that tints the product orange.
  CI 17200 | | Red 33, a synthetic dye that tints the product pink or violet.
`;

export const BASES = SOLVENTS + SILICONES + EMULSIFIERS + CLEANSING + TEXTURES + COLOURS;
