/** Written by `npm run train`: the words of the corpus, most frequent first. They are never corrected. */
export const COMMON_WORDS = `
  i the and my a is to it have not in on for am of can do that me what with at you how up so now been or
  like one should this was be had are would just all out take day after from about week but since want will
  has two when get go if days no there going back she got off your down as does feel much only keep every
  good did her an three by he eat more time myself last could says before night too stop protein they think
  morning today ok half make we any right still need water which weeks bit pen first went dose pain over
  next because then them know weight work without many food again gone took left month than said mg shot
  same little put injection nothing something better four some way years lost chest thinking see tell say
  blood long his new help hours home walk lunch stomach give five thing through eating old use sick ten life
  started never dinner doctor doing fine being people whole wife minutes bad very used come six were hour
  year where big enough side getting even instead once anything really tonight told months heart jab twice
  until came husband into small own having sunday who times end while each cold ago other full look under
  less everything both well start face sugar done drink normal tea leave here breakfast thought always
  feeling him try away plan pens meal stay eyes things why tablets monday ideas best made stopped die
  another sleep wegovy vomiting round head black safe yesterday kids most ozempic move taking walking count
  feels between low please dead gave hard strength ask body floor mean mounjaro friday meals asked fridge
  belly cut pounds coffee room add wait late gym sit lose eye keeps goal hot arm else second goes coming
  someone top rest ate tired evening lot skip change tablet stand insulin nobody our fast few breath high
  making baby felt size mouth wants box app weekend daughter pill those tomorrow worth ever skin hold dark
  found friend let family red nine exercise missed till hand bed rather log saturday lower legs makes
  calories hurt mother nurse early units thursday house everyone twenty car these drop alive already
  straight amount mum steps sister fat tuesday passed talk step son woke leg extra needle double scale also
  bring snack stone around hit run soup find yellow cook medicine lips fit throat rice eight wake breathing
  pressure whether nearly weigh may tongue losing call swollen dog easy miss shift school wedding smaller
  might wrong kill injected sat workout forgot starting neck order us inject daily arms together finish
  different nausea actually trying weekly chicken sitting tight set milk looks injections breathe running
  real okay slow live ones hungry number worse cheese working hands pills break eggs zepbound saying ill
  tummy plate comes nice dad diet usual nights heavy drinking fish increase kind suicide dry headache
  appetite taken pharmacy mine loss vial living place kitchen minute fell bag summer air looking asking
  clinic shop short seven phone light feet walked clicks anymore thoughts wish ml open hurts far must cake
  twelve read kept free man ready sorry idea swelling alone tried carry weve great anyone stairs throwing
  stuff line sore wanted moving remember forty drive flat egg behind toast though vomit anyway dropped list
  lie empty wednesday rybelsus fever ending person happy lift class died bought care mild suddenly quit
  finally purpose shall bottle their knees cooking afternoon ice christmas pick lol thirty tips gets weak
  shots brother bus hair sure reason holiday s third moved buy eleven point diabetes turn strong birthday
  toilet medication metformin saw ribs noticed quick sweating front wind fainted bread problem scared
  lighter foods given yourself often white bathroom stretch quiet decided money shaking soon love tiny watch
  table during chair job telling pregnant coach turned doses bigger gas pass properly talking wet swallow
  killing pharmacist show snacks looked thyroid works past able door recipe standing push routine sweat
  dinners split beans friends loose longer yes part changed shoulder mornings mostly seeing test takes blue
  suggest thinks weights faint eaten middle winter lying ring maybe note couple needles check using ache
  threw slowly husbands walks cause sweet date sudden office energy write supper dying giving desk proper
  numb barely per finished honestly planning meant taste kilos knee hate dizzy stiff means kg exercises
  clear cutting saxenda target kidney voice death higher yogurt upper meat syringe mistake funny noise wifes
  reduce pulse due thanks easier trip fibre spring sound dress worst mind colour sleeping thank pound
  reminder semaglutide stuck hunger smell manage shows self partner words mums prescriber diabetic pee girl
  law burning close usually switch swap shower helps children warm explain alright everybody clothes
  probably sounds sent salad type logged bike muscle machine jaw shake glass queasy notice reading sugars th
  needs driving sad sort dads stick stool build yet gentle train lovely hospital gp along june matter thin
  waiting daughters name enjoy urine called cup exactly restart seems mom accident sense least bin insurance
  catch vomited wear vision surgery severe effects later answer foot lately group bedtime question juice
  miles sisters march numbers forget bar drug keeping wee trouble grams single rash oil stopping woman quite
  either seconds brown throw leaving cat party awake sons across photo hardly thigh faster reach confused
  spent grey teeth church swimming gives cos lifting funeral wouldnt wrote sensible portion label g ahead
  putting level park huge skipping slightly pack liver turkey online nervous neighbour jeans green b harm
  pulled spot holding staying sleepy jabs stood tirzepatide powder itchy forward begin bowl touch purple
  wanting wall decent fortnight himself gap fresh save slept ran brought schedule track heartburn proud wine
  fingers bother passing belt iron drinks terrible habit collapsed cancer c knows band weird period runs
  buying fasting father fix lady appointment fifty calorie suicidal sandwich become report allowed letter
  worked medical happens shopping yoga fruit whatever team within cramps salt bath completely worried lbs
  goodbye chips training cream somebody case hear shed dropping pizza skipped difference inside hotel
  leaflet soft cool window doctors portions hip fifteen garden sip fall calf deal herself bottom effect
  follow seizure flight stronger attack simple hives odd poo smells word almost row pull noon starter
  workouts such awful suit bringing grandson shut dangerous til easter shoes cardio k logging simply
  happened lump maintenance pm photos rate mi hope stayed progress zero closing jump halve needed evenings
  sight weekends sometimes written quarter buffet share reflux frozen season forever dial speak shakes ought
  deep swallowed chocolate gut sickness risk clean outside sundays pause apart mothers butter patch age hrs
  midnight fair pool burn stroke kid asleep paper avoid price book liquid disease gallbladder hurting cooked
  fitting seem heat changing booked healthy counter swim prescription tirz cousin thru raise fluids percent
  watching truck overnight advice plateau seat everywhere spare picked thighs draw leftover hers expect
  missing broke hoping believe none mirror cheap chart bites pudding realised control whenever toddler wore
  world whos normally scales unconscious site theyve interact waste bump send record glucose racing
  operation press prescribed seen plain bored club counts halfway hearts fourteen history showed hide guess
  nap steady plenty freezer raised hill fits stools porridge trousers kilo x worry writing freeze ginger
  regular meter cross lb fill click sizes visit sixty veg mood carrying mid repeat diary review biscuits
  filling biscuit doubled results road button crying holidays lets bleeding health common crushing painful
  clinician falling reckon boxes coughing breathless glasses arthritis broth stress recipes lunches
  understand cry injecting january covered mark medicines sweaty choose sema ankles checked squats calling
  pie travel heard movement glp bowel parents spend cottage turns speech mate serious closed garage stops
  fridays cravings min carbs shoulders otherwise lots plus roll hundred constipation fried cried pay sorted
  banana blind company board perfectly afterwards mix pasta supposed burps store english patient cost space
  earlier vegetables moment fancy mention coat sofa drops hernia affect deserve leaves intend boyfriend
  beginner teacher menu ups sharp crisps scan breast guilty remind habits brain boss crackers calm ground
  reasonable shifts cruise beer nauseous mondays trainer potato sign dentist lunchtime loads centre course
  ketones ways turning stall drowsy cleared slight van puking child video caught vitamin apple afraid
  questions thinner sweets oats burping waist nose mixed ears blacked quickly cough load choice lean boring
  version eats drank mins waking colleague diarrhoea badly slice kinda stock station stretches service curry
  play stage aunt promise drunk young ease sink ninety happen feed busy near agony message bruise wearing
  packed couch bite bloated thick calls pretty tin spit god taper afford cereal october lentils possible
  notes screen lightheaded ah others spreading return silly pot typing drawer bmi gain block laxatives
  changes lay ride match fun boiled comfortable pleased replace strange sedation prep locked tonights known
  total adding fire game weighing counting spin true managed hi airport jelly fatty gliclazide loo nursing
  meds handle guy trust post lowest alternate mile nite cap treadmill news checking settle bright opened
  thousand anybody somewhere ends forgetting kindly salmon lazy kettle meeting paid useful tingling dull
  bank knew chemist kidneys twins cover honest card treat switched altogether pace large streak likely doc
  picture coworker puffy balance sausage against niece girls playing roast rang form urge brand august shirt
  resistance restaurant piece town main binge disorder symptoms meaning flu mad picking harder story sides
  rough mini tub gained loud tuna hanging filled snacking yoghurt men cancel nails ibuprofen fiber fry hike
  bench beef bars heavier term starts starving periods boy advise ex positive tastes bone acid continue
  screaming sea tender spoon helped bug support cholesterol dance clots sentence stays abdomen fed takeaway
  ages sauce snoring marks rid drove student killed figure delay nerves hiding hole laugh peed client pair
  reached aches entire recommend offered pink nerve failure resting totally roommate knock bridge held
  todays serving session tar unbearable bear consciousness emergency frightened cupboard constipated plates
  beforehand general fluid fault instructions pan rings upset hips clammy sticky lip ashamed effort
  neighbours carried showing chew joke exist helping power shared country sharps shame pilates fourth learn
  boots suits oclock thirsty tofu asks breastbone wheezing beach nan clients wardrobe tinned delivery acting
  september alarm pale temperature microwave prunes gasping football retired poop apparently eighty further
  slimming broken glad honey sessions wk lines birth mess aim chin refill tuesdays tiredness smoothie
  accidentally teenager sold salty ball leftovers grand drew staff begun weighed bits cheaper rule limit
  april peace decide loved brothers dumbbells tip rain patches gallstones fifth shelf anniversary oven
  dessert reminders rigid ladder granddaughter sandwiches alcohol ended reset bent measure focus horse
  muscles fly nineteen diarrhea itching market stabbing batch op solid gout building except signed nephew
  boat speed choir sun reaction yesterdays peas towel bra laughed above began tooth anaesthetic ulcer lived
  recognise washing litres muddled coke d teach harming edge correct dogs basically pork learned december
  lemon jerking cramping seriously counted prefer corner lads meself college ringing oh roof thanksgiving
  readings practice sell chat whey cooler feelings embarrassed perfect wondering horrible squash pillow
  anxiety planned poor warfarin shape sauna suppose smile cycle compounded reunion paying sooner steak
  average options join shedding shivering everyones settled paracetamol urgent tells therapist delete reads
  pretend switching glipizide max antibiotics spread jumping trend sets hall laws breakfasts dollars lights
  retching memory bloods jacket ordered enormous sertraline potassium flying climb camping route land statin
  finger option gum menopause added fuss lives puffed soaked driver constant slid grandchildren bothered
  security carer unable react expecting noticing caffeine tomorrows pop struggling splitting protien
  freezing orange according stuffed pure chewing fitness trick asthma library fixed cals pancreatitis safely
  laughing parking women nowhere roughly text boys answering zofran wean cabin realy dancing dishes calves
  bill rowing race rolled bp slurring blown bowels treatment married brings pub feeding letting moms babies
  stalled golf dietitian pounding moves pushing bake pains sits depression welts pad thrown panic sixteen
  rubbish mince finding account mentioned wise range climbed spinach knowing talked saved sheet rich failed
  squat hang burst grip excuse pouring street slim anti biggest fizzy tour r became drugs survive syndrome
  letters permanently fighting unit omeprazole syringes bloating fryer tracking fear inches toes uniform
  plane headaches watched nonstop swelled result itself ordinary bags autumn won stretching pregnancy damage
  wrap minimum foundayo ignore final seatbelt chili camp slower bacon entry overdosed reps tasting ham pants
  peanut whites needing shaky nicely favourite vet custard dreadful dear condition rules toe burned clock
  trulicity earth aspirin burp calendar fully beat chinese nonsense gradually swallowing stomachs hitting
  relief chance crew february comfort daft nuts senna ear causing pray insted spots motivation breastfeeding
  hiccups potatoes grocery ankle eighteen dates strip knife waves cracked bloody girlfriend weather wonder
  supermarket lentil risky zep sleeve system pancreas dementia buddy literally guts visiting tears act fewer
  cab candy lonely pinch toward below section data bend liked expected pantry sips fitted squeezing
  indigestion ambulance choking wrist dizziness cancelled secret suggested regret special village infection
  lumps interfere allergic surgeon matters teenage recorded scare carb magnesium knocked mountain meetings
  celebrate skinny slipped tomato core dairy cups wheel charity craving ladies heaving inhaler finishing
  gaviscon lasts physio mates lad win easiest cramp flask dal tap clash slip fight laundry breaks worn
  lantus amounts neighbor useless grandma oatmeal packs po peppermint disappear peeing foam lesson pint
  brunch dish challenge camera decision replacement coconut panting plank aisle passes dried swell
  colleagues cheating telly hello refuse shops vitamins carpet quantity hoarse dialysis bones undo active
  trapped future meet adjust dosing hubby crazy falls marathon upright lunges realistic uncle grandkids
  seeds actual thursdays wash tree expensive coughed eyelids palms gate quietly seventy older grandmother
  allotment joined cards sports festival creatine epilepsy score stones texted truth dramatic ramadan temp
  haul pump afternoons grounds bands wasting vending personal rude raw soda pre electrolytes cafe pocket
  yard rolls uses fork lead jet drooping skins throats sees anywhere monthly abroad comments exam straw
  definitely books irregular wks guys relieved born urges videos saving redo imodium vials regained
  queasiness antidepressant absolutely cardiologist greek barbecue tricks sending warning entirely dragging
  burger meh slide loft chewed sucking twitching aching customer wed forgotten several motions christening
  weddings pressed hearing pictures zumba easily baking enjoying annoying customers climbing reduced st t
  pcos supply gastric danger interaction patients judge laxative rn cuts farm plans character spa saturdays
  jardiance wasted lent rush electrolyte graph woozy tho greasy complete fainting grown hed happier interest
  aqua cabbage trainers chilli vegetarian spray cakes failing lithium hrt wrists attempt angry wishing yeah
  onto smooth enter separate wraps pieces rock stew bakery evry leaning cheeks drenched including packing
  clocks jabbed reckons handbag puffing kefir arrive budget hypo november degrees grilled handful levels
  sweats ibs forgive lifted oxygen themselves gray alongside lil levothyroxine resume weaker pulling scream
  speaking july onions maintain murder duty hiking sober bypass younger spinning heel dreading position
  keeled drooling shrinking blocked regain ramipril cleaner lecture lack bins met garlic grandad anxious
  queue beetroot quid pressing bottles capsules suitable perhaps tsh bleed deficiency lap med problems
  bananas combine posted existing crisis blame taught parked tray covers meny equivalent tiktok trail
  gardening costco wings groceries stable gassy buckets divorce canned kit describe opening kinder danced
  natural bland spine squeeze syrup tarry fathers harmful disappointed cleaned teatime arrived massage
  flowers cousins careful film massive certain colonoscopy cyst grade relapsed handed update listen facebook
  melatonin dot creeping tylenol amlodipine non dr smart settles rotate tomatoes print smoked popcorn bellys
  recovery flights bell private kettlebell cooker skull source chickpeas awkward cope tongues chills drum
  landing ordering overdose manager services likes prawns hairdresser jar lasted gentler willpower shook
  spewing guarantee yours digestion minus laid divide puked stack remembered doubling dip view business lake
  lowered healed jerky boil socks lungs shrimp swimsuit lifts luck pattern mint dressing rope returned
  epipen slumped unresponsive rung optician reasons flatmate internet maximum twenties exams youngest agreed
  chef vegetable nans guide sardines costs increased mouthful ma present alt apnea oily adhd signal calcium
  pins consultant si promised everythings jobs constantly endocrinologist highest quitting milligrams
  benadryl equal savings strengths triple potluck silent hills gravy indoor wagon jealous stung hr blister
  allergy wave herbal blades touching bile pupil field floppy thumb jogging serve tent bedroom tie trial
  crawl acceptable fallen tins takeaways cucumber differently becoming mole transplant conscious eyelid
  physical punch survived swapped burden guilt titration midweek basal titrate state nah grief seated
  aunties swear greens mat laps sour annoyed clot stitch boxing baked grapes tape besides cola tightness
  crooked sack blank beating bladder teaspoon terrified grave papers clearly tests someones reward peoples
  wobbly fries spoons drama setting flavour burnt signs instant yall ferritin turmeric weekdays lisinopril
  diagnosis ceiling caring oddly buried interval pin shortage smallest milligram graduation amazing corn
  shorter quicker weakness hangs harvest wheelchair burpy selling pride snow classes nieces heaviness
  wednesdays shiny keys nobodys thinkin payday tempted touched twin towards surprise childrens mam following
  dread picnic realise almonds packet marked beginning carrots stir sachets canteen guests ultrasound jumped
  risks issue groin punish telehealth pea raises joking drain war removed concentration sliding wiped color
  depressed gross winded entered slices friendly smoke parties nail inclusive attention cheek rooms provider
  noodles fullness emotional latte square hospice deck staring offer limp leaked naproxen mug coeliac
  pension river places finds fortnightly travelling hid frying comment migraines radio adult stupid trolley
  salads beside appointments bitten jam wood weed itch iftar conversation lipase newborn lupus gaining
  pickles elbows fail methotrexate agree remove accounts hypothetically built scratch current mass social
  bucket fishing activity drowning aerobics cycling apron bran realized restaurants farmers oat scar shy
  respond strangers liquids palpitations opinion rugby screamed uncomfortable holes bowls managing timing
  diagnosed vegan oldest dripping local embarrassing bingo confirm gently fart salon lengths lettuce rent
  although allow grapefruit sticks scheduled keto ounces apartment city joining kills soul trade nudge grab
  string ditch membership lunchbox pointless nicer leggings cracker zone language recovered lock hay
  dribbling nursery scalp burns tearing upstairs urinated happening locker rotten misread deciding chosen
  topping uni arranged cleaning wondered increasing path boiler sharing neither sideways gown star stings
  page bridesmaid hummus poorly quiz kebab key lab compare sausages missus tae telephone mackerel summary
  helpful temple mama gabapentin bruises gums pots cuff puff painless sodium ins yay vacation postpone oops
  area froze sluggish halves convert coworkers choked curious beginners chop kick abs rub dim melt
  retirement roasted appendix houses strap shorts curtain tick balloon dehydrated clicked fade abdominal
  marriage quarters covering watches blanket warehouse caravan illness confidence brave dawn conference
  backwards owe treated receptionist looser machines difficult contact blowing guest rhythm soy comparing
  bloke wears cash skyr worries plant arrives mango anesthesia wisdom pacemaker trembling fastest creatinine
  tuck teas study labs shin brush bang figured platform math tums halving daylight retreat annual thirds
  heads inhale foul blinding cauliflower stands controlled medium tax porch olive crave aid nibble height
  wide frame wipe grow boredom salsa polish nothings navel blurry breaking tunnel migraine fist sticking
  hallway rise conceive chose stepping ruin hungrier spain thrilled worrying indoors talks puts courses
  assistant bunged rows suspect auntie hen nut nowt propose typical vanished spoil programme directly
  berries paining berberine anorexia prednisone growing bipolar colitis emptying bun halved steroid chronic
  safer prom bumps lord pretending prescriptions hopeless gotta choosing booster deer ramp crush roaring
  copy edit burpees super taco sting scary polite labels collagen miserable whoever hormone subscription jog
  traffic goals wrecked ship ugh sum hey spoonful downstairs fatigue avocado sushi ketone grabbed tabs
  sheets bat blew blacking sensor shadow stove blotchy pit hug deliberately labelled punishment tidy blade
  interview delighted ironing upped enjoyed paramedic cooks smoking ferry hated bitter boot court pancakes
  pear handy pumpkin pig rail quinoa whistle kinds lessons tubs answers corridor understood reaching slurred
  welcome doubt shout consider goat guaranteed portal replaced wreck borderline metallic transfer repair
  eczema peaceful ward bye therapy returns meantime army blow beta human coverage mints adds measurements
  shrink dumplings stent complain puppy learning bet shade mustard thirst gritty clutching sternum eyeballs
  straighten gaps rolling bunch gibberish uneven purging underactive lasagne gutted discuss coast appetites
  gel amitriptyline project department excuses toilets heels bloat hidden invited gold compliments zip
  gloves played steroids chocolates foggy paint assume wonderful dieting sing crossword ravenous brick
  noises fake scone floors backs whistling soups twist dehydration lollies pitch beyond stroll bird assumed
  prepare merely tension pleasure tend sludge johns wort effective bulimia macros ratio peptide hysterectomy
  heartbeat ya grateful calms golden timer crossing fella bumped expired blocker fading mealtime gummies
  export wild er mobility shins bean scoop haha shirts cheesecake necks cookies tasted suggestions closes
  mall pacing onion program exploded snore lo sunken saliva mildly throbbing stars rite intense curled
  responding eased cataract sleeves sock shoot disappeared dream tools whens reorder overdue bicycle ashes
  fraud washed holds dating funerals instructor pushed cinema chairs accept journey teaching tennis
  sourdough greedy tailor melon dialled tan steam tremor surely cheers inner spicy moi kilometres important
  sir neuropathy cell purge interpret deficit sh aside prayer fixing equals borrow notch exact discontinue
  harmless causes safety offended driveway donuts tighten fog settings chia bowling specialist sparkling
  grumpy deadlift overhead decade planks ritual alternatives tattoo teen reducing crushed diets booth ruined
  de waiter candle sugary dreams streaks da dusky explained bruised feverish drill thirteen hairs
  antihistamine shrunk dressed wobble melted squeezed barber buttons clearing content concert pastry midwife
  sewing dodgy eldest measured admit implant sends guard subject pies motion dental fact decaf credit
  pickled ounce followed passenger brushing violent convulsion cricket mentions wud owt giddy tank flagged
  achy veins somehow moderate indicate passwords cuz charge hung exhausted hurry cemetery policy dig unless
  rehab spironolactone shock metabolism purely plunger edges extender storm stressed suffocating dining
  intervals crossed compliment bubble orders error tonsils tied fuel crashed excited lawn blender feast
  diner olives edamame cheerful gurgling pickup mailbox flashes rouse pausing kneeling flush wheeze tingly
  ale rubbing rib harmed anaesthetist absorb disgusting longest drawn barley sorts aunts trampoline weirdly
  bonus sites curtains apps elbow suitcase cushion padding savoury canada monitor especially bees easing
  passage vice agonising hormones apnoea marking codeine repeating breathlessness convulsing arrange
  substitute supervisor points diagnose rapid chemo goodbyes pep paperwork offshore imagine overeat hits
  sells badge crusts notifications teenagers wheres brisket luggage closet shingles nightly resolved firm
  tough duck poison popped dollar yo nuisance cider unwell nearest toddlers fired filler tightening spitting
  fierce seizing maroon heating names kicked landed shaped intake propranolol pays commute sale map orlistat
  necessary larger sensitive offering matches kiwis cardigan obviously sorting thirties skirt shouted
  presentation gran discovered noisy delivered ninth joints keen length fan discharged trifle naturally
  benefit gripping complaining woken restless deaf costume plaster ticket taxi success folded races cow
  slipping entries poos knitting county puke discipline forklift blackout unfit froth pharmacies wool ta
  whichever spacing paneer inch safest steamed lamb blisters lists beats breaths basics choices clinicians
  retinopathy clears root digoxin gestational fussy citrate targets crash gram tear rheumatoid terms louder
  bled winters catching antidepressants eve maintaining roller prior brew peanuts nuggets rig packets folks
  crunchy yogurts considering crime mowing motivated strategy maternity lactose prevent mail carrier
  satisfied random powders factory fitter creamy vinegar recognize wich loves squeaky strait grandbaby
  peeling center swimmy distended lung gear riding convulsions wheezy starve selfish listening attempted
  fence moneys chippy painting piles overtime creams passport surprised bending confident piano daycare
  stoma sulphur grass students grandsons deadline personally explaining email digging silence retire weighs
  nutrition television barn checks vicar feeds refused soak sherry lass stressful nodule hydration struck
  apply valve jag nourishing pouch brisk caused upon herbs among scratching direct advance timetable improve
  cheapest certainly terribly cirrhosis endoscopy glaucoma fold postpartum thrush rehearsing sin heal cats
  sneak based compensate dumb games mode oral suspend lowering nurses hosting thinning volume beers glutes
  brands collarbones mac doubles checkup kiwi compression pepper burrito rotisserie trips biting pancake
  rack balanced vest mortified music watermelon calving recliner ramen tech milkshake tai chi visits navy
  vertigo laying evidence dorm pinned poker nodding episode violently giant glucagon soil wound scrambled
  jaundiced bruising fertility scares recover jammed stag cyclizine tissue omelette smug windy university
  exercising petrol pierogi rabbit gluten apologise peaches truly partners crab hugged prop sport customs
  mouths prostate netball chuffed rescue rota public lightly interesting lamp doors lid lucky approved
  seemed colours swing haircut seasick secretly drifting concerned combination exit furosemide impossible
  coloured thumping poured metal jokes rubber ghee technique litre ski altitude everyday twisted capsule
  slimmer respected appropriate testosterone cardiac absorbed hollow unsafe obese bills olds permanent
  scratched messaged reflection smiling mon swapping retake script em research response model flip tolerance
  bless playlist stair impact broccoli differ roofing style mushrooms lobster bodies interested flew
  smoothies incline furious appeal bothers averaged fortune kale beautiful structure swears podcast grill
  overdid volunteer decimal ripping backside lightning tested fours rattling headed purse grandpa soothing
  enuf moaning fluttering bunk hammering tonic discomfort whisper function messages psychiatrist lorry
  police ideal windows summers knuckles motorway childhood nephews eater comforting mattress pavement cube
  shoe lag theatre mummy courage caps brutal hat estate boils engagement tower oranges battery somethings
  worker plants psoriasis gyms overdoing angina parent foster served labour base families distance basket
  carvery thinners multivitamin peppers monster information dishwasher granola sized dosed droopy developed
  advisable hiya remain shifted slows wots warming rounds tempeh paste braces sensation pupils typed
  community farewell averages professional brilliant pints ink symptom respect rely compared suffering auto
  agen maths deserves slowed calcitonin protect miscarriage spotting remission tamoxifen cheat aneurysm port
  bulge bilirubin cranberry bare swings overweight backpack kindest scrubs wishes heaven affairs imagining
  researching peak misfired latest spreadsheet bumping singing vegas lands shorten rode flag dumbbell runny
  bucks tore sync tortillas flour rower stamina commenting casserole overkill meatballs barrel honeymoon
  daddy invisible licking records deliver compounding carnival weighted regaining healthier rotation palm
  equipment misses meanwhile pickle crack myth drivers towels rainy brownies vivid scene noted spell coal
  unreal crashing elephant accidently background twinge reply upsetting mentioning shown swore strongest
  steadily tapering counsellor afterward stranger borrowed chopping flushes tiles pastor loop patience
  opposite jumper gutters earlies complaint yawning boyfriends cellar quilt supportive parts ceremony
  irritable baggy harness cupboards prediabetes childs fool motorbike wrapped ballet injury hiatus shattered
  coping leaflets healing loaf proof puddings spice waistband trash endometriosis relatives mask sticker
  lodger soreness forehead officer feta freezes nettle heavily supplement shutter banging address mal roses
  torn yellowish knocking badminton peckish pap plantain pasty sand milky homemade graze zones milking
  centimetres takin particular dosage estimate papaya practise noodle depot host congee value situation
  remedy force cheddar slot disturb di flare overeating alopecia ulcerative fraction recovering amylase
  removal uric picturing bro intrusive plot net la scars calmly widow bac liking bulk chill calculate hype
  cute con blend crampy remembering basement torture burner measurement phase takeout gag pho iced
  granddaughters profile dresses pic hobby wallet burgers concrete grazing arrows ghost foaming ballooning
  despite slowing eyesight grandmas sunk napkin forum balcony helpline crept midday hilarious warned tapas
  lambing seizures nod behalf grandmothers gather coats collar whose coffin offices application checkout
  unhappy cure autistic contract carpal speaks beds routines leaf deadlifts strain espresso sciatica song
  cotton layover assessment concentrate crumble coffees sipping notices residents walnuts loses logs skiing
  frittata lopsided treacle figs anaemic renal screening fattening yam mussels doughnuts appear difficulty
  wringing boiling rising puffs icy cattle stream website chai explanation rehearsal herring kimchi
  travelled luncheon extremely reheat junk anaemia placement pumping cataracts joint relax tags mm murmur
  procedure updated heading commit aiming pressures loading weaning omit jumps coin lighten soccer milder
  standard accurate scoops gurgles steakhouse blah poisoning complaints float container pooping chapped
  chopped mystery marketing backed grieve painted hamstrings drag flavor cocktail tall ha walker rebuild
  tacos pneumonia prepped scratchy prove sauces personality scam currently radiating smelled shocked doom
  secs tractor fruity rug ed groggy clumsy zoom blotches messed collapse roommates surviving bedside
  birthdays testing thyroxine fluoxetine shelter tables wrappers embarrassment loudly beige eyebrows
  spending retiring opinions compost postman duvet handwriting sake cured sponsored muffins bikini tamales
  rattle baguette scanner snap nagging judging leak improved poles sources seats major reassure buffets
  nasty paralysed saddle knackered licence quince council thicker stash engineer reverse pineapple tone
  claim goodness sounded plateaus ridiculous tracker available galloping putty absorbing pads rates grainy
  included weeing liquorice soaking moan malaria physically crook spewed braai oatcakes curling corned
  halloumi considered mash haddock quieter quark spuds retain delayed gastritis couscous experiment frankly
  destroyed grain competition galley prices solution products lashes product slack cod alternative vary
  belong statins gland cans muffin boost tends medullary translate breastfeed sperm canal spinal cortisol
  plastic mammogram chances compatible envy passive vanish mercy arrangements sponsor genuinely inflammation
  blink overlap tide prob shave magnesia vein prefilled memorial raising upping remaining jawline venison
  doable peel cart hydrated grits seltzer bagel watchers hates celery rep paused restarted raining uphill
  toenails chatting renewal subway inviting tarts strengthen hides finals weeding hauling unfair king growth
  prediabetic cable seed theme experience neighbors valentines travels jars robe smelling killer gentlest
  commode output crawling twisting thrashing nana stabbed antacids clamped gagging trot frames depends
  delirious gnawing chunks shooting sparkly enema blaming collect debt waited roads organised specific
  impatient brighter trained dribbled dislike prescribe grieving quickest dust mashed mortgage upside
  surrounded chaos disc pe commented sums drives marmalade storage wipes prosecco matching horrendous
  armchair timed arriving shouting explains regardless dare tube supplements jigsaw photograph pram varicose
  warn comfy peaks benign seized circle jury glue hedge ticked peculiar swam embryo earned calculator
  obsessed cleanse rose mental wing renewed locks partly completed ruining aloud bleeds alarming shifting
  blueberries organiser stewed lane affected contraceptive apprentice oot sixth objection prescribers creep
  leaner saggy bursting serves kippers recs redness poisoned softer rye splash smoko shocking penny charcoal
  animal privately practical permission release holy na sufficient refrigerator curd flower dozen kilograms
  insurer consistent circuit nodded guessing cinnamon corners lighting previous recall chalk obvious narrow
  clicking computer tolerate carton cue quiche cocoa heres flashing erase reported predict understandable
  knot sickle armpit diverticulitis pancreatic trace fingernails triglycerides pylori epidural echo bunion
  oxycodone ideation chain googling planet wheels official darker sleeper maker rehomed gains solo filter
  sprayed handles rubbed clue trazodone recommended cranky stored kidding blocks cookout huffing horror
  chasing sunflower committee psyllium slap budged favorite deli gaunt culture dentists hows suppers cases
  calming circulation treats shrank mocktail menus milestone passover stacking zoo eyebrow hugging stabs
  defibrillator flopping claws rocking clay onset grace sandpaper nauseated straining watery airway gulping
  fingertips mottled wicked papa mush stockpiling cars facing engine director partway vets phones restarting
  squirted moods sachet relentless tying pretzels event recital neurologist believed spoke nineties
  lighthouse temper groaning inherited audit immediately rides sank reports smear stepped laptop barbers
  mouthfuls undoing pose photographer avoided radiator melanoma cared announced picks sponge seamstress raid
  dryer headset coma kneel shepherds balm playground kindness reception donor doughnut spaniel antacid
  wrapper relaxed fright chip answered ambitious glut intolerance dumpling wasp cautious sec lard veggie
  madam involved mainly district abnormal sparrow shell visitors cuppa adjusting loosen foreign ment hopeful
  airing sprouts strike insulated affects gall rambling misunderstood calfs aggressive wheat numbness waters
  dae sunrise frightening prepared yom depending biltong heaps assembly halls mutton mushy flatmates sweated
  flatter flavours spat moose starters posture doon walls tenth ute pinched casino albumin convenience
  inclined soya series gala enemy senior tasty backup regulars tournament trays smoothly countries
  comfortably french wins cloth extract combined glute curl sales fairly flow adverts gorgeous almond
  suggests steadier dey feal classic loving velvety trimester underweight signify ana perimenopause compound
  donate allopurinol collarbone dent scaly fluttery panel primary antihistamines beg pile shredded widower
  studying notebook eulogy copay compounder conversion novel smarter rationing washout softeners nauseas
  sample bolus combo spilled legit ration crockpot cornbread blessing dew denied halal trailer casein
  casseroles veggies bubbles popping sunshine treating visible labor whoosh tense pears icing bachelorette
  island lizard podiatrist rinse disciplined dirty poke attendant sacks grew checklist crunch bounce
  satisfying trim cows cane variety sadness package curls pics blues teething mule coca ribcage pew sores
  aide atrial fibrillation confusion register tipped begging injector wire manila bolt crowing trials
  circles sunburnt ringworm earn practising closer visited appeals underneath dealing furniture adults
  bingeing patterns clinics painkillers jerked idiot flapjack wandering celebrating eggy hammer widowed
  buckle scooter mealtimes ripped dissertation fibromyalgia bride unsettled argument buggy sew weepy welder
  unopened calmer stirring delicate ignored deleted cosy ballooned reservoir skating seaside realising
  pastries osteoporosis seek roti accountant cupful sky carved moon pleasantly bras minding lounge eases
  avoiding lasting fancied anyones cheer briefly believes simplest spoiled textbook emptied dips pencil hula
  mud wonky pedals basin panicking carsick pyjamas parcel wished slippers orchestra reminded cardboard
  adjusted snapped smiled copies grandchild stories prawn aged cracking outdoors joy aids carers lemonade
  shallow fanning pooing listed thread spreads popsicles granules groans greying kerb feinted bald magic
  hepatitis offing degree dregs generic india whack steep wakes ora victory intermittent scotch lager shandy
  muddle yolk tighter cartridge damp operate reliable figures medically recently visa fruits minibar
  involves tortilla renew generally invite decades becomes ricotta buckwheat sentences barre stab politely
  pathetic triggers realize pillows thermometer tool clinical tickets pity discount obliged stalls parish
  assured mixing buzzing goats eventually slump hangover dictating discreet concentrated pricked
  excruciating tinge tumour tak identical bridges hostel biryani dye meditation involve however frequent
  frightens plums taro careless twilight nodules ejection assess rotator detox conflict quality resistant
  hazard unalive burial fixes begged worthless gimme squirt drawing receptors smidge decrease re permitted
  dash partial naltrexone deceased dump sliver pennies caregiver chipotle faded kosher dock backdate
  roughage sub movie complex chow zucchini ballpark alert elliptical hydrate worthwhile stroller buns
  overslept praise nope hunt notches arthritic flaxseed okra vain regrets outfit nosy clip naps digs tens
  pedal burped mowed employer cement ingredient youth coupon rushed meltdown champagne mediterranean zipped
  chews keyboard yearly pour wrestling convinced yell zips triceps reviewed approximately nitro ratchet
  dialed floaters bounces facial specks stinks windpipe bearing convulsed clenching breathings remedies
  bluish barking gotten shivers thunderclap clonic necklace faces acetone horses league praying prednisolone
  coil concern gastroscopy gift tops terminal users pleasant crosses redundancy lined kicks japan diuretic
  remainder jogged wary gin postnatal hardest patrol pottery posting sheep thumbs tidying linseed deposit
  yoghurts recycling adopted outlived fireworks dug mourning follows blamed happiest grandads biology
  compartment fiftieth deflated chafing replying escalator blouse sleeps tumble password overactive concerts
  circuits ovarian runner rained shameful movements cabinet hairdressers moisturiser pet strings fills
  fracture stations recommendation nicked hoop attitude national ceilidh grim electric whale biopsy tailbone
  additional fiance bass stuffy flannel complained lifeguard role hiccup parcels ninetieth temporary nanny
  leader prize campus eyeball example chucking attacks binged decline rarely trek forecast narrowing overall
  lino giddiness clappers shutting jaundice strangely vaccine appeared inflamed plantar fasciitis riskier
  willing nor injure shuts seasons skint ours rooibos eish whatsoever leisure daytime bannock offence nordic
  ackee leeks jerk directed colic bound collapsing inhalers arvo veering darkest wan catheter wheals seller
  chapel floaty housemate sneezed absolute returning sed aware amoxicillin suffer desire solved landlord
  arithmetic criminal buys shipped drugstore ugly exchange buttermilk sauerkraut malt faith ingredients
  croissant forest injera appears evil bush search sweetener brides metres shelves sensibly inspection
  colder scissors saffron underwear presses hugely stumbling handover insane dialling theirs painkiller
  morphine loops lumpy crumpet skimmed feeble groups costing vanity apples supports deficient delicious
  floating flushed rotary helper housework unsure topped potty blocking miso congratulations tingle
  aspiration armpits printout tumor donated foolish nephrologist contraindicated defects condom lied
  platelets zinc concluded texting protocol crowd tail suppression vengeance tolerating lows rebound
  responder hop tolerated poking optimal homecoming purposes male cutoff murdered sulfur buckled waffle
  frustrated quads jello chick melting obesity meets bereavement kitchens sagging pushups gip goldfish
  metabolic texture ick seafood hating inhaled matzo spaghetti mower reformer issues yawn insulting mileage
  chops relationship custom meatloaf disaster scrub concussion altered mines goodnight celebration dies
  bells layer fasted journal pinching brittle barcode toppings remover episodes chattering blistering grape
  popsicle goose hurling folding belongs bubbling bores uncurl puddle frothy hallucinating restful admitted
  cruel arguing refund relapse hoped innings elderly coward fortieth bead tucked budge jumpers courgettes
  stared mortifying grandpas toffees tag chore curves kayak layers advert bony legged apologising lollipop
  flutter cast resent width accepting tyre directions religious elastic pensioner dancer handing birds
  repaired prison mistook stolen glowing postie articles castle gig volunteering congratulated suspicious
  competitive copying belching chiropodist exhausting fur dispatcher carries opens blazer skirts phrase
  launch similar vis receipt mommy heatwave decorating pipe vanilla struggle collected couples bearable
  doorbell lectures possibly wees osteoarthritis steer hamster hockey overtired naan weathers darts insulted
  lime vintage sighing loan crust sloshy tire grease basic vestry evensong trunk dumped reduction waiters
  rucksack dragon gallon clockwork rage chilly lit pointing pans thunder sturdy pockets jewellery tailgate
  adjustment podcasts reminding grumbling frank dissolve minded catches hoovering wedged tempt
  uncontrollably vomits accidental rigors fussing clamp juices brandy dentures knack raging worktop beneath
  bairn methadone pulses folk ag nature suggesting fails forth summat benefits plateaued bothering munchies
  hunting footy naughty trawler aye dramas reasonably helpings rains disagree screens snag method deliveries
  marae macro pelvic chook dribble spoonfuls mams carrot broad swooned weals axe skewer corset sided
  analysis leaking gon ulcers responsible boarding rheumatologist haram paddock semester drained tangi
  changeover upcountry boba stretchy notification stressing umrah condo flakes cheeky attend agent matinee
  sketch tune former borscht mosque dozed melts outdoor finishes simpler glove proteins praised insists
  pavements thermos tram brilliantly repeated signing approach soap sunset spoils strongly curb continues
  central remarked sweeteners fridges hydrating sprints applied deadlines absent extreme digestive drip
  instantly intolerant xray itches diltiazem courier stuffing exists taxes storing brazil falafel wedge
  induction cocktails limits booking nutritious precisely lining quad digest damaged strawberries wats
  describing antibiotic darkness searching comma cloudy interactions fink laziness encourage parsley
  dermatologist pumpkins frustrating guidance nearby hypothyroid trait resection consult polycystic enemas
  odds hiatal diuretics ahi antibodies graves fibroids valerian adrenal nicotine frail million negative
  tidied emails closest voices longing lifes winning deleting dude expire vendor modafinil factor builds
  estrogen promethazine suppository eh refer tab spaced science pecs hiked flapping picky tickled graduate
  ay dime stained fil crawfish phoenix respectable overdo duplicate peptides cameras parade reminds posts
  nosebleed repeats bible allergies peach silver exercised canyon enrollment sympathy gumbo vague bugs vent
  garbage chuck shellfish insult marinade formal produce arrow pages sprint strips flipping moments offline
  nachos soggy shortcut kayaking handled hens blackberries epigastric jumbled shoveling administered droop
  babysitter fuzzy motor drilling dared narrower mumbling slapping folder crawled chipped gummy tablespoons
  wrung bust cage gunshot uncles jaws emailed oesophagus vodka scaffold texts solicitor declare resized
  bullied trucker perk drizzle fumes ungrateful teary spices teens dreamt bakes knelt butterflies novelty
  rubs regularly priest stepdaughter forties printer waved stockroom leathers karaoke nicest piling flinch
  hire butcher hygienist disappointing knitted animals stepson voicemail mans lodged tipsy hem airline
  endless leap wept adrenaline museum bracelet hospitals samosas manageable crane display sinister hugs
  election planted flags homesick promoted cliff grandfather console proposed fifties tradition improving
  routes fondue flaky sounding rusks diverticular fuming crematorium fond waving hauled countdown undone
  railway binning beautifully wellies homework generations ridge stationary cigarette mended senses apricots
  hook flap angle attached caesarean forgetful complains hurricane granny goodwill motel tale essay envelope
  marching catering belts career cheated makeup cystitis cramped greenhouse whisky tubes watering expense
  cardigans stages weep theory direction risotto stiffness labrador discouraged image details choirs pointed
  code confess rhubarb brownie ketosis chamomile tricky explosive improves compressions sparkles girlfriends
  thistle asphalt bomb clotted salts diazepam haemoglobin soles whanau argue punching suicides beaten howzit
  smoother shearing sprinkle bung lush forums gradual sail notion butty wallpaper forcing breaststroke queer
  bru settee lido nay crumpets rumbling smashing swab maple saltfish hmm hinge wishful shish tiffin fudge
  butchers fennel rank trout dozing passengers mart pees pane tremble restricting exclamation meniscus
  wonders anemic studies persistent scarf editing mistakes continuously freely deals unpleasant medic
  reserve softener baclofen blur conduct seasickness discontinued offers disgust festive promptly twelves
  quantities signals healthiest acidity gelato ketchup hawker tau pianos cord abandon generator pouches
  bangs chana cumin seitan border authorization disappearing tahini somewhat cher seaweed disgrace moral
  slope attended satay grains stout marshmallows wired blokes newspaper action foreman items lapse respite
  fees pops resort bury mountains brace carol microphone jaggery filmed stale printed poached anchor fiesta
  hungover castor abruptly instruction senseless capful oppression sprays ovens chief unsteady millilitres
  deductible unusual touches hypertension sinus dense hydroxyzine doxycycline nearer supplier peloton
  fajitas hacks coleslaw numbing voucher impressive wiser glory bore waffles wow chutney viewings surgeons
  hungriest goblet mugs recent compromise exaggerating lightest recommends streaming excellent borrowing
  licensed questionnaire measuring carbohydrate formula housemates recognised adequate sneaking frothing
  ships scrolling yellowing lies remains applies unclear defrosted braids pipes cues farts phoned process
  certainty candidate glands absorbs macular yeast hump elevated pituitary complicate progesterone tad
  anemia celiac polyp freaking chickened scored sealed casket discharge outcome medicare overfill rearrange
  softball correction teeny stalling automatically meclizine emergencies unrelated pukey downside stubborn
  bodybuilder transition pilot tater joes patty buffalo toss sabotage shoveled resist unmotivated versus
  ranch pier encouraging brag fashioned jug strangle tilapia appreciate discreetly cobbler elk crispy
  firehouse bottomless tapped spouse processed invented practitioner stink ruins alarms creeps device
  mirrors skim wellness hoodie doms lasagna wander surgical snug palsy cafeteria stare chickens layovers
  miracle desserts nopales mayo bologna pedometer bales biotin prevention intermediate syncope chunk smudge
  syncopal suggestion intended melena ox organizer bricks carpool battle cinder sermon anaphylaxis
  foundation barfing blindness dots brake visual grabbing howl licorice distracted horrific sob preschooler
  contraception revision hemoglobin coped accepted cliffs fantasise drafts gun overreacting threatening
  deeper fatal flinched fives learnt rollercoaster bottled snappy tripped owner turnstile certificate
  stitches breakup shivery chubby lipstick storey laser stews wrinkly chlorine mot dominos librarian
  builders hearted vote costumes approve remembers custody madeira grumbly shapewear waistbands straps
  aquarium marvellous baths textures medals roofer apology groomer hearings wolf opera reader perfume spite
  headstone overwhelmed sneezing drafted thoroughly wetsuit preferred link desperate graveside artist
  hypothyroidism listened carefully lanyard gravel thermostat flies bariatric vinted samaritans pilgrimage
  tacky insulation refusing lifetime strictly heap retina sights plum laces faff comparison incredible genes
  bleachers expert payroll workmate tearful abscess elevator clapped pairs injured bosom sinuses medal
  trusted paddling toy trap minor mechanism stickers prune dough facelift sniffle chapter contest lyme bee
  downs cot typo hostess aunty airplane strawberry vienna rong wile ignoring lease shaving withdrawal sewage
  sicked pinprick retention shovelled copied urines parched sneeze markings slurry patio lavender frock cent
  hears suppositories transfers dumping contemplating scunnered transferred budgie sociable pals pal
  stinking roster fractions object pumps dud proceed ticking kiwifruit welsh boerewors messy lekker poutine
  champion haggis shovelling butternut sodas nos kip wives summarise slate shoots sliced begins wiggle
  batter rotis temptation detailed workdays evaporated howling puffer unwise flaked marmite produced drifts
  childbirth lavatory gushing drooped twos ish alter colchicine reference vasectomy professor forearm leaky
  decisions bein debts arranging draft highway actively songs stocked physician diff convention logical
  indefinitely signora paycheck fee feared grows hut surprisingly lifestyle fad noticeably favour criticism
  packaging margarita western elder handling quilting software horlicks sled pushes daydream payment fencing
  tack predictable pole whom scones regularity rested manages restoring chase weekday abandoned kissed
  verdict banquet fritters allowance millet recording realistically candles gentleman spotted junior
  interpreter chickpea dispose waistcoat vat cracks spam corpse required tart exhaustion teachers ceviche
  pounded tiramisu seize runners overwhelming dint nibbles artichoke drifted chopsticks flagging continued
  swells recognising urinate grounding croaky disoriented rectal invoices fungal rosacea rated anorexic
  conditions disclaimers nasal fades lapsed minoxidil lunar swerve balloons phew lockable reuse containers
  tries scroll sulk banks studio swims tzatziki minestrone leather separately courgette backpacking
  commitment acts clashes collecting description overdosing glow spirit norovirus ab wiping crepey guild
  exciting ribbons marry cares hardware unbelievable spark ripe sedated advised hectic existence burnout
  unused binds inspiring draining spear grunting don micro dun clearer agency flute anyhow rushing
  nightdress describes engineering bookies swept pasture wording adapt sigh varies conked franks oestrogen
  confusing urgently insomnia judgement assure hepatic steatosis lax homa sunburned premier foamy
  degeneration bulimic fusion crowded optic rads outer prolactin placed cycles phos lipo dysfunction adenoma
  gilberts porphyria myasthenia sis plumb binder veterans destroy facts hourly item whispered titrating
  psych existed mods dispatch searched survivors variation pinning mandatory escalate delivers stockpile
  sublingual cholesterols slimmed medications charts extend sane influencer rucking huh consecutive soluble
  pastors stole planes bombed ocean communion design flipped reheats stingy venting edible humidity
  tenderloin crumbs snooze creamer wildfire vigorous downfall portable amazon hurl cigarettes educator vibe
  rumbly snores confession pollen grumbles appealing buds pontoon squishy slimy omelet cupcakes servings
  express ray traveling frosting original optimistic crushers whitefish understands emesis chile tipping
  guarding diaphoretic baseball choke jittery heaved blankets tilting stridor potting duration hog trembly
  flank uvula paramedics cookie substernal believing altar exploding nighttime organist writhing sprite
  nanas gels testimony beauty gallstone caving sobbing colored slits nightgown labeled yelp donating cave
  enzymes guitar hoarding steering distress trains drift distract woods helmet stewing puzzle promotion
  threatened booze sulking premium depressing hum scattered loser stores moaned encouragement clumps yelled
  buddies sobbed redundant fancying tuba slides bond clearance genius sandals assistants trails legion creak
  spoken sleeveless deployed antisocial entree gaping forgets nightie supported armrests doorway samples
  annoys baptism tickly nickname furry scattering seventeen cape drinkable deprived blanked heaviest south
  cheekbones torch sixties someday bulb feeder escape complicated giggles misty films noticeable reveal
  hooked saves owned twitchy wink ached postbox braced girdle drawers conclusion favourites crunches
  suffered twinges partially tiring bonfire terrace spreadsheets altering piled misery gracious utility
  landlady lectern nightmare agrees injects chased visitor snake includes creaky trots innit corrected lambs
  tandoori parks magistrate verruca petite disrespectful measures excitement builder mantelpiece clap
  panicky dirt claps niggle farted commercial michigan camper waitress dipped listing honour faintly lilies
  paris tyres singer salary physios anger serviced dummy churchyard rashes headachy related behaving samosa
  critic towns north strict envying sittings concession temples donut administration afters collection eyed
  chats minister pharmacists locum incident eighth slowest gossip mend pulls battling hogmanay understanding
  wholemeal caterer blinds mugful retched tightened gasp roasting ashen sagged irregularly calamine retch
  meters smiles lacking faeces visions temperatures lisping gasps banged knocks legal functions restriction
  clozapine connected multiple coating crusty spells implants fantasising dignified jacking ye esky ramble
  pharmacology eke rigs stacks increases raiding dehydrate cordial whit topic teacake posh stretched bulky
  dram hopper milo scratchings cob minds tattie mouse imagination flame celebrations anthem doner freezers
  stottie progressive overload capital loans tragic gammon cop jot cafetiere aw savage letterbox chucked jus
  rainbows grit locking rusty slab oximeter perspiring branch hep herb anaesthesia mixture ventricular ton
  bow described coordinator quarrel gene ayurvedic conceived purged acne forbidden chores counsel member
  intends obituary occupational connection practically profession hotline examined calculated schedules
  philippines plasma puncture infusion buses plug charges develop internist corresponds evenly linger
  rotating smartest shortbread boundary marble adobo rear tapioca organise powdered academy condensed
  canapes dominoes rum yep mozzarella operated challah cholent survival gathering baklava clerk popular
  groundnut smock ties prayers electricity forearms poster momentum squared crepe pardon gazpacho maintained
  churros siesta prompt intention flash ugali appendicitis recumbent classroom household stairwell dine
  empanadas fare coincidence embarrass detail confessed gluttony brief lengthen beard include depend opener
  congratulate remark reluctant assistance busiest cubes pomegranate strained volleyball comb kanji
  unsettling speaker mineral chemistry trans loosens bathing pauses physiotherapist resolve registered
  surrender offending washer readers wounds bhat curiosity jack camel controller provide dhal vacuum bagels
  icon womb disposal saint concerns isolate standup stoked chapati breathtaking toaster splits ewes relieve
  explode kugel ors gases knowledge thunderbolt campsite ceased aircon bind shortly overdone whistles
  rejected urinating restroom ruled folate levodopa lipoma liposuction flares digits bursitis tumours goitre
  sole trigger anesthetic contacts atenolol lorazepam indapamide protection anastrozole satsumas shaker nag
  dividing rests dodge thankfully tablespoon lottery chilled guessed redone gadgets cheeses pedalling
  greyhound jacks crackling scallops extension consistency cashews tier loyalty scheme presents towpath
  dales pools fiddle prolapse setup events defer lotion expiry tabbouleh tempting rename worsen ginseng mast
  traditional circled fantasize assessed od ai whereas technician tripled autopilot totals sabotaging
  blockage pakoras smashed takis zombie kicking yolks fuller oilskins uniforms alcohols wrapping powwow
  ladders monk paddle applesauce hemp rare achievement massively slash unlock muffled scarlet veil dispensed
  juicy explosion calculation alarmed spasms streets garbled binges lethal outgrown prime growling media
  mucus experiencing behave breather impulse blowout misheard cherry toothache toppled preparation
  continuous hormonal mor sesame opticians intestines lunge confuse scold eyeing regimen winding cheering
  bottling trekking aerial comp appraisal cataloguing empties hosted surveyor longcase carpets outlet
  wallpapering dahl sleepover seventies napping crumpled thicken idle bupropion effluvium childish
  raspberries judged bacterial flatten reflects guarantees quitter ongoing spilling shrooms snort
  exclusively prolonged powerful incidental floats technically nephropathy surrogate tandem ridges draws
  mesh mag aortic papillary molly retrieval exposed diastolic tee armour gravis biliary identify quiets
  intent clinically assuming trough bouncing mailed valid prayed revival crank beautician refills capfuls
  escalation ditching collards endurance layoff fooling saltines repast lozenges hock lox mamas negotiable
  nest hypertrophy coaster uncomfortably clutch organize starch tinnitus assault comebacks flatbread stadium
  humbling figuratively colon wits widget ironic walleye slacking queen sprained crop inbox binding snowed
  import pellets rubbery aura laziest scout era fundraiser fidgety smash blizzard improvement gotcha boudin
  gratitude graduated sloppy restock graham unsweet sashimi firewood bison upgrade chafe tours pocketbook
  smacked sinking orthostatic cashier vicious vise holler estimated projectile john vee radiation flatus
  bilious dimmer typos clawing whelps crapping unrelenting stuttering witnessed confirmed gash calender
  thready operations distraction provided collects lowish nudging earliest secondary traitor truthful thumps
  bracing nursed beagle scrape floated drinker dragged promises flood cleaners thirtieth dreaming phobia
  cupcake tally lace hammock promising robot greenish font paddleboard spiral forms communal brushed fabric
  penicillin discussed godmother tights eighties abandoning losses silvery plumber planter tailors headachey
  verse mosquito gurdwara demonstrate sweeter rheumatic plasters china oxtail flattered insufferable society
  cuddle angel teased viewing pierced northern lakes glandular bouts stern tents coaches caesareans errands
  tapeworm blinking crate fistful flexible diabetics pulmonary craft trusting breakdown chaplain cult
  forgiven hob supermarkets celebrated horrified disabled knives alley slicing kilt chaotic dignity platter
  uneasy demo cucumbers jolly art shoelaces audiobooks boards shouty residential german highlight nativity
  stoped tills waisted cello hoover static wales badges stye heater movies waltz welt ancient pawpaw colors
  inspiration stents alterations toenail frighten pigs identity birdwatching keel folds protective crown
  pretended peg walnut ticker hats cortisone occurred members doggy proportion fashion raincoat sheer
  seminar tum complimenting civilised overalls expectations permit photocopier bargaining baggage grunt
  restrictions mow resize ramekin civil vows tux fetch snooker affair gardens troubled troubles survivor
  complications appearance heartbroken emotionally whispering fox donkey tenner trumpet slimline robin
  largest fete speechless seams spins jabbing compress verge severely cyclist waxy speeches brat unevenly
  daffodil appalling shortness repeatedly pruning frightful bub allowing conceiving keyhole sadly blistery
  urea twitch carbamazepine freshers ae farms bairns cremation graveyard agreeing solve aff dissolved
  leapfrog sue outing seventh nick casting kumara pilchards jean mare laverbread robbery kangaroo ciders
  grumble bay poach chime murdering rip weet spud bounced kittens pease fryers stovies lamington mucking
  dipping namely servo surf crib fellas lolly recommendations kilojoules alls yum squeamish attendance tripe
  overlaps sup accordion hearth gripes puku cobs marrow varnish gullet bakkie griping noo tickle sicking
  raspberry smacking ewe yellowy bundle ketamine narcosis pokes scheduling significance criteria laboratory
  documents examination millimetres findings metronidazole embryos donga scope pros category seniors access
  canary hypothetical agitated therefore walkway bookings accordingly pets leans tom drafting palate strikes
  increments domestic request slam capable player hack twentieth provides thesis observe seal oysters curve
  basis employers moong hawk disappears schnitzel pushup vests suspenders fellows leanest thrust
  overthinking devastated scripts conferences grading detergent recycled arrest tet tragedy callaloo squid
  pareve gefilte durian layout wheelhouse controls stump define conscience zobo drying crates farting
  sweeping coronary reputation disability cells jin hollered sambar ragi worms captain naked offend desert
  throughout warnings pigeon sharply journaling composition appetizer carp goulash inspector ka monks flax
  divorced crispbread crayfish employee infirmarian advent souvlaki blast gurgle tots enjoyable propane
  rehearsals growled porter cherries gymnastics psychologist article bog trader rec sari ranger elaborate
  thief unchanged icebox cries lens income values croquet links dealt merit ash stealing hatch stocking
  inventory permissible perspiration allows lions costly cease satisfactory florist ladle views bikes
  casually sri curries hoppers cooling intending snaps morocco hammam amazed cert plucking attach pitta
  occurs soaps faintest scramble fab def obey ability rehydration worsening wrongly jagged dreadfully yards
  recess unknown claw loaves shovel considerable breathes pipi risen lodge threshold showered splashed
  psoriatic vitiligo dipstick fungus lipid immune affecting enlarged autoimmune cellulite weaken flared
  hydrochlorothiazide mutch hydrocortisone verapamil squashed fentanyl trimethoprim cools wimp expires
  gadget headphones unplugged hash batteries agonist thaw slips tapping secondhand portraits midway
  celebrities survives hamper paranoid receipts paella gnocchi ballroom chowder damper skewers fishy
  specially deputy shares sneaky hallelujah female sailing approval heated responds sighted privacy fatter
  equally toned sweetcorn declutter stairlift motivational assumes rehearse inheritance mezze lat sedate
  urologist enamel progressing poi primed underdosed glycine followers gang interrupted hunch default alike
  unlearn stinging comeback gelatin lassi mortal fewest matchbox chugging finisher kipper nutritional
  groundnuts impression panicked drastic refilled subtract flapjacks bigos lite abide perimenopausal
  surprises reporting masters arrival parenting filthy deeply principal mopping dawned visibly blot loaded
  limbs lash marbles recollection flop cobbles innocent consultation pumped hypoglycemia flutters infected
  razor muscular overate growls chundering wavy shaken tite punished hopes politeness faulty crumb maxed
  defect staples downward twists droppings sergeant barbell climbers bark fats beeping giggling itched
  gallons inflated crackles backbone hawthorn arrhythmia marker injectable histamine property loneliness pro
  bends drown commonly bulgur wark mistakenly engaged reel elevenses visceral cutlery developing flor
  vomitings mumbles pus infarct stocktake catalogue sunburn cancellation canals reffed cling tuckshop sleet
  mulched occasional gambled chrysanthemums maze plastered wormed tulips citizenship dowry driveways skate
  orthodontist chimney fellow zoning lunchboxes gourds turf addicted screams lah tribute determined
  clamshells staggering oxy remote pulpit rosary dis dotted bravo translator sickly inevitable blunt kai
  happily unlike generalised squatty carelessness conservative saucer tatties widows spirits boats rightly
  clonidine evidently carbimazole malnutrition organs malabsorption differs tikka induced puffiness seasonal
  workday addiction relaxing noting exhale task relying fasts widely immediate confirms lingers familiar
  intimacy undiagnosed overgrowth inexcusable convenient ensures proves proven sensitivity hauls messing
  edibles absorption retained leukocytes spooning ipecac ti breastfed pathology protecting abuse twitches
  scarring meme correcting beneficiaries logically jesus discord nightmares gods rents isolating scenario
  biggie confidential splitter whooping education sanity fictional led chug offset potency east educational
  tossed bodega catfish smoker bluey grandbabies denies pozole climber distribute blessed volt jambalaya
  wiggly beet seasoning racking smokies leading offenders bandaid progression wawa iffy brats bazaar
  universe snacked menudo lonesome newbie mudder reheating raking fatback lurker swamped significant ivy gi
  context comedy skillet crisper conflicting grin taqueria radishes arepas deacon introduce plausible
  clementines ancestors cooldown lineman hemorrhaging thrift deviled sumo resolution yeti texas fantasy
  charting gasped bawling coney seedy ushers botched bien hanky bathmat percolator cranked stirrer
  fellowship hammered crackly febrile bedsheet betcha poked drenching tanked intensity el searing smothering
  cranking pest sledgehammer torso insulins marine blob pinhole ridged fibrosis preemie disorders driven
  punched hymns eighteenth cowardly remarried reckless daring loathe duties thanked fuse veteran bullet semi
  rational belongings flattens speeds spoiling fortnights reordered glamorous auditorium insisted jitters
  wills sweater diaries brass eclampsia nines ramblers mending statement hosts motorcycle granddad brains
  touring dreamed brie licked boned jigsaws license vindaloo volunteered trophy starved fund microwaves
  loudest sepsis sniffly cartwheel abusive rocket pews fragile gardener forwards cubicle nits grandparents
  earrings reporter worlds hovering friendships kindergarten thoughtful ectopic anticipation likewise
  plodding shiva suns loathing sly nagged luckily york obsession timid jumpsuit pelvis hibernate flats
  radiotherapy ruler manners vicars gender labradors fiver obstacle docker treasurer bobble waltzers
  athletic deckchair whipped stepladder complimented owners siblings martyr hired admin tissues splints
  thawed canoe presenter caseload sword abseil disappointment ablation cuddly downsizing pond flossing
  sniffles helicopter crudites probate applause rebuilt wrecking mars embolism airports gape modelling
  efficient babe cocky usher wandered conditioning swearing whiplash audience panto resentful thousands
  langar respectful dreaded dozy pat album firework jumpy instalments neutral designated detached religion
  taped wardrobes scaffolder hopped prisoner scraped mil beanbag inquest atmosphere charging title stapled
  burglar patted pretends zoned memo varsity pedicure moo organized moody cowboy scouts mature wrestle
  angiogram tortoise soldiers tiger sentimental chins perished wobbles supervised knickers livid lend
  highlands wolfing firefighter plays dart poem terrifying bouncy rediscovered wheelie recovers crinkly
  logic spade stripes bandage sang jinx warmer workmates finer tutu bookshop unpacked sheepish smelly
  passion snapping archive tombola photographs announcing ob trimmings congregation tow assisted postures
  scoped muumuus clever seeming fishcake clown aubergine wherever harbour stockings shouts parallel monsters
  scarred cathedral polling grate surname photographed waterproof mary shipping joins tether simplify gutter
  leaders dials oozing hymn tilt probiotic fevers nightstand toning monitors brightness soothe twigged
  aspirate muck parathyroid sclerosis reconstruction carcinoma contrast knuckle tidier deserved necking
  mischief ourselves lifeline hesitation counselling wis coroner headspace nae droughts daffodils bob weds
  disclaimer spews quoted shunt snags decant lessen shortest frequency tams weans sails cheesed disliked
  asthmas fussed vegemite jaffa trump greet hangi chipper pavlova chemists whippet justice elasticated
  padded reflective revising tourtiere coddle shove tunic lion feijoas snowshoeing whirl hopefully eightieth
  awfully crewe whitebait fritter nightcap glum cheesy samp ake thankyou objects symbol fizz staple ultra
  squeak whys caesar husk hobnobs coriander spencer bach ow bolognese doorstep opt calorific cheerio watter
  heid thudding swarm chests primrose smeared soot implanted woolies laboured foil honking parrot eggcup
  lids scribble unusually skew unnecessary sandbag menstruation stimulation fibroid leukemia accustomed
  cochlear saturation pronounce viral pearly insisting hydrocodone alternating hurrying rationally players
  committing cons remarry tourists brewery states safeguarding bubbly truthfully refunded telephoned
  convince scaring restore renewing hungers bot remained academic sehri endocrine clonazepam hassle omitted
  venue gesture backcountry sanatorium user staircase qualified kandy bathrooms lima vile regards idiotic
  bonjour haggard naming pediatrician dodged claims sewer arabic inshallah upsets kofta acai intestine kina
  unacceptable struggled bento tempura mount pinto medicaid particularly joe tones refitted dieted reviews
  midsummer sunlight irrationally rewards macaroni moss counselor tracks shutters witch diminish matzah
  neighborhood polyclinic voiceover features unripe preached burritos compadre foils strangled tattoos
  mailbag shack abba outline grinding networking mentor lick butchered plugged boak spew production saree
  blouses del eliminate physics misleading hunched throws napped companion staffroom hooping namaste
  basketball hilly supervising connect advantage perfectionist index economy greeting gambling dealer
  coaching excused gassed radiographer scans livers nudges ducks preaching farmer bendy deliberate graceful
  sambal laughter mechanic fiddly generation reassuring cities drummer bull slayed slippery villa quieting
  coordination billing writes workers headlines leads nil clubhouse appearing climbs cassava lame absurd
  extended rented ref sidewalk crouch kiss sweetened chickenpox chestnuts acrylic accompanied regard indeed
  podium horn prioritise linen defensive bulbs secretary crock decorations occur flattering vibrate captions
  referred lathe irritating compartments banquets presented chatter goggles solar surplus originally referee
  slaughter blush eucalyptus occasion decompress practices islands bleach cassock regarded cam slaps
  jackfruit enjoyment relationships friendship pairing tagine harira skinned ceilings practicing chaperoning
  graphs denial jugs companions metre metro kola nowadays expects clocked junction relation modest
  steakhouses dreary teasing pesto vans overfull inn madness pricey profuse medics rupture foots pallet
  jerkin sclera deckhand dietary painlessly grossly hong freak cashew combining washroom puja dispensary
  resembling unlocked sawn mixer largely tumbler consequences lang viewfinder dive sluice interstate whining
  contracts almsgiving anise attempts definite starchy docked pliers clamping phosphorus isotretinoin
  platelet buffer fissure sarcoidosis toothbrush insemination schizophrenia leukaemia tracing butterfly
  meloxicam outright preventer rebate valium decorate nortriptyline foreseeable dos flows phobic nix
  tightest anchovies roots cuisines mute lending nip patties remarks knots brakes boxed ouch swimwear cycled
  pate gimmick lugging moussaka weeknight babysitting bid legitimate manufacturer mushroom desks carve
  sunscreen rebook union hikes pistachios recycle probation hostels flustered chemical crustless triathlon
  snickers trunks closely bouldering potter allotments principle gins teaspoons milkman admitting kiddush
  wand cookbook drills diagram defeat referral soaks molecule justify aga owes thanking teacup grated
  reversal alkaline potlucks solids contraindication preventing ragged wider lapses envelopes searches
  factors accidents notified outstanding steel lobby generous lamps usefulness spared carby audition
  kindergartners python facility fogged manic reflect administer swaps grinning neat filming greece taverna
  cereals vacuuming showers foolproof gaming dishonest stirred caved hijab congratulating tripping salaam
  shisha satsuma debbies resizing swamp glare linseeds losers filed fillet wax rattled settling floss
  plotted repeatable splendid embarrassingly matric percentage hotpot focusing fountain nets slots rushes
  scrap cornflakes nopal electrician owing toffee buttoning organ mislaid luau custodian citrus toastie
  alerting column hive dangly sustaining colicky bowlful gooey involving reread sandy threading skipper shul
  snatched vison tote tuning housekeeper amber cloud obeying dandelion activated molasses hamstring
  hypoglycaemia medicament slapped thirstier spun frosted spasm blackcurrant tingled stain joked lunchtimes
  flatlining dazed swig ticks sleepers escaped toothpaste lesser velvet ropes weakest ghosted lateral
  strangling nibbling toasted buttered felled rattles rounder rumbles flyers swinging insides crude
  squeaking resembles pulsing skips epileptic interpretation yous donepezil typhoid bred brows infusions
  rote continuing injuring attractive mourn mist hajj anticipate economise hesitate withhold les ba kilogram
  carbohydrates dinna abaya consequence dictation dengue frog openly mistaken rustle dietitians frost
  shelling shines stoke stooling winds spill disagreeable briskly cheque conducting atypical drought soothes
  sowed smooths beads savannah boosters marina muddly ziplock united wisteria divorcing bosses cubs sizzles
  dusty rodeo sim passable refit achieve winterized cords graft anoraks rocks coding distributed boarded
  murray hosepipes yurt essential inspected thali stripping herd furnace paired pensioners scraper mainland
  versions blended wobbling flashed triangle thriller slug winner restraint wounded presenting stacked
  nappies heave thuds ketch contains alerted toxins fenugreek herbalist rejection gutful forgiveness blonde
  screwed influencers banya transport paratha screenshot devices aiga humiliating garment underground
  fumbling guesthouse urticaria nettles aloe vera deviated leaned muzzy verger kava bellyful preparing
  operating opportunity festa aquafit repetitions forkful automatic dispenser upchucked sniff hurdle insist
  thinnest baba cookery al mascara vasovagal buzz ginkgo praising starvation achieved clotting serotonin
  premature staged preservative umbilical enzyme linked drowsiness prepping unwind bodybuilding lukewarm
  moles hearty fillings transformed reinject strategies reviewing comfier korma quesadilla obstruction
  reactive parasite hypotension wooziness optometrist affective strep footstool challenging revolting highs
  adherence trimming speeding supporting stability conditioned styles chiropractor blistered resident
  imaginary clothing irritated stigma bagged wiggling supplied foresee individual dispensing fortified
  daunting manufacturers clarify skill oof nutrients delaying genetics irritation obstacles programmes
  disgusted culprit likeliest performance forced reveals orthorexia behaviour hypoglycaemic atone qualify
  indicates reversed replacing priority
`;
