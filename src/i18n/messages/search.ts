import {defineMessages} from '../defineMessages';

export default defineMessages({
  en: {
    label: 'Search places and facilities',
    placeholder: 'Search places',
    clearText: 'Clear the search text',
    tooLong: 'Use {{limit}} characters or fewer.',
    summary_one: '{{count}} result for “{{query}}”, measured from {{anchor}}',
    summary_other:
      '{{count}} results for “{{query}}”, nearest to {{anchor}} first',
    exactMatch: 'Exact match',
    noMatches: 'No matches for “{{query}}”',
    unavailable: {
      title: 'Nothing saved matches this search',
      message: 'It will run by itself as soon as you are connected.',
    },
    intro: {
      title: 'Where are you going?',
      message:
        'Search for a station, a shop or an address, or for a facility such as “toilet”.',
    },
    history: {
      title: 'Recent searches',
      clear: 'Clear',
      clearLabel: 'Clear recent searches',
      confirmTitle: 'Clear recent searches?',
      confirmMessage: 'Their saved results are removed from this phone too.',
      cleared: 'Recent searches cleared',
    },
    dictation: {
      start: 'Search by voice',
      stop: 'Stop listening',
      listening: 'Listening…',
      failure: {
        permission:
          'Voice search needs the microphone. Allow it in your phone’s settings.',
        no_speech: 'Nothing was heard. Try again, or type instead.',
        network: 'Voice search needs a connection. Type instead.',
        unavailable: 'Voice search is not available on this phone.',
      },
    },
    picker: {
      chooseOnMap: 'Choose on the map',
      saved: 'Saved',
      mapHint: 'Tap the map or drag the pin.',
      outsideCity: 'This point is outside {{city}}.',
      confirmPoint: 'Use this point',
      backToSearch: 'Search instead',
    },
    categoryKeywords: {
      accessible_toilet: 'toilets restroom washroom wc',
      lift: 'lifts elevators',
      ramp: 'ramps',
      accessible_entrance: 'entrances',
      accessible_parking: 'car park',
      tactile_paving: 'guide path',
      audible_signal: 'signals crossing',
      barrier_free_seat: 'seats bench',
    },
  },
  zh: {
    label: '搜索地点和设施',
    placeholder: '搜索地点和设施',
    clearText: '清空搜索内容',
    tooLong: '最多输入{{limit}}个字。',
    summary_other: '“{{query}}”有{{count}}个结果，按离{{anchor}}的距离排序',
    exactMatch: '名称完全匹配',
    noMatches: '没有找到“{{query}}”',
    unavailable: {
      title: '已保存的数据中没有相关结果',
      message: '网络恢复后会自动搜索。',
    },
    intro: {
      title: '想去哪里？',
      message: '可以搜索车站、商店、地址，也可以搜索“卫生间”等设施。',
    },
    history: {
      title: '最近搜索',
      clear: '清除',
      clearLabel: '清除最近搜索',
      confirmTitle: '清除最近搜索？',
      confirmMessage: '保存在本机的搜索结果也会一并删除。',
      cleared: '已清除最近搜索',
    },
    dictation: {
      start: '语音搜索',
      stop: '停止语音输入',
      listening: '请说话…',
      failure: {
        permission: '语音搜索需要麦克风权限，请在手机设置中开启。',
        no_speech: '没有听清，请再说一次或手动输入。',
        network: '语音搜索需要网络，请手动输入。',
        unavailable: '这部手机不支持语音搜索。',
      },
    },
    picker: {
      chooseOnMap: '在地图上选点',
      saved: '我的收藏',
      mapHint: '点按地图或拖动标记来选点。',
      outsideCity: '此位置不在{{city}}范围内。',
      confirmPoint: '使用此位置',
      backToSearch: '改用搜索',
    },
    categoryKeywords: {
      accessible_toilet: '厕所 廁所 洗手间 洗手間 衛生間',
      lift: '電梯 升降机 升降機',
      ramp: '斜坡 斜道',
      accessible_entrance: '出入口',
      accessible_parking: '停车场 停車場 停車位 泊車位',
      tactile_paving: '引路径 引路徑',
      audible_signal: '红绿灯 紅綠燈 音响信号',
      barrier_free_seat: '座位 长椅 長椅',
    },
  },
});
