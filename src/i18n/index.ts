// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type {Language} from '@evenway/contract';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import common from './messages/common';
import detail from './messages/detail';
import guidance from './messages/guidance';
import map from './messages/map';
import me from './messages/me';
import nearby from './messages/nearby';
import report from './messages/report';
import route from './messages/route';
import saved from './messages/saved';
import search from './messages/search';

function getResources<Code extends Language>(language: Code) {
  return {
    translation: {
      common: common[language],
      map: map[language],
      search: search[language],
      detail: detail[language],
      nearby: nearby[language],
      route: route[language],
      guidance: guidance[language],
      report: report[language],
      saved: saved[language],
      me: me[language],
    },
  };
}

const resources = {en: getResources('en'), zh: getResources('zh')};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  initAsync: false,
  // Messages are rendered as plain text, never as markup.
  interpolation: {escapeValue: false},
});
