/** Written by `npm run train`: the words of the corpus, most frequent first. They are never corrected. */
export const COMMON_WORDS = `
  i the and my a is to it have not in on for am can of do that me what with at how you up so now or been
  should like this one was be had are would all just out day after week take about from but get want since
  will when has two go if days no there back going got off she down your does feel as much only keep good
  eat every did her an more three by he time myself last could protein before night says too stop today make
  any ok morning they think need still water half we right which first weeks bit went pen dose over pain
  next weight work know then food them because without many again month gone than shot left said took same
  mg better something put injection little nothing lost some way four years long say see thinking tell chest
  help eating blood new home stomach walk lunch give hours his thing five through sick dinner doing use old
  never ten started people life doctor fine bad being whole really used where minutes enough wife anything
  getting come were very even big six hour year side instead once tonight months jab twice small until told
  into husband came heart having sunday own everything full who start times look while end other cold under
  normal each less well drink ago face both why done breakfast tea sugar always feeling leave meal here
  thought best plan things away try ideas him stay pens eyes monday stopped most sleep tablets made another
  wegovy count kids head yesterday walking die vomiting meals round feels black safe move ozempic taking
  between low please goal pounds body strength hard lose ask dead gave friday gym floor coffee fridge
  mounjaro else add mean exercise sit keeps belly asked late room wait cut hot evening eye someone change
  ate rest coming goes tired arm top second few lot high skip stand tablet fast app weekend our nobody size
  breath mouth insulin tomorrow felt worth making calories those skin baby daughter box wants family log
  pill ever dark red friend makes hold bed everyone let missed found nine saturday till hand legs hurt lower
  fat rather nurse house mother car these scale early units steps stone thursday straight losing already
  drop twenty mum alive workout hit step sister snack amount talk woke cook passed tuesday leg needle bring
  son extra double weigh run around find easy fit also soup rice nearly yellow starting lips wake medicine
  eight pressure throat breathing wrong tongue miss whether smaller dog order arms wedding may call shift
  hungry swollen school different nausea might actually chicken forgot injected daily sat kill finish set
  slow us together inject neck milk eggs trying sitting looks weekly tight working cheese real worse
  injections running ill number break loss live okay tummy breathe plate ones hands nights drinking saying
  appetite comes diet nice zepbound pills heavy fish dad kind usual increase dry headache minute light place
  taken suicide pharmacy mine vial kitchen living anymore fell shop asking phone bag summer short feet air
  foods looking far seven idea walked clinic cake thoughts hurts clicks wish great stuff ml free alone ready
  open read sore anyone moving though twelve tried stairs kept sorry carry must flat man tips throwing
  remember weve list drive swelling line wanted toast egg happy empty dropped behind cooking lie person
  forty died lift anyway wednesday hair vomit ending rybelsus quick knees class medication pick finally
  afternoon christmas care bought holiday fever suddenly mild buy ice sure quit bottle their weak shall
  purpose gets weights lol birthday moved point routine strong noticed thirty s shots reason bus brother
  turn toilet scared often third saw diabetes wind eleven problem snacks bread ribs metformin tiny sweating
  front love bathroom lighter watch stretch money dinners job fainted given quiet white yourself telling
  past soon chair pregnant during bigger decided push friends shaking gas coach works table loose turned
  recipe doses beans looked killing properly pass changed talking show energy longer couple swallow standing
  wet able barely pharmacist suggest thyroid mornings target door seeing split mostly taste desk sweat sweet
  eaten kg part maybe middle exercises meat ache hate yes needles office thinks takes shoulder write winter
  test blue walks lying ring date honestly check threw proper faint manage meant note supper using dying
  slowly stiff yogurt per husbands finished fibre cause muscle sudden giving clear knee numb noise partner
  dizzy kilos upper saxenda planning hunger pound means funny cutting helps smell kidney death higher voice
  trip matter stuck mistake reduce mind thanks easier clothes warm worst due dress wifes syringe spring
  build sleeping swap reminder logged pulse semaglutide sound stick alright shower effects colour queasy
  usually switch self thank burning mums notice girl law shake prescriber explain shows close train words
  gentle salad bike glass diabetic pee lately type children sort th everybody sent machine driving sad enjoy
  probably sounds needs gp seems reading least jaw sugars hospital dads cup yet insurance thin waiting name
  along daughters party lovely june stool lbs lifting urine g bedtime catch restart answer wear hardly bin
  called forget stopping exactly track later grams single numbers mom faster bar sense foot juice group
  accident march woman question vomited vision surgery quite reach swimming worried drug severe throw miles
  pack wee awake oil keeping leaving cat sisters sensible begin seconds nervous photo gives huge either
  decent portion brown wouldnt online church teeth trouble thigh rash sons across drinks grey skipping itchy
  training confused cos label powder ahead putting jeans spent funeral wall turkey fortnight neighbour b
  level workouts park liver wrote bowl slightly sleepy wine habit heartburn green terrible jabs touch
  wanting forward spot staying stood period calorie harm fresh pulled brought holding tirzepatide bother ran
  save happens fruit weird schedule difference slept shopping proud logging buying completely runs gap
  purple fix belt fingers fasting himself chips pizza cramps appointment iron passing band worked portions
  cream yoga simple cancer c knows salt such whatever collapsed cardio progress awful become soft sandwich
  fifty deal lady team report father suicidal letter healthy within dropping skipped stronger follow bath
  smells starter medical pm window chocolate allowed hip row doctors hotel shakes case cool goodbye fifteen
  flight fall somebody hear shed avoid sip k inside calf poo bringing leaflet photos zero bottom simply odd
  suit rate buffet effect garden happened reflux frozen til almost herself noon shoes attack seizure scales
  burn dangerous word grandson forever pull shut hives lump weekends sometimes easter maintenance evenings
  share butter sight sickness season hope needed bites thighs stayed jump halve bored seem written mi hrs
  outside apart quarter advice clean closing sundays ought price booked age asleep dial cheap expect speak
  whenever patch overnight hurting fair plateau cooked deep swallowed gut veg risk midnight pause mothers
  plain book pool heat liquid fluids changing raise disease stroke kid leftover paper thru watching broke
  gallbladder picked mirror fitting everywhere tirz truck counter lb normally seat swim site spare
  prescription cousin none chart pudding record realised percent hide believe draw hers squats missing guess
  world waste press bump halfway filling trousers control toddler hoping road burps send freeze beginner
  counts hearts glasses interact history stress lunches fill whos seen constipation freezer ginger regular
  glucose fits stools theyve kilo falling pasta wore plenty injecting review hill unconscious racing results
  fourteen showed operation mood recipes cross steady raised club carbs biscuits movement porridge worry
  button nap prescribed sizes vegetables biscuit loads x ways writing crying mid cottage visit meter sixty
  arthritis lots click travel understand reckon cravings holidays repeat banana common doubled painful
  choose carrying nauseous boxes january mark fried diary fancy crushing clinician glp broth supposed stops
  cry lets min habits bleeding calling pie health ups sweaty coughing breathless sofa bowel parents guilty
  affect spend remind shoulders heard turns mention sema ankles covered boring medicines store moment waking
  mate crisps mix plus checked garage hundred cried brain menu speech mins closed ground roll shifts cost
  fridays earlier stall sorted company crackers otherwise board lunchtime coat afterwards serious space pay
  teacher blind hernia cruise beer questions bloated waist perfectly drops badly handle leaves patient calm
  boyfriend oats sharp course diarrhoea scan breast apple english deserve intend choice afford cleared sign
  curry quickly slice turning mondays trainer burping boss happen pleased van centre packed drowsy thinner
  sweets stretches couch potato eats near puking play tin vitamin ketones reasonable ease stock station fun
  slight pretty busy drank dentist mixed loo colleague caught bmi gain bruise load afraid lean weighing
  balance version nose ears blacked child video changes wearing bite managed fatty tastes cough kinda rough
  feed lentils lightheaded agony message prep drunk young sink total resistance service thick calls heavier
  screen dull spit others stage aunt promise taper ninety adding silly cereal replace drawer takeaway knew
  ah harder forgetting return game october possible pot useful typing strange meds laxatives god tonights
  lowest ride spreading gained spin restaurant treadmill news notes airport yoghurt sedation block trust
  treat nite counting lazy tuna checking jelly fed chemist anybody known lay post match salmon fire boiled
  pace comfortable true meeting upset girls hi settle gliclazide opened nursing guy rid locked ends fiber
  cap paid bright roast thousand flu acid coworker honest somewhere alternate mile altogether puffy kindly
  tub streak kettle session main bank kidneys twins mad cover nails card switched beef large bars against
  hole starving tingling snacking likely picking picture brand shirt loud microwave sausage term cholesterol
  hanging playing cupboard rang form doc binge cancel urge august fry serving salty piece niece town spoon
  support periods recommend constipated ages symptoms student sides mini hike starts bug reached filled
  beforehand advise disorder meaning failure totally story figure ibuprofen dumbbells thirsty hips clots
  stays abdomen boy effort plates sauce men ex positive fluid aim screaming sea held bench rings pilates
  tender tofu client pair aches sentence frightened pink delivery resting bone continue roommate killed
  delay bridge nerves prunes laugh learn helped football peed dance tar entire ashamed broken wardrobe
  tinned snoring general nerve marks drove knock todays instructions pan yesterdays focus shared hiding
  options oclock retired poop unbearable lip offered clients chew mess exist pale sharps suits asks clammy
  sticky bear consciousness emergency nan carried sessions fault joke helping tiredness smoothie temperature
  country leftovers fourth boots breastbone wheezing recognise beach neighbours slimming litres glad bits
  showing coke limit chin april loved tuesdays accidentally acting september teenager power shelf
  embarrassed shame gasping apparently weighed honey alcohol peace refill speed struggling alarm anniversary
  grand dessert reminders muscles fly horrible eighty begun further bothered sandwiches cheaper wk lines
  birth decide brothers reset measure whey sold feelings ball horse drew rigid staff batch granddaughter
  rule gallstones ended oven tip nineteen cramping squash began tooth op rain rubbish patches delete
  building fifth thanksgiving average option sets basically join added wondering laughed diarrhea stabbing
  ladder solid gout d except signed nephew boat choir bent sun pork peas towel december bra perfect lemon
  itching market pillow above anxiety anaesthetic ulcer seriously lived washing corner lads muddled shape
  college teach roof edge sell reaction jumping trend stuffed planned poor meself warfarin oh smile harming
  cycle practice correct paying spread dogs splitting steak cooler tracking learned breakfasts puffed
  jerking driver constant counted prefer sauna ringing suppose minimum nowhere boys switching max readings
  compounded chat finger moves pushing laws menopause fitness headaches shedding settled paracetamol ordered
  enormous potassium finding noticing therapist glipizide flying camping caffeine reunion sooner freezing
  gum hall chinese lights fuss retching shivering memory bowels slid bloods everyones jacket cals drugs
  react urgent account wise tells reads pretend stalled climb pop antibiotics protien reps according pure
  rowing dollars lives security carer pub mince nuts sertraline safely text route tomorrows land statin
  dancing orange dishes sits trick soaked asthma grandchildren favourite fizzy unable feeding pancreatitis
  burned laughing expecting moms parking roughly zofran cabin bloating potatoes ham calves squat chewing
  race grip rolled welts blown panic married library biggest brings fixed letting mentioned range climbed
  survive women answering wean golf realy bacon motivation dietitian pounding bill peanut hang excuse bp
  slurring pad thrown street treatment sixteen ordinary cheating r spinach earth active babies seatbelt worn
  syringes rich fryer realistic toward bands dairy fear inches bake ankle pains plane burst depression
  indigestion itself anti older dreadful easiest stretching letters teenage ignore fighting knowing talked
  saved omeprazole sheet slower entry lonely tasting skinny failed core pants toes uniform craving whites
  waves swelled pouring shaky result slim bags custard comfort tour won became rules damage matters syndrome
  permanently unit spots overdosed lunges slipped tricks data dish nonsense watched expensive needing
  nonstop nicely february autumn vitamins dear pregnancy toe senna undo wrap trulicity foundayo final chili
  amounts camp burp peppermint meetings hiccups grocery beat liked expected knife stomachs hitting relief
  girlfriend vet crew supermarket daft win special cramp condition clock trapped scare carb useless aspirin
  magnesium calendar cab candy tomato fully bend greasy challenge eighteen gradually swallowing plank bloody
  colleagues secret weather wonder chance regret anxious sleeve system slip ear allergic causing buddy
  literally guts pray visiting tears act grandma insted breastfeeding pinch celebrate section rude brunch
  pantry sips replacement dates fitted strip squeezing ambulance cracked telly suggested lentil vegetarian
  infection flask lumps risky zep interfere pancreas surgeon dementia oatmeal fewer below seeds foam actual
  camera charity ladies aching choking wrist dizziness cancelled gaviscon lasts physio mates refuse village
  dal tap clash creatine bones stones laundry recorded lantus marathon knocked haul mountain afternoons
  electrolyte disappear peeing greek grandkids pint cups soda pre wheel thursdays dreading rolls coconut
  panting heaving inhaler aisle dried finishing anywhere easily hello comments joined lad cards enjoying
  shops carpet hoarse fight breaks meet adjust dosing hubby crazy neighbor ramadan falls packs upright po
  uncle wasting vending lesson raw burger wash decision uses lead eyelids palms passes swell gate quietly
  interest grandmother allotment sports trainers festival annoying definitely quantity dialysis pcos
  epilepsy irregular wks guys truth videos future regained absolutely grounds gassy barbecue sending woozy
  tho dragging electrolytes complete yard slide cope tree fork coughed jet skins throats sees several
  seventy baking straw books st score texted relieved born lifted dramatic alongside redo imodium temp non
  saturdays pump rush gardening groceries graph maintain personal cafe pocket source meh bakery sucking
  twitching blocked drooping wed motions christening monthly abroad pressed pictures zumba aqua exam cakes
  budget gastric interaction judge laxative cuts urges saving plans character creeping spa vials wasted
  queasiness lent tiktok antidepressant cardiologist wings popcorn murder wraps warning entirely loft evry
  chewed customer forgotten happier weddings hearing handbag spray differently customers failing climbing
  reduced november degrees t lithium levels supply danger patients hrt ibs wrists rn farm update facebook
  weaker jardiance onto july smooth enter awkward fainting leaning shrinking cheeks including terrified
  grown hed teatime prawns clocks cabbage reckons garlic chilli massive perhaps handful forgive attempt
  oxygen angry wishing yeah lil levothyroxine scream separate divorce kit inclusive hiking kinder pieces
  cooker younger rock spinning stew natural bland drum keeled drooling drenched disappointed regain packing
  hairdresser jabbed lack willpower grandad queue puffing kefir quid pressing bottles arrive hypo grilled
  tsh bleed sweats med bananas posted existing themselves gray resume meny pulling dr equivalent smart
  settles rotate business speaking costco print stable onions canned recovery opening duty sober bypass heel
  chickpeas spine position harmful cleaned ramipril cleaner lecture reward jogging arrived bins met gentler
  towards cousins careful film dread tins beetroot costs capsules suitable signs colonoscopy digestion minus
  deficiency lap problems combine relapsed crisis blame taught listen constantly parked tray dot puked
  covers trail amazing tomatoes smoked buckets indoor flights bell swimsuit describe private kettlebell
  wagon skull danced returned herbal chills squeeze syrup landing tarry fathers ordering reasons tests
  uncomfortable exams massage flowers vegetable vegan embarrassing certain cyst calcium grade handed highest
  melatonin tylenol amlodipine savings wiped potluck jerky bellys annoyed jealous stung besides emotional
  tongues epipen slumped unresponsive beating overdose internet manager services likes jar lasted wobbly
  serve chef nans fallen takeaways shook mouthful spewing present guarantee yours alt apnea pins conscious
  si promised laid divide benadryl stack smallest equal remembered doubling grab dip view seated lake
  aunties lowered healed hills boil quicker socks lungs shrimp attention wheelchair lifts baked luck grapes
  pattern mint dressing rope bile bladder field rung optician flatmate maximum twenties youngest stupid tent
  agreed tie guide realise sardines cucumber increased flavour ma becoming mole gaining oily adhd signal
  consultant physical caring swapped everythings burden jobs guilt endocrinologist titration quitting
  milligrams state strengths current triple swear silent greens mat gravy parties hr boxing classes blister
  allergy wave blades touching crooked sack blank pupil teaspoon floppy happening rotten payday someones
  comment thumb bedroom trial crawl acceptable setting stir burnt sachets prepare conversation jumped
  transplant weekdays lisinopril keto eyelid punch survived agree midweek basal titrate shortage nah grief
  corn shorter gross laps slices beginners sour friendly weakness clot stitch burpy bran noodles snow
  respond tape cola tightness heaviness shiny grave papers nobodys clearly touched peoples fries trolley
  salads hummus picnic spoons drama looser almonds bingo packet plant canteen instant yall ferritin newborn
  risks turmeric diagnosis pickles ceiling punish fail pea apartment drain oddly war buried interval miralax
  phentermine pin built victoza nudge milligram tv sluggish graduation depressed drowning stressed winded
  entered nibble kick cycling hangs rub harvest apron selling pride oat fullness nieces latte gatorade
  staring dehydrated wednesdays leaked naproxen keys coeliac pension thinkin places fortnightly tempted
  travelling hid twin managing beside bum surprise childrens bitten mam following marked comparing hav
  beginning carrots fart iftar lengths summary guests ultrasound issue ounces groin telehealth raises joking
  remove removed concentration sliding oops social color lunchbox pointless leggings smoke nail abs cheek
  rooms provider restaurants avocado square hospice deck strangers offer limp liquids locker mug river uni
  cleaning ruin finds thrilled worrying frying rugby migraines radio adult conference bridesmaid timing
  appointments diagnosed kebab machines jam wood weed itch lipase lupus sticks scheduled teas elbows
  methotrexate kills exhausted soul accounts hypothetically area scratch mass coworkers bucket string
  membership fishing activity collagen nicer aerobics cracker goals prevent melt zone realized farmers scar
  language shy lock boredom dribbling breaking burns palpitations deciding topping wondered hungrier opinion
  covering indoors screamed sharing holes sideways caravan smoking star bowls brave stings page oldest
  dripping local confirm compare gently blowing sausages salon telephone lettuce rent although arrives
  helpful allow grapefruit fastest pots labs sodium ins city joining brush vacation trade math roaring
  convert foul edit scary ditch choked measurements crave chop height ugh dim recovered houses strap hay
  shorts curtain balloon nursery scalp tearing upstairs urinated misread chosen arranged gutted quarters
  increasing path boiler paramedic puts neither blanket warehouse courses gown hated bunged pancakes foggy
  owe poorly hen quiz key difficult lab spoil missus programme tae bloke mackerel mango temple mama
  gabapentin wisdom bruises gums tuck metallic cuff puff study painless shin platform yay postpone froze
  metabolism halves copy cauliflower tighten stands tax curious shrink wrecked wide sum puppy retirement
  roasted appendix grow fatigue sushi tick blew stove clicked fade abdominal marriage stepping lasagne spain
  delighted watches cooks illness confidence dawn backwards treated receptionist kinds nut answers contact
  guest typical rhythm soy reaching wears cash berries skyr worries spicy paining anesthesia berberine wreck
  pacemaker trembling creatinine prednisone growing repair deficit pretending bang figured booster tums
  halving daylight retreat annual thirds heads inhale burpees blinding super taco sting polite controlled
  medium miserable porch olive aid jog frame wipe hey downstairs excited suggestions salsa bet polish
  grabbed tabs nothings navel blurry shadow tunnel migraine fist sticking hallway rise conceive chose
  punishment tidy blade disappeared interview appetites enjoyed talks exercising assistant compliments rows
  pumpkin suspect rail auntie sing ravenous fake nowt tubs propose soups slurred vanished dehydration
  directly goat important portal anorexia bipolar effective colitis emptying macros bun targets halved
  steroid chronic safer prom bumps lord peaceful prescriptions ward hopeless gotta choosing returns timer
  deer ramp crush blow export labels sparkling adds whoever hormone dumplings stent subscription traffic
  ship spoonful learning ruined dreams ketone gritty sheets bat blacking sensor blotchy pit hug bunch
  gibberish deliberately labelled coast ironing upped department bloat hidden dating invited gold ferry
  bitter zip played boot dodgy court pear handy pig paint quinoa whistle crossword brick noises lessons
  savoury backs corridor understood pitch welcome doubt stroll bird shout assumed consider pleasure moi
  improve tend guaranteed replaced johns wort borderline transfer eczema ratio hysterectomy bye therapy
  golden meantime exact army beta human coverage wild settings chia mints planks motivated alternatives
  cheesecake complain cookies closes equipment mall onion shade mustard snore thirst clutching sternum
  eyeballs sunken straighten gaps rolling curled responding eased uneven cataract purging disgusting
  underactive discuss whens reorder overdue gel amitriptyline project ashes shrunk excuses washed wobble
  toilets heels holds gloves instructor steroids pushed cinema chocolates assume journey wonderful dieting
  scone tennis pies sourdough floors whistling twist unfit tan lollies surely beyond merely tension sludge
  purge bulimia fussy peptide heartbeat ya sh grateful aside calms equals notch crossing fella bumped
  expired blocker causes fading mealtime hits gummies offended volume driveway er donuts notifications fog
  mobility shins grumpy bean deadlift ritual scoop haha shirts tattoo fuel crushed necks healthier diets
  tasted waiter pacing candle program exploded gurgling lo streaks flashes saliva mildly dusky throbbing
  kneeling stars tingly rite intense sleeves sock shoot dream tools hairs bicycle fraud melted funerals
  clearing keen pastry chairs accept eldest admit implant teaching subject greedy decaf tailor credit ounce
  melon dialled cricket steam tremor cheers inner convulsing kilometres cheapest sir neuropathy tank cell
  flagged interpret somehow moderate prayer dig fixing borrow unless sneak discontinue maintaining harmless
  safety extender storm accurate bowling specialist broccoli suffocating crunchy overhead decade crossed
  compliment bubble orders error gag firm teen reducing lactose crashed booth yo de creamy cider sugary
  olives edamame da explained bruised feverish drill absorb thirteen messages recover antihistamine longest
  necessary kiwis aunts dressed squeezed trampoline barber buttons sites content joints concert midwife
  sewing naturally measured sends guard woken email costume motion dental fact pickled followed hydration
  passenger passage brushing violent vice convulsion hormones apnoea mentions wud owt impossible steamed
  repeating giddy blisters substitute diagnose achy veins crash indicate overweight passwords cuz permanent
  charge hung hurry pep cemetery policy paperwork rehab based spironolactone shock offshore mode purely
  plunger edges beers impact badge wheres brisket dining intervals tonsils balanced tied tough duck lawn
  blender feast diner unwell nearest cheerful filler pickup mailbox rouse pausing maroon flush heating
  wheeze ale rubbing rib harmed anaesthetist listening larger sensitive drawn barley sorts obviously eater
  weirdly bonus noisy delivered sulphur curtains apps elbow supportive suitcase sport cushion personally
  benefit padding canada success monitor races nutrition lucky slipping entries television poos especially
  bees easing stressful froth agonising marking codeine wots safest lamb breathlessness metal scratching
  arrange supervisor choices slowed points clears rapid chemo gram rheumatoid goodbyes catching dumb imagine
  overeat sells hosting crusts nuggets teenagers folks mac checkup luggage commenting closet yogurts crime
  shingles nightly interested resolved maternity carrier poison random fortune popped treats dollar nuisance
  vinegar recognize overdid wich toddlers loves fired squeaky tightening strait spitting fierce seizing
  center distended names kicked landed shaped intake propranolol pays selfish scares commute sale moneys map
  orlistat offering matches chippy cardigan sorting thirties skirt shouted bending confident presentation
  gran discovered stoma ninth gluten length hugged grass fan discharged trifle grandsons gripping
  complaining sources restless deaf digging plaster ticket taxi peppers folded cow swing information vicar
  logs knitting feeds county puke discipline forklift blackout pharmacies wool ta whichever spacing paneer
  saggy inch nourishing homemade graze thumping lists advance litre terribly everyday beats breaths force
  basics clinicians retinopathy endoscopy root digoxin gestational citrate obese tear terms louder bled
  winters antidepressants eve oral lowering roller nurses thinning prior playlist brew peanuts glutes rig
  packets kiwi pepper considering mowing strategy biting rack mortified music mail satisfied powders factory
  milkshake fitter tai chi dorm vivid poker grandbaby episode backside peeling giant glucagon wound swimmy
  headed lung gear riding convulsions wheezy starve upsetting attempted fence jammed steadily omelette
  painting piles overtime comforting windy creams passport surprised piano daycare petrol apologise partners
  students deadline mouths explaining overdoing rescue rota shattered silence carvery lightly interesting
  lamp retire weighs lid approved barn checks granola refused tone soak sherry lass nodule banging struck
  apply valve furosemide jag peckish pouch brisk caused upon herbs jokes among direct rubber timetable
  certainly junk slimmer overeating protect cirrhosis glaucoma fold postpartum thrush bare backpack
  rehearsing sin heal cats smiling mon retake script compensate games suspend flip tolerance runny brands
  collarbones doubles stamina compression burrito rotisserie bodies trips pancake vest regaining flew
  smoothies watermelon calving recliner ramen tech structure crack swears podcast visits navy vertigo laying
  evidence pinned nodding ripping violently soil rattling scrambled crashing jaundiced tonic bruising
  fertility psychiatrist lorry stag cyclizine windows tissue summers knuckles smug nephews tapas university
  pavement shoe pierogi rabbit earlies peaches truly yawning estate boils crab battery somethings prop
  worker irritable customs cupboards psoriasis prostate angina foster netball injury chuffed labour families
  basket public multivitamin doors seemed coffees colours haircut seasick relatives secretly goodness
  drifting sized droopy concerned combination exit shifted sand doughnuts tempeh braces coloured poured
  typed community particular brilliant boost situation estimate ghee technique ski symptom altitude twisted
  capsule agen respected appropriate testosterone cardiac cheat port absorbed bulge cranberry hollow unsafe
  bills olds scratched plot messaged reflection researching peak swapping spreadsheet em research response
  model bless stair bucks gurgles steakhouse sync differ casserole roofing style mushrooms lobster licking
  compounding incline furious appeal bothers averaged kale beautiful myth rainy grill brownies volunteer
  decimal lightning tested fours scene purse grandpa soothing enuf moaning fluttering bunk coal hammering
  discomfort whisper twinge function reply shown police strongest crept ideal motorway childhood mattress
  spending chopping cube tiles lag theatre jumper mummy courage caps brutal boyfriends hat engagement tower
  oranges ceremony baggy plants gyms improved parent served base distance thinners strain monster puddings
  trash dishwasher plateaus feta supplement dosed address mal developed advisable torn hiya yellowish remain
  slows warming rounds paste sensation pupils farewell averages professional website pints ink host respect
  rely compared suffering value remedy auto maths deserves flare calcitonin miscarriage spotting remission
  tamoxifen recovering aneurysm bilirubin relax swings picturing heading intrusive kindest net scrubs wishes
  heaven affairs imagining bac misfired latest bumping singing clue vegas lands shorten rode flag milder
  dumbbell tore crampy blah tortillas flour rower torture backed overkill meatballs barrel honeymoon daddy
  invisible records deliver iced carnival weighted dresses hobby rotation palm misses meanwhile pickle
  drivers towels burgers arrows noted spell unreal slowing elephant accidently background mentioning swore
  tapering midday counsellor afterward stranger borrowed flushes seizures nod pastor loop patience opposite
  gutters complaint tamales cellar whose quilt parts unhappy harness prediabetes childs fool nagging
  motorbike wrapped ballet hiatus major coping leaflets healing loaf espresso proof song spice concentrate
  ticked veggie crumble waistband endometriosis mask sticker lodger soreness forehead officer ruining
  available freezes frittata lopsided shifting nettle heavily weeing shutter roses anaemic knocking
  fattening badminton pap plantain pasty milky zones milking icy centimetres takin dosage papaya practise
  consistent noodle depot congee guessing alternative reheat cheddar slot disturb di alopecia ulcerative
  fraction amylase removal uric bro passive la scars aiming calmly widow loading liking bulk chill calculate
  jumps lighten hype doable cute con blend remembering basement hates container chopped mystery burner
  grieve painted measurement cocktail phase exercised tall takeout pho granddaughters gaunt profile pic
  prediabetic wallet sauces personality smelling concrete grazing currently ghost foaming secs ballooning
  despite sandpaper groggy eyesight clumsy grandmas sunk napkin forum organised balcony helpline grieving
  embarrassment hilarious warned lambing disc pe duvet behalf grandmothers gather coats collar prosecco
  horrendous coffin offices mouthfuls application checkout cure autistic scanner contract carpal leak speaks
  beds routines leaf deadlifts nasty paralysed sciatica knackered cotton layover assessment sipping notices
  swam residents obsessed walnuts loses skiing tracker putty grainy included treacle soaking moan figs renal
  screening spewed yam mussels halloumi serves intermittent appear difficulty considered spuds wringing
  boiling rising puffs cattle stream destroyed chai explanation rehearsal galley herring products kimchi
  lashes politely travelled luncheon cod previous extremely computer anaemia placement feal translate
  pumping cataracts joint tags mm murmur procedure updated commit genuinely pressures prob weaning omit
  upping coin soccer standard venison halal scoops watchers poisoning complaints float pooping chapped
  raining marketing uphill toenails budged hamstrings drag renewal flavor inviting ha walker strengthen
  rebuild finals tacos pneumonia king prepped theme scratchy prove jars killer scam gentlest radiating
  smelled output shocked crawling doom tractor fruity rug ed depends zoom chunks blotches messed collapse
  roommates sparkly surviving bedside blaming birthdays appeals testing thyroxine fluoxetine shelter tables
  wrappers loudly surrounded beige eyebrows chaos retiring opinions compost postman commented sums
  handwriting sake cured sponsored muffins bikini rattle undoing baguette snap judging poles supplements
  seats struggle reassure fills buffets saddle licence quince council stories cleanse thicker stash engineer
  wing reverse pineapple claim sounded partly binged ridiculous galloping absorbing pads rates liquorice
  malaria physically crook braai oatcakes curling corned bursting poisoned mash haddock quieter quark retain
  delayed gastritis couscous privately fruits convenience experiment frankly obvious grain competition
  prices solution product slack vary lighting chalk groups belong statins gland tolerate cans muffin predict
  tends medullary knot breastfeed sperm canal spinal cortisol plastic mammogram chances compatible envy pile
  googling vanish mercy arrangements sponsor inflammation blink overlap tide sprayed shave handles magnesia
  vein prefilled memorial raising remaining jawline peel cart stored hydrated casein blocks grits seltzer
  bagel horror celery rep chasing paused restarted whoosh chatting subway deli tarts hides weeding hauling
  hows unfair growth suppers calming cable seed experience neighbors valentines cows travels milestone robe
  eyebrow commode twisting thrashing nana stabbed antacids clamped gagging trot frames delirious gnawing
  fingertips wicked shooting enema collect debt waited roads cars partway specific patterns impatient
  brighter trained dribbled dislike prescribe quickest jerked dust idiot eggy mashed mortgage upside drives
  marmalade storage unsettled wipes matching reports laptop armchair photographer timed arriving announced
  raid shouting explains shepherds bras regardless dare wrapper tube jigsaw relaxed photograph pram varicose
  ambitious simplest warn comfy peaks benign seized circle jury glue panicking hedge cardboard peculiar
  embryo earned calculator rose mental cuppa loosen joy renewed locks completed aloud affects bleeds
  alarming blueberries organiser stewed lane waters affected plantar fasciitis contraceptive apprentice
  prepared oot sixth objection yom prescribers creep depending biltong leaner halls kippers recs redness
  spat softer rye splash smoko shocking tenth penny charcoal animal practical permission release holy na
  sufficient refrigerator curd flower dozen kilograms insurer generally circuit nodded cinnamon corners
  recall wins eventually narrow clicking glute carton cue quiche almond cocoa involve heres steadier digest
  flashing erase reported understandable sickle armpit diverticulitis pancreatic trace fingernails
  triglycerides pylori epidural echo scaly bunion oxycodone ideation chain planet wheels official darker
  sleeper maker rehomed drawing gains suppression smarter solo filter rubbed nauseas sample trazodone
  recommended crockpot sulfur dump denied frustrated cranky pennies kidding casseroles veggies cookout
  huffing movie sunflower treating committee worthwhile psyllium tense slap favorite relationship digs
  culture dentists employer cases grew circulation bounce shrank cane mocktail variety menus passover pics
  stacking zoo hugging stabs defibrillator flopping claws rocking clay onset grace nauseated straining
  tipped watery airway gulping mottled papa mush sunburnt earn stockpiling facing engine director underneath
  vets phones dealing restarting clinics squirted moods painkillers sachet relentless tying celebrating
  hammer gin teary pretzels event recital mealtimes chore neurologist fibromyalgia argument believed spoke
  nineties lighthouse temper groaning inherited delicate audit immediately rides sank ballooned smear
  stepped barbers pose avoided radiator melanoma cared roti chafing accountant picks sponge seamstress dryer
  headset coma kneel balm playground kindness reception donor doughnut spaniel antacid fright anyones chip
  cheer answered glut dips intolerance dumpling wasp cautious carsick sec lard madam involved mainly
  district abnormal sparrow shell visitors clockwork aged adjusting outdoors foreign ment hopeful airing
  sprouts strike insulated gall rambling misunderstood calfs aggressive popsicles wheat numbness bald offing
  dae sunrise frightening generic india heaps assembly whatsoever mutton mushy victory flatmates sweated
  flatter flavours moose starters posture doon walls ute pinched casino reliable albumin inclined involves
  soya invite series gala stab enemy senior tasty pathetic backup regulars tournament trays smoothly
  countries tickets comfortably assured french buzzing sweeteners discreet cloth extract combined curl sales
  fairly flow adverts gorgeous cocktails suggests housework dey classic loving velvety trimester underweight
  signify ana detox perimenopause compound donate quality allopurinol collarbone dent fluttery panel primary
  antihistamines beg shredded widower negative studying notebook eulogy copay compounder conversion novel
  rationing washout softeners responder bolus combo spilled legit ration cornbread blessing dew chipotle
  trailer resist bubbles popping sunshine complex elliptical visible labor pears icing bachelorette texture
  island lizard outfit nosy clip podiatrist tens rinse disciplined dirty poke attendant sacks mines
  checklist crunch satisfying trim rushed sadness champagne mediterranean package yearly curls yell blues
  teething mule coca ribcage pew dialed floaters sores aide bounces atrial fibrillation stinks confusion
  register begging injector wire manila bolt crowing shivers trials circles ringworm gift practising closer
  visited furniture adults bingeing flapjack wandering wary widowed budge jumpers buckle scooter hardest
  ripped dissertation bride linseed buggy adopted sew weepy welder religious unopened calmer stirring
  ignored tipsy deleted cosy reservoir skating seaside blamed realising pastries osteoporosis seek deflated
  cupful sky carved moon belching password pleasantly minding lounge eases avoiding lasting fancied briefly
  believes spoiled textbook stations emptied pencil hula mud wonky pedals steer basin pyjamas parcel grim
  wished slippers orchestra reminded adjusted snapped smiled copies grandchild prawn cracking aids carers
  chucking lemonade shallow overall fanning pooing listed thread spreads granules groans greying kerb
  feinted magic hepatitis degree dregs bothering whack steep wakes ours ora scotch ackee lager shandy leeks
  muddle yolk tighter catheter cartridge damp absolute operate figures sed medically recently visa drained
  landlord minibar buys theirs tortilla renew flakes sauerkraut decades becomes ricotta buckwheat sentences
  barre triggers realize pillows thermometer tool clinical pity discount obliged stalls parish sensibly
  mixing goats slump underwear hangover dictating concentrated pricked insane excruciating tinge intolerant
  tumour tak identical bridges hostel biryani dye costing apples meditation however frequent frightens plums
  frustrating taro careless tingle twilight nodules ejection assess rotator conflict resistant hazard frail
  unalive burial fixes begged worthless gimme squirt receptors vengeance smidge decrease re permitted dash
  partial cutoff naltrexone deceased sliver caregiver faded kosher dock backdate chick roughage sub chow
  zucchini ballpark alert hydrate stroller buns overslept praise nope hunt notches matzo arthritic flaxseed
  okra vain regrets ruins naps custom pedal skim disaster burped mowed goodnight cement ingredient youth
  bells coupon meltdown zipped chews keyboard brittle pour wrestling convinced zips triceps reviewed
  approximately nitro ratchet facial specks windpipe bearing convulsed clenching breathings remedies bluish
  barking gotten thunderclap clonic necklace faces acetone horses league praying prednisolone coil concern
  gastroscopy tops terminal users pleasant crosses redundancy lined innings kicks japan diuretic remainder
  resized jogged bakes postnatal patrol novelty pottery posting toffees sheep thumbs layers advert tidying
  piling deposit yoghurts recycling outlived fireworks dug mourning stolen follows articles happiest
  grandads biology compartment fiftieth replying escalator blouse sleeps tumble overwhelmed overactive
  concerts circuits ovarian runner rained shameful movements cabinet hairdressers moisturiser flaky pet
  decorating strings fracture recommendation undone nicked hoop attitude hockey national ceilidh electric
  whale crust biopsy tailbone additional fiance tire basic bass stuffy flannel complained vestry lifeguard
  role hiccup parcels ninetieth gallon temporary chilly pointing nanny leader sturdy prize campus eyeball
  podcasts example attacks decline rarely trek forecast narrowing hoovering lino giddiness clappers shutting
  jaundice strangely knack vaccine appeared inflamed riskier willing nor forth injure shuts footy seasons
  naughty skint rooibos rains eish leisure disagree daytime bannock offence nordic jerk directed colic bound
  collapsing inhalers arvo veering darkest wan wheals seller chapel floaty housemate sneezed returning aware
  amoxicillin suffer desire paddock solved arithmetic criminal shipped drugstore ugly exchange sneaking
  buttermilk notification malt mosque faith ingredients croissant forest injera appears evil bush insists
  search sweetener brides metres shelves approach sunset inspection colder scissors sprints saffron presses
  hugely stumbling handover dense dialling painkiller morphine loops lumpy exists crumpet skimmed feeble
  vanity supports limits deficient nutritious delicious floating flushed rotary helper unsure topped
  encourage potty blocking miso congratulations aspiration armpits printout tumor donated foolish
  nephrologist contraindicated defects condom lied platelets zinc million concluded voices lifes winning
  texting protocol crowd tail tolerating lows rebound hop tolerated poking optimal science homecoming
  purposes male murdered buckled waffle picky quads jello fil melting obesity meets bereavement kitchens
  sagging pushups gip goldfish metabolic ick seafood hating inhaled spaghetti mower reformer issues yawn
  processed insulting mileage chops meatloaf scrub insult concussion altered celebration dies layer fasted
  journal pinching mayo barcode biotin toppings remover episodes chattering blistering grape popsicle goose
  hurling fuzzy narrower folding belongs mumbling bubbling crawled bores uncurl puddle frothy hallucinating
  restful admitted cruel arguing refund relapse hoped elderly coward fortieth bead tucked drizzle courgettes
  snappy stared mortifying grandpas tag curves kayak bony legged printer apologising lollipop flutter cast
  resent width accepting tyre directions elastic wrinkly pensioner dancer handing birds repaired prison
  mistook glowing postie castle gig volunteering congratulated suspicious competitive copying grandfather
  chiropodist exhausting fur dispatcher carries fifties opens blazer skirts phrase launch similar vis
  receipt mommy heatwave pipe vanilla collected couples waving bearable doorbell binning lectures possibly
  wees osteoarthritis homework hamster overtired naan weathers darts insulted lime vintage angle sighing
  loan sloshy complains grease evensong trunk dumped reduction waiters rucksack dragon rage lit pans thunder
  pockets jewellery tailgate adjustment stiffness discouraged airplane reminding grumbling frank dissolve
  minded brownie catches wedged tempt uncontrollably vomits accidental rigors fussing clamp juices brandy
  dentures raging worktop beneath bairn methadone pulses folk ag nature suggesting fails summat benefits
  plateaued smoother munchies hunting trawler aye dramas reasonably helpings sodas screens snag method
  saltfish deliveries hinge marae macro pelvic wishful chook dribble spoonfuls mams carrot broad rank
  swooned weals axe skewer corset sided analysis leaking gon ulcers responsible boarding meniscus
  rheumatologist pops sinus haram semester tangi changeover upcountry disgust festive ships boba stretchy
  stressing umrah condo cheeky attend healthiest agent matinee sketch hawker tune former borscht dozed melts
  outdoor finishes simpler glove proteins praised marshmallows pavements chase thermos tram brilliantly
  repeated offending signing soap spoils strongly curb continues central stale remarked fridges hydrating
  peloton applied deadlines absent extreme digestive drip instantly touches farts xray itches trigger
  diltiazem courier stuffing taxes storing brazil falafel wedge induction booking precisely lining measuring
  quad damaged strawberries wats describing antibiotic darkness searching comma cloudy scrolling
  interactions fink laziness parsley cues dermatologist pumpkins guidance nearby hypothyroid trait resection
  consult premier polycystic enemas odds hiatal diuretics ahi antibodies graves fibroids valerian adrenal
  nicotine freaking tidied emails closest longing deleting bouncing dude expire vendor modafinil factor
  builds estrogen promethazine suppository eh automatically refer tab spaced pukey transition pecs hiked
  flapping tickled graduate ay dime stained crawfish phoenix respectable overdo duplicate encouraging
  peptides cameras parade reminds posts nosebleed repeats bible allergies peach silver crispy bottomless
  canyon enrollment stink alarms sympathy gumbo vague bugs vent mirrors garbage chuck shellfish marinade
  formal wander surgical produce arrow pages sprint strips flipping moments offline stare nachos soggy
  shortcut kayaking handled hens blackberries epigastric jumbled shoveling intended administered droop
  babysitter anaphylaxis motor drilling dared slapping grabbing folder chipped gummy tablespoons wrung
  distracted horrific bust cage gunshot uncles jaws emailed oesophagus coped vodka scaffold texts solicitor
  declare bullied trucker perk fumes ungrateful rollercoaster spices teens dreamt knelt encouragement
  butterflies clumps rubs regularly priest redundant stepdaughter forties waved stockroom chubby leathers
  karaoke nicest flinch hire butcher hygienist disappointing knitted animals stepson voicemail mans dominos
  builders lodged hem airline endless leap wept adrenaline museum bracelet hospitals samosas manageable
  crane display sinister hugs election planted flags homesick promoted cliff console proposed tradition
  improving preferred desperate routes fondue sounding twinges rusks diverticular fuming crematorium fond
  hauled tacky countdown refusing railway beautifully wellies generations ridge stationary cigarette mended
  senses apricots hook flap attached bleachers caesarean tearful forgetful hurricane granny goodwill motel
  tale essay envelope marching catering belts career cheated makeup cystitis cramped greenhouse trap whisky
  tubes watering expense cardigans stages weep theory direction risotto labrador image details choirs rong
  pointed code confess rhubarb ketosis chamomile tricky explosive shovelled improves compressions sparkles
  girlfriends thistle asphalt bomb clotted restriction salts suppositories diazepam haemoglobin soles whanau
  argue punching suicides beaten howzit shearing roster sprinkle bung lush forums gradual sail notion
  ticking butty wallpaper forcing breaststroke queer bru settee lido nay crumpets rumbling smashing bulky
  swab maple hmm rotis shish tiffin fudge butchers fennel trout dozing passengers mart pees pane tremble
  twos restricting exclamation wonders anemic studies persistent scarf editing mistakes continuously freely
  calculated deals overdosing unpleasant medic reserve softener baclofen blur conduct seasickness
  discontinued offers rotating promptly fad twelves quantities signals acidity gelato ketchup tau pianos
  cord abandon generator pouches bangs chana cumin seitan border authorization disappearing tahini somewhat
  cher seaweed disgrace moral slope tack scones attended satay grains stout wired blokes newspaper article
  action foreman items lapse respite fees recording realistically resort bury mountains chickpea dispose
  brace carol microphone jaggery filmed printed poached anchor seize fiesta dint hungover nibbles artichoke
  chopsticks lunar castor abruptly instruction flagging senseless capful swells oppression sprays ovens
  chief unsteady millilitres deductible unusual invoices hypertension hydroxyzine doxycycline nearer
  supplier lockable fajitas reuse hacks coleslaw numbing voucher impressive wiser glory bore waffles wow
  chutney viewings surgeons hungriest separately goblet mugs courgette recent compromise exaggerating
  lightest recommends streaming excellent borrowing ai licensed questionnaire ab carbohydrate crepey smashed
  formula housemates recognised adequate frothing hectic yellowing lies remains applies unclear rushing
  nutrients insomnia defrosted braids pipes phoned process certainty candidate glands absorbs macular yeast
  bulimic hump elevated pituitary complicate progesterone tad anemia celiac polyp chickened scored sealed
  casket discharge outcome escalate medicare overfill rearrange softball correction teeny stalling sane
  meclizine emergencies unrelated downside stubborn bodybuilder pilot tater joes patty buffalo toss soluble
  bombed sabotage shoveled unmotivated versus ranch pier brag fashioned jug edible strangle tilapia
  uncomfortably appreciate discreetly cobbler elk firehouse downfall tapped spouse invented practitioner
  creeps device hurl import wellness hoodie doms laziest lasagna snug grumbles palsy cafeteria chickens
  layovers miracle desserts nopales bologna crushers pedometer bales prevention intermediate syncope chunk
  smudge syncopal suggestion melena ox organizer bricks carpool battle cinder sermon hog foundation barfing
  blindness dots brake visual howl licorice sob preschooler contraception revision cave hemoglobin guitar
  accepted cliffs fantasise drafts gun overreacting threatening deeper fatal flinched fives stewing
  promotion learnt sulking scattered loser bottled tripped owner turnstile certificate bond stitches breakup
  shivery lipstick antisocial storey laser stews chlorine mot librarian hearted vote costumes approve furry
  remembers custody madeira grumbly drinkable shapewear waistbands straps aquarium marvellous baths textures
  medals roofer apology groomer hearings wolf opera reader perfume spite headstone sneezing drafted
  thoroughly wetsuit link graveside artist favourites hypothyroidism listened carefully lanyard gravel
  thermostat flies flexible bariatric nightmare vinted samaritans pilgrimage injects insulation lifetime
  strictly heap retina sights plum laces faff comparison excitement incredible genes expert payroll panicky
  workmate abscess elevator clapped pairs injured paris bosom sinuses physios medal trusted paddling toy
  critic minor mechanism stickers prune dough facelift sniffle chapter contest lyme bee downs afters chats
  cot typo hostess aunty strawberry vienna wile ignoring lease shaving spins withdrawal mugful sewage sicked
  pinprick retention copied urines parched sneeze markings slurry patio lavender frock cent hears connected
  transfers dumping contemplating scunnered transferred budgie sociable pals pal stinking esky fractions
  object pumps dud proceed kiwifruit welsh boerewors messy lekker dehydrate poutine champion haggis
  shovelling butternut teacake nos kip wives summarise slate shoots sliced begins wiggle cob loosing batter
  temptation detailed stottie progressive overload workdays capital tragic evaporated howling puffer unwise
  flaked marmite produced drifts childbirth lavatory gushing slab drooped ish alter colchicine reference
  vasectomy professor forearm leaky decisions bein debts arranging draft highway actively songs scaring
  stocked physician diff convention logical indefinitely signora plug paycheck fee feared grows hut
  surprisingly upsets lifestyle noticeably favour criticism challah cholent gathering packaging margarita
  western elder handling quilting software horlicks sled pushes ugali daydream payment classroom fencing
  household predictable pole whom regularity rested manages restoring weekday abandoned kissed verdict
  banquet fritters allowance unsettling millet candles prioritise gentleman spotted junior interpreter
  waistcoat vat cracks spam corpse required bagels tart exhaustion teachers ceviche pounded tiramisu
  breathtaking runners overwhelming drifted continued recognising urinate grounding croaky disoriented
  rectal cashews massively fungal rosacea rated digits anorexic conditions disclaimers nasal fades lapsed
  minoxidil swerve balloons phew thankfully containers tries scroll sulk banks studio swims jacks tzatziki
  minestrone leather backpacking commitment acts clashes collecting description traditional glow spirit
  norovirus wiping guild fuller perimenopausal exciting ribbons marry cares hardware unbelievable spark ripe
  sedated advised media existence burnout unused binds blowout inspiring draining spear grunting don micro
  pro dun clearer eyeing agency flute anyhow flatten dahl judged nightdress describes engineering bookies
  swept pasture wording adapt sigh varies conked franks oestrogen confusing urgently judgement assure
  hepatic steatosis lax homa sunburned foamy degeneration fusion crowded optic rads outer prolactin placed
  cycles phos lipo dysfunction adenoma gilberts porphyria myasthenia sis plumb binder veterans destroy facts
  hourly item whispered titrating psych existed mods dispatch searched survivors variation pinning mandatory
  delivers stockpile sublingual cholesterols slimmed medications charts extend influencer rucking huh
  consecutive endurance pastors stole planes ocean communion hock design flipped reheats stingy venting
  humidity tenderloin crumbs snooze creamer wildfire vigorous portable widget slacking amazon sprained
  cigarettes snowed educator vibe rumbly snores confession pollen appealing buds pontoon squishy slimy
  omelet cupcakes servings express ray traveling frosting original optimistic sashimi firewood bison
  whitefish understands emesis chile tipping guarding diaphoretic baseball choke jittery heaved blankets
  tilting stridor potting duration estimated trembly flank uvula paramedics cookie substernal believing
  altar exploding nighttime organist writhing sprite nanas gels testimony beauty gallstone caving sobbing
  colored slits nightgown labeled yelp donating enzymes hoarding steering distress trains drift distract
  woods helmet puzzle threatened booze premium depressing hum truthful stores scrape moaned jitters yelled
  buddies sobbed fancying tuba slides clearance genius sandals assistants trails legion creak thirtieth
  spoken dreaming sleeveless deployed entree gaping forgets nightie supported armrests doorway samples
  annoys baptism tickly nickname scattering seventeen cape deprived blanked heaviest south cheekbones losses
  torch sixties someday bulb feeder escape complicated giggles misty films noticeable reveal hooked saves
  owned twitchy wink ached postbox braced girdle drawers conclusion caesareans crunches suffered partially
  tiring bonfire terrace spreadsheets altering piled diabetics misery gracious utility landlady lectern
  agrees chased visitor snake includes creaky trots chaotic innit corrected lambs tandoori parks magistrate
  verruca tills petite disrespectful measures builder hoover mantelpiece clap dirt claps niggle farted
  ponytail commercial michigan movies camper waitress dipped listing honour faintly lilies tyres singer
  salary frighten anger serviced dummy churchyard rashes crown headachy related behaving samosa occurred
  towns north tum strict envying snapping sittings concession temples donut administration collection eyed
  snooker minister pharmacists locum incident eighth slowest gossip mend pulls battling hogmanay
  understanding slimline wholemeal caterer blinds retched tightened gasp roasting ashen sagged irregularly
  calamine retch meters smiles lacking faeces visions temperatures lisping gasps banged knocks legal
  functions clozapine multiple coating crusty spells implants farms fantasising dignified jacking ye ramble
  pharmacology eke rigs stacks increases raiding cordial whit topic posh stretched dram hopper pease milo
  scratchings minds tattie mouse namely servo imagination flame celebrations anthem doner freezers loans
  gammon cop jot cafetiere aw savage letterbox chucked jus rainbows grit locking rusty oximeter perspiring
  branch hep herb anaesthesia mixture ventricular ton bow described coordinator quarrel gene ayurvedic
  conceived purged acne forbidden chores counsel member intends obituary occupational connection practically
  profession hotline examined schedules hopes philippines plasma puncture infusion buses charges develop
  hack internist corresponds evenly linger smartest shortbread boundary disappears marble adobo rear leanest
  tapioca organise powdered recycled academy condensed canapes rewards dominoes rum yep forkfuls mozzarella
  operated pareve survival baklava clerk popular groundnut smock ties prayers electricity farting forearms
  poster momentum squared crepe pardon gazpacho maintained churros siesta naked journaling prompt intention
  flash appendicitis recumbent connect stairwell dine empanadas fare coincidence embarrass detail confessed
  gluttony brief lengthen beard enjoyable include depend opener congratulate remark reluctant assistance
  busiest cubes pomegranate strained volleyball comb kanji speaker mineral chemistry icebox trans loosens
  bathing pauses physiotherapist resolve registered surrender washer readers wounds bhat curiosity jack
  camel controller provide dhal vacuum icon womb disposal saint concerns isolate standup stoked chapati
  toaster splits prepping drills finisher versions saucer ewes relieve explode kugel ors gases knowledge
  thunderbolt campsite ceased aircon bind shortly overdone whistles lodge rejected urinating itched flop
  restroom ruled folate levodopa lipoma affecting liposuction flares bursitis tumours goitre sole anesthetic
  contacts atenolol lorazepam indapamide protection anastrozole satsumas shaker nag dividing rests dodge
  tablespoon lottery chilled guessed redone gadgets cheeses pedalling greyhound crackling scallops extension
  consistency fishy tier loyalty scheme presents towpath dales pools fiddle prolapse setup toned events
  defer lotion expiry tabbouleh tempting rename worsen ginseng mast circled fantasize assessed od whereas
  technician tripled autopilot totals sabotaging blockage pakoras fewest takis zombie kicking yolks oilskins
  uniforms alcohols percentage wrapping powwow ladders monk paddle applesauce hemp rare achievement slash
  unlock muffled scarlet veil dispensed juicy explosion calculation alarmed spasms streets garbled binges
  lethal outgrown prime overate growling mucus experiencing behave breather staples tracked impulse misheard
  fats cherry toothache toppled preparation continuous hormonal mor sesame opticians dinna intestines wark
  lunge confuse scold flor regimen heave starvation winding cheering bottling trekking aerial comp appraisal
  cataloguing empties hosted surveyor longcase carpets outlet wallpapering sleepover seventies napping
  crumpled thicken idle bupropion effluvium childish raspberries bacterial reflects guarantees quitter
  ongoing spilling shrooms snort exclusively prolonged powerful incidental floats technically nephropathy
  surrogate tandem ridges spooning draws mesh mag aortic papillary molly retrieval exposed diastolic tee
  armour gravis biliary identify quiets intent clinically assuming trough mailed valid prayed sanity revival
  crank beautician refills capfuls escalation ditching collards layoff fooling saltines repast lozenges lox
  mamas negotiable nest hypertrophy coaster clutch organize starch tinnitus assault comebacks flatbread
  stadium humbling figuratively colon wits ironic walleye queen crop inbox newbie binding raking pellets
  rubbery aura scout conflicting era fundraiser fidgety smash blizzard improvement gotcha boudin gratitude
  graduated sloppy restock graham gasped unsweet upgrade chafe tours pocketbook smacked sinking orthostatic
  cashier vicious vise holler projectile john vee radiation flatus bilious dimmer intensity typos clawing
  whelps crapping unrelenting stuttering witnessed confirmed gash calender thready operations distraction
  provided collects lowish nudging earliest secondary traitor thumps bracing nursed beagle floated drinker
  wills dragged promises flood cleaners phobia cupcake tally lace hammock promising robot greenish loudest
  font paddleboard spiral forms fragile communal brushed fabric penicillin discussed godmother tights
  eighties hovering friendships abandoning silvery plumber planter tailors headachey verse mosquito york
  gurdwara demonstrate sweeter rheumatic plasters fiver china oxtail flattered insufferable society cuddle
  angel teased viewing pierced northern lakes glandular bouts stern tents coaches errands tapeworm blinking
  crate obsessive fistful wrecking pulmonary craft trusting breakdown chaplain cult forgiven hob
  supermarkets celebrated horrified disabled knives alley slicing kilt dignity platter uneasy demo cucumbers
  jolly art shoelaces audiobooks boards shouty residential german highlight nativity stoped waisted cello
  static wales badges stye heater waltz moody cowboy welt ancient pawpaw colors inspiration sentimental
  stents alterations toenail pigs identity birdwatching keel folds protective pretended peg alcoholic poem
  walnut ticker hats cortisone members doggy proportion fashion raincoat sheer seminar complimenting
  civilised overalls expectations permit photocopier photographs bargaining baggage grunt restrictions mow
  resize ramekin civil vows tux fetch affair gardens troubled troubles survivor complications appearance
  heartbroken emotionally whispering fox donkey tenner trumpet robin largest fete speechless seams jabbing
  compress verge severely probiotic cyclist waxy speeches brat unevenly daffodil appalling shortness
  repeatedly pruning frightful bub allowing conceiving keyhole sadly blistery urea twitch carbamazepine
  freshers ae bairns mischief cremation graveyard agreeing solve aff dissolved leapfrog sue outing seventh
  nick casting mojo kumara pilchards jean mare laverbread robbery kangaroo ciders grumble bay poach chime
  murdering rip weet spud revising bounced kittens fryers awfully stovies lamington mucking dipping surf
  crib fellas lolly recommendations kilojoules caesar alls hobnobs yum squeamish attendance tripe overlaps
  sup accordion hearth gripes puku cobs marrow varnish gullet bakkie griping noo tickle sicking raspberry
  smacking ewe yellowy bundle ketamine narcosis pokes scheduling significance criteria laboratory documents
  examination millimetres findings metronidazole embryos combining molecule donga scope pros category
  seniors access canary hypothetical agitated therefore walkway bookings accordingly pets leans tom drafting
  congratulating palate bot strikes increments domestic request slam capable player twentieth provides
  thesis user observe seal oysters vile curve basis employers moong hawk schnitzel pushup vests suspenders
  fellows thrust overthinking devastated scripts mount conferences grading detergent arrest tet tragedy
  callaloo squid gefilte durian layout wheelhouse controls stump define conscience zobo drying crates
  sweeping coronary reputation disability cells jin hollered sambar ragi worms captain offend desert
  throughout warnings pigeon sharply composition appetizer carp goulash inspector ka monks flax divorced
  crispbread crayfish perfectionist employee infirmarian advent souvlaki blast gurgle tots propane
  rehearsals growled porter cherries gymnastics psychologist quieting bog trader rec sari ranger elaborate
  thief unchanged cries lens income chickenpox values croquet links dealt merit ash stealing hatch stocking
  inventory permissible perspiration allows lions costly cease satisfactory chatter florist ladle views
  bikes casually sri curries hoppers cooling intending snaps morocco hammam amazed cert plucking attach
  pitta occurs soaps vans faintest scramble fab def boxed flyers grinning dishonest novice profuse obey
  ability rehydration worsening wrongly freak jagged dreadfully yards recess unknown claw loaves shovel
  considerable breathes pipi risen threshold showered splashed vison psoriatic vitiligo dipstick fungus
  lipid immune enlarged autoimmune cellulite weaken flared hydrochlorothiazide mutch hydrocortisone
  verapamil squashed fentanyl trimethoprim cools wimp kits expires gadget headphones unplugged hash nip
  batteries agonist thaw slips tapping secondhand knots unlimited portraits midway celebrities cycled
  survives hamper paranoid receipts paella gnocchi weeknight ballroom chowder damper skewers specially
  deputy shares sneaky hallelujah female sailing approval heated responds sighted privacy fatter equally
  sweetcorn gins declutter stairlift motivational assumes rehearse inheritance mezze lat sedate urologist
  enamel progressing poi wider primed underdosed glycine manic followers gang interrupted swaps hunch neat
  default alike unlearn cereals stinging comeback gelatin lassi mortal matchbox chugging kipper nutritional
  groundnuts impression panicked drastic refilled subtract flapjacks bigos lite focusing abide surprises
  reporting masters arrival rushes parenting filthy deeply principal mopping dawned visibly blot loaded
  limbs involving lash marbles recollection cobbles innocent consultation pumped hypoglycemia flutters
  infected razor muscular growls flavoured chundering wavy shaken tite punished stain politeness faulty
  crumb maxed defect weakest downward twists droppings sergeant barbell climbers bark rumbles beeping
  giggling gallons inflated crackles backbone hawthorn bred arrhythmia marker injectable histamine property
  loneliness mist les bends drown commonly flabby bulgur mistakenly engaged reel elevenses rustle visceral
  cutlery developing vomitings mumbles pus infarct reviewing rocks automatic priority thali challenging
  stocktake catalogue sunburn cancellation canals reffed cling tuckshop sleet mulched occasional gambled
  chrysanthemums maze plastered wormed tulips citizenship dowry driveways skate orthodontist chimney fellow
  zoning lunchboxes gourds turf addicted screams lah tribute determined clamshells staggering oxy remote
  pulpit rosary dis dotted bravo translator sickly inevitable blunt kai happily unlike generalised squatty
  carelessness conservative tatties widows spirits boats rightly clonidine evidently carbimazole
  malnutrition organs malabsorption differs tikka induced puffiness seasonal workday addiction relaxing
  noting exhale task relying fasts widely immediate confirms lingers familiar intimacy undiagnosed
  overgrowth inexcusable convenient ensures proves proven sensitivity hauls messing edibles absorption
  retained leukocytes ipecac ti breastfed contents pathology protecting abuse twitches adhesions scarring
  meme correcting beneficiaries logically jesus discord nightmares gods rents isolating scenario biggie
  confidential splitter whooping education fictional led chug offset potency east educational tossed bodega
  catfish smoker bluey grandbabies denies pozole climber distribute blessed volt jambalaya wiggly beet
  overboard seasoning racking smokies leading offenders programs bandaid progression wawa iffy brats bazaar
  universe snacked menudo lonesome mudder reheating fatback lurker swamped significant ivy gi context comedy
  focused skillet crisper grin ping taqueria radishes arepas deacon introduce plausible clementines
  ancestors cooldown lineman hemorrhaging thrift deviled sumo resolution dunno yeti texas fantasy charting
  bawling coney seedy ushers botched bien hanky bathmat percolator cranked stirrer fellowship hammered
  crackly febrile bedsheet betcha poked drenching tanked el searing smothering cranking pest sledgehammer
  torso insulins heaves marine blob pinhole marketplace charley doomed ridged fibrosis preemie disorders
  driven punched hymns eighteenth cowardly remarried reckless daring loathe duties thanked fuse veteran
  bullet semi rational belongings flattens speeds spoiling fortnights reordered glamorous auditorium
  insisted sweater bliss diaries brass eclampsia nines ramblers mending statement hosts motorcycle granddad
  brains touring dreamed brie licked boned jigsaws license vindaloo volunteered trophy starved fund
  microwaves sepsis sniffly cartwheel abusive rocket pews carriage gardener forwards cubicle nits
  grandparents earrings reporter worlds kindergarten thoughtful ectopic anticipation likewise plodding shiva
  suns loathing sly nagged luckily obsession timid jumpsuit pelvis hibernate flats radiotherapy costa ruler
  manners lockdown vicars gender labradors obstacle docker treasurer bobble waltzers athletic deckchair
  whipped stepladder complimented owners siblings martyr hired admin tissues splints thawed canoe presenter
  caseload sword abseil disappointment ablation cuddly downsizing pond flossing sniffles helicopter crudites
  probate applause garnish rebuilt mars fastened embolism airports gape modelling efficient babe cocky usher
  wandered conditioning swearing whiplash audience panto resentful thousands regretted langar respectful
  dreaded dozy pat album firework jumpy instalments neutral designated detached religion taped wardrobes
  scaffolder hopped prisoner scraped mil margarine beanbag inquest atmosphere charging title stapled burglar
  patted pretends zoned memo varsity pedicure moo organized buttoned scouts mature wrestle angiogram
  tortoise soldiers tiger chins perished wobbles supervised knickers livid snail lend highlands wolfing
  firefighter plays dart terrifying bouncy rediscovered wheelie recovers crinkly logic spade stripes bandage
  sang jinx warmer workmates finer tutu bookshop unpacked sheepish smelly passion archive tombola announcing
  ob trimmings congregation tow assisted postures scoped muumuus clever seeming fishcake clown aubergine
  wherever harbour stockings shouts parallel sixtieth pleasures monsters solidarity scarred cathedral
  polling grate surname photographed waterproof mary shipping joins tether simplify gutter leaders dials
  oozing hymn tilt fevers nightstand toning monitors brightness soothe twigged aspirate muck parathyroid
  sclerosis reconstruction carcinoma contrast knuckle tidier deserved necking ourselves lifeline hesitation
  counselling wis coroner headspace nae droughts daffodils bob weds disclaimer spews quoted shunt snags
  decant lessen shortest frequency tams weans sails cheesed disliked asthmas fussed vegemite jaffa trump
  greet hangi chipper pavlova bossy chemists rut whippet justice elasticated padded reflective tourtiere
  coddle shove tunic lion feijoas snowshoeing whirl hopefully eightieth crewe whitebait fritter nightcap
  glum cheesy samp ake thankyou objects symbol fizz staple ultra squeak fishcakes sarnie dearer whys husk
  coriander spencer bach ow bolognese doorstep opt calorific cheerio watter heid thudding swarm chests
  primrose smeared soot implanted woolies laboured foil honking parrot eggcup lids scribble unusually skew
  unnecessary sandbag menstruation stimulation fibroid leukemia accustomed cochlear saturation pronounce
  viral pearly insisting hydrocodone alternating anesthetist hurrying rationally players committing cons
  remarry tourists brewery states safeguarding bubbly truthfully refunded telephoned convince restore
  renewing hungers remained academic sehri endocrine clonazepam hassle omitted venue gesture backcountry
  sanatorium staircase qualified kandy bathrooms lima regards idiotic bonjour haggard naming pediatrician
  tedious dodged claims sewer arabic inshallah kofta acai intestine kina unacceptable struggled bento
  tempura pinto medicaid particularly joe tones refitted dieted reviews midsummer sunlight irrationally
  macaroni moss management counselor tracks shutters witch diminish matzah neighborhood polyclinic voiceover
  features unripe preached burritos compadre foils strangled tattoos mailbag shack abba outline grinding
  mindset networking mentor lick butchered plugged ben boak spew production saree blouses del eliminate
  physics overly misleading turnaround hunched throws napped companion staffroom hooping namaste basketball
  hilly supervising advantage index economy greeting gambling dealer coaching warmup excused gassed
  radiographer scans livers nudges ducks preaching farmer bendy deliberate graceful sambal laughter mechanic
  fiddly generation reassuring cities drummer bull slayed slippery villa coordination billing writes toasts
  workers headlines leads nil clubhouse appearing climbs cassava averaging lame absurd extended rented ref
  sidewalk crouch kiss sweetened chestnuts acrylic accompanied regard indeed podium horn linen defensive
  bulbs secretary crock decorations occur flattering vibrate captions referred lathe irritating compartments
  banquets presented goggles solar surplus originally referee slaughter blush eucalyptus occasion decompress
  practices islands bleach cassock regarded cam slaps jackfruit enjoyment wines relationships friendship
  pairing tagine harira skinned ceilings practicing chaperoning graphs denial jugs companions metre metro
  kola require nowadays expects clocked junction relation mo modest steakhouses dreary teasing pesto
  overfull inn madness pricey mobile pitiful medics rupture foots pallet jerkin sclera deckhand dietary
  painlessly grossly hong cashew washroom puja dispensary resembling unlocked sawn mixer largely tumbler
  consequences lang viewfinder dive sluice interstate whining contracts almsgiving anise attempts definite
  starchy docked pliers clamping beets clenched babbling cokes restored phosphorus isotretinoin platelet
  buffer fissure sarcoidosis toothbrush insemination schizophrenia leukaemia tracing butterfly meloxicam
  outright preventer rebate valium decorate nortriptyline foreseeable hotels dos flows phobic nix tightest
  anchovies roots cuisines rails mute updating lending patties remarks brakes ouch swimwear pate gimmick
  lugging moussaka babysitting excess bid legitimate manufacturer mushroom desks carve tel sunscreen rebook
  union hikes pistachios recycle probation hostels flustered chemical crustless triathlon snickers trunks
  closely bouldering potter allotments principle teaspoons milkman admitting kiddush wand cookbook campfire
  diagram defeat swop referral soaks justify aga owes thanking teacup grated reversal alkaline potlucks
  solids contraindication preventing ragged lapses envelopes searches factors accidents notified outstanding
  steel lobby generous lamps usefulness spared carby audition kindergartners python facility fogged reflect
  administer filming greece taverna vacuuming showers foolproof gaming stirred caved hijab tripping salaam
  shisha satsuma debbies resizing swamp glare linseeds losers filed fillet wax rattled settling floss
  plotted repeatable intimidating splendid embarrassingly matric hotpot fountain nets slots scrap cornflakes
  nopal electrician owing toffee buttoning organ mislaid luau custodian citrus obsess toastie alerting
  column hive dangly sustaining colicky bowlful gooey reread sandy threading skipper shul snatched tote
  tuning housekeeper amber cloud obeying dandelion activated molasses hamstring hypoglycaemia medicament
  slapped handfuls polished thirstier spun frosted spasm blackcurrant tingled joked lunchtimes flatlining
  dazed swig ticks sleepers escaped toothpaste lesser velvet ropes ghosted lateral strangling nibbling
  toasted buttered felled rattles rounder regretting gulp swinging insides crude squeaking resembles pulsing
  skips epileptic interpretation yous donepezil typhoid els brows infusions rote continuing injuring
  attractive mourn hajj anticipate economise hesitate withhold ba kilogram carbohydrates abaya consequence
  dictation feals dengue frog openly mistaken dietitians frost shelling shines stoke stooling winds spill
  disagreeable briskly accountable plughole dumps plainest nutrient labelling limited stevia distant cheque
  conducting atypical drought soothes sowed smooths beads savannah boosters marina muddly ziplock united
  wisteria divorcing bosses cubs sizzles dusty rodeo sim passable refit achieve winterized cords graft
  anoraks coding distributed boarded murray hosepipes yurt essential inspected stripping herd furnace paired
  pensioners scraper mainland blended wobbling flashed triangle thriller slug winner restraint wounded
  presenting stacked nappies thuds ketch contains alerted toxins fenugreek herbalist rejection gutful
  forgiveness blonde screwed influencers banya transport paratha screenshot devices aiga humiliating garment
  underground fumbling guesthouse urticaria nettles aloe vera deviated leaned muzzy verger kava bellyful
  preparing operating opportunity festa aquafit repetitions forkful dispenser upchucked sniff hurdle insist
  thinnest baba cookery al mascara vasovagal buzz ginkgo praising achieved clotting serotonin premature
  staged preservative umbilical enzyme linked drowsiness unwind bodybuilding lukewarm moles hearty fillings
  transformed reinject strategies comfier korma quesadilla obstruction reactive parasite hypotension
  wooziness optometrist affective strep footstool revolting highs adherence trimming speeding supporting
  stability conditioned styles chiropractor blistered resident imaginary clothing irritated stigma bagged
  wiggling supplied foresee individual dispensing fortified daunting manufacturers clarify skill oof
  delaying genetics irritation obstacles programmes disgusted culprit likeliest performance forced reveals
  orthorexia behaviour hypoglycaemic atone qualify indicates reversed replacing
`;
