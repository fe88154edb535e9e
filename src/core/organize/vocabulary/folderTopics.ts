import type { FolderTopic, ScanKind } from '../types';

export const TOPIC_BY_KIND: Record<ScanKind, FolderTopic> = {
  document: 'documents',
  letter: 'documents',
  id: 'identity',
  passport: 'identity',
  drivingLicense: 'identity',
  residencePermit: 'identity',
  identityCard: 'identity',
  receipt: 'receipts',
  card: 'cards',
  invoice: 'invoices',
  bill: 'invoices',
  payslip: 'payslips',
  statement: 'bank',
  lease: 'housing',
  medical: 'medical',
  tax: 'tax',
  insurance: 'insurance',
  contract: 'contracts',
  certificate: 'certificates',
  ticket: 'travel',
};

const FINANCE = 'financ*, money, accounts, finanzen, finanzas, 财务';

/** Words in the name of a user's own folder that show it is for the topic, or for a broader one. */
export const FOLDER_WORDS: Record<FolderTopic, { specific: string; broader: string }> = {
  documents: {
    specific: 'document*, dokument*, 文件, 文档, 書類',
    broader: 'papers, paperwork, misc*, other, general, unterlagen',
  },
  identity: {
    specific:
      'id, ids, identit*, identidad*, identification, passport*, ausweis*, kimlik*, 证件, 證件, 身分証',
    broader: 'personal, persönlich*',
  },
  receipts: {
    specific:
      'receipt*, beleg*, quittung*, kassenbon*, reçus, recibo*, scontrin*, bonnen, paragon*, fişler, 收据, 小票, 領収, レシート',
    broader:
      'expense*, shopping, purchases, spending, ausgaben, dépenses, gastos, spese, 报销, 経費',
  },
  cards: {
    specific: 'business card*, visitenkarte*, cartes de visite, tarjetas de visita, 名片, 名刺',
    broader: 'cards, contact*, kontakt*, people, network*',
  },
  invoices: {
    specific:
      'invoice*, bill, bills, rechnung*, factur*, fattur*, fatura*, faktur*, 发票, 账单, 請求書',
    broader: `utilities, expense*, ${FINANCE}`,
  },
  payslips: {
    specific:
      'pay, pay slip*, pay stub*, payroll, salary, wages, gehalt*, lohn*, paie, salaire*, nómina*, stipendi*, 工资, 給与',
    broader: `work, job, employment, income, arbeit, travail, trabajo, ${FINANCE}`,
  },
  bank: {
    specific: 'bank*, statement*, konto*, banque, banco, banca, relevé*, 银行, 銀行',
    broader: FINANCE,
  },
  housing: {
    specific:
      'housing, lease*, rent, rental*, tenancy, landlord, miete, logement, alquiler, affitto, 租房, 賃貸',
    broader: 'home, house, flat, apartment, wohnung, maison, casa, piso, contract*',
  },
  medical: {
    specific:
      'medic*, health*, doctor*, gesundheit, arzt, santé, salud, salute, saúde, sağlık, 医疗, 医療, 健康',
    broader: 'hospital, personal',
  },
  tax: {
    specific:
      'tax, taxes, hmrc, irs, steuer*, impôt*, impuesto*, imposto*, tasse, belasting*, podat*, vergi*, 税',
    broader: FINANCE,
  },
  insurance: {
    specific:
      'insurance*, versicherung*, assurance*, seguro*, assicurazion*, verzekering*, 保险, 保険',
    broader: `policies, ${FINANCE}`,
  },
  contracts: {
    specific: 'contract*, agreement*, vertrag*, contrat*, 合同, 契約',
    broader: 'legal',
  },
  certificates: {
    specific: 'certifica*, diploma*, urkunde*, zeugnis*, 证书, 証明書',
    broader: 'education, qualifications, personal',
  },
  travel: {
    specific: 'travel*, tickets, reise*, voyage*, viaje*, viaggi*, 旅行',
    broader: 'trip, trips, holiday*, vacation*, urlaub',
  },
};
