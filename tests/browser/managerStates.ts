import type { Messages } from '@/lang/catalog';

import type { ScreenState } from './screenState';

export function listManagerStates(text: Messages): Record<string, ScreenState> {
  const { articles, common, lists, log, paywall, pin, settings } = text;
  const { tabs } = common;
  const openPaywall = [settings.title, settings.freePlan];
  const buyPlan = [...openPaywall, paywall.startTrial(7)];
  const waitForNotice = (name: keyof typeof paywall.notices) => ({
    waitFor: paywall.notices[name].title,
  });
  const requestPin = [settings.title, settings.deleteAll, { waitFor: pin.enter }];

  return {
    log: ['ready', tabs.log],
    'log-swiped': ['ready', tabs.log, log.filters.denied, { swipeRow: 2 }],
    'log-busy': ['busy-night', tabs.log, common.chooseNight, { pressRadio: 1 }],
    'log-empty': ['empty', tabs.log],
    'log-error': ['query-failure', tabs.log],
    'log-nights': ['ready', tabs.log, common.chooseNight],
    'log-detail': ['ready', { scan: 'Licence, banned' }, common.close, tabs.log, 'D. R.'],
    lists: ['ready', tabs.lists],
    'lists-long-text': ['long-text', tabs.lists],
    'lists-no-matches': ['ready', tabs.lists, { type: '100%' }],
    'lists-empty': ['empty', tabs.lists],
    'lists-edit': ['ready', tabs.lists, 'Dominic Reyes'],
    'lists-edit-error': [
      'long-text',
      tabs.lists,
      'Maximiliana',
      { waitFor: lists.note },
      { type: '' },
    ],
    stats: ['ready', tabs.stats],
    'stats-end': ['ready', tabs.stats, { scrollToEnd: true }],
    'stats-empty': ['empty', tabs.stats],
    'stats-one-guest': ['one-guest', tabs.stats],
    'stats-busy': ['busy-night', tabs.stats, common.chooseNight, { pressRadio: 1 }],
    settings: ['ready', settings.title],
    'settings-end': ['pro', settings.title, { scrollToEnd: true }],
    'settings-age-limit': ['ready', settings.title, settings.ageLimit],
    'settings-cutoff': ['ready', settings.title, settings.cutoff],
    'settings-retention': ['ready', settings.title, settings.retention],
    'settings-theme': ['ready', settings.title, settings.theme],
    'settings-language': ['ready', settings.title, settings.language],
    'settings-delete-all': ['ready', settings.title, settings.deleteAll],
    'pin-off': ['ready', settings.title, pin.title],
    'pin-on': ['pin', settings.title, pin.title],
    'pin-choose': ['ready', settings.title, pin.title, pin.set, ...'24'],
    'pin-wrong': ['pin', ...requestPin, ...'1111'],
    about: ['ready', settings.title, articles.about.title],
    privacy: ['ready', settings.title, articles.privacy.title],
    terms: ['ready', settings.title, articles.terms.title],
    paywall: ['limit-reached', ...openPaywall, { waitFor: paywall.trial(7) }],
    'paywall-no-trial': ['no-trial', ...openPaywall, { waitFor: paywall.subscribe }],
    'paywall-loading': ['store-slow', ...openPaywall],
    'paywall-buying': ['purchase-slow', ...buyPlan],
    'paywall-timeout': ['purchase-slow', ...buyPlan, { skipSeconds: 15 }, waitForNotice('timeout')],
    'paywall-cancelled': ['purchase-cancelled', ...buyPlan, waitForNotice('cancelled')],
    'paywall-pending': ['purchase-pending', ...buyPlan, waitForNotice('pending')],
    'paywall-unreachable': ['store-unreachable', ...openPaywall, waitForNotice('unreachable')],
    'paywall-no-purchases': [
      'ready',
      ...openPaywall,
      { waitFor: paywall.trial(7) },
      paywall.restore,
      waitForNotice('nothingToRestore'),
    ],
    'paywall-subscribed': ['ready', ...buyPlan, { waitFor: paywall.notices.subscribed.message }],
  };
}
