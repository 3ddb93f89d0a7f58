// Each list is comma-separated. Terms are compared without case, accents, spaces and punctuation.

/** Headers that do not name a person, by the kind of column. */
export const COLUMN_TERMS = {
  sailNumber: `sail, sail no, sail nr, sail num, sail number, sail numbers, sail id, sail n, bow sail, sail bow,
    segelnr, segelnummer, segel, segelzeichen, sejlnummer, sejlnr, seilnummer, seilnr, zeilnummer, zeilnr,
    purjenumero, purjenro, purje nr, purjenumber, voile, n voile, no voile, num voile, numéro voile, vela, n vela,
    no vela, num vela, número vela, numero velico, n velico, nr żagla, numer żagla, nr na żaglu, numer na żaglu,
    číslo plachty, plachta, vitorlaszám, broj jedra, yelken no, номер паруса, no паруса, αριθμός πανιού`,
  boatNumber: `boat no, boat nr, boat num, boat number, boat id, board no, board number, hull no, hull number, bow,
    bow no, bow num, bow number, bib, bib no, bib number, race number, start no, start number, competitor no,
    competitor number, startnummer, startnr, bugnummer, bugnr, bootsnummer, dossard, dorsal, pettorale, rajtszám`,
  genericNumber: 'number, no, nr, num, id, nummer, numero, numer, номер',
  boatName: `boat, boat name, name boat, yacht, yacht name, name yacht, vessel, vessel name, boot, bootsname,
    yachtname, schiffsname, bootnaam, scheepsnaam, bateau, nom bateau, bådnavn, båtnavn, båtnamn, vene, veneen nimi,
    barco, nombre barco, nome barco, barca, imbarcazione, nome barca, jacht, nazwa jachtu`,
  teamName: 'team, team name, mannschaft, équipage, equipaggio, tripulación, załoga',
  fleet: 'fleet, fleet name, flotte, flota, flotta, frota, vloot',
  boatClass: `class, class name, boat class, class boat, dinghy class, race class, klasse, bootsklasse, klass,
    bådklasse, båtklasse, båtklass, classe, clase, luokka, klasa, třída, класс`,
  division: 'division, division name, div, subdivision, divisione, divisão, divisie, divisjon',
  category: `category, cat, age group, age category, age division, kategorie, altersklasse, catégorie, categoria,
    kategori, kategoria`,
  nationality: `nat, nation, nationality, nation code, national letters, country, country code, boat country,
    boat country code, noc, mna, land, nationalität, nationalitet, nasjon, nationaliteit, pays, nationalité, maa,
    país, nacionalidad, naz, nazione, kraj, страна`,
  sailPrefix: 'sail prefix, sail number prefix, sail letters, sail country, sail country code, sail number country',
  excluded: 'exclude, excluded',
};

/** Whose name a column holds, in order of precedence. A role can stand alone, or before or after a name part. */
export const ROLE_TERMS = {
  helm: `helm, helmsman, helmsperson, helm crew, helm and crew, skipper, skipper crew, skipper owner, owner skipper,
    helm owner, owner helm, steuermann, steuerfrau, steuerperson, steuerleute, barreur, rorsman, rorsmand, rormann,
    styrmand, kippari, perämies, sternik, stuurman, schipper, timoniere, timonel, timoneiro, patrón, kormidelník,
    kormányos, рулевой`,
  sailor: `sailor, sailors, sailor 1, competitor, competitors, participant, entrant, athlete, rider, paddler, racer,
    segler, teilnehmer, sejler, seiler, seglare, zeiler, deelnemer, purjehtija, coureur, concurrent, regatista,
    velejador, atleta, zawodnik`,
  owner: 'owner, owners, boat owner, eigner, eigenaar, ejer, propriétaire, armatore, armador',
};

export const NAME_PART_TERMS = {
  full: `name, names, first and last name, first last name, name and surname, name surname, name vorname,
    vorname name, vor und nachname, navn, namn, naam, nimi, nom, nom prénom, nom et prénom, prénom nom, nome,
    nome e cognome, cognome e nome, nome completo, nombre, nombre y apellidos, nombre completo, imię i nazwisko,
    nazwisko i imię, jméno, név, фио`,
  first: `first, first name, name first, forename, given name, vorname, prénom, fornavn, förnamn, voornaam, etunimi,
    imię, имя`,
  last: `last, last name, name last, surname, family name, nachname, familienname, nom famille, efternavn, etternavn,
    efternamn, achternaam, sukunimi, nazwisko, cognome, apellido, apellidos, apelido, sobrenome, příjmení, фамилия`,
};

/** Words that an entry form puts around a term: "What is your sail number?", "Name of helm". */
export const FILLER_WORDS = `what, which, is, are, will, be, you, your, the, of, in, please, enter, entering, entered,
  select, choose, sailing, racing, full, s, de, du, del, des, do`;

/** Words that make a header such as "Name (crew)" or "Helm / Email" describe something else. */
export const EXCLUDING_WORDS = `crew, alt, alternative, email, mail, phone, mobile, club, parent, guardian, emergency,
  contact, coach, age, gender, address, vorschoter, équipier, gast`;
