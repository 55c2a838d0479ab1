import { clampSpeed, MAX_SPEED, MIN_SPEED, parseSpeed, readTypedSpeed } from '@earmark/contract';
import { useFormik } from 'formik';
import { changePreferences, usePreferencesStore } from '../../stores';

const NOT_A_SPEED = `Enter a number from ${MIN_SPEED.toFixed(2)} to ${MAX_SPEED.toFixed(2)}, such as 1.25`;

/** Both are absent unless the listener is in the middle of typing. */
interface Draft {
  typed?: string;
  speedBefore?: number;
}

interface SpeedForm {
  speed: number;
  text: string;
  error: string | undefined;
  /** A speed within range applies at once. Anything else waits for `commit`. */
  type: (typed: string) => void;
  commit: () => void;
  /** Commits, and drops whatever cannot be. */
  finish: () => void;
  choose: (speed: number) => void;
}

function apply(speed: number): void {
  const defaultSpeed = clampSpeed(speed);
  if (defaultSpeed !== usePreferencesStore.getState().defaultSpeed) changePreferences({ defaultSpeed });
}

export function useSpeedForm(): SpeedForm {
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  const { values, errors, setFormikState, submitForm, resetForm } = useFormik<Draft>({
    initialValues: {},
    validate: ({ typed }) => (typed !== undefined && parseSpeed(typed) === undefined ? { typed: NOT_A_SPEED } : {}),
    onSubmit({ typed = '' }, form) {
      const committed = parseSpeed(typed);
      if (committed !== undefined) apply(committed);
      form.resetForm();
    },
  });

  function type(typed: string): void {
    const speedBefore = values.speedBefore ?? speed;
    const number = readTypedSpeed(typed);
    setFormikState((state) => ({ ...state, values: { typed, speedBefore }, errors: {} }));
    // "2" on the way to "2abc" has applied already, and is taken back.
    apply(number !== undefined && number >= MIN_SPEED && number <= MAX_SPEED ? number : speedBefore);
  }

  function choose(chosen: number): void {
    resetForm();
    apply(chosen);
  }

  return {
    speed,
    text: values.typed ?? speed.toFixed(2),
    error: errors.typed,
    type,
    commit: () => void submitForm(),
    finish: () => choose(parseSpeed(values.typed ?? '') ?? speed),
    choose,
  };
}
