/** Particles such as "up", "out" and "off" are absent: they distinguish keywords such as "eat out". */
export const STOP_WORDS = new Set(
  `a about absolutely actual actually advice again all almost alot already also always am an and any anyone
  anything anyway are around as at basically be because been being best bit but by can coach completely
  cos could did do does doing done during each else even ever every for from get gets getting give gives
  go goes going gone gonna got gotten had has have having he hello help helps her here hes hey hi him his
  honestly how hows i id if ill im in into is it its ive just keep keeps kind kinda know lately let lets
  like literally little lol lot lots make makes making may maybe me might mine more most must my myself
  need needs now of ok okay omg on once one ones only other our own please pls pm pretty quite rather
  really recently recommend said say saying says seem seems seriously she shes should since so some
  something sometimes sorry sort still such suddenly suggest suggestion suggestions sure tbh tell than
  thank thanks that thats the their them then there theres these they theyre thing things this tho those
  though through tip tips tmi to totally tried try trying u ugh ur us use used using very wanna was way
  ways we went were wfh what whats whatsoever when where whether which while who why will with wondered
  wondering would yeah yes yet you your youre`.split(/\s+/),
);

/** The stemmer would merge each of these with an unrelated word: "overate" with "over". */
export const UNSTEMMED_WORDS = new Set(
  `overate undereating mindfulness nailed balanced carbonated inclusive identity community drained evening
  tearful finisher lighten gardening seated shedding stuffed fitness sharps wedding shaking
  accountable accountability charting teething rower results`.split(/\s+/),
);

/** A message with one of these is not congratulated on, whatever else it reports. */
export const RESERVATION_WORDS = new Set(
  `afraid anxious ashamed awful but depressed disappointed disappointing discouraged failed failure frustrated
  frustrating guilty gutted hate hoping horrible lonely miserable only sad should struggling supposed
  terrible unhappy upset wanna want wish worse`.split(/\s+/),
);
