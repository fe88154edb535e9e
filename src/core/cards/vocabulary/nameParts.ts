import type { Vocabulary } from '../../text/vocabulary';

// Terms are written without full stops.

export const HONORIFICS: Vocabulary = {
  en: 'mr, mrs, ms, mx, miss, dr, prof, professor, sir, dame, rev, hon, capt, lt, col, maj, sgt, atty, engr',
  de: 'dipl, ing, dipl-ing, dr-ing, dipl-kfm, dipl-inf, mag, med, dent, rer, nat, habil, univ-prof',
  other: 'ir, drs, mme, avv, dott, dottssa, arch, arq, lic, dra, mgr, inż, av, doç, uzm',
};

export const GENERATION_SUFFIXES: Vocabulary = { en: 'jr, sr, ii, iii, iv' };

export const CREDENTIALS: Vocabulary = {
  degree:
    'phd, dphil, edd, psyd, scd, dsc, deng, mba, emba, msc, bsc, ms, ma, ba, bs, mfa, mph, mpa, msw, mls, meng, beng, mphil, med, hons',
  health:
    'md, do, dds, dmd, dvm, od, dc, dpt, pt, rn, bsn, msn, np, pa-c, rd, rph, pharmd, mbbs, bds, frcs, frcp, mrcp, mrcgp, mrcvs, facs, facp, facc, faap, lcsw, lmft, mft, lmt, lac',
  profession:
    'esq, jd, llb, llm, qc, kc, cpa, cfa, cfp, clu, chfc, ea, aca, acca, fca, pe, peng, ceng, pmp, aia, riba, mrics, leed, ap, cissp, crs, gri, abr, sphr, phr, obe, mbe, cbe, frs',
};

export const SURNAME_PARTICLES: Vocabulary = {
  all: 'van, von, der, den, de, del, della, di, da, das, dos, du, la, le, ten, ter, zu, bin, binti, ben, al, el, y',
};
