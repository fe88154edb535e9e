import type { Vocabulary } from '../text/vocabulary';

/** What the amount on a row stands for. A row takes the first kind whose term it contains. */
export const AMOUNT_LABELS = {
  count: {
    en: 'total qty, total quantity, total ite*, items sold, item count, points',
    other: "anzahl, nombre d'articles, artículos, 数量, 件数, 点数",
  },
  subtotal: {
    en: 'sub total, sub tot, excl*, before tax, before gst, before vat, taxable',
    other:
      'zwischensumme, netto, sous total, total ht, base imponible, subtotale, imponibile, subtotaal, ara toplam, 小计, 小計, 対象',
  },
  finalTotal: {
    en: 'grand total, amount due, total due, balance due, to pay, total payable, amount payable, amt payable, net total, nett total, net amount, net amt, final total, rounded total, total rounded, after rounding, after adj*, amount to be paid',
    other:
      'zu zahlen, endbetrag, gesamtbetrag, à payer, total ttc, a pagar, totale complessivo, da pagare, te betalen, att betala, do zapłaty, genel toplam, jumlah besar, к оплате, 实付, 實付, 应付, 應付, 应收, 總計, 总计, お会計, 결제금액',
  },
  inclusiveTotal: {
    en: 'total inc*, sales inc*, sale inc*, amount inc*, amt inc*, paid inc*, total with, inclusive of',
    other: 'summe inkl, gesamt inkl, total iva incluido, 税込合計',
  },
  rounding: {
    en: 'round*, rnd, adj*',
    other: 'rundung, arrondi, redondeo, arrotondamento, afronding, 抹零',
  },
  change: {
    en: 'change',
    other:
      'rückgeld, zurück, rendu, monnaie, cambio, vuelto, resto, troco, wisselgeld, reszta, para üstü, baki, kembali*, сдача, 找零, 找续, 釣, おつり, 거스름',
  },
  discount: {
    en: 'disc*, saving*, saved, coupon*, voucher*',
    other:
      'rabatt, remise, descuento, sconto, desconto, korting, indirim, diskaun, скидка, 优惠, 折扣, 値引, 割引',
  },
  surcharge: {
    en: 'tax, taxes, gst, vat, hst, pst, sst, cgst, sgst, tip, gratuity, service, svc',
    other:
      'mwst, ust, tva, iva, btw, moms, ptu, kdv, topkdv, ppn, ндс, trinkgeld, pourboire, propina, 税, 稅, 부가세',
  },
  cash: {
    en: 'cash, tender*, received, paid, payment',
    other:
      'bar, gegeben, espèces, efectivo, entregado, contant*, dinheiro, kontant, gotówka, nakit, tunai, наличны*, 现金, 現金, 实收, 預, 현금',
  },
  card: {
    en: 'visa, master*, amex, discover, maestro, debit, credit, card, contactless, eftpos',
    other:
      '*karte, kartenzahlung, girocard, carte, cb, tarjeta, carta, bancomat, cartão, karta, kredi, 微信, 支付宝, クレジット, 카드',
  },
  total: {
    en: '*total*, tot, ttl, amount, amt, balance, nett',
    other:
      'summe, gesamt*, betrag, montant, importe, importo, totaal, summa, suma, razem, celkem, összesen, yhteensä, toplam, jumlah, итог*, 合计, 合 計, 总额, 金额, 합계',
  },
} satisfies Record<string, Vocabulary>;

export const TAX_TABLE_HEADINGS: Vocabulary = {
  en: 'gst summary, tax summary, vat summary, gst analysis, vat analysis, tax analysis, vat breakdown, tax code',
};

export const DATE_LABELS: Vocabulary = {
  all: 'date, dated, *datum, fecha, data, dato, tarih, tarikh, tanggal, дата, 日期, 时间, 時間, 日付, 日時, 発行日, 일시',
};

/** Labels of dates other than the one on which a paper was issued. */
export const OTHER_DATE_LABELS: Vocabulary = {
  en: 'exp, expir*, valid*, until, till, before, due, return*, exchange, redeem, promo*, warranty, effective, since, birth, born, dob',
  other:
    'gültig, fällig*, geb*, valable, échéance, naissance, né le, née le, caduc*, vencim*, nacimiento, scadenza, nascita, nascimento, 有效, 有効, 期限, 出生, 生年月日',
};

/** Text at the top of a receipt that is not the merchant's name. */
export const HEADER_WORDS: Vocabulary = {
  en: 'receipt, invoice, tax, bill, cash, cashier, copy, duplicate, reprint, order, table, welcome, thank*, please, goods sold, for shopping, customer, guest check, tel, phone, fax, gst, vat, reg, date, manager, posted, paid',
  other:
    'rechnung, quittung, kassenbon, *beleg, willkommen, danke, ticket, facture, bienvenue, merci, factura, recibo, gracias, scontrino, documento commerciale, cupom fiscal, resit, 收据, 发票, 發票, 小票, 欢迎, 歡迎, 領収, レシート, ありがとう, 영수증',
};

/** Phrases that directly precede the merchant's name. */
export const GREETINGS: Vocabulary = {
  en: 'welcome to, thank you for shopping at, thanks for shopping at, thank you for shopping with, thank you for choosing, thank you for visiting, thank you for dining at, owned by, operated by',
  other:
    'willkommen bei, bienvenue chez, bienvenue à, bienvenido a, bienvenidos a, benvenuti da, bem vindo ao, welkom bij, 欢迎光临, 歡迎光臨',
};
