import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';
import { keepEndingFormerSessions } from '../formerSessions';
import { answerSaveRequests } from '../saving/backgroundSave';
import { chosenLink } from '../stored';

function saveLink(url: string): void {
  // Firefox opens a popup only during the click itself, so the write is not awaited.
  void chosenLink.setValue(url);
  // A window with no toolbar has nowhere to hang the popup.
  void browser.action
    .openPopup()
    .catch(() => browser.windows.create({ url: '/popup.html', type: 'popup', width: 360, height: 440 }));
}

export default defineBackground(() => {
  browser.runtime.onInstalled.addListener(() => {
    browser.contextMenus.create({
      id: 'save-link',
      title: 'Save link to Earmark',
      contexts: ['link'],
      targetUrlPatterns: ['http://*/*', 'https://*/*'],
    });
  });
  browser.contextMenus.onClicked.addListener(({ linkUrl }) => {
    if (linkUrl) saveLink(linkUrl);
  });
  answerSaveRequests();
  keepEndingFormerSessions();
});
