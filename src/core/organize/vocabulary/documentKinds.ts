import type { Vocabulary } from '../../text/vocabulary';
import type { DocumentKind } from '../types';

interface KindVocabulary {
  /** What such a paper calls itself. */
  headings: Vocabulary;
  /** Words that are typical of its body. */
  clues: Vocabulary;
}

/** On equal scores the earlier kind wins, so specific kinds come before general ones. */
export const DOCUMENT_KINDS: Record<DocumentKind, KindVocabulary> = {
  passport: {
    headings: {
      all: 'passport, reisepass, passeport, pasaporte, passaporto, passaporte, paspoort, paszport, pasaport, паспорт, 护照, 護照, 旅券',
    },
    clues: { all: 'p<, nationality, place of birth, date of expiry' },
  },
  drivingLicense: {
    headings: {
      en: "driving licence, driver licen*, driver's licen*, drivers licen*",
      other:
        'führerschein, permis de conduire, permiso de conducción, licencia de conducir, patente di guida, carta de condução, carteira nacional de habilitação, rijbewijs, prawo jazdy, sürücü belgesi, körkort, 驾驶证, 駕駛執照, 運転免許',
    },
    clues: { all: 'class, restrictions, endorsements, dob, 4a, 4b' },
  },
  residencePermit: {
    headings: {
      en: 'residence permit, residence card, permanent resident',
      other:
        'aufenthaltstitel, titre de séjour, permiso de residencia, permesso di soggiorno, título de residência, verblijfstitel, karta pobytu, ikamet izni, 居留, 在留カード',
    },
    clues: { all: 'type of permit, nationality, valid until, remarks' },
  },
  identityCard: {
    headings: {
      en: 'identity card, identification card, id card',
      other:
        "personalausweis, identitätskarte, carte nationale d'identité, carte d'identité, documento nacional de identidad, cédula, carta d'identità, carta di identità, cartão de cidadão, identiteitskaart, dowód osobisty, kimlik kartı, 居民身份证, 身分證, 個人番号カード",
    },
    clues: { all: 'surname, given names, nationality, date of expiry' },
  },
  payslip: {
    headings: {
      en: 'pay slip, pay stub, pay advice, pay statement, wage slip, salary slip, earnings statement',
      other:
        'gehaltsabrechnung, lohnabrechnung, entgeltabrechnung, verdienstabrechnung, bulletin de paie, bulletin de salaire, fiche de paie, nómina, recibo de sueldo, busta paga, cedolino, holerite, recibo de vencimento, loonstrook, salarisspecificatie, odcinek wypłaty, bordro*, 工资单, 工资条, 薪資單, 給与明細',
    },
    clues: {
      en: 'gross pay, net pay, basic pay, pay date, pay period, deductions, overtime, year to date, ytd, employee',
      other:
        'steuerklasse, lohnsteuer, auszahlungsbetrag, salaire brut, cotisations, devengos, deducciones, salario base, retribuzione, nettoloon, 基本工资, 实发, 基本給, 控除',
    },
  },
  statement: {
    headings: {
      en: 'statement, bank statement, account statement, statement of account, card statement',
      other:
        'kontoauszug, relevé de compte, extrait de compte, extracto, estado de cuenta, estratto conto, extrato, rekeningafschrift, wyciąg, hesap özeti, 对账单, 對帳單, 交易明细, 取引明細, 利用明細',
    },
    clues: {
      en: 'opening balance, closing balance, beginning balance, ending balance, brought forward, paid in, paid out, withdrawals, deposits, minimum payment, bank',
      other: 'kontostand, buchungstag, saldo, solde, movimientos, movimenti, bakiye, 余额, 残高',
    },
  },
  lease: {
    headings: {
      en: 'lease, lease agreement, tenancy agreement, rental agreement, rental contract',
      other:
        '*mietvertrag, contrat de location, contrat de bail, contrato de arrendamiento, contrato de alquiler, contratto di locazione, contrato de arrendamento, contrato de locação, huurovereenkomst, umowa najmu, kira sözleşmesi, 租赁合同, 租賃契約, 賃貸借契約',
    },
    clues: {
      en: 'landlord, tenant, lessor, lessee, rent, deposit, premises',
      other:
        'vermieter, mieter, kaution, bailleur, locataire, loyer, arrendador, arrendatario, locatore, conduttore, verhuurder, huurder, najemca, kiracı, 出租方, 承租, 租金, 賃料',
    },
  },
  tax: {
    headings: {
      en: 'tax return, tax assessment, tax calculation, tax statement, tax notice, tax code notice, notice of assessment, self assessment, council tax, property tax, p60, p45, form 1040, w-2, form 1099',
      other:
        "*steuerbescheid, *steuererklärung, lohnsteuerbescheinigung, avis d'impôt, avis d'imposition, déclaration des revenus, declaración de la renta, dichiarazione dei redditi, imposto de renda, belastingaanslag, zeznanie podatkowe, vergi beyannamesi, 完税证明, 纳税记录, 確定申告, 源泉徴収票, 納税通知",
    },
    clues: {
      en: 'tax year, taxable income, income tax, taxpayer, personal allowance, hmrc, hm revenue, internal revenue, irs',
      other:
        'finanzamt, einkommensteuer, finances publiques, revenu fiscal, agencia tributaria, contribuyente, agenzia delle entrate, belastingdienst, 税务局, 所得税, 税務署',
    },
  },
  medical: {
    headings: {
      en: 'prescription, medical report, medical record, medical certificate, discharge summary, lab results, lab report, laboratory report, test results, referral, vaccination, immunization, fit note, visit summary',
      other:
        'arztbrief, *befund, arbeitsunfähigkeit*, ordonnance, certificat médical, receta médica, informe médico, referto, ricetta medica, atestado médico, recepta, reçete, 处方, 病历, 检验报告, 診断書, 処方箋',
    },
    clues: {
      en: 'patient, diagnosis, treatment, dosage, tablets, mg, physician, doctor, hospital, clinic, blood, nhs, medical',
      other:
        'diagnose, arzt, médecin, paciente, diagnóstico, paziente, pacjent, hasta adı, 患者, 诊断, 医院, 医師',
    },
  },
  insurance: {
    headings: {
      en: 'insurance policy, policy schedule, certificate of insurance, insurance certificate, renewal notice',
      other:
        "versicherungsschein, attestation d'assurance, police d'assurance, póliza, polizza, apólice, polisblad, polisa, poliçesi, 保险单, 保險單, 保険証券",
    },
    clues: {
      all: 'insurance, policy number, policyholder, insured, premium, coverage, excess, deductible, versicherungsnehmer, assuré, asegurado, 被保险人, 保険料',
    },
  },
  bill: {
    headings: {
      en: 'your bill, electricity bill, energy bill, gas bill, water bill, phone bill, mobile bill, broadband bill, utility bill, billing statement',
      other:
        'stromrechnung, jahresabrechnung, nebenkostenabrechnung, bolletta, 电费, 水费, 電気料金, 水道料金',
    },
    clues: {
      all: 'kwh, meter reading*, tariff, standing charge, billing period, bill date, zählerstand, consommation, consumo',
    },
  },
  invoice: {
    headings: {
      all: 'invoice, rechnung, facture, factura, fattura, fatura, factuur, faktura, счёт, 发票, 發票, 請求書',
    },
    clues: {
      en: 'bill to, billed to, due date, amount due, total due, payment terms, unit price',
      other:
        "rechnungsnummer, rechnungsdatum, rechnungsbetrag, total ttc, date d'échéance, base imponible, imponibile, 价税合计, 請求金額",
    },
  },
  receipt: {
    headings: {
      all: 'receipt, quittung, kassenbon, ticket de caisse, reçu, recibo, scontrino, ricevuta, kassabon, paragon, makbuz, 收据, 收據, 領収, レシート',
    },
    clues: { all: 'cash, change, cashier, subtotal, rückgeld, espèces, efectivo, 找零, お釣' },
  },
  ticket: {
    headings: {
      all: "boarding pass, e ticket, itinerary, booking confirmation, bordkarte, fahrkarte, buchungsbestätigung, carte d'embarquement, tarjeta de embarque, biglietto, 登机牌, 行程单, 搭乗券",
    },
    clues: {
      all: 'passenger, flight, gate, seat, departure, arrival, check in, booking reference',
    },
  },
  contract: {
    headings: {
      all: 'contract, agreement, *vertrag, vereinbarung, contrat, contrato, contratto, *overeenkomst, umowa, sözleşme*, 合同, 协议, 契約書',
    },
    clues: {
      all: 'parties, hereby, whereas, termination, governing law, employer, kündigung, cláusula, 甲方, 乙方',
    },
  },
  certificate: {
    headings: {
      all: 'certificate, diploma, transcript, *urkunde, *zeugnis, *bescheinigung, certificat, attestation, diplôme, certificado, certificato, certidão, zaświadczenie, sertifika, 证书, 證書, 証明書',
    },
    clues: { all: 'certify, certifies, awarded, successfully completed, registrar' },
  },
  letter: {
    headings: {
      all: 'dear, to whom it may concern, sehr geehrte*, madame monsieur, estimado, estimada, gentile, prezado, prezada, geachte, szanown*, sayın, 尊敬的, 拝啓',
    },
    clues: {
      all: 'yours sincerely, yours faithfully, kind regards, cordialement, atentamente, 敬具',
    },
  },
};
