import { html } from 'ghtml';
import type { Page } from './page';

interface SignInForm {
  email: string;
  asksForCode: boolean;
  mistake?: string;
}

const codeField = html`<label>
  Code shown in the terminal
  <input name="accessCode" inputmode="numeric" autocomplete="off" required />
</label>`;

export function signInPage({ email, asksForCode, mistake }: SignInForm): Page {
  return {
    standsInFor: 'Google',
    title: 'Sign in to Earmark',
    form: html`<p>Any address works, and each one is its own account. Nothing is sent to Google.</p>
      <label>E-mail <input name="email" type="email" value="${email}" required autofocus /></label>
      !${asksForCode ? codeField : ''} !${mistake ? html`<p role="alert">${mistake}</p>` : ''}
      <button class="primary">Continue</button>
      <button name="refuse" value="yes" formnovalidate>Refuse</button>`,
  };
}
