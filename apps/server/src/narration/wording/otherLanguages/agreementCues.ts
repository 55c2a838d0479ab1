import type { Language } from '@earmark/contract';

/**
 * A gender or a case, and the pattern that shows it in a phrase such as "около 5 человек": up to two words, the number
 * and the word that it counts, in small letters. The first cue that fits holds, and "" leaves the number as it is.
 */
export type Cue = [name: string, pattern: RegExp];

/** Nouns are judged by their endings, with the commonest exceptions. Short words are taken not to be nouns. */
export const genders: Partial<Record<Language, Cue[]>> = {
  ar: [['feminine', / (?:[3-9]|10) (?:(?!دولار|مليار|كيلو)\S+ات|دقائق|دول|نقاط|مدن|سنين|نساء)$/]],
  cs: [
    [
      'feminine',
      /1 \S+(?:a|ce|ost)$|2 (?:\S+(?:[ií]ny|uny|ty(?<=u..)|[^ní]ky(?<!roky)|ce(?<!(?:měs|tis)íce)|osti|[^ ]a)|ženy|osoby|miliardy|děti|země|knihy|třetiny)$/,
    ],
    ['neuter', / 1 (?:\S\S+o|dítě)$/],
  ],
  da: [['common', / 1 (?!(?:år|barn|mål|døgn|minut|sekund|point|kilo|hus|land|og|til|af|i)$)./]],
  de: [
    ['', / 1 (?:\p{L}{0,2}|bis|und|oder|von|mit|für|auf|de[rsn]|die|das|ist|war|hat|wird|wurde)$/u],
    ['r', /\b(?:mit|von|nach|seit|vor|bei|in|aus|zu|ab) 1 \S+(?:e|ung|eit|ion|schaft|tät|person|frau|nacht)$/],
    ['m', /\b(?:mit|von|nach|seit|vor|bei|in|aus|zu|ab) 1 (?!uhr)/],
    ['feminine', / 1 \S*(?:(?<!byt|prozentpunkt|promill)e|ung|eit|ion|schaft|tät|person|frau|nacht|zwiebel)$/],
    ['masculine', / 1 /],
  ],
  el: [
    [
      'masculine',
      / 1 \S+(?:[οό]ς(?<!έτος)|ας|[ηή]ς)$|\d (?!(?:σ?τους|οι)$)(?:\S+(?:ο[ιί]|ο[υύ]ς|τές|ώτες|ίτες)|μήνες|άν[δτ]ρες|αιώνες)$/,
    ],
    ['feminine', / 1 \S{2,}(?:(?<!μ|γι)α|[ηήά])$|\d \S+(?:[εέ]ς|εις)$/],
  ],
  es: [
    [
      '',
      /(?:^(?:el|la|del|al) \S+ 1|\b(?:en|desde|año) \d{4}) |\d (?:\p{L}{0,2}|l[aoe]s|sus|más|menos|tras|mientras|para|hasta|contra|hacia|entre|sobre|del|por|con|sin|que|era|fue|está|tiene|había)$/u,
    ],
    [
      'masculine',
      /\d (?:\S*(?:[^r]ema|grama|ista|[^s]ota(?<=rota|iota)|nauta)|día|mapa|idioma|clima|síntoma|planeta|cometa|poeta|atleta|policía|tranvía|(?:cami|avi)[oó]ne?)s?$/,
    ],
    [
      'feminine',
      / 1 \S+(?:a|ión|[dt]ad|tud|umbre|[cr]ie)$|(?:as|iones|[dt]ades|tudes|umbres|[cr]ies)$|\d (?:mujer|ve[zc]|ley|red|flor|im[aá]gen|noche|tarde|calle|parte|muerte|clase|fase|base|frase|nave|sede|fuente|mano|foto|moto|dosis)(?:e?s)?$/,
    ],
    ['masculine', / 1 |s$| mil$/],
  ],
  fr: [
    ['', /^(?:le|la|du|au) \S+ 1 /],
    [
      'feminine',
      /\d (?:\S+(?:[ts]ion|ité|[^s]ée|ure|[ae]nce|ette|elle|[^p]ie|ine|ière|onne|ille|esse|ise)|minute|seconde|fois|femme|nuit|voix|place|page|tasse|maison|chambre|école|victime|livre(?= s)|pièce|chance)s?$/,
    ],
  ],
  hu: [['attributive', /2 (?!(?:és|vagy|az?|is|volt|meg|per)$)./]],
  is: [
    ['feminine', /\d (?:\S*(?:[nkt]ur|ónir|stundir|íbúðir|gráður)|kona|króna|vika|mínúta|milljón)$/],
    ['neuter', /ár\S* \d{4}|\d (?:ár|barn|börn|prósent|stig|mörk|hús|lönd|tonn|kíló|þúsund|skip|sæti)$/],
  ],
  it: [
    [
      '',
      /^(?:il|la|del|al|nel) \S+ 1 |\d (?:\p{L}{0,2}|(?:de|a|ne|su|da)l(?:l[aeo])?|per|con|che|era|tra|fra|contro)$/u,
    ],
    ['feminine', / 1 (?:\S+(?:(?<!m)a|ione|tà)|notte|parte)$/],
    ['masculine', / 1 /],
  ],
  no: [['neuter', / 1 (?:år|barn|mål|døgn|minutt|sekund|poeng|hus|land|tonn)$/]],
  pl: [
    [
      'feminine',
      / 1 (?!dnia)\S\S+(?:a|ść)$|2 (?:\S*(?:[iy]ny|[^nr][^e]ki(?<!roki)|[cs]je|ści|uty|ndy|ony(?<!liony))|osoby|kobiety|noce|firmy|szkoły|ofiary)$/,
    ],
    ['neuter', / 1 \S\S+[oe]$/],
  ],
  pt: [
    [
      '',
      /(?:^[dn]?[oa] \S+ [12]|\b(?:em|desde|ano) \d{4}) |\d (?:\p{L}{0,2}|[dnm]as|pelas?|para|contra|era|apenas|(?:\S*(?:[^r]ema|grama|ista|nauta)|dia|mapa|idioma|clima|sintoma|planeta|atleta)s?)$/u,
    ],
    [
      'feminine',
      / 1 \S+(?:a|[çs]ão|dade|gem)$|(?:as|[çs]ões|dades|gens|[cr]ies)$|\d (?:mulher|vez|lei|rede|flor|noite|tarde|parte|morte|classe|fase|base|dose|equipe|árvore|mãe|mão|foto|moto|regiõ)(?:e?s)?$/,
    ],
  ],
  ro: [
    [
      'feminine',
      /2 (?!(?:de|pe|este|care|dintre|între)$)(?:\S+(?:e|uri|ăți|ții)|femei|luni|săptămâni|țări|mașini|mii|ori)$| 1 (?:\S\S+[ăe](?<!este|care|ntre)|zi)$/,
    ],
    ['masculine', / 1 (?!(?:din|sau|mai|august)$)\S*(?:[^aeiăîâ]|[re]u)$/],
  ],
  ru: [
    ['', /\d (?:\p{L}{0,2}|для|при|или|были?|была|мужчин.|юнош.|судь.)$/u],
    [
      'feminine',
      /1 \S+(?:[аяую](?<!год.|дн.|рубл.|(?:цент|метр|лион|ард|лар|век|час|сяц|дус|грамм|раз).)|[ыи]|[ое]й|сть|очь)$|2 \S+[ыи]$/,
    ],
    ['neuter', /1 \S+(?:[ое](?<!евро))$/],
  ],
  sk: [
    [
      'feminine',
      / 1 \S+(?:a|osť)$| 2 (?:\S+(?:[ií]ny|uny|úty|[^ní]ky(?<!roky)|ie|osti|á)|ženy|osoby|miliardy|deti|knihy)$/,
    ],
    ['neuter', / 1 \S\S+o$/],
  ],
  sv: [['reale', / 1 (?!(?:år|barn|mål|dygn|hus|land|fall|kilo|ton|par|ägg|och|till|av|i|är)$)./]],
  uk: [
    ['', /\d (?:\p{L}{0,2}|для|при|бул[аи])$/u],
    [
      'feminine',
      /1 \S+(?:[ая]|сть)$|2 (?:\S*(?:ини|[^ои]ки|ії|сті|нди)|гривні|тисячі|особи|тонни|країни|ракети|школи|книги|доби|українські)$/,
    ],
  ],
};

/** A preposition gives the case, or else the noun's ending does. */
export const cases: Partial<Record<Language, Cue[]>> = {
  cs: [
    ['genitive', /(?:^| )(?:od|do|ze?|bez|kolem|okolo|během|u|podle|kromě|věku|výši) \d/],
    ['locative', /(?:^| )(?:po|při|o|ve?|na) \d+ \S+(?:ech|ách|ích)$/],
    ['instrumental', /(?:^| )(?:před|mezi|nad|pod|s) \d+ \S+(?:mi|y|ci)$|\d \S+mi$/],
  ],
  fi: [
    ['', /\d{4} |(?:klo|kello) /],
    ['inessive', /ss[aä]$/],
    ['adessive', /ll[aä]$/],
    ['allative', /\S\Slle$/],
    ['translative', /\S{3}ksi$/],
    ['elative', /\d (?:vuode|euro|prosenti|tunni|päivä|miljoona)st[aä]$/],
    ['illative', /\d (?:vuoteen|euroon|prosenttiin|tuntiin|päivään|miljoonaan|asteeseen)$/],
    [
      'genitive',
      /\d \S*(?:vuode|euro|prosenti|tunni|päivä|viiko|kuukaude|minuuti|metri|miljoona|miljardi|ihmise|henge|astee)n$/,
    ],
  ],
  pl: [
    ['instrumental', /\d (?:\S+mi|laty)$/],
    ['locative', /\d \S+ach$/],
    [
      'genitive',
      /(?:^| )(?:od|do|około|ok|bez|dla|u|spośród|wśród|powyżej|poniżej|ciągu|wieku|wysokości) \d|\d (?:\S*(?:[^c]ent|[^dcz]nik|ist|ańc|owc)ów|mężczyzn|żołnierzy|polaków|posłów|uczniów|lekarzy)$/,
    ],
  ],
  ru: [
    ['instrumental', /\d \S+[аяь]ми$|(?:^| )между \d/],
    ['prepositional', /\d \S+[ая]х$|(?:^| )(?:об?|при) \d/],
    ['dative', /\d \S{2,}[ая]м$(?<!грам)|(?:^| )(?:к|благодаря) \d/],
    [
      'genitive',
      /(?:^| )(?:около|более|менее|свыше|больше|меньше|от|до|из|для|без|после|у|со?|порядка|среди|против|кроме|вместо|старше|младше|моложе|течение|ниже|выше|возрасте|размере|дости\S+) \d/,
    ],
    ['accusative', /1 \S\S+[ую]$/],
  ],
  sk: [
    ['genitive', /(?:^| )(?:od|do|zo?|bez|okolo|počas|u|podľa|okrem|veku|výške) \d|\d \S+(?:och|[áa]ch)$/],
    ['instrumental', /\d \S+mi$/],
  ],
  uk: [
    [
      'genitive',
      /(?:^| )(?:близько|більше|менше|від|до|із|зі?|для|без|після|серед|проти|крім|замість|протягом|упродовж|віці|розмірі) \d|\d \S+[ая]х$/,
    ],
  ],
};
