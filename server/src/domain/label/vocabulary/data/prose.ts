/** The words of a label outside its list. They restore lost spaces and show where a list ends. */

export const FUNCTION_WORDS = `
a about after all also an and any are as at be been before but by can do does each for free from has
have how if in into is it its may more most no non not of off on only or other our out over per than
that the their them then these they this to under until up upon us use very we when which while who
will with within without you your
`;

export const HEADING_WORDS = `
ainesosat bestandteile composicao composicion composition composizione compozitie icindekiler
inactive inci ingredienser ingredient ingrediente ingredienten ingredientes ingredienti ingredients
inhaltsstoffe komposisi koostis osszetevok sastavs sastojci sestavine skladniki slozeni sudetis
zlozenie zusammensetzung
`;

const CLAIMS = `
absorbing absorbs acne acnegenic action active actives added additives advanced against age ageing
aging alcohol alcohols allergen allergens allergy aluminium aluminum animal animals anti antioxidant
antioxidants appearance approved artificial ayurvedic balance balanced balancing barrier based
beautiful beauty benefits biodegradable blackheads blemish blemishes blends boost boosting boosts breakouts
bright brighten brightening brightens brighter broad calm calming calms care certified chemical
chemicals circles clarifying clean cleans clear clearer clears clinical clinically clog clogged
clogging color colorants colors colour colourants colours combination combines comedogenic comfort
comfortable complex complexion control controls cooling correcting corrects cruelty damage damaged
dandruff dark deep deeply defence defense dehydrated delicate delivers derived dermatological
dermatologically dermatologist dermatologists designed developed dirt discoloration dry drying
dryness dull dullness dye dyes eczema effect effective effectively elasticity enriched environmental
essential even evens excess exfoliate exfoliates exfoliating extra fade fades fast feel feeling
feels fight fights fine finish firm firmer firming firmness flaky formula formulated formulation
fragrance fragrances fresh freshness friendly gentle gently gives glow glowing gluten greasy harsh
heal healing health healthier healthy help helping helps high hour hours hydrate hydrated hydrates
hydrating hydration hyperpigmentation hypoallergenic ideal imperfections improve improves impurities
infused instant instantly intense intensive irritating itchy lasting leave leaves leaving lifting
light lightening lightweight lines lock locks long look looking luminous maintain makes matte
mattifying mild mineral minimises minimizes moisture moisturise moisturised moisturises moisturising
moisturize moisturized moisturizes moisturizing natural naturally neutral new noncomedogenic normal
nourish nourished nourishes nourishing nourishment oil oils oily ophthalmologically ophthalmologist
organic organically origin paediatrician paraben parabens parfum pediatrician penetrates perfect
perfume ph phthalate phthalates pigmentation pimples plump plumping plumps pollution pore pores
powerful preservative preservatives prevent prevents promotes prone protect protecting protection
protective protects proven provide provides puffiness pure purifies purifying quickly radiance
radiant rays recommended redness reduce reduces reducing reef refines refresh refreshed refreshes
refreshing regenerating rejuvenating relief relieve relieves removes renew renewal renewing repair
repairing repairs replenish replenishes resistant restore restores restoring results retain
revitalising revitalizing rich rough safe scent scented sebum sensitive sensitivity shine signs
silicone silicones silky skin sles sls smooth smoother smoothing smooths soft soften softens softer
soothe soothes soothing specially spectrum spf spot spots sticky strength strengthen strengthens
suitable sulfate sulfates sulphate sulphates supple support supports sweat synthetic technology
tested testing texture tone treats type types ultra unclog unclogs uneven unique unscented uva uvb
vegan vegans vegetarian visible visibly vitamin vitamins water waterproof whiteheads whitening wont
works wrinkle wrinkles younger youthful zero
`;

const PRODUCTS = `
aerosol airless ampoule antiperspirant baby balm bar bath body booster bottle box cap carton
cleanser cleansing concentrate conditioner container corrector cosmetic cosmetics cream creme daily
day deodorant drop dropper drops emulsion essence exfoliant eye face facial fluid foam foaming foot
foundation gel hair hand jar kids label lip lotion makeup mask masque men micellar milk mist
moisturiser moisturizer mousse night ointment overnight pack package packaging pad pads patch peel
pipette primer product products protectant pump pumps remover sachet scrub serum shampoo shaving
sheet shower skincare soap solution spatula spray stick sun sunblock sunscreen toner tonic
toothpaste treatment tube wash wipes women
`;

const DIRECTIONS = `
above accidental adults advice affected again allergic allow always amount application applied apply
applying area areas around ask avoid away babies because becomes below best between both bothersome
broken burning call cancer case cause caused caution center centre cheeks child children circular
cleanse cleansed close closed clothing completely condition consult contact contain containing
contains continue cool cotton cover damp days decrease decreases desired develops direct directed
directions directly discontinue doctor during early elbows enough ensure entire especially evening
evenly every excessive exposure external eyes fabrics feet few fingers fingertips first flame
flammable follow followed forehead freeze frequently generous generously get gets gradually hands
hat hats heat hot immediately important increase increases instructions intended irritated
irritation itching just keep last lather layer least less liberally limit lips little lukewarm make
massage massaging measures medical medication membranes minute minutes month months morning motion
motions movements much mucous necessary neck need needed never nose occur occurs often once one open
opening palm pat pea peeling people persists physician place please plenty poison precautions
pregnancy pregnant press pressurised put rash reach reaction reapply regular regularly remove repeat
required right rinse rinsing risk room routine rub same scalp seconds see seek severe shake shirts
should size sized sleeved small smoking sources spread squeeze stain start step stinging stop
storage store such sunburn sunglasses sunlight swallow swallowed sweating swimming take temperature
test thin thoroughly three tightly time times tingling topical towel twice two usage used uses using
wait warm warning warnings washing wear week weeks well wet where wipe work year years
`;

const SMALL_PRINT = `
additional address agriculture avenue aware barcode batch brand brands calories canada carbohydrate
change china code com comments company complete component components consumer contener contenir
content contents corp corporation cough country customer date denotes details dist distributed
distributor district division dosage drug email energy england exp expiry facts fair farming fat
feedback fl france full germany gmbh group grown imported importer inc including inclusive india
indicates industrial info information international ireland italy japan kcal key korea laboratoires
laboratories laboratory labs licence license limited list listed lists llc london lot ltd made main
manufactured manufacturer marketed mfd mfg mrp name net noodles note number nutrition nutritional
occurring office oz paris patent patented peut phone plastic plot poland present price private
produced puede purpose pvt quality queries question questions receive recyclable recycle recycled
refer registered reserved rights road service serving sourced spain street subject sustainable
switzerland syrup tablets taxes tel thailand toll total trade trademark trademarks united updated
usa vary visit vol volume website weight wt www york
`;

const OTHER_LANGUAGES = `
aanbrengen alcance anwendung aplicar aplicati applicare appliquer auf auftragen augen aux avec bebas
bei bez cabello cabelo capelli cara champu cheveux cilt como con conseils contacto contour corps crema
criancas cuerpo dan dans das del della dem den dengan der des die dla douche doux ducha dusche een
empleo emploi enfants enjuagar espana est evitar eviter externo fabricado fabrique fara frei fuera fur gebruik
gesicht gunakan haar haut hautvertraglichkeit hecho hergestellt het huid hydratant hydrate icin ile
ist kindern kulit kullanim las les libre livre los mantener matin met mit mode modo nao nettoyant nicht niet
ninos occhi oder ogen ohne ojos oleh olhos oraz pada par para pas peau peaux pele pelle pentru
pflege pflegt piel piele por portee pour precauciones precautions prodotto produs produto que rincer
risciacquare rosto rostro sans sem sensibles senza sin skora skory sobre soin soir sous sposob
stosowac sulla sur tanpa tenir teste uden una und une untuk usar uso utan uten utilisation utiliser utilizare uzycia van
vermeiden visage viso von voor votre vous wajah wlosy yang yeux zonder zur
`;

/** What a report can use: claims, the kind of product and how it is applied. */
export const USEFUL_WORDS = CLAIMS + PRODUCTS + DIRECTIONS;
export const LABEL_WORDS = USEFUL_WORDS + SMALL_PRINT + OTHER_LANGUAGES;
