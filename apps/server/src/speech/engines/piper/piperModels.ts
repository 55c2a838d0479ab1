import { aruSpeakers, southernSpeakers, vctkSpeakers } from './corpusSpeakers';
import { female, male, type PiperModel } from './piperVoices';

const libriVox = { licence: 'Public domain', recordings: 'LibriVox recordings gathered by Bryce Beattie' };
const ljSpeech = { licence: 'Public domain', recordings: 'LJ Speech (Keith Ito and Linda Johnson)' };
const openHome = { licence: 'CC0', recordings: "the Open Home Foundation's voice datasets" };
const alba = { licence: 'CC BY 4.0', recordings: 'the Alba corpus (University of Edinburgh)' };
const jenny = { licence: 'Jenny dataset licence', recordings: 'Jenny (Dioco)' };
const siwis = { licence: 'CC BY 4.0', recordings: 'the SIWIS French database (Honnet et al.)' };
const sharvard = { licence: 'CC BY 3.0', recordings: 'the Sharvard corpus (Aubanel et al.)' };
const carlfm = { licence: 'Public domain', recordings: "carlfm01's speech datasets" };
const thorsten = { licence: 'CC0', recordings: 'Thorsten-Voice (Thorsten Müller)' };
const rdh = { licence: 'CC0', recordings: "r-dh's Flemish dataset" };
const css10 = { licence: 'CC0', recordings: 'CSS10 (Park and Mulc)' };
const talromur = { licence: 'CC BY 4.0', recordings: 'Talrómur (Reykjavík University)' };
const serena = { licence: 'CC BY 4.0', recordings: "committa's synthetic Serena dataset" };
const nvcc = { licence: 'CC0', recordings: 'the Norwegian Voice Control Corpus (Språkbanken)' };
const nst = { licence: 'CC0', recordings: 'the NST Swedish recordings (Språkbanken)' };
const vctk = { licence: 'CC BY 4.0', recordings: 'the CSTR VCTK corpus (University of Edinburgh)' };
const aru = { licence: 'CC BY 4.0', recordings: 'the ARU speech corpus (University of Liverpool)' };
const dialects = { licence: 'CC BY-SA 4.0', recordings: 'the UK and Ireland English dialect set (Google, OpenSLR 83)' };
const clartts = { licence: 'CC BY 4.0', recordings: 'ClArTTS (Kulkarni et al.)' };
const upmc = { licence: 'CC BY-SA 4.0', recordings: "MaryTTS's UPMC recordings" };
const talesyntese = { licence: 'CC0', recordings: 'the NST Norwegian recordings (Språkbanken)' };
const mcSpeech = { licence: 'CC0', recordings: 'the MC Speech dataset' };
const edresson = { licence: 'CC BY 4.0', recordings: 'the TTS-Portuguese corpus (Casanova et al.)' };
const sova = { licence: 'CC BY 4.0', recordings: "SOVA's Natasha dataset" };
const vais = { licence: 'CC BY 4.0', recordings: 'the VAIS-1000 corpus' };

/**
 * Only models whose whole ancestry allows commercial use. Most other Piper voices descend from the lessac or ryan
 * recordings, which do not. Within a language and gender, the first one listed is preferred as the free voice.
 */
export const piperModels: PiperModel[] = [
  { key: 'en_US-ljspeech-medium', ...ljSpeech, speakers: [female('Linda', { rate: 0.92 })] },
  { key: 'en_US-john-medium', ...libriVox, speakers: [male('John', { rate: 0.88 })] },
  { key: 'en_GB-cori-high', ...libriVox, reserve: true, speakers: [female('Cori', { rate: 0.78 })] },
  { key: 'en_US-kristin-medium', ...libriVox, speakers: [female('Kristin', { rate: 0.79 })] },
  { key: 'en_US-norman-medium', ...libriVox, speakers: [male('Norman', { rate: 0.75 })] },
  {
    key: 'en_GB-alba-medium',
    ...alba,
    base: 'hifi_tts_92',
    speakers: [female('Alba', { accent: 'Scottish', rate: 0.84 })],
  },
  {
    key: 'en_GB-jenny_dioco-medium',
    ...jenny,
    base: 'hifi_tts_92',
    speakers: [female('Jenny', { accent: 'Irish', rate: 0.86 })],
  },
  { key: 'en_US-kathleen-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Kathleen', { rate: 0.82 })] },
  { key: 'en_US-joe-medium', ...openHome, base: 'rdh', speakers: [male('Joe', { rate: 0.76 })] },
  { key: 'en_US-mike-medium', ...openHome, base: 'rdh', speakers: [male('Mike', { rate: 0.67 })] },
  {
    key: 'en_GB-northern_english_male-medium',
    ...dialects,
    base: 'rdh',
    speakers: [male('Ted', { accent: 'Northern English', rate: 0.7 })],
  },
  { key: 'en_GB-aru-medium', ...aru, base: 'hifi_tts_92', speakers: aruSpeakers },
  { key: 'en_GB-vctk-medium', ...vctk, base: 'hifi_tts_92', speakers: vctkSpeakers },
  { key: 'en_GB-southern_english_female-medium', ...dialects, base: 'hifi_tts_92', speakers: southernSpeakers },

  // It learnt from text with every vowel marked, which articles are not.
  { key: 'ar_JO-clartts-medium', ...clartts, base: 'rdh', reserve: true, speakers: [male('Tariq')] },
  { key: 'cs_CZ-jirka-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Jirka')] },
  { key: 'de_DE-kerstin-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Kerstin')] },
  { key: 'de_DE-thorsten-medium', ...thorsten, base: 'rdh', speakers: [male('Thorsten')] },
  { key: 'el_GR-rapunzelina-medium', ...css10, base: 'hifi_tts_92', speakers: [female('Rapunzelina')] },
  { key: 'es_ES-davefx-medium', ...openHome, base: 'rdh', speakers: [male('David')] },
  {
    key: 'es_ES-sharvard-medium',
    ...sharvard,
    base: 'hifi_tts_92',
    speakers: [female('Lucía', { speaker: 'F' }), male('Mateo', { speaker: 'M' })],
  },
  { key: 'es_ES-carlfm-medium', ...carlfm, base: 'rdh', speakers: [male('Carlos')] },
  { key: 'fi_FI-harri-medium', ...css10, base: 'rdh', speakers: [male('Harri')] },
  { key: 'fr_FR-siwis-medium', ...siwis, base: 'hifi_tts_92', speakers: [female('Sylvie')] },
  { key: 'fr_FR-gilles-medium', ...css10, base: 'rdh', speakers: [male('Gilles')] },
  {
    key: 'fr_FR-upmc-medium',
    ...upmc,
    base: 'hifi_tts_92',
    speakers: [female('Jessica', { speaker: 'jessica' }), male('Pierre', { speaker: 'pierre' })],
  },
  { key: 'hu_HU-anna-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Anna')] },
  { key: 'hu_HU-berta-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Berta')] },
  { key: 'hu_HU-imre-medium', ...openHome, base: 'rdh', speakers: [male('Imre')] },
  {
    key: 'is_IS-talromur-medium',
    ...talromur,
    base: 'hifi_tts_92',
    speakers: [
      female('Rósa', { speaker: 'rosa' }),
      male('Álfur', { speaker: 'alfur' }),
      female('Diljá', { speaker: 'dilja' }),
      male('Bjartur', { speaker: 'bjartur' }),
    ],
  },
  { key: 'it_IT-serena-medium', ...serena, speakers: [female('Serena')] },
  { key: 'it_IT-paola-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Paola')] },
  { key: 'nl_NL-pim-medium', ...openHome, base: 'rdh', speakers: [male('Pim')] },
  { key: 'nl_NL-ronnie-medium', ...openHome, base: 'rdh', speakers: [male('Ronnie')] },
  { key: 'nl_NL-alex-medium', ...openHome, base: 'rdh', speakers: [male('Alex')] },
  { key: 'nl_BE-rdh-medium', ...rdh, speakers: [male('Ruben')] },
  { key: 'nl_BE-flemishguy-medium', ...openHome, base: 'rdh', speakers: [male('Guy')] },
  { key: 'nl_BE-nathalie-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Nathalie')] },
  { key: 'no_NO-talesyntese-medium', ...talesyntese, base: 'rdh', speakers: [male('Olav')] },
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
  { key: 'pl_PL-gosia-medium', ...openHome, base: 'hifi_tts_92', speakers: [female('Gosia')] },
  { key: 'pl_PL-mc_speech-medium', ...mcSpeech, base: 'rdh', speakers: [male('Mateusz')] },
  { key: 'pt_BR-cadu-medium', ...openHome, base: 'rdh', speakers: [male('Cadu')] },
  { key: 'pt_BR-jeff-medium', ...openHome, base: 'rdh', speakers: [male('Jeff')] },
  { key: 'pt_BR-faber-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Faber')] },
  { key: 'pt_BR-edresson-medium', ...edresson, base: 'rdh', speakers: [male('Edresson')] },
  { key: 'pt_PT-tugão-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Tiago')] },
  { key: 'ro_RO-mihai-medium', ...openHome, base: 'rdh', speakers: [male('Mihai')] },
  { key: 'ru_RU-denis-medium', ...openHome, base: 'rdh', speakers: [male('Denis')] },
  { key: 'ru_RU-dmitri-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Dmitri')] },
  { key: 'ru_RU-natasha-medium', ...sova, base: 'hifi_tts_92', speakers: [female('Natasha')] },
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
  { key: 'vi_VN-vais1000-medium', ...vais, base: 'hifi_tts_92', speakers: [female('Linh')] },
  { key: 'zh_CN-chaowen-medium', ...openHome, base: 'hifi_tts_92', speakers: [male('Chaowen')] },
];
