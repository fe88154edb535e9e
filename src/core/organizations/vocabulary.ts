import type { Vocabulary } from '../text/vocabulary';

export const LEGAL_FORMS: Vocabulary = {
  en: 'inc, incorporated, corp, corporation, company, co ltd, & co, and co, ltd, limited, l l c, l l p, pllc, plc, pty ltd, pte ltd, pvt ltd, private limited',
  de: 'gmbh, mbh, ohg, gbr, kgaa, e.v., e.k.',
  romance: 's a r l, eurl, s.a.s, s.a, s.l, s.p.a, s r l, snc, ltda, lda, sa de cv',
  europe: 'b.v, n.v, bvba, a/s, oyj, sp z o o, s r o, kft, zrt, d.o.o, a.ş, şti, ооо, оао',
  asia: 'sdn bhd, bhd, berhad, s/b, plt, tbk, k.k, fze, jsc',
  cjk: '公司, 株式会社, 有限会社, 合同会社, (株), 주식회사, (주)',
};

/** These are ordinary words or initials too, so they count only in this case, at the end of a name. */
export const SHORT_LEGAL_FORMS = [
  'AG',
  'KG',
  'UG',
  'SE',
  'SA',
  'SAS',
  'SL',
  'SpA',
  'BV',
  'NV',
  'AB',
  'AS',
  'ASA',
  'ApS',
  'Oy',
  'Co',
  'CO',
  'LP',
  'SB',
  'PC',
  'P.C',
  'L.P',
  'N.A',
];

export const INSTITUTION_WORDS: Vocabulary = {
  en: 'universit*, college, institut*, academy, polytechnic, hospital, bank, foundation, museum, ministry, council, authority, association, society, embassy, consulate, credit union, chamber of commerce, city of, county of, national laboratory, revenue',
  de: '*hochschule, *klinikum, krankenhaus, *sparkasse, *bank, finanzamt, *krankenkasse, stiftung, stadtwerke',
  romance:
    'universidad*, école, politecnico, hôpital, ospedale, banque, banco, banca, caisse, caixa, ministère, ministerio, fondation, fundación, mairie, ayuntamiento',
  cjk: '大学, 大學, 研究院, 研究所, 银行, 銀行, 医院, 醫院, 病院, 协会, 協会, 協會, 税务局, 税務署, 대학교, 은행',
};

export const BUSINESS_WORDS: Vocabulary = {
  general:
    'group, holdings, enterprise, enterprises, industries, international, global, partners, associates, & sons, brothers, bros, trading, resources, ventures, agency, services, solutions, systems, supply, supplies, products, works, centre, center',
  professional:
    'consulting, consultants, consultancy, advisors, advisory, capital, financial, investments, securities, insurance, assurance, mortgage, realty, properties, real estate, estates, homes, lettings, law firm, law group, law office, law offices, legal, solicitors, attorneys, chambers, accountants, architects',
  technical:
    'technology, technologies, tech, software, networks, electronics, semiconductor*, instruments, devices, dynamics, robotics, analytics, labs, lab, laboratory, laboratories, research, communications, telecom*, energy, power, pharma*, biosciences, therapeutics, engineering, manufacturing',
  creative:
    'studio, studios, media, design, designs, creative, photography, productions, entertainment, publishing, press, print, printing, graphics, gallery, interiors, events, music',
  trades:
    'construction, builders, plumbing, electric, electrical, roofing, landscaping, garden, gardens, cleaning, cleaners, repair, repairs, motors, motor, auto, automotive, garage, logistics, freight, transport, travel, tours, airlines, airways, taxi, parking, farm, farms',
  health:
    'clinic, dental, dentistry, medical, health, healthcare, surgery, practice, veterinary, optical, opticians, fitness, yoga, salon, spa, barbers, barbershop',
  shops:
    'shop, store, stores, *market, *mart, grocer*, pharmacy, hardware, book*, stationer*, boutique, florist, flowers, jewelers, jewellers, furniture, outlet, retail, wholesale, *petrol*, cycles, gift, gifts',
  food: 'restaurant*, cafe, coffee, bakery, bakeries, bistro, grill, kitchen, diner, deli, pizza, pizzeria, sushi, cuisine, catering, food, foods, brewery, brewing, winery, vineyards, hotel, hotels, inn, resort',
  de: '*apotheke, *bäckerei, *markt, *praxis, *kanzlei, *versicherung, *verlag, *werke, *technik, autohaus, gasthaus, immobilien',
  fr: 'boulangerie, pharmacie, *marché, brasserie, cabinet, atelier, agence, groupe, librairie, clinique',
  esPtIt:
    '*mercado*, *mercato, farmacia, panadería, padaria, tienda, grupo, gruppo, abogados, clínica, ristorante, trattoria, estudio',
  msId: 'restoran, kedai, pasaraya, perniagaan, syarikat, farmasi, toko, warung',
  cjk: '集团, 集團, 科技, 事务所, 事務所, 超市, 商店, 餐厅, 餐廳, 酒店, 药房, 商事, 工業, 製作所, 書店, 薬局, ストア, マート, クリニック',
};

export const STREET_WORDS: Vocabulary = {
  en: 'street, st, road, rd, avenue, ave, boulevard, blvd, drive, lane, ln, way, court, place, plaza, square, parkway, pkwy, highway, hwy, terrace, suite, ste, floor, level, room, unit, lot, building, bldg, hall, mall, shopping centre, shopping center, retail park, p o box, mail stop',
  europe:
    '*strasse, *straße, *strabe, *str., *weg, *platz, *allee, *gasse, *straat, *gatan, rue, chemin, quai, calle, avenida, paseo, camino, rua, via, viale, piazza, corso, ul., cad., sok., mah.',
  asia: 'jalan, jln, jl., lorong, taman, persiaran, lebuh, bandar, nagar, marg',
  cjk: '地址, 住所, 〒, 丁目, 路, 街, 号, 號, 区, 區',
};
