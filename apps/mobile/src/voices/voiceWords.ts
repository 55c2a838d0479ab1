import { fluencyOf, languageNames, type Fluency, type Gender, type Language, type Voice } from '@earmark/contract';

export const genderNames: Record<Gender, string> = { female: 'Female', male: 'Male' };

const gradeNames = { standard: 'Standard', high: 'High quality', accented: 'Accented', basic: 'Basic' };

/** Such as ["Female", "Scottish, Fife", "High quality"]. Under its accent's heading, the region is enough. */
export function voiceTraits({ id, gender, accent, region, quality }: Voice, underAccent = false): string[] {
  const fluency = fluencyOf(id);
  const origin = [!underAccent && accent, region].filter(Boolean).join(', ');
  return [genderNames[gender], origin, gradeNames[fluency === 'native' ? quality : fluency]].filter(Boolean);
}

/** Such as "Alma, female, accented". A basic voice's name says it all. */
export function summariseVoice({ id, name, gender }: Voice): string {
  return { native: `${name}, ${gender}`, accented: `${name}, ${gender}, accented`, basic: name }[fluencyOf(id)];
}

export function explainFluency(fluency: Fluency, language: Language): string | undefined {
  const meanwhile = `They stand in until there is a native ${languageNames[language]} voice, and switching to it is then free.`;
  return {
    native: undefined,
    accented: `Accented voices sound natural but foreign. ${meanwhile}`,
    basic: `Basic voices sound robotic. ${meanwhile}`,
  }[fluency];
}

/** `minutesLeft` is Infinity where there is no cap. */
export function describeCost(subject: string, minutes: number, minutesLeft: number): string {
  if (minutes === 0) return `${subject} uses no minutes.`;
  if (minutesLeft === Infinity) return `${subject} uses about ${minutes} min.`;
  if (minutesLeft === 0) return `${subject} needs about ${minutes} min, and you have no minutes left this month.`;
  if (minutesLeft < minutes) return `${subject} needs about ${minutes} min, and you have only ${minutesLeft} left.`;
  return `${subject} uses about ${minutes} min of the ${minutesLeft} you have left.`;
}
