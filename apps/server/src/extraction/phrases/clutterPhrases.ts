import { anyOf } from './anyOf';

// The stock wording that sites put around articles. Every pattern here is matched against lower-case text.

const advert = anyOf`
  ads?, advert(?:ise(?:ment)?|ising)?s?, sponsored(?: content| links?)?, paid content, promoted,
  (?:story|article|content) continues (?:below|after).{0,25}, (?:scroll to )?continue reading.{0,20}, scroll to continue.{0,20},
  anzeigen?, werbung, publicité, publicidade?, anuncios?, pubblicità, advertentie, annon[cs]e?, reklam[ae]?, mainos,
  hirdetés, auglýsing, publicitate, iklan, quảng cáo, реклама, διαφήμιση, إعلان, विज्ञापन, 广告, 廣告, 広告,
  スポンサーリンク, 광고, continua (?:após|depois) d?a publicidade
`;

const control = anyOf`
  share(?: (?:this|on|it|via)(?: \w+)?)?, tags, pin it, like this, loading, \d+ min(?:ute)?s? read, \d+ (?:shares?|views),
  (?:click|tap) to (?:enlarge|expand), back to top, (?:artikel )?teilen(?: mit)?, drucken, gefällt mir, partager, compartir,
  compartilh[ae]r?, condividi, delen, udostępnij, поделиться, 分享到?, シェア, 공유하기
`;

const pointer = anyOf`
  (?:read|see|watch) (?:more|also|next), (?:also|must|now)[ -](?:read|see|watch), don['’]t miss, up next,
  (?:related|recommended|trending|popular|more|similar)(?: (?:stor(?:y|ies)|articles?|posts?|news|links?|content|coverage|reading|videos?|for you))?,
  you (?:may|might) (?:also )?(?:like|enjoy|be interested in), most (?:read|popular), further reading, more (?:from|on) [^.:]{1,30},
  (?:lesen sie|lies|siehe) auch, auch (?:lesen|interessant), mehr (?:zum thema|dazu), weiterlesen, lesetipp,
  (?:ähnliche|weitere|verwandte) (?:artikel|beiträge|themen), das könnte (?:sie|dich) auch interessieren,
  (?:[àa] )?(?:lire|voir) (?:aussi|également), sur le même (?:sujet|thème), articles? (?:similaires|liés),
  (?:le[ae]r?|ver) (?:también|más), (?:también )?[tl]e (?:puede|podría) interesar, (?:noticias|artículos|notícias) relacionad[ao]s,
  (?:leia|veja|saiba) (?:também|mais), você (?:também )?pode gostar, vous aimerez aussi, potrebbe interessarti(?: anche)?, dowiedz się więcej, leggi anche, articoli correlati, lees (?:ook|meer), l[äæe]s (?:också|også|mere?|även),
  lue (?:myös|lisää), (?:prze)?(?:czytaj|zobacz) (?:także|też|również|więcej), čtěte také, čítajte (?:tiež|viac), související,
  kapcsolódó(?: cikkek)?, cite[șş]te [șş]i, sjá einnig, baca juga, xem thêm, i̇?lgili haberler, читайте (?:также|також),
  по теме, διαβάστε επίσης, [اإ]قرأ أيض\S*, (?:यह|ये) भी पढ़ें, 相关(?:阅读|文章|新闻), 延伸[阅閱][读讀], 関連記事, あわせて読みたい, 관련 ?기사
`;

const appendix = anyOf`
  (?:\d+ |no |reader )?comments?, \d+ (?:responses?|replies|thoughts)(?: (?:to|on) .*)?, leave an? (?:comment|reply), about the authors?,
  references, footnotes, sources, external links, (?:\d+ |keine )?kommentare?, schreibe einen kommentar, quellen(?:angaben)?,
  (?:press|media) contacts?, pressekontakt, einzelnachweise, weblinks, über (?:den|die) autor(?:in)?, (?:\d+ )?(?:commentaires?|coment[aá]rios?|commenti|reacties|kommentarer|komentarze|комментарии),
  (?:notes et )?références, refer[eê]ncias, przypisy, примечания, 评论, コメント, 参考(?:文献|资料), 參考資料, 脚注, 댓글
`;

const creditRole = anyOf`
  (?:(?:featured?|cover|header|lead|top) )?(?:photo(?:graph)?|image|picture|illustration)s?(?: (?:credit|source))?, cr[ée]dits?(?: photos?)?,
  (?:titel|symbol|beitrags)?(?:fotos?|bild(?:er|quelle|nachweis)?), imagen, imagem, zdjęcie, kuva, фото, 写真, 摄影, 图片来源, 사진,
  source, quelle, fuente, fonte, źródło, источник, 来源, (?:责任)?编辑, 责编,
  tags?, tagged, topics, categor(?:y|ies), filed under, posted in, schlagw[oö]rter?, kategorien?, mots-clés, etiquetas
`;

const appeal = anyOf`
  (?:sign up|subscribe|join|get|receive) [^.]{0,70}(?:newsletter|inbox|mailing list|our channel|podcast),
  follow (?:us|me|him|her|them|@?\S+(?: \S+){0,2}) (?:on (?:twitter|facebook|instagram|x\b|social|telegram|linkedin)|(?:at )?@), (?:click|tap) here,
  (?:download|get) (?:our|the) [^.]{0,25}app\b, share (?:it|this)\b[^.]{0,30}(?:friend|facebook|twitter|below), support (?:our|independent) journalism,
  (?:let us know|tell us) [^.]{0,50}comments, (?:we|this (?:web)?site) uses? cookies(?:\p{P}| (?:to|and|on|so|for (?:ana|adv))),
  (?:jetzt |hier )?(?:abonnieren?|melden? (?:sie sich|dich)) [^.]{0,60}newsletter, folge?[nt]? (?:sie )?uns, wir (?:verwenden|nutzen) cookies,
  (?:abonnez|inscrivez)-vous, suivez-nous, nous utilisons des cookies, suscríb[ae][ts]e, síguenos, siga-nos, (?:utiliz|us)amos cookies,
  iscriviti, seguici, подписывайтесь
`;

const signOff = anyOf`
  ^\(?(?:additional )?(?:reporting|writing|editing|posted) by\b, ^\(?(?:posted|published|(?:last )?updated)(?::| on| at)? [^.]{0,25}\d(?::\d|\P{L}*$),
  contributed (?:reporting|to this (?:report|story|article)), (?:can|may) be (?:reached|contacted) (?:at|by|on),
  (?:contact|e-?mail|reach|write to) [^.]{0,40}\S@\w, (?:this \w+ (?:was )?|^)(?:originally|first) (?:appeared|published) (?:on|in|at|by) \D,
  all rights reserved, alle rechte vorbehalten, tous droits réservés, derechos reservados, affiliate[ -]links?, earn (?:a |an affiliate |a small )?commission,
  ^this entry was posted, ^dieser (?:beitrag|eintrag|artikel) (?:wurde|erschien), ^(?:veröffentlicht|aktualisiert|publié|publicado) (?:am|in|unter|le|dans|el|e[nm])\b,
  ^\(?\w{2,8}(?:/\w{2,8})+\)?$, ^copyright\b, ©, 무단 ?전재
`;

const mailFooter = anyOf`
  ^you(?: are|['’]re| have|['’]ve)? (?:receiv(?:ed|ing)|getting|got) this (?:e-?mail|message|(?:news)?letter|because), ^this (?:e-?mail|message|newsletter) was sent to, ^(?:our )?(?:mailing|postal) address(?: is)?:,
  (?:^|[|·•] |can )(?:update|manage) (?:your )?(?:e-?mail |subscription )?preferences, (?:^|[|·•?] |you can |or )unsubscribe(?: here| at any time| from th\w+ (?:list|e-?mails))?(?:\W*$| [|·•]), view (?:this e-?mail |it )?in (?:your |a )?browser,
  ^(?:sie erhalten|du erhältst) diese[n]? (?:e-mail|newsletter), newsletter ab(?:bestellen|melden), ^vous recevez cet, (?:se|vous) désabonner, ^recibes este, dar[st]e de baja
`;

const embedNotice = anyOf`
  (?:this|the) (?:slideshow|video|content|embed|feature) requires javascript, your browser (?:does not|doesn['’]t) support, ^to (?:view|see|display|watch) this (?:\w+ )?(?:video|content|embed),
  (?:allow|accept|enable|consent)[^.]{0,50} (?:external|third-party|embedded) content, contains content provided by, (?:an dieser stelle|hier) [^.]{0,50}externe[nr]? inhalt,
  externe[nr]? inhalte? [^.]{0,40}(?:anzeigen|angezeigt|laden|aktivier), (?:laden|anzeigen) [^.]{0,30}externe[nr] inhalte, ^externer inhalt, ich bin damit einverstanden\S dass mir, pour afficher ce contenu, para ver este contenido, per visualizzare questo contenuto
`;

const biography = anyOf`
  ^.{5,70} is (?:an?|the|our) [^.]{0,50}(?:writer|reporter|editor|journalist|correspondent|columnist|author|contributor|blogger)\b,
  ^.{5,60} (?:ist|arbeitet|schreibt|lebt) [^.]{0,60}(?:redakteur|journalist|autor|korrespondent|reporter), ^.{5,60} (?:est|es|é|è|is|är|er) (?:\S+ )?(?:journalist|periodista|jornalista|giornalista)
`;

const disclosure = anyOf`
  ^\W*(?:disclaimer|disclosure|editor['’]s note|hinweis|transparenz|anmerkung der redaktion|haftungsausschluss|avertissement|aviso|atenção|penafian|免责声明),
  (?:views|opinions) [^.]{0,30}expressed, (?:informational|educational) purposes only, not (?:constitute|intended as|a substitute for) [^.]{0,40}advice, creative commons,
  ^\W*(?:a version of )?(?:this (?:article|story|post|piece|report|content)|dieser (?:artikel|text|beitrag)|cet article|este (?:artículo|artigo)|questo articolo|dit artikel|artikel ini) (?:was|is|has|may|appear|wurde|ist|stammt|erschien|a été|est|fue|foi|è|verscheen|di),
  maschinelle? übersetz, (?:associated press|ap|staff) (?:writers?|reporters?), comments? (?:policy|guidelines|(?:are|will be) moderated)
`;

const selfPromotion = anyOf`
  newsletter, nyhe[dt]sbrev, nieuwsbrief, uutiskirje, boletín, \b(?:our|unsere?[mnr]?|notre|nuestr[oa]|noss[oa]|nostr[oa]) (?:\S+ ){0,2}(?:app|channel|kanal|canale?|chaîne|podcast|shop|community|editor|redaktion),
  (?:whatsapp|telegram)[ -](?:kanal|channel), телеграм-канал, google news, hier (?:geht(?: es|['’]s)|finden sie|findest du|klicken|lesen|kostenlos), (?:lesen|finden|erfahren) sie (?:\S+ ){0,2}hier,
  \b(?:here|hier|ici|aquí|aqui|qui|här|her|tutaj|täältä|здесь|тут|こちら)\W{0,3}$, ^\W*(?:check out|for more|to learn more|read (?:our|the full|about)|mehr (?:zum thema|dazu|infos)|weitere (?:infos|informationen|nachrichten))
`;

const wholeLine = (phrase: string): RegExp =>
  new RegExp(String.raw`^[^\p{L}\p{N}]*${phrase}[^\p{L}\p{N}.。]*(?:\.{3})?$`, 'u');

export const date =
  /\b\d{1,2}[./]\d{1,2}[./]\d{4}\b|\b\d{4}[-年/.]\d{1,2}[-月/.]\d|\b\d{1,2}\.? \p{L}+\.? \d{4}\b|\p{L}\.? \d{1,2}, \d{4}\b/u;
export const commentCount = new RegExp(String.raw`^(?=.*\d)${appendix}\P{L}*$`, 'u');

/** Unlike the rest, this is matched against text as it is written. */
export const bylineOpening =
  /^(?:(?:Written |Posted |Words )?[Bb]y:?|BY|[Vv]on|[Pp][ao]r|[Dd]i|[Dd]oor|[Aa][fv]|Aut(?:h?or|orin):|Text:) (?=\p{Lu}\S* \p{Lu})/u;

export const clutterPhrases = {
  siteLabel: wholeLine(`(?:${advert}(?: [-–—|:] ${advert})?|${control})`),
  pointerHeading: wholeLine(pointer),
  appendixHeading: wholeLine(appendix),
  pointerOpening: new RegExp(String.raw`^[^\p{L}"“]{0,5}(?:${pointer}|read|watch|listen|video) ?[:：|>»→】–—]`, 'u'),
  credit: new RegExp(
    String.raw`^[(（[]?${creditRole}(?!.*(?: \p{L}+){8}\.$)(?: ?[:：©/=]| (?:by|courtesy|via)(?: \S+){1,7}$)|©|(?:getty images|shutterstock|unsplash|/ ?(?:reuters|afp|dpa|ap))\)?$`,
    'u',
  ),
  appeal: new RegExp(String.raw`(?:^[^\p{L}"“‘«„]{0,3}|[.!?] )(?:please |you can )?${appeal}`, 'u'),
  signOff: new RegExp(signOff, 'u'),
  biography: new RegExp(biography, 'u'),
  disclosure: new RegExp(disclosure, 'u'),
  selfPromotion: new RegExp(selfPromotion, 'u'),
  embedNotice: new RegExp(embedNotice, 'u'),
  mailFooter: new RegExp(mailFooter, 'u'),
};
