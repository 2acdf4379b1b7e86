export const FILTERS = `
  Zinc Oxide | strong | A mineral filter that covers both UVA and UVB, and also calms chafed skin. Count on it only in a product with an SPF. | Very rarely irritates. It can leave a white cast, and sprays should not be breathed in.
  Titanium Dioxide | strong | In a sunscreen, a mineral filter for UVB and shorter UVA. In a product without an SPF, it is a white pigment. | Very rarely irritates. It can leave a white cast, and sprays or loose powders should not be breathed in.
  Butyl Methoxydibenzoylmethane | strong | Avobenzone, the main filter for long UVA in US sunscreens. It needs partners such as octocrylene to stay stable in the sun. | It can sting the eyes and stain clothes. Allergy is uncommon.
  Ethylhexyl Salicylate | strong | Octisalate, a mild UVB filter that also dissolves stronger ones. | Seldom irritates or causes allergy.
  Homosalate | strong | A UVB filter that also keeps other filters dissolved. | Some is absorbed, with no harm shown in people. As a precaution the EU limits it to 7.34%, in face products only.
  Octocrylene | strong | A stable UVB filter that stops avobenzone from breaking down. | It can sting the eyes. Allergy occurs mostly in people who have reacted to ketoprofen gel.
  Ethylhexyl Methoxycinnamate | strong | Octinoxate, a light-feeling UVB filter that weakens somewhat in the sun. | Allergy is uncommon. Some is absorbed, and a few places restrict it over concern for coral.
  Benzophenone-3 | strong | Oxybenzone, a filter for UVB and shorter UVA. | The filter that most often causes allergy. It is readily absorbed, so the EU limits it to 6% for the face and 2.2% for the body.
  Benzophenone-4; Benzophenone-5 | moderate | A water-soluble filter, mostly added in traces to stop a product’s colour from fading. | An occasional cause of allergy.
  Benzophenone-8 | moderate | Dioxybenzone, an old and little-used US filter for UVB and shorter UVA. | It can cross-react with oxybenzone, and the EU has not approved it.
  Ethylhexyl Triazone | strong | A very efficient, stable UVB filter, too large to be absorbed much. | Seldom irritates or causes allergy.
  Diethylhexyl Butamido Triazone | strong | An efficient, stable UVB filter that suits water-resistant sunscreens. | Seldom irritates or causes allergy.
  Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine | strong | Bemotrizinol covers both UVA and UVB, stays stable in the sun and steadies other filters. | Hardly absorbed, and seldom irritates.
  Diethylamino Hydroxybenzoyl Hexyl Benzoate | strong | A stable filter for long UVA, the rays most involved in ageing and pigmentation. | Seldom irritates or causes allergy.
  Methylene Bis-Benzotriazolyl Tetramethylbutylphenol | strong | Bisoctrizole is a fine particle that absorbs and scatters both UVA and UVB. | It can leave a slight cast. The rare allergies are usually to the decyl glucoside that comes with it.
  Phenylbenzimidazole Sulfonic Acid | strong | Ensulizole, a water-soluble UVB filter that keeps sunscreens light. It gives almost no UVA cover. | Seldom irritates or causes allergy.
  Terephthalylidene Dicamphor Sulfonic Acid | strong | Ecamsule, a stable, water-soluble UVA filter. | Seldom irritates or causes allergy.
  Drometrizole Trisiloxane | strong | A stable, oil-soluble filter for UVB and UVA, often paired with ecamsule. | Seldom irritates or causes allergy.
  Methoxypropylamino Cyclohexenylidene Ethoxyethylcyanoacetate | moderate | Covers the longest UVA, at the edge of visible light, which most filters miss. | It is yellow, and can mark pale clothes.
  Disodium Phenyl Dibenzimidazole Tetrasulfonate | strong | A stable UVA filter that sits in the water part of a sunscreen.
  Tris-Biphenyl Triazine | moderate | A particle filter for UVB and shorter UVA.
  Phenylene Bis-Diphenyltriazine | moderate | A particle filter that reaches from UVB into blue light.
  Bis-(Diethylaminohydroxybenzoyl Benzoyl) Piperazine | moderate | A particle filter for long UVA.
  Polysilicone-15 | moderate | A UVB filter on a silicone chain, which is too large to be absorbed.
  Isoamyl p-Methoxycinnamate | strong | Amiloxate, a UVB filter closely related to octinoxate. | An occasional cause of allergy in sunlight.
  Ethylhexyl Dimethyl PABA | strong | Padimate O, an older UVB filter, now mostly in lip balms. | It can cause allergy, though less often than PABA did.
  PEG-25 PABA | moderate | An older, water-soluble UVB filter.
  PABA | moderate | One of the first UVB filters, now abandoned. | It often caused allergy, and can cross-react with hair dye and benzocaine.
  Menthyl Anthranilate | moderate | Meradimate, a weak US filter for shorter UVA. | Seldom irritates. The EU has not approved it.
  Camphor Benzalkonium Methosulfate; Benzylidene Camphor Sulfonic Acid; Polyacrylamidomethyl Benzylidene Camphor | moderate | An older UVB filter built on camphor, allowed in the EU but seldom used.
  4-Methylbenzylidene Camphor; 3-Benzylidene Camphor | moderate | An older UVB filter built on camphor. | It is absorbed, and has shown hormonal effects in animal studies.
`;
