import { SIGN_IN_CODE_MINUTES } from '@earmark/contract';
import { chooseServer, emailAwaitingCode, requestCode, signIn } from '../account';
import { messageFor } from '../api';
import { awaitedCode, serverAddress } from '../stored';
import { element, field, showView } from './elements';

/** Shows a form that runs one submission at a time and keeps what was typed when it fails. */
function showForm(selector: '#email-step' | '#code-step', notice: string, submit: () => Promise<void>): void {
  const form = element(selector);
  const alert = element(`${selector} [role="alert"]`);
  alert.textContent = notice;
  form.onsubmit = (event) => {
    event.preventDefault();
    if (form.ariaBusy) return;
    form.ariaBusy = 'true';
    alert.textContent = '';
    void submit()
      .finally(() => (form.ariaBusy = null))
      .catch((error: unknown) => (alert.textContent = messageFor(error)));
  };
  showView(selector);
}

/** Asks for the e-mail address, or for the code if one is on its way. */
export async function showSignIn(onSignedIn: () => void, notice = ''): Promise<void> {
  const email = await emailAwaitingCode();
  if (!email) {
    field('#server').value = await serverAddress.getValue();
    return showForm('#email-step', notice, async () => {
      await chooseServer(field('#server').value);
      await requestCode(field('#email').value);
      await showSignIn(onSignedIn);
    });
  }

  field('#email').value = email;
  field('#code').value = '';
  element('#code-hint').textContent =
    `If ${email} has an Earmark account, a code is on its way. It works for ${SIGN_IN_CODE_MINUTES} minutes.`;
  element('#start-again').onclick = () => void awaitedCode.removeValue().then(() => showSignIn(onSignedIn));
  showForm('#code-step', notice, () => signIn(email, field('#code').value).then(onSignedIn));
}
