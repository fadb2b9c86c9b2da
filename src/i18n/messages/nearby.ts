import {defineMessages} from '../defineMessages';

export default defineMessages({
  en: {
    around: 'Services around',
    destinationLabel: 'Services around {{name}}. Change the destination',
    chooseDestination: 'Choose a destination',
    filters: 'Filters',
    types: 'Service types',
    requirements: 'Only places with',
    summary_one: '{{count}} place within {{radius}}',
    summary_other: '{{count}} places within {{radius}}',
    hiddenUnknown_one: '{{count}} more may qualify, but its access is unknown.',
    hiddenUnknown_other:
      '{{count}} more may qualify, but their access is unknown.',
  },
  zh: {
    around: '周边服务',
    destinationLabel: '{{name}}的周边服务，更换目的地',
    chooseDestination: '选择目的地',
    filters: '筛选',
    types: '服务类型',
    requirements: '只看有以下设施的地点',
    summary_other: '{{radius}}内有{{count}}个地点',
    hiddenUnknown_other: '另有{{count}}个地点无障碍情况未知，未列出。',
  },
});
