/** Pen strengths that rarely mean anything else when they carry no unit. */
export const DECIMAL_STRENGTHS = new Set([
  0.25, 0.5, 0.6, 0.75, 1.2, 1.25, 1.7, 1.8, 2.4, 2.5, 3.75, 7.2, 7.5, 12.5,
]);

/** Strengths that are also everyday counts. */
export const INTEGER_STRENGTHS = new Set([5, 7, 10, 14, 15]);

const compileSuffixes = (suffixList) => new RegExp(`..(?:${suffixList.trim().split(/\s+/).join('|')})s?$`);

/** The negated classes exclude "diagnosis", "pandemic" and "aroma". */
export const CONDITION_SUFFIX = compileSuffixes(`
  itis [^n]osis opathy emia [^d]emic algia rexia plasia paresis penia [^r]oma cardia
`);

/** Stems of international nonproprietary names. */
export const MEDICINE_SUFFIX = compileSuffixes(`
  utide atide gliflozin gliptin azide izide pril sartan olol ilol dipine apine statin azole tidine cillin mycin
  cycline oxacin oxetine faxine opram tyline azepam olam triptan setron xaban profen semide ramide pamide
  isone solone sterone codone glitazone azosin ulosin afil peridone irizine tadine thazine perazine lukast
  umab dronate phenidate fibrate coxib
`);
