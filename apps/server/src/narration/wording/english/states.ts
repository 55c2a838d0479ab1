import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP } from '../patterns';
import { rule, type Rule } from '../rewrite';

/** American states by their postal code and as news agencies shorten them. */
export const states = bySpelling({
  Alabama: 'AL Ala',
  Alaska: 'AK',
  Arizona: 'AZ Ariz',
  Arkansas: 'AR Ark',
  California: 'CA Calif',
  Colorado: 'CO Colo',
  Connecticut: 'CT Conn',
  Delaware: 'DE Del',
  Florida: 'FL Fla',
  Georgia: 'GA Ga',
  Hawaii: 'HI',
  Idaho: 'ID',
  Illinois: 'IL Ill',
  Indiana: 'IN Ind',
  Iowa: 'IA',
  Kansas: 'KS Kan',
  Kentucky: 'KY Ky',
  Louisiana: 'LA La',
  Maine: 'ME',
  Maryland: 'MD Md',
  Massachusetts: 'MA Mass',
  Michigan: 'MI Mich',
  Minnesota: 'MN Minn',
  Mississippi: 'MS Miss',
  Missouri: 'MO Mo',
  Montana: 'MT Mont',
  Nebraska: 'NE Neb',
  Nevada: 'NV Nev',
  'New Hampshire': 'NH N.H',
  'New Jersey': 'NJ N.J',
  'New Mexico': 'NM N.M',
  'New York': 'NY N.Y',
  'North Carolina': 'NC N.C',
  'North Dakota': 'ND N.D',
  Ohio: 'OH',
  Oklahoma: 'OK Okla',
  Oregon: 'OR Ore',
  Pennsylvania: 'PA Pa',
  'Rhode Island': 'RI R.I',
  'South Carolina': 'SC S.C',
  'South Dakota': 'SD S.D',
  Tennessee: 'TN Tenn',
  Texas: 'TX Tex',
  Utah: 'UT',
  Vermont: 'VT Vt',
  Virginia: 'VA Va',
  Washington: 'WA Wash',
  'West Virginia': 'WV W.Va',
  Wisconsin: 'WI Wis',
  Wyoming: 'WY Wyo',
});

const parties: Record<string, string> = { D: 'Democrat', R: 'Republican', I: 'independent' };

const STATE = anyOf([...states.keys(), ...states.values()]);

export const stateRules: Rule[] = [
  rule(
    String.raw`(?<=[a-z.], |[a-z.] \()([DRI])-(${STATE})(?=[.,)])(?:${INNER_STOP})?`,
    ([, party = '', state = '']) => `${parties[party]} of ${states.get(state) ?? state}`,
  ),
  // After a name, a postal code may be a degree ("MD") and "Miss." a form of address.
  rule(
    String.raw`, (?<=[A-Z][A-Za-z]{1,20}, )(?![A-Z]{2})(${STATE})(?=\.)(?!(?<=[A-Z])\. [A-Z])(?:${INNER_STOP})?`,
    ([, state = ''], { before }) =>
      /\b(?:Yes|No|Please|Sorry|Thanks)$/.test(before) ? undefined : `, ${states.get(state) ?? state}`,
  ),
];
