import { useState } from 'react';
import { explainFailure } from '../api';
import { showToast } from '../stores';

/** Sends one choice at a time to the server, and shows a failure as a toast. `saving` is the choice on its way. */
export function useSaving<Choice>(
  send: (choice: Choice) => Promise<void>,
): [saving: Choice | undefined, save: (choice: Choice) => void] {
  const [saving, setSaving] = useState<Choice>();

  function save(choice: Choice): void {
    if (saving) return;
    setSaving(choice);
    send(choice)
      .catch((error: unknown) => showToast(explainFailure(error)))
      .finally(() => setSaving(undefined));
  }

  return [saving, save];
}
