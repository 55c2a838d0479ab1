import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { endings, titles } from '../wording/english/abbreviations';
import { states } from '../wording/english/states';

const everywhere = 'dr prof mr mrs st vs';

/**
 * Abbreviations that lead into a name or a noun, so a capital after them starts no sentence. Single letters and
 * forms with an inner full stop are recognised by their shape and need no entry.
 */
const leading: Partial<Record<Language, string>> = {
  cs: 'např tzv tj resp mj popř příp sv ing mgr mudr judr phdr rndr bc doc ul nám zn čl str odst př gen kpt tis mil mld',
  da: 'hr fr frk ca jf inkl ekskl evt pga vedr skt kl nr dvs hhv ifm iflg fx adm chr gl pr stk',
  de: 'bzw ca vgl sog ggf evtl inkl exkl zzgl bzgl bspw insb gem lt hr fr nr abs abb bd dipl ing med hl geb mio mrd tel max mind str dt engl ehem co',
  el: 'κκ αρ σελ βλ δρ αγ καθ εκατ δισ δηλ οδ λεωφ τηλ αλ γρ δημ κων χρ ευ αντ',
  en: `${[...titles.keys()].join(' ')} messrs mx cf viz e.g i.e`,
  es: 'sr sra srta sres dra dña lic ing arq gral av avda sta sto pág núm ej aprox ee ud uds',
  fi: 'esim mm ns ks vrt nk ko ao em os klo prof tri toim',
  fr: 'mm mme mlle me mgr pr ste av bd cf ex env chap vol éd',
  hi: 'डॉ डा प्रो श्री पं स्व मो रु',
  hu: 'pl ill kb ún vö ifj id özv szt kft zrt bt ld',
  id: 'bpk sdr ir drs dra hj kh jl no kec kab rp tgl hlm pt moh',
  is: 'sr hr kl nr sbr skv bls hv hæstv',
  it: 'sig sigg dott avv ing arch on sen mons geom rag pag cfr es',
  nl: 'dhr mevr mw ir ing drs ds bijv bv ca nr resp zgn incl excl blz ong',
  no: 'hr fr ca jf jfr inkl ekskl evt pga kl nr dvs hhv iflg adm pr',
  pl: 'np tzw tj tzn m.in ul al pl św ks inż mgr hab gen płk im ok godz nr woj ds red por zob ang tys mln mld',
  pt: 'sr sra srs dra profa eng av sto sta exmo exma pág ex dep gen pe',
  ro: 'dl dna dra ing str bd nr sf jud ex pr conf lect gen alin',
  ru: 'ул им св проф акад ген тов см ср напр пос пер стр рис дж англ лат',
  sk: 'napr tzv resp príp sv ing mgr mudr judr phdr rndr bc doc ul nám čl str ods tis mil mld',
  sv: 'ca jfr inkl exkl resp kl nr dvs pga enl tel kap',
  tr: 'doç yrd av sn op uzm öğr gör müh bkz örn cad sok mah no hz',
  uk: 'вул ім св проф акад ген див напр просп пров смт дж арх англ лат',
  vi: 'tp ts ths gs pgs bs ks tt',
};

const leadingIn = remember(
  (language: Language) => new Set(`${everywhere} ${leading[language] ?? ''}`.trim().toLowerCase().split(' ')),
);

export function leadsIntoName(word: string, language: Language): boolean {
  // English titles are capitalised, and "rep", "gen" and "ft" can end a sentence.
  if (language === 'en' && titles.has(word.charAt(0).toUpperCase() + word.slice(1))) return titles.has(word);
  return leadingIn(language).has(word.toLowerCase());
}

/** Abbreviations, in any of the languages, that a number follows: months, "no.", "vol.", "art.". */
export const leadsIntoNumber =
  /^(?:jan|febr?|mar|apr|ju[nl]|aug|sept?|o[ck]t|nov|de[cs]|dez|nos?|nr|pp|pg|vol|ch|fig|ep|art|sec|ca|ext|est|approx|tel|tlf|puh|tab|obr|pag|mgr|dags|szept|rs|kr|ст)$/i;

/** Initials, "U.S." and "Inc." end a sentence only now and then. */
export function mayEndSentence(word: string, language: Language): boolean {
  if (/^(?:\p{L}{1,3}\.)+\p{L}{1,3}$/u.test(word) && /(?:^|\.)\p{L}(?:\.|$)/u.test(word)) return true;
  if (/^[\p{Lu}\p{Ll}\p{sc=Arabic}]$/u.test(word)) return true;
  return (
    language === 'en' && (endings.has(word) || (states.has(word) && /[a-z]/.test(word)) || /^(?:Co|al)$/.test(word))
  );
}

/** English text that ends in a single letter which is no initial: "so do I", "vitamin C". */
export const letterAsWord =
  /(?:\b[a-z]+ [IX]|\b(?:[Vv]itamin|[Pp]lan|[Tt]ype|[Hh]epatitis|[Gg]roup|Series?|Model|Gen|War) [A-Z])$/;

/** Words that begin English sentences and are no part of names. */
export const commonOpener =
  /^(?:The|An?|It|Its|He|She|They|We|I|You|His|Her|Their|Our|My|This|That|These|Those|There|Then|But|And|So|Yet|In|On|At|As|If|For|When|While|What|Why|How|After|However|Some|Many|Now)\b(?![.-])/;
