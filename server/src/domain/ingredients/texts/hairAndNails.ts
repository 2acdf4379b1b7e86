export const HAIR_AND_NAILS = `
  Colophonium | | Rosin, the sticky resin of pine trees, used in hair-removal wax, mascara and plasters. | A frequent contact allergen.
  Glyceryl Rosinate; Methyl Dihydroabietate | | A modified pine resin that helps a product cling. | Some people who are allergic to colophony react to it too.
  Shellac | | A resin made by lac insects, which sets mascara and hairspray. | An occasional cause of allergy on the eyelids and lips.
  Tosylamide/Formaldehyde Resin | | Makes nail varnish tough and glossy. | The classic nail varnish allergen. The rash often appears on the eyelids or neck.
  Tosylamide/Epoxy Resin | | Makes nail varnish cling, in place of the formaldehyde resin. | An occasional allergen.
  p-Phenylenediamine | | PPD, the main dye in permanent dark hair colour and in so-called black henna. | A strong allergen, which can cause severe swelling. It should never be used to colour skin.
  Toluene-2,5-Diamine Sulfate; Toluene-2,5-Diamine | | A permanent hair dye, often used in colours sold as free of PPD. | A strong allergen. About half of those allergic to PPD react to it too.
  p-Aminophenol; m-Aminophenol | | Forms red and brown shades in permanent hair colour. | An allergen, which can cross-react with PPD.
  Ammonium Persulfate; Potassium Persulfate | | Speeds up hair bleach. | It can cause rashes, hives and asthma.
  Thioglycolic Acid; Ammonium Thioglycolate | | Breaks the bonds in hair, for perms and hair-removal creams. | It irritates, and can burn if left on too long.
  Glyceryl Thioglycolate | | Reshapes hair in acid perms. | A strong allergen, which stays in permed hair for months.
  HEMA | | The main bonding agent of gel nail polish. | The leading cause of nail-product allergy, which can extend to dental materials. The EU reserves it for professionals.
  Di-HEMA Trimethylhexyl Dicarbamate | | The resin that gives gel nails their body. | An allergen until it has set. The EU reserves it for professionals.
  Hydroxypropyl Methacrylate | | A bonding agent in gel polish, often in those sold as free of HEMA. | A frequent allergen, which cross-reacts with HEMA.
  Methyl Methacrylate; Ethyl Methacrylate | | The liquid that hardens into acrylic nails. | An allergen and irritant until it has set.
  Ethyl Acrylate | | A raw material of acrylic polymers, used in clinics to screen for acrylate allergy. | A strong allergen.
  Isobornyl Acrylate | | An adhesive in gel polish and in some medical sensors. | A strong allergen.
  Ethyl Cyanoacrylate | | The instant glue for false lashes and nails. | Its fumes irritate, and it can cause allergy on the eyelids.
`;
