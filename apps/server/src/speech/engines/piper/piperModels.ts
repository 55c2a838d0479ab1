import type { PiperModel, PiperSpeaker } from './piperVoices';

type Extras = Omit<PiperSpeaker, 'name' | 'gender'>;

const female = (name: string, extras?: Extras): PiperSpeaker => ({ name, gender: 'female', ...extras });
const male = (name: string, extras?: Extras): PiperSpeaker => ({ name, gender: 'male', ...extras });

const libriVox = { licence: 'Public domain', recordings: 'LibriVox recordings gathered by Bryce Beattie' };
const ljSpeech = { licence: 'Public domain', recordings: 'LJ Speech (Keith Ito and Linda Johnson)' };
const openHome = { licence: 'CC0', recordings: "the Open Home Foundation's voice datasets" };
const alba = { licence: 'CC BY 4.0', recordings: 'the Alba corpus (University of Edinburgh)' };
const jenny = { licence: 'Jenny dataset licence', recordings: 'Jenny (Dioco)' };
const siwis = { licence: 'CC BY 4.0', recordings: 'the SIWIS French database (Honnet et al.)' };
const sharvard = { licence: 'CC BY 3.0', recordings: 'the Sharvard corpus (Aubanel et al.)' };
const carlfm = { licence: 'Public domain', recordings: "carlfm01's speech datasets" };
const thorsten = { licence: 'CC0', recordings: 'Thorsten-Voice (Thorsten Müller)' };
const rhasspy = { licence: 'CC0', recordings: "Rhasspy's voice datasets" };
const rdh = { licence: 'CC0', recordings: "r-dh's Flemish dataset" };
const css10 = { licence: 'CC0', recordings: 'CSS10 (Park and Mulc)' };
const talromur = { licence: 'CC BY 4.0', recordings: 'Talrómur (Reykjavík University)' };
const serena = { licence: 'CC BY 4.0', recordings: 'the Serena dataset' };
const nvcc = { licence: 'CC0', recordings: 'the Norwegian Voice Control Corpus (Språkbanken)' };
const nst = { licence: 'CC0', recordings: 'the NST Swedish recordings (Språkbanken)' };

/**
 * Only models whose whole ancestry allows commercial use. Most other Piper voices descend from the lessac or ryan
 * recordings, which do not. Within a language and gender, the first one listed is preferred as the free voice.
 */
export const piperModels: PiperModel[] = [
  { key: 'en_US-ljspeech-medium', ...ljSpeech, speakers: [female('Linda', { rate: 0.92 })] },
  { key: 'en_US-john-medium', ...libriVox, speakers: [male('John', { rate: 0.88 })] },
  { key: 'en_GB-cori-high', ...libriVox, speakers: [female('Cori', { rate: 0.78 })] },
  { key: 'en_US-kristin-medium', ...libriVox, speakers: [female('Kristin', { rate: 0.79 })] },
  { key: 'en_US-norman-medium', ...libriVox, speakers: [male('Norman', { rate: 0.75 })] },
  { key: 'en_GB-alba-medium', ...alba, base: 'hifi_tts_92', speakers: [female('Alba', { accent: 'Scottish' })] },
  { key: 'en_GB-jenny_dioco-medium', ...jenny, base: 'hifi_tts_92', speakers: [female('Jenny', { accent: 'Irish' })] },
  { key: 'en_US-kathleen-medium', ...rhasspy, base: 'hifi_tts_92', speakers: [female('Kathleen')] },
  { key: 'en_US-joe-medium', ...openHome, base: 'rdh', speakers: [male('Joe')] },
  { key: 'en_US-mike-medium', ...openHome, base: 'rdh', speakers: [male('Mike')] },

  { key: 'cs_CZ-jirka-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Jirka')] },
  { key: 'de_DE-kerstin-medium', ...rhasspy, base: 'hifi_tts_92', speakers: [female('Kerstin')] },
  { key: 'de_DE-thorsten-medium', ...thorsten, base: 'rdh', speakers: [male('Thorsten')] },
  { key: 'el_GR-rapunzelina-medium', ...css10, speakers: [female('Rapunzelina')] },
  { key: 'es_ES-davefx-medium', ...openHome, base: 'rdh', speakers: [male('David')] },
  {
    key: 'es_ES-sharvard-medium',
    ...sharvard,
    base: 'hifi_tts_92',
    speakers: [female('Lucía', { speaker: 'F' }), male('Mateo', { speaker: 'M' })],
  },
  { key: 'es_ES-carlfm-x_low', ...carlfm, speakers: [male('Carlos', { accent: null })] },
  { key: 'fi_FI-harri-medium', ...css10, base: 'rdh', speakers: [male('Harri')] },
  { key: 'fr_FR-siwis-medium', ...siwis, base: 'hifi_tts_92', speakers: [female('Sylvie')] },
  { key: 'hu_HU-anna-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Anna')] },
  { key: 'hu_HU-berta-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Berta')] },
  { key: 'hu_HU-imre-medium', ...openHome, base: 'rdh', speakers: [male('Imre')] },
  { key: 'is_IS-salka-medium', ...talromur, speakers: [female('Salka')] },
  { key: 'is_IS-ugla-medium', ...talromur, speakers: [female('Ugla')] },
  { key: 'is_IS-bui-medium', ...talromur, speakers: [male('Búi')] },
  { key: 'is_IS-steinn-medium', ...talromur, speakers: [male('Steinn')] },
  { key: 'it_IT-serena-medium', ...serena, speakers: [female('Serena')] },
  { key: 'nl_NL-pim-medium', ...openHome, base: 'rdh', speakers: [male('Pim')] },
  { key: 'nl_NL-ronnie-medium', ...openHome, base: 'rdh', speakers: [male('Ronnie')] },
  { key: 'nl_NL-alex-medium', ...openHome, base: 'rdh', speakers: [male('Alex')] },
  { key: 'nl_BE-rdh-medium', ...rdh, speakers: [male('Ruben')] },
  { key: 'nl_BE-flemishguy-medium', ...rhasspy, base: 'rdh', speakers: [male('Guy')] },
  { key: 'nl_BE-nathalie-x_low', ...rhasspy, speakers: [female('Nathalie')] },
  {
    key: 'no_NO-nvcc-medium',
    ...nvcc,
    // A speaker's code is kvinne or mann, then the region.
    speakers: [
      female('Ingrid', { speaker: 'KON', accent: 'Eastern' }),
      male('Henrik', { speaker: 'MON', accent: 'Eastern' }),
      female('Solveig', { speaker: 'KSV', accent: 'South-western' }),
      male('Eirik', { speaker: 'MSV', accent: 'South-western' }),
      female('Ragnhild', { speaker: 'KNV', accent: 'North-western' }),
      male('Sindre', { speaker: 'MNV', accent: 'North-western' }),
      female('Marit', { speaker: 'KMN', accent: 'Central' }),
      male('Trond', { speaker: 'MMN', accent: 'Central' }),
      female('Tuva', { speaker: 'KNN', accent: 'Northern' }),
      male('Vegard', { speaker: 'MNN', accent: 'Northern' }),
    ],
  },
  { key: 'pl_PL-darkman-medium', ...openHome, base: 'rdh', speakers: [male('Darek')] },
  { key: 'pt_BR-cadu-medium', ...openHome, base: 'rdh', speakers: [male('Cadu')] },
  { key: 'pt_BR-jeff-medium', ...openHome, base: 'rdh', speakers: [male('Jeff')] },
  { key: 'pt_BR-faber-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Faber')] },
  { key: 'ro_RO-mihai-medium', ...openHome, base: 'rdh', speakers: [male('Mihai')] },
  { key: 'ru_RU-denis-medium', ...openHome, base: 'rdh', speakers: [male('Denis')] },
  { key: 'ru_RU-dmitri-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Dmitri')] },
  { key: 'sk_SK-lili-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Lili')] },
  { key: 'sv_SE-nst-medium', ...nst, speakers: [male('Nils')] },
  {
    key: 'uk_UA-ukrainian_tts-medium',
    ...openHome,
    speakers: [
      female('Tetiana', { speaker: 'tetiana' }),
      male('Mykyta', { speaker: 'mykyta' }),
      female('Lada', { speaker: 'lada' }),
    ],
  },
  { key: 'zh_CN-chaowen-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Chaowen')] },
];
