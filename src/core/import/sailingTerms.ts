/** National sail letters (RRS Appendix G). */
const NATIONALITY_CODES = new Set(
  `ALG AND ANG ANT ARG ARM ARU ASA AUS AUT AZE BAH BAR BEL BER BIZ BLR BOL BOT BRA BRN BUL CAM CAN CAY CHI CHN COK COL
  CRO CUB CYP CZE DEN DJI DOM ECU EGY ESA ESP EST FIJ FIN FRA GBR GEO GER GRE GRN GUA GUM HKG HUN INA IND IRI IRL IRQ
  ISL ISR ISV ITA IVB JAM JOR JPN KAZ KEN KGZ KOR KOS KSA KUW LAT LBA LBN LCA LIE LTU LUX MAC MAD MAR MAS MDA MEX MKD
  MLT MNE MON MOZ MRI MYA NAM NCA NED NGR NOR NZL OMA PAK PAN PAR PER PHI PLE PNG POL POR PRK PUR QAT ROU RSA RUS SAM
  SEN SEY SGP SKN SLO SMR SOL SRB SRI SUD SUI SVK SWE TAH TAN TCA TGA THA TJK TLS TPE TTO TUN TUR UAE UGA UKR URU USA
  VAN VEN VIE VIN ZIM`.split(/\s+/),
);

/** Widely raced classes. Those that can be read as a person's name or a sail number (Finn, 420) are left out. */
const CLASS_FAMILIES = `ilca|laser|optimist|opti|topper|rs|aero|feva|tera|29er|49er|nacra|hobie|dart|melges|solo|
  enterprise|wayfarer|mirror|cadet|fireball|snipe|sunfish|europe|contender|moth|waszp|ok dinghy|iqfoil|techno|
  windsurfer|raceboard|formula kite|wingfoil|iom|dragonforce|df ?[69]5|gp ?14|j/\\d+|irc|orc|phrf|handicap`;
const CLASS_VARIANTS = '\\d{1,3}(?:\\.\\d)?|radial|standard|aero|feva|tera|fx|xl|fleet|class';
const CLASS_NAME = new RegExp(`^(?:${CLASS_FAMILIES.replace(/\n */g, '')})(?: ?(?:${CLASS_VARIANTS})\\b){0,2}$`, 'i');

export function isNationalityCode(text: string): boolean {
  return NATIONALITY_CODES.has(text);
}

export function isKnownClassName(text: string): boolean {
  return CLASS_NAME.test(text);
}

/** True for "1987", "GBR 1987", "K-12" and "GBR9827R", but not for "1st" or "RS 200". */
export function isSailNumber(text: string): boolean {
  return /^(?:[A-Za-z]{1,3}[ -]?)?\d{1,7}[A-Za-z]?$/.test(text) && !isKnownClassName(text);
}

export function isNationalSailNumber(text: string): boolean {
  return isSailNumber(text) && isNationalityCode(text.slice(0, 3));
}
