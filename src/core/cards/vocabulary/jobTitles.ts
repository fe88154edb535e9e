import type { Vocabulary } from '../../text/vocabulary';

/** Nouns for a person in a role. */
export const JOB_TITLES: Vocabulary = {
  leadership:
    'ceo, c.e.o, cto, cfo, coo, cio, cmo, vp, v.p, svp, evp, avp, gm, chief, *president, chair, chairman, chairwoman, chairperson, *founder, owner, proprietor, principal, partner, *director, *manager, mgr, head, lead, leader, *officer, *executive, supervisor, superintendent, administrator, secretary, treasurer, controller, member, trustee, entrepreneur, investor, foreman',
  office:
    '*consultant, adviser, advisor, *analyst, *specialist, *coordinator, *assistant, associate, *representative, rep, agent, broker, realtor, planner, strategist, recruiter, buyer, accountant, auditor, actuary, bookkeeper, banker, trader, underwriter, appraiser, estimator, negotiator, liaison, clerk, intern, trainee, expert, evangelist, salesman, salesperson, receptionist, concierge, marketer, freelancer',
  technical:
    '*engineer, *developer, programmer, architect, *scientist, technician, technologist, inventor, surveyor, inspector, operator, tester, scrum master, webmaster, technical staff, pilot',
  academic:
    '*professor, lecturer, reader, instructor, teacher, tutor, dean, provost, chancellor, *researcher, fellow, scholar, postdoc*, candidate, student, librarian, curator, investigator, economist, physicist, chemist, statistician, educator',
  legal:
    'attorney, lawyer, solicitor, barrister, advocate, counsel, counselor, counsellor, paralegal, notary, judge, mediator, commissioner, ambassador, consul, attaché, mayor, councillor, senator, detective, sergeant, lieutenant, captain',
  health:
    'physician, doctor, *surgeon, dentist, *dontist, hygienist, nurse, midwife, practitioner, *therapist, *ologist, *iatrist, *iatrician, pharmacist, optometrist, optician, chiropractor, osteopath, acupuncturist, dietitian, nutritionist, veterinarian, trainer, coach',
  creative:
    '*designer, artist, illustrator, animator, *grapher, producer, editor, *writer, author, journalist, reporter, correspondent, publisher, translator, interpreter, musician, composer, decorator, speaker',
  trades:
    'chef, baker, sommelier, *stylist, barber, beautician, esthetician, electrician, plumber, carpenter, joiner, mechanic, contractor, *maker, gardener, driver, tailor, pastor, minister',
  de: '*geschäftsführer*, *leiter, *leiterin, *leitung, inhaber*, vorstand, *berater*, *ingenieur*, *entwickler*, *anwalt, *anwältin, *arzt, *ärztin, *meister, *meisterin, referent*, mitarbeiter*, prokurist*, architekt, architektin, *kaufmann, *kauffrau, managerin',
  fr: 'directeur, directrice, gérant, gérante, pdg, fondateur, fondatrice, responsable, chargé, chargée, conseiller, conseillère, avocat, avocate, associé, associée, chercheur, chercheuse, professeur, médecin, architecte, développeur, consultante',
  esPt: 'gerente, directora, diretor, diretora, presidente, presidenta, fundador*, jefe, jefa, socio, socia, abogado, abogada, advogado, advogada, ingeniero, ingeniera, engenheiro, engenheira, arquitecto, arquitecta, asesor, asesora, consultor, consultora, analista, coordinador*, coordenador*, ejecutivo, ejecutiva, diseñador*, contador*, profesor*',
  other:
    'direttore, direttrice, amministratore, titolare, responsabile, avvocato, ingegnere, architetto, eigenaar, adviseur, dyrektor, prezes, kierownik, specjalista, müdür*, mühendis, mühendisi, uzmanı, danışmanı, директор, менеджер, инженер',
  zh: '经理, 經理, 总监, 總監, 总裁, 總裁, 董事, 主任, 主管, 主席, 工程师, 工程師, 设计师, 設計師, 律师, 律師, 医师, 醫師, 教授, 研究员, 研究員, 顾问, 顧問, 专员, 專員, 助理, 合伙人, 创始人, 執行長, 执行官, 协理, 協理, 副理, 处长, 處長, 部长, 院长',
  ja: '取締役, 代表, 社長, 会長, 部長, 次長, 課長, 係長, 室長, 所長, 店長, 主査, 主幹, 役員, 担当, 弁護士, 税理士, 講師, マネージャ, エンジニア, デザイナ, ディレクタ, コンサルタント, リーダ',
  ko: '대표, 이사, 부장, 차장, 과장, 대리, 팀장, 교수, 연구원',
};

/** Words that qualify a title, or that stand alone as one: "Senior", "Sales". */
export const JOB_AREAS: Vocabulary = {
  rank: 'senior, junior, vice, deputy, managing, general, regional, area, emeritus, visiting, adjunct, staff',
  area: 'sales, marketing, business development, operations, human resources, customer service, customer success, public relations, support, accounts, account, finance, purchasing, procurement, administration, product, project, program, technical, corporate, r&d, vertrieb, einkauf, ventas, commercial',
  cjk: '副, 总, 總, 高级, 资深, 資深, 首席, 销售, 銷售, 市场, 行銷, 业务, 業務, 产品, 產品, 项目, 專案, 客户, 区域, 财务, 営業',
};

/** A part of an organisation, which is neither a title nor the company. */
export const DEPARTMENT_WORDS: Vocabulary = {
  en: 'department, dept, division, faculty, school of, office of, business unit, team, branch, headquarters, campus',
  other:
    'abteilung, lehrstuhl, fakultät, département, departamento, dipartimento, facultad, 事业部, 事業部, 営業部, 销售部, 市场部, 開発部, 学部, 研究科, 研究室',
};

/** Words of slogans and sentences. */
export const PROSE_WORDS: Vocabulary = {
  en: 'we, our, your, you, us, is, are, it, that, with, by, to, since, est, call, visit, follow, open, hours, appointment, free, quality, serving, specializing, specialising',
};
