import type { Vocabulary } from '../../text/vocabulary';

/** Street types that follow the name: "Baker Street". */
export const TRAILING_STREET_TYPES: Vocabulary = {
  en: `street, streets, st, road, rd, avenue, ave, boulevard, blvd, lane, ln, crescent, cres,
    terrace, tce, highway, hwy, parkway, pkwy, freeway, expressway, turnpike, mews, sq, ct, pde, cct, gdns, trl`,
  de: 'strasse, straße, strabe, str, gasse, weg, allee, platz, ufer, damm',
  nl: 'straat, laan, plein, gracht, steenweg',
  nordic: 'gata, gatan, väg, vägen, vei, veien, vej, gade, katu, terrasse',
  hu: 'utca, út, útja, tér, körút, krt, rakpart, rkp',
  baltic: 'iela, gatvė, tänav, maantee, mnt, puiestee',
  tr: 'caddesi, cadde, cad, cd, sokak, sokağı, sok, sk, mahallesi, mah, bulvarı',
  southAsian: 'marg, nagar',
};

/** Street types that precede the name: "Rue Lepic". */
export const LEADING_STREET_TYPES: Vocabulary = {
  fr: 'rue, avenue, av, boulevard, boul, bd, chemin, impasse, allée, quai, faubourg, chaussée, montée, ruelle, lieu-dit',
  es: 'calle, avenida, avda, paseo, carrer, carrera, cra, carretera, ctra, camino, calzada, pasaje, urbanización, urb',
  pt: 'rua, travessa, praça, alameda, estrada, rodovia',
  it: 'viale, vicolo, piazza, piazzale, piazzetta, corso, strada, contrada',
  slavic: 'ul, ulica, ulice, aleja, plac, náměstí, trg, cesta, třída',
  ro: 'bulevardul, calea, șoseaua',
  el: 'οδός, λεωφόρος, λεωφ, πλατεία',
  ru: 'ул, улица, проспект, переулок, вул, вулиця',
  southeastAsian: 'jalan, jln, jl, lorong, lebuh, persiaran, taman, soi',
};

/** Street types that are also ordinary words, and count only when capitalised. */
export const AMBIGUOUS_STREET_TYPES: Vocabulary = {
  en: `drive, dr, way, place, pl, court, close, square, circle, cir, gardens, grove, hill, park,
    row, walk, trail, loop, alley, parade, quay, wharf, heights, ridge, rise, view, green, creek,
    pike, crossing, circuit, esplanade, broadway, plaza, cottage, colony, house, mansions, wynd,
    brae, meadow, meadows, chase, croft, estate, yard, path, cove, point, landing, manor, villas`,
  other:
    'via, villa, largo, route, cours, ronda, ring, markt, gate, résidence, cité, lotissement, edificio, tee, tie',
};

/** Endings of street names that are written as one word: "Bahnhofstraße". */
export const STREET_SUFFIXES: Vocabulary = {
  en: 'street, road, avenue, boulevard, blvd',
  de: 'strasse, straße, strabe, strae, str, gasse, weg, allee, platz, damm, ufer, graben, steig, pfad',
  nl: 'straat, laan, plein, gracht, kade, singel, dijk, dreef, steeg',
  nordic: `gatan, gata, vägen, gränd, torget, aveny, avenyen, veien, vegen, vei, bakken, stien, vej, gade, stræde,
    vænget, katu, kuja, polku, ntie, braut, vegur, stræti, straeti`,
};

/** Endings that name a street only before a house number: "Nerudova 12". */
export const NUMBERED_STREET_SUFFIXES: Vocabulary = {
  slavic: 'ova, eva, ska, cka, ského, skiego',
  nordic: 'gate',
};

/** Parts of a building and post boxes, which with a number are an address by themselves. */
export const UNIT_TYPES: Vocabulary = {
  en: 'apt, apartment, suite, ste, flat, pobox, postbox, psc, pmb',
  other: `postfach, wohnung, appartement, appt, bâtiment, apartado, apto, piso, depto, dpto, postbus,
    postboks, daire, кв`,
};

/** Words that take a number inside an address, but also elsewhere. */
export const AMBIGUOUS_UNIT_TYPES: Vocabulary = {
  en: 'unit, box, floor, fl, level, room, building, bldg, block, blk, lot, plot, sector, no, c/o',
  other: 'nr, n°, bis, chez, étage, bât, bp, kat, km, lok',
};

/** Lower-case words inside the names of streets and towns. */
export const NAME_PARTICLES: Vocabulary = {
  en: 'of, upon',
  romance: `bis, de, du, des, la, le, les, sur, sous, en, del, los, las, el, y, do, da, dos, das, e,
    di, dei, della, delle, degli, al`,
  germanic: 'am, im, der, den, dem, bei, ob, van, aan, op, ter',
  slavic: 'nad, pod, na, pri, u, v, z',
};
