import {defineMessages} from '../defineMessages';

export default defineMessages({
  en: {
    section: {
      routes: 'Routes',
      voice: 'Voice',
      display: 'Display',
      privacy: 'Privacy and data',
    },
    defaultMode: 'Default mode',
    largeText: 'Large text',
    language: 'Language',
    stepper: {decrease: '{{label}}: decrease', increase: '{{label}}: increase'},
    voice: {
      rate: 'Voice rate',
      rateValue: '{{rate}}×',
      playSample: 'Play a sample',
      sample: 'Voice rate {{rate}}. This is how your directions will sound.',
      unavailable:
        'Speech is not available. Install an English voice in your phone’s text-to-speech settings.',
    },
    location: {
      label: 'Location permission',
      granted: 'Allowed',
      approximate: 'Approximate only. Live guidance needs precise location.',
      denied: 'Not allowed. Tap to allow it.',
      blocked: 'Blocked. Tap to open your phone’s settings.',
      unavailable: 'Location is off. Tap to open your phone’s settings.',
    },
    clear: {
      confirm: 'Clear',
      history: {
        label: 'Clear search history',
        total_zero: 'No recent searches',
        total_one: '{{count}} recent search',
        total_other: '{{count}} recent searches',
        title: 'Clear search history?',
        message:
          'Your recent searches, and the search results kept for offline use, will be removed from this phone.',
        done: 'Search history cleared',
      },
      favorites: {
        label: 'Clear favourites',
        total_zero: 'No favourites',
        total_one: '{{count}} favourite',
        total_other: '{{count}} favourites',
        title: 'Clear all favourites?',
        message: 'This cannot be undone. Your reports are kept.',
        done: 'Favourites cleared',
      },
    },
    limits: {
      title: 'Wheelchair limits',
      summary:
        'Slope {{maxSlopePercent}}%, kerb {{maxKerbCm}} cm, width {{minWidthCm}} cm',
      introduction:
        'Wheelchair and Panorama routes stay within these limits wherever the map has a measurement, and warn you when they cannot.',
      presets: 'Presets',
      preset: {
        standard: 'Standard',
        manual: 'Manual wheelchair',
        powered: 'Powered wheelchair',
      },
      adjust: 'Adjust to suit you',
      maxSlopePercent: {
        label: 'Steepest slope',
        value: '{{value}}%',
        hint: 'Uphill or downhill. A 1:12 ramp is about 8%.',
      },
      maxKerbCm: {
        label: 'Highest kerb',
        value: '{{value}} cm',
        hint: 'A dropped kerb counts as 3 cm, a raised one as 15.',
      },
      minWidthCm: {
        label: 'Narrowest path',
        value: '{{value}} cm',
        hint: 'Your chair’s width, plus room for your hands.',
      },
    },
    about: {
      title: 'About Evenway',
      summary: 'Version, map data and what leaves your phone',
      version: 'Version {{version}}',
      data: {
        title: 'Map data',
        date: 'Data from {{date}}',
        unknownDate: 'Data date unknown',
        caution:
          'Streets change and maps have gaps. Where the data is silent, Evenway says “unknown”. Trust what you find on the spot.',
      },
      privacy: {
        title: 'What leaves your phone',
        searches: {
          title: 'Searches and places',
          text: 'Your city’s Evenway server gets your search text, the position to search around, and the places that you open or keep as favourites. It stores none of them.',
        },
        routes: {
          title: 'Routes',
          text: 'The server gets both ends of a route, your wheelchair limits, and the facilities or positions that you want to avoid. It never gets a report’s text or photos, and stores nothing.',
        },
        map: {
          title: 'The street map',
          text: 'Google Maps draws the streets, so Google learns which area you are viewing.',
        },
        speech: {
          title: 'Voice',
          text: 'Voice search and spoken directions use your phone’s speech services, which may work online.',
        },
        local: {
          title: 'Everything else stays here',
          text: 'There is no account and no tracking. Reports, photos, favourites and history are stored only on this phone and in its backups. Reports leave only if you share them.',
        },
      },
      credits: {
        title: 'Credits',
        data: 'Places, facilities and routes',
        font: 'Typeface',
        fontCredit:
          'Atkinson Hyperlegible Next by the Braille Institute, SIL Open Font License 1.1',
        icons: 'Icons',
        iconsCredit:
          'Material Design Icons by Pictogrammers, Apache License 2.0',
      },
    },
  },
  zh: {
    section: {
      routes: '出行',
      voice: '语音',
      display: '显示',
      privacy: '隐私与数据',
    },
    defaultMode: '默认出行方式',
    largeText: '大字体',
    language: '语言',
    stepper: {decrease: '调低{{label}}', increase: '调高{{label}}'},
    voice: {
      rate: '语速',
      rateValue: '{{rate}}倍',
      playSample: '试听',
      sample: '当前语速{{rate}}倍，导航时将以这个速度播报。',
      unavailable: '语音播报不可用，请在手机的文字转语音设置中安装中文语音。',
    },
    location: {
      label: '定位权限',
      granted: '已允许',
      approximate: '仅大致位置，实时导航需要精确位置。',
      denied: '未允许，点按即可开启。',
      blocked: '已禁止，点按前往手机设置开启。',
      unavailable: '定位服务已关闭，点按前往手机设置开启。',
    },
    clear: {
      confirm: '清空',
      history: {
        label: '清空搜索历史',
        total_zero: '暂无搜索记录',
        total_other: '{{count}}条搜索记录',
        title: '清空搜索历史？',
        message: '搜索记录以及为离线使用而保存的搜索结果，都将从本机删除。',
        done: '搜索历史已清空',
      },
      favorites: {
        label: '清空收藏',
        total_zero: '暂无收藏',
        total_other: '{{count}}个收藏',
        title: '清空全部收藏？',
        message: '清空后无法恢复，你的上报不受影响。',
        done: '收藏已清空',
      },
    },
    limits: {
      title: '轮椅通行条件',
      summary:
        '坡度{{maxSlopePercent}}%，路缘{{maxKerbCm}}厘米，宽度{{minWidthCm}}厘米',
      introduction:
        '在地图有测量数据的路段，轮椅和全景路线会遵守这些条件；实在无法避开时，会提前提醒你。',
      presets: '预设',
      preset: {standard: '标准', manual: '手动轮椅', powered: '电动轮椅'},
      adjust: '按自身情况调整',
      maxSlopePercent: {
        label: '最大坡度',
        value: '{{value}}%',
        hint: '上下坡均适用，1:12的坡道约为8%。',
      },
      maxKerbCm: {
        label: '最高路缘',
        value: '{{value}}厘米',
        hint: '缘石坡道按3厘米计，普通路缘按15厘米计。',
      },
      minWidthCm: {
        label: '最小通行宽度',
        value: '{{value}}厘米',
        hint: '轮椅的宽度，再加上双手活动的空间。',
      },
    },
    about: {
      title: '关于坦途',
      summary: '版本、地图数据和隐私说明',
      version: '版本 {{version}}',
      data: {
        title: '地图数据',
        date: '数据截至{{date}}',
        unknownDate: '数据日期未知',
        caution:
          '道路时有变化，地图也难免缺漏。没有数据的地方，坦途会如实标为“未知”，请以现场情况为准。',
      },
      privacy: {
        title: '哪些信息会离开手机',
        searches: {
          title: '搜索与地点',
          text: '搜索词、搜索的位置，以及你查看或收藏的地点，会发送到所在城市的坦途服务器用于查询，服务器不会保存。',
        },
        routes: {
          title: '路线',
          text: '规划路线时会发送起点、终点、轮椅通行条件，以及需要避开的设施或位置，绝不包含上报的文字和照片，服务器也不会保存。',
        },
        map: {
          title: '街道地图',
          text: '街道地图由 Google 地图提供，因此 Google 会得知你正在查看的区域。',
        },
        speech: {
          title: '语音',
          text: '语音搜索和语音播报使用手机自带的语音服务，这些服务可能会联网处理。',
        },
        local: {
          title: '其余信息都留在本机',
          text: '坦途无需账号，也不做追踪。上报、照片、收藏和搜索历史只保存在本机及其备份中。除非你主动分享，上报不会发给任何人。',
        },
      },
      credits: {
        title: '致谢',
        data: '地点、设施与路线',
        font: '字体',
        fontCredit:
          'Atkinson Hyperlegible Next，Braille Institute 出品，SIL 开源字体许可证 1.1',
        icons: '图标',
        iconsCredit:
          'Material Design Icons，Pictogrammers 出品，Apache 2.0 许可证',
      },
    },
  },
});
