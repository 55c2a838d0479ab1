import { anyOf } from './anyOf';
import { joining } from './barrierPhrases';

/** How a page that stands in place of an article is worded. Every pattern is matched against lower-case text. */
export interface WallWording {
  subject: RegExp;
  heading: RegExp;
  /** The label of the button that lets the reader through. */
  control: RegExp;
}

const tracking = anyOf`
  cookie, consent, privacy, personal (?:data|information), your data, (?:our|\d+) (?:\w+ )?(?:partners|vendors), personali[sz]ed, legitimate interest, (?:your|a) device, tracking, similar technolog,
  einwillig, zustimm, datenschutz, personenbezogen, personalisiert, widerruf, (?:unsere|\d+) partner, données personnelles, partenaires, confidentialité, personnalisé, votre (?:appareil|terminal),
  datos personales, dados pessoais, privacidad, personalizad, nuestros socios, parceiros, dati personali, consenso, personalizzat, toestemming, persoonsgegevens, gepersonaliseerd,
  samty[ck]k, personuppgift, personop+lysning, eväste, suostumu, henkilötie, zgod[aęy], dan(?:e|ych) osobow, s[oú]u?hlas, osobn\S+ údaj, süti, hozzájárul, consimțământ, çerez, kişisel veri,
  vafrakök, соглас, персональн, згод, συγκατάθεσ, ملفات تعريف الارتباط, कुकी, 隐私, 同意, 个人信息, 個人情報, クッキー, 쿠키, 개인정보
`;

const consentHeading = anyOf`
  before you (?:continue|go on|read), we (?:value|respect|care about) your privacy, (?:your |manage )?(?:privacy|cookie|consent|data)s?(?: (?:choices?|settings|preferences|consent|notice|matters))?$, your privacy,
  bevor (?:sie|du), ihre privatsphäre, datenschutz-?einstellungen, avant d(?:e continuer|['’]accéder), votre vie privée, antes de (?:continuar|ir), prima di continuare, voordat (?:je|u), innan du, før du, zanim
`;

const agreeing = anyOf`
  accept, agree, allow, reject, decline, refuse, consent, akzeptier, zustimm, einverstanden, ablehn, acept, rechaz, aceit, accett, accepteer, akkoord, godkänn, godta, hyväksy, akceptuj, zgadzam, s[oú]u?hlasím,
  elfogad, kabul, setuju, samþykk, đồng ý, принять, соглас, прийняти, αποδοχή, موافق, स्वीकार, 同意, 接受, 동의
`;

const terms = anyOf`
  cancel, (?:per|a|every|first) (?:month|year|week), monthly, yearly, annual, unlimited, (?:full|digital) access, billed, renews, password, your account, every (?:story|article), archive,
  kündbar, monatlich, pro monat, passwort, sans engagement, par mois, mot de passe, al mes, contraseña, por mês, senha, per maand, wachtwoord, пароль, 密码, パスワード, 비밀번호
`;

const joiningHeading = anyOf`
  (?:choose|pick|select|find|compare) (?:\S+ ){0,2}(?:plan|subscription|membership|offer|package), subscribe\b, subscriptions?(?: (?:plans|offers|options|required))?$, membership$, (?:plans and )?pricing$,
  become an? (?:\w+ )?(?:member|subscriber|supporter), (?:get |unlock )?(?:unlimited|full) (?:digital )?access, join (?:us|now|today), (?:please )?(?:sign|log) ?(?:in|up)\b, create (?:an|your|a free) account, register\b,
  anmelden$, (?:jetzt )?abonn, s['’]abonner, (?:se )?conne(?:xion|cter)$, suscríb, inicia[r]? sesión, assine, abbonati, accedi$, inloggen, prenumerera, logg?a? inn?$, zaloguj, подписка$, вход$, 登录$, ログイン$, 로그인$
`;

const buying = anyOf`start, choose, select, continue, buy, try, get, join, monthly, yearly, annual`;

function wording(subject: string, heading: string, control: string): WallWording {
  return {
    subject: new RegExp(subject, 'gu'),
    heading: new RegExp(`^${heading}`, 'u'),
    control: new RegExp(control, 'u'),
  };
}

export const consentWall = wording(tracking, consentHeading, agreeing);
export const joiningWall = wording(`${joining}|${terms}`, joiningHeading, String.raw`${joining}|^${buying}\b`);
