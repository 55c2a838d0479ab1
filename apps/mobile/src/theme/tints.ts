/** A ground and the colour of what stands on it. Unlike a tone it means nothing, and only tells things apart. */
export interface Tint {
  wash: string;
  text: string;
}

export const lightTints: Tint[] = [
  { wash: '#F6DFCB', text: '#8A3F14' },
  { wash: '#D3E9E1', text: '#1D5A4E' },
  { wash: '#E1E0F4', text: '#45428A' },
  { wash: '#F3E5B8', text: '#6B4E07' },
  { wash: '#D7E5F0', text: '#245273' },
  { wash: '#F6DDE2', text: '#8A2F4A' },
  { wash: '#DFE9C9', text: '#43591F' },
  { wash: '#EDDEEE', text: '#6E3673' },
];

export const darkTints: Tint[] = [
  { wash: '#45291A', text: '#F0B48C' },
  { wash: '#183630', text: '#8FD4C2' },
  { wash: '#2C2B49', text: '#B9B6F2' },
  { wash: '#3B3114', text: '#E6CB7A' },
  { wash: '#1C3242', text: '#9CC8EA' },
  { wash: '#44232D', text: '#F0A9BC' },
  { wash: '#2A351B', text: '#BBD48F' },
  { wash: '#3B273E', text: '#DDAEE2' },
];
