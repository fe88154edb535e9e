import type { Vocabulary } from '../../text/vocabulary';

/** A number takes the first kind whose term its label contains, so "Tel/Fax" is a phone. */
export const NUMBER_LABELS = {
  direct: { all: 'direct, dir, did, ddi, d, durchwahl, directo, 直通, 直线, 專線' },
  mobile: {
    all: 'mobile, mobil, mob, cell, cellular, cellphone, cel, celular, m, c, h/p, gsm, handy, portable, móvil, whatsapp, 手机, 手 機, 携帯, 行動, 휴대',
  },
  phone: {
    all: 'tel, telf, telephone, telefon, telefono, telefone, telefoon, phone, ph, p, t, office, off, o, work, w, voice, v, bus, fon, call, тел, 电 话, 電 話, 전화',
  },
  secondary: {
    all: 'main, toll free, hotline, switchboard, home, h, res, lab, assistant, pager, 总机, 代表',
  },
  fax: { all: 'fax, facsimile, fx, f, faks, télécopie*, факс, 传 真, 傳 真, ファックス, 팩스' },
  other: {
    all: 'lic, license, licence, dre, bre, nmls, abn, acn, vat, gst, reg, siret, iva, cnpj, iban, box, zip, qq, 邮编, 統一編號, 統編, 〒',
  },
} satisfies Record<string, Vocabulary>;

export const WEB_LABELS: Vocabulary = {
  all: 'e mail, mail, web, website, url, address, skype, twitter, linkedin, facebook, instagram, wechat, 邮箱, 网址, 地址, 微信',
};

/** These domains say nothing about the holder's company. */
export const SHARED_DOMAINS: Vocabulary = {
  social:
    'linkedin, facebook, twitter, instagram, youtube, github, behance, etsy, wordpress, blogspot',
  mail: 'gmail, googlemail, yahoo, ymail, hotmail, outlook, live, msn, aol, icloud, me, mac, mail, email, proton, protonmail, gmx, web, t-online, orange, wanadoo, free, libero, yandex, comcast, sbcglobal, att, verizon, earthlink, pacbell, btinternet, bigpond, rediffmail, qq, 163, 126, sina, foxmail, hinet, naver, hanmail, ieee, acm',
};

/** The parts of a domain that follow its owner's name, besides two-letter country codes. */
export const DOMAIN_SUFFIXES = ['com', 'org', 'net', 'edu', 'gov', 'info', 'biz'];
