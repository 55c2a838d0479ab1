import { type PaidTier, paidTiers, tierNames } from '@earmark/contract';
import { html } from 'ghtml';
import type { Page } from './page';
import { failPayment, type Subscription, takePayment } from './subscriptionChanges';

const standsInFor = 'a checkout provider';

export function checkoutPage({ tier, trialDays }: { tier: PaidTier; trialDays?: number }): Page {
  return {
    standsInFor,
    title: `Earmark ${tierNames[tier]}`,
    form: html`<p>
        ${trialDays ? `Free for ${trialDays} days, then monthly.` : 'Monthly, from today.'} No money moves here.
      </p>
      <button name="choice" value="confirm" class="primary">Confirm</button>
      <button name="choice" value="decline">Decline</button>`,
  };
}

/** The buttons of the manage page, each with the subscription that it leads to. */
export function manageChoices(current: Subscription, now: Date): Map<string, Subscription> {
  const choices = new Map<string, Subscription>();
  if (current.status === 'cancelled') return choices.set('Subscribe again', takePayment(current, now));
  for (const tier of paidTiers) {
    if (tier !== current.tier) choices.set(`Switch to ${tierNames[tier]}`, { ...current, tier });
  }
  return choices
    .set('Cancel subscription', { ...current, status: 'cancelled' })
    .set('Take the next payment', takePayment(current, now))
    .set('Fail the next payment', failPayment(current, now));
}

export function managePage(current: Subscription, now: Date): Page {
  const periodEnd = current.periodEnd.toLocaleDateString('en-GB', { dateStyle: 'long' });
  const summaries = {
    trialing: `The trial ends on ${periodEnd}.`,
    active: `Renews on ${periodEnd}.`,
    past_due: `The payment due on ${periodEnd} failed.`,
    cancelled: `Cancelled from ${periodEnd}.`,
  };
  const labels = [...manageChoices(current, now).keys()];
  return {
    standsInFor,
    title: `Earmark ${tierNames[current.tier]}`,
    form: html`<p>${summaries[current.status]}</p>
      !${labels.map((label) => html`<button name="choice" value="${label}">${label}</button>`)}
      <button name="choice" value="back" class="primary">Back to Earmark</button>`,
  };
}
