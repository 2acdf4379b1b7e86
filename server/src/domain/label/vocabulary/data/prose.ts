/** The words of a label outside its list. They restore lost spaces and show where a list ends. */

export const FUNCTION_WORDS = `
a about after all also an and any are as at be been before but by can do does each for from has
have how if in into is it its may more most no non not of off on only or other our out over per
than that the their them then these they this to under until up upon us use very we when which
while who will with within without you your free
`;

export const HEADING_WORDS = `
ingredients ingredient ingredientes ingredienti ingrediente ingredienten ingredienser inactive
inci composition composicion composicao composizione compozitie inhaltsstoffe bestandteile
zusammensetzung skladniki slozeni zlozenie sastojci sestavine ainesosat koostis sudetis sastavs
osszetevok icindekiler komposisi
`;

const CLAIMS = `
absorbing absorbs acne acnegenic action active actives added additives advanced against age ageing
aging alcohol alcohols allergen allergens allergy aluminium aluminum animal animals anti antioxidant
antioxidants appearance approved artificial ayurvedic balance balanced balancing barrier based beautiful
beauty benefits biodegradable blackheads blemish blemishes boost boosting boosts breakouts bright brighten
brightening brightens brighter broad calm calming calms care certified chemical chemicals circles
clarifying clean cleans clear clearer clears clinical clinically clog clogged clogging color colorants
colors colour colourants colours combination comedogenic comfort comfortable complex complexion
control controls cooling correcting corrects cruelty damage damaged dandruff dark deep deeply
defence defense dehydrated delicate delivers derived dermatological dermatologically dermatologist
dermatologists designed developed dirt discoloration dry drying dryness dull dullness dye dyes eczema effect
effective effectively elasticity enriched environmental essential even evens excess exfoliate exfoliates
exfoliating extra fade fades fast feel feeling feels fight fights fine finish firm firmer firming
firmness flaky formula formulated formulation fragrance fragrances fresh freshness friendly gentle gently gives
glow glowing gluten greasy harsh heal healing health healthier healthy help helping helps high hour
hours hydrate hydrated hydrates hydrating hydration hyperpigmentation hypoallergenic ideal imperfections
improve improves impurities infused instant instantly intense intensive irritating itchy lasting
leave leaves leaving lifting light lightening lightweight lines lock locks long look looking
luminous maintain makes matte mattifying mild mineral minimises minimizes moisture moisturise moisturised
moisturises moisturising moisturize moisturized moisturizes moisturizing natural naturally neutral
new noncomedogenic normal nourish nourished nourishes nourishing nourishment oil oils oily ophthalmologically
ophthalmologist organic organically origin paediatrician paraben parabens parfum pediatrician penetrates perfect perfume ph
phthalate phthalates pigmentation pimples plump plumping plumps pollution pore pores powerful preservative
preservatives prevent prevents promotes prone protect protecting protection protective protects proven provide
provides puffiness pure purifies purifying quickly radiance radiant rays recommended redness reduce
reduces reducing reef refines refresh refreshed refreshes refreshing regenerating rejuvenating relief relieve relieves
removes renew renewal renewing repair repairing repairs replenish replenishes resistant restore restores
restoring results retain revitalising revitalizing rich rough safe scent scented sebum sensitive sensitivity
shine signs silicone silicones silky skin sles sls smooth smoother smoothing smooths soft soften softens
softer soothe soothes soothing specially spectrum spf spot spots sticky strength strengthen strengthens
suitable sulfate sulfates sulphate sulphates supple support supports sweat synthetic technology tested
testing texture tone treats type types ultra unclog unclogs uneven unique unscented uva uvb vegan vegans
vegetarian visible visibly vitamin vitamins water waterproof whiteheads whitening wont works wrinkle wrinkles
younger youthful zero
`;

const PRODUCTS = `
aerosol airless ampoule antiperspirant baby balm bar bath body booster bottle box cap carton
cleanser cleansing concentrate conditioner container corrector cosmetic cosmetics cream creme daily day
deodorant drop dropper drops emulsion essence exfoliant eye face facial fluid foam foaming foot foundation
gel hair hand jar kids label lip lotion makeup mask masque men micellar milk mist moisturiser moisturizer
mousse night ointment overnight pack package packaging pad pads patch peel pipette primer product
products protectant pump pumps remover sachet scrub serum shampoo shaving sheet shower skincare soap solution spatula
spray stick sun sunblock sunscreen toner tonic toothpaste treatment tube wash wipes women
`;

const DIRECTIONS = `
above accidental adults advice affected again allergic allow always amount application applied apply
applying area areas around ask avoid away babies because becomes below best between both bothersome broken
burning call cancer case cause caused caution center centre cheeks child children circular cleanse
cleansed close closed clothing completely condition consult contact contain containing contains
continue cool cotton cover damp days decrease decreases desired develops direct directed directions directly
discontinue doctor during early elbows enough ensure entire especially evening evenly every
excessive exposure external eyes fabrics feet few fingers fingertips first flame flammable follow followed
forehead freeze frequently generous generously get gets gradually hands hat hats heat hot immediately important increase increases
instructions intended irritated irritation itching just keep last lather layer least less liberally
limit lips little lukewarm make massage massaging measures medical medication membranes minute minutes month months
morning motion motions movements much mucous necessary neck need needed never nose occur occurs often once
one open opening palm pat pea peeling people persists physician place please plenty poison
precautions pregnancy pregnant press pressurised put rash reach reaction reapply regular regularly remove
repeat required right rinse rinsing risk room routine rub same scalp seconds see seek severe shake shirts should size sized
sleeved small smoking sources spread squeeze stain start step stinging stop storage store such sunburn sunglasses sunlight swallow
swallowed sweating swimming take temperature test thin thoroughly three tightly time times tingling
topical towel twice two usage used uses using wait warm warning warnings washing wear week weeks well wet
where wipe work year years
`;

const SMALL_PRINT = `
address agriculture avenue aware barcode batch brand brands canada change china code com comments company component
components consumer content contents corp corporation country customer date denotes details dist distributed distributor
district division drug email england exp expiry facts fair farming feedback fl france germany gmbh group grown imported
importer inc including inclusive india indicates industrial info information international ireland italy japan
korea laboratoires laboratories laboratory labs licence license limited list listed lists llc london lot ltd
made manufactured manufacturer marketed mfd mfg mrp name net note number occurring office oz paris patent patented phone
plastic plot poland present price private produced purpose pvt quality queries question questions receive
recyclable recycle recycled refer registered reserved rights road service sourced spain street subject sustainable switzerland
taxes tel thailand toll total trade trademark trademarks united updated usa vary visit vol volume
website weight wt www york
additional full key main complete peut contenir puede contener
calories carbohydrate cough dosage energy fat kcal noodles nutrition nutritional serving syrup tablets
`;

const OTHER_LANGUAGES = `
appliquer avec aux conseils contour dans des doux eviter emploi enfants est fabrique hydratant hydrate les
matin mode nettoyant par pas peau peaux portee pour precautions rincer sans sensibles soin soir sous sur
tenir teste une utilisation utiliser visage votre vous yeux cheveux corps douche
anwendung auf auftragen augen bei das dem den der die dusche fur gesicht haar haut hautvertraglichkeit
hergestellt ist kindern mit nicht oder ohne pflege pflegt und vermeiden von zur
alcance aplicar cabello como con contacto crema cuerpo del ducha empleo enjuagar espana evitar externo
fabricado fuera hecho las los mantener modo ninos ojos para piel por precauciones que rostro sin sobre
una uso champu
applicare capelli della occhi pelle prodotto risciacquare senza sulla viso
cabelo criancas nao olhos pele produto rosto sem usar
aanbrengen een gebruik het huid met niet ogen van voor zonder
dla oraz skora skory sposob stosowac uzycia wlosy
aplicati pentru piele produs utilizare
cara dan dengan gunakan kulit oleh pada untuk wajah yang
cilt icin ile kullanim
`;

/** What a report can use: claims, the kind of product and how it is applied. */
export const USEFUL_WORDS = CLAIMS + PRODUCTS + DIRECTIONS;
export const LABEL_WORDS = USEFUL_WORDS + SMALL_PRINT + OTHER_LANGUAGES;
