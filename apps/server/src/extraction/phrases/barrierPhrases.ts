import { anyOf } from './anyOf';

// What a page says when it withholds the article. Every pattern here is matched against lower-case text.

export const joining = anyOf`
  subscri, sign (?:in|up), log ?in, regist, (?:a|for) members?, membership, (?:an|free) account, free trial, join (?:now|us|today), upgrade, premium, abo\b, abonn, anmeld, suscr, assin, abbona,
  prenum, logga? in, tila[au], předplat, predplat, előfizet, abonea?z?, áskri, langganan, đăng (?:ký|nhập), подпи[сш], передплат, підпи[сш],
  συνδρομ, اشترك, सब्सक्राइब, सदस्य, 订阅, 訂閱, 会员, 付费, 登录, 会員, 有料, ログイン, 구독, 로그인
`;

const readingOn = anyOf`
  (?:continue|keep) reading, to (?:continue|read on)\b(?! \w), (?:full|whole|entire|complete|rest of th(?:e|is)) (?:story|article|post|piece),
  (?:unlock|read) this (?:story|article|post), weiter(?:zu)?lesen, (?:ganzen|vollständigen) artikel, lire la suite, (?:poursuivre|continuer) (?:la|votre) lecture,
  (?:seguir|sigue|continuar) le(?:ye)?ndo, continuar a ler, continua(?:re)? a leggere, verder (?:te )?lezen, lees verder,
  l[äæe]s[ae]? (?:vidare|videre|hel[ae]), fortsätta? läsa, lukeaksesi, jatka\S* lukemista, czyta[ćj] dalej, dočíst, dočítať, pokrač\S+ ve? č\S+,
  tovább ?olvas, citi (?:în continuare|tot), lesa áfram, okumaya devam, lanjut\S* membaca, đọc tiếp, продолжить чтение, читать (?:дальше|полностью),
  дочитат, читати далі, συνέχεια, لمتابعة القراءة, आगे पढ़, 继续阅读, 繼續閱讀, 阅读全文, 続きを, 계속 읽
`;

const reserved = anyOf`
  (?:article|story|post|content) is (?:\w+ ){0,3}(?:for|to) (?:\w+ ){0,2}(?:subscribers|members), ^(?:for )?(?:subscriber|member)s?[ -]only,
  want (?:to read )?the (?:rest of this|full) (?:story|article)\?, reached (?:your|the) [^.]{0,20}(?:(?:article|story|reading) limit|limit of [^.]{0,20}(?:articles|stories)), (?:read|used) (?:all )?your [^.]{0,20}free (?:articles|stories),
  (?:nur|exklusiv) für abonnent, réservée? (?:aux|à nos) abonnés, (?:exclusivo|s[oó]lo) para (?:suscriptores|assinantes),
  riservat[oa] agli abbonati, (?:alleen|exclusief) voor abonnees, (?:kun for|forbeholdt) abonnenter, för prenumeranter, vain tilaajille,
  dla (?:prenumeratorów|subskrybentów), pr[oe] p[řr]edplatite, только (?:для )?подписчик, khusus pelanggan, 会員限定, 有料記事, 仅限(?:会员|订阅)
`;

const challenge = anyOf`
  (?:verify|verifying|confirm|prove|make sure|check) (?:that )?you(?: are|['’]re) (?:not )?(?:an? )?(?:human|robot|bot|real), are you an? (?:robot|human|bot),
  (?:checking|verifying) (?:your browser|your connection|if the site), (?:unusual|automated|suspicious) (?:traffic|activity|requests|access|queries),
  (?:enable|turn on) (?:(?:javascript|js) and|cookies), (?:complete|solve) (?:the|this) (?:\w+ )?(?:captcha|check|challenge|puzzle), press (?:and|&) hold,
  (?:you have|request has|access has) been (?:blocked|denied), think you (?:are|were) a bot, (?:ray|request|reference|incident) id, security (?:service|check),
  kein (?:roboter|bot), ein mensch s?[ib], browser wird (?:über|ge)prüft, (?:ungewöhnlich|automatisiert)\S* (?:datenverkehr|anfragen|zugriff),
  pas un robot, êtes (?:bien )?(?:un )?(?:être )?humain, trafic (?:inhabituel|automatisé), no (?:eres|es) un robot, (?:eres|es|é) (?:u[nm] )?(?:ser )?humano,
  não é um robô, non (?:sei|essere) un robot, sei (?:un essere )?umano, geen robot, een mens bent, (?:inte|ikke) [äe]r en robot, nie jesteś robotem,
  не робот, вы человек, bukan robot, robot olmadığ, 不是机器人, 人机验证, 是真人, ロボットでは, 人間であること, 로봇이 아, لست روبوت
`;

const challengeTitle = anyOf`
  just a moment, one moment, please wait, attention required, access (?:to this page has been )?denied, (?:security|browser|bot|robot) check,
  (?:human |security )?verification(?: required)?, captcha, are you (?:a )?(?:robot|human), pardon our interruption, checking your browser, one more step,
  (?:nur )?einen moment, sicherheits(?:über)?prüfung, zugriff verweigert, un instant, vérification, u[nm] momento, verificación, 安全验证
`;

export const paywallPrompt = new RegExp(
  `${joining}[^.!…]{0,80}${readingOn}|${readingOn}[^.…]{0,60}${joining}|${reserved}`,
  'u',
);
export const joiningOffer = new RegExp(joining, 'u');
export const challengeWording = new RegExp(challenge, 'gu');
export const challengeHeading = new RegExp(String.raw`^${challengeTitle}\P{L}*$`, 'u');
