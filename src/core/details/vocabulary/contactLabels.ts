import type { Vocabulary } from '../../text/vocabulary';

export const ADDRESS_LABELS: Vocabulary = {
  en: `address, addresses, addr, home address, residence address, residential address,
    permanent address, place of residence, residence, domicile`,
  de: 'anschrift, adresse, wohnort, wohnsitz, wohnanschrift, wohnhaft',
  fr: 'demeurant, domiciliée',
  es: 'dirección, domicilio',
  pt: 'endereço, morada, residência',
  it: 'indirizzo, indirizzo di residenza, residenza',
  nl: 'adres, woonplaats',
  nordic: 'adress, osoite, bopæl',
  pl: 'adres zameldowania, adres zamieszkania',
  cs: 'adresa, trvalý pobyt, bydliště',
  hr: 'prebivalište',
  hu: 'lakcím, lakóhely',
  ro: 'domiciliu',
  tr: 'adresi, ikametgah, yerleşim yeri',
  el: 'διεύθυνση',
  ru: 'адрес, место жительства',
  southeastAsian: 'alamat, địa chỉ, nơi thường trú',
  hi: 'पता',
  ar: 'العنوان',
  zh: '住址, 地址, 居留地址, 戶籍地址',
  ja: '住所, 住居地, 本籍',
  ko: '주소',
};

/** The fields of a form that asks for an address in parts. They count only before a colon. */
export const ADDRESS_PART_LABELS: Vocabulary = {
  en: 'street, city, town, suburb, village, postcode, post code, postal code, zip, zip code, pincode',
  de: 'straße, strasse, hausnummer, plz, postleitzahl',
  fr: 'rue, ville, code postal',
  es: 'calle, colonia, ciudad, localidad, población, código postal',
  pt: 'rua, bairro, cidade, cep',
  it: 'città, località',
  nl: 'straat, huisnummer',
  pl: 'ulica, miejscowość, kod pocztowy',
  tr: 'mahalle, ilçe, posta kodu',
};

/** Phrases that introduce an address in a sentence, or over a name and its address. */
export const ADDRESS_CONTEXT_LABELS: Vocabulary = {
  residence: `live at, live in, live on, lives at, lives in, lives on, lived at, lived in, lived on,
    living at, living in, reside, resides, residing, staying at, moved to, moving to, located,
    situated, premises, property at`,
  delivery: `bill to, billed to, ship to, shipped to, sold to, deliver to, delivered to, send to,
    send it to, sent to, mail to, mailed to, return to, remit to, service to`,
  de: 'wohne, wohnt, wohnen, verbrauchsstelle, lieferstelle, lieferadresse, mietobjekt',
  fr: "habite, j'habite, sis, sise, lieu de consommation",
  es: 'vivo en, vive en, domiciliado, domiciliada, sita en, sito en',
  pt: 'moro na, moro em, mora na, mora em, residente',
  it: 'abito in, abita in, domiciliato, domiciliata',
  nl: 'woon, woont, wonende',
  nordic: 'bor på, bosatt',
  pl: 'mieszkam, zamieszkały, zamieszkała',
};

export const EMAIL_LABELS: Vocabulary = {
  en: 'email, email address',
  de: 'e-mail-adresse',
  fr: 'courriel, adresse e-mail, adresse électronique',
  es: 'correo electrónico',
  tr: 'e-posta, e-posta adresi',
  zh: '邮箱, 郵箱, 电子邮件, 電子郵件, 邮件地址',
};
